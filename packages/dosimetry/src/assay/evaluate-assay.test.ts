import { expect, it } from 'vitest';
import { evaluateAssay, formatStep } from '..';

const input = {
  requiredActivityGBq: 2,
  residualPct: 3,
  measuredActivityGBq: 2,
  measuredAt: '2027-01-20T08:00:00-06:00',
  adminAt: '2027-01-20T10:00:00-06:00',
  residualMeasurement: null,
};

it('applies the expected residual to the measurement and to the plan', () => {
  expect(evaluateAssay(input).steps.map(formatStep)).toEqual([
    'Measured = 2 GBq × exp(−ln 2 × 2 h / 64.1 h) = 1.96 GBq',
    'Delivered = 1.9572 GBq × 0.97 = 1.90 GBq',
    'Planned = 2 GBq × 0.97 = 1.94 GBq',
    'Deviation = (1.8985 / 1.94 − 1) × 100 = −2.1 %',
  ]);
});

it('replaces the expected residual with the measured one, corrected back to the time given', () => {
  const residualMeasurement = { measuredActivityGBq: 0.1, measuredAt: '2027-01-20T13:00:00-06:00' };

  expect(evaluateAssay({ ...input, residualMeasurement }).deliveredActivityGBq).toBeCloseTo(1.8539, 4);
});

it.each([
  [2.2, 'none'],
  [2.21, 'warning'],
  [2.4, 'danger'],
  [1.8, 'none'],
  [1.61, 'warning'],
  [1.6, 'danger'],
])('rates %d GBq against 2 GBq as %s', (measuredActivityGBq, expectedSeverity) => {
  expect(evaluateAssay({ ...input, measuredActivityGBq, measuredAt: input.adminAt }).severity).toBe(
    expectedSeverity,
  );
});

it.each([
  [2, -100],
  [0, 0.887],
])('with a measured residual of %d GBq deviates by %d percent', (measuredActivityGBq, expectedPct) => {
  const residualMeasurement = { measuredActivityGBq, measuredAt: input.measuredAt };

  expect(evaluateAssay({ ...input, residualMeasurement }).deviationPct).toBeCloseTo(expectedPct, 3);
});

it.each([
  [
    { residualMeasurement: { measuredActivityGBq: 1.6, measuredAt: '2027-01-21T08:00:00-06:00' } },
    'residualMeasurement.measuredActivityGBq (1.6)',
  ],
  [
    { residualMeasurement: { measuredActivityGBq: -1, measuredAt: input.adminAt } },
    'residualMeasurement.measuredActivityGBq (-1)',
  ],
  [{ measuredActivityGBq: 0 }, 'measuredActivityGBq (0)'],
  [{ requiredActivityGBq: 0 }, 'requiredActivityGBq (0)'],
  [{ residualPct: 25 }, 'residualPct (25)'],
  [{ measuredAt: '08:00' }, 'measuredAt (08:00)'],
  [{ adminAt: '10:00' }, 'adminAt (10:00)'],
])('rejects invalid argument %#, naming it', (overrides, expectedMessage) => {
  expect(() => evaluateAssay({ ...input, ...overrides })).toThrow(expectedMessage);
});
