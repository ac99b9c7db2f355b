import type { Language } from '@project-documentation/domain';
import { createInstance, type i18n, type ResourceLanguage } from 'i18next';
import { namespaces } from './namespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en'] };
  }
}

function getResources(language: Language): ResourceLanguage {
  return Object.fromEntries(Object.entries(namespaces).map(([name, translations]) => [name, translations[language]]));
}

/**
 * Hermes has no Intl.PluralRules. For a language code without a region, i18next then uses `_one` for a count of 1 and
 * `_other` for the rest, which is the rule of both English and German.
 */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en: getResources('en'), de: getResources('de') },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
