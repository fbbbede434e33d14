import { sumActivities, type CalculationStep } from '../calculation-step';
import { formatDate } from '../format/format-date-time';
import { assertPositive } from '../input/assertions';
import { calculateDelivery, type Delivery } from '../order/calculate-delivery';
import { getTerritoryTarget, getWholeCaseTarget, type OrderTarget } from '../order/order-target';
import { calculateCaseTotal, type CaseTotal } from '../plan/calculate-case-total';
import type { Plan } from '../plan/calculate-plan';
import { evaluateDecayedActivity } from '../time/decay';
import { calculateElapsedHours } from '../time/zoned-time';

export interface GlassVialInput {
  id: string;
  /** Null for a vial that is matched to the whole case. */
  territoryId: string | null;
  nominalGBq: number;
  calibrationAt: string;
  calibrationTimeZone: string;
}

export interface DecayedGlassVial extends GlassVialInput {
  elapsedHours: number;
  activityAtTreatmentGBq: number;
  step: CalculationStep;
}

export interface GlassDelivery extends Delivery {
  vials: DecayedGlassVial[];
}

export interface GlassOrderResult extends CaseTotal {
  product: 'glass';
  /** One for each target that has a vial. The totals cover only these. */
  deliveries: GlassDelivery[];
  vialCount: number;
  isComplete: boolean;
}

function decayVial(vial: GlassVialInput, treatmentAt: string): DecayedGlassVial {
  assertPositive('nominalGBq', vial.nominalGBq);
  const elapsedHours = calculateElapsedHours(vial.calibrationAt, treatmentAt);
  const { value, step } = evaluateDecayedActivity(vial.nominalGBq, elapsedHours, {
    description: `Vial of ${formatDate(vial.calibrationAt, 'dayMonth')}, decayed to the treatment time`,
    symbol: 'Vial',
  });
  return { ...vial, elapsedHours, activityAtTreatmentGBq: value, step };
}

function calculateGlassDelivery(target: OrderTarget, vials: DecayedGlassVial[]): GlassDelivery {
  const activitiesGBq = vials.map((vial) => vial.activityAtTreatmentGBq);
  const sum = sumActivities(activitiesGBq, 'Vials', 'Sum of the vials');
  const delivery = calculateDelivery(target, sum.value);
  return { ...delivery, vials, steps: [...vials.map((vial) => vial.step), ...sum.steps, ...delivery.steps] };
}

export function evaluateGlassOrder(
  plan: Plan,
  vials: readonly GlassVialInput[],
  treatmentAt: string,
): GlassOrderResult {
  const isWholeCase = vials.some((vial) => vial.territoryId === null);
  const targets = isWholeCase ? [getWholeCaseTarget(plan)] : plan.territories.map(getTerritoryTarget);
  const unmatchedVial = vials.find(
    (vial) => !targets.some((target) => target.territoryId === vial.territoryId),
  );
  if (unmatchedVial) {
    throw new RangeError(
      `territoryId (${unmatchedVial.territoryId}) must name a territory of the plan, or be null for every vial`,
    );
  }

  const decayedVials = vials.map((vial) => decayVial(vial, treatmentAt));
  const deliveries = targets.flatMap((target) => {
    const targetVials = decayedVials.filter((vial) => vial.territoryId === target.territoryId);
    return targetVials.length > 0 ? [calculateGlassDelivery(target, targetVials)] : [];
  });

  return {
    ...calculateCaseTotal(deliveries, plan.input),
    product: 'glass',
    deliveries,
    vialCount: vials.length,
    isComplete: deliveries.length === targets.length,
  };
}
