import { routes, type Folder, type UpdateFolderInput } from '@project-documentation/domain';
import { sendChange } from '../../api/invalidation';
import { formatCount } from '../../i18n/language';
import { projectText } from '../../i18n/texts';
import { promptForName } from '../../ui/dialogs';
import { showUndo } from '../../ui/feedback';

export function updateFolder(id: string, body: UpdateFolderInput): Promise<Folder> {
  return sendChange(routes.updateFolder, { params: { id }, body });
}

/** A null `parent` is the project's top level. */
export async function moveFolder({ id, parentId, order }: Folder, parent: Folder | null): Promise<void> {
  await updateFolder(id, { parentId: parent?.id ?? null });
  const name = parent?.name ?? projectText.folder.topLevel;
  showUndo(formatCount(projectText.selection, 'moved', 1, { name }), () => updateFolder(id, { parentId, order }));
}

export function promptForFolder(projectId: string, parentId?: string): void {
  promptForName(projectText.folder.new, '', (name) =>
    sendChange(routes.createFolder, { body: { projectId, parentId, name } }),
  );
}
