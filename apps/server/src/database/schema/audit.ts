import type { AuditDetails, AuditEventType } from '@project-documentation/domain';
import { index, integer, json, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { companyReference } from './accounts';
import { bytea, createBigIntegerColumn, referenceWithinCompany, timestamp } from './columns';
import { projects } from './projects';

export const auditEvents = pgTable(
  'audit_events',
  {
    id: createBigIntegerColumn().primaryKey().generatedAlwaysAsIdentity(),
    ...companyReference,
    type: text().$type<AuditEventType>().notNull(),
    actorId: uuid().notNull(),
    projectId: uuid(),
    memoId: uuid(),
    subjectId: uuid().notNull(),
    /** json, unlike jsonb, keeps the key order that `hash` was computed with. */
    details: json().$type<AuditDetails>(),
    fileHashes: jsonb().$type<string[]>().notNull(),
    /** Erased with the details, so that they cannot be guessed from `hash`. */
    nonce: uuid(),
    hash: text().notNull(),
    createdAt: timestamp().notNull(),
  },
  (table) => [index().on(table.companyId, table.id), index().on(table.projectId, table.id), index().on(table.memoId)],
);
export type AuditEventRow = typeof auditEvents.$inferSelect;

export const checkpoints = pgTable(
  'checkpoints',
  {
    companyId: uuid().notNull(),
    projectId: uuid().notNull(),
    number: integer().notNull(),
    lastEventId: createBigIntegerColumn().notNull(),
    /** The previous checkpoint's hash, then one event hash per line. */
    content: text().notNull(),
    /** An RFC 3161 TimeStampResp for the SHA-256 of `content`. */
    timestampResponse: bytea(),
    createdAt: timestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.projectId, table.number] }),
    referenceWithinCompany('checkpoints_project', [table.companyId, table.projectId], projects),
  ],
);
