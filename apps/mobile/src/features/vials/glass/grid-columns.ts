import { formatDate, type DecayGridColumn } from '@yttria/dosimetry';
import sumBy from 'lodash/sumBy';
import { GRID_SIZES } from '../../../ui/tokens';

export interface ColumnLayout extends DecayGridColumn {
  width: number;
  dayLabel: string;
  dateLabel: string;
  isPreCalibration: boolean;
}

export function layOutColumn(column: DecayGridColumn, fontScale: number): ColumnLayout {
  const isPreCalibration = (column.elapsedHours ?? 0) < 0;
  return {
    ...column,
    width: Math.round((isPreCalibration ? GRID_SIZES.wideColumn : GRID_SIZES.column) * fontScale),
    dayLabel: formatDate(column.date, 'day'),
    dateLabel: formatDate(column.date, 'dayMonth'),
    isPreCalibration,
  };
}

export function sumColumnWidths(columns: ColumnLayout[]): number {
  return sumBy(columns, (column) => column.width + GRID_SIZES.gap);
}

/** The offset that shows whole columns with the planned day near the middle. */
export function getPlannedDayOffset(columns: ColumnLayout[], viewportWidth: number): number {
  const plannedIndex = columns.findIndex((column) => column.isPlannedDay);
  const firstIndex = columns.findIndex(
    (_, index) => sumColumnWidths(columns.slice(index, plannedIndex)) < viewportWidth / 2,
  );
  return plannedIndex < 0 ? 0 : sumColumnWidths(columns.slice(0, firstIndex)) + GRID_SIZES.gap;
}

export function isColumnInView(
  columns: ColumnLayout[],
  index: number,
  offset: number,
  viewportWidth: number,
): boolean {
  const left = sumColumnWidths(columns.slice(0, index)) + GRID_SIZES.gap;
  const right = sumColumnWidths(columns.slice(0, index + 1));
  return right > offset && left < offset + viewportWidth;
}
