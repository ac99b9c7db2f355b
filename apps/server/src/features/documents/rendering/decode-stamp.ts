import { ApiError, type OperationOfType } from '@project-documentation/domain';
import sharp from 'sharp';

const MAX_STAMP_PIXELS = 16_000_000;
/** Fractions that a client computed can exceed the page by a rounding error. */
const EDGE_TOLERANCE = 0.001;

export function requireStampOnPage({ x, y, width, height }: OperationOfType<'signature'>): void {
  if (Math.max(x + width, y + height) <= 1 + EDGE_TOLERANCE) return;
  throw new ApiError('invalid_stamp', `x ${x} + width ${width} and y ${y} + height ${height} must be at most 1`);
}

/** Returns the image as an 8-bit PNG without interlacing, which the PDF library can embed. */
export async function decodeStamp(pngBase64: string): Promise<Uint8Array> {
  try {
    const image = sharp(Buffer.from(pngBase64, 'base64'), { limitInputPixels: MAX_STAMP_PIXELS });
    const { format } = await image.metadata();
    if (format !== 'png') throw new Error(`format is ${format}`);
    return await image.png().toBuffer();
  } catch (error) {
    throw new ApiError(
      'invalid_stamp',
      `pngBase64 is not a PNG of at most ${MAX_STAMP_PIXELS} pixels: ${String(error)}`,
    );
  }
}
