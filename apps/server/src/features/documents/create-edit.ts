import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import {
  ApiError,
  isSignatureOperation,
  listRemainingOperations,
  type CreateEditInput,
  type EditOperation,
  type MemoVersion,
} from '@project-documentation/domain';
import { omitIdempotency, type RequestContext } from '../../request-context';
import { useTemporaryDirectory } from '../../temporary-directory';
import { runMemoTransaction } from '../../transactions/memo-transaction';
import { requireActiveProject, requireMemoLevel } from '../access/require-access';
import { computeSha256, computeStreamSha256 } from '../accounts/secrets';
import { requireStorageQuota } from '../company/storage-usage';
import { validateFormOperations } from '../forms/validate-form-operations';
import { resolveDeviceTime } from '../memos/device-time';
import { appendVersion, type NewVersion } from '../versions/append-version';
import { commitStoredFiles } from '../versions/commit-stored-files';
import { insertConflictCopy } from '../versions/insert-conflict-copy';
import { buildUniqueFileKey, findVersion } from '../versions/version-rows';
import { loadEditBase, type EditTarget } from './load-edit-base';
import { canMergeEdit, getDocumentState, type DocumentState } from './plan-edit';
import { renderDocument } from './render-document';

const MAX_ATTEMPTS = 8;

/** Rendering happens without the project's lock, so another version can arrive meanwhile. */
class ConcurrentVersionError extends ApiError {
  constructor() {
    super('service_unavailable', 'the memo changed while the edit was rendered; repeat the request');
  }
}

function completeOperation(operation: EditOperation, receivedAt: string): EditOperation {
  const id = operation.id ?? randomUUID();
  return isSignatureOperation(operation)
    ? { ...operation, id, signedAt: resolveDeviceTime(operation.signedAt, receivedAt) }
    : { ...operation, id };
}

function storeRenderedFile(
  context: RequestContext,
  target: EditTarget,
  id: string,
  state: DocumentState,
): Promise<NewVersion> {
  return useTemporaryDirectory(async (directory) => {
    const outputPath = path.join(directory, 'document');
    const file = await renderDocument(context, target, state, outputPath);
    const fileKey = buildUniqueFileKey(target.memo, id);
    await context.storage.writeFile(fileKey, createReadStream(outputPath));
    return {
      id,
      fileKey,
      ...file,
      sizeBytes: (await stat(outputPath)).size,
      sha256: await computeStreamSha256(createReadStream(outputPath)),
      signed: state.operations.some(isSignatureOperation),
      capturedAt: state.source?.capturedAt ?? null,
    };
  });
}

/** A conflict copy has its own first version, so that it outlives an erasure of the original. */
async function copySourceFile(
  { storage }: RequestContext,
  target: EditTarget,
  source: MemoVersion,
): Promise<NewVersion> {
  const { fileName, mimeType, sizeBytes, sha256, capturedAt } = source;
  const id = randomUUID();
  const fileKey = buildUniqueFileKey(target.memo, id);
  await storage.writeFile(fileKey, await storage.openFile(source.fileKey));
  return { id, fileKey, fileName, mimeType, sizeBytes, sha256, capturedAt };
}

async function applyEdit(
  context: RequestContext,
  memoId: string,
  input: Required<CreateEditInput>,
): Promise<MemoVersion> {
  const { target, seen } = await loadEditBase(context, memoId, input);
  requireActiveProject(target.access);
  const current = getDocumentState(target.versions);
  const isMerge = canMergeEdit(seen, current, input.operations) && !target.memo.deleted;
  const base = isMerge ? current : seen;
  await validateFormOperations(context, target.memo, base.operations, input.operations);

  const operations = listRemainingOperations([...base.operations, ...input.operations]);
  const file = await storeRenderedFile(context, target, input.id, { source: base.source, operations });
  const source = isMerge ? undefined : base.source && (await copySourceFile(context, target, base.source));

  return commitStoredFiles(context.storage, source ? [file.fileKey, source.fileKey] : [file.fileKey], () =>
    runMemoTransaction(context, target.memo.id, async (transaction, memo) => {
      requireMemoLevel(transaction, memo, 'edit', { allowDeleted: true });
      requireActiveProject(transaction);
      await requireStorageQuota(transaction, file.sizeBytes, context.settings.companyStorageLimitBytes);
      const hasChanged =
        memo.currentVersionId !== (target.versions.at(-1)?.id ?? null) || memo.deleted !== target.memo.deleted;
      if (hasChanged || (await findVersion(transaction.database, input.id))) throw new ConcurrentVersionError();

      if (!isMerge)
        return insertConflictCopy(transaction, memo, {
          source,
          version: { ...file, operations, sourceVersionId: source?.id ?? null },
        });
      return (
        await appendVersion(transaction, memo, {
          ...file,
          operations: input.operations,
          sourceVersionId: base.source?.id ?? null,
        })
      ).version;
    }),
  );
}

/** A repeated request is recognized by the id, which is derived from the idempotency key when it is omitted. */
export async function createEdit(
  context: RequestContext,
  memoId: string,
  input: CreateEditInput,
): Promise<MemoVersion> {
  const { user, idempotency } = context;
  const idSeed = idempotency ? `${user.id}:${memoId}:${idempotency.key}` : randomUUID();
  const id = input.id ?? computeSha256(idSeed).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  const receivedAt = context.clock.getCurrentTime().toISOString();
  const operations = input.operations.map((operation) => completeOperation(operation, receivedAt));

  for (let attemptCount = 1; ; attemptCount++) {
    const existingVersion = await findVersion(context.database, id);
    if (existingVersion?.createdBy === user.id) return existingVersion;
    if (existingVersion) throw new ApiError('id_conflict', `id ${id} belongs to another version`);
    try {
      return await applyEdit(omitIdempotency(context), memoId, { ...input, id, operations });
    } catch (error) {
      if (!(error instanceof ConcurrentVersionError) || attemptCount === MAX_ATTEMPTS) throw error;
    }
  }
}
