import {
  addElapsedHours,
  calculateElapsedHours,
  formatDate,
  formatDateTime,
  formatTimeZone,
} from '@yttria/dosimetry';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../../../services/services-context';
import { formatFieldText, validateField } from '../../../store/draft/field-text';
import { useAppSelector } from '../../../store/hooks';
import { selectUse24h } from '../../../store/prefs/prefs-slice';
import { NumberField } from '../../../ui/number-field';

/** The decimal pads have no minus sign, which a time before calibration needs. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface ElapsedHoursFieldProps {
  calibrationAt: string;
  treatmentAt: string;
  timeZone: string;
  onChangeTreatmentAt: (treatmentAt: string) => void;
}

/** What the user typed. It applies for as long as nothing else changes the two datetimes. */
interface Entry {
  text: string;
  error: string | null;
  calibrationAt: string;
  treatmentAt: string;
  /** Restored while the text is invalid, so that "7200" does not leave the time of "720" in force. */
  originalTreatmentAt: string;
}

export function ElapsedHoursField({
  calibrationAt,
  treatmentAt,
  timeZone,
  onChangeTreatmentAt,
}: ElapsedHoursFieldProps): ReactNode {
  const { decimalSeparator } = useServices().locale;
  const use24h = useAppSelector(selectUse24h);
  const [lastEntry, setLastEntry] = useState<Entry | null>(null);
  const entry =
    lastEntry?.treatmentAt === treatmentAt && lastEntry.calibrationAt === calibrationAt ? lastEntry : null;
  const roundedHours = Math.round(calculateElapsedHours(calibrationAt, treatmentAt) * 100) / 100;

  function changeText(text: string): void {
    const { value, error } = validateField(text, 'elapsedHours', decimalSeparator);
    const originalTreatmentAt = entry?.originalTreatmentAt ?? treatmentAt;
    const nextTreatmentAt =
      value === null ? originalTreatmentAt : addElapsedHours(calibrationAt, value, timeZone);
    setLastEntry({ text, error, calibrationAt, treatmentAt: nextTreatmentAt, originalTreatmentAt });
    onChangeTreatmentAt(nextTreatmentAt);
  }

  return (
    <NumberField
      label="Hours after calibration"
      unit="h"
      keyboardType={SIGNED_KEYBOARD_TYPE}
      selectTextOnFocus
      value={entry?.text ?? formatFieldText(roundedHours, decimalSeparator)}
      error={entry?.error}
      hint={`From ${formatDate(calibrationAt, 'dayMonth')} to treatment on ${formatDateTime(treatmentAt, use24h, 'dayMonth')} ${formatTimeZone(timeZone)}`}
      onChangeText={changeText}
    />
  );
}
