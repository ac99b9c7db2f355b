import type { PassThrough, Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { FileStorage } from '../../adapters/file-storage';

interface StoredFile {
  fileKey: string;
  sizeBytes: number;
  sha256: string;
}

export interface ZipEntry {
  path: string;
  content: Buffer | StoredFile;
  modifiedAt?: string;
}

/** Stored files are opened one at a time and not compressed again. yazl switches to ZIP64 where it is needed. */
export function createZipStream(storage: FileStorage, directoryPaths: string[], entries: ZipEntry[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  let currentInput: Readable | undefined;
  // An error ends the response early, so that the client cannot mistake a partial archive for a complete one.
  const abortOutput = (error: Error): void => void output.destroy(error);
  zip.on('error', abortOutput);
  output.on('close', () => currentInput?.destroy());

  async function openInput({ fileKey }: StoredFile): Promise<Readable> {
    currentInput = (await storage.openFile(fileKey)).on('error', abortOutput);
    return output.destroyed ? currentInput.destroy() : currentInput;
  }

  for (const path of directoryPaths) zip.addEmptyDirectory(path);
  for (const { path, content, modifiedAt } of entries) {
    const mtime = modifiedAt ? new Date(modifiedAt) : new Date();
    if (Buffer.isBuffer(content)) zip.addBuffer(content, path, { mtime, compress: false });
    else {
      zip.addReadStreamLazy(path, { mtime, compress: false, size: content.sizeBytes }, (callback) => {
        openInput(content).then((input) => callback(null, input), abortOutput);
      });
    }
  }
  zip.end();
  return output;
}
