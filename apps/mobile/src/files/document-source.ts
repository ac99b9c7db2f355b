import { getKindForMimeType, splitFileName } from '@project-documentation/domain';
import type { FileCache, VersionReference } from './file-cache';

export interface DocumentSource {
  path: string;
  fileName: string;
  mimeType: string;
}

/** Returns the file that edits are drawn over. A photo that is not on the device is represented by its preview. */
export async function fetchDocumentSource(
  fileCache: FileCache,
  version: VersionReference & { mimeType: string },
): Promise<DocumentSource> {
  const { fileName, mimeType } = version;
  if (getKindForMimeType(mimeType) !== 'photo' || (await fileCache.findFile(version, 'file'))) {
    return { path: await fileCache.fetchFile(version, 'file'), fileName, mimeType };
  }
  const path = await fileCache.fetchFile(version, 'preview');
  return { path, fileName: `${splitFileName(fileName).baseName}.jpg`, mimeType: 'image/jpeg' };
}
