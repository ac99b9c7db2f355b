import { getKindForMimeType, normalizeText, type MemoVersion } from '@project-documentation/domain';
import { eq } from 'drizzle-orm';
import { memos, memoVersions } from '../../database/schema';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { Services } from '../../services';
import { runMemoTransaction } from '../../transactions/memo-transaction';
import { getUserForJob } from '../accounts/find-caller';
import { getWholeMemo } from '../memos/select-memos';
import { indexFileText, indexMemo } from '../search/search-index';
import { recordMemoChange } from '../sync/record-changes';
import { findVersion } from '../versions/version-rows';
import { getCaptureFields } from './capture-fields';
import { enqueuePreviewJob } from './enqueue-media-jobs';
import { inspectPhoto } from './inspect-photo';
import { inspectRecording } from './inspect-recording';
import type { MediaInfo } from './media-info';
import { isBaselineJpeg, readImageMetadata } from './open-image';
import { renderPhoto, THUMBNAIL_SIZE } from './render-image';
import { saveRenditions } from './save-renditions';

const OFFICE_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.';

async function inspectLocalFile({ taskPool }: Services, filePath: string, mimeType: string): Promise<MediaInfo> {
  const kind = getKindForMimeType(mimeType);
  if (kind === 'video' || kind === 'audio') return inspectRecording(filePath);
  const metadata = mimeType === 'image/jpeg' && (await readImageMetadata(filePath));
  if (metadata && isBaselineJpeg(metadata)) return inspectPhoto(filePath, metadata);
  return taskPool.runTask('inspectFile', { filePath, kind });
}

/** An unreadable file yields no information. A storage error is thrown, so that the job is retried. */
async function inspectVersion(services: Services, { id, fileKey, mimeType }: MemoVersion): Promise<MediaInfo> {
  const kind = getKindForMimeType(mimeType);
  if (kind === 'file' && !mimeType.startsWith(OFFICE_TYPE_PREFIX)) return {};
  return services.storage.useLocalPath(fileKey, async (filePath): Promise<MediaInfo> => {
    try {
      const info = await inspectLocalFile(services, filePath, mimeType);
      if (!info.preview) return info;
      return { ...info, thumbnail: await renderPhoto({ file: info.preview, maxSize: THUMBNAIL_SIZE }) };
    } catch (error) {
      services.logger.info({ error, versionId: id }, 'file could not be decoded');
      return kind === 'photo' ? { fields: { editRestriction: 'damaged' } } : {};
    }
  });
}

/** Adds the thumbnail, metadata and search text. This is no change by a user, so updatedAt stays. */
export async function processVersion(services: Services, { versionId }: { versionId: string }): Promise<void> {
  const version = await findVersion(services.database, versionId);
  if (version?.previewState !== 'pending') return;
  const { fileKey } = version;

  const info = await inspectVersion(services, version);
  const fields = await saveRenditions(services, version, info);
  const user = await getUserForJob(services.database, version.createdBy);

  await runMemoTransaction({ ...services, user }, version.memoId, async (transaction, memo) => {
    const { database } = transaction;
    if (memo.erased) return enqueueJob(database, 'deleteFiles', { fileKeys: [fileKey], uploadIds: [] });
    await database.update(memoVersions).set(fields).where(eq(memoVersions.id, versionId));

    const captureFields = version.number === 1 ? getCaptureFields(memo, { ...fields, position: info.position }) : {};
    if (Object.keys(captureFields).length > 0) {
      await database.update(memos).set(captureFields).where(eq(memos.id, memo.id));
      await indexMemo(database, memo, await getWholeMemo(transaction, memo.id));
    }
    if (memo.currentVersionId === versionId && (info.text || version.number > 1)) {
      await indexFileText(database, memo, normalizeText(info.text ?? ''));
    }
    if (info.thumbnail && !info.preview) await enqueuePreviewJob(database, version);
    await recordMemoChange(transaction, memo);
  });
}
