import type { Language } from '@project-documentation/domain';
import { selectLanguage } from '@project-documentation/translations';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return selectLanguage([useTranslation().i18n.language]);
}
