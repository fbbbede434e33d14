import { runInThisContext } from 'node:vm';

/** Evaluates a printed expression as a pocket calculator would, using nothing but its text. */
function evaluatePrintedExpression(expression) {
  const source = expression
    .replaceAll('g/mL', '/ 1000')
    .replace(/GBq\/mL|GBq|MBq|mCi|million|mL|Gy|kg|\bh\b/g, '')
    .replaceAll('×', '*')
    .replaceAll('−', '-')
    .replaceAll('ln 2', 'Math.LN2')
    .replace(/exp|ceil/g, 'Math.$&');
  return runInThisContext(source);
}

/** The difference between the recomputed and the printed result, in units of the last printed digit. */
export function measureStepError({ expression, result }) {
  const [figure] = result.replace('−', '-').split(' ');
  const decimalCount = figure.split('.')[1]?.length ?? 0;
  return Math.abs(evaluatePrintedExpression(expression) - Number(figure)) * 10 ** decimalCount;
}
