import { expect, it } from 'vitest';
import { formatDateTime, formatTime, formatTimeZone, formatUtcOffset } from './format-date-time';

it.each([
  ['full', 'Wed 20 Jan 2027, 23:30'],
  ['dayMonth', 'Wed 20 Jan, 23:30'],
  ['weekday', 'Wed 23:30'],
])('prints the wall clock of the datetime in the %s style', (style, expectedText) => {
  expect(formatDateTime('2027-01-20T23:30:00-06:00', true, style)).toBe(expectedText);
});

it.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['18:40', '6:40 PM'],
])('prints %s on a 12-hour clock as %s', (time, expectedText) => {
  expect(formatTime(`2027-01-20T${time}:00+01:00`, false)).toBe(expectedText);
});

it('keeps a Berlin time that does not exist in Los Angeles', () => {
  expect(formatTime('2027-03-14T02:30:00+01:00', false)).toBe('2:30 AM');
});

it.each([
  ['America/New_York', 'New York'],
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['UTC', 'UTC'],
  ['Etc/GMT+5', 'Etc/GMT+5'],
])('names the zone %s as %s', (timeZone, expectedText) => {
  expect(formatTimeZone(timeZone)).toBe(expectedText);
});

it('prints the UTC offset', () => {
  expect(formatUtcOffset('2027-01-20T10:00:00-06:00')).toBe('UTC−06:00');
});
