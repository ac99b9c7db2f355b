import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getKindForMimeType, type MemoVersion } from '@project-documentation/domain';
import type { Services } from '../../services';
import { openImage, readImageMetadata } from '../media/open-image';
import { encodeJpeg, THUMBNAIL_SIZE } from '../media/render-image';
import { ensurePreview, getRenditionKey } from '../media/renditions';

export const IMAGE_CONCURRENCY = 2;
const PRINT_JPEG_QUALITY = 72;

/** An image in a temporary file, so that a long report does not hold all of its images in memory twice. */
export interface PrintImage {
  path: string;
  width: number;
  height: number;
  caption?: string;
}

export async function writePrintImage(directory: string, bytes: Uint8Array): Promise<PrintImage> {
  const { width, height, format } = await readImageMetadata(bytes);
  const imagePath = path.join(directory, `${randomUUID()}.${format}`);
  await writeFile(imagePath, bytes);
  return { path: imagePath, width, height };
}

async function findImageKey(
  services: Services,
  { fileKey, mimeType, previewState }: MemoVersion,
  maxSize: number,
): Promise<string | undefined> {
  if (previewState === 'ready')
    return maxSize <= THUMBNAIL_SIZE ? getRenditionKey(fileKey, 'thumbnail') : ensurePreview(services, fileKey);
  // A photo that was uploaded a moment ago can be used before its job has run, unless it is undecodable.
  const isNewPhoto = previewState === 'pending' && getKindForMimeType(mimeType) === 'photo';
  return isNewPhoto ? ensurePreview(services, fileKey).catch(() => undefined) : undefined;
}

/** Returns undefined for a version without a picture. The colours are converted to sRGB, which documents assume. */
export async function writePreviewImage(
  services: Services,
  directory: string,
  version: MemoVersion | undefined,
  maxSize: number,
): Promise<PrintImage | undefined> {
  const key = version && (await findImageKey(services, version, maxSize));
  if (!key) return undefined;
  return writePrintImage(
    directory,
    await encodeJpeg(await openImage(await services.storage.readFile(key)), maxSize, PRINT_JPEG_QUALITY),
  );
}
