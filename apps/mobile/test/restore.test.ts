import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { expect, it, onTestFinished } from 'vitest';
import { replaceEpoch } from '../../server/src/features/sync/epoch';
import { createTestResources, startTestServer } from '../../server/test/test-server';
import { createComment, updateMemo } from '../src/outbox/memo-actions';
import { goOffline, goOnline, listTitles, recordFile } from './phone-scenario';
import { startPhone } from './test-phone';
import { createTestAdmin, createTestFolder, createTestMemo, fetchMemo } from './test-server';

async function createResources() {
  const resources = await createTestResources();
  onTestFinished(resources.dispose);
  return resources;
}

async function copyResources(source, target) {
  execFileSync('psql', ['--quiet', target.databaseUrl], { input: execFileSync('pg_dump', [source.databaseUrl]) });
  cpSync(source.storageDirectory, target.storageDirectory, { recursive: true });
}

it('sends again what a restored backup lacks, and repeats nothing that it contains', async () => {
  const [resources, backup] = [await createResources(), await createResources()];
  let server = await startTestServer({ resources });
  onTestFinished(() => server.close());
  const admin = await createTestAdmin('Anna', server.url);
  const folder = await createTestFolder(admin);
  const phone = await startPhone(admin);
  const { id: noteId } = await createTestMemo(admin, folder);
  await createComment(phone.account, noteId, { body: 'Before the backup' });
  await phone.sync();
  await copyResources(resources, backup);
  await createComment(phone.account, noteId, { body: 'After the backup' });
  const recordingId = await recordFile(phone, folder);
  await updateMemo(phone.account, recordingId, { title: 'Ridge' });
  await createTestMemo(admin, folder, { title: 'Written in the office after the backup' });
  await phone.sync();
  await goOffline(phone);

  await server.close();
  server = await startTestServer({ resources: backup, settings: { port: Number(new URL(server.url).port) } });
  await replaceEpoch(server.services.database);
  await goOnline(phone);

  expect((await fetchMemo(admin, noteId)).comments).toMatchObject([
    { body: 'Before the backup' },
    { body: 'After the backup' },
  ]);
  expect(await fetchMemo(admin, recordingId)).toMatchObject({ title: 'Ridge', awaitingUpload: false });
  expect(await listTitles(phone)).toEqual(['Gutter', 'Ridge']);
}, 90_000);
