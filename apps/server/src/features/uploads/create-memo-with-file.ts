import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import type { CreateMemoInput, Memo, MemoVersion } from '@project-documentation/domain';
import type { RequestContext } from '../../request-context';
import { getFolderAccess } from '../access/project-access';
import { requireFolderLevel } from '../access/require-access';
import { computeStreamSha256 } from '../accounts/secrets';
import { requireStorageQuota } from '../company/storage-usage';
import { runFolderTransaction } from '../folders/folder-transaction';
import { insertMemo } from '../memos/create-memo';
import { appendVersion } from '../versions/append-version';
import { commitStoredFiles } from '../versions/commit-stored-files';
import { buildFileKey } from '../versions/version-rows';
import { requireAcceptableFile } from './file-checks';

interface AvailableFile extends Pick<MemoVersion, 'fileName' | 'mimeType' | 'sizeBytes'> {
  openContent: () => Promise<Readable> | Readable;
}

/** Creates a memo and its first version in one transaction, for a file that the server already has. */
export async function createMemoWithFile(
  context: RequestContext,
  input: Omit<CreateMemoInput, 'id' | 'kind'>,
  { openContent, ...file }: AvailableFile,
): Promise<Memo> {
  const { database, storage, user, settings } = context;
  const { access, folder } = await getFolderAccess(database, user, input.folderId);
  requireFolderLevel(access, folder, 'edit');
  requireAcceptableFile(file);

  const [memoId, versionId] = [randomUUID(), randomUUID()];
  const fileKey = buildFileKey({ ...folder, id: memoId }, versionId);
  const version = { ...file, id: versionId, fileKey, sha256: await computeStreamSha256(await openContent()) };
  await storage.writeFile(fileKey, await openContent());

  const memo = await commitStoredFiles(storage, [fileKey], () =>
    runFolderTransaction(context, { folderId: folder.id, level: 'edit' }, async (transaction, lockedFolder) => {
      await requireStorageQuota(transaction, file.sizeBytes, settings.companyStorageLimitBytes);
      const { row } = await insertMemo(transaction, lockedFolder, { ...input, id: memoId, kind: 'file' });
      return (await appendVersion(transaction, row, version)).memo;
    }),
  );
  const isReplayedResult = memo.id !== memoId;
  if (isReplayedResult) await storage.deleteFile(fileKey);
  return memo;
}
