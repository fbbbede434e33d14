import { isAbove } from '../arithmetic';
import { evaluateFormula, type Calculation } from '../calculation-step';
import { PRODUCT_CONSTANTS, WARNING_THRESHOLDS } from '../constants';
import { formatExact, formatInput } from '../format/format-number';
import { formatActivity } from '../format/format-quantity';
import type { LungExposure } from '../plan/calculate-lung-dose';
import type { PlanInput } from '../plan/plan-input';
import { getResidualTerm } from '../plan/residual-term';
import { formatExceedingValue, type Warning } from './warning';

const EXPOSURE_SOURCES = [
  { source: 'planned', label: 'The plan gives' },
  { source: 'ordered', label: 'The vials give' },
  { source: 'measured', label: 'The measurements give' },
] as const;

type LungExposures = Partial<Record<(typeof EXPOSURE_SOURCES)[number]['source'], LungExposure | null>>;

interface LungLimit {
  code: Warning['code'];
  title: string;
  quantity: keyof LungExposure;
  threshold: number;
  unit: 'Gy' | 'GBq';
  /** The total activity at which the limit is reached; null if no activity keeps under it. */
  calculateTotalAtLimit: (input: PlanInput) => Calculation | null;
}

function calculateTotalAtDose(input: PlanInput, limitGy: number, priorDoseGy: number): Calculation | null {
  if (priorDoseGy >= limitGy) {
    return null;
  }
  const doseConstant = PRODUCT_CONSTANTS[input.product].doseConstantGyKgPerGBq;
  const residual = getResidualTerm(input.residualPct);
  const shuntFraction = input.lungShuntPct / 100;
  const doseText = priorDoseGy === 0 ? `${limitGy} Gy` : `(${limitGy} Gy − ${formatInput(priorDoseGy)} Gy)`;
  return evaluateFormula({
    description: `Total at the ${limitGy} Gy limit, dose × lung mass / (K × LSF${residual.symbolText})`,
    symbol: 'Limit',
    kind: 'GBq',
    operands: [],
    calculate: () =>
      ((limitGy - priorDoseGy) * input.lungMassKg) / (doseConstant * shuntFraction * residual.fraction),
    formatExpression: () =>
      `${doseText} × ${input.lungMassKg} kg / (${doseConstant} × ${formatExact(shuntFraction)}${residual.valueText})`,
  });
}

function calculateTotalAtActivity(input: PlanInput, limitGBq: number): Calculation {
  const residual = getResidualTerm(input.residualPct);
  const shuntFraction = input.lungShuntPct / 100;
  return evaluateFormula({
    description: `Total at the ${limitGBq} GBq limit, activity / (LSF${residual.symbolText})`,
    symbol: 'Limit',
    kind: 'GBq',
    operands: [],
    calculate: () => limitGBq / (shuntFraction * residual.fraction),
    formatExpression: () => `${limitGBq} GBq / (${formatExact(shuntFraction)}${residual.valueText})`,
  });
}

const { lungDoseGy, cumulativeLungDoseGy, glassLungActivityGBq } = WARNING_THRESHOLDS;

const DOSE_LIMITS: LungLimit[] = [
  {
    code: 'lungDose',
    title: `Lung dose above ${lungDoseGy} Gy.`,
    quantity: 'lungDoseGy',
    threshold: lungDoseGy,
    unit: 'Gy',
    calculateTotalAtLimit: (input) => calculateTotalAtDose(input, lungDoseGy, 0),
  },
  {
    code: 'cumulativeLungDose',
    title: `Cumulative lung dose above ${cumulativeLungDoseGy} Gy.`,
    quantity: 'cumulativeLungDoseGy',
    threshold: cumulativeLungDoseGy,
    unit: 'Gy',
    calculateTotalAtLimit: (input) =>
      calculateTotalAtDose(input, cumulativeLungDoseGy, input.priorLungDoseGy),
  },
];

const GLASS_ACTIVITY_LIMIT: LungLimit = {
  code: 'lungActivity',
  title: `More than ${glassLungActivityGBq} GBq reaches the lungs.`,
  quantity: 'lungActivityGBq',
  threshold: glassLungActivityGBq,
  unit: 'GBq',
  calculateTotalAtLimit: (input) => calculateTotalAtActivity(input, glassLungActivityGBq),
};

function getLimitWarnings(limit: LungLimit, input: PlanInput, exposures: LungExposures): Warning[] {
  const suffix = limit.code === 'cumulativeLungDose' ? ' with the earlier dose' : '';
  const findings = EXPOSURE_SOURCES.flatMap(({ source, label }) => {
    const value = exposures[source]?.[limit.quantity] ?? 0;
    return isAbove(value, limit.threshold)
      ? [`${label} ${formatExceedingValue(value, limit.threshold, limit.unit)}${suffix}.`]
      : [];
  });
  if (findings.length === 0) {
    return [];
  }

  const total = limit.calculateTotalAtLimit(input);
  const limitText = total
    ? `The limit is reached at a total of ${formatActivity(total.value)} (${formatActivity(total.value, 'mCi')}).`
    : 'The earlier dose alone reaches the limit.';
  const detail = [...findings, limitText].join(' ');
  return [
    { code: limit.code, severity: 'danger', title: limit.title, detail, steps: total ? [total.step] : [] },
  ];
}

export function getLungWarnings(input: PlanInput, exposures: LungExposures): Warning[] {
  const limits = input.product === 'glass' ? [...DOSE_LIMITS, GLASS_ACTIVITY_LIMIT] : DOSE_LIMITS;
  const warnings = limits.flatMap((limit) => getLimitWarnings(limit, input, exposures));

  if (input.lungShuntPct > WARNING_THRESHOLDS.lungShuntPct) {
    warnings.push({
      code: 'lungShunt',
      severity: 'warning',
      title: `Lung shunt above ${WARNING_THRESHOLDS.lungShuntPct} %.`,
      detail: `The shunt is ${input.lungShuntPct} %. Check product labeling and your protocol.`,
      steps: [],
    });
  }
  return warnings;
}
