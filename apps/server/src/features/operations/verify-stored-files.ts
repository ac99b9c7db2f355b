import { gt } from 'drizzle-orm';
import type { FileStorage } from '../../adapters/file-storage';
import type { Database } from '../../database/database';
import { memoVersions } from '../../database/schema';
import { computeStreamSha256 } from '../accounts/secrets';

const BATCH_SIZE = 1_000;

async function* iterateVersions(database: Database): AsyncGenerator<{ fileKey: string; sha256: string }> {
  const { id, fileKey, sha256 } = memoVersions;
  let lastId: string | undefined;
  do {
    const rows = await database
      .select({ id, fileKey, sha256 })
      .from(memoVersions)
      .where(lastId ? gt(id, lastId) : undefined)
      .orderBy(id)
      .limit(BATCH_SIZE);
    yield* rows;
    lastId = rows.at(-1)?.id;
  } while (lastId);
}

/** Reads the file of every version and compares it with its SHA-256. */
export async function verifyStoredFiles(
  database: Database,
  storage: FileStorage,
): Promise<{ fileCount: number; problems: string[] }> {
  const problems: string[] = [];
  let fileCount = 0;
  for await (const { fileKey, sha256 } of iterateVersions(database)) {
    fileCount++;
    if ((await storage.getFileSize(fileKey)) === null) problems.push(`missing: ${fileKey}`);
    else if ((await computeStreamSha256(await storage.openFile(fileKey))) !== sha256)
      problems.push(`changed: ${fileKey}`);
  }
  return { fileCount, problems };
}
