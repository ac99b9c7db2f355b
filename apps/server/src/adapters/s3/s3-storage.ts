import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { NotFound, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { useTemporaryDirectory } from '../../temporary-directory';
import type { ByteRange, FileStorage } from '../file-storage';

interface S3Settings {
  bucket: string;
  endpoint: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** S3 cannot append, so an upload is a series of objects, one per request, named by their zero-padded offsets. */
const getUploadPrefix = (uploadId: string): string => `uploads/${uploadId}`;

export async function createS3Storage({
  bucket: Bucket,
  endpoint,
  region,
  ...credentials
}: S3Settings): Promise<FileStorage> {
  const client = new S3({
    endpoint,
    region,
    credentials,
    forcePathStyle: true,
    // Several S3-compatible services refuse the SDK's optional checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Every running download holds a socket.
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 180_000,
      httpAgent: { maxSockets: 1_000 },
      httpsAgent: { maxSockets: 1_000 },
    },
  });
  await client.headBucket({ Bucket });

  async function putObject(Key: string, Body: Uint8Array | Readable): Promise<void> {
    await new Upload({ client, params: { Bucket, Key, Body } }).done();
  }

  async function openObject(Key: string, range?: ByteRange): Promise<Readable> {
    return (await client.getObject({ Bucket, Key, Range: range && `bytes=${range.start}-${range.end}` }))
      .Body as Readable;
  }

  async function deleteObject(Key: string): Promise<void> {
    await client.deleteObject({ Bucket, Key });
  }

  async function* listObjects(keyPrefix: string): AsyncGenerator<{ key: string; sizeBytes: number }> {
    for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix: `${keyPrefix}/` })) {
      yield* (page.Contents ?? []).map(({ Key = '', Size = 0 }) => ({ key: Key, sizeBytes: Size }));
    }
  }

  async function deleteDirectory(keyPrefix: string): Promise<void> {
    const keys: string[] = [];
    for await (const { key } of listObjects(keyPrefix)) keys.push(key);
    // Deleting from the end leaves a valid, shorter upload if this is interrupted.
    for (const key of keys.reverse()) await deleteObject(key);
  }

  async function* openUpload(uploadId: string): AsyncGenerator<Uint8Array> {
    for await (const { key } of listObjects(getUploadPrefix(uploadId))) yield* await openObject(key);
  }

  return {
    writeFile: putObject,
    readFile: async (key) => buffer(await openObject(key)),
    openFile: openObject,
    async getFileSize(Key) {
      try {
        return (await client.headObject({ Bucket, Key })).ContentLength ?? 0;
      } catch (error) {
        if (error instanceof NotFound) return null;
        throw error;
      }
    },
    useLocalPath: (key, operation) =>
      useTemporaryDirectory(async (directory) => {
        const filePath = path.join(directory, 'file');
        await writeFile(filePath, await openObject(key));
        return operation(filePath);
      }),
    deleteFile: deleteObject,
    deleteDirectory,

    async getUploadOffset(uploadId) {
      let offsetBytes = 0;
      for await (const { sizeBytes } of listObjects(getUploadPrefix(uploadId))) offsetBytes += sizeBytes;
      return offsetBytes;
    },
    appendToUpload: (uploadId, offsetBytes, chunks) =>
      putObject(`${getUploadPrefix(uploadId)}/${String(offsetBytes).padStart(12, '0')}`, Readable.from(chunks)),
    openUpload,
    async readUpload(uploadId, byteCount) {
      const chunks: Uint8Array[] = [];
      let receivedCount = 0;
      for await (const chunk of openUpload(uploadId)) {
        chunks.push(chunk);
        receivedCount += chunk.length;
        if (receivedCount >= byteCount) return Buffer.concat(chunks, byteCount);
      }
      throw new Error(`read ${receivedCount} of ${byteCount} bytes of upload ${uploadId}`);
    },
    copyUploadToFile: (uploadId, key) => putObject(key, Readable.from(openUpload(uploadId))),
    deleteUpload: (uploadId) => deleteDirectory(getUploadPrefix(uploadId)),
  };
}
