import type { ReadMark } from '@project-documentation/domain';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { createPlaceholders, isAnyOf, prepareQuery, splitIntoBatches } from '../../database/queries';
import { memos, readMarks, users } from '../../database/schema';
import type { RequestContext, UserScope } from '../../request-context';
import { runUserTransaction, type Transaction } from '../../transactions/write-transaction';
import { isReadableMemo } from '../access/readable-conditions';
import { publishUserStateChange } from '../events/publish-events';
import { resolveDeviceTime } from '../memos/device-time';
import { listChangedProjects, saveReadProjects } from './read-projects';

const EARLIEST_TIMESTAMP = new Date(0).toISOString();
const PROJECTS_PER_BATCH = 10;
const MARKS_PER_TRANSACTION = 5_000;

/** Updating the counter locks the user's row, so the order of the change numbers is the commit order. */
const upsertReadMarks = prepareQuery('upsert_read_marks', (database) => {
  const { userId, marks, markCount } = createPlaceholders('userId', 'marks', 'markCount');
  const counter = database.$with('counter').as(
    database
      .update(users)
      .set({ stateChangeNumber: sql`${users.stateChangeNumber} + ${markCount}` })
      .where(eq(users.id, userId))
      .returning({ number: users.stateChangeNumber }),
  );
  return database
    .with(counter)
    .insert(readMarks)
    .select(
      sql`
      select ${userId}, mark.*, (select * from ${counter}) + 1 - row_number() over ()
      from json_to_recordset(${marks}) as mark("memoId" uuid, "lastReadAt" timestamptz, "commentsReadAt" timestamptz)`,
    )
    .onConflictDoUpdate({
      target: [readMarks.userId, readMarks.memoId],
      set: {
        lastReadAt: sql`greatest(${readMarks.lastReadAt}, excluded.last_read_at)`,
        commentsReadAt: sql`greatest(${readMarks.commentsReadAt}, excluded.comments_read_at)`,
        changeNumber: sql`excluded.change_number`,
      },
    });
});

const selectReadMark = prepareQuery('select_read_mark', (database) =>
  database
    .select()
    .from(readMarks)
    .where(and(eq(readMarks.userId, sql.placeholder('userId')), eq(readMarks.memoId, sql.placeholder('memoId')))),
);

async function advanceReadMarks(transaction: Transaction, marks: ReadMark[]): Promise<void> {
  await upsertReadMarks(transaction.database, {
    userId: transaction.user.id,
    marks: JSON.stringify(marks),
    markCount: marks.length,
  });
  publishUserStateChange(transaction);
}

export async function findLastReadAt({ database, user }: UserScope, memoId: string): Promise<string | undefined> {
  const [readMark] = await selectReadMark(database, { userId: user.id, memoId });
  return readMark?.lastReadAt;
}

/** Leaves other users' comments unread. */
export function markOwnChangeAsRead(transaction: Transaction, memoId: string): Promise<void> {
  return advanceReadMarks(transaction, [
    { memoId, lastReadAt: transaction.timestamp, commentsReadAt: EARLIEST_TIMESTAMP },
  ]);
}

/** Marks the readable memos that meet a condition, each at most up to its newest timestamp. */
async function markMemosAsRead(
  context: RequestContext,
  condition: SQL,
  timesByMemoId?: Map<string, string>,
): Promise<void> {
  const { database, user } = context;
  const newestTimestamp = sql`greatest(
    memos.updated_at,
    (select max(created_at) from comments where memo_id = memos.id),
    (select max(created_at) from notifications where memo_id = memos.id and user_id = ${user.id}))`;
  const previousReadAt = sql`(select comments_read_at from read_marks where user_id = ${user.id} and memo_id = memos.id)`;
  const rows = await database
    .select({ memoId: memos.id, newestTimestamp: sql`${newestTimestamp}`.mapWith(memos.updatedAt) })
    .from(memos)
    .where(and(condition, isReadableMemo(user), sql`${newestTimestamp} > coalesce(${previousReadAt}, '-infinity')`));

  const marks = rows.map(({ memoId, newestTimestamp }) => {
    const readAt = resolveDeviceTime(timesByMemoId?.get(memoId), newestTimestamp);
    return { memoId, lastReadAt: readAt, commentsReadAt: readAt };
  });
  for (const batch of splitIntoBatches(marks, MARKS_PER_TRANSACTION)) {
    await runUserTransaction(context, (transaction) => advanceReadMarks(transaction, batch));
  }
}

export function saveReadMarks(
  context: RequestContext,
  marks: Pick<ReadMark, 'memoId' | 'lastReadAt'>[],
): Promise<void> {
  const oldestFirst = marks.toSorted((left, right) => Date.parse(left.lastReadAt) - Date.parse(right.lastReadAt));
  const timesByMemoId = new Map(oldestFirst.map(({ memoId, lastReadAt }) => [memoId, lastReadAt]));
  return markMemosAsRead(context, isAnyOf(memos.id, [...timesByMemoId.keys()]), timesByMemoId);
}

export async function markAllAsRead(context: RequestContext): Promise<void> {
  for (const states of splitIntoBatches(await listChangedProjects(context), PROJECTS_PER_BATCH)) {
    await markMemosAsRead(
      context,
      isAnyOf(
        memos.projectId,
        states.map(({ projectId }) => projectId),
      ),
    );
    await saveReadProjects(context, states);
  }
}
