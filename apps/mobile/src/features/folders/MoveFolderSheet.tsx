import { hasLevel, routes, type Folder, type Project } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendRequest } from '../../api/use-send-request';
import { Row, Sheet, useDialogs } from '../../ui';
import { FolderTreeList } from './FolderTreeList';

export function MoveFolderSheet({
  project,
  folder,
  onClose,
}: {
  project: Project;
  folder: Folder;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('projects');
  const sendRequest = useSendRequest();
  const { runAction } = useDialogs();

  function moveFolder(parentId: string | null): void {
    onClose();
    runAction(() => sendRequest(routes.updateFolder, { params: { id: folder.id }, body: { parentId } }));
  }

  return (
    <Sheet title={t('folder.moveTo')} isFullHeight onClose={onClose}>
      {folder.parentId !== null && hasLevel(project.level, 'manage') && (
        <Row icon="folders" color="primary" title={t('folder.topLevel')} onPress={() => moveFolder(null)} />
      )}
      <FolderTreeList
        projectId={project.id}
        currentFolderId={folder.parentId}
        canSelect={({ level, pathIds }) => hasLevel(level, 'manage') && !pathIds.includes(folder.id)}
        onSelect={({ id }) => moveFolder(id)}
      />
    </Sheet>
  );
}
