import { routes, type Manifest, type Project } from '@project-documentation/domain';
import { not } from 'drizzle-orm';
import { shallow } from 'zustand/vanilla/shallow';
import { getAccountValue, getManifest, setAccountValue } from '../database/account-values';
import { isOneOf, upsertRows } from '../database/batch-statements';
import type { Transaction } from '../database/database';
import { folders, manifests, projectFeeds, projects, readerGrants, serverMemos } from '../database/schema';
import { rebuildMemos } from '../memos/rebuild-memos';
import { deleteExpiredEntries, requeueEntries } from '../outbox/entry-states';
import { listUnsentMemoIds } from '../outbox/outbox-queries';
import type { AccountContext } from '../runtime/account-context';
import { deleteServerMemos } from './store-project-page';

/** Returns the ids of the projects whose feed has changes that the device lacks. */
export async function pullManifest(context: AccountContext): Promise<string[]> {
  const { client, database, userId } = context;
  const manifest = await client.request(routes.getManifest);
  await database.runTransaction((transaction) => storeManifest(transaction, userId, manifest));
  // Only now is it known that no restore needs the old entries.
  await deleteExpiredEntries(context);

  const feeds = await database.select().from(projectFeeds);
  const cursorsByProjectId = new Map(feeds.map((feed) => [feed.projectId, feed.hasMore ? null : feed.cursor]));
  return manifest.projects.filter(({ id, cursor }) => cursorsByProjectId.get(id) !== cursor).map(({ id }) => id);
}

export async function storeManifest(
  transaction: Transaction,
  userId: string,
  completeManifest: Manifest,
): Promise<void> {
  const { projects: listedProjects, ...manifest } = completeManifest;
  if (JSON.stringify(manifest) !== JSON.stringify(await getManifest(transaction))) {
    await upsertRows(transaction, manifests, [{ id: 1, manifest }]);
    transaction.markChanged('manifest');
  }
  await storeProjects(
    transaction,
    listedProjects.map(({ cursor, ...project }) => project),
  );
  await deleteUnlistedProjects(
    transaction,
    userId,
    listedProjects.map(({ id }) => id),
  );

  const previousEpoch = await getAccountValue(transaction, 'epoch');
  if (previousEpoch === manifest.epoch) return;
  await setAccountValue(transaction, 'epoch', manifest.epoch);
  // The server was restored from a backup. It ignores the entries that the backup contains.
  if (previousEpoch !== undefined) await requeueEntries(transaction, userId);
}

async function storeProjects(transaction: Transaction, listedProjects: Project[]): Promise<void> {
  const storedProjects = await transaction.select().from(projects);
  const storedProjectsById = new Map(storedProjects.map((project) => [project.id, project]));
  const changedProjects = listedProjects.filter((project) => !shallow(storedProjectsById.get(project.id), project));
  await upsertRows(transaction, projects, changedProjects);
  if (changedProjects.length > 0) transaction.markChanged('projects');
}

async function deleteUnlistedProjects(transaction: Transaction, userId: string, listedIds: string[]): Promise<void> {
  const deletedProjects = await transaction
    .delete(projects)
    .where(not(isOneOf(projects.id, listedIds)))
    .returning({ id: projects.id });
  const unlistedIds = deletedProjects.map(({ id }) => id);
  if (unlistedIds.length === 0) return;

  for (const table of [folders, readerGrants, projectFeeds]) {
    await transaction.delete(table).where(isOneOf(table.projectId, unlistedIds));
  }
  const deletedMemoIds = await deleteServerMemos(transaction, isOneOf(serverMemos.projectId, unlistedIds));
  await rebuildMemos(transaction, userId, [...deletedMemoIds, ...(await listUnsentMemoIds(transaction))]);
  transaction.markChanged('projects', 'folders');
}
