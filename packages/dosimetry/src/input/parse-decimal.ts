export type DecimalSeparator = '.' | ',';
export type ParseErrorCode = 'blank' | 'notNumeric' | 'unexpectedComma' | 'ambiguousSeparator';
export type ParseResult = { ok: true; value: number } | { ok: false; errorCode: ParseErrorCode };

const UNSIGNED_DECIMAL = /^(\d+([.,]\d*)?|[.,]\d+)$/;
/** In a comma locale `1.250` can mean 1250. `0.875` and `1234.567` cannot be grouped integers. */
const POINT_GROUPED_INTEGER = /^[1-9]\d{0,2}\.\d{3}$/;

export function parseDecimal(text: string, decimalSeparator: DecimalSeparator): ParseResult {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return { ok: false, errorCode: 'blank' };
  }

  const value = Number(trimmedText.replace(',', '.'));
  if (!UNSIGNED_DECIMAL.test(trimmedText) || !Number.isFinite(value)) {
    return { ok: false, errorCode: 'notNumeric' };
  }
  if (decimalSeparator === '.' && trimmedText.includes(',')) {
    return { ok: false, errorCode: 'unexpectedComma' };
  }
  if (decimalSeparator === ',' && POINT_GROUPED_INTEGER.test(trimmedText)) {
    return { ok: false, errorCode: 'ambiguousSeparator' };
  }
  return { ok: true, value };
}
