import { randomUUID } from 'node:crypto';
import type { WebhookDelivery } from '@project-documentation/domain';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { getOnlyRow, omitCompanyId, prepareQuery } from '../../database/queries';
import { webhookDeliveries, webhooks, type AuditEventRow } from '../../database/schema';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { ProjectTransaction } from '../../transactions/project-transaction';
import type { Transaction } from '../../transactions/write-transaction';

export const deliveryColumns = omitCompanyId(getTableColumns(webhookDeliveries));

const selectSubscribedWebhooks = prepareQuery('select_subscribed_webhooks', (database) =>
  database
    .select({ id: webhooks.id })
    .from(webhooks)
    .where(
      and(
        eq(webhooks.companyId, sql.placeholder('companyId')),
        webhooks.active,
        sql`${webhooks.events} ? ${sql.placeholder('type')}`,
      ),
    ),
);

/** The concurrency key keeps a slow receiver from occupying more than one worker. */
export function enqueueDeliveryAttempt(
  database: Database,
  delivery: Pick<WebhookDelivery, 'id' | 'webhookId' | 'attemptCount'>,
  delaySeconds = 0,
): Promise<void> {
  const payload = { deliveryId: delivery.id, attemptCount: delivery.attemptCount };
  return enqueueJob(database, 'deliverWebhook', payload, {
    concurrencyKey: `webhook:${delivery.webhookId}`,
    delaySeconds,
  });
}

export async function insertDelivery(
  { database, user, timestamp }: Transaction,
  webhookId: string,
  type: string,
  data: object,
): Promise<WebhookDelivery> {
  const payload = JSON.stringify({ type, timestamp, data });
  const delivery = await database
    .insert(webhookDeliveries)
    .values({ id: randomUUID(), companyId: user.companyId, webhookId, eventType: type, payload, createdAt: timestamp })
    .returning(deliveryColumns)
    .then(getOnlyRow);
  await enqueueDeliveryAttempt(database, delivery);
  return delivery;
}

/** The payload holds ids only. A receiver fetches the content with its API key. */
export async function enqueueWebhookEvent(
  transaction: ProjectTransaction,
  { type, subjectId, memoId }: Pick<AuditEventRow, 'type' | 'subjectId' | 'memoId'>,
): Promise<void> {
  const { database, user, project } = transaction;
  const data = {
    id: subjectId,
    projectId: project.id,
    projectExternalId: project.externalId,
    memoId,
    actorId: user.id,
  };
  for (const webhook of await selectSubscribedWebhooks(database, { companyId: user.companyId, type })) {
    await insertDelivery(transaction, webhook.id, type, data);
  }
}
