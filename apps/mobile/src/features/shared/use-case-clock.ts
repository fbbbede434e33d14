import {
  formatClockTime,
  formatDate,
  formatTimeZone,
  getLocalTime,
  resolveLocalDateTime,
} from '@yttria/dosimetry';
import { useServices } from '../../services/services-context';
import { useAppSelector } from '../../store/hooks';
import { selectUse24h } from '../../store/prefs/prefs-slice';
import { useShowToast } from '../../ui/toast';
import { formatCalibrationClocks, type Calibration } from './format-labels';
import { usePickWallClock, type PickValue } from './use-pick-wall-clock';

interface CaseClock {
  use24h: boolean;
  /** "Times are in Chicago time.", or undefined when the phone is in the same zone. */
  zoneNote: string | undefined;
  formatClocks: (calibration: Calibration) => string;
  /** Resolves to null on cancel, when nothing changed, and for a time in a daylight-saving gap. */
  pickDateTime: PickValue;
}

export function formatGapMessage(localDateTime: string, timeZone: string, use24h: boolean): string {
  const time = formatClockTime(getLocalTime(localDateTime), use24h);
  const date = formatDate(localDateTime, 'dayMonth');
  return `${time} does not exist on ${date} in ${formatTimeZone(timeZone)}: the clocks go forward. Choose another time.`;
}

/** Showing and picking times in `timeZone`, in the user's time format. */
export function useCaseClock(timeZone: string): CaseClock {
  const { clock } = useServices();
  const use24h = useAppSelector(selectUse24h);
  const pickWallClock = usePickWallClock(timeZone);
  const showToast = useShowToast();
  const isPhoneZone = timeZone === clock.getTimeZone();

  const pickDateTime: PickValue = async (title, mode, dateTime) => {
    const picked = await pickWallClock(title, mode, dateTime.slice(0, 'YYYY-MM-DDTHH:mm'.length));
    if (picked === null || dateTime.startsWith(picked)) {
      return null;
    }
    const resolved = resolveLocalDateTime(picked, timeZone);
    if (resolved === null) {
      showToast({ kind: 'error', message: formatGapMessage(picked, timeZone, use24h) });
    }
    return resolved;
  };

  return {
    use24h,
    zoneNote: isPhoneZone ? undefined : `Times are in ${formatTimeZone(timeZone)} time.`,
    formatClocks: (calibration) =>
      formatCalibrationClocks(calibration, timeZone, use24h, isPhoneZone ? 'your time' : undefined),
    pickDateTime,
  };
}
