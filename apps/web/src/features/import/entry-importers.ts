import { fetchAllPages } from '@project-documentation/api-client';
import {
  ApiError,
  findFileRefusal,
  getKindForMimeType,
  LIMITS,
  routes,
  splitFileName,
  type CreateMemoInput,
  type Memo,
  type RouteResponse,
} from '@project-documentation/domain';
import { formatISO } from 'date-fns/formatISO';
import { v4 as createId } from 'uuid';
import { api } from '../../api/session';
import { createFolderResolver } from './folder-resolver';
import { isSystemEntry, type ImportEntry } from './import-entries';
import { computeSha256, retryTransientErrors, transferFile, type TransferControls } from './transfer-file';

export type EntryImporter = (
  entry: ImportEntry,
  controls: TransferControls,
) => Promise<'imported' | 'duplicate' | 'system' | 'directory'>;

type FolderUpload = RouteResponse<typeof routes.listFolderUploads>['items'][number];

function requireAcceptableFile({ name, size }: File): void {
  const refusal = findFileRefusal({ fileName: name, sizeBytes: size });
  if (refusal) throw new ApiError(refusal, `${name} with ${size} bytes is refused`);
}

async function createFileMemo(
  file: File,
  fields: Pick<CreateMemoInput, 'folderId' | 'imported' | 'pin' | 'repairOfMemoId'>,
  signal: AbortSignal,
): Promise<string> {
  const body = {
    ...fields,
    kind: getKindForMimeType(file.type),
    title: splitFileName(file.name).baseName.slice(0, LIMITS.maxTitleLength),
    createdAt: fields.imported ? new Date(file.lastModified).toISOString() : undefined,
  };
  const idempotencyKey = createId();
  return (await retryTransientErrors(() => api.request(routes.createMemo, { body, idempotencyKey }), signal)).id;
}

/** Imports entries as new memos below `rootId`, which is null for the project's top level. */
export async function createMemoImporter(
  projectId: string,
  rootId: string | null,
  memoFields: Pick<CreateMemoInput, 'pin' | 'repairOfMemoId'>,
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

  async function fetchUploadsByHash(id: string): Promise<Map<string, FolderUpload[]>> {
    const uploads = await fetchAllPages((query) => api.request(routes.listFolderUploads, { params: { id }, query }));
    return Map.groupBy(uploads, ({ sha256 }) => sha256);
  }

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
    const file = await entry.readFile();
    requireAcceptableFile(file);

    const sha256 = await computeSha256(file, signal);
    const earlierUploads = await listEarlierUploads(folderId, sha256);
    if (startedKeys.has(folderId + sha256) || earlierUploads.some(({ state }) => state === 'done')) return 'duplicate';
    startedKeys.add(folderId + sha256);

    // A directory is an archive, whose files start as read. A single file is news for the colleagues.
    const imported = entry.directoryNames.length > 0;
    const { id, memoId } = earlierUploads[0] ?? {
      id: createId(),
      memoId: await createFileMemo(file, { ...memoFields, folderId, imported }, signal),
    };
    await transferFile(file, memoId, { id, sha256, capturedAt: formatISO(file.lastModified) }, controls);
    return 'imported';
  };
}

export function createReplacementImporter(memo: Memo, file: File): EntryImporter {
  return async (_entry, controls) => {
    requireAcceptableFile(file);
    const sha256 = await computeSha256(file, controls.signal);
    await transferFile(
      file,
      memo.id,
      { id: createId(), sha256, baseVersionId: memo.currentVersionId ?? undefined },
      controls,
    );
    return 'imported';
  };
}
