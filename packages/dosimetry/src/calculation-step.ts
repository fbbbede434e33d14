import { sumValues } from './arithmetic';
import { formatInput, RELIABLE_DIGIT_COUNT, roundToSignificantDigits } from './format/format-number';
import { formatQuantity, type QuantityKind } from './format/format-quantity';

/** One line of working, read as `symbol = expression = result`. `M_T` marks a subscript. */
export interface CalculationStep {
  description: string;
  symbol: string;
  expression: string;
  result: string;
}

export interface Calculation {
  value: number;
  step: CalculationStep;
}

type MappedOperands<Operands, Value> = { [Index in keyof Operands]: Value };

interface Formula<Operands extends readonly number[]> {
  description: string;
  symbol: string;
  kind: QuantityKind;
  /** Results of earlier steps. Only these are rounded in the printed expression; inputs print whole. */
  operands: Operands;
  calculate: (...operands: MappedOperands<Operands, number>) => number;
  formatExpression: (...operands: MappedOperands<Operands, string>) => string;
}

const MIN_OPERAND_DIGIT_COUNT = 5;

function getLastDigitValue(result: string): number {
  const decimalCount = /\.(\d+)/.exec(result)?.[1]?.length ?? 0;
  return 10 ** -decimalCount;
}

/** Uses the fewest significant digits (5 or more) with which the printed line reproduces its result. */
function substituteOperands<Operands extends readonly number[]>(
  formula: Formula<Operands>,
  value: number,
  result: string,
): string {
  const { operands, calculate, formatExpression } = formula;
  const maxError = getLastDigitValue(result) / 2;

  for (let digitCount = MIN_OPERAND_DIGIT_COUNT; ; digitCount += 1) {
    const rounded = operands.map((operand) => roundToSignificantDigits(operand, digitCount));
    const error = Math.abs(calculate(...(rounded as MappedOperands<Operands, number>)) - value);
    if (error < maxError || digitCount === RELIABLE_DIGIT_COUNT) {
      return formatExpression(
        ...(rounded.map((operand) => formatInput(operand)) as MappedOperands<Operands, string>),
      );
    }
  }
}

/** Returns the unrounded value of a formula together with its printed step. */
export function evaluateFormula<const Operands extends readonly number[]>(
  formula: Formula<Operands>,
): Calculation {
  const { description, symbol, kind, operands, calculate } = formula;
  const value = calculate(...(operands as MappedOperands<Operands, number>));

  // Printing costs far more than calculating and most steps are never shown, so the text is made on demand.
  let result: string | undefined;
  let expression: string | undefined;
  const getResult = (): string => (result ??= formatQuantity(value, kind));
  const step = {
    description,
    symbol,
    get expression(): string {
      return (expression ??= substituteOperands(formula, value, getResult()));
    },
    get result(): string {
      return getResult();
    },
  };
  return { value, step };
}

/** The sum of activities. A sum of one term has no step. */
export function sumActivities(
  activitiesGBq: number[],
  symbol: string,
  description: string,
): { value: number; steps: CalculationStep[] } {
  const { value, step } = evaluateFormula({
    description,
    symbol,
    kind: 'GBq',
    operands: activitiesGBq,
    calculate: (...terms) => sumValues(terms),
    formatExpression: (...terms) => terms.join(' + '),
  });
  return { value, steps: activitiesGBq.length > 1 ? [step] : [] };
}

export function formatStep({ symbol, expression, result }: CalculationStep): string {
  return `${symbol} = ${expression} = ${result}`;
}
