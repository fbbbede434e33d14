import {
  formatInput,
  INPUT_RANGES,
  isInRange,
  parseDecimal,
  type DecimalSeparator,
  type InputName,
  type ParseErrorCode,
} from '@yttria/dosimetry';
import type { FieldText } from './draft-schema';

/** With neither a value nor an error, the field is required and has not been typed in yet. */
export interface FieldResult {
  value: number | null;
  error: string | null;
}

/** Every typed digit is echoed in the working, which has to fit one page. */
const MAX_DIGIT_COUNT = 8;

const PARSE_ERROR_MESSAGES: Record<ParseErrorCode, string> = {
  blank: 'Enter a value.',
  notNumeric: 'Enter a number, in digits only.',
  unexpectedComma: 'Use a point for decimals, and no comma.',
  ambiguousSeparator: 'Ambiguous: the point could mean thousands. Use a comma for decimals.',
};

export function isBlank(text: FieldText): boolean {
  return text === null || text.trim() === '';
}

export function formatRange(name: InputName): string {
  const { min, max } = INPUT_RANGES[name];
  return [formatInput(min), formatInput(max)].join(min < 0 ? ' to ' : '–');
}

/** The text that a user in this locale would type for `value`. */
export function formatFieldText(
  value: number,
  decimalSeparator: DecimalSeparator,
  minDecimalCount = 0,
): string {
  return formatInput(value, minDecimalCount).replace('.', decimalSeparator);
}

export function validateField(
  text: FieldText,
  name: InputName,
  decimalSeparator: DecimalSeparator,
): FieldResult {
  if (text === null) {
    return { value: null, error: null };
  }

  const range = INPUT_RANGES[name];
  const unsignedText = range.min < 0 ? text.replace(/^\s*[-−]/, '') : text;
  const parsed = parseDecimal(unsignedText, decimalSeparator);
  if (!parsed.ok) {
    return { value: null, error: PARSE_ERROR_MESSAGES[parsed.errorCode] };
  }

  const value = unsignedText === text ? parsed.value : -parsed.value;
  if (!isInRange(value, range)) {
    return { value: null, error: `${`Must be ${formatRange(name)} ${range.unit}`.trimEnd()}.` };
  }
  if (formatInput(value).replace(/\D/g, '').length > MAX_DIGIT_COUNT) {
    return { value: null, error: `Use at most ${MAX_DIGIT_COUNT} digits.` };
  }
  return { value, error: null };
}
