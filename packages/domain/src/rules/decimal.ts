import type { Language } from '../schemas/accounts';

export type DecimalError = 'invalid' | 'ambiguous';
export type DecimalResult = { value: number | null; error?: never } | { value?: never; error: DecimalError };

const SEPARATOR_BY_LANGUAGE: Record<Language, string> = { en: '.', de: ',' };

const NOTATIONS = [
  { separator: '.', pattern: /^[+-]?(?=.*\d)(\d*|[1-9]\d{0,2}([,\s'’]\d{3})+)(\.\d*)?$/ },
  { separator: ',', pattern: /^[+-]?(?=.*\d)(\d*|[1-9]\d{0,2}([.\s'’]\d{3})+)(,\d*)?$/ },
];

function convertToNumber(text: string, separator: string): number {
  const parts = text.split(separator).map((part) => part.replace(/[^\d-]/g, ''));
  return Number(parts.join('.'));
}

/**
 * Reads a typed number with a decimal point or comma. Empty text is null. "1.250" is ambiguous in German and "1,250"
 * in English, because the keyboard's decimal key may differ from the language's.
 */
export function parseDecimal(input: string, language: Language): DecimalResult {
  const text = input.trim().replace(/^[−–]/, '-');
  if (text === '') return { value: null };

  const separators = NOTATIONS.filter(({ pattern }) => pattern.test(text)).map(({ separator }) => separator);
  const ownSeparator = SEPARATOR_BY_LANGUAGE[language];
  if (separators.length > 1 && /[.,]/.test(text) && !text.includes(ownSeparator)) return { error: 'ambiguous' };

  const separator = separators.includes(ownSeparator) ? ownSeparator : separators[0];
  const value = separator === undefined ? NaN : convertToNumber(text, separator);
  return Math.abs(value) <= Number.MAX_SAFE_INTEGER ? { value } : { error: 'invalid' };
}

/** The text of a number input, which parseDecimal reads back as the same value. */
export function formatDecimalInput(value: number, language: Language): string {
  return value
    .toLocaleString('en-US', { useGrouping: false, maximumSignificantDigits: 16 })
    .replace('.', SEPARATOR_BY_LANGUAGE[language]);
}
