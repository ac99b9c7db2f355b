import { Box, Button, Text } from '@mantine/core';
import { hasLevel, isHiddenFromCrew, routes } from '@project-documentation/domain';
import { ArchiveIcon, UsersIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useMatch } from 'react-router';
import { sendChange } from '../../api/invalidation';
import { desktopText, projectText } from '../../i18n/texts';
import { buildProjectPath } from '../../navigation/use-url-parameters';
import { ActionButton } from '../../ui/buttons';
import { openAccessDialog } from '../sharing/sharing-actions';
import type { ProjectData } from './project-data';

/** Says why the crew cannot work in a project, and offers the remedy. */
export function ProjectNotice({ projectData: { project, audience } }: { projectData: ProjectData }): ReactNode {
  const canManage = hasLevel(project.level, 'manage');
  const isStartPage = useMatch(buildProjectPath(project.id)) !== null;
  if (project.status === 'archived')
    return (
      <Box role="status" className="toolbar" mih={0} bg="var(--warningMuted)">
        <ArchiveIcon size={16} />
        <Text flex={1}>{projectText.project.archivedNotice}</Text>
        {canManage && (
          <ActionButton size="xs" action={() => sendChange(routes.restoreProject, { params: { id: project.id } })}>
            {desktopText.restoreProject}
          </ActionButton>
        )}
      </Box>
    );
  if (!canManage || !isStartPage || !isHiddenFromCrew(audience)) return null;
  return (
    <Box role="status" className="toolbar" mih={0} bg="var(--primaryMuted)">
      <UsersIcon size={16} />
      <Text flex={1}>{projectText.project.unshared}</Text>
      <Button size="xs" variant="default" onClick={() => openAccessDialog(project)}>
        {desktopText.shareWithTeam}
      </Button>
    </Box>
  );
}
