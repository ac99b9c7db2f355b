import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { getKindForMimeType } from '@project-documentation/domain';
import { fromByteArray, toByteArray } from 'base64-js';
import type { FileSystem, FindUnsavedCapture, SourceFile } from '../../src/adapters/files';
import type { Transport } from './fake-network';

export type Bytes = Uint8Array<ArrayBuffer>;

export interface FakeFileSystem extends FileSystem {
  freeBytes: number;
  /** Creates a temporary file, as the camera or a picker does. */
  createSourceFile: (fileName: string, mimeType: string, content: Bytes) => SourceFile;
  /** Looks among the temporary files that were never imported. */
  findUnsavedCapture: FindUnsavedCapture;
  readFile: (path: string) => Bytes;
  listPaths: () => string[];
  /** Changes the URI of every file, as an update does on iOS. */
  moveDataDirectory: () => void;
}

/** In memory. A browser passes createObjectUrl, so that it can display the files. */
export function createFakeFileSystem(
  fetch: Transport['fetch'],
  createObjectUrl?: (content: Bytes) => string,
): FakeFileSystem {
  const filesByPath = new Map<string, { content: Bytes; objectUrl: string | undefined }>();
  const sourcesByUri = new Map<string, { file: SourceFile; content: Bytes }>();
  let containerNumber = 1;
  let sourceFileCount = 0;

  const getUri = (path: string): string =>
    filesByPath.get(path)?.objectUrl ?? `file:///container-${containerNumber}/${path}`;

  function findContent(uri: string): Bytes | undefined {
    return sourcesByUri.get(uri)?.content ?? [...filesByPath].find(([path]) => getUri(path) === uri)?.[1].content;
  }

  function requireContent(uri: string): Bytes {
    const content = findContent(uri);
    if (!content) throw new Error(`no file at uri ${uri}`);
    return content;
  }

  const readFile = (path: string): Bytes => requireContent(getUri(path));
  const writeFile = (path: string, content: Bytes): void =>
    void filesByPath.set(path, { content, objectUrl: createObjectUrl?.(content) });
  const runAsync = <Result>(operation: () => Result): Promise<Result> => Promise.resolve().then(operation);

  const fileSystem: FakeFileSystem = {
    freeBytes: 32_000_000_000,
    getUri,
    getSizeBytes: (uri) => runAsync(() => findContent(uri)?.length ?? null),
    getFreeBytes: () => runAsync(() => fileSystem.freeBytes),
    importFile: (sourceUri, path) =>
      runAsync(() => {
        writeFile(path, requireContent(sourceUri));
        sourcesByUri.delete(sourceUri);
      }),
    async downloadFile({ url, headers, path }) {
      const response = await fetch(url, { headers });
      writeFile(path, new Uint8Array(await response.arrayBuffer()));
      return response.status;
    },
    computeSha256: (path) => runAsync(() => bytesToHex(sha256(readFile(path)))),
    readBase64: (path, offsetBytes, lengthBytes) =>
      runAsync(() => fromByteArray(readFile(path).subarray(offsetBytes, offsetBytes + lengthBytes))),
    writeBase64: (path, base64) => runAsync(() => writeFile(path, new Uint8Array(toByteArray(base64)))),
    listFiles: (directoryPath) =>
      runAsync(() => fileSystem.listPaths().filter((path) => path.startsWith(`${directoryPath}/`))),
    deletePath: (path) =>
      runAsync(() => {
        for (const storedPath of filesByPath.keys()) {
          if (`${storedPath}/`.startsWith(`${path}/`)) filesByPath.delete(storedPath);
        }
      }),
    createSourceFile(fileName, mimeType, content) {
      const file = { uri: `file:///temporary/${++sourceFileCount}`, fileName, mimeType };
      sourcesByUri.set(file.uri, { file, content });
      return file;
    },
    findUnsavedCapture: (kind) =>
      runAsync(
        () => [...sourcesByUri.values()].find(({ file }) => getKindForMimeType(file.mimeType) === kind)?.file ?? null,
      ),
    readFile,
    listPaths: () => [...filesByPath.keys()],
    moveDataDirectory: () => void containerNumber++,
  };
  return fileSystem;
}
