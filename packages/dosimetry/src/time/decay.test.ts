import { expect, it } from 'vitest';
import referenceVectors from '../../test/reference-vectors.json';
import { calculateDecayFactor, isPlausibleInterval } from './decay';

it.each(referenceVectors.decays)(
  'matches the reference decay over $expected.elapsedHours h',
  ({ expected }) => {
    const decayFactor = calculateDecayFactor(expected.calibrationAt, expected.treatmentAt);

    expect(decayFactor / expected.decayFactor).toBeCloseTo(1, 8);
  },
);

it.each(['2007-01-17T12:00:00Z', '2047-01-17T12:00:00Z'])(
  'rejects the 20-year interval to %s',
  (treatmentAt) => {
    expect(() => calculateDecayFactor('2027-01-17T12:00:00Z', treatmentAt)).toThrow(/elapsedHours/);
  },
);

it.each([
  ['2027-01-31T00:00:00Z', true],
  ['2027-01-31T00:01:00Z', false],
  ['2026-12-02T00:00:00Z', true],
  ['2026-12-01T23:59:00Z', false],
])('judges the interval from 1 January to %s plausible: %s', (endAt, expected) => {
  expect(isPlausibleInterval('2027-01-01T00:00:00Z', endAt)).toBe(expected);
});
