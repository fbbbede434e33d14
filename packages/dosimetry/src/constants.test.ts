import { expect, it } from 'vitest';
import { getDefaultSchedule } from './constants';

it.each([
  ['glass', '12:00'],
  ['resin', '18:00'],
])('calibrates %s at %s in New York by default', (product, time) => {
  expect(getDefaultSchedule(product)).toEqual({ time, timeZone: 'America/New_York' });
});
