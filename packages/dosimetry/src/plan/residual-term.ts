import { formatExact } from '../format/format-number';

/** A factor of a formula, with the text appended to the formula and to its substituted expression. */
export interface FractionTerm {
  fraction: number;
  symbolText: string;
  valueText: string;
}

/** 1 − R: the fraction of the activity that leaves the delivery set. Its text is empty when R is 0. */
export function getResidualTerm(residualPct: number): FractionTerm {
  const fraction = 1 - residualPct / 100;
  return residualPct === 0
    ? { fraction, symbolText: '', valueText: '' }
    : { fraction, symbolText: ' × (1 − R)', valueText: ` × ${formatExact(fraction)}` };
}
