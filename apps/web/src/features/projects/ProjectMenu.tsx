import { hasLevel, isManagerOrAdmin, routes, type Project } from '@project-documentation/domain';
import { ArchiveIcon, ArchiveRestoreIcon, FolderTreeIcon, PencilIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { useCompany } from '../../api/use-company';
import { adminText, commonText, desktopText, projectText } from '../../i18n/texts';
import { ActionMenu, type MenuAction } from '../../ui/ActionMenu';
import { confirmAction, openDialog, promptForName } from '../../ui/dialogs';
import { reportFailure, showSuccess } from '../../ui/feedback';
import { listSharingActions } from '../sharing/sharing-actions';
import { ProjectForm } from './ProjectForm';

export function ProjectMenu({ project }: { project: Project }): ReactNode {
  const { currentUser } = useCompany();
  const params = { id: project.id };
  const canManage = hasLevel(project.level, 'manage');
  const isActive = project.status === 'active';

  const saveAsTemplate = (name: string): Promise<void> =>
    sendChange(routes.createTemplateFromProject, { params, body: { name } }).then(() => showSuccess(commonText.saved));
  const confirmArchiving = (): void =>
    confirmAction({
      title: desktopText.archive,
      message: desktopText.archiveMessage,
      tone: 'primary',
      onConfirm: () => sendChange(routes.archiveProject, { params }),
    });

  const actions: MenuAction[] = [
    {
      label: projectText.project.edit,
      icon: PencilIcon,
      isAvailable: canManage && isActive,
      onClick: () => openDialog(projectText.project.edit, <ProjectForm project={project} />),
    },
    ...listSharingActions(project),
    {
      label: adminText.templates.saveProject,
      icon: FolderTreeIcon,
      isAvailable: canManage && isManagerOrAdmin(currentUser.role),
      onClick: () => promptForName(adminText.templates.saveProject, project.name, saveAsTemplate),
    },
    { label: desktopText.archive, icon: ArchiveIcon, isAvailable: canManage && isActive, onClick: confirmArchiving },
    {
      label: desktopText.restoreProject,
      icon: ArchiveRestoreIcon,
      isAvailable: canManage && !isActive,
      onClick: () => reportFailure(sendChange(routes.restoreProject, { params })),
    },
  ];
  return <ActionMenu name={project.name} actions={actions} />;
}
