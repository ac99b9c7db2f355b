import readExif from 'exif-reader';
import type { Metadata } from 'sharp';
import type { FileSource } from './file-source';
import { toValidCaptureTime, toValidPosition, type MediaInfo } from './media-info';
import { isBaselineJpeg } from './open-image';
import { PREVIEW_SIZE, renderPhoto, THUMBNAIL_SIZE } from './render-image';

function toDecimalDegrees([degrees = NaN, minutes = 0, seconds = 0]: number[] = [], reference?: string): number {
  return (degrees + minutes / 60 + seconds / 3600) * (reference === 'S' || reference === 'W' ? -1 : 1);
}

function parseExif(exifBytes: Buffer): Pick<MediaInfo, 'position'> & { capturedAt?: string } {
  try {
    const { Photo: photo, GPSInfo: gps } = readExif(exifBytes);
    // exif-reader labels the camera's local time as UTC, so it must not be converted.
    const localTime = photo?.DateTimeOriginal instanceof Date ? photo.DateTimeOriginal.toISOString().slice(0, 19) : '';
    return {
      capturedAt: toValidCaptureTime(localTime, photo?.OffsetTimeOriginal),
      position: toValidPosition(
        toDecimalDegrees(gps?.GPSLatitude, gps?.GPSLatitudeRef),
        toDecimalDegrees(gps?.GPSLongitude, gps?.GPSLongitudeRef),
      ),
    };
  } catch {
    // A photo with damaged EXIF data still gets its thumbnail.
    return {};
  }
}

export async function inspectPhoto(file: FileSource, metadata: Metadata): Promise<MediaInfo> {
  const { capturedAt, position } = metadata.exif ? parseExif(metadata.exif) : {};
  const info = { fields: { ...metadata.autoOrient, capturedAt }, position };
  return isBaselineJpeg(metadata)
    ? { ...info, thumbnail: await renderPhoto({ file, maxSize: THUMBNAIL_SIZE }) }
    : { ...info, preview: await renderPhoto({ file, maxSize: PREVIEW_SIZE }) };
}
