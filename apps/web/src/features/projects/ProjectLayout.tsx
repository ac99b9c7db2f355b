import { Box, Group, Stack, Text } from '@mantine/core';
import { hasLevel } from '@project-documentation/domain';
import {
  CalendarDaysIcon,
  FileTextIcon,
  ImagesIcon,
  LockIcon,
  QrCodeIcon,
  Trash2Icon,
  TriangleAlertIcon,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { Outlet, useParams } from 'react-router';
import { useCompany } from '../../api/use-company';
import { commonText, defectText, desktopText, projectText } from '../../i18n/texts';
import { buildProjectPath } from '../../navigation/use-url-parameters';
import { NavigationItem } from '../../ui/layout';
import { EmptyState, QueryView } from '../../ui/states';
import { FolderTree } from '../folders/FolderTree';
import { useProjectData, type ProjectData } from './project-data';
import { ProjectMenu } from './ProjectMenu';
import { ProjectNotice } from './ProjectNotice';

function ProjectSidebar({ projectData }: { projectData: ProjectData }): ReactNode {
  const { project, folders } = projectData;
  const path = buildProjectPath(project.id);
  return (
    <nav className="sidebar" aria-label={project.name}>
      <Group p="10px 8px 4px 18px" gap={0} wrap="nowrap" align="start">
        <Stack flex={1} miw={0} gap={2} pt={5}>
          <Text fw={650} fz={15} lh={1.3} lineClamp={3} className="user-text">
            {project.name}
          </Text>
          <Text size="xs" c="dimmed" lineClamp={2}>
            {[project.projectNumber, project.customerName].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <ProjectMenu project={project} />
      </Group>
      <Box p={8}>
        <NavigationItem to={path} end icon={ImagesIcon} label={desktopText.allMemos} />
        <NavigationItem to={`${path}/defects`} icon={TriangleAlertIcon} label={defectText.title} />
        <NavigationItem to={`${path}/diary`} icon={CalendarDaysIcon} label={defectText.diary.title} />
        <NavigationItem to={`${path}/reports`} icon={FileTextIcon} label={desktopText.reports.title} />
        <NavigationItem to={`${path}/labels`} icon={QrCodeIcon} label={desktopText.labels.title} />
        {folders.some(({ level }) => hasLevel(level, 'edit')) && (
          <NavigationItem to={`${path}/deleted`} icon={Trash2Icon} label={projectText.deleted.title} />
        )}
      </Box>
      <FolderTree key={project.id} projectData={projectData} />
    </nav>
  );
}

export function ProjectLayout(): ReactNode {
  const { projectId } = useParams();
  const { findProject } = useCompany();
  const query = useProjectData(projectId);
  if (!findProject(projectId))
    return <EmptyState icon={LockIcon} title={commonText.noAccess} message={projectText.folder.noAccessMessage} />;
  return (
    <QueryView query={query}>
      {(projectData) => (
        <>
          <ProjectSidebar projectData={projectData} />
          <div className="column">
            <ProjectNotice projectData={projectData} />
            <Outlet context={projectData} />
          </div>
        </>
      )}
    </QueryView>
  );
}
