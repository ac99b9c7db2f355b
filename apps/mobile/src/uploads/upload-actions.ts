import { ApiError, getKindForMimeType, type CreateMemoInput } from '@project-documentation/domain';
import type { SourceFile } from '../adapters/files';
import type { Transaction } from '../database/database';
import { uploadJobs } from '../database/schema';
import type { DisplayedMemo } from '../memos/displayed-memo';
import type { ChangeOfType } from '../outbox/changes';
import { insertMemoChange } from '../outbox/enqueue-changes';
import { RESTARTED_JOB_FIELDS } from '../outbox/entry-states';
import { insertNewMemo } from '../outbox/memo-actions';
import type { AccountContext } from '../runtime/account-context';
import { stageFile, type StagedFile } from './prepare-file';
import { updateJob } from './upload-jobs';

type UploadOptions = Pick<ChangeOfType<'uploadFile'>, 'capturedAt' | 'baseVersionId'>;
type FileMemoInput = Omit<CreateMemoInput, 'kind'> & Pick<UploadOptions, 'capturedAt'>;

export async function insertUpload(
  transaction: Transaction,
  context: AccountContext,
  { memoId, file, ...options }: UploadOptions & { memoId: string; file: StagedFile },
): Promise<void> {
  const { id, fileName, mimeType, totalBytes: sizeBytes } = file;
  await transaction.insert(uploadJobs).values({ ...file, ...RESTARTED_JOB_FIELDS, memoId, bytesSent: 0 });
  const change = { type: 'uploadFile', file: { fileName, mimeType, sizeBytes }, ...options } as const;
  await insertMemoChange(transaction, context, { id, targetId: memoId, change });
}

/** Returns the id of the new memo. */
export async function insertFileMemo(
  transaction: Transaction,
  context: AccountContext,
  file: StagedFile,
  { capturedAt, ...fields }: FileMemoInput,
): Promise<string> {
  const memoId = await insertNewMemo(transaction, context, { ...fields, kind: getKindForMimeType(file.mimeType) });
  await insertUpload(transaction, context, { memoId, file, capturedAt });
  return memoId;
}

async function enqueueFile<Result>(
  context: AccountContext,
  source: SourceFile,
  insertRows: (transaction: Transaction, file: StagedFile) => Promise<Result>,
): Promise<Result> {
  const file = await stageFile(context, source);
  try {
    return await context.database.runTransaction((transaction) => insertRows(transaction, file));
  } catch (error) {
    await context.dependencies.fileSystem.deletePath(file.localUri);
    throw error;
  }
}

/** Returns the id of the new memo. From then on, the memo and its file survive the app being killed. */
export function createFileMemo(context: AccountContext, source: SourceFile, input: FileMemoInput): Promise<string> {
  return enqueueFile(context, source, (transaction, file) => insertFileMemo(transaction, context, file, input));
}

export async function replaceFile(context: AccountContext, memo: DisplayedMemo, source: SourceFile): Promise<void> {
  const baseVersion = memo.versions.at(-1);
  if (baseVersion?.signed) throw new ApiError('version_signed', `version ${baseVersion.id} is signed`);
  await enqueueFile(context, source, (transaction, file) =>
    insertUpload(transaction, context, { memoId: memo.id, file, baseVersionId: baseVersion?.id }),
  );
}

export async function retryUpload(context: AccountContext, jobId: string): Promise<void> {
  await updateJob(context, jobId, RESTARTED_JOB_FIELDS);
}
