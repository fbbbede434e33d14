import { format } from 'date-fns-tz/format';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { lru } from 'tiny-lru';
import type { CalibrationSchedule } from '../constants';

// date-fns-tz supplies only the UTC offset at an instant. Its wall-clock conversions pass through the
// host's zone, shift a time in a gap silently and resolve a repeated time differently on each host.

const MS_PER_MINUTE = 60_000;
const MS_PER_HOUR = 3_600_000;
const MS_PER_DAY = 86_400_000;
const WALL_CLOCK = String.raw`\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d`;
const LOCAL_DATE_TIME = new RegExp(`^${WALL_CLOCK}$`);
const OFFSET_DATE_TIME = new RegExp(String.raw`^${WALL_CLOCK}(:[0-5]\d(\.\d+)?)?(Z|[+-][01]\d:[0-5]\d)$`);
const SHORTEST_MONTH_DAY_COUNT = 28;

const knownTimeZones = new Set<string>();
/** An `Intl` lookup is slow, and every render of a picker asks for the same few dozen instants. */
const utcOffsetCache = lru<string>(500);

/** Whether this device's time zone database has `timeZone`. */
export function isKnownTimeZone(timeZone: string): boolean {
  if (
    !knownTimeZones.has(timeZone) &&
    timeZone !== '' &&
    !Number.isNaN(getTimezoneOffset(timeZone, new Date(0)))
  ) {
    knownTimeZones.add(timeZone);
  }
  return knownTimeZones.has(timeZone);
}

function getUtcOffset(epochMs: number, timeZone: string): string {
  if (!isKnownTimeZone(timeZone)) {
    throw new RangeError(`timeZone (${timeZone}) must be an IANA time zone`);
  }
  const cacheKey = `${timeZone} ${epochMs}`;
  const utcOffset = utcOffsetCache.get(cacheKey) ?? format(epochMs, 'xxx', { timeZone });
  utcOffsetCache.set(cacheKey, utcOffset);
  return utcOffset;
}

/** False for a date that `Date.parse` would roll over, such as 30 February. */
function isDayInMonth(dateTime: string): boolean {
  const day = Number(dateTime.slice(8, 10));
  return day <= SHORTEST_MONTH_DAY_COUNT || new Date(dateTime.slice(0, 10)).getUTCDate() === day;
}

export function assertDateTime(name: string, dateTime: string): void {
  if (!OFFSET_DATE_TIME.test(dateTime) || !isDayInMonth(dateTime)) {
    throw new RangeError(`${name} (${dateTime}) must be an ISO datetime with a UTC offset`);
  }
}

function parseInstant(name: string, dateTime: string): number {
  assertDateTime(name, dateTime);
  return Date.parse(dateTime);
}

/** The instant as local ISO with its offset in `timeZone`, truncated to the minute. */
export function convertToZonedDateTime(instant: string | number, timeZone: string): string {
  const epochMs = typeof instant === 'string' ? parseInstant('instant', instant) : instant;
  const utcOffset = getUtcOffset(epochMs, timeZone);
  const offsetMs = -Date.parse(`1970-01-01T00:00:00${utcOffset}`);
  return `${new Date(epochMs + offsetMs).toISOString().slice(0, 16)}:00${utcOffset}`;
}

/** Returns null for a time in a daylight-saving gap. A repeated time takes its first occurrence. */
export function resolveLocalDateTime(localDateTime: string, timeZone: string): string | null {
  if (!LOCAL_DATE_TIME.test(localDateTime) || !isDayInMonth(localDateTime)) {
    throw new RangeError(`localDateTime (${localDateTime}) must be a valid YYYY-MM-DDTHH:mm`);
  }

  const wallClockMs = Date.parse(`${localDateTime}:00Z`);
  const earlierCandidate = `${localDateTime}:00${getUtcOffset(wallClockMs - MS_PER_DAY, timeZone)}`;
  const laterCandidate = `${localDateTime}:00${getUtcOffset(wallClockMs + MS_PER_DAY, timeZone)}`;
  if (earlierCandidate === laterCandidate) {
    return earlierCandidate;
  }
  const candidates = [earlierCandidate, laterCandidate];
  return candidates.find((candidate) => convertToZonedDateTime(candidate, timeZone) === candidate) ?? null;
}

/** The schedule's clock time on `date`, or null if that time falls in a daylight-saving gap. */
export function resolveSchedule(date: string, { time, timeZone }: CalibrationSchedule): string | null {
  return resolveLocalDateTime(`${date}T${time}`, timeZone);
}

export function calculateElapsedHours(calibrationAt: string, treatmentAt: string): number {
  return (
    (parseInstant('treatmentAt', treatmentAt) - parseInstant('calibrationAt', calibrationAt)) / MS_PER_HOUR
  );
}

/** The datetime `elapsedHours` after `startAt`, to the nearest minute, in `timeZone`. */
export function addElapsedHours(startAt: string, elapsedHours: number, timeZone: string): string {
  const elapsedMs = Math.round(elapsedHours * 60) * MS_PER_MINUTE;
  return convertToZonedDateTime(parseInstant('startAt', startAt) + elapsedMs, timeZone);
}
