import { expect, it } from 'vitest';
import { addCalendarDays, countCalendarDays } from './calendar';

it.each([
  ['2028-02-27', 3, '2028-03-01'],
  ['2027-01-03T23:30:00-08:00', -7, '2026-12-27'],
  ['2027-03-13', 2, '2027-03-15'],
])('moves %s by %d days to %s', (date, dayCount, expectedDate) => {
  expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
});

it('counts calendar days across a clock change', () => {
  expect(countCalendarDays('2027-03-13T23:00:00-08:00', '2027-03-15')).toBe(2);
});
