import { LIMITS, normalizeText, splitFileName, truncateText } from '@project-documentation/domain';
import type { SourceFile } from '../../adapters/files';
import { requireFreeSpace } from '../../files/free-space';
import type { AccountContext } from '../../runtime/account-context';
import { createFileMemo } from '../../uploads/upload-actions';

export interface ImportResult {
  memoIds: string[];
  failures: { fileName: string; error: unknown }[];
}

export function buildTitle(text: string): string {
  return truncateText(normalizeText(text), LIMITS.maxTitleLength / 2);
}

/** Creates one memo for each file. A refused file does not stop the others. */
export async function importFiles(
  context: AccountContext,
  folderId: string,
  files: SourceFile[],
): Promise<ImportResult> {
  const result: ImportResult = { memoIds: [], failures: [] };
  for (const file of files) {
    try {
      const sizeBytes = (await context.dependencies.fileSystem.getSizeBytes(file.uri)) ?? 0;
      await requireFreeSpace(context, Math.min(sizeBytes, LIMITS.maxFileSizeBytes));
      const title = buildTitle(splitFileName(file.fileName.trim()).baseName);
      result.memoIds.push(await createFileMemo(context, file, { folderId, title }));
    } catch (error) {
      result.failures.push({ fileName: file.fileName, error });
    }
  }
  return result;
}
