import { and, eq, isNull, not, sum } from 'drizzle-orm';
import { isOneOf } from '../database/batch-statements';
import type { Reader } from '../database/database';
import { cachedFiles, memos, offlineProjects } from '../database/schema';
import { listUnsentMemoIds } from '../outbox/outbox-queries';
import type { AccountContext } from '../runtime/account-context';

const FILES_PER_STEP = 200;

/**
 * Deletes the files of memos that left the device, and the least recently used files above limitBytes. Returns whether
 * it deleted any. Offline projects do not count. Neither does a memo that is open or has unsent changes: an edit needs
 * its base file.
 */
export async function evictFiles(
  { database, dependencies }: AccountContext,
  limitBytes: number,
  openMemoIds: string[] = [],
): Promise<boolean> {
  const paths = await listPathsToEvict(database, limitBytes, [...openMemoIds, ...(await listUnsentMemoIds(database))]);
  if (paths.length === 0) return false;
  for (const path of paths) await dependencies.fileSystem.deletePath(path);
  await database.runTransaction(async (transaction) => {
    await transaction.delete(cachedFiles).where(isOneOf(cachedFiles.path, paths));
    transaction.markChanged('cachedFiles');
  });
  return true;
}

async function listPathsToEvict(reader: Reader, limitBytes: number, exemptMemoIds: string[]): Promise<string[]> {
  const candidates = reader
    .select({
      path: cachedFiles.path,
      sizeBytes: cachedFiles.sizeBytes,
      lastUsedAt: cachedFiles.lastUsedAt,
      displayedId: memos.id,
    })
    .from(cachedFiles)
    .leftJoin(memos, eq(memos.id, cachedFiles.memoId))
    .leftJoin(offlineProjects, eq(offlineProjects.projectId, memos.projectId))
    .where(and(isNull(offlineProjects.projectId), not(isOneOf(cachedFiles.memoId, exemptMemoIds))))
    .as('candidates');

  const orphans = await reader.select().from(candidates).where(isNull(candidates.displayedId)).limit(FILES_PER_STEP);
  if (orphans.length > 0) return orphans.map(({ path }) => path);

  const [total] = await reader.select({ sizeBytes: sum(candidates.sizeBytes) }).from(candidates);
  let excessBytes = Number(total?.sizeBytes) - limitBytes;
  if (excessBytes <= 0) return [];
  const paths: string[] = [];
  for (const file of await reader.select().from(candidates).orderBy(candidates.lastUsedAt).limit(FILES_PER_STEP)) {
    if (excessBytes <= 0) break;
    paths.push(file.path);
    excessBytes -= file.sizeBytes;
  }
  return paths;
}
