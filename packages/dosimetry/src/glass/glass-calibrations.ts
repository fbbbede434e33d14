import { AVAILABILITY_HOURS, type CalibrationSchedule } from '../constants';
import { isInRange } from '../input/input-ranges';
import { isSundayDate, listCalendarDates } from '../time/calendar';
import { calculateElapsedHours, resolveSchedule } from '../time/zoned-time';

const HOURS_PER_WEEK = 168;

/** Two weeks, plus the two days by which the dates of two zones can differ. Latest first. */
function listCandidateDates(treatmentAt: string): string[] {
  return listCalendarDates(treatmentAt, -16, 2).reverse();
}

function resolveAvailableCalibrations(
  dates: string[],
  treatmentAt: string,
  schedule: CalibrationSchedule,
): string[] {
  return dates
    .flatMap((date) => resolveSchedule(date, schedule) ?? [])
    .filter((calibrationAt) =>
      isInRange(calculateElapsedHours(calibrationAt, treatmentAt), AVAILABILITY_HOURS.glass),
    );
}

/** The Sunday calibrations 0–288 h before treatment, latest first. */
export function listSundayCalibrations(treatmentAt: string, schedule: CalibrationSchedule): string[] {
  const dates = listCandidateDates(treatmentAt).filter(isSundayDate);
  return resolveAvailableCalibrations(dates, treatmentAt, schedule);
}

/** The calibrations on other days 0–288 h before treatment, latest first. */
export function listNonSundayCalibrations(treatmentAt: string, schedule: CalibrationSchedule): string[] {
  const dates = listCandidateDates(treatmentAt).filter((date) => !isSundayDate(date));
  return resolveAvailableCalibrations(dates, treatmentAt, schedule);
}

/** `week 1` under 168 h after calibration, then `week 2` and so on; `pre-calibration` before it. */
export function formatCalibrationWeek(elapsedHours: number): string {
  return elapsedHours < 0 ? 'pre-calibration' : `week ${Math.floor(elapsedHours / HOURS_PER_WEEK) + 1}`;
}
