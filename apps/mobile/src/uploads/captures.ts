import { ApiError, splitFileName } from '@project-documentation/domain';
import { uploadTranslations } from '@project-documentation/translations/phone-uploads';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';
import { eq } from 'drizzle-orm';
import type { SourceFile } from '../adapters/files';
import { captures } from '../database/schema';
import { describeCaptureFile } from '../files/describe-capture-file';
import { requireFreeSpace } from '../files/free-space';
import { getAccountDirectory, type AccountContext } from '../runtime/account-context';
import { stageFile } from './prepare-file';
import { insertFileMemo } from './upload-actions';
import { showUploadNotification } from './upload-notifications';

const MIN_CAPTURE_BYTES = 10_000_000;

type Capture = typeof captures.$inferSelect;

export interface CaptureRequest extends Pick<Capture, 'kind'> {
  /** Called at the start and at the end, because the position may arrive in between. */
  getFields: () => Capture['fields'];
  recordFile: () => Promise<SourceFile>;
}

/** Records a file and returns the id of its memo. If the app ends before the commit, recoverCaptures saves the file. */
export async function captureMemo(
  context: AccountContext,
  { kind, getFields, recordFile }: CaptureRequest,
): Promise<string> {
  const { clock, createId, reportError } = context.dependencies;
  await requireFreeSpace(context, MIN_CAPTURE_BYTES);
  const capture = { id: createId(), kind, startTime: clock.getTime(), fields: getFields() };
  // The shutter does not wait for this commit. Transactions run in the order of their calls.
  context.database.runTransaction((transaction) => transaction.insert(captures).values(capture)).catch(reportError);

  let source: SourceFile;
  try {
    source = await recordFile();
  } catch (error) {
    // A recorder that fails, for example on a full device, leaves what it has written.
    const memoId = await recoverCapture(context, capture);
    if (memoId) return memoId;
    throw error;
  }
  return saveCapture(context, { ...capture, fields: getFields() }, source);
}

/** Saves the captures that were running when the app last ended, and tells the user the outcome. */
export async function recoverCaptures(context: AccountContext): Promise<void> {
  for (const capture of await context.database.select().from(captures).orderBy(captures.startTime)) {
    await recoverCapture(context, capture)
      .then((memoId) => showUploadNotification(context, memoId ? 'captureRecovered' : 'captureLost'))
      .catch(context.dependencies.reportError);
  }
}

/** Returns the id of the memo, or null if the capture left no file. */
async function recoverCapture(context: AccountContext, capture: Capture): Promise<string | null> {
  const { fileSystem, findUnsavedCapture } = context.dependencies;
  const uploadPaths = await fileSystem.listFiles(getAccountDirectory(context.userId, 'uploads'));
  const stagedPath = uploadPaths.find((path) => path.includes(capture.id));
  if (stagedPath) return saveCapture(context, capture, describeCaptureFile(fileSystem.getUri(stagedPath)));

  const source = await findUnsavedCapture(capture.kind, capture.startTime);
  if (!source) {
    await deleteCapture(context, capture);
    return null;
  }
  const { interruptedRecording } = uploadTranslations[context.settings.getLanguage()];
  const description = capture.kind === 'photo' ? '' : interruptedRecording;
  return saveCapture(context, { ...capture, fields: { ...capture.fields, description } }, source);
}

/** After a failure the row and the file stay for the next start, unless the file is empty. */
async function saveCapture(context: AccountContext, capture: Capture, source: SourceFile): Promise<string> {
  const { id, startTime, fields } = capture;
  const fileName = `${lightFormat(startTime, 'yyyy-MM-dd_HH-mm-ss')}.${splitFileName(source.fileName).extension}`;
  try {
    const file = await stageFile(context, { ...source, fileName }, id);
    return await context.database.runTransaction(async (transaction) => {
      await transaction.delete(captures).where(eq(captures.id, id));
      return insertFileMemo(transaction, context, file, { ...fields, capturedAt: formatISO(startTime) });
    });
  } catch (error) {
    if (error instanceof ApiError && error.code === 'file_empty') await deleteCapture(context, capture);
    throw error;
  }
}

async function deleteCapture({ database }: AccountContext, { id }: Capture): Promise<void> {
  await database.runTransaction((transaction) => transaction.delete(captures).where(eq(captures.id, id)));
}
