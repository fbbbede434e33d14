import { formatQuantity } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NO_VALUE } from '../../../ui/figure';
import { Text } from '../../../ui/text';
import { GRID_SIZES } from '../../../ui/tokens';
import type { ColumnLayout } from './grid-columns';

export function ColumnHeader({ column }: { column: ColumnLayout }): ReactNode {
  const { left, width, dayLabel, elapsedHours, isPlannedDay } = column;
  return (
    <View
      accessible
      style={{ left, width, top: GRID_SIZES.gap }}
      className={`absolute bottom-0 items-center justify-center rounded-badge ${isPlannedDay ? 'bg-foreground' : 'bg-surface'}`}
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

export function SizeColumn({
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
