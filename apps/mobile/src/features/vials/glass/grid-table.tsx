import { FlashList } from '@shopify/flash-list';
import { formatQuantity, type DecayGrid, type DecayGridCell } from '@yttria/dosimetry';
import range from 'lodash/range';
import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { createRequiredContext } from '../../../ui/create-required-context';
import { NO_VALUE } from '../../../ui/figure';
import { Text } from '../../../ui/text';
import { GRID_SIZES } from '../../../ui/tokens';
import { useFontScale, useLineScale } from '../../../ui/use-font-scale';
import { GridCell } from './grid-cell';
import {
  getPlannedDayOffset,
  isColumnInView,
  layOutColumn,
  sumColumnWidths,
  type ColumnLayout,
} from './grid-columns';

interface GridTableProps {
  grid: DecayGrid;
  /** The rows to show, out of the grid's sizes. */
  sizesGBq: readonly number[];
  /** The size chosen on the planned day, if it is of this calibration. */
  selectedSizeGBq: number | undefined;
  onPressCell: (cell: DecayGridCell) => void;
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

interface RowContent extends Pick<GridTableProps, 'sizesGBq' | 'selectedSizeGBq' | 'onPressCell'> {
  columns: ColumnLayout[];
  nearestCell: DecayGridCell | null;
  rowStyle: ViewStyle;
}

/** Rows read their content from context, so that a tap does not make the list measure itself again. */
const [RowContext, useRowContent] = createRequiredContext<RowContent>('RowContext');

function GridRow({ rowIndex }: { rowIndex: number }): ReactNode {
  const { columns, nearestCell, sizesGBq, selectedSizeGBq, rowStyle, onPressCell } = useRowContent();
  const sizeGBq = sizesGBq[rowIndex];
  return (
    <View style={rowStyle} className="flex-row">
      {columns.map(({ cells, width, dateLabel, isPlannedDay, isPreCalibration }, index) => {
        const cell = cells.find(({ nominalGBq }) => nominalGBq === sizeGBq);
        return cell ? (
          <GridCell
            key={index}
            cell={cell}
            width={width}
            dateLabel={dateLabel}
            isPlannedDay={isPlannedDay}
            isPreCalibration={isPreCalibration}
            isNearest={cell === nearestCell}
            isSelected={isPlannedDay && sizeGBq === selectedSizeGBq}
            onPress={onPressCell}
          />
        ) : (
          <Text key={index} color="foreground-muted" style={{ width }} className="self-center text-center">
            {NO_VALUE}
          </Text>
        );
      })}
    </View>
  );
}

/** Key it by `rowCount`: FlashList throws if its data changes in a transition, as when hours are typed. */
function GridRows({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <FlashList
      data={range(rowCount)}
      renderItem={({ item }) => <GridRow rowIndex={item} />}
      scrollEnabled={false}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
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
  const rowHeight = Math.round(GRID_SIZES.row * useLineScale()) + GRID_SIZES.gap;
  const rowStyle = {
    height: rowHeight,
    paddingTop: GRID_SIZES.gap,
    paddingLeft: GRID_SIZES.gap,
    gap: GRID_SIZES.gap,
  };
  const plannedDayOffset = viewportWidth === 0 ? 0 : getPlannedDayOffset(columns, viewportWidth);

  // The columns around the planned day render at once, and those scrolled out of view follow.
  const deferredColumns = useDeferredValue(columns);
  const renderedColumns = columns.map((column, index) =>
    isColumnInView(columns, index, plannedDayOffset, viewportWidth)
      ? column
      : (deferredColumns[index] ?? column),
  );

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: plannedDayOffset, animated: false });
  }, [plannedDayOffset]);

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
            {renderedColumns.map((column, index) => (
              <ColumnHeader key={index} column={column} />
            ))}
          </View>
          {/* Only the screen scrolls vertically, so the fixed size column always lines up with its rows. */}
          <RowContext
            value={{
              columns: renderedColumns,
              nearestCell: grid.nearestCell,
              sizesGBq,
              selectedSizeGBq,
              rowStyle,
              onPressCell,
            }}
          >
            <GridRows key={sizesGBq.length} rowCount={sizesGBq.length} />
          </RowContext>
        </View>
      </ScrollView>
    </View>
  );
}
