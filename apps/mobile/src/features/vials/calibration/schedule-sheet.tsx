import { formatClockTime, formatTimeZone, getLocalTime, type CalibrationSchedule } from '@yttria/dosimetry';
import { useState, type ReactNode } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectUse24h } from '../../../store/prefs/prefs-slice';
import { Button } from '../../../ui/button';
import { useShowDialog } from '../../../ui/dialog-host';
import { FieldRow } from '../../../ui/field-row';
import { PickerField } from '../../../ui/picker-field';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { usePickWallClock } from '../../shared/use-pick-wall-clock';
import { TimeZoneDialog } from './time-zone-dialog';

/** The time picker takes a whole wall clock; its date is ignored here. */
const PLACEHOLDER_DATE = '2001-01-01';

interface ScheduleSheetProps {
  title: string;
  message: string;
  schedule: CalibrationSchedule;
  onClose: (schedule: CalibrationSchedule | null) => void;
}

export function ScheduleSheet({ title, message, schedule, onClose }: ScheduleSheetProps): ReactNode {
  const showDialog = useShowDialog();
  const [time, setTime] = useState(schedule.time);
  const [timeZone, setTimeZone] = useState(schedule.timeZone);
  const use24h = useAppSelector(selectUse24h);
  const pickWallClock = usePickWallClock(timeZone);

  async function pickTime(): Promise<void> {
    const picked = await pickWallClock('Time on the label', 'time', `${PLACEHOLDER_DATE}T${time}`);
    setTime(picked === null ? time : getLocalTime(picked));
  }

  async function pickTimeZone(): Promise<void> {
    const picked = await showDialog<string | null>((close) => (
      <TimeZoneDialog selectedTimeZone={timeZone} onClose={close} />
    ));
    setTimeZone(picked ?? timeZone);
  }

  return (
    <Sheet title={title} onDismiss={() => onClose(null)}>
      <Text>{message}</Text>
      <FieldRow firstFlex={0.7}>
        <PickerField label="Time" icon="clock" value={formatClockTime(time, use24h)} onPress={pickTime} />
        <PickerField label="Time zone" icon="globe" value={formatTimeZone(timeZone)} onPress={pickTimeZone} />
      </FieldRow>
      <Button label="Use this time" className="mt-2" onPress={() => onClose({ time, timeZone })} />
      <Button label="Cancel" variant="secondary" onPress={() => onClose(null)} />
    </Sheet>
  );
}
