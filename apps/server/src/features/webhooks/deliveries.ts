import type { Page, PageQuery, WebhookDelivery } from '@project-documentation/domain';
import { and, desc, eq, sql } from 'drizzle-orm';
import { buildPage, decodeTimePosition, getTimePosition } from '../../database/pagination';
import { omitCompanyId } from '../../database/queries';
import { webhookDeliveries } from '../../database/schema';
import type { RequestContext, UserScope } from '../../request-context';
import { runCompanyTransaction } from '../../transactions/company-transaction';
import { requireAdmin, requireCompanyRow } from '../access/require-access';
import { deliveryColumns, enqueueDeliveryAttempt, insertDelivery } from './enqueue-webhook-event';
import { getWebhook } from './webhooks';

export async function listDeliveries(
  scope: UserScope,
  webhookId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<WebhookDelivery>> {
  await getWebhook(scope, webhookId);
  const { createdAt, id } = webhookDeliveries;
  const position = decodeTimePosition(cursor);
  const rows = await scope.database
    .select(deliveryColumns)
    .from(webhookDeliveries)
    .where(
      and(
        eq(webhookDeliveries.webhookId, webhookId),
        sql`(${createdAt}, ${id}) < (${position.createdAt}, ${position.id})`,
      ),
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(limit + 1);
  return buildPage(rows, limit, getTimePosition);
}

export function sendTestEvent(context: RequestContext, webhookId: string): Promise<WebhookDelivery> {
  return runCompanyTransaction(context, async (transaction) => {
    await getWebhook(transaction, webhookId);
    return insertDelivery(transaction, webhookId, 'test', { id: webhookId, actorId: context.user.id });
  });
}

/** The delivery keeps its id, so that a receiver can recognize a duplicate by the webhook-id header. */
export async function redeliverWebhook(context: RequestContext, deliveryId: string): Promise<WebhookDelivery> {
  requireAdmin(context.user);
  return runCompanyTransaction(context, async ({ database, user }) => {
    const hasId = eq(webhookDeliveries.id, deliveryId);
    const delivery = requireCompanyRow(
      user,
      await database.select().from(webhookDeliveries).where(hasId),
      `delivery ${deliveryId}`,
    );
    await database.update(webhookDeliveries).set({ state: 'pending' }).where(hasId);
    await enqueueDeliveryAttempt(database, delivery);
    return { ...omitCompanyId(delivery), state: 'pending' };
  });
}
