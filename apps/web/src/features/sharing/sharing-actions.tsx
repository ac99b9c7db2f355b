import { hasLevel, type Folder, type Project } from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import { FolderArchiveIcon, Share2Icon, UsersIcon } from 'lucide-react';
import { accessText, desktopText } from '../../i18n/texts';
import type { MenuAction } from '../../ui/ActionMenu';
import { openDialog } from '../../ui/dialogs';
import { buildTarget } from '../projects/project-data';
import { AccessDialog } from './AccessDialog';
import { ExportDialog } from './ExportDialog';
import { ShareLinksDialog } from './ShareLinksDialog';

export function openShareDialog(project: Project, folder?: Folder): void {
  openDialog(
    formatMessage(accessText.share.titleFor, { name: (folder ?? project).name }),
    <ShareLinksDialog target={buildTarget(project, folder)} />,
    'lg',
  );
}

export function openAccessDialog(project: Project, folder?: Folder): void {
  openDialog(
    formatMessage(accessText.titleFor, { name: (folder ?? project).name }),
    <AccessDialog target={buildTarget(project, folder)} />,
    'lg',
  );
}

/** The actions that a project and a folder have in common. They also work in an archived project. */
export function listSharingActions(project: Project, folder?: Folder): MenuAction[] {
  const isAvailable = hasLevel((folder ?? project).level, 'manage');
  return [
    { label: accessText.title, icon: UsersIcon, isAvailable, onClick: () => openAccessDialog(project, folder) },
    { label: accessText.share.title, icon: Share2Icon, isAvailable, onClick: () => openShareDialog(project, folder) },
    {
      label: desktopText.export.title,
      icon: FolderArchiveIcon,
      onClick: () => openDialog(desktopText.export.title, <ExportDialog project={project} folder={folder} />),
    },
  ];
}
