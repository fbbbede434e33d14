import { expect, it } from 'vitest';
import { calculatePlan, compareTreatmentDays, proposeGlassOrder } from '..';
import {
  CHICAGO_TREATMENT,
  createTwoTerritoryInput,
  JANUARY_10_CALIBRATION,
  JANUARY_17_CALIBRATION,
  NEW_YORK_NOON,
  STANDARD_SIZES_GBQ,
} from '../../test/fixtures';

const input = {
  plan: calculatePlan(createTwoTerritoryInput()),
  treatmentAt: CHICAGO_TREATMENT,
  schedule: NEW_YORK_NOON,
  vialSizesGBq: STANDARD_SIZES_GBQ,
};

function listComparedDays(now) {
  const proposals = compareTreatmentDays({ ...input, timeZone: 'America/Chicago', now });
  return proposals.map((proposal) => Number(proposal.treatmentAt.slice(8, 10)));
}

it('proposes each territory’s vial from the week that fits it', () => {
  expect(proposeGlassOrder(input).vials).toMatchObject([
    { territoryId: 'lobe', nominalGBq: 5, calibrationAt: JANUARY_17_CALIBRATION },
    { territoryId: 'segment', nominalGBq: 15, calibrationAt: JANUARY_10_CALIBRATION },
  ]);
});

it.each([false, true])('reports the largest deviation, with the territories reversed: %s', (isReversed) => {
  const territories = isReversed ? [...input.plan.territories].reverse() : input.plan.territories;

  expect(
    proposeGlassOrder({ ...input, plan: { ...input.plan, territories } }).worstDeviation.deviationPct,
  ).toBeCloseTo(3.3, 1);
});

it('reports no deviation when one territory is unreachable', () => {
  expect(proposeGlassOrder({ ...input, vialSizesGBq: [1] }).worstDeviation).toBeNull();
});

it('compares the weekdays within a week either side', () => {
  expect(listComparedDays('2027-01-09T00:00:00Z')).toEqual([13, 14, 15, 18, 19, 20, 21, 22, 25, 26, 27]);
});

it('leaves out days that are past in the case’s zone', () => {
  expect(listComparedDays('2027-01-20T03:00:00Z')).toEqual([19, 20, 21, 22, 25, 26, 27]);
});

it('leaves out a weekday on which the treatment time does not exist', () => {
  // Clocks in Jerusalem go forward at 02:00 on Friday 26 March 2027.
  const proposals = compareTreatmentDays({
    ...input,
    treatmentAt: '2027-03-24T02:30:00+02:00',
    timeZone: 'Asia/Jerusalem',
    now: '2027-03-24T00:00:00Z',
  });

  expect(proposals.map((proposal) => Number(proposal.treatmentAt.slice(8, 10)))).toEqual([
    24, 25, 29, 30, 31,
  ]);
});
