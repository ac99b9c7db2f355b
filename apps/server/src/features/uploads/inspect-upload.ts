import { ApiError } from '@project-documentation/domain';
import type { UploadRow } from '../../database/schema';
import type { Services } from '../../services';
import { computeSha256, computeStreamSha256 } from '../accounts/secrets';
import { processJpegIfQuick } from '../media/process-jpeg';
import type { NewVersion } from '../versions/append-version';
import { detectMimeType } from './file-checks';

/** Covers the photos of phones. Of a larger file, only the start is held in memory, to detect its type. */
const MAX_BUFFERED_BYTES = 16_000_000;
const DETECTION_BYTES = 256 * 1024;

/** Verifies the received bytes, and returns the version that they become. */
export async function inspectUpload(services: Services, upload: UploadRow, fileKey: string): Promise<NewVersion> {
  const { storage } = services;
  const { id, fileName, sizeBytes, capturedAt } = upload;
  const isBuffered = sizeBytes <= MAX_BUFFERED_BYTES;
  const bytes = await storage.readUpload(id, isBuffered ? sizeBytes : DETECTION_BYTES);

  const sha256 = isBuffered ? computeSha256(bytes) : await computeStreamSha256(storage.openUpload(id));
  if (sha256 !== upload.sha256)
    throw new ApiError('checksum_mismatch', `expected sha256 ${upload.sha256}, received ${sha256}`);

  const mimeType = await detectMimeType(bytes, fileName);
  const version = { id, fileKey, fileName, mimeType, sizeBytes, sha256, capturedAt };
  if (!isBuffered || mimeType !== 'image/jpeg') return version;
  return { ...version, ...(await processJpegIfQuick(services, version, bytes)) };
}
