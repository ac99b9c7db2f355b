import { routes, type Folder, type UpdateFolderInput } from '@project-documentation/domain';
import { sendChange } from '../../api/invalidation';
import { projectText } from '../../i18n/texts';
import { promptForName } from '../../ui/dialogs';

export function updateFolder(id: string, body: UpdateFolderInput): Promise<Folder> {
  return sendChange(routes.updateFolder, { params: { id }, body });
}

export function promptForFolder(projectId: string, parentId?: string): void {
  promptForName(projectText.folder.new, '', (name) =>
    sendChange(routes.createFolder, { body: { projectId, parentId, name } }),
  );
}
