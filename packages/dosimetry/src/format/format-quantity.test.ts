import { describe, expect, it } from 'vitest';
import {
  convertActivity,
  formatActivity,
  formatDeviation,
  formatDose,
  formatFixed,
  formatInput,
  formatMicrolitres,
  formatQuantity,
  formatSphereCount,
  splitSubscripts,
} from '..';

describe('formatFixed', () => {
  it.each([
    [0.8755, 3, '0.876'],
    [1.005, 2, '1.01'],
    [2.5, 0, '3'],
    [12345.64, 1, '12345.6'],
    [-0.04, 1, '0.0'],
    [-1.25, 1, '−1.3'],
    [1e-9, 2, '0.00'],
  ])('prints %d to %d decimals as %s', (value, decimalCount, expectedText) => {
    expect(formatFixed(value, decimalCount)).toBe(expectedText);
  });
});

describe('formatInput', () => {
  it.each([
    [6.125, 1, '6.125'],
    [1, 1, '1.0'],
    [850, 0, '850'],
    [1e-7, 0, '0.0000001'],
  ])('prints %d with at least %d decimals as %s', (value, minDecimalCount, expectedText) => {
    expect(formatInput(value, minDecimalCount)).toBe(expectedText);
  });
});

describe('quantities', () => {
  it.each([
    [1.03, '1.03 kg'],
    [0.8755, '0.876 kg'],
    [0.0103, '0.0103 kg'],
    [1.133, '1.133 kg'],
    [0.99996, '1.00 kg'],
    [0.1, '0.100 kg'],
  ])('prints the mass %d as %s', (massKg, expectedText) => {
    expect(formatQuantity(massKg, 'kg')).toBe(expectedText);
  });

  it.each([
    [3.7, 'mCi', '100.0 mCi'],
    [0.37, 'mCi', '10.0 mCi'],
    [0.185, 'mCi', '5.00 mCi'],
    [1.2345, 'MBq', '1235 MBq'],
    [2.472, 'GBq', '2.47 GBq'],
  ])('prints %d GBq in %s as %s', (activityGBq, unit, expectedText) => {
    expect(formatActivity(activityGBq, unit)).toBe(expectedText);
  });

  it.each([
    [3.27, '+3.3 %'],
    [-1.16, '−1.2 %'],
    [0.01, '0.0 %'],
    [-0.01, '0.0 %'],
  ])('prints the deviation %d as %s', (deviationPct, expectedText) => {
    expect(formatDeviation(deviationPct)).toBe(expectedText);
  });

  it('prints a draw volume in whole microlitres', () => {
    expect(formatMicrolitres(0.1594)).toBe('159 µL');
  });

  it('prints a dose to one decimal', () => {
    expect(formatDose(13.7333)).toBe('13.7 Gy');
  });

  it('prints spheres in millions', () => {
    expect(formatSphereCount(17_640_000)).toBe('17.6 million');
  });

  it.each([
    [3, 81],
    [5, 135],
    [7, 189],
    [10, 270],
    [15, 405],
    [20, 540],
  ])('converts %d GBq to within 1 mCi of the package insert’s %d mCi', (activityGBq, expectedMCi) => {
    expect(Math.abs(convertActivity(activityGBq, 'GBq', 'mCi') - expectedMCi)).toBeLessThan(1);
  });
});

describe('splitSubscripts', () => {
  it('separates each subscript from the text around it', () => {
    expect(splitSubscripts('M_T + A_total')).toEqual([
      { text: 'M', isSubscript: false },
      { text: 'T', isSubscript: true },
      { text: ' + A', isSubscript: false },
      { text: 'total', isSubscript: true },
    ]);
  });
});
