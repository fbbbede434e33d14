import { describe, expect, it } from 'vitest';
import {
  calculatePlan,
  findClosestOption,
  findSmallestSufficientVial,
  formatStep,
  getTerritoryTarget,
  listCalibrationOptions,
} from '..';
import {
  CHICAGO_TREATMENT,
  createTwoTerritoryInput,
  JANUARY_10_CALIBRATION,
  JANUARY_17_CALIBRATION,
  STANDARD_SIZES_GBQ,
} from '../../test/fixtures';

describe('findSmallestSufficientVial', () => {
  const input = {
    requiredActivityGBq: 2.5,
    calibrationAt: JANUARY_17_CALIBRATION,
    treatmentAt: '2027-01-20T12:00:00-05:00',
    vialSizesGBq: [20, 3, 10, 7, 5],
  };

  it('moves up from 5 GBq to 7 GBq for 2.5 GBq after 72 h', () => {
    expect(findSmallestSufficientVial(input)).toMatchObject({
      vial: { nominalGBq: 7, activityAtTreatmentGBq: expect.closeTo(3.2134, 4) },
      insufficientVial: { nominalGBq: 5, activityAtTreatmentGBq: expect.closeTo(2.3, 2) },
    });
  });

  it('shows the working of the activity needed at calibration', () => {
    expect(findSmallestSufficientVial(input).steps.map(formatStep)).toEqual([
      'Decay = exp(−ln 2 × 72 h / 64.1 h) = 0.4591',
      'Needed = 2.5 GBq / 0.45906 = 5.45 GBq',
    ]);
  });

  it('accepts a vial that equals the requirement but for rounding error', () => {
    const result = findSmallestSufficientVial({
      ...input,
      requiredActivityGBq: 0.1 + 2.7 + 0.2,
      treatmentAt: JANUARY_17_CALIBRATION,
    });

    expect(result.vial.nominalGBq).toBe(3);
  });

  it('returns no vial when the largest falls short', () => {
    expect(findSmallestSufficientVial({ ...input, requiredActivityGBq: 9.2 })).toMatchObject({
      vial: null,
      insufficientVial: { nominalGBq: 20 },
    });
  });

  it.each([
    [{ requiredActivityGBq: 0 }, 'requiredActivityGBq (0)'],
    [{ vialSizesGBq: [NaN] }, 'vialSizesGBq (NaN)'],
  ])('rejects invalid argument %#', (overrides, expectedMessage) => {
    expect(() => findSmallestSufficientVial({ ...input, ...overrides })).toThrow(expectedMessage);
  });
});

describe('listCalibrationOptions', () => {
  const input = {
    target: getTerritoryTarget(calculatePlan(createTwoTerritoryInput()).territories[1]),
    calibrationDateTimes: [JANUARY_17_CALIBRATION, JANUARY_10_CALIBRATION],
    treatmentAt: CHICAGO_TREATMENT,
    vialSizesGBq: STANDARD_SIZES_GBQ,
    otherVials: [],
  };

  it('gives the vial and deviation of each calibration', () => {
    expect(listCalibrationOptions(input)).toMatchObject([
      { vial: { nominalGBq: 3 }, delivery: { deviationPct: expect.closeTo(27.1, 1) } },
      { vial: { nominalGBq: 15 }, delivery: { deviationPct: expect.closeTo(3.3, 1) } },
    ]);
  });

  it('finds the option that deviates least', () => {
    expect(findClosestOption(listCalibrationOptions(input)).calibrationAt).toBe(JANUARY_10_CALIBRATION);
  });

  it('finds no closest option when no size suffices', () => {
    expect(findClosestOption(listCalibrationOptions({ ...input, vialSizesGBq: [1] }))).toBeNull();
  });

  it('covers only what the other vials leave', () => {
    const [, option] = listCalibrationOptions({ ...input, otherVials: [{ activityAtTreatmentGBq: 0.75 }] });

    expect(option).toMatchObject({
      vial: { nominalGBq: 5 },
      delivery: { activityGBq: expect.closeTo(1.127, 3) },
    });
  });

  it('is empty when the other vials suffice', () => {
    expect(listCalibrationOptions({ ...input, otherVials: [{ activityAtTreatmentGBq: 1.2 }] })).toEqual([]);
  });
});
