import { desc, sql, type SQL } from 'drizzle-orm';
import type { Reader } from '../../database/database';
import { memos } from '../../database/schema';
import type { MemoCard } from '../../memos/displayed-memo';

/** Written as a literal, because SQLite selects a partial index before it sees bound values. */
export const isUnread = sql`${memos.unread} = 1`;

export const NEWEST_CAPTURE_FIRST = [desc(memos.captureDate), desc(memos.createdAt)];

export async function listCards(
  reader: Reader,
  condition: SQL | undefined,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<MemoCard[]> {
  const rows = await reader
    .select({ card: memos.card })
    .from(memos)
    .where(condition)
    .orderBy(...NEWEST_CAPTURE_FIRST)
    .limit(limit);
  return rows.map(({ card }) => card);
}
