import type { TreatmentCheck } from '../assay/evaluate-treatment-check';
import { calculateElapsedHours } from '../time/zoned-time';
import { getDeviationWarnings } from './deviation-warnings';
import { formatExceedingValue, type Warning } from './warning';

/** A full vial that is measured after the time given cannot have been given at that time. */
function getLateReadingWarnings({ items }: TreatmentCheck): Warning[] {
  const maxDelayHours = Math.max(
    ...items.map(({ adminAt, assay }) => calculateElapsedHours(adminAt, assay.reading.measuredAt)),
  );
  if (maxDelayHours <= 0) {
    return [];
  }
  return [
    {
      code: 'lateReading',
      severity: 'warning',
      title: 'Measured after the time given.',
      detail: `A reading is ${formatExceedingValue(maxDelayHours, 0, 'hours')} later, so the delivered activity is overstated. Correct either time.`,
      steps: [],
    },
  ];
}

export function getCheckWarnings(check: TreatmentCheck): Warning[] {
  return [
    ...getDeviationWarnings('reading', check.items),
    ...getDeviationWarnings('delivered', check.deliveries),
    ...getLateReadingWarnings(check),
  ];
}
