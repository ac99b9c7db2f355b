import { ApiError, findFileRefusal, LIMITS, splitFileName } from '@project-documentation/domain';
import { fileTypeFromBuffer } from 'file-type';

const EXECUTABLE_TYPES = ['exe', 'elf', 'macho', 'class', 'jar', 'apk', 'dmg', 'deb', 'rpm', 'lnk'];
const STEP_FILE_SIGNATURE = 'ISO-10303-21;';

export function requireAcceptableFile(file: { fileName: string; sizeBytes: number }): void {
  const limit = LIMITS.maxFileSizeBytes;
  const detailsByCode = {
    file_empty: 'sizeBytes is 0',
    file_too_large: `sizeBytes ${file.sizeBytes} exceeds the limit of ${limit}`,
    file_type_refused: `fileName "${file.fileName}" has the extension of an executable`,
  };
  const code = findFileRefusal(file);
  if (code) throw new ApiError(code, detailsByCode[code], { parameters: code === 'file_too_large' ? { limit } : {} });
}

/** Detects the type from the first bytes of a file, and refuses executables. */
export async function detectMimeType(firstBytes: Uint8Array, fileName: string): Promise<string> {
  const header = new TextDecoder().decode(firstBytes.subarray(0, 64));
  if (header.startsWith(STEP_FILE_SIGNATURE)) return 'application/x-step';
  // A text file can begin with "MZ" too, but the header of a Windows program also holds NUL bytes.
  const isText = header.startsWith('MZ') && header.length === 64 && !header.includes('\0');
  // The detector throws when a container continues beyond firstBytes.
  const type = isText ? undefined : await fileTypeFromBuffer(firstBytes).catch(() => undefined);

  if (header.startsWith('#!/') || EXECUTABLE_TYPES.includes(type?.ext ?? '')) {
    throw new ApiError('file_type_refused', `the content of "${fileName}" is an executable`);
  }
  // Android's recorder writes audio with the same container brand as video.
  if (splitFileName(fileName).extension === 'm4a' && /^(video|audio)\/(mp4|x-m4a|3gpp)$/.test(type?.mime ?? ''))
    return 'audio/mp4';
  // 3GP is a profile of MP4, and players accept it more widely under that type.
  if (type?.mime === 'video/3gpp') return 'video/mp4';
  return type?.mime ?? 'application/octet-stream';
}
