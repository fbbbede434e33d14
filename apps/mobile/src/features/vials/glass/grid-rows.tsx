import { FlashList } from '@shopify/flash-list';
import type { DecayGridCell } from '@yttria/dosimetry';
import range from 'lodash/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createRequiredContext } from '../../../ui/create-required-context';
import { NO_VALUE } from '../../../ui/figure';
import { Text } from '../../../ui/text';
import { GridCell } from './grid-cell';
import type { ColumnLayout } from './grid-columns';

interface GridRowsProps {
  /** By day. Undefined for a column that has not been mounted yet. */
  columns: (ColumnLayout | undefined)[];
  sizesGBq: readonly number[];
  nearestCell: DecayGridCell | null;
  selectedSizeGBq: number | undefined;
  rowHeight: number;
  onPressCell: (cell: DecayGridCell) => void;
}

/** Rows read their content from context, so that a tap does not make the list measure itself again. */
const [RowContext, useRowContent] = createRequiredContext<GridRowsProps>('RowContext');

function GridRow({ rowIndex }: { rowIndex: number }): ReactNode {
  const { columns, sizesGBq, nearestCell, selectedSizeGBq, rowHeight, onPressCell } = useRowContent();
  const sizeGBq = sizesGBq[rowIndex];

  function renderCell(column: ColumnLayout, dayIndex: number): ReactNode {
    const { cells, left, width, dateLabel, isPlannedDay, isPreCalibration } = column;
    const cell = cells.find(({ nominalGBq }) => nominalGBq === sizeGBq);
    return cell ? (
      <GridCell
        key={dayIndex}
        cell={cell}
        left={left}
        width={width}
        dateLabel={dateLabel}
        isPlannedDay={isPlannedDay}
        isPreCalibration={isPreCalibration}
        isNearest={cell === nearestCell}
        isSelected={isPlannedDay && sizeGBq === selectedSizeGBq}
        onPress={onPressCell}
      />
    ) : (
      <Text
        key={dayIndex}
        color="foreground-muted"
        style={{ left, width }}
        className="absolute top-3 text-center"
      >
        {NO_VALUE}
      </Text>
    );
  }

  return (
    <View style={{ height: rowHeight }}>
      {columns.map((column, dayIndex) => column && renderCell(column, dayIndex))}
    </View>
  );
}

/** Only the screen scrolls vertically, so the fixed size column always lines up with these rows. */
function RowList({ rowCount }: { rowCount: number }): ReactNode {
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

export function GridRows(props: GridRowsProps): ReactNode {
  const rowCount = props.sizesGBq.length;
  return (
    <RowContext value={props}>
      {/* The key replaces the list, which throws if its data changes in a transition such as typed hours. */}
      <RowList key={rowCount} rowCount={rowCount} />
    </RowContext>
  );
}
