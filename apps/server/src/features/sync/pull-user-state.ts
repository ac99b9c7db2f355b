import type { FeedQuery, UserStatePage } from '@project-documentation/domain';
import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import { decodeCursor, encodeCursor } from '../../database/pagination';
import { favorites, readMarks } from '../../database/schema';
import type { UserScope } from '../../request-context';
import { getEpoch } from './epoch';

const userStateCursorSchema = z.object({ epoch: z.string(), changeNumber: z.int() });

export async function pullUserState({ database, user }: UserScope, query: FeedQuery): Promise<UserStatePage> {
  const givenCursor = query.cursor ? decodeCursor(query.cursor, userStateCursorSchema) : null;
  const epoch = await getEpoch(database);
  const startNumber = givenCursor?.epoch === epoch ? givenCursor.changeNumber : 0;

  const rows = await database
    .select()
    .from(readMarks)
    .where(and(eq(readMarks.userId, user.id), gt(readMarks.changeNumber, startNumber)))
    .orderBy(readMarks.changeNumber)
    .limit(query.limit + 1);
  const page = rows.slice(0, query.limit);
  return {
    readMarks: page.map(({ memoId, lastReadAt, commentsReadAt }) => ({ memoId, lastReadAt, commentsReadAt })),
    favorites: await database
      .select({ targetType: favorites.targetType, targetId: favorites.targetId })
      .from(favorites)
      .where(eq(favorites.userId, user.id)),
    cursor: encodeCursor({ epoch, changeNumber: page.at(-1)?.changeNumber ?? startNumber }),
    hasMore: rows.length > page.length,
    reset: givenCursor !== null && givenCursor.epoch !== epoch,
  };
}
