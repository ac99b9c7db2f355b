import { LIMITS } from '@project-documentation/domain';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { readFileSource, type FileSource } from './file-source';

const DECODE_TIMEOUT_SECONDS = 60;
/** Many cameras write JPEGs with harmless warnings, so only real errors fail. */
const INPUT_OPTIONS = { limitInputPixels: LIMITS.maxPreviewPixels, failOn: 'error' } as const;

// Each file is decoded once, so the operation cache would only hold memory.
sharp.cache(false);
// Images are processed side by side, so more threads per image would only add overhead.
sharp.concurrency(1);

export function readImageMetadata(file: FileSource): Promise<Metadata> {
  return sharp(file, INPUT_OPTIONS).metadata();
}

export const isHeic = (metadata: Metadata): boolean => metadata.compression === 'hevc';

/**
 * What cameras write. It is scaled down row by row on sharp's own threads, so it needs no task. Any other image may
 * need memory for all of its pixels.
 */
export const isBaselineJpeg = ({ format, isProgressive }: Metadata): boolean => format === 'jpeg' && !isProgressive;

/** Returns the upright image. */
export async function openImage(file: FileSource, metadata?: Metadata): Promise<Sharp> {
  if (!isHeic(metadata ?? (await readImageMetadata(file))))
    return sharp(file, INPUT_OPTIONS).autoOrient().timeout({ seconds: DECODE_TIMEOUT_SECONDS });
  const { default: decodeHeic } = await import('heic-decode');
  // The decoder has already applied the rotation.
  const { data, width, height } = await decodeHeic({ buffer: await readFileSource(file) });
  return sharp(data, { ...INPUT_OPTIONS, raw: { width, height, channels: 4 } });
}
