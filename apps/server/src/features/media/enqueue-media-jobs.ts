import { getKindForMimeType, type MemoVersion } from '@project-documentation/domain';
import type { Database } from '../../database/database';
import { enqueueJob } from '../../jobs/enqueue-job';

/** Thumbnails of a large import wait behind those of files that were just recorded. */
const IMPORT_PRIORITY = 10;
/** The thumbnails of a series of photos come first. A preview that is requested earlier is rendered on demand. */
const PREVIEW_OPTIONS = { delaySeconds: 30, priority: 20 };

export function enqueueProcessingJob(database: Database, version: MemoVersion, isImport: boolean): Promise<void> {
  const needsFfmpeg = ['video', 'audio'].includes(getKindForMimeType(version.mimeType));
  return enqueueJob(
    database,
    needsFfmpeg ? 'processRecording' : 'processFile',
    { versionId: version.id },
    { priority: isImport ? IMPORT_PRIORITY : 0 },
  );
}

export function enqueuePreviewJob(database: Database, { fileKey }: MemoVersion): Promise<void> {
  return enqueueJob(database, 'renderPreview', { fileKey }, PREVIEW_OPTIONS);
}
