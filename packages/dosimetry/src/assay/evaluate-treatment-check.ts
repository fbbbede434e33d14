import { convertActivity } from '../activity-units';
import { evaluateFormula, sumActivities, type CalculationStep } from '../calculation-step';
import { formatInput } from '../format/format-number';
import { calculateDelivery, type Delivery } from '../order/calculate-delivery';
import { calculateDeviation, createDeviationStep, type Deviation } from '../order/deviation';
import type { OrderResult } from '../order/evaluate-order';
import type { OrderTarget } from '../order/order-target';
import { calculateCaseTotal, type CaseTotal } from '../plan/calculate-case-total';
import type { Plan } from '../plan/calculate-plan';
import { evaluateDecayedActivity } from '../time/decay';
import { calculateElapsedHours } from '../time/zoned-time';
import { convertReading, type AssayInput, type Reading } from './assay-input';
import { listAssayItems, type AssayItem } from './assay-items';
import { calculateDeliveredActivity, subtractExpectedResidual } from './evaluate-assay';
import { findLikelyCauses, type LikelyCause } from './find-likely-causes';

/** The deviation is that of the reading from what the item should hold when it was measured. */
export interface CheckedItem extends AssayItem, Deviation {
  assay: AssayInput;
  adminAt: string;
  /** Delivered at `adminAt`, after the measured or expected residual. */
  activityGBq: number;
  likelyCauses: LikelyCause[];
  steps: CalculationStep[];
}

/** The totals cover the measured items only; `isComplete` tells whether those are all of the order. */
export interface TreatmentCheck extends CaseTotal {
  items: CheckedItem[];
  /** One for each target whose items are all measured, compared with its required activity × (1 − R). */
  deliveries: Delivery[];
  isComplete: boolean;
}

interface TreatmentCheckInput {
  plan: Plan;
  order: OrderResult;
  treatmentAt: string;
  assays: Readonly<Record<string, AssayInput>>;
}

function listConversionSteps(reading: Reading | null, symbol: string): CalculationStep[] {
  if (reading === null || reading.unit === 'GBq') {
    return [];
  }
  const { activity, unit } = reading;
  const { step } = evaluateFormula({
    description: `${symbol} converted to GBq`,
    symbol,
    kind: 'GBq',
    operands: [],
    calculate: () => convertActivity(activity, unit, 'GBq'),
    formatExpression: () => `${formatInput(activity)} ${unit} × ${convertActivity(1, unit, 'GBq')}`,
  });
  return [step];
}

/** The planned time, unless the vial was still being measured after it. */
function getAssumedAdminAt(treatmentAt: string, { measuredAt }: Reading): string {
  return calculateElapsedHours(treatmentAt, measuredAt) > 0 ? measuredAt : treatmentAt;
}

function checkItem(
  item: AssayItem,
  assay: AssayInput,
  allItems: AssayItem[],
  input: TreatmentCheckInput,
): CheckedItem {
  const { reading, residualReading } = assay;
  const measurement = convertReading(reading);
  const expected = evaluateDecayedActivity(
    item.activityAtCalibrationGBq,
    calculateElapsedHours(item.calibrationAt, reading.measuredAt),
    { description: 'Ordered activity, decayed from calibration to the time measured', symbol: 'Expected' },
  );
  const deviation = calculateDeviation(measurement.measuredActivityGBq, expected.value);
  const adminAt = assay.adminAt ?? getAssumedAdminAt(input.treatmentAt, reading);
  const delivered = calculateDeliveredActivity({
    ...measurement,
    adminAt,
    residualPct: input.plan.input.residualPct,
    residualMeasurement: residualReading && convertReading(residualReading),
  });

  return {
    ...item,
    ...deviation,
    assay,
    adminAt,
    activityGBq: delivered.value,
    // The search compares the reading with every other item, so it runs only for the one on screen.
    get likelyCauses(): LikelyCause[] {
      return deviation.severity === 'danger'
        ? findLikelyCauses(reading, item, allItems, input.treatmentAt)
        : [];
    },
    steps: [
      ...listConversionSteps(reading, 'Reading'),
      ...listConversionSteps(residualReading, 'Residual reading'),
      expected.step,
      createDeviationStep(
        measurement.measuredActivityGBq,
        expected.value,
        'Difference of the reading from the order',
      ),
      ...delivered.steps,
    ],
  };
}

function checkTarget(target: OrderTarget, items: CheckedItem[], residualPct: number): Delivery {
  const activitiesGBq = items.map((item) => item.activityGBq);
  const sum = sumActivities(activitiesGBq, 'Delivered', 'Sum of the vials');
  const planned = subtractExpectedResidual(target.requiredActivityGBq, residualPct, 'Planned');
  const delivery = calculateDelivery({ ...target, requiredActivityGBq: planned.value }, sum.value);
  return { ...delivery, steps: [...sum.steps, ...planned.steps, ...delivery.steps] };
}

/** Returns null while no item of the order has a reading. */
export function evaluateTreatmentCheck(input: TreatmentCheckInput): TreatmentCheck | null {
  const { plan, order, assays } = input;
  const allItems = listAssayItems(order);
  const items = allItems.flatMap((item) => {
    const assay = assays[item.id];
    return assay ? [checkItem(item, assay, allItems, input)] : [];
  });
  if (items.length === 0) {
    return null;
  }

  const deliveries = order.deliveries.flatMap((target) => {
    const isOfTarget = (item: AssayItem): boolean => item.territoryId === target.territoryId;
    const targetItems = items.filter(isOfTarget);
    const isMeasured = targetItems.length === allItems.filter(isOfTarget).length;
    return isMeasured ? [checkTarget(target, targetItems, plan.input.residualPct)] : [];
  });
  // The residual is already out of each delivered activity.
  const total = calculateCaseTotal(items, { ...plan.input, residualPct: 0 });
  return { ...total, items, deliveries, isComplete: items.length === allItems.length };
}
