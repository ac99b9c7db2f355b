import { LIMITS } from '@project-documentation/domain';
import sharp, { type Metadata, type Sharp } from 'sharp';

const DECODE_TIMEOUT_SECONDS = 60;
/** Many cameras write JPEGs with harmless warnings, so only real errors fail. */
const INPUT_OPTIONS = { limitInputPixels: LIMITS.maxPreviewPixels, failOn: 'error' } as const;

// Each file is decoded once, so the operation cache would only hold memory.
sharp.cache(false);

export function readImageMetadata(file: Uint8Array): Promise<Metadata> {
  return sharp(file, INPUT_OPTIONS).metadata();
}

export const isHeic = (metadata: Metadata): boolean => metadata.compression === 'hevc';

/** Returns the upright image. Decoding HEIC blocks the calling thread, so do that in a task. */
export async function openImage(file: Uint8Array): Promise<Sharp> {
  if (!isHeic(await readImageMetadata(file)))
    return sharp(file, INPUT_OPTIONS).autoOrient().timeout({ seconds: DECODE_TIMEOUT_SECONDS });
  const { default: decodeHeic } = await import('heic-decode');
  // The decoder has already applied the rotation.
  const { data, width, height } = await decodeHeic({ buffer: file });
  return sharp(data, { ...INPUT_OPTIONS, raw: { width, height, channels: 4 } });
}
