import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { addElapsedHours, CUSTOM_GLASS_VIAL_SIZES_GBQ, findBestGlassVials } from '..';
import { createDecimalArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';
import { JANUARY_10_CALIBRATION, JANUARY_17_CALIBRATION, STANDARD_SIZES_GBQ } from '../../test/fixtures';

function findSizesAtCalibration(requiredActivityGBq, vialSizesGBq = STANDARD_SIZES_GBQ) {
  const input = {
    requiredActivityGBq,
    calibrationDateTimes: [JANUARY_17_CALIBRATION],
    treatmentAt: JANUARY_17_CALIBRATION,
    vialSizesGBq,
  };
  return findBestGlassVials(input).map((vial) => vial.nominalGBq);
}

function summarizeVials(vials, requiredGBq) {
  const activityGBq = vials.reduce((sum, vial) => sum + vial.activityAtTreatmentGBq, 0);
  return {
    count: vials.length,
    errorGBq: Number(Math.abs(activityGBq - requiredGBq).toFixed(8)),
    nominalGBq: vials.reduce((sum, vial) => sum + vial.nominalGBq, 0),
    isSufficient: activityGBq >= 0.95 * requiredGBq - 1e-9,
    isInBand: activityGBq <= 1.1 * requiredGBq + 1e-9,
  };
}

function searchExhaustively(candidates, requiredGBq) {
  const slots = [[], ...candidates.map((vial) => [vial])];
  const sufficient = slots
    .flatMap((first) =>
      slots.flatMap((second) =>
        slots.map((third) => summarizeVials([...first, ...second, ...third], requiredGBq)),
      ),
    )
    .filter((summary) => summary.isSufficient);
  const inBand = sufficient.filter((summary) => summary.isInBand);
  inBand.sort(
    (left, right) =>
      left.count - right.count || left.errorGBq - right.errorGBq || left.nominalGBq - right.nominalGBq,
  );
  sufficient.sort(
    (left, right) =>
      left.errorGBq - right.errorGBq || left.count - right.count || left.nominalGBq - right.nominalGBq,
  );
  return inBand[0] ?? sufficient[0] ?? summarizeVials([], requiredGBq);
}

it('prefers one vial in the band to two that are nearer', () => {
  expect(findSizesAtCalibration(14)).toEqual([15]);
});

it('uses two vials when one would be under 95 %', () => {
  expect(findSizesAtCalibration(7.5)).toEqual([5, 3]);
});

it('returns the nearest excess when nothing is in the band', () => {
  expect(findSizesAtCalibration(4)).toEqual([5]);
});

it('prefers fewer vials among equal sums above the band', () => {
  expect(findSizesAtCalibration(8, [5, 10])).toEqual([10]);
});

it('prefers the lower nominal total among equally near sums', () => {
  expect(findSizesAtCalibration(19.75, [20, 19.5])).toEqual([19.5]);
});

it('returns no vials when three of the largest are under 95 %', () => {
  expect(findSizesAtCalibration(64)).toEqual([]);
});

it('offers custom sizes from 3 to 20 GBq in 0.5 GBq steps', () => {
  expect(
    [2.9, 3.5, 20.4].map((requiredGBq) => findSizesAtCalibration(requiredGBq, CUSTOM_GLASS_VIAL_SIZES_GBQ)),
  ).toEqual([[3], [3.5], [20]]);
});

it('rejects a negative requirement', () => {
  expect(() => findSizesAtCalibration(-1)).toThrow('requiredActivityGBq (-1)');
});

it('agrees with an exhaustive search', () => {
  const sizesArbitrary = fc.shuffledSubarray([...CUSTOM_GLASS_VIAL_SIZES_GBQ], {
    minLength: 1,
    maxLength: 6,
  });
  const requiredArbitrary = fc.oneof(createDecimalArbitrary(0.05, 8), createDecimalArbitrary(0.05, 65));

  fc.assert(
    fc.property(
      requiredArbitrary,
      fc.integer({ min: 0, max: 120 }),
      sizesArbitrary,
      (requiredActivityGBq, elapsedHours, vialSizesGBq) => {
        const candidates = [elapsedHours, elapsedHours + 168].flatMap((hours) =>
          vialSizesGBq.map((nominalGBq) => ({
            nominalGBq,
            activityAtTreatmentGBq: nominalGBq * 0.5 ** (hours / 64.1),
          })),
        );

        const vials = findBestGlassVials({
          requiredActivityGBq,
          calibrationDateTimes: [JANUARY_17_CALIBRATION, JANUARY_10_CALIBRATION],
          treatmentAt: addElapsedHours(JANUARY_17_CALIBRATION, elapsedHours, 'UTC'),
          vialSizesGBq,
        });

        expect(summarizeVials(vials, requiredActivityGBq)).toEqual(
          searchExhaustively(candidates, requiredActivityGBq),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('rejects a vial size of 0', () => {
  expect(() => findSizesAtCalibration(1, [0])).toThrow('vialSizesGBq (0)');
});

it('returns no vials when there are no sizes', () => {
  expect(findSizesAtCalibration(1, [])).toEqual([]);
});
