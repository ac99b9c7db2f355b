import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/runtime-context';
import { createI18n } from './create-i18n';

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const { settings } = useRuntime();
  const language = useStore(settings, settings.getLanguage);
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
