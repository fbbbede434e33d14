export type Product = 'glass' | 'resin';

/** A supplier's calibration clock time (`HH:mm`) and its IANA time zone. */
export interface CalibrationSchedule {
  time: string;
  timeZone: string;
}

/** Physical half-life of Y-90: TheraSphere US package insert (2014) and ICRP 107. */
export const HALF_LIFE_HOURS = 64.1;
export const TISSUE_DENSITY_G_PER_ML = 1.03;
/** Exact, from the definition of the curie. */
export const MBQ_PER_MCI = 37;

/** Sources are listed in docs/formulas.md. The calibration defaults are not confirmed against labeling. */
export const PRODUCT_CONSTANTS = {
  glass: {
    product: 'glass',
    doseConstantGyKgPerGBq: 50,
    vialSizesGBq: [3, 5, 7, 10, 15, 20],
    calibrationTime: '12:00',
    calibrationTimeZone: 'America/New_York',
    tissueDensity: TISSUE_DENSITY_G_PER_ML,
    halfLifeH: HALF_LIFE_HOURS,
  },
  resin: {
    product: 'resin',
    doseConstantGyKgPerGBq: 49.67,
    resinVialGBq: 3,
    resinVialMl: 5,
    spheresPerVial: 44_000_000,
    calibrationTime: '18:00',
    calibrationTimeZone: 'America/New_York',
    tissueDensity: TISSUE_DENSITY_G_PER_ML,
    halfLifeH: HALF_LIFE_HOURS,
  },
} as const;

export function getDefaultSchedule(product: Product): CalibrationSchedule {
  const { calibrationTime, calibrationTimeZone } = PRODUCT_CONSTANTS[product];
  return { time: calibrationTime, timeZone: calibrationTimeZone };
}

/** 3 to 20 GBq in 0.5 GBq steps. Not confirmed against labeling. */
export const CUSTOM_GLASS_VIAL_SIZES_GBQ: readonly number[] = Array.from(
  { length: 35 },
  (_, index) => 3 + index * 0.5,
);

export const MAX_TERRITORY_COUNT = 10;
export const MAX_VIALS_PER_TERRITORY = 3;

/** Values past which a warning applies. None of them blocks a calculation. */
export const WARNING_THRESHOLDS = {
  lungDoseGy: 30,
  cumulativeLungDoseGy: 50,
  glassLungActivityGBq: 0.61,
  lungShuntPct: 20,
  deviationWarningPct: 10,
  deviationDangerPct: 20,
  resinVialCount: 4,
} as const;

/** Hours after calibration in which a vial is normally available and not expired. */
export const AVAILABILITY_HOURS = {
  glass: { min: 0, max: 288 },
  resin: { min: -120, max: 24 },
} as const;

/** The lowest fraction of the required activity that a proposed glass order may give. */
export const MIN_PROPOSED_FRACTION = 0.95;
