import type { AssayInput } from './assay/assay-input';
import { evaluateTreatmentCheck, type TreatmentCheck } from './assay/evaluate-treatment-check';
import { evaluateOrder, type OrderInput, type OrderResult } from './order/evaluate-order';
import { calculatePlan, type Plan } from './plan/calculate-plan';
import type { PlanInput } from './plan/plan-input';
import { getCaseWarnings } from './warnings/case-warnings';
import type { Warning } from './warnings/warning';

export interface CaseInput extends PlanInput {
  treatmentAt: string;
  vialOrder: OrderInput | null;
  assays: Readonly<Record<string, AssayInput>>;
}

export interface CaseResult {
  plan: Plan;
  order: OrderResult | null;
  check: TreatmentCheck | null;
  warnings: Warning[];
}

/** Every figure of a case, calculated from its inputs. No cached figure of a stored case is read. */
export function evaluateCase(input: CaseInput): CaseResult {
  const { treatmentAt, vialOrder, assays } = input;
  const plan = calculatePlan(input);
  const order = vialOrder && evaluateOrder(plan, vialOrder, treatmentAt);
  const check = order && evaluateTreatmentCheck({ plan, order, treatmentAt, assays });
  return { plan, order, check, warnings: getCaseWarnings(plan, order, check) };
}
