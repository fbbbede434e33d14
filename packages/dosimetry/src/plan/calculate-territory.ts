import { subtractDecimals } from '../arithmetic';
import { evaluateFormula, type Calculation, type CalculationStep } from '../calculation-step';
import { PRODUCT_CONSTANTS, TISSUE_DENSITY_G_PER_ML } from '../constants';
import { formatExact } from '../format/format-number';
import { assertInRange, assertOneOf } from '../input/assertions';
import { assertDeliveryParameters, type DeliveryParameters, type TerritoryInput } from './plan-input';
import { getResidualTerm, type FractionTerm } from './residual-term';

interface TerritoryFigures {
  activityGBq: number;
  /** Null for a single-compartment territory, like the two doses. */
  tumourFraction: number | null;
  tumourDoseGy: number | null;
  normalDoseGy: number | null;
  steps: CalculationStep[];
}

export type TerritoryResult = TerritoryInput & TerritoryFigures;

/** (1 − LSF) × (1 − R): the fraction of the activity that reaches the liver. */
function getLiverTerm({ lungShuntPct, residualPct }: DeliveryParameters): FractionTerm {
  const unshuntedFraction = 1 - lungShuntPct / 100;
  const residual = getResidualTerm(residualPct);
  return {
    fraction: unshuntedFraction * residual.fraction,
    symbolText: ` × (1 − LSF)${residual.symbolText}`,
    valueText: ` × ${formatExact(unshuntedFraction)}${residual.valueText}`,
  };
}

function calculateMass(volumeMl: number, symbol: string, description: string): Calculation {
  return evaluateFormula({
    description,
    symbol,
    kind: 'kg',
    operands: [],
    calculate: () => (volumeMl * TISSUE_DENSITY_G_PER_ML) / 1000,
    formatExpression: () => `${formatExact(volumeMl)} mL × ${TISSUE_DENSITY_G_PER_ML} g/mL`,
  });
}

function calculateSingleCompartment(
  { targetDoseGy }: TerritoryInput,
  mass: Calculation,
  parameters: DeliveryParameters,
): TerritoryFigures {
  const doseConstant = PRODUCT_CONSTANTS[parameters.product].doseConstantGyKgPerGBq;
  const liver = getLiverTerm(parameters);
  const activity = evaluateFormula({
    description: `Activity, D × M / (K${liver.symbolText})`,
    symbol: 'A',
    kind: 'GBq',
    operands: [mass.value],
    calculate: (massKg) => (targetDoseGy * massKg) / (doseConstant * liver.fraction),
    formatExpression: (massKg) => `${targetDoseGy} Gy × ${massKg} kg / (${doseConstant}${liver.valueText})`,
  });
  return {
    activityGBq: activity.value,
    tumourFraction: null,
    tumourDoseGy: null,
    normalDoseGy: null,
    steps: [mass.step, activity.step],
  };
}

/** The dose of the compartment that is not the target. The two doses are in the ratio T/N. */
function calculateOtherDose(targetDoseGy: number, tnRatio: number, isTumourTarget: boolean): Calculation {
  return evaluateFormula({
    description: isTumourTarget ? 'Normal-tissue dose, D / (T/N)' : 'Tumour dose, D × T/N',
    symbol: isTumourTarget ? 'D_N' : 'D_T',
    kind: 'Gy',
    operands: [],
    calculate: () => (isTumourTarget ? targetDoseGy / tnRatio : targetDoseGy * tnRatio),
    formatExpression: () => `${targetDoseGy} Gy ${isTumourTarget ? '/' : '×'} ${tnRatio}`,
  });
}

function calculatePartition(
  { perfusedVolumeMl, tumourVolumeMl, tnRatio, targetDoseGy, doseTarget }: TerritoryInput,
  mass: Calculation,
  parameters: DeliveryParameters,
): TerritoryFigures {
  assertInRange('tumourVolumeMl', tumourVolumeMl);
  assertInRange('tnRatio', tnRatio);
  assertOneOf('doseTarget', doseTarget, ['tumour', 'normal']);
  if (tumourVolumeMl >= perfusedVolumeMl) {
    throw new RangeError(
      `tumourVolumeMl (${tumourVolumeMl}) must be less than perfusedVolumeMl (${perfusedVolumeMl})`,
    );
  }

  const tumourMass = calculateMass(tumourVolumeMl, 'M_T', 'Tumour mass');
  const normalMass = calculateMass(
    subtractDecimals(perfusedVolumeMl, tumourVolumeMl),
    'M_N',
    `Normal-tissue mass, ${perfusedVolumeMl} mL − ${tumourVolumeMl} mL`,
  );
  const tumourFraction = evaluateFormula({
    description: 'Tumour fraction, T/N × M_T / (T/N × M_T + M_N)',
    symbol: 'f',
    kind: 'factor',
    operands: [tumourMass.value, normalMass.value],
    calculate: (tumourKg, normalKg) => (tnRatio * tumourKg) / (tnRatio * tumourKg + normalKg),
    formatExpression: (tumourKg, normalKg) =>
      `${tnRatio} × ${tumourKg} / (${tnRatio} × ${tumourKg} + ${normalKg})`,
  });

  const doseConstant = PRODUCT_CONSTANTS[parameters.product].doseConstantGyKgPerGBq;
  const liver = getLiverTerm(parameters);
  const isTumourTarget = doseTarget === 'tumour';
  const formatShare = (fraction: string): string => (isTumourTarget ? fraction : `(1 − ${fraction})`);
  const targetMass = isTumourTarget ? tumourMass : normalMass;
  const activity = evaluateFormula({
    description: `Activity, D × ${targetMass.step.symbol} / (K × ${formatShare('f')}${liver.symbolText})`,
    symbol: 'A',
    kind: 'GBq',
    operands: [targetMass.value, tumourFraction.value],
    calculate: (massKg, fraction) =>
      (targetDoseGy * massKg) / (doseConstant * (isTumourTarget ? fraction : 1 - fraction) * liver.fraction),
    formatExpression: (massKg, fraction) =>
      `${targetDoseGy} Gy × ${massKg} kg / (${doseConstant} × ${formatShare(fraction)}${liver.valueText})`,
  });
  const otherDose = calculateOtherDose(targetDoseGy, tnRatio, isTumourTarget);

  return {
    activityGBq: activity.value,
    tumourFraction: tumourFraction.value,
    tumourDoseGy: isTumourTarget ? targetDoseGy : otherDose.value,
    normalDoseGy: isTumourTarget ? otherDose.value : targetDoseGy,
    steps: [mass, tumourMass, normalMass, tumourFraction, activity, otherDose].map(({ step }) => step),
  };
}

export function calculateTerritory(
  territory: TerritoryInput,
  parameters: DeliveryParameters,
): TerritoryResult {
  assertDeliveryParameters(parameters);
  assertOneOf('model', territory.model, ['single', 'partition']);
  assertInRange('perfusedVolumeMl', territory.perfusedVolumeMl);
  assertInRange('targetDoseGy', territory.targetDoseGy);

  const mass = calculateMass(territory.perfusedVolumeMl, 'Mass', 'M = volume × density');
  const calculateModel = territory.model === 'single' ? calculateSingleCompartment : calculatePartition;
  return { ...territory, ...calculateModel(territory, mass, parameters) };
}
