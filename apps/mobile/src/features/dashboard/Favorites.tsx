import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toProjectTarget, useOpenTarget } from '../../navigation/actions';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { Icon, IconButton, Row, Section } from '../../ui';
import type { ProjectListItem } from '../projects/project-queries';
import { ProjectRow } from '../projects/ProjectRow';
import { listFavorites } from './dashboard-queries';

const MAX_PROJECT_COUNT = 3;

/** A user without favourites who has only a few projects sees those instead. */
export function Favorites({ projects }: { projects: ProjectListItem[] }): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const openTarget = useOpenTarget();
  const { data } = useDatabaseQuery({
    key: ['favorites'],
    topics: ['favorites', 'projects', 'folders'],
    query: listFavorites,
  });
  if (!data) return null;
  if (data.length === 0) {
    const activeProjects = projects.filter(({ status }) => status === 'active');
    if (activeProjects.length === 0 || activeProjects.length > MAX_PROJECT_COUNT) return null;
    return (
      <Section title={t('common:tabs.projects')}>
        {activeProjects.map((project) => (
          <ProjectRow key={project.id} project={project} onPress={() => openTarget(toProjectTarget(project.id))} />
        ))}
      </Section>
    );
  }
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
