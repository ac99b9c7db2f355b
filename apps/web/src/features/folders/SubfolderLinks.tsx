import { Button, Group, Text } from '@mantine/core';
import type { Folder } from '@project-documentation/domain';
import { FolderIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { formatCount } from '../../i18n/language';
import { commonText } from '../../i18n/texts';
import { buildProjectPath } from '../../navigation/use-url-parameters';
import { useOpenProject } from '../projects/project-data';
import { useFolderDrop } from './use-folder-drop';

/** The tree lists the rest. */
const MAX_LINK_COUNT = 12;

function SubfolderLink({ folder }: { folder: Folder }): ReactNode {
  const dropProps = useFolderDrop(useOpenProject(), folder, { acceptsMoves: true });
  return (
    <Button
      component={Link}
      to={buildProjectPath(folder.projectId, folder.id)}
      variant="default"
      fw={500}
      maw={240}
      leftSection={<FolderIcon size={16} />}
      {...dropProps}
    >
      {folder.name}
    </Button>
  );
}

export function SubfolderLinks({ folder }: { folder: Folder }): ReactNode {
  const subfolders = useOpenProject()
    .folders.filter(({ parentId }) => parentId === folder.id)
    .sort((first, second) => first.order - second.order);
  if (subfolders.length === 0) return null;
  return (
    <Group gap={8} px="md" pt="md" pb={4}>
      {subfolders.slice(0, MAX_LINK_COUNT).map((subfolder) => (
        <SubfolderLink key={subfolder.id} folder={subfolder} />
      ))}
      {subfolders.length > MAX_LINK_COUNT && (
        <Text c="dimmed">+ {formatCount(commonText, 'folderCount', subfolders.length - MAX_LINK_COUNT)}</Text>
      )}
    </Group>
  );
}
