import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { createComment, createCompany, createMemo, createProject, server, updateMemo } from '../../test';

async function holdProjectLock(project) {
  const client = new pg.Client(server.resources.databaseUrl);
  await client.connect();
  await client.query('begin');
  await client.query('select from projects where id = $1 for update', [project.id]);
  const query = "select from pg_locks where locktype = 'tuple' and relation = 'projects'::regclass";
  return {
    waitForWriters: (count) =>
      expect.poll(async () => (await client.query(query)).rowCount).toBeGreaterThanOrEqual(count),
    releaseLock: () => client.end(),
  };
}

it("answers another company while more writes than connections wait for one project's lock", async () => {
  const [blockedCompany, otherCompany] = [await createCompany(), await createCompany()];
  const { waitForWriters, releaseLock } = await holdProjectLock(blockedCompany.project);
  const writes = Array.from({ length: 20 }, () => createMemo(blockedCompany.admin, blockedCompany.folder));
  onTestFinished(() => Promise.all([releaseLock(), ...writes]));
  await waitForWriters(2);

  const memo = await createMemo(otherCompany.admin, otherCompany.folder);

  expect(memo.folderId).toBe(otherCompany.folder.id);
});

it('saves a comment whose memo moves to another project while it waits for the lock', async () => {
  const { admin, project, folder } = await createCompany();
  const [memo, target] = [await createMemo(admin, folder), await createProject(admin)];
  const { waitForWriters, releaseLock } = await holdProjectLock(project);
  const move = updateMemo(admin, memo, { folderId: target.folder.id });
  await waitForWriters(1);
  const comment = createComment(admin, memo);
  await waitForWriters(2);

  await Promise.all([releaseLock(), move]);

  expect(await comment).toMatchObject({ memoId: memo.id });
});
