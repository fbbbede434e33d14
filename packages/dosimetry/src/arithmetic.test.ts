import { expect, it } from 'vitest';
import { compareNumbers } from './arithmetic';

it.each([
  [0.1 + 0.2, 0.3, 0],
  [1, 2, -1],
  [2, 1, 1],
])('orders %d against %d as %d', (left, right, expectedSign) => {
  expect(Math.sign(compareNumbers(left, right))).toBe(expectedSign);
});
