import { LIMITS } from '../limits';
import type { MemoKind } from '../schemas/memos';
import { splitFileName } from './text';

const EXECUTABLE_EXTENSIONS = new Set(
  'apk app bat cmd com cpl dll dmg exe hta ipa jar js jse lnk msi pif ps1 scr sh vbe vbs wsf'.split(' '),
);

const PHOTO_MIME_TYPES = new Set(
  ['jpeg', 'png', 'apng', 'webp', 'heic', 'heif', 'avif', 'gif', 'tiff'].map((type) => `image/${type}`),
);

export type FileRefusal = 'file_empty' | 'file_too_large' | 'file_type_refused';

/** The checks that need no content. The server also detects executables from the content. */
export function findFileRefusal(file: { fileName: string; sizeBytes: number }): FileRefusal | null {
  if (file.sizeBytes === 0) return 'file_empty';
  if (file.sizeBytes > LIMITS.maxFileSizeBytes) return 'file_too_large';
  return EXECUTABLE_EXTENSIONS.has(splitFileName(file.fileName).extension) ? 'file_type_refused' : null;
}

export function getKindForMimeType(mimeType: string): Extract<MemoKind, 'photo' | 'video' | 'audio' | 'pdf' | 'file'> {
  if (PHOTO_MIME_TYPES.has(mimeType)) return 'photo';
  if (mimeType.startsWith('video/')) return 'video';
  if (mimeType.startsWith('audio/')) return 'audio';
  return mimeType === 'application/pdf' ? 'pdf' : 'file';
}

/** Whether a new memo stays hidden from other users until its first upload is done. */
export function requiresUpload(memo: { kind: MemoKind; formTemplateVersionId?: string | null }): boolean {
  return memo.kind !== 'note' && memo.kind !== 'checklist' && !memo.formTemplateVersionId;
}
