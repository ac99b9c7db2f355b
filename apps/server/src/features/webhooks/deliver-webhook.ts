import type { WebhookDelivery } from '@project-documentation/domain';
import { getUnixTime } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import { Webhook } from 'standardwebhooks';
import { webhookDeliveries, webhooks } from '../../database/schema';
import { runTransaction } from '../../database/transaction';
import type { Services } from '../../services';
import { enqueueDeliveryAttempt } from './enqueue-webhook-event';
import { postWebhook } from './post-webhook';

const TIMEOUT_MS = 15_000;
const RETRY_DELAYS_SECONDS = [10, 60, 600, 3_600, 21_600];

async function attemptDelivery(
  { clock, settings }: Services,
  webhook: typeof webhooks.$inferSelect,
  { id, payload }: WebhookDelivery,
): Promise<Pick<WebhookDelivery, 'responseStatus' | 'error'>> {
  const currentTime = clock.getCurrentTime();
  const headers = {
    'content-type': 'application/json',
    'user-agent': 'Project-Documentation',
    'webhook-id': id,
    'webhook-timestamp': String(getUnixTime(currentTime)),
    'webhook-signature': new Webhook(webhook.secret).sign(id, currentTime, payload),
  };
  try {
    const status = await postWebhook({
      url: webhook.url,
      headers,
      body: payload,
      allowPrivateAddress: settings.allowPrivateWebhooks,
      timeoutMs: TIMEOUT_MS,
    });
    return { responseStatus: status, error: status >= 200 && status < 300 ? null : `status ${status}` };
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    return { responseStatus: null, error: message || (code ?? 'connection failed') };
  }
}

/** attemptCount identifies the attempt, so that a job which a redelivery made obsolete does nothing. */
export async function deliverWebhook(
  services: Services,
  { deliveryId, attemptCount }: { deliveryId: string; attemptCount: number },
): Promise<void> {
  const [row] = await services.database
    .select({ delivery: webhookDeliveries, webhook: webhooks })
    .from(webhookDeliveries)
    .innerJoin(webhooks, eq(webhooks.id, webhookDeliveries.webhookId))
    .where(
      and(
        eq(webhookDeliveries.id, deliveryId),
        eq(webhookDeliveries.state, 'pending'),
        eq(webhookDeliveries.attemptCount, attemptCount),
      ),
    );
  if (!row) return;

  const outcome = await attemptDelivery(services, row.webhook, row.delivery);
  const retryDelaySeconds = outcome.error && row.webhook.active ? RETRY_DELAYS_SECONDS[attemptCount] : undefined;
  const finalState = outcome.error ? 'failed' : 'delivered';
  await runTransaction(services.database, async (database) => {
    const values = {
      ...outcome,
      attemptCount: attemptCount + 1,
      lastAttemptAt: services.clock.getCurrentTime().toISOString(),
    };
    await database
      .update(webhookDeliveries)
      .set({ ...values, state: retryDelaySeconds ? 'pending' : finalState })
      .where(eq(webhookDeliveries.id, deliveryId));
    if (retryDelaySeconds) await enqueueDeliveryAttempt(database, { ...row.delivery, ...values }, retryDelaySeconds);
  });
}
