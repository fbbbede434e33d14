import { isAbove, isAtLeast } from '../arithmetic';
import { evaluateFormula, type CalculationStep } from '../calculation-step';
import { WARNING_THRESHOLDS } from '../constants';

export type Severity = 'none' | 'warning' | 'danger';

export interface Deviation {
  deviationPct: number;
  severity: Severity;
}

function getSeverity(deviationPct: number): Severity {
  if (isAtLeast(Math.abs(deviationPct), WARNING_THRESHOLDS.deviationDangerPct)) {
    return 'danger';
  }
  return isAbove(Math.abs(deviationPct), WARNING_THRESHOLDS.deviationWarningPct) ? 'warning' : 'none';
}

export function calculateDeviation(actualGBq: number, expectedGBq: number): Deviation {
  const deviationPct = (actualGBq / expectedGBq - 1) * 100;
  return { deviationPct, severity: getSeverity(deviationPct) };
}

export function createDeviationStep(
  actualGBq: number,
  expectedGBq: number,
  description: string,
): CalculationStep {
  return evaluateFormula({
    description,
    symbol: 'Deviation',
    kind: 'deviationPct',
    operands: [actualGBq, expectedGBq],
    calculate: (actual, expected) => calculateDeviation(actual, expected).deviationPct,
    formatExpression: (actual, expected) => `(${actual} / ${expected} − 1) × 100`,
  }).step;
}
