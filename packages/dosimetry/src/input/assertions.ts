import { INPUT_RANGES, isInRange, type InputName } from './input-ranges';

export function assertInRange(name: InputName, value: number | null): asserts value is number {
  const range = INPUT_RANGES[name];
  if (value === null || !isInRange(value, range)) {
    throw new RangeError(`${name} (${value}) must be between ${range.min} and ${range.max}`);
  }
}

export function assertPositive(name: string, value: number): void {
  if (!Number.isFinite(value) || value <= 0) {
    throw new RangeError(`${name} (${value}) must be a finite number greater than 0`);
  }
}

export function assertOneOf(name: string, value: string, allowedValues: readonly string[]): void {
  if (!allowedValues.includes(value)) {
    throw new RangeError(`${name} (${value}) must be one of: ${allowedValues.join(', ')}`);
  }
}
