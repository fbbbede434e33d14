import { format } from 'date-fns/format';
import { getLocalTime, parseCalendarDate } from '../time/calendar';

// These functions print the wall clock written in the ISO string, so the host's zone has no effect.

const DATE_PATTERNS = {
  weekday: 'EEE',
  day: 'EEE d',
  dayMonth: 'EEE d MMM',
  full: 'EEE d MMM yyyy',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(dateOrDateTime: string, style: DateStyle = 'full'): string {
  return format(parseCalendarDate(dateOrDateTime), DATE_PATTERNS[style]);
}

/** Formats an `HH:mm` clock time. */
export function formatClockTime(time: string, use24h: boolean): string {
  return use24h ? time : format(new Date(`2001-01-01T${time}`), 'h:mm a');
}

export function formatTime(dateTime: string, use24h: boolean): string {
  return formatClockTime(getLocalTime(dateTime), use24h);
}

export function formatDateTime(dateTime: string, use24h: boolean, style: DateStyle = 'full'): string {
  const separator = style === 'weekday' ? ' ' : ', ';
  return formatDate(dateTime, style) + separator + formatTime(dateTime, use24h);
}

/** `America/New_York` → `New York`. `Etc/GMT+5` stays whole because its sign is inverted. */
export function formatTimeZone(timeZone: string): string {
  if (timeZone.startsWith('Etc/GMT')) {
    return timeZone;
  }
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** `2027-01-20T10:00:00-06:00` → `UTC−06:00`. */
export function formatUtcOffset(dateTime: string): string {
  return `UTC${dateTime.slice(-6).replace('-', '−')}`;
}
