import { compareNumbers, isAtLeast, sumValues } from '../arithmetic';
import { MIN_PROPOSED_FRACTION } from '../constants';
import { scaleDose } from '../order/calculate-delivery';
import { calculateDeviation, type Deviation } from '../order/deviation';
import type { OrderTarget } from '../order/order-target';
import { getLocalDate, getLocalTime, listCalendarDates } from '../time/calendar';
import { calculateDecayFactor, calculateDecayOverHours, isPlausibleInterval } from '../time/decay';
import { calculateElapsedHours, convertToZonedDateTime, resolveSchedule } from '../time/zoned-time';

const LAST_COLUMN_DAY_OFFSET = 12;

/** `doseGy` and the deviation include the target's other vials; `activityGBq` is this vial alone. */
export interface DecayGridCell extends Deviation {
  nominalGBq: number;
  treatmentAt: string;
  activityGBq: number;
  doseGy: number | null;
}

export interface DecayGridColumn {
  date: string;
  isPlannedDay: boolean;
  /** Null, with no cells, when the treatment time falls in a daylight-saving gap on this date. */
  elapsedHours: number | null;
  /** In the order of `vialSizesGBq`. */
  cells: DecayGridCell[];
}

export interface DecayGrid {
  columns: DecayGridColumn[];
  /** The cell nearest to the required activity among those that give at least 95 % of it. */
  nearestCell: DecayGridCell | null;
}

interface DecayGridInput {
  target: OrderTarget;
  calibrationAt: string;
  treatmentAt: string;
  timeZone: string;
  vialSizesGBq: readonly number[];
  /** Vials already chosen for the target, to which a cell's vial is added. */
  otherVials: readonly { nominalGBq: number; calibrationAt: string }[];
}

function buildColumn(date: string, input: DecayGridInput): DecayGridColumn {
  const { territory, requiredActivityGBq } = input.target;
  const isPlannedDay = date === getLocalDate(input.treatmentAt);
  const treatmentAt = isPlannedDay
    ? input.treatmentAt
    : resolveSchedule(date, { time: getLocalTime(input.treatmentAt), timeZone: input.timeZone });
  if (treatmentAt === null) {
    return { date, isPlannedDay, elapsedHours: null, cells: [] };
  }

  const elapsedHours = calculateElapsedHours(input.calibrationAt, treatmentAt);
  const decayFactor = calculateDecayOverHours(elapsedHours);
  const otherActivityGBq = sumValues(
    input.otherVials
      .filter((vial) => isPlausibleInterval(vial.calibrationAt, treatmentAt))
      .map((vial) => vial.nominalGBq * calculateDecayFactor(vial.calibrationAt, treatmentAt)),
  );
  const cells = input.vialSizesGBq.map((nominalGBq) => {
    const activityGBq = nominalGBq * decayFactor;
    const sumGBq = activityGBq + otherActivityGBq;
    const doseGy = territory && scaleDose(territory.targetDoseGy, sumGBq, requiredActivityGBq);
    return {
      nominalGBq,
      treatmentAt,
      activityGBq,
      doseGy,
      ...calculateDeviation(sumGBq, requiredActivityGBq),
    };
  });
  return { date, isPlannedDay, elapsedHours, cells };
}

function findNearestCell(cells: DecayGridCell[], plannedAt: string): DecayGridCell | null {
  const getHoursFromPlan = (cell: DecayGridCell): number =>
    Math.abs(calculateElapsedHours(plannedAt, cell.treatmentAt));
  const compareCells = (left: DecayGridCell, right: DecayGridCell): number =>
    compareNumbers(Math.abs(left.deviationPct), Math.abs(right.deviationPct)) ||
    getHoursFromPlan(left) - getHoursFromPlan(right) ||
    left.nominalGBq - right.nominalGBq;

  return cells
    .filter((cell) => isAtLeast(1 + cell.deviationPct / 100, MIN_PROPOSED_FRACTION))
    .reduce<DecayGridCell | null>(
      (best, cell) => (best && compareCells(best, cell) <= 0 ? best : cell),
      null,
    );
}

/** Mode A: every vial size on each of 13 candidate treatment days, at the planned clock time. */
export function buildDecayGrid(input: DecayGridInput): DecayGrid {
  const localCalibrationAt = convertToZonedDateTime(input.calibrationAt, input.timeZone);
  const dates = listCalendarDates(localCalibrationAt, 0, LAST_COLUMN_DAY_OFFSET);
  const columns = dates.map((date) => buildColumn(date, input));
  const cells = columns.flatMap((column) => column.cells);
  return { columns, nearestCell: findNearestCell(cells, input.treatmentAt) };
}
