import type { MemoVersion } from '@project-documentation/domain';
import type { Services } from '../../services';
import type { MediaInfo } from './media-info';
import { computeThumbhash } from './render-image';
import { getRenditionKey } from './renditions';

export type MediaFields = MediaInfo['fields'] & Pick<MemoVersion, 'capturedAt' | 'thumbhash' | 'previewState'>;

/** The file's own time wins, unless the device reported the same minute and also knows the UTC offset. */
function selectCaptureTime(fileTime: string | null | undefined, deviceTime: string | null): string | null {
  return !fileTime || deviceTime?.startsWith(fileTime.slice(0, 16)) ? deviceTime : fileTime;
}

/** Stores the images that were made from a version's file, and returns the values for the version's row. */
export async function saveRenditions(
  { storage }: Services,
  { fileKey, capturedAt }: Pick<MemoVersion, 'fileKey' | 'capturedAt'>,
  { fields, thumbnail, preview }: MediaInfo,
): Promise<MediaFields> {
  const [thumbhash = null] = await Promise.all([
    thumbnail && computeThumbhash(thumbnail),
    thumbnail && storage.writeFile(getRenditionKey(fileKey, 'thumbnail'), thumbnail),
    preview && storage.writeFile(getRenditionKey(fileKey, 'preview'), preview),
  ]);
  return {
    ...fields,
    capturedAt: selectCaptureTime(fields?.capturedAt, capturedAt),
    thumbhash,
    previewState: thumbnail ? 'ready' : 'unavailable',
  };
}
