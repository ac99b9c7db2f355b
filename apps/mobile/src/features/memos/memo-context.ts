import type { Folder } from '@project-documentation/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';
import type { Reader } from '../../database/database';
import { memos } from '../../database/schema';
import type { DisplayedMemo, MemoCard } from '../../memos/displayed-memo';
import { getMemo } from '../../memos/get-memo';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { getFolderContext, type FolderContext } from '../folders/folder-queries';
import { listCards } from './card-queries';

/** A memo with where it lies and what the user may do with it. */
export interface MemoContext extends Pick<FolderContext, 'project' | 'writeLevel'> {
  memo: DisplayedMemo;
  card: MemoCard;
  folder: Folder;
}

async function getMemoContext(reader: Reader, memoId: string): Promise<MemoContext | null> {
  const memo = await getMemo(reader, memoId);
  const [card] = await listCards(reader, eq(memos.id, memoId));
  const context = memo && (await getFolderContext(reader, { targetType: 'folder', targetId: memo.folderId }));
  if (!memo || !card || !context?.folder) return null;
  return { memo, card, folder: context.folder, project: context.project, writeLevel: context.writeLevel };
}

export function useMemoContext(memoId: string): UseQueryResult<MemoContext | null> {
  return useDatabaseQuery({
    key: ['memoContext', memoId],
    topics: [`memo:${memoId}`, 'folders', 'projects'],
    query: (reader) => getMemoContext(reader, memoId),
  });
}
