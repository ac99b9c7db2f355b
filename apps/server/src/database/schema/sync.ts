import type { Target } from '@project-documentation/domain';
import { index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { createBigIntegerColumn, referenceWithinCompany, timestamp } from './columns';
import { memos } from './memos';

/** Holds exactly one row. */
export const databaseEpoch = pgTable('database_epoch', { epoch: uuid().primaryKey() });

export const memoChanges = pgTable(
  'memo_changes',
  {
    companyId: uuid().notNull(),
    projectId: uuid().notNull(),
    folderId: uuid().notNull(),
    memoId: uuid().notNull(),
    changeNumber: createBigIntegerColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memoId, table.folderId] }),
    referenceWithinCompany('memo_changes_memo', [table.companyId, table.memoId], memos),
    index().on(table.projectId, table.changeNumber),
  ],
);

const userReference = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const readMarks = pgTable(
  'read_marks',
  {
    ...userReference,
    memoId: uuid().notNull(),
    lastReadAt: timestamp().notNull(),
    commentsReadAt: timestamp().notNull(),
    changeNumber: createBigIntegerColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.memoId] }), index().on(table.userId, table.changeNumber)],
);

/** A project's feed cursor as of the user's last "Mark all as read". */
export const readProjects = pgTable(
  'read_projects',
  { ...userReference, projectId: uuid().notNull(), cursor: text().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.projectId] })],
);

export const favorites = pgTable(
  'favorites',
  { ...userReference, targetType: text().$type<Target['targetType']>().notNull(), targetId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.targetType, table.targetId] })],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    ...userReference,
    key: text().notNull(),
    requestLine: text().notNull(),
    response: json().$type<{ body?: unknown }>().notNull(),
    createdAt: timestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
