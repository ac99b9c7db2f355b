import { and, eq } from 'drizzle-orm';
import { auditEvents, comments, favorites, memos, memoVersions, notifications, readMarks } from '../../database/schema';
import type { FileResponse } from '../../http/send-file';
import type { CallerContext } from '../../request-context';
import { isInReadableFolder } from '../access/readable-conditions';
import { requireSelfOrAdmin } from '../access/require-access';
import { listDeviceSessions } from '../accounts/device-sessions';
import { listGroups } from '../groups/list-groups';
import { getUser } from '../users/list-users';

/** Project content is limited to folders that the caller can read, so an admin's export is the complete one. */
export async function exportUserData(context: CallerContext, userId: string): Promise<FileResponse> {
  const { database, user: caller } = context;
  requireSelfOrAdmin(caller, userId);
  const isReadable = isInReadableFolder(caller, memos);
  const { id, title, description, tags, lat, lng, createdAt } = memos;

  const data = {
    user: await getUser(context, userId),
    groups: (await listGroups(context)).filter(({ memberIds }) => memberIds.includes(userId)).map(({ name }) => name),
    devices: await listDeviceSessions(context, userId),
    memos: await database
      .select({ id, title, description, tags, lat, lng, createdAt })
      .from(memos)
      .where(and(eq(memos.createdBy, userId), isReadable)),
    versions: await database
      .select({
        id: memoVersions.id,
        memoId: id,
        fileName: memoVersions.fileName,
        capturedAt: memoVersions.capturedAt,
        createdAt: memoVersions.createdAt,
      })
      .from(memoVersions)
      .innerJoin(memos, eq(id, memoVersions.memoId))
      .where(and(eq(memoVersions.createdBy, userId), isReadable)),
    comments: await database
      .select({ id: comments.id, memoId: id, body: comments.body, createdAt: comments.createdAt })
      .from(comments)
      .innerJoin(memos, eq(id, comments.memoId))
      .where(and(eq(comments.companyId, caller.companyId), eq(comments.authorId, userId), isReadable)),
    actions: await database
      .select({ type: auditEvents.type, subjectId: auditEvents.subjectId, createdAt: auditEvents.createdAt })
      .from(auditEvents)
      .where(and(eq(auditEvents.companyId, caller.companyId), eq(auditEvents.actorId, userId))),
    notifications: await database.select().from(notifications).where(eq(notifications.userId, userId)),
    readMarks: await database
      .select({ memoId: readMarks.memoId, lastReadAt: readMarks.lastReadAt })
      .from(readMarks)
      .where(eq(readMarks.userId, userId)),
    favorites: await database.select().from(favorites).where(eq(favorites.userId, userId)),
  };
  return {
    content: Buffer.from(JSON.stringify(data, null, 2)),
    mimeType: 'application/json',
    fileName: 'personal-data.json',
  };
}
