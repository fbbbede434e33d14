import type { DecayedGlassVial } from '../glass/evaluate-glass-order';
import type { OrderResult } from '../order/evaluate-order';
import { calculateDecayFactor } from '../time/decay';

/** One glass vial or resin draw of an order. */
export interface AssayItem {
  /** The vial's id for glass, the territory's id for resin. */
  id: string;
  territoryId: string | null;
  name: string;
  /** Null for a resin draw. */
  glassVial: DecayedGlassVial | null;
  calibrationAt: string;
  calibrationTimeZone: string;
  activityAtCalibrationGBq: number;
}

export function listAssayItems(order: OrderResult): AssayItem[] {
  if (order.product === 'resin') {
    return order.deliveries.map(({ territoryId, name, activityGBq }) => ({
      id: territoryId,
      territoryId,
      name,
      glassVial: null,
      calibrationAt: order.calibrationAt,
      calibrationTimeZone: order.calibrationTimeZone,
      activityAtCalibrationGBq: activityGBq / order.decayFactor,
    }));
  }

  return order.deliveries.flatMap(({ territoryId, name, vials }) =>
    vials.map((vial, index) => ({
      id: vial.id,
      territoryId,
      name: vials.length > 1 ? `${name}, vial ${index + 1}` : name,
      glassVial: vial,
      calibrationAt: vial.calibrationAt,
      calibrationTimeZone: vial.calibrationTimeZone,
      activityAtCalibrationGBq: vial.nominalGBq,
    })),
  );
}

/** What the vial or draw should hold at `measuredAt`. */
export function calculateExpectedActivity(item: AssayItem, measuredAt: string): number {
  return item.activityAtCalibrationGBq * calculateDecayFactor(item.calibrationAt, measuredAt);
}
