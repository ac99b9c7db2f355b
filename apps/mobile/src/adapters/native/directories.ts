import { Directory, Paths, type File } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/** Holds the databases, unsent files and downloads. Unlike the cache directory, the system never clears it. */
export const dataDirectory = new Directory(Paths.document, 'data');

/** Holds the named copy of the file that was last offered to other apps. */
export const exportDirectory = new Directory(Paths.cache, 'export');

export function getAbsolutePath({ uri }: File | Directory): string {
  return decodeURIComponent(new URL(uri).pathname);
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export async function prepareDirectories(): Promise<void> {
  dataDirectory.create({ intermediates: true, idempotent: true });
  deleteIfPresent(exportDirectory);
  // On Android, allowBackup is off for the whole app.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(getAbsolutePath(dataDirectory));
}
