import { Directory, File, Paths } from 'expo-file-system';
// Only the legacy API reports a download's HTTP status, reads a range, and lists and writes without blocking.
import {
  createDownloadResumable,
  FileSystemSessionType,
  getFreeDiskStorageAsync,
  readAsStringAsync,
  readDirectoryAsync,
  writeAsStringAsync,
} from 'expo-file-system/legacy';
import BlobUtil from 'react-native-blob-util';
import type { FileSystem } from '../files';
import { dataDirectory, deleteIfPresent, getAbsolutePath } from './directories';

function prepareDestination(path: string): File {
  const file = new File(dataDirectory, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const fileSystem: FileSystem = {
  getUri: (path) => Paths.join(dataDirectory, path),

  getSizeBytes(uri) {
    const file = new File(uri);
    return Promise.resolve(file.exists ? file.size : null);
  },

  // Unlike Paths.availableDiskSpace, this includes the space that iOS frees on demand.
  getFreeBytes: getFreeDiskStorageAsync,

  async importFile(sourceUri, path) {
    const source = new File(sourceUri);
    const destination = prepareDestination(path);
    if (source.uri.startsWith(Paths.cache.uri)) await source.move(destination, { overwrite: true });
    else await source.copy(destination, { overwrite: true });
  },

  async downloadFile({ url, headers, path }) {
    // A background session would wait for a connection instead of failing.
    const options = { headers, sessionType: FileSystemSessionType.FOREGROUND };
    // On Android, the plain downloadAsync never settles when the connection drops within the body.
    const download = createDownloadResumable(url, prepareDestination(path).uri, options);
    try {
      const result = await download.downloadAsync();
      if (!result) throw new Error(`the system cancelled the download of ${url}`);
      return result.status;
    } finally {
      // Only this removes the download's progress listener.
      await download.cancelAsync();
    }
  },

  computeSha256: (path) => BlobUtil.fs.hash(getAbsolutePath(new File(dataDirectory, path)), 'sha256'),

  readBase64: (path, position, length) =>
    readAsStringAsync(fileSystem.getUri(path), { encoding: 'base64', position, length }),

  writeBase64: (path, base64) => writeAsStringAsync(prepareDestination(path).uri, base64, { encoding: 'base64' }),

  async listFiles(directoryPath) {
    const directory = new Directory(dataDirectory, directoryPath);
    const names = directory.exists ? await readDirectoryAsync(directory.uri) : [];
    return names.map((name) => `${directoryPath}/${name}`);
  },

  deletePath(path) {
    const uri = fileSystem.getUri(path);
    deleteIfPresent(Paths.info(uri).isDirectory ? new Directory(uri) : new File(uri));
    return Promise.resolve();
  },
};
