import { randomBytes, randomUUID } from 'node:crypto';
import { ApiError, type Webhook, type WebhookFields } from '@project-documentation/domain';
import { eq, getTableColumns } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { webhooks } from '../../database/schema';
import type { RequestContext, UserScope } from '../../request-context';
import type { ServerSettings } from '../../services';
import { runCompanyTransaction } from '../../transactions/company-transaction';
import type { Transaction } from '../../transactions/write-transaction';
import { requireAdmin, requireCompanyRow } from '../access/require-access';
import { appendAuditEvent } from '../audit/append-audit-event';

const { secret, ...webhookColumns } = getTableColumns(webhooks);

/** Gives early feedback for literal addresses. Each delivery checks the address that the host name resolves to. */
function requireAllowedUrl({ allowPrivateWebhooks }: ServerSettings, url: string): void {
  const host = new URL(url).hostname.replace(/^\[|\]$/g, '');
  const isPrivate = host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() !== 'unicast');
  if (isPrivate && !allowPrivateWebhooks)
    throw new ApiError('webhook_address_refused', `host ${host} is not a public address`);
}

/** Only the host is recorded, because the path of a receiver's URL is often a secret. */
function auditWebhook(
  transaction: Transaction,
  type: 'webhook-saved' | 'webhook-deleted',
  { id, url }: Webhook,
): Promise<void> {
  return appendAuditEvent(transaction, { type, subjectId: id, name: new URL(url).host });
}

export async function listWebhooks({ database, user }: UserScope): Promise<Webhook[]> {
  requireAdmin(user);
  return database
    .select(webhookColumns)
    .from(webhooks)
    .where(eq(webhooks.companyId, user.companyId))
    .orderBy(webhooks.createdAt, webhooks.id);
}

export async function getWebhook({ database, user }: UserScope, webhookId: string): Promise<Webhook> {
  requireAdmin(user);
  return requireCompanyRow(
    user,
    await database.select(webhookColumns).from(webhooks).where(eq(webhooks.id, webhookId)),
    `webhook ${webhookId}`,
  );
}

export async function createWebhook(
  context: RequestContext,
  input: WebhookFields & { id?: string },
): Promise<Webhook & { secret: string }> {
  requireAdmin(context.user);
  requireAllowedUrl(context.settings, input.url);
  return runCompanyTransaction(context, async (transaction) => {
    const { database, user, timestamp } = transaction;
    const webhook = {
      id: randomUUID(),
      active: true,
      ...input,
      companyId: user.companyId,
      secret: `whsec_${randomBytes(32).toString('base64')}`,
      createdAt: timestamp,
    };
    await database.insert(webhooks).values(webhook);
    await auditWebhook(transaction, 'webhook-saved', webhook);
    return webhook;
  });
}

export function updateWebhook(
  context: RequestContext,
  webhookId: string,
  fields: Partial<WebhookFields>,
): Promise<Webhook> {
  return runCompanyTransaction(context, async (transaction) => {
    const webhook = { ...(await getWebhook(transaction, webhookId)), ...fields };
    if (fields.url) requireAllowedUrl(context.settings, fields.url);
    await transaction.database.update(webhooks).set(webhook).where(eq(webhooks.id, webhookId));
    await auditWebhook(transaction, 'webhook-saved', webhook);
    return webhook;
  });
}

export function deleteWebhook(context: RequestContext, webhookId: string): Promise<void> {
  return runCompanyTransaction(context, async (transaction) => {
    const webhook = await getWebhook(transaction, webhookId);
    await transaction.database.delete(webhooks).where(eq(webhooks.id, webhookId));
    await auditWebhook(transaction, 'webhook-deleted', webhook);
  });
}
