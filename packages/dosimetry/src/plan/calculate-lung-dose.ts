import { evaluateFormula, type CalculationStep } from '../calculation-step';
import { PRODUCT_CONSTANTS } from '../constants';
import { formatExact, formatInput } from '../format/format-number';
import type { PlanInput } from './plan-input';
import { getResidualTerm } from './residual-term';

export interface LungExposure {
  lungActivityGBq: number;
  lungDoseGy: number;
  cumulativeLungDoseGy: number;
}

export function calculateLungDose(
  totalActivityGBq: number,
  { product, lungShuntPct, lungMassKg, priorLungDoseGy, residualPct }: PlanInput,
): LungExposure & { steps: CalculationStep[] } {
  const doseConstant = PRODUCT_CONSTANTS[product].doseConstantGyKgPerGBq;
  const residual = getResidualTerm(residualPct);
  const shuntFraction = lungShuntPct / 100;
  const calculateLungActivityGBq = (totalGBq: number): number => totalGBq * residual.fraction * shuntFraction;

  const lungDose = evaluateFormula({
    description: `Lung dose, K × total${residual.symbolText} × LSF / lung mass`,
    symbol: 'Lung',
    kind: 'Gy',
    operands: [totalActivityGBq],
    calculate: (totalGBq) => (doseConstant * calculateLungActivityGBq(totalGBq)) / lungMassKg,
    formatExpression: (totalGBq) =>
      `${doseConstant} × ${totalGBq}${residual.valueText} × ${formatExact(shuntFraction)} / ${lungMassKg} kg`,
  });
  const cumulativeDose = evaluateFormula({
    description: 'Cumulative lung dose, earlier + this treatment',
    symbol: 'Cumulative',
    kind: 'Gy',
    operands: [lungDose.value],
    calculate: (doseGy) => priorLungDoseGy + doseGy,
    formatExpression: (doseGy) => `${formatInput(priorLungDoseGy)} Gy + ${doseGy} Gy`,
  });

  return {
    lungActivityGBq: calculateLungActivityGBq(totalActivityGBq),
    lungDoseGy: lungDose.value,
    cumulativeLungDoseGy: cumulativeDose.value,
    steps: priorLungDoseGy > 0 ? [lungDose.step, cumulativeDose.step] : [lungDose.step],
  };
}
