import { isAbove } from '../arithmetic';
import { evaluateFormula, type CalculationStep } from '../calculation-step';
import { assertInRange, assertPositive } from '../input/assertions';
import { calculateDeviation, createDeviationStep, type Deviation } from '../order/deviation';
import { getResidualTerm } from '../plan/residual-term';
import { calculateDecayFactor, evaluateDecayedActivity } from '../time/decay';
import { assertDateTime, calculateElapsedHours } from '../time/zoned-time';

export interface ActivityMeasurement {
  measuredActivityGBq: number;
  measuredAt: string;
}

interface DeliveredActivityInput extends ActivityMeasurement {
  residualPct: number;
  adminAt: string;
  residualMeasurement: ActivityMeasurement | null;
}

interface ActivityWithSteps {
  value: number;
  steps: CalculationStep[];
}

/** Compares the two at the same instant, so a residual measured days later is judged after decay. */
export function isResidualAboveMeasurement(
  measurement: ActivityMeasurement,
  residual: ActivityMeasurement,
): boolean {
  const decayFactor = calculateDecayFactor(measurement.measuredAt, residual.measuredAt);
  return isAbove(residual.measuredActivityGBq, measurement.measuredActivityGBq * decayFactor);
}

/** `activityGBq` × (1 − R). There is no step when R is 0. */
export function subtractExpectedResidual(
  activityGBq: number,
  residualPct: number,
  symbol: 'Planned' | 'Delivered',
): ActivityWithSteps {
  const residual = getResidualTerm(residualPct);
  const { value, step } = evaluateFormula({
    description: `${symbol} activity after the expected residual, activity${residual.symbolText}`,
    symbol,
    kind: 'GBq',
    operands: [activityGBq],
    calculate: (activity) => activity * residual.fraction,
    formatExpression: (activity) => `${activity} GBq${residual.valueText}`,
  });
  return { value, steps: residualPct === 0 ? [] : [step] };
}

function subtractMeasuredResidual(
  activityGBq: number,
  residual: ActivityMeasurement,
  adminAt: string,
): ActivityWithSteps {
  const residualAtAdmin = evaluateDecayedActivity(
    residual.measuredActivityGBq,
    calculateElapsedHours(residual.measuredAt, adminAt),
    { description: 'Measured residual, corrected to the time given', symbol: 'Residual' },
  );
  const { value, step } = evaluateFormula({
    description: 'Delivered activity, measured − residual',
    symbol: 'Delivered',
    kind: 'GBq',
    operands: [activityGBq, residualAtAdmin.value],
    calculate: (measuredGBq, residualGBq) => Math.max(0, measuredGBq - residualGBq),
    formatExpression: (measuredGBq, residualGBq) => `${measuredGBq} − ${residualGBq}`,
  });
  return { value, steps: [residualAtAdmin.step, step] };
}

function assertResidual(measurement: ActivityMeasurement, residual: ActivityMeasurement): void {
  assertDateTime('residualMeasurement.measuredAt', residual.measuredAt);
  if (!(residual.measuredActivityGBq >= 0) || isResidualAboveMeasurement(measurement, residual)) {
    throw new RangeError(
      `residualMeasurement.measuredActivityGBq (${residual.measuredActivityGBq}) must be between 0 and ` +
        `measuredActivityGBq (${measurement.measuredActivityGBq}) after decay`,
    );
  }
}

/** The activity that one vial or draw delivers at `adminAt`. */
export function calculateDeliveredActivity(input: DeliveredActivityInput): ActivityWithSteps {
  const { measuredActivityGBq, measuredAt, adminAt, residualPct, residualMeasurement } = input;
  assertPositive('measuredActivityGBq', measuredActivityGBq);
  assertInRange('residualPct', residualPct);
  assertDateTime('measuredAt', measuredAt);
  assertDateTime('adminAt', adminAt);
  if (residualMeasurement) {
    assertResidual(input, residualMeasurement);
  }

  const measured = evaluateDecayedActivity(measuredActivityGBq, calculateElapsedHours(measuredAt, adminAt), {
    description: 'Measured activity, decayed to the time given',
    symbol: 'Measured',
  });
  const delivered = residualMeasurement
    ? subtractMeasuredResidual(measured.value, residualMeasurement, adminAt)
    : subtractExpectedResidual(measured.value, residualPct, 'Delivered');
  return { value: delivered.value, steps: [measured.step, ...delivered.steps] };
}

/** Compares the activity that one measured vial or draw delivers with required × (1 − R). */
export function evaluateAssay(
  input: DeliveredActivityInput & { requiredActivityGBq: number },
): Deviation & { deliveredActivityGBq: number; steps: CalculationStep[] } {
  assertPositive('requiredActivityGBq', input.requiredActivityGBq);
  const delivered = calculateDeliveredActivity(input);
  const planned = subtractExpectedResidual(input.requiredActivityGBq, input.residualPct, 'Planned');
  const deviationStep = createDeviationStep(
    delivered.value,
    planned.value,
    'Difference from the planned activity',
  );
  return {
    deliveredActivityGBq: delivered.value,
    ...calculateDeviation(delivered.value, planned.value),
    steps: [...delivered.steps, ...planned.steps, deviationStep],
  };
}
