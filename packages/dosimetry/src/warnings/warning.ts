import type { CalculationStep } from '../calculation-step';
import { formatQuantity, type QuantityKind } from '../format/format-quantity';

/** A case has at most one warning of each code; its `detail` lists everything that caused it. */
export interface Warning {
  code:
    | 'lungDose'
    | 'cumulativeLungDose'
    | 'lungActivity'
    | 'lungShunt'
    | 'resinVialCount'
    | 'vialAvailability'
    | 'lateReading'
    | `${'order' | 'reading' | 'delivered'}Deviation${'Warning' | 'Danger'}`;
  severity: 'warning' | 'danger';
  title: string;
  detail: string;
  /** The working of any figure that appears only in this warning. */
  steps: CalculationStep[];
}

/** Formats a value past `threshold`; one that would display as the threshold reads "just above". */
export function formatExceedingValue(value: number, threshold: number, kind: QuantityKind): string {
  const text = formatQuantity(value, kind);
  return text === formatQuantity(threshold, kind) ? text.replace(/^\S+/, `just above ${threshold}`) : text;
}

export function hasDangerWarning(warnings: readonly Warning[]): boolean {
  return warnings.some((warning) => warning.severity === 'danger');
}
