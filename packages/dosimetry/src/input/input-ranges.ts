export interface InputRange {
  min: number;
  max: number;
  unit: string;
}

/** Inclusive bounds of every numeric input. Validation and field hints both read this table. */
export const INPUT_RANGES = {
  perfusedVolumeMl: { min: 1, max: 5000, unit: 'mL' },
  tumourVolumeMl: { min: 1, max: 5000, unit: 'mL' },
  tnRatio: { min: 0.1, max: 50, unit: '' },
  targetDoseGy: { min: 1, max: 1000, unit: 'Gy' },
  lungShuntPct: { min: 0, max: 99, unit: '%' },
  lungMassKg: { min: 0.3, max: 3, unit: 'kg' },
  priorLungDoseGy: { min: 0, max: 200, unit: 'Gy' },
  residualPct: { min: 0, max: 20, unit: '%' },
  /** Thirty days either way is a factor of 2400; an interval beyond it is a date error. */
  elapsedHours: { min: -720, max: 720, unit: 'h' },
  /** The same in every unit, so that a reading typed in the wrong unit reaches the cause search. */
  measuredActivity: { min: 0.001, max: 99_999, unit: '' },
  residualActivity: { min: 0, max: 99_999, unit: '' },
} as const satisfies Record<string, InputRange>;

export type InputName = keyof typeof INPUT_RANGES;

export function isInRange(value: number, range: { min: number; max: number }): boolean {
  return Number.isFinite(value) && value >= range.min && value <= range.max;
}
