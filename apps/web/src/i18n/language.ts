import type { Language } from '@project-documentation/domain';
import { formatDateTime, formatMessage, formatNumber, selectLanguage } from '@project-documentation/translations';

const STORAGE_KEY = 'language';

/** The language is fixed for the life of the page, so texts are plain constants. */
export const language = selectLanguage([localStorage.getItem(STORAGE_KEY) ?? '', ...navigator.languages]);

export function switchLanguage(nextLanguage: Language): void {
  localStorage.setItem(STORAGE_KEY, nextLanguage);
  window.location.reload();
}

/** Chooses between the messages `key_one` and `key_other`, and fills in the count. */
export function formatCount<Key extends string>(
  messages: NoInfer<Record<`${Key}_${'one' | 'other'}`, string>>,
  key: Key,
  count: number,
  values: Record<string, string> = {},
): string {
  return formatMessage(messages[`${key}_${count === 1 ? 'one' : 'other'}`], {
    ...values,
    count: formatNumber(count, language),
  });
}

/** Orders "Flat 2" before "Flat 10". */
export const compareNames = new Intl.Collator(language, { numeric: true }).compare;

export const formatTimestamp = (timestamp: string): string => formatDateTime(timestamp, language);
