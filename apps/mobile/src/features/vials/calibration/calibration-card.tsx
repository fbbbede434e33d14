import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { TextButton } from '../../../ui/text-button';
import { useCaseClock } from '../../shared/use-case-clock';
import { ElapsedHoursField } from './elapsed-hours-field';
import type { OrderSchedule } from './use-order-schedule';
import { formatSchedule } from './use-supplier-schedule';

interface CalibrationCardProps {
  orderSchedule: OrderSchedule;
  /** Null when the calibration time falls in a daylight-saving gap. */
  calibrationAt: string | null;
  treatmentAt: string;
  timeZone: string;
  onChangeTreatmentAt: (treatmentAt: string) => void;
}

export function CalibrationCard({
  orderSchedule: { schedule, editSchedule },
  calibrationAt,
  ...fieldProps
}: CalibrationCardProps): ReactNode {
  const { use24h, formatClocks } = useCaseClock(fieldProps.timeZone);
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
      {calibrationAt !== null && (
        <View className="py-gap">
          <ElapsedHoursField {...fieldProps} calibrationAt={calibrationAt} />
        </View>
      )}
    </ListCard>
  );
}
