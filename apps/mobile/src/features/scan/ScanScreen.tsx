import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../ui';

export function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  return <Header title={t('tabs.scan')} />;
}
