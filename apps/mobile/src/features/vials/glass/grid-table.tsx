import { FlashList } from '@shopify/flash-list';
import {
  formatDate,
  formatQuantity,
  type DecayGrid,
  type DecayGridCell,
  type DecayGridColumn,
} from '@yttria/dosimetry';
import sumBy from 'lodash/sumBy';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { NO_VALUE } from '../../../ui/result-card';
import { Text } from '../../../ui/text';
import { GRID_SIZES } from '../../../ui/tokens';
import { useFontScale } from '../../../ui/use-font-scale';
import { GridCell } from './grid-cell';

interface ColumnLayout extends DecayGridColumn {
  width: number;
  dayLabel: string;
  dateLabel: string;
  isPreCalibration: boolean;
}

interface GridTableProps {
  grid: DecayGrid;
  /** The rows to show, out of the grid's sizes. */
  sizesGBq: readonly number[];
  /** The size chosen on the planned day, if it is of this calibration. */
  selectedSizeGBq: number | undefined;
  onPressCell: (cell: DecayGridCell) => void;
}

function layOutColumn(column: DecayGridColumn, fontScale: number): ColumnLayout {
  const isPreCalibration = (column.elapsedHours ?? 0) < 0;
  return {
    ...column,
    width: Math.round((isPreCalibration ? GRID_SIZES.wideColumn : GRID_SIZES.column) * fontScale),
    dayLabel: formatDate(column.date, 'day'),
    dateLabel: formatDate(column.date, 'dayMonth'),
    isPreCalibration,
  };
}

function sumColumnWidths(columns: ColumnLayout[]): number {
  return sumBy(columns, (column) => column.width + GRID_SIZES.gap);
}

/** The offset that shows whole columns with the planned day near the middle. */
function getPlannedDayOffset(columns: ColumnLayout[], viewportWidth: number): number {
  const plannedIndex = columns.findIndex((column) => column.isPlannedDay);
  const firstIndex = columns.findIndex(
    (_, index) => sumColumnWidths(columns.slice(index, plannedIndex)) < viewportWidth / 2,
  );
  return plannedIndex < 0 ? 0 : sumColumnWidths(columns.slice(0, firstIndex));
}

function ColumnHeader({ column }: { column: ColumnLayout }): ReactNode {
  const { width, dayLabel, elapsedHours, isPlannedDay } = column;
  return (
    <View
      accessible
      style={{ width }}
      className={`items-center justify-center rounded-badge ${isPlannedDay ? 'bg-foreground' : 'bg-surface'}`}
    >
      <Text variant="caption" font="semibold" color={isPlannedDay ? 'background' : 'foreground'}>
        {dayLabel}
      </Text>
      <Text variant="small" color={isPlannedDay ? 'background' : 'foreground-muted'}>
        {elapsedHours === null ? NO_VALUE : formatQuantity(elapsedHours, 'hours')}
      </Text>
    </View>
  );
}

function SizeColumn({
  sizesGBq,
  rowHeight,
  width,
}: {
  sizesGBq: readonly number[];
  rowHeight: number;
  width: number;
}): ReactNode {
  return (
    <View aria-hidden style={{ width }}>
      <View style={{ height: rowHeight }} className="items-center justify-center">
        <Text variant="small" color="foreground-muted">
          Vial
        </Text>
      </View>
      {sizesGBq.map((sizeGBq) => (
        <View
          key={sizeGBq}
          style={{ height: rowHeight, paddingTop: GRID_SIZES.gap }}
          className="items-center justify-center"
        >
          <Text font="semibold" className="leading-5">
            {sizeGBq}
          </Text>
          <Text variant="small" color="foreground-muted">
            GBq
          </Text>
        </View>
      ))}
    </View>
  );
}

export function GridTable({ grid, sizesGBq, selectedSizeGBq, onPressCell }: GridTableProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const fontScale = useFontScale();
  const columns = useMemo(
    () => grid.columns.map((column) => layOutColumn(column, fontScale)),
    [grid, fontScale],
  );
  const rowHeight = Math.round(GRID_SIZES.row * fontScale) + GRID_SIZES.gap;
  const rowStyle = {
    height: rowHeight,
    paddingTop: GRID_SIZES.gap,
    paddingLeft: GRID_SIZES.gap,
    gap: GRID_SIZES.gap,
  };
  const plannedDayOffset = viewportWidth === 0 ? 0 : getPlannedDayOffset(columns, viewportWidth);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: plannedDayOffset, animated: false });
  }, [plannedDayOffset]);

  function renderCell(column: ColumnLayout, sizeGBq: number): ReactNode {
    const { date, cells, width, dateLabel, isPlannedDay, isPreCalibration } = column;
    const cell = cells.find(({ nominalGBq }) => nominalGBq === sizeGBq);
    return cell ? (
      <GridCell
        key={date}
        cell={cell}
        width={width}
        dateLabel={dateLabel}
        isPlannedDay={isPlannedDay}
        isPreCalibration={isPreCalibration}
        isNearest={cell === grid.nearestCell}
        isSelected={isPlannedDay && sizeGBq === selectedSizeGBq}
        onPress={onPressCell}
      />
    ) : (
      <Text key={date} color="foreground-muted" style={{ width }} className="self-center text-center">
        {NO_VALUE}
      </Text>
    );
  }

  return (
    <View className="flex-row px-1">
      <SizeColumn sizesGBq={sizesGBq} rowHeight={rowHeight} width={GRID_SIZES.sizeColumn * fontScale} />
      <ScrollView
        ref={scrollRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      >
        <View
          role="radiogroup"
          aria-label="Vial sizes by treatment day"
          style={{ width: sumColumnWidths(columns), height: rowHeight * (sizesGBq.length + 1) }}
        >
          <View style={rowStyle} className="flex-row">
            {columns.map((column) => (
              <ColumnHeader key={column.date} column={column} />
            ))}
          </View>
          {/* Only the screen scrolls vertically, so the fixed size column always lines up with its rows. */}
          <FlashList
            data={sizesGBq}
            renderItem={({ item: sizeGBq }) => (
              <View style={rowStyle} className="flex-row">
                {columns.map((column) => renderCell(column, sizeGBq))}
              </View>
            )}
            scrollEnabled={false}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
          />
        </View>
      </ScrollView>
    </View>
  );
}
