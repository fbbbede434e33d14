import { evaluateFormula, type CalculationStep } from '../calculation-step';
import type { TerritoryResult } from '../plan/calculate-territory';
import type { TerritoryInput } from '../plan/plan-input';
import { calculateDeviation, createDeviationStep, type Deviation } from './deviation';
import type { OrderTarget } from './order-target';

export interface CompartmentDose {
  compartment: TerritoryInput['doseTarget'];
  doseGy: number;
}

/** What an activity gives its target. */
export interface Delivery extends OrderTarget, Deviation {
  activityGBq: number;
  /** The target compartment comes first. Empty for the whole case, whose split is unknown. */
  doses: CompartmentDose[];
  steps: CalculationStep[];
}

const DOSE_LABELS = {
  whole: { symbol: 'D', name: 'Dose' },
  tumour: { symbol: 'D_T', name: 'Tumour dose' },
  normal: { symbol: 'D_N', name: 'Normal-tissue dose' },
} as const;

/** The planned doses of a territory, its target compartment first. */
export function listPlannedDoses(territory: TerritoryResult): CompartmentDose[] {
  const { tumourDoseGy, normalDoseGy, targetDoseGy, doseTarget } = territory;
  if (tumourDoseGy === null || normalDoseGy === null) {
    return [{ compartment: 'whole', doseGy: targetDoseGy }];
  }
  const tumourDose: CompartmentDose = { compartment: 'tumour', doseGy: tumourDoseGy };
  const normalDose: CompartmentDose = { compartment: 'normal', doseGy: normalDoseGy };
  return doseTarget === 'tumour' ? [tumourDose, normalDose] : [normalDose, tumourDose];
}

/** Dose is proportional to activity in both models. */
export function scaleDose(plannedDoseGy: number, activityGBq: number, requiredActivityGBq: number): number {
  return (plannedDoseGy * activityGBq) / requiredActivityGBq;
}

export function calculateDelivery(target: OrderTarget, activityGBq: number): Delivery {
  const { territoryId, territory, name, requiredActivityGBq } = target;
  const doses = (territory ? listPlannedDoses(territory) : []).map(({ compartment, doseGy }) => ({
    compartment,
    ...evaluateFormula({
      description: `${DOSE_LABELS[compartment].name}, planned dose × activity / planned activity`,
      symbol: DOSE_LABELS[compartment].symbol,
      kind: 'Gy',
      operands: [doseGy, activityGBq, requiredActivityGBq],
      calculate: scaleDose,
      formatExpression: (plannedDose, activity, required) => `${plannedDose} Gy × ${activity} / ${required}`,
    }),
  }));

  return {
    territoryId,
    territory,
    name,
    requiredActivityGBq,
    activityGBq,
    ...calculateDeviation(activityGBq, requiredActivityGBq),
    doses: doses.map(({ compartment, value }) => ({ compartment, doseGy: value })),
    steps: [
      ...doses.map(({ step }) => step),
      createDeviationStep(activityGBq, requiredActivityGBq, 'Difference from the planned activity'),
    ],
  };
}
