import { desc, sql } from 'drizzle-orm';
import { memos } from '../../database/schema';

/** Written as a literal, because SQLite selects a partial index before it sees bound values. */
export const isUnread = sql`${memos.unread} = 1`;

export const NEWEST_CAPTURE_FIRST = [desc(memos.captureDate), desc(memos.createdAt)];
