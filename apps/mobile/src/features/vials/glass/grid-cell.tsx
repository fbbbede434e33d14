import {
  formatActivity,
  formatDeviation,
  formatDose,
  formatValue,
  WARNING_THRESHOLDS,
  type DecayGridCell,
} from '@yttria/dosimetry';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { GRID_SIZES } from '../../../ui/tokens';

const APPEARANCES = {
  selected: {
    className: 'border-primary bg-primary',
    color: 'primary-foreground',
    detailColor: 'primary-foreground',
    font: 'mono-semibold',
  },
  matching: {
    className: 'border-primary bg-primary-subtle',
    color: 'primary',
    detailColor: 'primary',
    font: 'mono-semibold',
  },
  plannedDay: {
    className: 'border-transparent bg-surface-muted',
    color: 'foreground',
    detailColor: 'foreground-muted',
    font: 'mono',
  },
  plain: {
    className: 'border-transparent bg-transparent',
    color: 'foreground',
    detailColor: 'foreground-muted',
    font: 'mono',
  },
} as const;

interface GridCellProps {
  cell: DecayGridCell;
  dateLabel: string;
  left: number;
  width: number;
  isPlannedDay: boolean;
  isPreCalibration: boolean;
  isNearest: boolean;
  isSelected: boolean;
  onPress: (cell: DecayGridCell) => void;
}

function getAppearanceName({ cell, isSelected, isPlannedDay }: GridCellProps): keyof typeof APPEARANCES {
  if (isSelected) {
    return 'selected';
  }
  if (cell.severity === 'none') {
    return 'matching';
  }
  return isPlannedDay ? 'plannedDay' : 'plain';
}

function describeCell({ cell, dateLabel, isPreCalibration, isNearest }: GridCellProps): string {
  const parts = [
    formatActivity(cell.activityGBq),
    cell.doseGy !== null && formatDose(cell.doseGy),
    `${cell.nominalGBq} GBq vial on ${dateLabel}`,
    isPreCalibration && 'pre-calibration',
    formatDeviation(cell.deviationPct),
    cell.severity === 'none' && `within ${WARNING_THRESHOLDS.deviationWarningPct} %`,
    isNearest && 'nearest',
  ];
  return parts.filter(Boolean).join(', ');
}

/** A plain Pressable: the grid mounts too many cells to give each an animated view. */
export const GridCell = memo(function GridCell(props: GridCellProps): ReactNode {
  const { cell, left, width, isPreCalibration, isNearest, isSelected, onPress } = props;
  const { className, color, detailColor, font } = APPEARANCES[getAppearanceName(props)];
  const detail =
    cell.doseGy === null ? formatValue(cell.deviationPct, 'deviationPct') : formatValue(cell.doseGy, 'Gy');

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={describeCell(props)}
      onPress={() => onPress(cell)}
      style={{ left, width, top: GRID_SIZES.gap, zIndex: isNearest ? 1 : 0 }}
      className={`absolute bottom-0 items-center justify-center rounded-badge border active:opacity-60 ${className}`}
    >
      <Text font={font} color={color} className="leading-5 tracking-figure">
        {formatValue(cell.activityGBq, 'GBq')}
        {isPreCalibration && <Text variant="small" color={detailColor}>{` · ${detail}`}</Text>}
      </Text>
      <Text variant="small" color={detailColor} numberOfLines={1}>
        {isPreCalibration ? 'pre-calibration' : detail}
      </Text>
      {isNearest && (
        <View className="absolute -right-0.5 -top-1.5 h-3.5 w-3.5 items-center justify-center rounded-full bg-surface">
          <Icon name="star" size="tiny" color="primary" />
        </View>
      )}
    </Pressable>
  );
});
