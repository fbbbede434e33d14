import {
  addElapsedHours,
  calculateElapsedHours,
  formatDate,
  formatDateTime,
  formatTimeZone,
} from '@yttria/dosimetry';
import { useState, useTransition } from 'react';
import { useServices } from '../../../services/services-context';
import { formatFieldText, validateField } from '../../../store/draft/field-text';
import { useAppSelector } from '../../../store/hooks';
import { selectUse24h } from '../../../store/prefs/prefs-slice';

export interface ElapsedHoursField {
  value: string;
  hint: string;
  error: string | null;
  /** True until the figures have caught up with the typed text. */
  isPending: boolean;
  onChangeText: (text: string) => void;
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

/** The state of "Hours after calibration". Null while there is no calibration instant to count from. */
export function useElapsedHours(
  calibrationAt: string | null,
  treatmentAt: string,
  timeZone: string,
  onChangeTreatmentAt: (treatmentAt: string) => void,
): ElapsedHoursField | null {
  const { decimalSeparator } = useServices().locale;
  const use24h = useAppSelector(selectUse24h);
  const [lastEntry, setLastEntry] = useState<Entry | null>(null);
  const [isPending, startTransition] = useTransition();
  if (calibrationAt === null) {
    return null;
  }

  const isEntryApplied = lastEntry?.treatmentAt === treatmentAt && lastEntry.calibrationAt === calibrationAt;
  const entry = isPending || isEntryApplied ? lastEntry : null;
  const roundedHours = Math.round(calculateElapsedHours(calibrationAt, treatmentAt) * 100) / 100;
  const treatment = `${formatDateTime(treatmentAt, use24h, 'dayMonth')} ${formatTimeZone(timeZone)}`;

  return {
    value: entry?.text ?? formatFieldText(roundedHours, decimalSeparator),
    hint: `From ${formatDate(calibrationAt, 'dayMonth')} to treatment on ${treatment}`,
    error: entry?.error ?? null,
    isPending,
    onChangeText: (text) => {
      const { value, error } = validateField(text, 'elapsedHours', decimalSeparator);
      const originalTreatmentAt = entry?.originalTreatmentAt ?? treatmentAt;
      const nextTreatmentAt =
        value === null ? originalTreatmentAt : addElapsedHours(calibrationAt, value, timeZone);
      setLastEntry({ text, error, calibrationAt, treatmentAt: nextTreatmentAt, originalTreatmentAt });
      // The digit appears at once. Every figure of the picker then changes together, in an interruptible render.
      startTransition(() => onChangeTreatmentAt(nextTreatmentAt));
    },
  };
}
