import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isSunday } from 'date-fns/isSunday';
import { isWeekend } from 'date-fns/isWeekend';

// Calendar arithmetic on the date written in an ISO string. No function here converts between zones.

export function getLocalDate(dateOrDateTime: string): string {
  return dateOrDateTime.slice(0, 10);
}

export function getLocalTime(dateTime: string): string {
  return dateTime.slice(11, 16);
}

/** Noon on that date in the host's zone, which no daylight-saving change moves to another day. */
export function parseCalendarDate(dateOrDateTime: string): Date {
  return new Date(`${getLocalDate(dateOrDateTime)}T12:00`);
}

export function addCalendarDays(dateOrDateTime: string, dayCount: number): string {
  return formatISO(addDays(parseCalendarDate(dateOrDateTime), dayCount), { representation: 'date' });
}

export function countCalendarDays(from: string, to: string): number {
  return differenceInCalendarDays(parseCalendarDate(to), parseCalendarDate(from));
}

/** The dates from `firstDayOffset` to `lastDayOffset` days after `origin`, both included. */
export function listCalendarDates(origin: string, firstDayOffset: number, lastDayOffset: number): string[] {
  return Array.from({ length: lastDayOffset - firstDayOffset + 1 }, (_, index) =>
    addCalendarDays(origin, firstDayOffset + index),
  );
}

export function isSundayDate(dateOrDateTime: string): boolean {
  return isSunday(parseCalendarDate(dateOrDateTime));
}

export function isWeekendDate(dateOrDateTime: string): boolean {
  return isWeekend(parseCalendarDate(dateOrDateTime));
}
