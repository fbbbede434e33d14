import { ACTIVITY_UNITS, type ActivityUnit } from '../activity-units';
import { calculateDeviation } from '../order/deviation';
import { addCalendarDays, getLocalTime, listCalendarDates } from '../time/calendar';
import { resolveSchedule } from '../time/zoned-time';
import { convertReading, type Reading } from './assay-input';
import { calculateExpectedActivity, type AssayItem } from './assay-items';

export type LikelyCause =
  | { kind: 'calibrationWeek'; calibrationAt: string; nominalGBq: number; direction: 'earlier' | 'later' }
  | { kind: 'orderingDay'; calibrationAt: string }
  | { kind: 'otherTerritory'; item: AssayItem }
  | { kind: 'unit'; unit: ActivityUnit };

function isMatchingReading(reading: Reading, item: AssayItem): boolean {
  const expectedGBq = calculateExpectedActivity(item, reading.measuredAt);
  return calculateDeviation(convertReading(reading).measuredActivityGBq, expectedGBq).severity === 'none';
}

function findMatchingCalibrations(dates: string[], reading: Reading, item: AssayItem): string[] {
  const schedule = { time: getLocalTime(item.calibrationAt), timeZone: item.calibrationTimeZone };
  return dates
    .flatMap((date) => resolveSchedule(date, schedule) ?? [])
    .filter((calibrationAt) => isMatchingReading(reading, { ...item, calibrationAt }));
}

function findCalibrationCauses(reading: Reading, item: AssayItem, treatmentAt: string): LikelyCause[] {
  if (item.glassVial === null) {
    // A resin vial is usable from 120 h before its calibration to 24 h after it.
    const orderingDays = listCalendarDates(treatmentAt, -1, 5);
    return findMatchingCalibrations(orderingDays, reading, item).map((calibrationAt) => ({
      kind: 'orderingDay',
      calibrationAt,
    }));
  }

  const { nominalGBq } = item.glassVial;
  const adjacentWeeks = [-7, 7].map((dayCount) => addCalendarDays(item.calibrationAt, dayCount));
  return findMatchingCalibrations(adjacentWeeks, reading, item).map((calibrationAt) => ({
    kind: 'calibrationWeek',
    calibrationAt,
    nominalGBq,
    direction: calibrationAt < item.calibrationAt ? 'earlier' : 'later',
  }));
}

/** The common errors that would explain, within 10 %, a reading that does not match its own item. */
export function findLikelyCauses(
  reading: Reading,
  item: AssayItem,
  allItems: readonly AssayItem[],
  treatmentAt: string,
): LikelyCause[] {
  const otherItems = allItems.filter(
    (other) => other.territoryId !== item.territoryId && isMatchingReading(reading, other),
  );
  const otherUnits = ACTIVITY_UNITS.filter((unit) => isMatchingReading({ ...reading, unit }, item));
  return [
    ...findCalibrationCauses(reading, item, treatmentAt),
    ...otherItems.map((other): LikelyCause => ({ kind: 'otherTerritory', item: other })),
    ...otherUnits.map((unit): LikelyCause => ({ kind: 'unit', unit })),
  ];
}
