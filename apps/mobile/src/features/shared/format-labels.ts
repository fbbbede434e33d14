import {
  convertToZonedDateTime,
  formatActivity,
  formatCalibrationWeek,
  formatDate,
  formatDateTime,
  formatDose,
  formatInput,
  formatQuantity,
  formatTime,
  formatTimeZone,
  formatUtcOffset,
  formatValue,
  getLocalDate,
  INPUT_RANGES,
  type AssayInput,
  type CompartmentDose,
  type DecayedGlassVial,
  type Delivery,
  type Reading,
  type TreatmentCheck,
} from '@yttria/dosimetry';

export const PRODUCT_LABELS = { glass: 'Glass', resin: 'Resin' } as const;
export const MODEL_LABELS = { single: 'Single', partition: 'Partition' } as const;
/** Precedes a dose: "tumour 205 Gy". */
export const COMPARTMENT_PREFIXES = { whole: '', tumour: 'tumour ', normal: 'normal ' } as const;

export const NO_OVERLAP_NOTE = 'Territories are assumed distinct. Overlap is not modelled.';
export const IMPLAUSIBLE_INTERVAL_MESSAGE = `Must be within ${INPUT_RANGES.elapsedHours.max / 24} days of the treatment.`;

export function joinParts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatBothUnits(activityGBq: number): string {
  return joinParts([formatActivity(activityGBq), formatActivity(activityGBq, 'mCi')]);
}

/** The main figure of a result card. */
export function formatActivityResult(activityGBq: number): {
  value: string;
  unit: string;
  secondary: string;
} {
  return {
    value: formatValue(activityGBq, 'GBq'),
    unit: 'GBq',
    secondary: formatActivity(activityGBq, 'mCi'),
  };
}

export function formatDoses(doses: readonly CompartmentDose[]): string {
  return joinParts(
    doses.map(({ compartment, doseGy }) => COMPARTMENT_PREFIXES[compartment] + formatDose(doseGy)),
  );
}

/** The activity in both units and its doses. The two doses of a partition get a line of their own. */
export function formatActivityAndDoses({ activityGBq, doses }: Delivery): string {
  const parts = [formatBothUnits(activityGBq), formatDoses(doses)];
  return doses.length > 1 ? parts.join('\n') : joinParts(parts);
}

/** "Sun 17 Jan, week 1" */
export function formatVialCalibration({ calibrationAt, elapsedHours }: DecayedGlassVial): string {
  return `${formatDate(calibrationAt, 'dayMonth')}, ${formatCalibrationWeek(elapsedHours)}`;
}

/** "55.0 h pre-calibration" or "4.0 h after calibration" */
export function formatElapsedHours(elapsedHours: number): string {
  return `${formatQuantity(Math.abs(elapsedHours), 'hours')} ${elapsedHours < 0 ? 'pre-calibration' : 'after calibration'}`;
}

/** "193 mCi at Wed 20 Jan, 08:00" */
function formatReading({ activity, unit, measuredAt }: Reading, use24h: boolean): string {
  return `${formatInput(activity)} ${unit} at ${formatDateTime(measuredAt, use24h, 'dayMonth')}`;
}

export function listAssayLines({ reading, adminAt, residualReading }: AssayInput, use24h: boolean): string[] {
  return [
    formatReading(reading, use24h),
    ...(adminAt ? [`given ${formatDateTime(adminAt, use24h, 'dayMonth')}`] : []),
    ...(residualReading ? [`residual ${formatReading(residualReading, use24h)}`] : []),
  ];
}

/** "Delivered 3.45 GBq · 93.3 mCi · lung 10.4 Gy" */
export function formatCheckTotal({ isComplete, totalActivityGBq, lungDoseGy }: TreatmentCheck): string {
  const label = isComplete ? 'Delivered' : 'Measured so far';
  return `${label} ${formatBothUnits(totalActivityGBq)} · lung ${formatDose(lungDoseGy)}`;
}

/** "Wed 20 Jan 2027, 10:00 Chicago (UTC−06:00)" */
export function formatZonedDateTime(dateTime: string, timeZone: string, use24h: boolean): string {
  return `${formatDateTime(dateTime, use24h)} ${formatTimeZone(timeZone)} (${formatUtcOffset(dateTime)})`;
}

export interface Calibration {
  calibrationAt: string;
  calibrationTimeZone: string;
}

/** "12:00 New York · Mon 04:00 Sydney". The second clock is left out when it equals the first. */
export function formatCalibrationClocks(
  { calibrationAt, calibrationTimeZone }: Calibration,
  caseTimeZone: string,
  use24h: boolean,
  caseZoneName = formatTimeZone(caseTimeZone),
): string {
  const localAt = convertToZonedDateTime(calibrationAt, caseTimeZone);
  const isSameDate = getLocalDate(localAt) === getLocalDate(calibrationAt);
  const localClock = isSameDate ? formatTime(localAt, use24h) : formatDateTime(localAt, use24h, 'weekday');
  return joinParts([
    `${formatTime(calibrationAt, use24h)} ${formatTimeZone(calibrationTimeZone)}`,
    localAt !== calibrationAt && `${localClock} ${caseZoneName}`,
  ]);
}
