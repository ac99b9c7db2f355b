import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatDecimalInput, parseDecimal } from './decimal';

describe('parseDecimal', () => {
  it.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    [' 7 ', 7],
    [',5', 0.5],
    ['3,', 3],
    ['0,125', 0.125],
    ['0.125', 0.125],
    ['−4,5', -4.5],
    ['1.234,56', 1234.56],
    ['1,234.56', 1234.56],
    ['1.234.567', 1234567],
    ['1 234,5', 1234.5],
    ['', null],
  ])('reads "%s" as %s in both languages', (text, value) => {
    expect([parseDecimal(text, 'de'), parseDecimal(text, 'en')]).toEqual([{ value }, { value }]);
  });

  it.each([
    ['1,250', 'de'],
    ['1.250', 'en'],
  ] as const)('reads "%s" as a decimal fraction in %s', (text, language) => {
    expect(parseDecimal(text, language)).toEqual({ value: 1.25 });
  });

  it.each([
    ['1.250', 'de'],
    ['1,250', 'en'],
  ] as const)('reports "%s" as ambiguous in %s', (text, language) => {
    expect(parseDecimal(text, language)).toEqual({ error: 'ambiguous' });
  });

  it.each(['abc', '12 m', '1,2,3', '-', ',', '1e5', '1 2', '9'.repeat(400)])('reports "%s" as invalid', (text) => {
    expect(parseDecimal(text, 'de')).toEqual({ error: 'invalid' });
  });

  it('reads back what formatDecimalInput wrote', () => {
    fc.assert(
      fc.property(fc.integer(), fc.nat(9), fc.constantFrom('de', 'en'), (digits, exponent, language) => {
        const value = Number(`${digits}e-${exponent}`);
        expect(parseDecimal(formatDecimalInput(value, language), language)).toEqual({ value });
      }),
      { seed: 1 },
    );
  });
});
