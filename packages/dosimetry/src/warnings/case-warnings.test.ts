import { describe, expect, it } from 'vitest';
import { addElapsedHours, evaluateCase, formatStep, hasDangerWarning } from '..';
import {
  createPlan,
  createPlanInput,
  createTerritory,
  createVial,
  JANUARY_17_CALIBRATION,
} from '../../test/fixtures';

const listCodes = ({ warnings }) => warnings.map((warning) => warning.code);
const findWarning = ({ warnings }, code) => warnings.find((warning) => warning.code === code);

/** The plan requires 2.472 GBq of glass. */
function evaluateWithOrder({ vialOrder, elapsedHours = 0, ...overrides }) {
  const treatmentAt = addElapsedHours(JANUARY_17_CALIBRATION, elapsedHours, 'UTC');
  return evaluateCase({
    ...createPlanInput({ product: vialOrder.product, ...overrides }),
    treatmentAt,
    vialOrder,
    assays: {},
  });
}

const createGlassOrder = (nominalGBq) => ({ product: 'glass', vials: [createVial({ nominalGBq })] });
const RESIN_ORDER = {
  product: 'resin',
  calibrationAt: JANUARY_17_CALIBRATION,
  calibrationTimeZone: 'America/New_York',
};

describe('lung warnings', () => {
  const secondTreatment = {
    lungShuntPct: 15,
    priorLungDoseGy: 25,
    territories: [createTerritory({ perfusedVolumeMl: 1200 })],
  };

  it('has none at exactly 30 Gy, 50 Gy cumulative and 20 % shunt', () => {
    const plan = createPlan({ product: 'resin', lungShuntPct: 20, lungMassKg: 1.03, priorLungDoseGy: 20 });

    expect(plan).toMatchObject({ lungDoseGy: expect.closeTo(30, 10), warnings: [] });
  });

  it('reads "just above" for a dose that rounds to the limit', () => {
    const plan = createPlan({ product: 'resin', lungShuntPct: 20, lungMassKg: 1.029 });

    expect(findWarning(plan, 'lungDose').detail).toContain('The plan gives just above 30 Gy.');
  });

  it('rates a shunt above 20 % as a warning, not a danger', () => {
    const plan = createPlan({
      lungShuntPct: 20.01,
      territories: [createTerritory({ perfusedVolumeMl: 100 })],
    });

    expect([listCodes(plan), hasDangerWarning(plan.warnings)]).toEqual([['lungShunt'], false]);
  });

  it.each([
    ['glass', ['lungActivity']],
    ['resin', []],
  ])('for 0.62 GBq of %s in the lungs gives %j', (product, expectedCodes) => {
    expect(listCodes(createPlan({ product, lungShuntPct: 20, lungMassKg: 2 }))).toEqual(expectedCodes);
  });

  it('adds the earlier dose and gives the total activity at the cumulative limit', () => {
    const plan = createPlan(secondTreatment);

    expect(plan.warnings).toMatchObject([
      {
        severity: 'danger',
        title: 'Cumulative lung dose above 50 Gy.',
        detail:
          'The plan gives 51.2 Gy with the earlier dose. The limit is reached at a total of 3.33 GBq (90.1 mCi).',
        steps: [{ expression: '(50 Gy − 25 Gy) × 1 kg / (50 × 0.15)' }],
      },
    ]);
  });

  it('includes lung mass and residual in the activity at the limit', () => {
    const plan = createPlan({ product: 'resin', lungShuntPct: 25, lungMassKg: 0.8, residualPct: 5 });

    expect(findWarning(plan, 'lungDose').steps.map(formatStep)).toEqual([
      'Limit = 30 Gy × 0.8 kg / (49.67 × 0.25 × 0.95) = 2.03 GBq',
    ]);
  });

  it('gives no activity when the earlier dose alone reaches the limit', () => {
    const plan = createPlan({ lungShuntPct: 5, priorLungDoseGy: 50 });

    expect(findWarning(plan, 'cumulativeLungDose').detail).toContain(
      'The earlier dose alone reaches the limit.',
    );
  });

  it('applies every limit to the vials chosen', () => {
    const result = evaluateWithOrder({
      ...secondTreatment,
      vialOrder: createGlassOrder(10),
      elapsedHours: 64,
    });

    expect(result.warnings.map(({ title, detail }) => `${title} ${detail}`)).toEqual([
      'Lung dose above 30 Gy. The vials give 37.5 Gy. The limit is reached at a total of 4.00 GBq (108.1 mCi).',
      expect.stringContaining('The vials give 62.5 Gy with the earlier dose.'),
      'More than 0.61 GBq reaches the lungs. The vials give 0.75 GBq. The limit is reached at a total of 4.07 GBq (109.9 mCi).',
      'Vials differ from the required activity by 20 % or more. Territory 1: +43.4 %.',
    ]);
  });
});

