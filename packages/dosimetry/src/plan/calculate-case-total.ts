import { sumActivities, type CalculationStep } from '../calculation-step';
import { calculateLungDose, type LungExposure } from './calculate-lung-dose';
import type { PlanInput } from './plan-input';

/** The case-level figures of a plan, an order or a treatment-day check. */
export interface CaseTotal extends LungExposure {
  totalActivityGBq: number;
  steps: CalculationStep[];
}

export function calculateCaseTotal(parts: readonly { activityGBq: number }[], input: PlanInput): CaseTotal {
  const activitiesGBq = parts.map((part) => part.activityGBq);
  const total = sumActivities(activitiesGBq, 'Total', 'Total activity');
  const lung = calculateLungDose(total.value, input);
  return { ...lung, totalActivityGBq: total.value, steps: [...total.steps, ...lung.steps] };
}
