import { AVAILABILITY_HOURS, WARNING_THRESHOLDS, type Product } from '../constants';
import { formatDate } from '../format/format-date-time';
import { isInRange } from '../input/input-ranges';
import type { OrderResult } from '../order/evaluate-order';
import { getDeviationWarnings } from './deviation-warnings';
import { formatExceedingValue, type Warning } from './warning';

const MAX_LISTED_CALIBRATION_COUNT = 3;

function getAvailabilityWarnings(
  product: Product,
  vials: readonly { calibrationAt: string; elapsedHours: number }[],
): Warning[] {
  const range = AVAILABILITY_HOURS[product];
  const descriptions = vials
    .filter(({ elapsedHours }) => !isInRange(elapsedHours, range))
    .map(({ calibrationAt, elapsedHours }) => {
      const interval =
        elapsedHours < 0
          ? `${formatExceedingValue(-elapsedHours, -range.min, 'hours')} before`
          : `${formatExceedingValue(elapsedHours, range.max, 'hours')} after`;
      return `${interval} the ${formatDate(calibrationAt, 'dayMonth')} calibration`;
    });
  const findings = [...new Set(descriptions)];
  if (findings.length === 0) {
    return [];
  }

  const listedText = findings.slice(0, MAX_LISTED_CALIBRATION_COUNT).join('; ');
  const unlistedCount = findings.length - MAX_LISTED_CALIBRATION_COUNT;
  const unlistedText = unlistedCount > 0 ? `; and outside the usual period for ${unlistedCount} more` : '';
  return [
    {
      code: 'vialAvailability',
      severity: 'warning',
      title: 'Check availability or expiry.',
      detail: `Treatment is ${listedText}${unlistedText}.`,
      steps: [],
    },
  ];
}

export function getOrderWarnings(order: OrderResult): Warning[] {
  if (order.product === 'glass') {
    const vials = order.deliveries.flatMap((delivery) => delivery.vials);
    return [...getDeviationWarnings('order', order.deliveries), ...getAvailabilityWarnings('glass', vials)];
  }

  const warnings = getAvailabilityWarnings('resin', [order]);
  if (order.vialsNeeded > WARNING_THRESHOLDS.resinVialCount) {
    warnings.push({
      code: 'resinVialCount',
      severity: 'warning',
      title: `More than ${WARNING_THRESHOLDS.resinVialCount} vials.`,
      detail: `This order needs ${order.vialsNeeded}. Check the plan and the ordering day.`,
      steps: [],
    });
  }
  return warnings;
}
