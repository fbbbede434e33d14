import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { addElapsedHours, evaluateCase, formatStep } from '.';
import { createDecimalArbitrary, planInputArbitrary, PROPERTY_OPTIONS } from '../test/arbitraries';
import { createVial, JANUARY_17_CALIBRATION } from '../test/fixtures';
import { measureStepError } from '../test/recompute-step';

const caseResultArbitrary = fc
  .record({
    input: planInputArbitrary,
    elapsedHours: createDecimalArbitrary(-300, 500),
    nominalGBq: fc.constantFrom(3, 7.5, 20),
    activity: createDecimalArbitrary(0.001, 99_999),
    unit: fc.constantFrom('GBq', 'MBq', 'mCi'),
    hasResidual: fc.boolean(),
  })
  .map(({ input, elapsedHours, nominalGBq, activity, unit, hasResidual }) => {
    const treatmentAt = addElapsedHours(JANUARY_17_CALIBRATION, elapsedHours, 'UTC');
    const reading = { activity, unit, measuredAt: addElapsedHours(treatmentAt, -1.9, 'UTC') };
    const residualReading = hasResidual ? { activity: activity / 8, unit, measuredAt: treatmentAt } : null;
    const ids = input.territories.map((territory) => territory.id);
    const vialOrder =
      input.product === 'glass'
        ? { product: 'glass', vials: ids.map((id) => createVial({ id, territoryId: id, nominalGBq })) }
        : {
            product: 'resin',
            calibrationAt: JANUARY_17_CALIBRATION,
            calibrationTimeZone: 'America/New_York',
          };
    const assays = Object.fromEntries(ids.map((id) => [id, { reading, adminAt: null, residualReading }]));
    return evaluateCase({ ...input, treatmentAt, vialOrder, assays });
  });

function listAllSteps({ plan, order, check, warnings }) {
  const parts = [
    plan,
    ...plan.territories,
    order,
    ...order.deliveries,
    check,
    ...check.items,
    ...check.deliveries,
    ...warnings,
  ];
  return parts.flatMap((part) => part.steps);
}

it('prints operands from which each result follows to within one unit of its last digit', () => {
  fc.assert(
    fc.property(caseResultArbitrary, (result) => {
      const failingSteps = listAllSteps(result).filter((step) => !(measureStepError(step) <= 1));

      expect(failingSteps).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('never prints NaN, Infinity or an exponent', () => {
  fc.assert(
    fc.property(caseResultArbitrary, (result) => {
      const lines = [
        ...listAllSteps(result).map(formatStep),
        ...result.warnings.map((warning) => warning.detail),
      ];

      expect(lines.join('\n')).not.toMatch(/NaN|Infinity|undefined|\de[+−-]?\d/);
    }),
    PROPERTY_OPTIONS,
  );
});
