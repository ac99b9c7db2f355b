import { getKindForMimeType, normalizeText, type MemoVersion } from '@project-documentation/domain';
import { eq } from 'drizzle-orm';
import { memos, memoVersions, type MemoRow } from '../../database/schema';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { Services } from '../../services';
import { runMemoTransaction } from '../../transactions/memo-transaction';
import { getUserForJob } from '../accounts/find-caller';
import { getWholeMemo } from '../memos/select-memos';
import { indexFileText, indexMemo } from '../search/search-index';
import { recordMemoChange } from '../sync/record-changes';
import { findVersion } from '../versions/version-rows';
import { MAX_FILE_TEXT_LENGTH } from './extract-office-text';
import { inspectPhoto } from './inspect-photo';
import { inspectRecording } from './inspect-recording';
import type { MediaInfo } from './media-info';
import { computeThumbhash, renderPhoto, THUMBNAIL_SIZE } from './render-image';
import { getRenditionKey } from './renditions';

/** The thumbnails of a series of photos come first. A preview that is requested earlier is rendered on demand. */
const PREVIEW_JOB_OPTIONS = { delaySeconds: 30, priority: 20 };

/** An unreadable file yields no information. A storage error is thrown, so that the job is retried. */
async function inspectFile(services: Services, { id, fileKey, mimeType }: MemoVersion): Promise<MediaInfo> {
  const { storage, taskPool, logger } = services;
  async function completeInfo(pendingInfo: Promise<MediaInfo>): Promise<MediaInfo> {
    try {
      const info = await pendingInfo;
      return info.preview
        ? { ...info, thumbnail: await renderPhoto({ file: info.preview, maxSize: THUMBNAIL_SIZE }) }
        : info;
    } catch (error) {
      logger.info({ error, versionId: id }, 'file could not be decoded');
      return kind === 'photo' ? { fields: { editRestriction: 'damaged' } } : {};
    }
  }

  const kind = getKindForMimeType(mimeType);
  if (kind === 'video' || kind === 'audio')
    return storage.useLocalPath(fileKey, (path) => completeInfo(inspectRecording(path)));
  if (kind === 'photo') return completeInfo(inspectPhoto(services, await storage.readFile(fileKey)));
  if (kind === 'pdf') return completeInfo(taskPool.runTask('inspectPdf', await storage.readFile(fileKey)));
  if (!mimeType.startsWith('application/vnd.openxmlformats-officedocument.')) return {};
  return completeInfo(
    taskPool.runTask('extractOfficeText', await storage.readFile(fileKey)).then((text) => ({ text })),
  );
}

/** The file's own time wins, unless the device reported the same minute and also knows the UTC offset. */
function selectCaptureTime(fileTime: string | null | undefined, deviceTime: string | null): string | null {
  return !fileTime || deviceTime?.startsWith(fileTime.slice(0, 16)) ? deviceTime : fileTime;
}

/** A memo takes its date and, unless it has one, its position from its first file. */
function getCaptureFields(memo: MemoRow, capturedAt: string | null, { position }: MediaInfo): Partial<MemoRow> {
  const captureDate = capturedAt?.slice(0, 10) ?? memo.captureDate;
  return { ...(captureDate !== memo.captureDate && { captureDate }), ...(memo.lat === null && position) };
}

/** Adds the thumbnail, metadata and search text. This is no change by a user, so updatedAt stays. */
export async function processVersion(services: Services, { versionId }: { versionId: string }): Promise<void> {
  const version = await findVersion(services.database, versionId);
  if (version?.previewState !== 'pending') return;
  const { fileKey } = version;

  const info = await inspectFile(services, version);
  const [user, thumbhash] = await Promise.all([
    getUserForJob(services.database, version.createdBy),
    info.thumbnail && computeThumbhash(info.thumbnail),
    info.thumbnail && services.storage.writeFile(getRenditionKey(fileKey, 'thumbnail'), info.thumbnail),
    info.preview && services.storage.writeFile(getRenditionKey(fileKey, 'preview'), info.preview),
  ]);
  const capturedAt = selectCaptureTime(info.fields?.capturedAt, version.capturedAt);
  const previewState = info.thumbnail ? 'ready' : 'unavailable';

  await runMemoTransaction({ ...services, user }, version.memoId, async (transaction, memo) => {
    const { database } = transaction;
    if (memo.erased) return enqueueJob(database, 'deleteFiles', { fileKeys: [fileKey], uploadIds: [] });
    await database
      .update(memoVersions)
      .set({ ...info.fields, capturedAt, thumbhash, previewState })
      .where(eq(memoVersions.id, versionId));

    const captureFields = version.number === 1 ? getCaptureFields(memo, capturedAt, info) : {};
    if (Object.keys(captureFields).length > 0) {
      await database.update(memos).set(captureFields).where(eq(memos.id, memo.id));
      await indexMemo(database, memo, await getWholeMemo(transaction, memo.id));
    }
    if (memo.currentVersionId === versionId && (info.text || version.number > 1)) {
      await indexFileText(database, memo, normalizeText(info.text?.slice(0, MAX_FILE_TEXT_LENGTH) ?? ''));
    }
    if (info.thumbnail && !info.preview) await enqueueJob(database, 'renderPreview', { fileKey }, PREVIEW_JOB_OPTIONS);
    await recordMemoChange(transaction, memo);
  });
}
