import { calculatePlan } from '../src';

export const NEW_YORK_NOON = { time: '12:00', timeZone: 'America/New_York' };
export const STANDARD_SIZES_GBQ = [3, 5, 7, 10, 15, 20];
export const JANUARY_10_CALIBRATION = '2027-01-10T12:00:00-05:00';
export const JANUARY_17_CALIBRATION = '2027-01-17T12:00:00-05:00';
export const CHICAGO_TREATMENT = '2027-01-20T10:00:00-06:00';

export function createTerritory(overrides = {}) {
  return {
    id: 't1',
    name: 'Territory 1',
    model: 'single',
    perfusedVolumeMl: 1000,
    tumourVolumeMl: null,
    tnRatio: null,
    targetDoseGy: 120,
    doseTarget: 'whole',
    ...overrides,
  };
}

export function createPartitionTerritory(overrides = {}) {
  return createTerritory({
    model: 'partition',
    tumourVolumeMl: 200,
    tnRatio: 4,
    doseTarget: 'tumour',
    ...overrides,
  });
}

export function createPlanInput(overrides = {}) {
  return {
    product: 'glass',
    lungShuntPct: 0,
    lungMassKg: 1,
    priorLungDoseGy: 0,
    residualPct: 0,
    territories: [createTerritory()],
    ...overrides,
  };
}

export function createPlan(overrides = {}) {
  return calculatePlan(createPlanInput(overrides));
}

/** Requires 2.3474 GBq for `lobe` and 1.0957 GBq for `segment`. */
export function createTwoTerritoryInput(overrides = {}) {
  return createPlanInput({
    lungShuntPct: 6,
    territories: [
      createPartitionTerritory({
        id: 'lobe',
        name: 'Right lobe',
        perfusedVolumeMl: 1100,
        tumourVolumeMl: 260,
        tnRatio: 3.2,
        targetDoseGy: 205,
      }),
      createTerritory({ id: 'segment', name: 'Segment 4', perfusedVolumeMl: 125, targetDoseGy: 400 }),
    ],
    ...overrides,
  });
}

export function createVial(overrides = {}) {
  return {
    id: 'v1',
    territoryId: 't1',
    nominalGBq: 3,
    calibrationAt: JANUARY_17_CALIBRATION,
    calibrationTimeZone: 'America/New_York',
    ...overrides,
  };
}

export const LOBE_VIAL = createVial({ id: 'lobeVial', territoryId: 'lobe', nominalGBq: 5 });
export const SEGMENT_VIAL = createVial({
  id: 'segmentVial',
  territoryId: 'segment',
  nominalGBq: 15,
  calibrationAt: JANUARY_10_CALIBRATION,
});
