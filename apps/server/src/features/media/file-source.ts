import { readFile } from 'node:fs/promises';

/** A file's bytes, or its path. Tasks get a stored file as a path, so that the server's process never holds it. */
export type FileSource = Uint8Array | string;

export async function readFileSource(file: FileSource): Promise<Uint8Array> {
  return typeof file === 'string' ? readFile(file) : file;
}
