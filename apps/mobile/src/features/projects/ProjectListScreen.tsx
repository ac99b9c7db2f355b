import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../ui';

export function ProjectListScreen(): ReactNode {
  const { t } = useTranslation();
  return <Header title={t('tabs.projects')} />;
}
