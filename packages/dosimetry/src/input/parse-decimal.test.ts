import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { parseDecimal } from './parse-decimal';

describe.each(['.', ','])('parseDecimal with separator "%s"', (separator) => {
  it.each([
    ['850', 850],
    [' 850 ', 850],
    ['1.5', 1.5],
    ['.5', 0.5],
    ['.25', 0.25],
    ['12.', 12],
    ['0.875', 0.875],
    ['1234.567', 1234.567],
    ['1.2345', 1.2345],
  ])('accepts "%s"', (text, value) => {
    expect(parseDecimal(text, separator)).toEqual({ ok: true, value });
  });

  it.each(['abc', '12abc', '1e3', '0x10', '-5', '1.2.3', '1 000', 'Infinity', '.', '1,000.5'])(
    'rejects "%s"',
    (text) => {
      expect(parseDecimal(text, separator)).toEqual({ ok: false, errorCode: 'notNumeric' });
    },
  );

  it.each(['', '  '])('reports "%s" as blank', (text) => {
    expect(parseDecimal(text, separator)).toEqual({ ok: false, errorCode: 'blank' });
  });

  it('rejects digits that overflow a number', () => {
    expect(parseDecimal('9'.repeat(400), separator).ok).toBe(false);
  });

  it('returns an error or a finite value for any text', () => {
    const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d., e-]*$/));

    fc.assert(
      fc.property(textArbitrary, (text) => {
        const result = parseDecimal(text, separator);
        expect(result.ok ? Number.isFinite(result.value) : typeof result.errorCode === 'string').toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseDecimal in a point locale', () => {
  it.each(['1,5', ',5', '0,875', '1,000'])('names the comma in "%s"', (text) => {
    expect(parseDecimal(text, '.')).toEqual({ ok: false, errorCode: 'unexpectedComma' });
  });

  it.each([
    ['1.000', 1],
    ['1.250', 1.25],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseDecimal(text, '.')).toEqual({ ok: true, value });
  });
});

describe('parseDecimal in a comma locale', () => {
  it.each([
    ['1,5', 1.5],
    [',5', 0.5],
    ['0,875', 0.875],
    ['1,000', 1],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseDecimal(text, ',')).toEqual({ ok: true, value });
  });

  it.each(['1.000', '1.250', '120.000'])('rejects "%s" as ambiguous', (text) => {
    expect(parseDecimal(text, ',')).toEqual({ ok: false, errorCode: 'ambiguousSeparator' });
  });
});
