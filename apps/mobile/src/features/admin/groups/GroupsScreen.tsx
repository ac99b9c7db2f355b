import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/params';
import { EmptyState, Row } from '../../../ui';
import { CollectionScreen, useManifestList } from '../CollectionScreen';

export function GroupsScreen({ navigation }: ScreenProps<'Groups'>): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const query = useManifestList((manifest) => manifest.groups);
  return (
    <CollectionScreen
      title={t('groups.title')}
      addLabel={t('groups.new')}
      onAdd={() => navigation.navigate('GroupEditor')}
      query={query}
      emptyState={<EmptyState icon="users" title={t('groups.emptyTitle')} message={t('groups.emptyMessage')} />}
      renderItem={(group) => (
        <Row
          icon="users"
          title={group.name}
          subtitle={t('common:memberCount', { count: group.memberIds.length })}
          onPress={() => navigation.navigate('GroupEditor', { group })}
        />
      )}
    />
  );
}