describe('order warnings', () => {
  it.each([
    ['+10', 2.7192, []],
    ['−10', 2.2248, []],
    ['+19.9', 2.964, ['orderDeviationWarning']],
    ['−10.2', 2.22, ['orderDeviationWarning']],
    ['+20', 2.9664, ['orderDeviationDanger']],
    ['−20', 1.9776, ['orderDeviationDanger']],
  ])('for a vial %s percent from the requirement (%d GBq) gives %j', (_, nominalGBq, expectedCodes) => {
    expect(listCodes(evaluateWithOrder({ vialOrder: createGlassOrder(nominalGBq) }))).toEqual(expectedCodes);
  });

  it.each([
    [2.7195, 'over'],
    [2.2245, 'under'],
  ])('reads "just above" when %d GBq rounds to 10 percent %s', (nominalGBq, direction) => {
    const result = evaluateWithOrder({ vialOrder: createGlassOrder(nominalGBq) });

    expect(result.warnings[0].detail).toBe(`Territory 1: just above 10 % ${direction}.`);
  });

  it('reports a danger that is listed among warnings', () => {
    expect(hasDangerWarning(createPlan({ lungShuntPct: 25 }).warnings)).toBe(true);
  });

  it('does not repeat the plan’s lung dose for a resin order', () => {
    const result = evaluateWithOrder({ lungShuntPct: 25, vialOrder: RESIN_ORDER });

    expect(findWarning(result, 'lungDose').detail).toMatch(/^The plan gives 41\.2 Gy\. The limit/);
  });

  it('has no warning for an ordinary plan without an order', () => {
    expect(
      evaluateCase({ ...createPlanInput(), treatmentAt: JANUARY_17_CALIBRATION, vialOrder: null, assays: {} })
        .warnings,
    ).toEqual([]);
  });

  it('lists dangers before warnings', () => {
    const result = evaluateWithOrder({
      lungShuntPct: 21,
      vialOrder: createGlassOrder(1),
      territories: [createTerritory({ perfusedVolumeMl: 100 })],
    });

    expect(listCodes(result)).toEqual(['orderDeviationDanger', 'lungShunt']);
  });

  it.each([
    ['glass', 0, undefined],
    ['glass', 288, undefined],
    ['glass', -4, 'Treatment is 4.0 h before the Sun 17 Jan calibration.'],
    ['glass', 288.02, 'Treatment is just above 288 h after the Sun 17 Jan calibration.'],
    ['resin', -120, undefined],
    ['resin', 24, undefined],
    ['resin', -120.02, 'Treatment is just above 120 h before the Sun 17 Jan calibration.'],
    ['resin', 25, 'Treatment is 25.0 h after the Sun 17 Jan calibration.'],
  ])('judges the availability of %s at %d h', (product, elapsedHours, expectedDetail) => {
    const result = evaluateWithOrder({
      vialOrder: product === 'glass' ? createGlassOrder(3) : RESIN_ORDER,
      elapsedHours,
    });

    expect(findWarning(result, 'vialAvailability')?.detail).toBe(expectedDetail);
  });

  it('lists three expired calibrations without a remainder', () => {
    const vials = [1, 2, 3].map((day) => createVial({ calibrationAt: `2027-01-0${day}T12:00:00-05:00` }));

    const result = evaluateWithOrder({ vialOrder: { product: 'glass', vials } });

    expect(findWarning(result, 'vialAvailability').detail).toMatch(/Sun 3 Jan calibration\.$/);
  });

  it('counts expired calibrations beyond the first three', () => {
    const vials = [1, 1, 2, 3, 4].map((day) =>
      createVial({ calibrationAt: `2027-01-0${day}T12:00:00-05:00` }),
    );

    const result = evaluateWithOrder({ vialOrder: { product: 'glass', vials } });

    expect(findWarning(result, 'vialAvailability').detail).toMatch(
      /Sun 3 Jan calibration; and outside the usual period for 1 more\.$/,
    );
  });

  it.each([
    [4800, []],
    [4900, ['resinVialCount']],
  ])('for the resin vials of %d mL gives %j', (perfusedVolumeMl, expectedCodes) => {
    const result = evaluateWithOrder({
      vialOrder: RESIN_ORDER,
      territories: [createTerritory({ perfusedVolumeMl })],
    });

    expect(listCodes(result)).toEqual(expectedCodes);
  });
});
