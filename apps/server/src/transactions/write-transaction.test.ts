import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { createCompany, createMemo, server } from '../../test';

it("answers another company while more writes than connections wait for one project's lock", async () => {
  const [blockedCompany, otherCompany] = [await createCompany(), await createCompany()];
  const lockHolder = new pg.Client(server.resources.databaseUrl);
  await lockHolder.connect();
  await lockHolder.query('begin');
  await lockHolder.query('select from projects where id = $1 for update', [blockedCompany.project.id]);
  const writes = Array.from({ length: 20 }, () => createMemo(blockedCompany.admin, blockedCompany.folder));
  onTestFinished(() => Promise.all([lockHolder.end(), ...writes]));
  const waitingLocksQuery = 'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))';
  await expect.poll(async () => (await lockHolder.query(waitingLocksQuery)).rowCount).toBeGreaterThan(0);

  const memo = await createMemo(otherCompany.admin, otherCompany.folder);

  expect(memo.folderId).toBe(otherCompany.folder.id);
});
