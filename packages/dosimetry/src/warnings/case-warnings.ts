import type { TreatmentCheck } from '../assay/evaluate-treatment-check';
import type { OrderResult } from '../order/evaluate-order';
import type { Plan } from '../plan/calculate-plan';
import { getCheckWarnings } from './check-warnings';
import { getLungWarnings } from './lung-warnings';
import { getOrderWarnings } from './order-warnings';
import type { Warning } from './warning';

/** The warnings of a plan, its order and its treatment-day check, dangers first. */
export function getCaseWarnings(
  plan: Plan,
  order: OrderResult | null,
  check: TreatmentCheck | null = null,
): Warning[] {
  // A resin order gives exactly the planned lung exposure, so it would repeat the plan's finding.
  const ordered = order?.product === 'glass' ? order : null;
  const warnings = [
    ...getLungWarnings(plan.input, { planned: plan, ordered, measured: check }),
    ...(order ? getOrderWarnings(order) : []),
    ...(check ? getCheckWarnings(check) : []),
  ];
  return [
    ...warnings.filter((warning) => warning.severity === 'danger'),
    ...warnings.filter((warning) => warning.severity === 'warning'),
  ];
}
