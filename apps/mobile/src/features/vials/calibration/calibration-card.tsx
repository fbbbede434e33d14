import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { NumberField } from '../../../ui/number-field';
import { TextButton } from '../../../ui/text-button';
import { useCaseClock } from '../../shared/use-case-clock';
import type { ElapsedHoursField } from './use-elapsed-hours';
import type { OrderSchedule } from './use-order-schedule';
import { formatSchedule } from './use-supplier-schedule';

/** The decimal pads have no minus sign, which a time before calibration needs. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface CalibrationCardProps {
  orderSchedule: OrderSchedule;
  /** Null when the calibration time falls in a daylight-saving gap. */
  calibrationAt: string | null;
  timeZone: string;
  hoursField: ElapsedHoursField | null;
}

export function CalibrationCard({
  orderSchedule: { schedule, editSchedule },
  calibrationAt,
  timeZone,
  hoursField,
}: CalibrationCardProps): ReactNode {
  const { use24h, formatClocks } = useCaseClock(timeZone);
  return (
    <ListCard>
      <ListRow
        title="Calibration time"
        subtitle={
          calibrationAt === null
            ? formatSchedule(schedule, use24h)
            : formatClocks({ calibrationAt, calibrationTimeZone: schedule.timeZone })
        }
        trailing={
          <TextButton label="Change" accessibleName="Change calibration time" onPress={editSchedule} />
        }
      />
      {hoursField && (
        <View className="py-gap">
          <NumberField
            label="Hours after calibration"
            unit="h"
            keyboardType={SIGNED_KEYBOARD_TYPE}
            selectTextOnFocus
            value={hoursField.value}
            hint={hoursField.hint}
            error={hoursField.error}
            onChangeText={hoursField.onChangeText}
          />
        </View>
      )}
    </ListCard>
  );
}
