import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import type { FileSource } from './file-source';
import { openImage, readImageMetadata } from './open-image';

export const THUMBNAIL_SIZE = 400;
export const PREVIEW_SIZE = 1_600;
const THUMBHASH_INPUT_SIZE = 32;
const LOGO_SIZE = { width: 800, height: 400 };

/** Returns a JPEG within maxSize pixels, without EXIF data. */
export function encodeJpeg(image: Sharp, maxSize: number, quality = 80): Promise<Buffer> {
  return image
    .resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer();
}

export async function renderPhoto({
  file,
  maxSize,
  quality,
}: {
  file: FileSource;
  maxSize: number;
  quality?: number;
}): Promise<Uint8Array> {
  const metadata = await readImageMetadata(file);
  const image = await openImage(file, metadata);
  // Keeping an RGB colour profile is about three times as fast as converting the colours.
  return encodeJpeg(metadata.space === 'srgb' ? image.keepIccProfile() : image, maxSize, quality);
}

export async function renderLogo(file: Uint8Array): Promise<Uint8Array> {
  return (await openImage(file))
    .resize({ ...LOGO_SIZE, fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer();
}

export async function computeThumbhash(thumbnail: Uint8Array): Promise<string> {
  const { data, info } = await sharp(thumbnail, { ignoreIcc: true })
    .resize(THUMBHASH_INPUT_SIZE, THUMBHASH_INPUT_SIZE, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}
