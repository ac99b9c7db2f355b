import http from 'node:http';
import { routes } from '@project-documentation/domain';
import { Upload as TusUpload } from 'tus-js-client';
import { describe, expect, it } from 'vitest';
import {
  advanceClock,
  buildIdParams,
  buildTusHeaders,
  createCompany,
  createJpeg,
  createMemo,
  createUser,
  deleteMemo,
  fetchMemo,
  fetchUploadStatus,
  generateBytes,
  getErrorCode,
  getRefusal,
  grantAccess,
  postMultipartFile,
  sendBytes,
  server,
  startSecondServer,
  startUpload,
  uploadMemo,
  uploadVersion,
} from '../../../test';
import { openEventSocket } from '../../../test/event-socket';

const content = generateBytes(100_000);

async function startFirstUpload(baseUrl = server.url, bytes = content) {
  const { admin, project, folder } = await createCompany(baseUrl);
  const memo = await createMemo(admin, folder, { kind: 'file' });
  return { admin, project, folder, memo, upload: await startUpload(admin, memo, bytes) };
}

/** Sends the first bytes of a request for the whole file, and leaves the connection open. */
async function sendIncompleteRequest(client, upload, byteCount) {
  const request = http.request(upload.uploadUrl, {
    method: 'PATCH',
    headers: { ...buildTusHeaders(upload), 'content-length': content.length },
  });
  request.on('error', () => undefined).write(content.subarray(0, byteCount));
  await expect.poll(() => fetchUploadStatus(client, upload)).toMatchObject({ offsetBytes: byteCount });
  return request;
}

const isStoredUnchanged = async (client, upload) =>
  (await client.downloadFile(routes.getVersionFile, buildIdParams(upload))).equals(content);

describe('a tus upload', () => {
  it('works in chunks with tus-js-client', async () => {
    const { admin, upload } = await startFirstUpload();

    await new Promise((onSuccess, onError) => {
      const headers = { authorization: `Bearer ${upload.uploadToken}` };
      new TusUpload(content, { uploadUrl: upload.uploadUrl, chunkSize: 30_000, headers, onSuccess, onError }).start();
    });

    expect(await isStoredUnchanged(admin, upload)).toBe(true);
  });

  it('makes the memo visible to colleagues', async () => {
    const { admin, project, memo, upload } = await startFirstUpload();
    const member = await createUser(admin, { target: project });
    expect(await getErrorCode(fetchMemo(member, memo))).toBe('no_access');

    await sendBytes(upload, content);

    expect(await fetchMemo(member, memo)).toMatchObject({ awaitingUpload: false, currentVersionId: upload.id });
  });

  it('continues from the stored offset after the connection drops at 60%', async () => {
    const { admin, upload } = await startFirstUpload();
    (await sendIncompleteRequest(admin, upload, 60_000)).destroy();

    await sendBytes(upload, content.subarray(60_000), 60_000);

    expect(await isStoredUnchanged(admin, upload)).toBe(true);
  });

  it('lets a request on another process take over from a stalled one', async () => {
    const { admin, upload } = await startFirstUpload();
    const secondServer = await startSecondServer();
    await sendIncompleteRequest(admin, upload, 60_000);

    await sendBytes(
      { ...upload, uploadUrl: upload.uploadUrl.replace(server.url, secondServer.url) },
      content.subarray(60_000),
      60_000,
    );

    expect(await isStoredUnchanged(admin, upload)).toBe(true);
  });

  it('reaches a subscriber of the first process when a second process receives the last half', async () => {
    const { admin, project, memo, upload } = await startFirstUpload();
    const secondServer = await startSecondServer();
    const { events } = await openEventSocket(await createUser(admin, { target: project }));
    await sendBytes(upload, content.subarray(0, 50_000));

    await sendBytes(
      { ...upload, uploadUrl: upload.uploadUrl.replace(server.url, secondServer.url) },
      content.subarray(50_000),
      50_000,
    );

    await expect.poll(() => events).toContainEqual({ type: 'memo-created', projectId: project.id, memoId: memo.id });
  });

  it('skips stored bytes when a request is repeated with its old offset', async () => {
    const { admin, upload } = await startFirstUpload();
    await sendBytes(upload, content.subarray(0, 70_000));

    await sendBytes(upload, content);

    expect(await isStoredUnchanged(admin, upload)).toBe(true);
  });

  it('refuses an offset past the stored bytes', async () => {
    const { upload } = await startFirstUpload();

    expect((await sendBytes(upload, content.subarray(10), 10)).status).toBe(409);
  });

  it.each([0, 99_999])('is not done after %i of 100,000 bytes', async (byteCount) => {
    const { admin, upload } = await startFirstUpload();

    await sendBytes(upload, content.subarray(0, byteCount));

    expect(await fetchUploadStatus(admin, upload)).toMatchObject({ state: 'uploading', offsetBytes: byteCount });
  });

  it('creates one version when the last request is repeated', async () => {
    const { admin, memo, upload } = await startFirstUpload();
    await sendBytes(upload, content);

    const response = await sendBytes(upload, content);

    expect(response.status).toBe(204);
    expect((await fetchMemo(admin, memo)).versions).toHaveLength(1);
  });

  it('stays done when its creation is repeated', async () => {
    const { admin, memo, upload } = await startFirstUpload();
    await sendBytes(upload, content);

    expect(await startUpload(admin, memo, content, { id: upload.id })).toMatchObject({
      state: 'done',
      offsetBytes: content.length,
    });
  });

  it('refuses its token after 6 hours', async () => {
    const { upload } = await startFirstUpload();
    advanceClock({ hours: 6, minutes: 1 });

    expect((await sendBytes(upload, content)).status).toBe(401);
  });

  it('keeps its offset when the expired token is renewed', async () => {
    const { admin, memo, upload } = await startFirstUpload();
    await sendBytes(upload, content.subarray(0, 500));
    advanceClock({ hours: 7 });

    const renewedUpload = await startUpload(admin, memo, content, { id: upload.id });
    await sendBytes(renewedUpload, content.subarray(500), renewedUpload.offsetBytes);

    expect(await isStoredUnchanged(admin, upload)).toBe(true);
  });

  it("refuses another upload's token", async () => {
    const { admin, memo, upload } = await startFirstUpload();
    const { uploadToken } = await startUpload(admin, memo, content);

    expect((await sendBytes({ ...upload, uploadToken }, content)).status).toBe(403);
  });

  it('fails and discards the bytes when the SHA-256 differs', async () => {
    const { admin, upload } = await startFirstUpload();

    await sendBytes(upload, Buffer.alloc(content.length));

    expect(await fetchUploadStatus(admin, upload)).toMatchObject({
      state: 'failed',
      errorCode: 'checksum_mismatch',
      offsetBytes: 0,
    });
  });

  it('fails when edit access ended during the transfer', async () => {
    const { admin, folder } = await createCompany();
    const member = await createUser(admin, { target: folder });
    const upload = await startUpload(member, await createMemo(member, folder, { kind: 'file' }), content);
    await grantAccess(admin, folder, member, 'view');

    await sendBytes(upload, content);

    expect(await fetchUploadStatus(member, upload)).toMatchObject({ state: 'failed', errorCode: 'no_access' });
  });

  it('completes without a second transfer once the reason for its refusal is gone', async () => {
    const { admin, project, memo, upload } = await startFirstUpload();
    await admin.request(routes.archiveProject, buildIdParams(project));
    await sendBytes(upload, content);
    await admin.request(routes.restoreProject, buildIdParams(project));

    expect((await startUpload(admin, memo, content, { id: upload.id })).state).toBe('done');
  });

  it('refuses an executable by its content', async () => {
    const program = Buffer.concat([Buffer.from('MZ'), Buffer.alloc(200)]);
    const { admin, upload } = await startFirstUpload(server.url, program);

    await sendBytes(upload, program);

    expect((await fetchUploadStatus(admin, upload)).errorCode).toBe('file_type_refused');
  });

  it('answers 507 on a full disk and resumes afterwards', async () => {
    const { admin, upload } = await startFirstUpload();
    const appendToUpload = () =>
      Promise.reject(Object.assign(new Error('no space left on device'), { code: 'ENOSPC' }));
    const fullServer = await startSecondServer({
      storage: { ...server.services.storage, appendToUpload },
      logger: server.services.logger.child({}, { level: 'silent' }),
    });

    const response = await sendBytes(
      { ...upload, uploadUrl: upload.uploadUrl.replace(server.url, fullServer.url) },
      content,
    );
    await sendBytes(upload, content);

    expect(response.status).toBe(507);
    expect(await isStoredUnchanged(admin, upload)).toBe(true);
  });

  it('is gone after it is cancelled', async () => {
    const { admin, upload } = await startFirstUpload();
    await sendBytes(upload, content.subarray(0, 500));

    await admin.request(routes.cancelUpload, buildIdParams(upload));

    expect(await getErrorCode(fetchUploadStatus(admin, upload))).toBe('not_found');
    expect(await server.services.storage.getUploadOffset(upload.id)).toBe(0);
  });
});

