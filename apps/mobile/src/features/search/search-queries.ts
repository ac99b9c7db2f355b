import { buildSnippet, listSearchableTexts, parseSearchTerms, type SearchResult } from '@project-documentation/domain';
import { and, desc, eq, sql } from 'drizzle-orm';
import { isOneOf } from '../../database/batch-statements';
import type { Reader } from '../../database/database';
import { memoRowId, memos, memoSearch } from '../../database/schema';
import type { MemoCard } from '../../memos/displayed-memo';
import { listMemos } from '../../memos/get-memo';

export interface SearchHit {
  id: string;
  card: MemoCard;
  snippet: string | null;
}

/** Searches the memos on the device. Matches in the title rank first, and among those the ones at a word's start. */
export async function searchDevice(
  reader: Reader,
  query: string,
  projectId: string | undefined,
  limit: number,
): Promise<SearchHit[]> {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return [];

  // Terms hold only letters, digits and spaces, so quoting makes each a literal FTS5 phrase.
  const expression = terms.map((term) => `"${term}"`).join(' AND ');
  const titleScore = sql.join(
    terms
      .flatMap((term) => [term, ` ${term.trimStart()}`])
      .map((text) => sql`(instr(${memos.searchTitle}, ${text}) > 0)`),
    sql` + `,
  );
  const isInProject = projectId ? eq(memos.projectId, projectId) : undefined;
  // Every match is ranked, so this statement reads no large column.
  const matches = await reader
    .select({ id: memos.id })
    .from(memoSearch)
    .crossJoin(memos)
    .where(and(sql`${memoSearch} MATCH ${expression}`, eq(memoRowId, memoSearch.rowid), isInProject))
    .orderBy(desc(titleScore), desc(memos.createdAt), memos.id)
    .limit(limit);

  const memoIds = matches.map(({ id }) => id);
  const rows = await reader.select({ id: memos.id, card: memos.card }).from(memos).where(isOneOf(memos.id, memoIds));
  const wholeMemos = await listMemos(reader, isOneOf(memos.id, memoIds));
  const cardsById = new Map(rows.map(({ id, card }) => [id, card]));
  const snippetsById = new Map(wholeMemos.map((memo) => [memo.id, buildSnippet(listSearchableTexts(memo), terms)]));
  return memoIds.flatMap((id) => {
    const card = cardsById.get(id);
    return card ? { id, card, snippet: snippetsById.get(id) ?? null } : [];
  });
}

function toSearchHit({ snippet, ...summary }: SearchResult): SearchHit {
  const previewVersionId = summary.currentVersion?.previewState === 'ready' ? summary.currentVersion.id : null;
  return {
    id: summary.id,
    snippet,
    card: { ...summary, hasPendingChanges: false, sourceVersionId: null, previewVersionId },
  };
}

/** Appends what only the server found, so that no row moves under the user's finger when its answer arrives. */
export function mergeSearchHits(deviceHits: SearchHit[], serverResults: SearchResult[]): SearchHit[] {
  const hitsById = new Map(deviceHits.map((hit) => [hit.id, hit]));
  for (const result of serverResults) {
    if (!hitsById.has(result.id)) hitsById.set(result.id, toSearchHit(result));
  }
  return [...hitsById.values()];
}
