import type { DecayGrid, DecayGridCell } from '@yttria/dosimetry';
import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GRID_SIZES } from '../../../ui/tokens';
import { useFontScale, useLineScale } from '../../../ui/use-font-scale';
import { getContentWidth, getPlannedDayOffset, isColumnInView, layOutColumns } from './grid-columns';
import { ColumnHeader, SizeColumn } from './grid-headers';
import { GridRows } from './grid-rows';

interface GridTableProps {
  grid: DecayGrid;
  /** The rows to show, out of the grid's sizes. */
  sizesGBq: readonly number[];
  /** The size chosen on the planned day, if it is of this calibration. */
  selectedSizeGBq: number | undefined;
  onPressCell: (cell: DecayGridCell) => void;
}

export function GridTable({ grid, sizesGBq, selectedSizeGBq, onPressCell }: GridTableProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const fontScale = useFontScale();
  const rowHeight = Math.round(GRID_SIZES.row * useLineScale()) + GRID_SIZES.gap;
  const columns = useMemo(() => layOutColumns(grid.columns, fontScale), [grid, fontScale]);
  const plannedDayOffset = viewportWidth === 0 ? 0 : getPlannedDayOffset(columns, viewportWidth);

  // The columns around the planned day render at once. Those scrolled out of view follow.
  const deferredColumns = useDeferredValue(columns, []);
  const renderedColumns = columns.map((column, index) =>
    isColumnInView(column, plannedDayOffset, viewportWidth) ? column : deferredColumns[index],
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
          style={{ width: getContentWidth(columns), height: rowHeight * (sizesGBq.length + 1) }}
        >
          <View style={{ height: rowHeight }}>
            {renderedColumns.map((column, index) => column && <ColumnHeader key={index} column={column} />)}
          </View>
          <GridRows
            columns={renderedColumns}
            sizesGBq={sizesGBq}
            nearestCell={grid.nearestCell}
            selectedSizeGBq={selectedSizeGBq}
            rowHeight={rowHeight}
            onPressCell={onPressCell}
          />
        </View>
      </ScrollView>
    </View>
  );
}
