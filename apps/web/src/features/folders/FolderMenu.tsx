import { hasLevel, routes, type Folder, type UpdateFolderInput } from '@project-documentation/domain';
import {
  ArrowDownIcon,
  ArrowUpIcon,
  CornerLeftUpIcon,
  FileTextIcon,
  FolderInputIcon,
  FolderPlusIcon,
  PencilIcon,
  Trash2Icon,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { sendChange } from '../../api/invalidation';
import { adminText, commonText, desktopText, projectText } from '../../i18n/texts';
import { buildProjectPath } from '../../navigation/use-url-parameters';
import { ActionMenu, type MenuAction } from '../../ui/ActionMenu';
import { confirmDeletion, promptForName } from '../../ui/dialogs';
import { reportFailure } from '../../ui/feedback';
import { useOpenProject } from '../projects/project-data';
import { listSharingActions } from '../sharing/sharing-actions';
import { moveFolder, promptForFolder, updateFolder } from './folder-actions';
import { pickFolder } from './FolderPicker';

export function FolderMenu({ folder }: { folder: Folder }): ReactNode {
  const { project, folders, getWriteLevel } = useOpenProject();
  const navigate = useNavigate();
  const { id, name, parentId } = folder;
  const siblings = folders
    .filter((candidate) => candidate.parentId === parentId)
    .sort((first, second) => first.order - second.order);
  const index = siblings.indexOf(folder);
  const changeFolder = (changes: UpdateFolderInput): void => reportFailure(updateFolder(id, changes));

  async function deleteFolder(): Promise<void> {
    await sendChange(routes.deleteFolder, { params: { id } });
    await navigate(buildProjectPath(project.id, parentId));
  }

  const managementActions: MenuAction[] = [
    { label: adminText.templates.addSubfolder, icon: FolderPlusIcon, onClick: () => promptForFolder(project.id, id) },
    {
      label: commonText.rename,
      icon: PencilIcon,
      onClick: () => promptForName(commonText.rename, name, (newName) => updateFolder(id, { name: newName })),
    },
    {
      label: commonText.move,
      icon: FolderInputIcon,
      onClick: () =>
        pickFolder({
          title: projectText.folder.moveTo,
          projectId: project.id,
          isSelectable: (parent) => hasLevel(parent.level, 'manage') && !parent.pathIds.includes(id),
          onSelect: (parent) => moveFolder(folder, parent),
        }),
    },
    {
      label: desktopText.moveToTopLevel,
      icon: CornerLeftUpIcon,
      isAvailable: parentId !== null && hasLevel(project.level, 'manage'),
      onClick: () => reportFailure(moveFolder(folder, null)),
    },
    {
      label: commonText.moveUp,
      icon: ArrowUpIcon,
      isAvailable: index > 0,
      onClick: () => changeFolder({ order: index - 1 }),
    },
    {
      label: commonText.moveDown,
      icon: ArrowDownIcon,
      isAvailable: index < siblings.length - 1,
      onClick: () => changeFolder({ order: index + 1 }),
    },
    {
      label: commonText.delete,
      icon: Trash2Icon,
      isDestructive: true,
      onClick: () => confirmDeletion(name, projectText.folder.deleteMessage, deleteFolder),
    },
  ];
  return (
    <ActionMenu
      name={name}
      actions={[
        ...listSharingActions(project, folder),
        {
          label: desktopText.reports.new,
          icon: FileTextIcon,
          onClick: () => void navigate(`${buildProjectPath(project.id)}/reports?folderId=${id}`),
        },
        ...(hasLevel(getWriteLevel(id), 'manage') ? managementActions : []),
      ]}
    />
  );
}
