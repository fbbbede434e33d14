export * from './activity-units';
export * from './constants';
export { formatStep, type CalculationStep } from './calculation-step';
export { evaluateCase, type CaseResult } from './evaluate-case';

export * from './input/input-ranges';
export * from './input/parse-decimal';

export * from './format/format-date-time';
export { formatFixed, formatInput } from './format/format-number';
export * from './format/format-quantity';
export { splitSubscripts } from './format/split-subscripts';

export {
  addCalendarDays,
  countCalendarDays,
  getLocalDate,
  getLocalTime,
  isSundayDate,
} from './time/calendar';
export {
  calculateDecayFactor,
  calculateDecayOverHours,
  evaluateDecayFactor,
  isPlausibleInterval,
} from './time/decay';
export {
  addElapsedHours,
  calculateElapsedHours,
  convertToZonedDateTime,
  isKnownTimeZone,
  resolveLocalDateTime,
  resolveSchedule,
} from './time/zoned-time';

export { assemblePlan, calculatePlan, type Plan } from './plan/calculate-plan';
export { calculateTerritory, type TerritoryResult } from './plan/calculate-territory';
export type { PlanInput, TerritoryInput } from './plan/plan-input';

export { listPlannedDoses, type CompartmentDose, type Delivery } from './order/calculate-delivery';
export * from './order/calculate-treatment-window';
export type { Deviation, Severity } from './order/deviation';
export { evaluateOrder, type OrderResult } from './order/evaluate-order';
export * from './order/order-target';

export * from './glass/build-decay-grid';
export * from './glass/evaluate-glass-order';
export { findBestGlassVials } from './glass/find-best-glass-vials';
export { findSmallestSufficientVial } from './glass/find-smallest-sufficient-vial';
export * from './glass/glass-calibrations';
export * from './glass/list-calibration-options';
export * from './glass/propose-glass-order';

export { calculateResinOrder } from './resin/calculate-resin-order';
export * from './resin/evaluate-resin-order';

export * from './assay/assay-input';
export * from './assay/assay-items';
export { evaluateAssay, isResidualAboveMeasurement } from './assay/evaluate-assay';
export * from './assay/evaluate-treatment-check';
export type { LikelyCause } from './assay/find-likely-causes';

export { getCaseWarnings } from './warnings/case-warnings';
export { hasDangerWarning, type Warning } from './warnings/warning';
