import { fetchAllPages } from '@project-documentation/api-client';
import { routes, type CreateMemoInput, type Memo, type RouteResponse } from '@project-documentation/domain';
import { v4 as createId } from 'uuid';
import { api } from '../../api/session';
import { createFolderResolver } from './folder-resolver';
import { isSystemEntry, type ImportEntry } from './import-entries';
import { retryTransientErrors, transferFile, type TransferControls } from './transfer-file';
import { checkFile, uploadFirstVersion, uploadNewMemo } from './upload-memo';

export type EntryImporter = (
  entry: ImportEntry,
  controls: TransferControls,
) => Promise<'imported' | 'duplicate' | 'system' | 'directory'>;

type FolderUpload = RouteResponse<typeof routes.listFolderUploads>['items'][number];

async function fetchUploadsByHash(id: string): Promise<Map<string, FolderUpload[]>> {
  const uploads = await fetchAllPages((query) => api.request(routes.listFolderUploads, { params: { id }, query }));
  return Map.groupBy(uploads, ({ sha256 }) => sha256);
}

/** Imports entries as new memos below `rootId`, which is null for the project's top level. */
export async function createMemoImporter(
  projectId: string,
  rootId: string | null,
  memoFields: Pick<CreateMemoInput, 'repairOfMemoId'>,
  signal: AbortSignal,
): Promise<EntryImporter> {
  const { items: folders } = await api.request(routes.listFolders, { params: { id: projectId } });
  const resolveFolder = createFolderResolver(folders, (parentId, name) => {
    const idempotencyKey = createId();
    return retryTransientErrors(
      () => api.request(routes.createFolder, { body: { projectId, parentId, name }, idempotencyKey }),
      signal,
    );
  });
  const uploadsByFolderId = new Map<string, Promise<Map<string, FolderUpload[]>>>();
  const startedKeys = new Set<string>();

  async function listEarlierUploads(folderId: string, sha256: string): Promise<FolderUpload[]> {
    const pendingUploads =
      uploadsByFolderId.get(folderId) ?? retryTransientErrors(() => fetchUploadsByHash(folderId), signal);
    uploadsByFolderId.set(folderId, pendingUploads);
    return (await pendingUploads).get(sha256) ?? [];
  }

  return async (entry, controls) => {
    if (isSystemEntry(entry)) return 'system';
    const folderId = await resolveFolder(rootId, entry.directoryNames);
    if (!entry.readFile) return 'directory';
    if (!folderId) throw new Error(`rootId is required for ${entry.fileName}, which is in no directory`);
    const checkedFile = await checkFile(await entry.readFile(), signal);

    const key = folderId + checkedFile.sha256;
    const earlierUploads = await listEarlierUploads(folderId, checkedFile.sha256);
    if (startedKeys.has(key) || earlierUploads.some(({ state }) => state === 'done')) return 'duplicate';
    startedKeys.add(key);

    // A directory is an archive, whose files start as read. A single file is news for the colleagues.
    const imported = entry.directoryNames.length > 0;
    if (earlierUploads[0]) await uploadFirstVersion(checkedFile, earlierUploads[0], controls);
    else await uploadNewMemo(checkedFile, { ...memoFields, folderId, imported }, controls);
    return 'imported';
  };
}

export function createReplacementImporter(memo: Memo, file: File): EntryImporter {
  return async (_entry, controls) => {
    const { sha256 } = await checkFile(file, controls.signal);
    const baseVersionId = memo.currentVersionId ?? undefined;
    await transferFile(file, memo.id, { id: createId(), sha256, baseVersionId }, controls);
    return 'imported';
  };
}
