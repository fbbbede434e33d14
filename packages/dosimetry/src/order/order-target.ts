import type { Plan } from '../plan/calculate-plan';
import type { TerritoryResult } from '../plan/calculate-territory';

/** What a set of vials is matched to: one territory, or the whole case (`territory` is null). */
export interface OrderTarget {
  territoryId: string | null;
  territory: TerritoryResult | null;
  name: string;
  requiredActivityGBq: number;
}

export function getTerritoryTarget(territory: TerritoryResult): OrderTarget & { territoryId: string } {
  return {
    territoryId: territory.id,
    territory,
    name: territory.name,
    requiredActivityGBq: territory.activityGBq,
  };
}

export function getWholeCaseTarget(plan: Plan): OrderTarget {
  return {
    territoryId: null,
    territory: null,
    name: 'Whole case',
    requiredActivityGBq: plan.totalActivityGBq,
  };
}
