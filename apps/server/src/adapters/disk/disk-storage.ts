import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { access, link, mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { millisecondsInDay } from 'date-fns/constants';
import type { FileStorage } from '../file-storage';

const STREAM_BUFFER_BYTES = 1024 * 1024;

async function syncPath(fileOrDirectoryPath: string): Promise<void> {
  const handle = await open(fileOrDirectoryPath, 'r');
  await handle.sync().finally(() => handle.close());
}

async function getSize(filePath: string): Promise<number | null> {
  try {
    return (await stat(filePath)).size;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

/** A killed process leaves its temporary files behind. */
async function removeOldTemporaryFiles(directory: string): Promise<void> {
  for (const name of await readdir(directory)) {
    const createdAtMs = Number(/^(\d+)-.*\.tmp$/.exec(name)?.[1]);
    if (createdAtMs < Date.now() - millisecondsInDay) await rm(path.join(directory, name), { force: true });
  }
}

export async function createDiskStorage(storageDirectory: string): Promise<FileStorage> {
  const rootDirectory = path.resolve(storageDirectory);
  const getPath = (key: string): string => path.join(rootDirectory, key);
  const getUploadPath = (uploadId: string): string => getPath(`uploads/${uploadId}`);
  await mkdir(getPath('uploads'), { recursive: true, mode: 0o700 });
  await removeOldTemporaryFiles(getPath('uploads'));

  /** Creates the file under a temporary name, flushes it, renames it, and flushes each directory above it. */
  async function publishFile(key: string, createFile: (temporaryPath: string) => Promise<void>): Promise<void> {
    const temporaryPath = getUploadPath(`${Date.now()}-${randomUUID()}.tmp`);
    try {
      await Promise.all([
        createFile(temporaryPath),
        mkdir(path.dirname(getPath(key)), { recursive: true, mode: 0o700 }),
      ]);
      await syncPath(temporaryPath);
      await rename(temporaryPath, getPath(key));
    } finally {
      // rename() leaves the source in place when both names are links to one file.
      await rm(temporaryPath, { force: true });
    }
    const segments = key.split('/');
    await Promise.all(segments.map((_, depth) => syncPath(getPath(segments.slice(0, depth).join('/')))));
  }

  return {
    writeFile: (key, content) => publishFile(key, (temporaryPath) => writeFile(temporaryPath, content)),
    readFile: (key) => readFile(getPath(key)),
    openFile: async (key, range) =>
      (await open(getPath(key))).createReadStream({ ...range, highWaterMark: STREAM_BUFFER_BYTES }),
    getFileSize: (key) => getSize(getPath(key)),
    async useLocalPath(key, operation) {
      await access(getPath(key));
      return operation(getPath(key));
    },
    deleteFile: (key) => rm(getPath(key), { force: true }),
    deleteDirectory: (keyPrefix) => rm(getPath(keyPrefix), { recursive: true, force: true }),

    getUploadOffset: async (uploadId) => (await getSize(getUploadPath(uploadId))) ?? 0,
    appendToUpload: (uploadId, _offsetBytes, chunks) =>
      pipeline(chunks, createWriteStream(getUploadPath(uploadId), { flags: 'a', highWaterMark: STREAM_BUFFER_BYTES })),
    openUpload: (uploadId) => createReadStream(getUploadPath(uploadId), { highWaterMark: STREAM_BUFFER_BYTES }),
    async readUpload(uploadId, byteCount) {
      const handle = await open(getUploadPath(uploadId));
      const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(byteCount)).finally(() => handle.close());
      if (bytesRead < byteCount) throw new Error(`read ${bytesRead} of ${byteCount} bytes of upload ${uploadId}`);
      return buffer;
    },
    copyUploadToFile: (uploadId, key) =>
      publishFile(key, (temporaryPath) => link(getUploadPath(uploadId), temporaryPath)),
    deleteUpload: (uploadId) => rm(getUploadPath(uploadId), { force: true }),
  };
}
