import { isManagerOrAdmin } from '@project-documentation/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser, useManifest } from '../../runtime/hooks';
import { EmptyState } from '../../ui';
import { FirstSyncState } from './FirstSyncState';

export function NoProjectsState(): ReactNode {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const manifest = useManifest();
  if (!manifest) return <FirstSyncState />;
  if (!isManagerOrAdmin(role))
    return <EmptyState icon="folders" title={t('list.noneShared')} message={t('list.noneSharedMessage')} />;
  return (
    <EmptyState
      icon="folder-plus"
      title={t('list.createFirst')}
      message={t('list.createFirstMessage')}
      action={{ label: t('project.new'), icon: 'plus', onPress: () => navigation.navigate('ProjectEditor') }}
    />
  );
}
