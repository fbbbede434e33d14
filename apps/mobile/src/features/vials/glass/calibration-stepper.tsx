import { addCalendarDays, formatDate, getLocalDate } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { Anchor } from '../../../ui/anchor';
import { IconButton } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { useIsNarrow } from '../../../ui/use-font-scale';
import { useCaseClock } from '../../shared/use-case-clock';
import { usePickWallClock } from '../../shared/use-pick-wall-clock';
import type { GlassPicker } from './use-glass-picker';

export function CalibrationStepper({ picker }: { picker: GlassPicker }): ReactNode {
  const { calibrationDate, calibrationAt, schedule, setCalibrationDate } = picker;
  const { formatClocks } = useCaseClock(picker.timeZone);
  const isNarrow = useIsNarrow();
  const pickWallClock = usePickWallClock(schedule.timeZone);

  async function pickCalibrationDate(): Promise<void> {
    const picked = await pickWallClock('Calibration date', 'date', `${calibrationDate}T${schedule.time}`);
    setCalibrationDate(getLocalDate(picked ?? calibrationDate));
  }

  return (
    <Anchor name="calibrationWeek" className="flex-row items-center border-b border-border px-1 py-1.5">
      <IconButton
        icon="chevronLeft"
        accessibleName="Previous calibration week"
        onPress={() => setCalibrationDate(addCalendarDays(calibrationDate, -7))}
      />
      <Touchable
        onPress={pickCalibrationDate}
        accessibilityHint="Opens a calendar"
        className="flex-1"
        surfaceClassName="min-h-target justify-center"
      >
        <Text variant="label" className="text-center">
          Calibrated {formatDate(calibrationDate, 'dayMonth')}
        </Text>
        {calibrationAt !== null && (
          <Text variant={isNarrow ? 'small' : 'caption'} color="foreground-muted" className="text-center">
            {formatClocks({ calibrationAt, calibrationTimeZone: schedule.timeZone })}
          </Text>
        )}
      </Touchable>
      <IconButton
        icon="chevronRight"
        accessibleName="Next calibration week"
        onPress={() => setCalibrationDate(addCalendarDays(calibrationDate, 7))}
      />
    </Anchor>
  );
}
