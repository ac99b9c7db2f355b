interface Messages {
  [key: string]: string | Messages;
}

/** Declares one i18next namespace. The compiler checks that German has exactly the keys of English. */
export function defineTranslations<English extends Messages>(translations: {
  en: English;
  de: NoInfer<English>;
}): { en: English; de: English } {
  return translations;
}
