import { HALF_LIFE_HOURS, WARNING_THRESHOLDS } from '../constants';
import { calculateDecayOverHours } from '../time/decay';
import { addElapsedHours } from '../time/zoned-time';
import type { Delivery } from './calculate-delivery';
import { calculateDeviation } from './deviation';

type DeliveredActivity = Pick<Delivery, 'activityGBq' | 'requiredActivityGBq'>;

export interface TreatmentWindow {
  startAt: string;
  endAt: string;
  /** Hours from the planned treatment time; negative before it. */
  startOffsetHours: number;
  endOffsetHours: number;
}

/** The deviation from the target dose if the same vials are given `offsetHours` later than planned. */
export function calculateDeviationAtOffset(delivery: DeliveredActivity, offsetHours: number): number {
  const activityGBq = delivery.activityGBq * calculateDecayOverHours(offsetHours);
  return calculateDeviation(activityGBq, delivery.requiredActivityGBq).deviationPct;
}

function calculateOffsetAtDeviation(delivery: DeliveredActivity, deviationPct: number): number {
  const boundGBq = delivery.requiredActivityGBq * (1 + deviationPct / 100);
  return HALF_LIFE_HOURS * Math.log2(delivery.activityGBq / boundGBq);
}

/** The interval, rounded inwards to minutes, in which every delivery is within 10 % of its target. */
export function calculateTreatmentWindow(
  deliveries: readonly DeliveredActivity[],
  treatmentAt: string,
  timeZone: string,
): TreatmentWindow | null {
  const limitPct = WARNING_THRESHOLDS.deviationWarningPct;
  const latestStartHours = Math.max(
    ...deliveries.map((delivery) => calculateOffsetAtDeviation(delivery, limitPct)),
  );
  const earliestEndHours = Math.min(
    ...deliveries.map((delivery) => calculateOffsetAtDeviation(delivery, -limitPct)),
  );
  const startOffsetHours = Math.ceil(latestStartHours * 60) / 60;
  const endOffsetHours = Math.floor(earliestEndHours * 60) / 60;
  if (deliveries.length === 0 || startOffsetHours > endOffsetHours) {
    return null;
  }

  return {
    startAt: addElapsedHours(treatmentAt, startOffsetHours, timeZone),
    endAt: addElapsedHours(treatmentAt, endOffsetHours, timeZone),
    startOffsetHours,
    endOffsetHours,
  };
}
