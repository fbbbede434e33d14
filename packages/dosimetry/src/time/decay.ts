import { evaluateFormula, type Calculation } from '../calculation-step';
import { HALF_LIFE_HOURS } from '../constants';
import { INPUT_RANGES, isInRange } from '../input/input-ranges';
import { calculateElapsedHours } from './zoned-time';

/** Greater than 1 for negative `elapsedHours`, that is, before calibration. */
export function calculateDecayOverHours(elapsedHours: number): number {
  const decayFactor = Math.exp((-Math.LN2 * elapsedHours) / HALF_LIFE_HOURS);
  if (!Number.isFinite(decayFactor) || decayFactor === 0) {
    throw new RangeError(`elapsedHours (${elapsedHours}) gives a decay factor outside the range of a number`);
  }
  return decayFactor;
}

export function calculateDecayFactor(calibrationAt: string, treatmentAt: string): number {
  return calculateDecayOverHours(calculateElapsedHours(calibrationAt, treatmentAt));
}

export function isPlausibleInterval(startAt: string, endAt: string): boolean {
  return isInRange(calculateElapsedHours(startAt, endAt), INPUT_RANGES.elapsedHours);
}

function formatDecayExpression(hoursText: string): string {
  const interval = hoursText.startsWith('−') ? `(${hoursText} h)` : `${hoursText} h`;
  return `exp(−ln 2 × ${interval} / ${HALF_LIFE_HOURS} h)`;
}

export function evaluateDecayFactor(elapsedHours: number, description: string): Calculation {
  return evaluateFormula({
    description,
    symbol: 'Decay',
    kind: 'factor',
    operands: [elapsedHours],
    calculate: calculateDecayOverHours,
    formatExpression: formatDecayExpression,
  });
}

export function evaluateDecayedActivity(
  activityGBq: number,
  elapsedHours: number,
  labels: { description: string; symbol: string },
): Calculation {
  return evaluateFormula({
    ...labels,
    kind: 'GBq',
    operands: [activityGBq, elapsedHours],
    calculate: (activity, hours) => activity * calculateDecayOverHours(hours),
    formatExpression: (activity, hours) => `${activity} GBq × ${formatDecayExpression(hours)}`,
  });
}
