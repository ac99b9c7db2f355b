// `npm test` runs these tests on a disk, and `npm run test:s3` runs them on an S3 endpoint.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { routes } from '@project-documentation/domain';
import { expect, it } from 'vitest';
import {
  buildIdParams,
  createCompany,
  createJpeg,
  createMemo,
  createVideo,
  fetchMemo,
  generateBytes,
  sendBytes,
  startOwnServer,
  startUpload,
  uploadMemo,
} from '.';
import { createDiskStorage } from '../src/adapters/disk/disk-storage';
import { createTestDirectory } from './test-directory';

async function createStorage() {
  const {
    TEST_S3_ENDPOINT: endpoint,
    S3_ACCESS_KEY_ID: accessKeyId = 'test',
    S3_SECRET_ACCESS_KEY: secretAccessKey = 'test',
  } = process.env;
  if (!endpoint) return createDiskStorage(await createTestDirectory());

  const [{ S3 }, { createS3Storage }] = await Promise.all([
    import('@aws-sdk/client-s3'),
    import('../src/adapters/s3/s3-storage'),
  ]);
  const settings = {
    bucket: 'project-documentation-test',
    endpoint,
    region: 'us-east-1',
    accessKeyId,
    secretAccessKey,
  };
  const client = new S3({ ...settings, forcePathStyle: true, credentials: { accessKeyId, secretAccessKey } });
  await client.headBucket({ Bucket: settings.bucket }).catch(() => client.createBucket({ Bucket: settings.bucket }));
  return createS3Storage(settings);
}

async function createStoredFile() {
  const storage = await createStorage();
  const prefix = randomUUID();
  await storage.writeFile(`${prefix}/a/b`, Readable.from([Buffer.from('con'), Buffer.from('tent')]));
  return { storage, prefix, key: `${prefix}/a/b` };
}

it('reads a byte range', async () => {
  const { storage, key } = await createStoredFile();

  expect(await text(await storage.openFile(key, { start: 1, end: 3 }))).toBe('ont');
});

it('offers a file under a local path', async () => {
  const { storage, key } = await createStoredFile();

  expect(await storage.useLocalPath(key, (path) => readFile(path, 'utf8'))).toBe('content');
});

it('has no file after its directory is deleted', async () => {
  const { storage, prefix, key } = await createStoredFile();

  await storage.deleteDirectory(prefix);

  expect(await storage.getFileSize(key)).toBeNull();
});

it('leaves no file when its source fails', async () => {
  const storage = await createStorage();
  const key = randomUUID();
  async function* generateChunks() {
    yield Buffer.from('partial');
    throw new Error('read error');
  }

  await expect(storage.writeFile(key, Readable.from(generateChunks()))).rejects.toThrow('read error');

  expect(await storage.getFileSize(key)).toBeNull();
});

it('stores an upload that arrives in parts of 0, 6 and 5 MB', async () => {
  const { url } = await startOwnServer({ storage: await createStorage() });
  const { admin, folder } = await createCompany(url);
  const content = generateBytes(11_000_000);
  const upload = await startUpload(admin, await createMemo(admin, folder, { kind: 'file' }), content);

  for (const [start, end] of [
    [0, 0],
    [0, 6_000_000],
    [6_000_000, 11_000_000],
  ])
    await sendBytes(upload, content.subarray(start, end), start);

  expect((await admin.downloadFile(routes.getVersionFile, buildIdParams(upload))).equals(content)).toBe(true);
});

it.each([
  ['photo', createJpeg],
  ['video', createVideo],
])('serves the preview of a %s', async (_kind, createContent) => {
  const { url } = await startOwnServer({ storage: await createStorage() });
  const { admin, folder } = await createCompany(url);
  const memo = await uploadMemo(admin, folder, await createContent());
  await expect.poll(async () => (await fetchMemo(admin, memo)).versions[0].previewState).toBe('ready');

  expect((await admin.downloadFile(routes.getVersionPreview, buildIdParams(memo.versions[0]))).readUInt16BE(0)).toBe(
    0xffd8,
  );
});