describe('creating an upload', () => {
  it.each([
    [{ sizeBytes: 0 }, 'file_empty'],
    [{ fileName: 'Setup.EXE' }, 'file_type_refused'],
  ])('with %o gives the error %s', async (fields, expectedCode) => {
    const { admin, memo } = await startFirstUpload();

    expect(await getErrorCode(startUpload(admin, memo, content, fields))).toBe(expectedCode);
  });

  it("is refused past the company's storage limit", async () => {
    const limitedServer = await startSecondServer({ settings: { companyStorageLimitBytes: 150_000 } });
    const { admin, memo, upload } = await startFirstUpload(limitedServer.url);
    await sendBytes(upload, content);

    expect(await getRefusal(startUpload(admin, memo, content))).toMatchObject({
      code: 'storage_quota_exceeded',
      parameters: { limit: 150_000 },
    });
  });
});

describe('a replacement', () => {
  it('adds the next version and keeps the first', async () => {
    const { admin, folder } = await createCompany();
    const memo = await uploadMemo(admin, folder, content);

    await uploadVersion(admin, memo, await createJpeg());

    expect(await fetchMemo(admin, memo)).toMatchObject({ kind: 'photo', versions: [{ number: 1 }, { number: 2 }] });
    expect(await isStoredUnchanged(admin, memo.versions[0])).toBe(true);
  });

  it('becomes a conflict copy when the memo was deleted meanwhile', async () => {
    const { admin, folder } = await createCompany();
    const memo = await uploadMemo(admin, folder, content, { title: 'Plan' });
    await deleteMemo(admin, memo);

    const { memoId } = await uploadVersion(admin, memo, content, { baseVersionId: memo.currentVersionId });

    expect(await fetchMemo(admin, { id: memoId })).toMatchObject({
      title: 'Plan (conflict copy)',
      conflictOfMemoId: memo.id,
    });
  });
});

it('creates a memo with its first version from one multipart request', async () => {
  const { admin, folder } = await createCompany();
  const fields = { fileName: 'Dachstuhl Süd.jpg', tags: 'Roof, South' };

  expect(await postMultipartFile(admin, folder, await createJpeg(), fields)).toMatchObject({
    kind: 'photo',
    title: 'Dachstuhl Süd',
    tags: ['roof', 'south'],
    versions: [{ mimeType: 'image/jpeg' }],
  });
});
