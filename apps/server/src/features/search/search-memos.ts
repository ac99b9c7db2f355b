import {
  buildSnippet,
  parseSearchTerms,
  type Page,
  type SearchQuery,
  type SearchResult,
} from '@project-documentation/domain';
import { and, desc, eq, like, not, or, sql, type Column, type SQL } from 'drizzle-orm';
import { buildCompletePage, buildPage, decodeOffset } from '../../database/pagination';
import { searchEntries } from '../../database/schema';
import type { UserScope } from '../../request-context';
import { isInReadableFolder } from '../access/readable-conditions';
import { getSummariesById } from '../memos/memo-summaries';

const { memoId, titleText, searchText, memoCreatedAt } = searchEntries;

/** Faster than LIKE, which only the trigram index needs. */
const containsText = (column: Column, text: string): SQL => sql`strpos(${column}, ${text}) > 0`;

function buildRank(term: string): SQL {
  const wordStart = ` ${term.trimStart()}`;
  return sql`max(case
    when ${containsText(titleText, wordStart)} then 4
    when ${containsText(titleText, term)} then 3
    when ${containsText(searchText, wordStart)} then 1
    else 0 end)`;
}

/** A memo matches when each term occurs in at least one of its entries. */
export async function searchMemos(scope: UserScope, query: SearchQuery): Promise<Page<SearchResult>> {
  const { database, user } = scope;
  const terms = parseSearchTerms(query.query);
  if (terms.length === 0) return buildCompletePage([]);
  const offset = decodeOffset(query.cursor);
  // Terms hold only letters, digits and spaces, so they need no escaping in a LIKE pattern.
  const termConditions = terms.map((term) => like(searchText, `%${term}%`));

  const matches = await database
    .select({
      memoId,
      matchedText: sql<string>`(select e.original_text from search_entries e where e.memo_id = search_entries.memo_id and e.source = max(search_entries.source))`,
    })
    .from(searchEntries)
    .where(
      and(
        eq(searchEntries.companyId, user.companyId),
        or(...termConditions),
        not(searchEntries.hidden),
        isInReadableFolder(user, searchEntries),
        query.projectId ? eq(searchEntries.projectId, query.projectId) : undefined,
      ),
    )
    .groupBy(memoId, memoCreatedAt)
    .having(terms.length > 1 ? and(...terms.map((term) => sql`bool_or(${containsText(searchText, term)})`)) : undefined)
    .orderBy(desc(sql.join(terms.map(buildRank), sql` + `)), desc(memoCreatedAt), memoId)
    .limit(query.limit + 1)
    .offset(offset);

  const summariesById = await getSummariesById(
    scope,
    matches.map((match) => match.memoId),
  );
  const results = matches.flatMap((match) => {
    const summary = summariesById.get(match.memoId);
    return summary ? [{ ...summary, snippet: buildSnippet(match.matchedText.split('\n'), terms) }] : [];
  });
  return buildPage(results, query.limit, () => offset + query.limit);
}
