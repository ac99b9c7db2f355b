import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../ui';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  return <Header title={t('tabs.profile')} />;
}
