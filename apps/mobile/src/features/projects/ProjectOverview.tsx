import type { Project } from '@project-documentation/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenMemo } from '../../navigation/actions';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { FactGrid, Panel, Row, Section, Text } from '../../ui';
import { countOpenDefects } from '../defects/defect-queries';
import { OfflineProjectRow } from '../files/OfflineProjectRow';
import { MemoTile, TileRow, useGridColumnCount } from '../memos/MemoTile';
import { useProjectPhotos } from './use-projects';

/** The top of a project's Folder view. */
export function ProjectOverview({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation(['projects', 'defects']);
  const navigation = useNavigation();
  const projectId = project.id;
  const { data: openDefectCount = 0 } = useDatabaseQuery({
    key: ['openDefectCount', projectId],
    topics: [`projectMemos:${projectId}`],
    query: (reader) => countOpenDefects(reader, projectId),
  });
  return (
    <>
      <Panel>
        <Text role="heading" variant="heading">
          {project.name}
        </Text>
      </Panel>
      <FactGrid
        facts={[
          { label: t('project.number'), value: project.projectNumber },
          { label: t('project.customer'), value: project.customerName },
          { label: t('project.address'), value: project.address, isWide: true },
        ]}
      />
      <Row
        icon="triangle-alert"
        title={t('defects:title')}
        value={openDefectCount > 0 ? t('defects:openCount', { count: openDefectCount }) : undefined}
        onPress={() => navigation.navigate('Defects', { projectId })}
      />
      <Row
        icon="calendar-days"
        title={t('defects:diary.title')}
        onPress={() => navigation.navigate('SiteDiary', { projectId })}
      />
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
