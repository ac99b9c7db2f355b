import type { ApiKey, WebhookDelivery, WebhookEvent } from '@project-documentation/domain';
import { boolean, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { companyReference, users } from './accounts';
import { referenceWithinCompany, timestamp } from './columns';

export const apiKeys = pgTable(
  'api_keys',
  {
    id: uuid().primaryKey(),
    companyId: uuid().notNull(),
    name: text().notNull(),
    scope: text().$type<ApiKey['scope']>().notNull(),
    keyPrefix: text().notNull(),
    keyHash: text().notNull().unique('api_keys_key_hash_unique'),
    createdBy: uuid().notNull(),
    createdAt: timestamp().notNull(),
    lastUsedAt: timestamp(),
  },
  (table) => [
    referenceWithinCompany('api_keys_creator', [table.companyId, table.createdBy], users),
    index().on(table.companyId),
  ],
);

export const webhooks = pgTable(
  'webhooks',
  {
    id: uuid().primaryKey(),
    ...companyReference,
    url: text().notNull(),
    events: jsonb().$type<WebhookEvent[]>().notNull(),
    secret: text().notNull(),
    active: boolean().notNull().default(true),
    createdAt: timestamp().notNull(),
  },
  (table) => [unique('webhooks_company_key').on(table.companyId, table.id)],
);

export const webhookDeliveries = pgTable(
  'webhook_deliveries',
  {
    id: uuid().primaryKey(),
    companyId: uuid().notNull(),
    webhookId: uuid().notNull(),
    eventType: text().notNull(),
    payload: text().notNull(),
    state: text().$type<WebhookDelivery['state']>().notNull().default('pending'),
    attemptCount: integer().notNull().default(0),
    responseStatus: integer(),
    error: text(),
    createdAt: timestamp().notNull(),
    lastAttemptAt: timestamp(),
  },
  (table) => [
    referenceWithinCompany('webhook_deliveries_webhook', [table.companyId, table.webhookId], webhooks),
    index().on(table.webhookId, table.createdAt),
  ],
);
