import { convertActivity, type ActivityUnit } from '../activity-units';
import { formatFixed, formatInput } from './format-number';

/** How one kind of quantity is displayed. */
interface QuantityFormat {
  unit: string;
  formatValue: (value: number) => string;
}

/** Three decimals without trailing zeros, and at least three significant digits. */
function formatMassValue(massKg: number): string {
  const threeDigitDecimalCount = 2 - Math.floor(Math.log10(Number(massKg.toPrecision(3))));
  const roundedKg = Number(formatFixed(massKg, Math.max(3, threeDigitDecimalCount)));
  return formatInput(roundedKg, threeDigitDecimalCount);
}

function formatDeviationValue(deviationPct: number): string {
  const text = formatFixed(deviationPct, 1);
  return Number(text) > 0 ? `+${text}` : text;
}

function createFixedFormat(unit: string, decimalCount: number): QuantityFormat {
  return { unit, formatValue: (value) => formatFixed(value, decimalCount) };
}

const QUANTITY_FORMATS = {
  GBq: createFixedFormat('GBq', 2),
  MBq: createFixedFormat('MBq', 0),
  mCi: { unit: 'mCi', formatValue: (activityMCi) => formatFixed(activityMCi, activityMCi < 10 ? 2 : 1) },
  Gy: createFixedFormat('Gy', 1),
  mL: createFixedFormat('mL', 1),
  uL: createFixedFormat('µL', 0),
  kg: { unit: 'kg', formatValue: formatMassValue },
  hours: createFixedFormat('h', 1),
  GBqPerMl: createFixedFormat('GBq/mL', 2),
  million: createFixedFormat('million', 1),
  factor: createFixedFormat('', 4),
  count: createFixedFormat('', 0),
  deviationPct: { unit: '%', formatValue: formatDeviationValue },
} satisfies Record<string, QuantityFormat>;

export type QuantityKind = keyof typeof QUANTITY_FORMATS;

/** The figure alone, at the display precision of its kind. */
export function formatValue(value: number, kind: QuantityKind): string {
  return QUANTITY_FORMATS[kind].formatValue(value);
}

/** The figure followed by its unit. */
export function formatQuantity(value: number, kind: QuantityKind): string {
  return `${formatValue(value, kind)} ${QUANTITY_FORMATS[kind].unit}`.trimEnd();
}

export function formatActivity(activityGBq: number, unit: ActivityUnit = 'GBq'): string {
  return formatQuantity(convertActivity(activityGBq, 'GBq', unit), unit);
}

export function formatDose(doseGy: number): string {
  return formatQuantity(doseGy, 'Gy');
}

export function formatDeviation(deviationPct: number): string {
  return formatQuantity(deviationPct, 'deviationPct');
}

export function formatMicrolitres(volumeMl: number): string {
  return formatQuantity(volumeMl * 1000, 'uL');
}

export function formatSphereCount(sphereCount: number): string {
  return formatQuantity(sphereCount / 1e6, 'million');
}
