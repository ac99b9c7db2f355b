import { splitFileName } from '@project-documentation/domain';
import type { SourceFile } from '../adapters/files';

export const UNKNOWN_MIME_TYPE = 'application/octet-stream';

const MIME_TYPES_BY_EXTENSION: Record<string, string> = {
  jpg: 'image/jpeg',
  mov: 'video/quicktime',
  mp4: 'video/mp4',
  aac: 'audio/aac',
};

/** Derives the name and type of a file that the camera or the recorder wrote. */
export function describeCaptureFile(uri: string): SourceFile {
  const fileName = uri.slice(uri.lastIndexOf('/') + 1);
  return { uri, fileName, mimeType: MIME_TYPES_BY_EXTENSION[splitFileName(fileName).extension] ?? UNKNOWN_MIME_TYPE };
}
