import { getLungWarnings } from '../warnings/lung-warnings';
import type { Warning } from '../warnings/warning';
import { calculateCaseTotal, type CaseTotal } from './calculate-case-total';
import { calculateTerritory, type TerritoryResult } from './calculate-territory';
import { assertPlanInput, type PlanInput } from './plan-input';

export interface Plan extends CaseTotal {
  input: PlanInput;
  territories: TerritoryResult[];
  warnings: Warning[];
}

/** The plan of `input`, from the result of `calculateTerritory` for each of its territories. */
export function assemblePlan(input: PlanInput, territories: TerritoryResult[]): Plan {
  assertPlanInput(input);
  const total = calculateCaseTotal(territories, input);
  return { ...total, input, territories, warnings: getLungWarnings(input, { planned: total }) };
}

export function calculatePlan(input: PlanInput): Plan {
  return assemblePlan(
    input,
    input.territories.map((territory) => calculateTerritory(territory, input)),
  );
}
