import { ne, not, sql } from 'drizzle-orm';
import type { CoreDependencies } from '../adapters/app-dependencies';
import { isOneOf } from '../database/batch-statements';
import type { Reader, Transaction } from '../database/database';
import * as schema from '../database/schema';
import { deleteAcceptedEntries, deleteEntries } from '../outbox/entry-states';
import { listEntries } from '../outbox/outbox-queries';
import { deleteOrphanedFiles } from '../uploads/delete-orphaned-files';
import { openAccountDatabase } from './account';
import { getAccountDirectory } from './account-context';

const REPLICATED_TABLES = [
  schema.manifests,
  schema.projects,
  schema.projectFeeds,
  schema.folders,
  schema.readerGrants,
  schema.serverMemos,
  schema.memos,
  schema.readMarks,
  schema.favorites,
];

/** Deletes everything that the server also has. The account must be closed, so that no late response writes again. */
export async function deleteCachedData(
  dependencies: CoreDependencies,
  userId: string,
  includesUnsentWork: boolean,
): Promise<void> {
  const database = await openAccountDatabase(dependencies, userId);
  try {
    await database.runTransaction(async (transaction) => {
      if (includesUnsentWork) await deleteUnsentRows(transaction);
      await deleteCachedRows(transaction);
    });
    await deleteOrphanedFiles({ database, dependencies, userId });
    await deleteDownloads(database, dependencies, userId);
  } finally {
    await database.close();
  }
}

async function deleteUnsentRows(transaction: Transaction): Promise<void> {
  await transaction.delete(schema.drafts);
  await transaction.delete(schema.captures);
  await deleteEntries(transaction, undefined);
}

async function deleteCachedRows(transaction: Transaction): Promise<void> {
  for (const table of REPLICATED_TABLES) await transaction.delete(table);
  await transaction.run(sql`INSERT INTO ${schema.memoSearch} (memoSearch) VALUES ('delete-all')`);
  await transaction.delete(schema.accountValues).where(ne(schema.accountValues.key, 'epoch'));
  await deleteAcceptedEntries(transaction);

  // The base file belongs to an unsent edit: after a loss of access, it cannot be downloaded again.
  const unsentEntries = await listEntries(transaction, ne(schema.outbox.state, 'accepted'));
  const editedMemoIds = unsentEntries.flatMap(({ change, targetId }) => (change.type === 'createEdit' ? targetId : []));
  await transaction.delete(schema.cachedFiles).where(not(isOneOf(schema.cachedFiles.memoId, editedMemoIds)));
}

/** Keeps only the files that still have a row. */
async function deleteDownloads(reader: Reader, { fileSystem }: CoreDependencies, userId: string): Promise<void> {
  const directoryPath = getAccountDirectory(userId, 'cache');
  const retainedPaths = new Set((await reader.select().from(schema.cachedFiles)).map(({ path }) => path));
  const paths = retainedPaths.size === 0 ? [directoryPath] : await fileSystem.listFiles(directoryPath);
  for (const path of paths) {
    if (!retainedPaths.has(path)) await fileSystem.deletePath(path);
  }
}
