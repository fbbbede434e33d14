import {
  convertReading,
  convertToZonedDateTime,
  isPlausibleInterval,
  isResidualAboveMeasurement,
  type ActivityUnit,
  type DecimalSeparator,
  type Reading,
} from '@yttria/dosimetry';
import type { Assay } from '../../store/cases/assay-schema';
import type { Case } from '../../store/cases/case-schema';
import { formatFieldText, isBlank, validateField } from '../../store/draft/field-text';

export interface ReadingForm {
  text: string;
  unit: ActivityUnit;
  measuredAt: string;
}

export interface AssayForm {
  reading: ReadingForm;
  adminAt: string | null;
  residual: ReadingForm;
}

export interface ValidatedAssayForm {
  /** Null for a blank form and for one with an error. */
  assay: Assay | null;
  readingError: string | null;
  residualError: string | null;
}

export function getDefaultMeasuredAt({ treatmentAt, timeZone }: Case, now: string): string {
  return isPlausibleInterval(now, treatmentAt) ? convertToZonedDateTime(now, timeZone) : treatmentAt;
}

export function createAssayForm(
  assay: Assay | undefined,
  defaultMeasuredAt: string,
  separator: DecimalSeparator,
): AssayForm {
  const createReadingForm = (reading: Reading | null | undefined): ReadingForm =>
    reading
      ? {
          text: formatFieldText(reading.activity, separator),
          unit: reading.unit,
          measuredAt: reading.measuredAt,
        }
      : { text: '', unit: assay?.reading.unit ?? 'GBq', measuredAt: defaultMeasuredAt };
  return {
    reading: createReadingForm(assay?.reading),
    adminAt: assay?.adminAt ?? null,
    residual: createReadingForm(assay?.residualReading),
  };
}

function validateReading(
  { text, unit, measuredAt }: ReadingForm,
  name: 'measuredActivity' | 'residualActivity',
  separator: DecimalSeparator,
): { reading: Reading | null; error: string | null } {
  const { value, error } = validateField(isBlank(text) ? null : text, name, separator);
  return { reading: value === null ? null : { activity: value, unit, measuredAt }, error };
}

export function validateAssayForm(form: AssayForm, separator: DecimalSeparator): ValidatedAssayForm {
  const { reading, error: readingError } = validateReading(form.reading, 'measuredActivity', separator);
  const { reading: residualReading, error: residualError } = validateReading(
    form.residual,
    'residualActivity',
    separator,
  );

  if (reading === null) {
    const hasOtherEntries = residualReading !== null || form.adminAt !== null;
    return {
      assay: null,
      readingError: readingError ?? (hasOtherEntries ? 'Enter the measured activity.' : null),
      residualError,
    };
  }
  if (
    residualReading &&
    isResidualAboveMeasurement(convertReading(reading), convertReading(residualReading))
  ) {
    return {
      assay: null,
      readingError,
      residualError: 'Cannot be more than the measured activity, after decay.',
    };
  }
  return {
    assay: residualError ? null : { reading, adminAt: form.adminAt, residualReading },
    readingError,
    residualError,
  };
}
