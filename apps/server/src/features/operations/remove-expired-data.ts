import { subDays } from 'date-fns';
import { and, lt, sql } from 'drizzle-orm';
import {
  attemptCounters,
  deviceSessions,
  idempotencyKeys,
  invites,
  reports,
  signInCodes,
  uploads,
  webhookDeliveries,
} from '../../database/schema';
import { runTransaction } from '../../database/transaction';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { Services } from '../../services';
import { SESSION_IDLE_DAYS } from '../accounts/sessions';
import { getReportFileKey } from '../reports/report-rows';
import { discardUpload } from '../uploads/cancel-upload';

const RETENTION_DAYS = {
  abandonedUpload: 7,
  report: 7,
  idempotencyKey: 30,
  webhookDelivery: 30,
  expiredInvite: 30,
  failedJob: 30,
};

export async function removeExpiredData(services: Services): Promise<void> {
  const { database, clock } = services;
  const getCutoff = (days: number): string => subDays(clock.getCurrentTime(), days).toISOString();

  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, getCutoff(0)));
  await database.delete(attemptCounters).where(lt(attemptCounters.expiresAt, getCutoff(0)));
  await database.delete(invites).where(lt(invites.expiresAt, getCutoff(RETENTION_DAYS.expiredInvite)));
  await database.delete(deviceSessions).where(lt(deviceSessions.lastSeenAt, getCutoff(SESSION_IDLE_DAYS)));
  await database.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, getCutoff(RETENTION_DAYS.idempotencyKey)));
  await database
    .delete(webhookDeliveries)
    .where(lt(webhookDeliveries.createdAt, getCutoff(RETENTION_DAYS.webhookDelivery)));
  await database.execute(sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts and updated_at < ${getCutoff(RETENTION_DAYS.failedJob)}))`);

  await runTransaction(database, async (transactionDatabase) => {
    const rows = await transactionDatabase
      .delete(reports)
      .where(lt(reports.createdAt, getCutoff(RETENTION_DAYS.report)))
      .returning();
    if (rows.length > 0)
      await enqueueJob(transactionDatabase, 'deleteFiles', { fileKeys: rows.map(getReportFileKey), uploadIds: [] });
  });

  // The memo stays, so a phone that returns later sends the file again from its first byte.
  const isAbandoned = and(
    sql`${uploads.state} <> 'done'`,
    lt(uploads.renewedAt, getCutoff(RETENTION_DAYS.abandonedUpload)),
  );
  for (const { id } of await database.select().from(uploads).where(isAbandoned)) await discardUpload(services, id);
}
