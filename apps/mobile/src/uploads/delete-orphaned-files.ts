import { captures, uploadJobs } from '../database/schema';
import { getAccountDirectory, type AccountContext } from '../runtime/account-context';

/**
 * Deletes the files that a terminated process left in the uploads directory, such as the original of a compressed
 * video. A file gets its row only after it is written, so this must not run while the account accepts new files.
 */
export async function deleteOrphanedFiles({
  database,
  dependencies: { fileSystem },
  userId,
}: Pick<AccountContext, 'database' | 'dependencies' | 'userId'>): Promise<void> {
  const jobs = await database.select({ localUri: uploadJobs.localUri }).from(uploadJobs);
  const jobPaths = new Set(jobs.map(({ localUri }) => localUri));
  const unsavedCaptures = await database.select({ id: captures.id }).from(captures);
  for (const path of await fileSystem.listFiles(getAccountDirectory(userId, 'uploads'))) {
    const hasRow = jobPaths.has(path) || unsavedCaptures.some(({ id }) => path.includes(id));
    if (!hasRow) await fileSystem.deletePath(path);
  }
}
