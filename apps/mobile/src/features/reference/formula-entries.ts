import {
  calculatePlan,
  calculateResinOrder,
  evaluateAssay,
  evaluateDecayFactor,
  evaluateGlassOrder,
  HALF_LIFE_HOURS,
  PRODUCT_CONSTANTS,
  type CalculationStep,
} from '@yttria/dosimetry';
import { EXAMPLE_GLASS_INPUT } from '../tutorial/example-inputs';
import type { EquationTerm } from './equation';

export interface FormulaEntry {
  title: string;
  equations: EquationTerm[][];
  symbols: [symbol: string, meaning: string][];
  example: string;
  steps: readonly CalculationStep[];
}

const CALIBRATION_AT = '2027-01-17T12:00:00-05:00';
const THREE_DAYS_LATER = '2027-01-20T12:00:00-05:00';
const { resinVialGBq, resinVialMl } = PRODUCT_CONSTANTS.resin;

function createFraction(left: string, numerator: string, denominator: string): EquationTerm[] {
  return [left, { numerator, denominator }];
}

export function listPlanEntries(): FormulaEntry[] {
  const plan = calculatePlan(EXAMPLE_GLASS_INPUT);
  const [partitionSteps = [], singleSteps = []] = plan.territories.map((territory) => territory.steps);
  return [
    {
      title: 'Single-compartment activity',
      equations: [['M = V · ρ'], createFraction('A =', 'D · M', 'K · (1 − LSF) · (1 − R)')],
      symbols: [
        ['A', 'Activity at treatment, GBq'],
        ['D', 'Target dose, Gy'],
        ['M, V', 'Perfused mass, kg, and volume, L'],
        ['ρ', 'Tissue density, kg/L'],
        ['K', 'Dose constant, Gy·kg/GBq'],
        ['LSF', 'Lung shunt fraction'],
        ['R', 'Expected residual fraction, 0 unless entered'],
      ],
      example: 'Glass, a segment, with a lung shunt',
      steps: singleSteps,
    },
    {
      title: 'Partition activity',
      equations: [
        createFraction('f =', 'T/N · M_T', 'T/N · M_T + M_N'),
        createFraction('A =', 'D_T · M_T', 'K · f · (1 − LSF) · (1 − R)'),
        createFraction('A =', 'D_N · M_N', 'K · (1 − f) · (1 − LSF) · (1 − R)'),
        ['D_T = T/N · D_N'],
      ],
      symbols: [
        ['f', 'Fraction of the liver activity in the tumour'],
        ['T/N', 'Tumour-to-normal uptake ratio'],
        ['M_T, M_N', 'Tumour mass; perfused minus tumour mass'],
        ['D_T, D_N', 'Tumour and normal-tissue dose; either can be the target'],
      ],
      example: 'Glass, a lobe, with a tumour target',
      steps: partitionSteps,
    },
    {
      title: 'Lung dose',
      equations: [
        createFraction('D_L =', 'K · A_total · (1 − R) · LSF', 'M_L'),
        createFraction('A_limit =', '(D_limit − D_earlier) · M_L', 'K · LSF · (1 − R)'),
      ],
      symbols: [
        ['A_total', 'Sum of the territories, GBq'],
        ['D_L, M_L', 'Lung dose, Gy, and lung mass, kg'],
        ['A_limit', 'Total at which a lung dose limit is reached'],
        ['D_earlier', 'Earlier lung dose, for the cumulative limit only'],
      ],
      example: 'The two territories above',
      steps: plan.steps,
    },
  ];
}

export function listVialEntries(): FormulaEntry[] {
  const plan = calculatePlan(EXAMPLE_GLASS_INPUT);
  const vial = {
    id: 'vial',
    territoryId: 'segment',
    nominalGBq: 3,
    calibrationAt: CALIBRATION_AT,
    calibrationTimeZone: 'America/New_York',
  };
  const measurement = { measuredActivityGBq: 2.1, measuredAt: '2027-01-20T10:00:00-05:00' };
  const residualMeasurement = { measuredActivityGBq: 0.04, measuredAt: '2027-01-20T13:00:00-05:00' };
  return [
    {
      title: 'Decay',
      equations: [['A(t) = A_0 · e', { exponent: `−ln 2 · Δt / ${HALF_LIFE_HOURS} h` }]],
      symbols: [
        ['A_0', 'Activity at calibration'],
        ['Δt', 'Hours since calibration, negative before it'],
      ],
      example: 'Three days after calibration',
      steps: [evaluateDecayFactor(72, 'Decay').step],
    },
    {
      title: 'Dose from a glass vial',
      equations: [createFraction('D_vial = D ·', 'A(t)', 'A')],
      symbols: [
        ['A(t)', 'The whole vial, decayed to treatment'],
        ['A', 'Required activity'],
      ],
      example: 'The smallest vial for the segment above',
      steps: evaluateGlassOrder(plan, [vial], THREE_DAYS_LATER).deliveries.flatMap(
        (delivery) => delivery.steps,
      ),
    },
    {
      title: 'Resin draw',
      equations: [
        createFraction('C =', `${resinVialGBq} GBq · decay`, `${resinVialMl} mL`),
        createFraction('V =', 'A_total', 'C'),
        [...createFraction('Vials =', 'V', `${resinVialMl} mL`), 'rounded up'],
        createFraction('Spheres = N ·', 'V', `${resinVialMl} mL`),
      ],
      symbols: [
        ['C', 'Activity per mL at administration'],
        ['V', 'Volume to draw, mL'],
        ['N', 'Spheres per vial, an estimate'],
      ],
      example: 'Given three days before calibration',
      steps: calculateResinOrder({
        requiredActivityGBq: 1.2,
        calibrationAt: THREE_DAYS_LATER,
        adminAt: CALIBRATION_AT,
      }).steps,
    },
    {
      title: 'Delivered activity',
      equations: [
        ['A_given = A_measured − A_residual'],
        [...createFraction('Deviation =', 'A_given', 'A · (1 − R)'), '− 1'],
      ],
      symbols: [['A_given', 'Both readings are first decayed to the time given']],
      example: 'Measured two hours before; residual an hour after',
      steps: evaluateAssay({
        requiredActivityGBq: 2,
        residualPct: 0,
        ...measurement,
        adminAt: THREE_DAYS_LATER,
        residualMeasurement,
      }).steps,
    },
  ];
}
