import { listPlannedDoses, type Delivery } from '../order/calculate-delivery';
import { getTerritoryTarget } from '../order/order-target';
import type { CaseTotal } from '../plan/calculate-case-total';
import type { Plan } from '../plan/calculate-plan';
import { calculateDrawVolume, calculateResinOrder, type ResinOrderFigures } from './calculate-resin-order';

export interface ResinOrderInput {
  product: 'resin';
  calibrationAt: string;
  calibrationTimeZone: string;
}

export interface ResinDraw extends Delivery {
  territoryId: string;
  volumeMl: number;
}

export interface ResinOrderResult extends ResinOrderInput, ResinOrderFigures, CaseTotal {
  deliveries: ResinDraw[];
}

/** Resin is drawn to the required activity, so the doses and the lung exposure are those of the plan. */
export function evaluateResinOrder(plan: Plan, order: ResinOrderInput, adminAt: string): ResinOrderResult {
  const { product, calibrationAt, calibrationTimeZone } = order;
  const { totalActivityGBq, lungActivityGBq, lungDoseGy, cumulativeLungDoseGy } = plan;
  const figures = calculateResinOrder({ requiredActivityGBq: totalActivityGBq, calibrationAt, adminAt });
  const deliveries = plan.territories.map((territory): ResinDraw => {
    const volume = calculateDrawVolume(territory.activityGBq, figures.activityPerMlGBq);
    return {
      ...getTerritoryTarget(territory),
      activityGBq: territory.activityGBq,
      deviationPct: 0,
      severity: 'none',
      doses: listPlannedDoses(territory),
      volumeMl: volume.value,
      steps: [volume.step],
    };
  });

  return {
    ...figures,
    product,
    calibrationAt,
    calibrationTimeZone,
    totalActivityGBq,
    lungActivityGBq,
    lungDoseGy,
    cumulativeLungDoseGy,
    deliveries,
  };
}
