import { desc, eq, sql } from 'drizzle-orm';
import type { Reader } from '../../database/database';
import { memos } from '../../database/schema';
import { useDatabaseQuery } from '../../runtime/use-database-query';

const RECENT_MEMO_COUNT = 500;

async function listRecentTags(reader: Reader, projectId: string): Promise<string[]> {
  const recentMemos = reader
    .select({ card: memos.card })
    .from(memos)
    .where(eq(memos.projectId, projectId))
    .orderBy(desc(memos.captureDate))
    .limit(RECENT_MEMO_COUNT);
  const rows = await reader.values<[string]>(
    sql`select value from ${recentMemos} as recent, json_each(recent.card, '$.tags') group by value order by count(*) desc, value`,
  );
  return rows.map(([tag]) => tag);
}

/** The tags of a project's recent memos, most used first. */
export function useTagSuggestions(projectId: string): string[] | undefined {
  return useDatabaseQuery({
    key: ['tagSuggestions', projectId],
    topics: [`projectMemos:${projectId}`],
    query: (reader) => listRecentTags(reader, projectId),
  }).data;
}
