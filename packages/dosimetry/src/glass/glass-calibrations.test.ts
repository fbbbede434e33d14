import { expect, it } from 'vitest';
import {
  CHICAGO_TREATMENT,
  JANUARY_10_CALIBRATION,
  JANUARY_17_CALIBRATION,
  NEW_YORK_NOON,
} from '../../test/fixtures';
import {
  formatCalibrationWeek,
  listNonSundayCalibrations,
  listSundayCalibrations,
} from './glass-calibrations';

it.each([
  [CHICAGO_TREATMENT, [JANUARY_17_CALIBRATION, JANUARY_10_CALIBRATION]],
  ['2027-01-22T12:00:00-05:00', [JANUARY_17_CALIBRATION, JANUARY_10_CALIBRATION]],
  ['2027-01-22T12:01:00-05:00', [JANUARY_17_CALIBRATION]],
  ['2027-01-18T03:59:00+11:00', [JANUARY_10_CALIBRATION]],
])('lists the Sundays 0–288 h before %s', (treatmentAt, expectedCalibrations) => {
  expect(listSundayCalibrations(treatmentAt, NEW_YORK_NOON)).toEqual(expectedCalibrations);
});

it('includes a Sydney Sunday for a treatment on Saturday in Los Angeles', () => {
  const [latest] = listSundayCalibrations('2027-01-16T15:00:00-08:00', {
    time: '09:00',
    timeZone: 'Australia/Sydney',
  });

  expect(latest).toBe('2027-01-17T09:00:00+11:00');
});

it('lists the other dates in the range, latest first', () => {
  const daysOfMonth = listNonSundayCalibrations(CHICAGO_TREATMENT, NEW_YORK_NOON).map((dateTime) =>
    Number(dateTime.slice(8, 10)),
  );

  expect(daysOfMonth).toEqual([19, 18, 16, 15, 14, 13, 12, 11, 9, 8]);
});

it.each([
  [-0.1, 'pre-calibration'],
  [0, 'week 1'],
  [167.9, 'week 1'],
  [168, 'week 2'],
  [336, 'week 3'],
])('names %d h as %s', (elapsedHours, expectedText) => {
  expect(formatCalibrationWeek(elapsedHours)).toBe(expectedText);
});

it('leaves out a Sunday on which the calibration time does not exist', () => {
  const calibrations = listSundayCalibrations('2027-03-16T10:00:00-04:00', {
    ...NEW_YORK_NOON,
    time: '02:30',
  });

  expect(calibrations).toEqual(['2027-03-07T02:30:00-05:00']);
});
