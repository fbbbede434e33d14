import { convertActivity, type ActivityUnit } from '../activity-units';
import type { ActivityMeasurement } from './evaluate-assay';

/** A dose calibrator reading, in the unit in which it was typed. */
export interface Reading {
  activity: number;
  unit: ActivityUnit;
  measuredAt: string;
}

export interface AssayInput {
  reading: Reading;
  /** The actual time given; while null, the later of the planned time and the reading's time applies. */
  adminAt: string | null;
  residualReading: Reading | null;
}

export function convertReading({ activity, unit, measuredAt }: Reading): ActivityMeasurement {
  return { measuredActivityGBq: convertActivity(activity, unit, 'GBq'), measuredAt };
}
