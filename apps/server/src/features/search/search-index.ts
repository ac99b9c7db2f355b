import { buildSearchText, listSearchableTexts, type Comment, type Memo } from '@project-documentation/domain';
import { and, eq, like, ne, or, sql } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { createPlaceholders, createRowPlaceholders, prepareQuery } from '../../database/queries';
import { searchEntries, type MemoRow } from '../../database/schema';

const FILE_SOURCE_PREFIX = 'file';
/**
 * A long text holds nearly every trigram, so as one entry it would be read by every search. It is stored in parts of
 * about 10,000 characters that end between words.
 */
const FILE_PART_PATTERN = /.{1,10000}\S{0,100}/gsu;

const upsertEntry = prepareQuery('upsert_search_entry', (database) =>
  database
    .insert(searchEntries)
    .values(createRowPlaceholders(searchEntries))
    .onConflictDoUpdate({
      target: [searchEntries.memoId, searchEntries.source],
      set: {
        titleText: sql`excluded.title_text`,
        searchText: sql`excluded.search_text`,
        originalText: sql`excluded.original_text`,
      },
      setWhere: sql`(search_entries.search_text, search_entries.original_text) <> (excluded.search_text, excluded.original_text)`,
    }),
);

const updateEntryScope = prepareQuery('update_search_scope', (database) => {
  const { memoId, projectId, folderId, hidden } = createPlaceholders('memoId', 'projectId', 'folderId', 'hidden');
  return database
    .update(searchEntries)
    .set({ projectId: sql`${projectId}`, folderId: sql`${folderId}`, hidden: sql`${hidden}` })
    .where(
      and(eq(searchEntries.memoId, memoId), or(ne(searchEntries.folderId, folderId), ne(searchEntries.hidden, hidden))),
    );
});

function getEntryScope(memo: MemoRow): object {
  const { id: memoId, companyId, projectId, folderId, createdAt: memoCreatedAt } = memo;
  return { memoId, companyId, projectId, folderId, memoCreatedAt, hidden: memo.deleted || memo.awaitingUpload };
}

async function saveEntry(
  database: Database,
  memo: MemoRow,
  { source, title = '', text }: { source: string; title?: string; text: string },
): Promise<void> {
  await upsertEntry(database, {
    ...getEntryScope(memo),
    source,
    titleText: buildSearchText([title]),
    searchText: buildSearchText([title, text]),
    originalText: text,
  });
}

export function indexMemo(database: Database, row: MemoRow, memo: Memo): Promise<void> {
  const text = listSearchableTexts({ ...memo, comments: [] })
    .filter(Boolean)
    .join('\n');
  return saveEntry(database, row, { source: 'memo', title: memo.title, text });
}

export function indexComment(database: Database, memo: MemoRow, comment: Comment): Promise<void> {
  return saveEntry(database, memo, { source: comment.id, text: comment.body });
}

export async function indexFileText(database: Database, memo: MemoRow, text: string): Promise<void> {
  await database
    .delete(searchEntries)
    .where(and(eq(searchEntries.memoId, memo.id), like(searchEntries.source, `${FILE_SOURCE_PREFIX}%`)));
  for (const [index, part] of (text.match(FILE_PART_PATTERN) ?? []).entries())
    await saveEntry(database, memo, { source: `${FILE_SOURCE_PREFIX}-${index}`, text: part });
}

/** Copies the memo's location and visibility to all of its entries. */
export async function updateSearchScope(database: Database, memo: MemoRow): Promise<void> {
  await updateEntryScope(database, getEntryScope(memo));
}
