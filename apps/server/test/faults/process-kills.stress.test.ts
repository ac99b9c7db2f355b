import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fetchAllPages } from '@project-documentation/api-client';
import { ApiError, routes } from '@project-documentation/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { computeSha256 } from '../../src/features/accounts/secrets';
import { buildMemoReportInput } from '../document-requests';
import { buildIdParams, createMemo, fetchMemo } from '../requests';
import { isStressRun } from '../stress';
import { createJpeg, generateBytes } from '../test-files';
import { sendBytes, startUpload, uploadMemo } from '../upload-requests';
import { startDeployment } from './own-deployment';

const KILL_COUNT = isStressRun ? 200 : 4;
const CHUNK_BYTES = 300_000;

/** Uploads as a phone does: after each failure it asks for the offset and continues. */
async function uploadUntilDone(client, folder, content) {
  const [memoId, uploadId] = [randomUUID(), randomUUID()];
  for (;;) {
    try {
      const upload = await startUpload(
        client,
        await createMemo(client, folder, { id: memoId, kind: 'file' }),
        content,
        { id: uploadId },
      );
      for (let offset = upload.offsetBytes; offset < content.length; offset += CHUNK_BYTES) {
        const { status } = await sendBytes(upload, content.subarray(offset, offset + CHUNK_BYTES), offset);
        if (status !== 204) throw new ApiError('internal_error', `unexpected status ${status}`);
      }
      return { memoId, versionId: uploadId, sha256: computeSha256(content) };
    } catch (error) {
      if (error instanceof ApiError) throw error;
      await sleep(30);
    }
  }
}

it(`loses, damages and duplicates no acknowledged file over ${KILL_COUNT} kills during uploads`, async () => {
  const { resources, firstProcess, startProcess, admin, project, folder } = await startDeployment();
  const acknowledgedFiles = [];
  let isRunning = true;
  let seed = 0;
  // A photo gets its thumbnail during the completion, so half of the uploaders send photos.
  const [photo, noPrefix] = [await createJpeg(), Buffer.alloc(0)];
  const uploaders = [photo, photo, noPrefix, noPrefix].map(async (prefix) => {
    while (isRunning) {
      const content = Buffer.concat([prefix, generateBytes(1_000_000, seed++)]);
      acknowledgedFiles.push(await uploadUntilDone(admin, folder, content));
    }
  });

  let serverProcess = firstProcess;
  for (const delayMs of fc.sample(fc.noBias(fc.integer({ min: 50, max: 400 })), { seed: 1, numRuns: KILL_COUNT })) {
    await sleep(delayMs);
    await serverProcess.stop('SIGKILL');
    serverProcess = await startProcess({ PORT: firstProcess.port });
  }
  isRunning = false;
  await Promise.all(uploaders);

  const storedFiles = [];
  for (const { id: memoId } of await fetchAllPages((query) =>
    admin.request(routes.listFolderMemos, { ...buildIdParams(folder), query }),
  )) {
    const { versions } = await fetchMemo(admin, { id: memoId });
    const fileNames = await readdir(path.join(resources.storageDirectory, project.companyId, project.id, memoId));
    expect(fileNames.filter((name) => !/\.(thumbnail|preview)$/.test(name))).toEqual(versions.map(({ id }) => id));
    for (const version of versions) {
      storedFiles.push({
        memoId,
        versionId: version.id,
        sha256: computeSha256(await admin.downloadFile(routes.getVersionFile, buildIdParams(version))),
      });
    }
  }
  const sortFiles = (files) => files.toSorted((left, right) => left.memoId.localeCompare(right.memoId));
  expect(sortFiles(storedFiles)).toEqual(sortFiles(acknowledgedFiles));
  if (isStressRun) console.log(`${acknowledgedFiles.length} files over ${KILL_COUNT} kills`);
});

it('creates every thumbnail after the worker is killed while it creates them', async () => {
  const { startProcess, admin, folder } = await startDeployment({ PROCESS_ROLE: 'http' });
  const photo = await createJpeg({ progressive: true });
  for (let index = 0; index < 24; index++) await uploadMemo(admin, folder, photo);
  const listStates = async () =>
    (await admin.request(routes.listFolderMemos, buildIdParams(folder))).items.map(
      (memo) => memo.currentVersion.previewState,
    );
  const worker = await startProcess({ PROCESS_ROLE: 'worker' });
  await expect.poll(listStates, { interval: 5 }).toContain('ready');

  await worker.stop('SIGKILL');
  await startProcess({ PROCESS_ROLE: 'worker' });

  await expect.poll(listStates).toEqual(Array(24).fill('ready'));
});

it('finishes a report after the worker is killed while it generates it', async () => {
  const { startProcess, admin, project, folder } = await startDeployment({ PROCESS_ROLE: 'http' });
  const worker = await startProcess({ PROCESS_ROLE: 'worker' });
  await uploadMemo(admin, folder, await createJpeg());
  const report = await admin.request(routes.createReport, { body: buildMemoReportInput(project) });
  const fetchState = async () => (await admin.request(routes.getReport, buildIdParams(report))).state;
  await expect.poll(fetchState, { interval: 5 }).not.toBe('queued');

  await worker.stop('SIGKILL');
  await startProcess({ PROCESS_ROLE: 'worker' });

  await expect.poll(fetchState).toBe('done');
});

it('finishes a running report and exits with code 0 on SIGTERM', async () => {
  const { firstProcess, startProcess, admin, project, folder } = await startDeployment();
  await createMemo(admin, folder);
  const report = await admin.request(routes.createReport, { body: buildMemoReportInput(project) });
  const fetchState = async () => (await admin.request(routes.getReport, buildIdParams(report))).state;
  await expect.poll(fetchState, { interval: 5 }).not.toBe('queued');

  const exitCode = await firstProcess.stop('SIGTERM');

  await startProcess({ PORT: firstProcess.port, PROCESS_ROLE: 'http' });
  expect([exitCode, await fetchState()]).toEqual([0, 'done']);
});
