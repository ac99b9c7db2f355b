import { routes } from '@project-documentation/domain';
import { expect } from 'vitest';
import { folders, memoSearch, projects } from '../../src/database/schema';
import { listMemos } from '../../src/memos/get-memo';
import { listEntries } from '../../src/outbox/outbox-queries';
import { listRejectedEntries } from '../phone-scenario';
import { fetchMemo } from '../test-server';

const indexById = (items) => Object.fromEntries(items.map((item) => [item.id, item]));

async function fetchItems({ client }, route, parents, query = {}) {
  const pages = await Promise.all(
    parents.map(({ id }) => client.request(route, { params: { id }, query: { limit: 1_000, ...query } })),
  );
  return pages.flatMap(({ items }) => items);
}

/** Uses the list routes, which share no code with the feeds that the phones read. */
async function fetchReadableContent(user) {
  const readableProjects = (await user.client.request(routes.listProjects)).items;
  const summaries = await fetchItems(user, routes.listProjectMemos, readableProjects);
  return {
    projects: indexById(readableProjects),
    folders: indexById(await fetchItems(user, routes.listFolders, readableProjects)),
    memos: indexById(await Promise.all(summaries.map(({ id }) => fetchMemo(user, id)))),
    searchEntryCount: summaries.length,
  };
}

async function readDeviceContent({ database }) {
  return {
    projects: indexById(await database.select().from(projects)),
    folders: indexById((await database.select().from(folders)).map(({ isStale, ...folder }) => folder)),
    memos: indexById((await listMemos(database)).map(({ pendingIds, ...memo }) => memo)),
    searchEntryCount: await database.$count(memoSearch),
  };
}

export async function expectDeviceToEqualServer(phone) {
  await phone.sync();
  for (const { id } of await phone.account.database.select().from(projects)) {
    phone.account.sync.setOpenProject(id);
    await phone.account.sync.waitUntilIdle();
  }
  expect(await readDeviceContent(phone.account)).toEqual(await fetchReadableContent(phone.user));
}

/** Restores all projects and memos first, because the content of a deleted memo cannot be read. */
async function fetchAllMemos(admin) {
  const allProjects = (await admin.client.request(routes.listProjects)).items;
  for (const { id } of allProjects) await admin.client.request(routes.restoreProject, { params: { id } });
  for (const { id } of await fetchItems(admin, routes.listProjectMemos, allProjects, { deleted: true })) {
    await admin.client.request(routes.restoreMemo, { params: { id } });
  }
  return Object.values((await fetchReadableContent(admin)).memos);
}

/** A memo whose first file was refused is hidden from the admin, so its accepted changes count as rejected too. */
async function listEntriesOfRejectedMemos(phone) {
  const hiddenIds = (await listRejectedEntries(phone))
    .filter(({ job, change }) => job && !change.baseVersionId)
    .map(({ targetId }) => targetId);
  return (await listEntries(phone.account.database)).filter(
    ({ state, targetId }) => state === 'rejected' || hiddenIds.includes(targetId),
  );
}

const listDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

export async function expectEveryRecordingOnce({ admin, phones, markers }) {
  const rejectedEntries = (await Promise.all(phones.map(listEntriesOfRejectedMemos))).flat();
  const memos = await fetchAllMemos(admin);
  const titleChanges = (await fetchItems(admin, routes.listMemoHistory, memos))
    .flatMap(({ type, details }) => (type === 'memo-updated' ? details.changes : []))
    .filter(({ field }) => field === 'title');

  // A later title replaces an earlier one, so a title may be missing but must not be applied twice.
  const storedText = JSON.stringify([memos, rejectedEntries.map(({ change }) => ({ ...change, base: null }))]);
  expect(markers.filter((marker) => !marker.startsWith('title') && !storedText.includes(marker))).toEqual([]);
  expect(listDuplicates(titleChanges.map(({ value }) => value))).toEqual([]);
  expect(listDuplicates(memos.flatMap(({ comments }) => comments.map(({ body }) => body)))).toEqual([]);
  for (const { versions } of memos) {
    const contents = versions.flatMap(({ operations, fileName }) =>
      operations.length > 0 ? operations.map(({ id }) => id) : fileName,
    );
    expect(listDuplicates(contents)).toEqual([]);
  }
}

export async function expectRejectedFilesToExist(phone) {
  const paths = (await listRejectedEntries(phone)).flatMap(({ job }) => job?.localUri ?? []);
  expect(phone.device.fileSystem.listPaths()).toEqual(expect.arrayContaining(paths));
}
