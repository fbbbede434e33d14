import { isAtLeast } from '../arithmetic';
import { evaluateFormula, type CalculationStep } from '../calculation-step';
import { assertPositive } from '../input/assertions';
import { evaluateDecayFactor } from '../time/decay';
import { calculateElapsedHours } from '../time/zoned-time';

interface SizedVial {
  nominalGBq: number;
  activityAtTreatmentGBq: number;
}

export interface SufficientVialResult {
  elapsedHours: number;
  requiredAtCalibrationGBq: number;
  vial: SizedVial | null;
  /** The largest size that falls short. */
  insufficientVial: SizedVial | null;
  steps: CalculationStep[];
}

interface SufficientVialInput {
  requiredActivityGBq: number;
  calibrationAt: string;
  treatmentAt: string;
  vialSizesGBq: readonly number[];
}

/** The smallest size whose decayed activity is at least the required activity. */
export function findSmallestSufficientVial(input: SufficientVialInput): SufficientVialResult {
  const { requiredActivityGBq, calibrationAt, treatmentAt, vialSizesGBq } = input;
  assertPositive('requiredActivityGBq', requiredActivityGBq);
  vialSizesGBq.forEach((sizeGBq) => assertPositive('vialSizesGBq', sizeGBq));

  const elapsedHours = calculateElapsedHours(calibrationAt, treatmentAt);
  const decay = evaluateDecayFactor(elapsedHours, 'Decay from calibration to treatment');
  const requiredAtCalibration = evaluateFormula({
    description: 'Needed at calibration, required activity / decay',
    symbol: 'Needed',
    kind: 'GBq',
    operands: [requiredActivityGBq, decay.value],
    calculate: (requiredGBq, decayFactor) => requiredGBq / decayFactor,
    formatExpression: (requiredGBq, decayFactor) => `${requiredGBq} GBq / ${decayFactor}`,
  });

  const vials = [...vialSizesGBq]
    .sort((left, right) => left - right)
    .map((nominalGBq) => ({ nominalGBq, activityAtTreatmentGBq: nominalGBq * decay.value }));
  const isSufficient = (vial: SizedVial): boolean =>
    isAtLeast(vial.activityAtTreatmentGBq, requiredActivityGBq);

  return {
    elapsedHours,
    requiredAtCalibrationGBq: requiredAtCalibration.value,
    vial: vials.find(isSufficient) ?? null,
    insufficientVial: vials.filter((vial) => !isSufficient(vial)).at(-1) ?? null,
    steps: [decay.step, requiredAtCalibration.step],
  };
}
