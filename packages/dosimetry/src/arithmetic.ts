import Big from 'big.js';

/** Absorbs binary rounding error, so that 0.1 + 2.7 + 0.2 does not count as more than 3. */
const TOLERANCE = 1e-9;

export function isAbove(value: number, limit: number): boolean {
  return value > limit + TOLERANCE;
}

export function isAtLeast(value: number, limit: number): boolean {
  return value >= limit - TOLERANCE;
}

/** An ascending comparator that returns 0 for values that differ only by rounding error. */
export function compareNumbers(left: number, right: number): number {
  return Math.abs(left - right) <= TOLERANCE ? 0 : left - right;
}

export function roundUpToInteger(value: number): number {
  return Math.ceil(value * (1 - TOLERANCE));
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Subtracts in decimal: 1000.1 − 1000 is 0.1, where binary subtraction gives 0.10000000000002274. */
export function subtractDecimals(minuend: number, subtrahend: number): number {
  return new Big(minuend).minus(subtrahend).toNumber();
}
