import { defineTranslations } from './define-translations';

/** Texts that the server writes into data and documents. */
export const documentTranslations = defineTranslations({
  en: { defaultFolderName: 'General', conflictCopy: 'conflict copy', anonymizedUser: 'Former user' },
  de: { defaultFolderName: 'Allgemein', conflictCopy: 'Konfliktkopie', anonymizedUser: 'Ehemaliges Mitglied' },
});
