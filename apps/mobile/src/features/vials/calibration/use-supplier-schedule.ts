import {
  formatClockTime,
  formatTimeZone,
  getDefaultSchedule,
  type CalibrationSchedule,
  type Product,
} from '@yttria/dosimetry';
import { useAppSelector } from '../../../store/hooks';
import { selectPrefs } from '../../../store/prefs/prefs-slice';
import { useSavePrefs } from '../../shared/use-save-prefs';

interface SupplierSchedule {
  schedule: CalibrationSchedule;
  /** False while `schedule` is the bundled default that the user has not checked. */
  isConfirmed: boolean;
  saveSchedule: (schedule: CalibrationSchedule) => void;
}

export function formatSchedule({ time, timeZone }: CalibrationSchedule, use24h: boolean): string {
  return `${formatClockTime(time, use24h)} ${formatTimeZone(timeZone)}`;
}

/** The calibration time and zone that the preferences hold for a product. */
export function useSupplierSchedule(product: Product): SupplierSchedule {
  const savePrefs = useSavePrefs();
  const schedules = useAppSelector((state) => selectPrefs(state).calibrationSchedules);
  return {
    schedule: schedules[product] ?? getDefaultSchedule(product),
    isConfirmed: schedules[product] !== null,
    saveSchedule: (schedule) => savePrefs({ calibrationSchedules: { ...schedules, [product]: schedule } }),
  };
}
