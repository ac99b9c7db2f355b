import { randomUUID } from 'node:crypto';
import type { CreateMemoInput, Memo } from '@project-documentation/domain';
import type { RequestContext } from '../../request-context';
import { getFolderAccess } from '../access/project-access';
import { requireFolderLevel } from '../access/require-access';
import { computeSha256 } from '../accounts/secrets';
import { requireStorageQuota } from '../company/storage-usage';
import { runFolderTransaction } from '../folders/folder-transaction';
import { insertMemo } from '../memos/create-memo';
import { appendVersion } from '../versions/append-version';
import { commitStoredFiles } from '../versions/commit-stored-files';
import { buildFileKey } from '../versions/version-rows';
import { detectMimeType, requireAcceptableFile } from './file-checks';

/** Creates a memo and its first version in one transaction, for a file that is already in memory. */
export async function createMemoWithFile(
  context: RequestContext,
  input: Omit<CreateMemoInput, 'id' | 'kind'>,
  { fileName, content }: { fileName: string; content: Uint8Array },
): Promise<Memo> {
  const { database, storage, user, settings } = context;
  const { access, folder } = await getFolderAccess(database, user, input.folderId);
  requireFolderLevel(access, folder, 'edit');
  requireAcceptableFile({ fileName, sizeBytes: content.length });

  const [memoId, versionId] = [randomUUID(), randomUUID()];
  const fileKey = buildFileKey({ ...folder, id: memoId }, versionId);
  const version = {
    id: versionId,
    fileKey,
    fileName,
    mimeType: await detectMimeType(content, fileName),
    sizeBytes: content.length,
    sha256: computeSha256(content),
  };
  await storage.writeFile(fileKey, content);

  const memo = await commitStoredFiles(storage, [fileKey], () =>
    runFolderTransaction(context, { folderId: folder.id, level: 'edit' }, async (transaction, lockedFolder) => {
      await requireStorageQuota(transaction, content.length, settings.companyStorageLimitBytes);
      const { row } = await insertMemo(transaction, lockedFolder, { ...input, id: memoId, kind: 'file' });
      return (await appendVersion(transaction, row, version)).memo;
    }),
  );
  const isReplayedResult = memo.id !== memoId;
  if (isReplayedResult) await storage.deleteFile(fileKey);
  return memo;
}
