import { roundUpToInteger } from '../arithmetic';
import { evaluateFormula, type Calculation, type CalculationStep } from '../calculation-step';
import { PRODUCT_CONSTANTS } from '../constants';
import { assertPositive } from '../input/assertions';
import { evaluateDecayFactor } from '../time/decay';
import { assertDateTime, calculateElapsedHours } from '../time/zoned-time';

const { resinVialGBq, resinVialMl, spheresPerVial } = PRODUCT_CONSTANTS.resin;
const MILLION_SPHERES_PER_VIAL = spheresPerVial / 1e6;

export interface ResinOrderFigures {
  elapsedHours: number;
  decayFactor: number;
  activityPerMlGBq: number;
  volumeToDrawMl: number;
  vialsNeeded: number;
  sphereCount: number;
  steps: CalculationStep[];
}

interface ResinOrderParameters {
  requiredActivityGBq: number;
  calibrationAt: string;
  adminAt: string;
}

export function calculateDrawVolume(activityGBq: number, activityPerMlGBq: number): Calculation {
  return evaluateFormula({
    description: 'Volume to draw, activity / activity per mL',
    symbol: 'Volume',
    kind: 'mL',
    operands: [activityGBq, activityPerMlGBq],
    calculate: (activity, concentration) => activity / concentration,
    formatExpression: (activity, concentration) => `${activity} GBq / ${concentration} GBq/mL`,
  });
}

export function calculateResinOrder({
  requiredActivityGBq,
  calibrationAt,
  adminAt,
}: ResinOrderParameters): ResinOrderFigures {
  assertPositive('requiredActivityGBq', requiredActivityGBq);
  assertDateTime('adminAt', adminAt);

  const elapsedHours = calculateElapsedHours(calibrationAt, adminAt);
  const decay = evaluateDecayFactor(elapsedHours, 'Decay from calibration to administration');
  const concentration = evaluateFormula({
    description: 'Activity per mL, vial activity × decay / vial volume',
    symbol: 'Per mL',
    kind: 'GBqPerMl',
    operands: [decay.value],
    calculate: (decayFactor) => (resinVialGBq * decayFactor) / resinVialMl,
    formatExpression: (decayFactor) => `${resinVialGBq} GBq × ${decayFactor} / ${resinVialMl} mL`,
  });
  const volume = calculateDrawVolume(requiredActivityGBq, concentration.value);
  const vialCount = evaluateFormula({
    description: 'Vials needed, volume / vial volume, rounded up',
    symbol: 'Vials',
    kind: 'count',
    operands: [volume.value],
    calculate: (volumeMl) => roundUpToInteger(volumeMl / resinVialMl),
    formatExpression: (volumeMl) => `ceil(${volumeMl} mL / ${resinVialMl} mL)`,
  });
  const millionSpheres = evaluateFormula({
    description: 'Estimated spheres, spheres per vial × volume / vial volume',
    symbol: 'Spheres',
    kind: 'million',
    operands: [volume.value],
    calculate: (volumeMl) => (MILLION_SPHERES_PER_VIAL * volumeMl) / resinVialMl,
    formatExpression: (volumeMl) =>
      `${MILLION_SPHERES_PER_VIAL} million × ${volumeMl} mL / ${resinVialMl} mL`,
  });

  return {
    elapsedHours,
    decayFactor: decay.value,
    activityPerMlGBq: concentration.value,
    volumeToDrawMl: volume.value,
    vialsNeeded: vialCount.value,
    sphereCount: millionSpheres.value * 1e6,
    steps: [decay, concentration, volume, vialCount, millionSpheres].map(({ step }) => step),
  };
}
