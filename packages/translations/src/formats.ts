import type { Language, Position } from '@project-documentation/domain';

const LOCALE_BY_LANGUAGE: Record<Language, string> = { en: 'en-GB', de: 'de-DE' };
const SIZE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

// Creating an Intl formatter is slow, and Hermes caches none, so a list row must not create its own.
const numberFormats = new Map<string, Intl.NumberFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function formatInstant(instant: Date, language: Language, options: Intl.DateTimeFormatOptions): string {
  if (Number.isNaN(instant.getTime())) return String(instant);
  // A formatter keeps the time zone that the device had when it was created.
  const key = JSON.stringify([language, options, instant.getTimezoneOffset()]);
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(LOCALE_BY_LANGUAGE[language], options);
  dateFormats.set(key, format);
  return format.format(instant);
}

/** Returns the first supported language in a list of BCP 47 tags. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const codes = languageTags.map((tag) => tag.trim().slice(0, 2).toLowerCase());
  return codes.find((code) => code === 'de' || code === 'en') ?? 'en';
}

export function formatNumber(value: number, language: Language, maximumFractionDigits = 6): string {
  const key = `${language}:${maximumFractionDigits}`;
  const format =
    numberFormats.get(key) ?? new Intl.NumberFormat(LOCALE_BY_LANGUAGE[language], { maximumFractionDigits });
  numberFormats.set(key, format);
  return format.format(value);
}

export function formatFileSize(sizeBytes: number, language: Language): string {
  const unitIndex = Math.min(Math.floor(Math.log10(Math.max(sizeBytes, 1)) / 3), SIZE_UNITS.length - 1);
  const value = sizeBytes / 1000 ** unitIndex;
  return `${formatNumber(value, language, value < 10 ? 1 : 0)} ${SIZE_UNITS[unitIndex]}`;
}

/** Decimal degrees to about a metre, in the notation that map apps accept in every language. */
export function formatPosition({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Formats a yyyy-mm-dd date, which has no time zone. */
export function formatDate(date: string, language: Language, dateStyle: 'medium' | 'long' | 'full' = 'medium'): string {
  return formatInstant(new Date(`${date}T12:00:00Z`), language, {
    timeZone: 'UTC',
    weekday: dateStyle === 'full' ? 'long' : undefined,
    day: 'numeric',
    month: dateStyle === 'medium' ? 'short' : 'long',
    year: 'numeric',
  });
}

/** Formats an instant in timeZone, or in the device's time zone when it is omitted. */
export function formatDateTime(timestamp: string, language: Language, timeZone?: string): string {
  return formatInstant(new Date(timestamp), language, {
    timeZone,
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
  });
}

/** Formats a version's capturedAt as the clock on site showed it, wherever the reader is. */
export function formatCaptureTime(capturedAt: string, language: Language): string {
  return formatDateTime(`${capturedAt.slice(0, 19)}Z`, language, 'UTC');
}

/** Replaces each `{{name}}` in a message, for text that is built outside a React tree. */
export function formatMessage(message: string, values: Record<string, string | number | undefined>): string {
  return message.replace(/\{\{(\w+)\}\}/g, (_match, name: string) => String(values[name] ?? ''));
}
