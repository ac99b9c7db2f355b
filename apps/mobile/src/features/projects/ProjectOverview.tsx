import type { Project } from '@project-documentation/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { FactGrid, Row } from '../../ui';
import { countOpenDefects } from '../defects/defect-queries';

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
