import {
  buildSnippet,
  MAX_TERM_COUNT,
  parseSearchTerms,
  type Page,
  type SearchQuery,
  type SearchResult,
} from '@project-documentation/domain';
import { and, eq, like, not, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { addJsonFields, JsonList, type JsonText, type WithJsonLists } from '../../database/json-text';
import { buildCompletePage, buildPage, decodeOffset } from '../../database/pagination';
import { createPlaceholders, hideFromPlanner, prepareQuery, type PreparableQuery } from '../../database/queries';
import { searchEntries } from '../../database/schema';
import type { UserScope } from '../../request-context';
import { isInReadableFolder, READER_PLACEHOLDERS } from '../access/readable-conditions';
import { buildSummaryJson } from '../memos/memo-summaries';

interface Match {
  summary: JsonText<Omit<SearchResult, 'snippet'>>;
  matchedText: string;
}

const parameters = createPlaceholders('terms', 'projectId', 'limit', 'offset');

/** Faster than LIKE, which only the trigram index needs. */
const containsText = (column: Column, text: SQL): SQL => sql`strpos(${column}, ${text}) > 0`;

function buildRank(term: SQL): SQL {
  const wordStart = hideFromPlanner(sql`' ' || ltrim(${term})`);
  return sql`max(case
    when ${containsText(searchEntries.titleText, term)} then 3 + (${containsText(searchEntries.titleText, wordStart)})::int
    else (${containsText(searchEntries.searchText, wordStart)})::int end)`;
}

/** A memo matches when each term occurs in at least one of its entries. */
function buildMatchQuery(database: Database, termCount: number): PreparableQuery<Match[]> {
  const terms = Array.from({ length: termCount }, (_, index) =>
    hideFromPlanner(sql`(${parameters.terms}::text[])[${sql.raw(String(index + 1))}]`),
  );
  const isMatchingEntry = and(
    eq(searchEntries.companyId, READER_PLACEHOLDERS.companyId),
    // Terms hold only letters, digits and spaces, so they need no escaping in a LIKE pattern.
    or(...terms.map((term) => like(searchEntries.searchText, hideFromPlanner(sql`'%' || ${term} || '%'`)))),
    not(searchEntries.hidden),
    isInReadableFolder(READER_PLACEHOLDERS, searchEntries),
    sql`coalesce(${searchEntries.projectId} = ${hideFromPlanner(sql`${parameters.projectId}::uuid`)}, true)`,
  );
  const hasEveryTerm = and(...terms.map((term) => sql`bool_or(${containsText(searchEntries.searchText, term)})`));
  const page = sql`(
    select memo_id, max(source) as source from search_entries where ${isMatchingEntry}
    group by memo_id, memo_created_at having ${termCount > 1 ? hasEveryTerm : sql`true`}
    order by ${sql.join(terms.map(buildRank), sql` + `)} desc, memo_created_at desc, memo_id
    limit ${hideFromPlanner(sql`${parameters.limit}::int`)} offset ${hideFromPlanner(sql`${parameters.offset}::int`)}) page`;

  return database
    .select({
      summary: sql<Match['summary']>`(
        select ${buildSummaryJson(READER_PLACEHOLDERS.id)}
        from memos join projects on projects.id = memos.project_id where memos.id = page.memo_id)`,
      matchedText: sql<string>`(select original_text from search_entries where memo_id = page.memo_id and source = page.source)`,
    })
    .from(page);
}

const queriesByTermCount = new Map(
  Array.from({ length: MAX_TERM_COUNT }, (_, index) => [
    index + 1,
    prepareQuery(`search_memos_${index + 1}`, (database) => buildMatchQuery(database, index + 1)),
  ]),
);

export async function searchMemos(
  { database, user }: UserScope,
  { query, projectId, cursor, limit }: SearchQuery,
): Promise<WithJsonLists<Page<SearchResult>>> {
  const terms = parseSearchTerms(query);
  const selectMatches = queriesByTermCount.get(terms.length);
  if (!selectMatches) return buildCompletePage([]);

  const offset = decodeOffset(cursor);
  const matches = await selectMatches(database, {
    ...user,
    terms,
    projectId: projectId ?? null,
    limit: limit + 1,
    offset,
  });
  const { items, nextCursor } = buildPage(matches, limit, () => offset + limit);
  const results = items.map(({ summary, matchedText }) =>
    addJsonFields(summary, { snippet: buildSnippet(matchedText.split('\n'), terms) }),
  );
  return { items: new JsonList(results), nextCursor };
}
