import { ApiError } from '@project-documentation/domain';
import type { FileStorage } from '../../adapters/file-storage';

/**
 * Runs the transaction that references stored files, and deletes them if it refuses. After any other error the
 * commit may have succeeded, so the files stay.
 */
export async function commitStoredFiles<Result>(
  storage: FileStorage,
  fileKeys: string[],
  commitRows: () => Promise<Result>,
): Promise<Result> {
  try {
    return await commitRows();
  } catch (error) {
    if (error instanceof ApiError) await Promise.all(fileKeys.map((fileKey) => storage.deleteFile(fileKey)));
    throw error;
  }
}
