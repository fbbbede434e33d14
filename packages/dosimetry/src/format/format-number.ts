import Big from 'big.js';

/** Digits past this count are binary rounding error; dropping them makes 0.87549999… round as 0.8755. */
export const RELIABLE_DIGIT_COUNT = 13;

function replaceHyphenWithMinus(text: string): string {
  return text.replace('-', '−');
}

/** Rounds half-up in decimal. The output has a decimal point, no grouping and no exponent. */
export function formatFixed(value: number, decimalCount: number): string {
  const rounded = new Big(value.toPrecision(RELIABLE_DIGIT_COUNT)).round(decimalCount, Big.roundHalfUp);
  return replaceHyphenWithMinus(rounded.toFixed(decimalCount));
}

export function roundToSignificantDigits(value: number, digitCount: number): number {
  return new Big(value.toPrecision(RELIABLE_DIGIT_COUNT)).prec(digitCount, Big.roundHalfUp).toNumber();
}

/** Prints every digit of `value`, padded with zeros to `minDecimalCount`. */
export function formatInput(value: number, minDecimalCount = 0): string {
  const decimal = new Big(value);
  const needsPadding = minDecimalCount > 0 && decimal.round(minDecimalCount).eq(decimal);
  return replaceHyphenWithMinus(decimal.toFixed(needsPadding ? minDecimalCount : undefined));
}

/** Prints a sum or difference of inputs, such as 1 − 0.0112, without its binary rounding error. */
export function formatExact(value: number): string {
  return new Big(value.toPrecision(RELIABLE_DIGIT_COUNT)).toFixed();
}
