import {
  evaluateGlassOrder,
  type GlassOrderResult,
  type GlassVialInput,
} from '../glass/evaluate-glass-order';
import type { Plan } from '../plan/calculate-plan';
import {
  evaluateResinOrder,
  type ResinOrderInput,
  type ResinOrderResult,
} from '../resin/evaluate-resin-order';

export type OrderInput = { product: 'glass'; vials: readonly GlassVialInput[] } | ResinOrderInput;
export type OrderResult = GlassOrderResult | ResinOrderResult;

export function evaluateOrder(plan: Plan, order: OrderInput, treatmentAt: string): OrderResult {
  if (order.product !== plan.input.product) {
    throw new RangeError(
      `order.product (${order.product}) must equal the plan's product (${plan.input.product})`,
    );
  }
  return order.product === 'glass'
    ? evaluateGlassOrder(plan, order.vials, treatmentAt)
    : evaluateResinOrder(plan, order, treatmentAt);
}
