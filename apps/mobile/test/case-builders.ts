import { addCalendarDays, addElapsedHours, calculatePlan, evaluateResinOrder } from '@yttria/dosimetry';
import { SAMPLE_CASES } from '../dev/sample-cases';
import { buildCase } from '../src/store/cases/build-case';
import { createGlassOrder, createResinOrder } from '../src/store/cases/create-order';

export const NOW = '2027-01-13T15:00:00.000Z';
const TREATMENT_AT = '2027-01-20T10:00:00-06:00';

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

/** Glass, 1000 mL at 120 Gy with no shunt (2.472 GBq), on Wed 20 Jan 2027 at 10:00 in Chicago. */
export function createCase(overrides = {}) {
  const fields = {
    id: 'case-1',
    label: 'Case 1',
    product: 'glass',
    treatmentAt: TREATMENT_AT,
    timeZone: 'America/Chicago',
    lungShuntPct: 0,
    lungMassKg: 1,
    priorLungDoseGy: 0,
    residualPct: 0,
    territories: [createTerritory()],
    vialOrder: null,
    previousVialOrder: null,
    createdAt: NOW,
    ...overrides,
  };
  return buildCase(fields, calculatePlan(fields), undefined, fields.createdAt);
}

/** The sample glass case before any vial is chosen. */
export const TWO_TERRITORY_CASE = { ...SAMPLE_CASES.glass, vialOrder: null };

/** The sample glass case with a reading that fits the next week's vial. */
export const CHECKED_CASE = {
  ...SAMPLE_CASES.glass,
  assays: {
    'vial-2': {
      reading: { activity: 193, unit: 'mCi', measuredAt: '2027-01-20T08:00:00-06:00' },
      adminAt: null,
      residualReading: null,
    },
  },
};

/** Two-territory cases with an order, with ids and figures as long as real ones. */
export function createCaseList(caseCount) {
  return Array.from({ length: caseCount }, (_, index) => {
    const createUuid = (kind) => `${String(index).padStart(8, '0')}-0000-4000-8000-${kind.padStart(12, '0')}`;
    const territories = SAMPLE_CASES.glass.territories.map((territory) => ({
      ...territory,
      id: createUuid(territory.id),
      perfusedVolumeMl: territory.perfusedVolumeMl + (index % 97),
    }));
    const vials = SAMPLE_CASES.glass.vialOrder.vials.map((vial) => ({
      ...vial,
      id: createUuid(vial.id),
      territoryId: createUuid(vial.territoryId),
    }));
    return createCase({
      id: createUuid('case'),
      label: `Case ${index + 1} right lobe`,
      lungShuntPct: 6,
      territories,
      vialOrder: createGlassOrder(vials, TREATMENT_AT),
      createdAt: new Date(Date.UTC(2026, 0, 1, index)).toISOString(),
    });
  });
}

function createExtremeOrder(plannedCase, vialCount, calibrationCount) {
  if (plannedCase.product === 'resin') {
    const calibration = {
      product: 'resin',
      calibrationAt: '2027-01-17T18:00:00-05:00',
      calibrationTimeZone: 'America/New_York',
    };
    return createResinOrder(
      'order',
      evaluateResinOrder(calculatePlan(plannedCase), calibration, TREATMENT_AT),
      TREATMENT_AT,
    );
  }
  const vials = plannedCase.territories
    .flatMap((territory) => Array(vialCount).fill(territory.id))
    .map((territoryId, index) => ({
      id: `vial-${index}`,
      territoryId,
      nominalGBq: 19.5,
      calibrationAt: `${addCalendarDays('2027-01-20', -(index % calibrationCount))}T12:00:00-05:00`,
      calibrationTimeZone: 'America/New_York',
      mode: 'grid',
    }));
  return createGlassOrder(vials, TREATMENT_AT);
}

/** Partition territories with the longest names, large figures and every warning of their product. */
export function createExtremeCase({
  product = 'glass',
  territoryCount = 10,
  vialCount = 3,
  calibrationCount = 12,
  hasCheck = true,
  text = 'Right posterior sector, segments 6 and 7 with caudate branch',
  inputs = {},
  territoryInputs = {},
} = {}) {
  const territories = Array.from({ length: territoryCount }, (_, index) =>
    createTerritory({
      id: `t${index + 1}`,
      name: text.slice(0, 40),
      model: 'partition',
      perfusedVolumeMl: 4987.6 - index * 480,
      tumourVolumeMl: 234.5,
      tnRatio: 12.35,
      targetDoseGy: 987.5,
      doseTarget: index % 2 ? 'tumour' : 'normal',
      ...territoryInputs,
    }),
  ).map((territory) => ({ ...territory, perfusedVolumeMl: Number(territory.perfusedVolumeMl.toFixed(4)) }));
  const plannedCase = createCase({
    label: text.slice(0, 60),
    product,
    lungShuntPct: 23.45,
    lungMassKg: 0.875,
    priorLungDoseGy: 24.5,
    residualPct: 3.25,
    territories,
    ...inputs,
  });
  const vialOrder = createExtremeOrder(plannedCase, vialCount, calibrationCount);
  const assay = {
    reading: {
      activity: 193.25,
      unit: 'mCi',
      measuredAt: addElapsedHours(TREATMENT_AT, -1.75, 'America/Chicago'),
    },
    adminAt: addElapsedHours(TREATMENT_AT, 1.25, 'America/Chicago'),
    residualReading: {
      activity: 125.5,
      unit: 'MBq',
      measuredAt: addElapsedHours(TREATMENT_AT, 2.5, 'America/Chicago'),
    },
  };
  const items = hasCheck ? (vialOrder.vials ?? territories) : [];
  return { ...plannedCase, vialOrder, assays: Object.fromEntries(items.map(({ id }) => [id, assay])) };
}
