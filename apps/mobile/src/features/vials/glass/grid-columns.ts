import { formatDate, type DecayGridColumn } from '@yttria/dosimetry';
import { GRID_SIZES } from '../../../ui/tokens';

export interface ColumnLayout extends DecayGridColumn {
  left: number;
  width: number;
  dayLabel: string;
  dateLabel: string;
  isPreCalibration: boolean;
}

export function getContentWidth(columns: readonly ColumnLayout[]): number {
  const lastColumn = columns.at(-1);
  return lastColumn ? lastColumn.left + lastColumn.width : 0;
}

export function layOutColumns(columns: readonly DecayGridColumn[], fontScale: number): ColumnLayout[] {
  const layouts: ColumnLayout[] = [];
  for (const column of columns) {
    const isPreCalibration = (column.elapsedHours ?? 0) < 0;
    layouts.push({
      ...column,
      left: getContentWidth(layouts) + GRID_SIZES.gap,
      width: Math.round((isPreCalibration ? GRID_SIZES.wideColumn : GRID_SIZES.column) * fontScale),
      dayLabel: formatDate(column.date, 'day'),
      dateLabel: formatDate(column.date, 'dayMonth'),
      isPreCalibration,
    });
  }
  return layouts;
}

/** The scroll offset that shows whole columns with the planned day near the middle. */
export function getPlannedDayOffset(columns: readonly ColumnLayout[], viewportWidth: number): number {
  const plannedColumn = columns.find((column) => column.isPlannedDay);
  const firstColumn =
    plannedColumn && columns.find(({ left }) => plannedColumn.left - left < viewportWidth / 2);
  return Math.max(0, Math.min(firstColumn?.left ?? 0, getContentWidth(columns) - viewportWidth));
}

export function isColumnInView(
  { left, width }: ColumnLayout,
  offset: number,
  viewportWidth: number,
): boolean {
  return left + width > offset && left < offset + viewportWidth;
}
