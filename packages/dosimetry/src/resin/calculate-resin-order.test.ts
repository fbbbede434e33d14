import { expect, it } from 'vitest';
import { calculateResinOrder, evaluateResinOrder, formatStep } from '..';
import { createPlan, createTerritory } from '../../test/fixtures';

const CALIBRATION_AT = '2027-01-22T18:00:00-05:00';

function calculateAtCalibration(requiredActivityGBq) {
  return calculateResinOrder({ requiredActivityGBq, calibrationAt: CALIBRATION_AT, adminAt: CALIBRATION_AT });
}

it('shows the working for 1.2 GBq at calibration', () => {
  expect(calculateAtCalibration(1.2).steps.map(formatStep)).toEqual([
    'Decay = exp(−ln 2 × 0 h / 64.1 h) = 1.0000',
    'Per mL = 3 GBq × 1 / 5 mL = 0.60 GBq/mL',
    'Volume = 1.2 GBq / 0.6 GBq/mL = 2.0 mL',
    'Vials = ceil(2 mL / 5 mL) = 1',
    'Spheres = 44 million × 2 mL / 5 mL = 17.6 million',
  ]);
});

it.each([
  [0.00002, 1],
  [0.1 + 2.7 + 0.2, 1],
  [3.00001, 2],
  [12.5, 5],
])('needs for %d GBq a vial count of %d', (requiredActivityGBq, expectedCount) => {
  expect(calculateAtCalibration(requiredActivityGBq).vialsNeeded).toBe(expectedCount);
});

it('prints the digits that explain a second vial', () => {
  expect(calculateAtCalibration(3.00001).steps[3].expression).toBe('ceil(5.00002 mL / 5 mL)');
});

it('draws less for each territory from a pre-calibrated vial', () => {
  const territories = [180, 70].map((perfusedVolumeMl) =>
    createTerritory({ perfusedVolumeMl, targetDoseGy: 250 }),
  );
  const plan = createPlan({ product: 'resin', lungShuntPct: 5, territories });

  const order = evaluateResinOrder(
    plan,
    { product: 'resin', calibrationAt: CALIBRATION_AT, calibrationTimeZone: 'America/New_York' },
    '2027-01-19T10:00:00-08:00',
  );

  expect(order).toMatchObject({
    deliveries: [
      { volumeMl: expect.closeTo(0.712, 3), steps: [{ result: '0.7 mL' }] },
      { volumeMl: expect.closeTo(0.277, 3) },
    ],
    vialsNeeded: 1,
    sphereCount: expect.closeTo(8_700_000, -5),
  });
});

it('rejects an administration time without an offset', () => {
  expect(() =>
    calculateResinOrder({ requiredActivityGBq: 1, calibrationAt: CALIBRATION_AT, adminAt: '2027-01-22' }),
  ).toThrow('adminAt (2027-01-22)');
});

it('rejects an infinite requirement', () => {
  expect(() => calculateAtCalibration(Infinity)).toThrow('requiredActivityGBq (Infinity)');
});

it('brackets the negative interval of a pre-calibrated vial', () => {
  const { steps } = calculateResinOrder({
    requiredActivityGBq: 1,
    calibrationAt: CALIBRATION_AT,
    adminAt: '2027-01-19T10:00:00-08:00',
  });

  expect(formatStep(steps[0])).toBe('Decay = exp(−ln 2 × (−77 h) / 64.1 h) = 2.2994');
});
