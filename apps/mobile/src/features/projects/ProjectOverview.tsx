import { isHiddenFromCrew, type Project } from '@project-documentation/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toProjectTarget, useOpenMemo } from '../../navigation/actions';
import { useOpenProject } from '../../runtime/hooks';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { Banner, Chip, ChipGroup, FactGrid, joinDetails, Panel, Section, Stack, Text } from '../../ui';
import { countOpenDefects } from '../defects/defect-queries';
import { OfflineProjectRow } from '../files/OfflineProjectRow';
import { useProjectAudience } from '../folders/folder-hooks';
import { MemoTile, TileRow, useGridColumnCount } from '../memos/MemoTile';
import { useProjectPhotos } from './use-projects';

/** The top of a project's Folder view. */
export function ProjectOverview({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation(['projects', 'defects', 'access']);
  const navigation = useNavigation();
  const projectId = project.id;
  const { data: openDefectCount = 0 } = useDatabaseQuery({
    key: ['openDefectCount', projectId],
    topics: [`projectMemos:${projectId}`],
    query: (reader) => countOpenDefects(reader, projectId),
  });
  const audience = useProjectAudience(project);
  const { isLoaded } = useOpenProject(projectId);
  const isUnshared = isLoaded && project.status === 'active' && audience && isHiddenFromCrew(audience);
  return (
    <>
      <Panel>
        <Stack gap="xs">
          <Text role="heading" variant="heading">
            {project.name}
          </Text>
          <ChipGroup>
            <Chip
              icon="triangle-alert"
              label={joinDetails([
                t('defects:title'),
                openDefectCount > 0 && t('defects:openCount', { count: openDefectCount }),
              ])}
              onPress={() => navigation.navigate('Defects', { projectId })}
            />
            <Chip
              icon="calendar-days"
              label={t('defects:diary.title')}
              onPress={() => navigation.navigate('SiteDiary', { projectId })}
            />
          </ChipGroup>
        </Stack>
      </Panel>
      <FactGrid
        facts={[
          { label: t('project.number'), value: project.projectNumber },
          { label: t('project.customer'), value: project.customerName },
          { label: t('project.address'), value: project.address, isWide: true },
        ]}
      />
      {isUnshared && (
        <Banner
          icon="users"
          message={t('project.unshared')}
          action={{
            label: t('access:grant'),
            onPress: () => navigation.navigate('Access', { target: toProjectTarget(projectId), name: project.name }),
          }}
        />
      )}
    </>
  );
}

/** The end of a project's Folder view. */
export function ProjectFooter({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation('projects');
  const openMemo = useOpenMemo();
  const photos = useProjectPhotos(projectId, 2 * useGridColumnCount()) ?? [];
  return (
    <>
      {photos.length > 0 && (
        <Section title={t('project.latestPhotos')}>
          <TileRow>
            {photos.map((card) => (
              <MemoTile key={card.id} card={card} onPress={openMemo} />
            ))}
          </TileRow>
        </Section>
      )}
      <Section>
        <OfflineProjectRow projectId={projectId} />
      </Section>
    </>
  );
}
