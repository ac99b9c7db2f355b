import type { Readable } from 'node:stream';

/** Both offsets are inclusive, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface FileStorage {
  /** Resolves when the file is durable. Readers never see a partial file. */
  writeFile(key: string, content: Uint8Array | Readable): Promise<void>;
  readFile(key: string): Promise<Buffer>;
  openFile(key: string, range?: ByteRange): Promise<Readable>;
  /** Returns null when the file does not exist. */
  getFileSize(key: string): Promise<number | null>;
  /** For programs that need a path. The path is valid until the operation settles. Throws if the file is missing. */
  useLocalPath<Result>(key: string, operation: (path: string) => Promise<Result>): Promise<Result>;
  deleteFile(key: string): Promise<void>;
  deleteDirectory(keyPrefix: string): Promise<void>;

  getUploadOffset(uploadId: string): Promise<number>;
  /** The caller holds the upload's lock, and offsetBytes is its current offset. */
  appendToUpload(uploadId: string, offsetBytes: number, chunks: AsyncIterable<Uint8Array>): Promise<void>;
  openUpload(uploadId: string): AsyncIterable<Uint8Array>;
  /** Returns the first byteCount bytes, which the upload must have. */
  readUpload(uploadId: string, byteCount: number): Promise<Buffer>;
  /** Makes the upload's bytes a durable file. The upload remains, so that an interrupted completion can be repeated. */
  copyUploadToFile(uploadId: string, key: string): Promise<void>;
  deleteUpload(uploadId: string): Promise<void>;
}
