import { getKindForMimeType } from '@project-documentation/domain';
import { Directory, File, Paths } from 'expo-file-system';
import { convertAdtsToMp4 } from '../../files/convert-adts-to-mp4';
import { describeCaptureFile } from '../../files/describe-capture-file';
import type { FindUnsavedCapture, SourceFile } from '../files';

/** Where expo-camera, expo-audio on iOS, and expo-audio on Android write, below the cache directory. */
const CAPTURE_DIRECTORY_NAMES = ['Camera', 'ExpoAudio', 'Audio'];

/** A smaller file holds at most a header or a fraction of a second. */
const MIN_CONTENT_BYTES = 4_000;
const FILE_TIME_PRECISION_MS = 1_000;

/**
 * Audio is recorded as ADTS, which stays readable when the process dies. It is stored as MP4, because Android's player
 * finds no duration in ADTS and cannot seek. If the conversion fails, the recording is stored as it is.
 */
export async function finishCaptureFile(uri: string): Promise<SourceFile> {
  if (!uri.endsWith('.aac')) return describeCaptureFile(uri);
  try {
    const recording = new File(uri);
    // The output enters the recording's directory only when it is complete.
    const output = new File(Paths.cache, 'converted-audio');
    output.write(convertAdtsToMp4(await recording.bytes()));
    await output.move(new File(uri.replace(/aac$/, 'm4a')), { overwrite: true });
    recording.delete();
    return describeCaptureFile(output.uri);
  } catch {
    return describeCaptureFile(uri);
  }
}

const getModificationTime = (file: File): number => file.lastModified ?? 0;

export const findUnsavedCapture: FindUnsavedCapture = async (kind, startTime) => {
  const [file] = CAPTURE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
    .flatMap((directory) => (directory.exists ? directory.list() : []))
    .filter((entry) => entry instanceof File)
    .filter(({ uri }) => getKindForMimeType(describeCaptureFile(uri).mimeType) === kind)
    .filter((entry) => entry.size >= MIN_CONTENT_BYTES)
    .filter((entry) => getModificationTime(entry) >= startTime - FILE_TIME_PRECISION_MS)
    .sort((first, second) => getModificationTime(first) - getModificationTime(second));
  return file ? finishCaptureFile(file.uri) : null;
};
