import { isAbove, sumValues } from '../arithmetic';
import { calculateDelivery, type Delivery } from '../order/calculate-delivery';
import type { OrderTarget } from '../order/order-target';
import { findSmallestSufficientVial, type SufficientVialResult } from './find-smallest-sufficient-vial';

export interface CalibrationOption extends SufficientVialResult {
  calibrationAt: string;
  /** What the vial gives together with the target's other vials; null when no size suffices. */
  delivery: Delivery | null;
}

export interface CalibrationOptionsInput {
  target: OrderTarget;
  calibrationDateTimes: readonly string[];
  treatmentAt: string;
  vialSizesGBq: readonly number[];
  /** Vials already chosen for the target. Each option covers what they leave. */
  otherVials: readonly { activityAtTreatmentGBq: number }[];
}

/** Mode B: the smallest sufficient vial of each calibration. Empty if the other vials already suffice. */
export function listCalibrationOptions(input: CalibrationOptionsInput): CalibrationOption[] {
  const { target, calibrationDateTimes, treatmentAt, vialSizesGBq, otherVials } = input;
  const otherActivityGBq = sumValues(otherVials.map((vial) => vial.activityAtTreatmentGBq));
  if (!isAbove(target.requiredActivityGBq, otherActivityGBq)) {
    return [];
  }

  const requiredActivityGBq = target.requiredActivityGBq - otherActivityGBq;
  return calibrationDateTimes.map((calibrationAt) => {
    const result = findSmallestSufficientVial({
      requiredActivityGBq,
      calibrationAt,
      treatmentAt,
      vialSizesGBq,
    });
    const delivery =
      result.vial && calculateDelivery(target, result.vial.activityAtTreatmentGBq + otherActivityGBq);
    return { ...result, calibrationAt, delivery };
  });
}

/** The option whose vial deviates least from the required activity. */
export function findClosestOption(options: readonly CalibrationOption[]): CalibrationOption | null {
  const minDeviationPct = Math.min(...options.map((option) => option.delivery?.deviationPct ?? Infinity));
  return options.find((option) => option.delivery?.deviationPct === minDeviationPct) ?? null;
}
