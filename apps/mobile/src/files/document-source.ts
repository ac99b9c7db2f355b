import { getKindForMimeType, splitFileName } from '@project-documentation/domain';
import type { FileCache, VersionReference } from './file-cache';

const WEB_IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

export type DocumentVersion = VersionReference & { mimeType: string };

export interface DocumentSource {
  path: string;
  fileName: string;
  mimeType: string;
}

/**
 * Returns the file that edits are drawn over. The preview represents a photo that cannot be downloaded now, or whose
 * format not every WebView displays.
 */
export function fetchDocumentSource(fileCache: FileCache, version: DocumentVersion): Promise<DocumentSource> {
  const { fileName, mimeType } = version;
  const fetchOriginal = async (): Promise<DocumentSource> => ({
    path: await fileCache.fetchFile(version, 'file'),
    fileName,
    mimeType,
  });
  const fetchPreview = async (): Promise<DocumentSource> => ({
    path: await fileCache.fetchFile(version, 'preview'),
    fileName: `${splitFileName(fileName).baseName}.jpg`,
    mimeType: 'image/jpeg',
  });

  if (getKindForMimeType(mimeType) !== 'photo') return fetchOriginal();
  return WEB_IMAGE_TYPES.includes(mimeType) ? fetchOriginal().catch(fetchPreview) : fetchPreview().catch(fetchOriginal);
}
