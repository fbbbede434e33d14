import { calculateDecayFactor, getLocalDate, type ResinOrderResult } from '@yttria/dosimetry';
import type { GlassOrder, GlassVial, ResinOrder } from './order-schema';

// The figures that these records cache are for readers of the stored JSON. The app recalculates them.

export function createGlassOrder(
  vials: Omit<GlassVial, 'activityAtTreatmentGBq'>[],
  treatmentAt: string,
): GlassOrder {
  return {
    product: 'glass',
    vials: vials.map(({ id, territoryId, nominalGBq, calibrationAt, calibrationTimeZone, mode }) => ({
      id,
      territoryId,
      nominalGBq,
      calibrationAt,
      calibrationTimeZone,
      activityAtTreatmentGBq: nominalGBq * calculateDecayFactor(calibrationAt, treatmentAt),
      mode,
    })),
  };
}

export function createResinOrder(id: string, result: ResinOrderResult, adminAt: string): ResinOrder {
  const { calibrationAt, calibrationTimeZone, decayFactor, volumeToDrawMl, vialsNeeded, sphereCount } =
    result;
  return {
    product: 'resin',
    id,
    orderDay: getLocalDate(calibrationAt),
    calibrationAt,
    calibrationTimeZone,
    adminAt,
    decayFactor,
    volumeToDrawMl,
    vialsNeeded,
    sphereCount,
  };
}
