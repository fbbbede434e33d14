import { expect, it } from 'vitest';
import { buildDecayGrid, calculatePlan, getTerritoryTarget } from '..';
import {
  CHICAGO_TREATMENT,
  createTwoTerritoryInput,
  JANUARY_10_CALIBRATION,
  JANUARY_17_CALIBRATION,
  STANDARD_SIZES_GBQ,
} from '../../test/fixtures';

function buildGrid(overrides = {}) {
  return buildDecayGrid({
    target: getTerritoryTarget(calculatePlan(createTwoTerritoryInput()).territories[0]),
    calibrationAt: JANUARY_17_CALIBRATION,
    treatmentAt: CHICAGO_TREATMENT,
    timeZone: 'America/Chicago',
    vialSizesGBq: STANDARD_SIZES_GBQ,
    otherVials: [],
    ...overrides,
  });
}

function buildNoonGrid(requiredActivityGBq, overrides) {
  const target = { territory: null, requiredActivityGBq };
  return buildGrid({
    target,
    treatmentAt: JANUARY_17_CALIBRATION,
    timeZone: 'America/New_York',
    ...overrides,
  });
}

it('runs from the calibration date to 12 days later', () => {
  const dates = buildGrid().columns.map((column) => column.date);

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([13, '2027-01-17', '2027-01-29']);
});

it('starts on Monday in Sydney', () => {
  const grid = buildGrid({ treatmentAt: '2027-01-21T10:00:00+11:00', timeZone: 'Australia/Sydney' });

  expect(grid.columns[0]).toMatchObject({ date: '2027-01-18', elapsedHours: 6 });
});

it('gives the activity, dose and deviation of a cell', () => {
  const plannedColumn = buildGrid().columns.find((column) => column.isPlannedDay);

  expect(plannedColumn.cells[1]).toMatchObject({
    nominalGBq: 5,
    activityGBq: expect.closeTo(2.32, 2),
    doseGy: expect.closeTo(202.6, 1),
    deviationPct: expect.closeTo(-1.2, 1),
    severity: 'none',
  });
});

it('stars the nearest cell of the whole grid', () => {
  expect(buildGrid().nearestCell).toMatchObject({ nominalGBq: 3, treatmentAt: '2027-01-18T10:00:00-06:00' });
});

it('does not star a nearer cell that is under 95 %', () => {
  // Monday gives 2.31 GBq (−7 %) and Sunday 3 GBq (+20 %).
  expect(buildNoonGrid(2.5, { vialSizesGBq: [3] }).nearestCell.activityGBq).toBe(3);
});

it('stars nothing when no cell reaches 95 %', () => {
  expect(buildNoonGrid(22).nearestCell).toBeNull();
});

it.each([
  [20, 19.5],
  [19.5, 20],
])('breaks a tie between %d and %d GBq by the smaller vial', (...vialSizesGBq) => {
  expect(buildNoonGrid(19.75, { vialSizesGBq }).nearestCell.nominalGBq).toBe(19.5);
});

it.each([
  [19, 20],
  [18, 17],
])('breaks a tie between days, for a plan on day %d, by the nearer day %d', (plannedDay, expectedDay) => {
  const sizeGivingThreeAfter72Hours = 3 / 0.45906013879366475;

  const grid = buildNoonGrid(3, {
    treatmentAt: `2027-01-${plannedDay}T12:00:00-05:00`,
    vialSizesGBq: [3, sizeGivingThreeAfter72Hours],
  });

  expect(grid.nearestCell.treatmentAt).toBe(`2027-01-${expectedDay}T12:00:00-05:00`);
});

it('adds the other vials of the territory to the dose of a cell', () => {
  const grid = buildGrid({ otherVials: [{ nominalGBq: 5, calibrationAt: JANUARY_10_CALIBRATION }] });

  expect(grid.columns[3].cells[0]).toMatchObject({
    activityGBq: expect.closeTo(1.39, 2),
    doseGy: expect.closeTo(154.5, 1),
  });
});

it('has no cells on a day when the treatment time does not exist', () => {
  const grid = buildGrid({
    calibrationAt: '2027-03-07T12:00:00-05:00',
    treatmentAt: '2027-03-13T02:30:00-06:00',
  });

  expect(grid.columns.slice(6, 9).map((column) => [column.elapsedHours, column.cells.length])).toEqual([
    [135.5, 6],
    [null, 0],
    [182.5, 6],
  ]);
});

it('leaves out another vial whose calibration is more than 30 days from the column', () => {
  const grid = buildGrid({ otherVials: [{ nominalGBq: 5, calibrationAt: '2027-02-21T12:00:00-05:00' }] });

  expect(grid.columns[3].cells[0].doseGy).toBeCloseTo(121.6, 1);
});
