import { formatMessage } from '@project-documentation/translations';
import { messageTranslations } from '@project-documentation/translations/outgoing-messages';
import { eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { companies, deviceSessions, memos, notifications, projects, users } from '../../database/schema';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { Services } from '../../services';
import { filterReaderIds } from '../access/list-readers';
import { removePushToken } from '../accounts/device-sessions';
import { getMemoRow } from '../memos/memo-rows';

const MAX_REFUSAL_COUNT = 4;

interface PushJob {
  notificationId: string;
  deviceSessionId: string;
  /** How often the push service has asked for a later attempt. */
  refusalCount?: number;
}

const actors = alias(users, 'actors');

/** Sends one notification to one device. The text never includes the comment or the memo's title. */
export async function sendPush({ database, pushSenders, logger }: Services, job: PushJob): Promise<void> {
  const [row] = await database
    .select({
      notification: notifications,
      session: deviceSessions,
      language: users.language,
      omitNames: companies.omitNamesInPush,
      names: { projectName: projects.name, authorName: actors.displayName },
    })
    .from(notifications)
    .innerJoin(deviceSessions, eq(deviceSessions.id, job.deviceSessionId))
    .innerJoin(users, eq(users.id, notifications.userId))
    .innerJoin(actors, eq(actors.id, notifications.actorId))
    .innerJoin(companies, eq(companies.id, notifications.companyId))
    .innerJoin(memos, eq(memos.id, notifications.memoId))
    .innerJoin(projects, eq(projects.id, memos.projectId))
    .where(eq(notifications.id, job.notificationId));
  if (!row?.session.pushPlatform || !row.session.pushToken) return;

  const { userId, memoId, commentId, kind } = row.notification;
  // A retry can run after the user lost access.
  const readerIds = await filterReaderIds(database, [userId], await getMemoRow(database, memoId));
  if (readerIds.length === 0) return;

  const texts = messageTranslations[row.language];
  const outcome = await pushSenders[row.session.pushPlatform]?.sendPush({
    deviceToken: row.session.pushToken,
    title: row.omitNames ? texts.productName : row.names.projectName,
    body: formatMessage(texts.push[kind], {
      authorName: row.omitNames ? texts.push.unnamedAuthor : row.names.authorName,
    }),
    payload: { memoId, commentId, ...(!row.omitNames && row.names) },
  });
  if (outcome === undefined || outcome === 'sent') return;
  if (outcome === 'invalid-token') return removePushToken(database, row.session.pushToken);

  logger.warn({ reason: outcome.reason }, 'a push was refused');
  const refusalCount = (job.refusalCount ?? 0) + 1;
  if (outcome.retryAfterSeconds === undefined || refusalCount === MAX_REFUSAL_COUNT) return;
  const delaySeconds = outcome.retryAfterSeconds * 2 ** (refusalCount - 1);
  await enqueueJob(database, 'sendPush', { ...job, refusalCount }, { delaySeconds });
}
