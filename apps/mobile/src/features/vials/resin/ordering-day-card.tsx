import {
  addCalendarDays,
  countCalendarDays,
  formatDate,
  getLocalDate,
  type CalibrationSchedule,
} from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { PickerField } from '../../../ui/picker-field';
import { Text } from '../../../ui/text';
import { useIsNarrow } from '../../../ui/use-font-scale';
import { usePickWallClock } from '../../shared/use-pick-wall-clock';

const SHORTCUT_DAY_COUNTS = [0, 1, 2, 3, 4];

interface OrderingDayCardProps {
  orderDay: string;
  treatmentAt: string;
  schedule: CalibrationSchedule;
  note: string | null;
  error: string | null;
  onChange: (orderDay: string) => void;
}

export function OrderingDayCard({
  orderDay,
  treatmentAt,
  schedule,
  note,
  error,
  onChange,
}: OrderingDayCardProps): ReactNode {
  const pickWallClock = usePickWallClock(schedule.timeZone);
  const sameDayLabel = useIsNarrow() ? 'Same' : 'Same day';
  const selectedDayCount = countCalendarDays(treatmentAt, orderDay);

  async function pickOrderDay(): Promise<void> {
    const picked = await pickWallClock('Ordering day', 'date', `${orderDay}T${schedule.time}`);
    onChange(getLocalDate(picked ?? orderDay));
  }

  return (
    <Card className="gap-1.5 p-card">
      <PickerField
        label="Ordering day (vial calibration)"
        icon="calendar"
        value={formatDate(orderDay)}
        error={error}
        onPress={pickOrderDay}
      />
      <View role="radiogroup" aria-label="Days of pre-calibration" className="flex-row flex-wrap gap-x-1">
        {SHORTCUT_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={dayCount === 0 ? sameDayLabel : `${dayCount}-day`}
            isSelected={dayCount === selectedDayCount}
            onPress={() => onChange(addCalendarDays(treatmentAt, dayCount))}
            isStretched
          />
        ))}
      </View>
      {note !== null && (
        <Text variant="caption" color="foreground-muted">
          {note}
        </Text>
      )}
    </Card>
  );
}
