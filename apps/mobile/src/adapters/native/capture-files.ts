import { getKindForMimeType } from '@project-documentation/domain';
import { Directory, File, Paths } from 'expo-file-system';
import { describeCaptureFile } from '../../files/describe-capture-file';
import type { FindUnsavedCapture } from '../files';

/** Where expo-camera, expo-audio on iOS, and expo-audio on Android write, below the cache directory. */
const CAPTURE_DIRECTORY_NAMES = ['Camera', 'ExpoAudio', 'Audio'];

/** A smaller file holds at most a header or a fraction of a second. */
const MIN_CONTENT_BYTES = 4_000;
const FILE_TIME_PRECISION_MS = 1_000;

const getModificationTime = (file: File): number => file.lastModified ?? 0;

export const findUnsavedCapture: FindUnsavedCapture = (kind, startTime) => {
  const [file] = CAPTURE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
    .flatMap((directory) => (directory.exists ? directory.list() : []))
    .filter((entry) => entry instanceof File)
    .filter(({ uri }) => getKindForMimeType(describeCaptureFile(uri).mimeType) === kind)
    .filter((entry) => entry.size >= MIN_CONTENT_BYTES)
    .filter((entry) => getModificationTime(entry) >= startTime - FILE_TIME_PRECISION_MS)
    .sort((first, second) => getModificationTime(first) - getModificationTime(second));
  return Promise.resolve(file ? describeCaptureFile(file.uri) : null);
};
