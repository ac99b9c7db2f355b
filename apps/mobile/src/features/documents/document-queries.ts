import type { UseQueryResult } from '@tanstack/react-query';
import type { DocumentVersion } from '../../files/document-source';
import type { DisplayedMemo } from '../../memos/displayed-memo';
import { getMemo } from '../../memos/get-memo';
import type { EditBase } from '../../outbox/changes';
import { useDatabaseQuery } from '../../runtime/use-database-query';

export function useDocumentMemo(memoId: string): UseQueryResult<DisplayedMemo | null> {
  return useDatabaseQuery({
    key: ['documentMemo', memoId],
    topics: [`memo:${memoId}`],
    query: (reader) => getMemo(reader, memoId),
  });
}

/** The uploaded file under the operations, or for a digital form the newest PDF that the server has rendered. */
export function findDisplayedFile(memo: DisplayedMemo, base: EditBase): DocumentVersion | undefined {
  if (base.sourceVersion) return { ...base.sourceVersion, memoId: memo.id };
  return memo.versions.findLast(({ id }) => !memo.pendingIds.includes(id));
}
