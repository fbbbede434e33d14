import { describe, expect, it } from 'vitest';
import referenceVectors from '../../test/reference-vectors.json';
import {
  addElapsedHours,
  calculateElapsedHours,
  convertToZonedDateTime,
  resolveLocalDateTime,
} from './zoned-time';

it('runs with the host in the zone that the project names', () => {
  const expectedOffsetsMinutes = { UTC: 0, 'America/Los_Angeles': 480, 'Australia/Sydney': -660 };

  expect(new Date('2027-01-15T00:00Z').getTimezoneOffset()).toBe(expectedOffsetsMinutes[process.env.TZ]);
});

describe.each(referenceVectors.decays)(
  'reference interval ending $expected.treatmentAt',
  ({ input, expected }) => {
    it('resolves both local datetimes', () => {
      const resolved = [input.calibration, input.treatment].map(({ localDateTime, timeZone }) =>
        resolveLocalDateTime(localDateTime, timeZone),
      );

      expect(resolved).toEqual([expected.calibrationAt, expected.treatmentAt]);
    });

    it('counts the elapsed hours', () => {
      expect(calculateElapsedHours(expected.calibrationAt, expected.treatmentAt)).toBeCloseTo(
        expected.elapsedHours,
        10,
      );
    });
  },
);

describe('resolveLocalDateTime', () => {
  it.each([
    ['2027-03-14T02:30', 'America/New_York'],
    ['2027-03-28T02:00', 'Europe/Berlin'],
    ['2027-10-03T02:59', 'Australia/Sydney'],
    ['2027-10-03T02:15', 'Australia/Lord_Howe'],
  ])('returns null for %s, which is in a gap in %s', (localDateTime, timeZone) => {
    expect(resolveLocalDateTime(localDateTime, timeZone)).toBeNull();
  });

  it.each([
    ['2027-11-07T01:30', 'America/New_York', '-04:00'],
    ['2027-10-31T02:30', 'Europe/Berlin', '+02:00'],
    ['2027-04-04T02:30', 'Australia/Sydney', '+11:00'],
  ])('takes the first occurrence of %s in %s', (localDateTime, timeZone, expectedOffset) => {
    expect(resolveLocalDateTime(localDateTime, timeZone)).toBe(`${localDateTime}:00${expectedOffset}`);
  });

  it.each(['2028-02-29T23:59', '2027-12-31T00:00'])(
    'accepts the last day of a month, %s',
    (localDateTime) => {
      expect(resolveLocalDateTime(localDateTime, 'UTC')).toBe(`${localDateTime}:00+00:00`);
    },
  );

  it('uses the new offset from the first minute after a gap', () => {
    expect(resolveLocalDateTime('2027-03-28T03:00', 'Europe/Berlin')).toBe('2027-03-28T03:00:00+02:00');
  });

  it.each([
    '2027-02-29T10:00',
    '2027-02-30T10:00',
    '2027-04-31T10:00',
    '2027-01-00T10:00',
    '2027-01-20T10:60',
    '2027-01-20T24:00',
    '2027-13-01T10:00',
    '2027-01-20',
    '2027-01-20T10:00Z',
    'tomorrow',
  ])('rejects the datetime %s', (localDateTime) => {
    expect(() => resolveLocalDateTime(localDateTime, 'UTC')).toThrow(`localDateTime (${localDateTime})`);
  });

  it.each(['Mars/Olympus', ''])('rejects the zone "%s"', (timeZone) => {
    expect(() => resolveLocalDateTime('2027-01-20T10:00', timeZone)).toThrow(`timeZone (${timeZone})`);
  });
});

describe('convertToZonedDateTime', () => {
  it('puts Sunday noon in New York on Monday in Sydney', () => {
    expect(convertToZonedDateTime('2027-01-17T12:00:00-05:00', 'Australia/Sydney')).toBe(
      '2027-01-18T04:00:00+11:00',
    );
  });

  it('truncates a UTC timestamp to the minute', () => {
    expect(convertToZonedDateTime('2027-03-14T01:30:59.999Z', 'Europe/Berlin')).toBe(
      '2027-03-14T02:30:00+01:00',
    );
  });
});

describe('elapsed hours', () => {
  it('adds 64.1 h as 64 h 6 min', () => {
    expect(addElapsedHours('2027-01-17T12:00:00-05:00', 64.1, 'America/Los_Angeles')).toBe(
      '2027-01-20T01:06:00-08:00',
    );
  });

  it.each(['2027-01-20T10:00', '2027-02-30T10:00:00+00:00', '2027-01-20T10:00:00Z[UTC]'])(
    'rejects the datetime %s',
    (treatmentAt) => {
      expect(() => calculateElapsedHours('2027-01-17T12:00:00-05:00', treatmentAt)).toThrow(
        `treatmentAt (${treatmentAt})`,
      );
    },
  );
});
