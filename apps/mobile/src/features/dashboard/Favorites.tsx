import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenTarget } from '../../navigation/actions';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { Icon, IconButton, Row, Section } from '../../ui';
import { listFavorites } from './dashboard-queries';

export function Favorites(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const openTarget = useOpenTarget();
  const { data = [] } = useDatabaseQuery({
    key: ['favorites'],
    topics: ['favorites', 'projects', 'folders'],
    query: listFavorites,
  });
  if (data.length === 0) return null;
  return (
    <Section title={t('dashboard.favorites')}>
      {data.map(({ targetType, targetId, name, projectName, canCapture }) => (
        <Row
          key={targetId}
          leading={<Icon name={targetType === 'project' ? 'building-2' : 'folder'} color="primary" />}
          title={name}
          subtitle={targetType === 'folder' ? projectName : undefined}
          accessory={
            canCapture && (
              <IconButton
                icon="camera"
                label={`${t('dashboard.takePhoto')}: ${name}`}
                onPress={() => navigation.navigate('Camera', { folderId: targetId })}
              />
            )
          }
          onPress={() => openTarget({ targetType, targetId })}
        />
      ))}
    </Section>
  );
}
