import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { routes } from '@project-documentation/domain';
import { getTableName, is, sql, Table } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  buildIdParams,
  createComment,
  createCompany,
  createMemo,
  createPdf,
  createProject,
  createUser,
  deleteMemo,
  fetchMemo,
  getErrorCode,
  server,
  TEST_PASSWORD,
  updateMemo,
  uploadProcessedMemo,
  waitForJobs,
} from '../../../test';
import { buildText, sendEdit } from '../../../test/document-requests';
import * as schema from '../../database/schema';

/** A word that the search normalization leaves unchanged. */
const generateMarker = () => randomUUID().replace(/[-ae]/g, 'x');

async function listTablesContaining(text) {
  await waitForJobs();
  const tableNames = [];
  for (const table of Object.values(schema).filter((value) => is(value, Table))) {
    if ((await server.services.database.$count(table, sql`strpos(${table}::text, ${text}) > 0`)) > 0)
      tableNames.push(getTableName(table));
  }
  return tableNames;
}

async function listFilesContaining(text) {
  const entries = await readdir(server.resources.storageDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile() && entry.parentPath.includes(text));
}

describe('erasing a memo', () => {
  it('leaves none of its text or files', async () => {
    const { admin, folder } = await createCompany();
    const marker = generateMarker();
    const memo = await uploadProcessedMemo(admin, folder, await createPdf({ text: marker }), {
      title: marker,
      fileName: marker,
      checklistItems: [{ text: marker }],
    });
    await sendEdit(admin, memo, [buildText(marker)]);
    await admin.request(routes.createComment, {
      ...buildIdParams(memo),
      body: { body: marker },
      idempotencyKey: 'key-1',
    });
    await updateMemo(admin, memo, { description: marker, folderId: (await createProject(admin)).folder.id });
    await deleteMemo(admin, memo);

    await admin.request(routes.eraseMemo, buildIdParams(memo));

    expect(await listTablesContaining(marker)).toEqual([]);
    expect(await listFilesContaining(memo.id)).toEqual([]);
  });

  it('requires that it is deleted', async () => {
    const { admin, folder } = await createCompany();

    expect(await getErrorCode(admin.request(routes.eraseMemo, buildIdParams(await createMemo(admin, folder))))).toBe(
      'memo_not_deleted',
    );
  });
});

it.each([
  ['anonymizing a user', (admin, member) => admin.request(routes.anonymizeUser, buildIdParams(member.user))],
  [
    "deleting one's own account",
    (_admin, member) => member.request(routes.deleteAccount, { body: { password: TEST_PASSWORD } }),
  ],
])('%s leaves neither name nor address, and keeps the memos', async (_name, eraseUser) => {
  const { admin, folder } = await createCompany();
  const member = await createUser(admin, { target: folder });
  const { displayName } = await member.request(routes.updateUser, {
    ...buildIdParams(member.user),
    body: { displayName: generateMarker() },
    idempotencyKey: 'key-1',
  });
  const memo = await createMemo(member, folder);
  await createComment(admin, memo, `@${displayName} please check`);

  await eraseUser(admin, member);

  expect([await listTablesContaining(displayName), await listTablesContaining(member.user.email)]).toEqual([[], []]);
  expect(await fetchMemo(admin, memo)).toMatchObject({
    createdBy: member.user.id,
    comments: [{ body: '@Former user please check' }],
  });
});

describe('deleting a company', () => {
  it('leaves no row and no file', async () => {
    const { admin, folder } = await createCompany();
    await createComment(
      await createUser(admin, { target: folder }),
      await uploadProcessedMemo(admin, folder, await createPdf()),
    );

    await admin.request(routes.deleteCompany, { body: { password: TEST_PASSWORD } });

    expect(await listTablesContaining(admin.user.companyId)).toEqual([]);
    expect(await listFilesContaining(admin.user.companyId)).toEqual([]);
  });

  it('needs the password', async () => {
    const { admin } = await createCompany();

    expect(await getErrorCode(admin.request(routes.deleteCompany, { body: { password: 'wrong' } }))).toBe(
      'wrong_password',
    );
  });
});

it("exports a person's own records only", async () => {
  const { admin, folder } = await createCompany();
  const member = await createUser(admin, { target: folder });
  const memo = await createMemo(admin, folder);
  await createComment(admin, memo, 'By the admin');
  await createComment(member, memo, 'By the member');

  const data = JSON.parse(await member.downloadFile(routes.exportUserData, buildIdParams(member.user)));

  expect(data).toMatchObject({ user: { email: member.user.email }, memos: [], comments: [{ body: 'By the member' }] });
});
