import type {
  Defect,
  EditOperation,
  ErrorCode,
  MemoKind,
  MemoVersion,
  Mention,
  Notification,
  Pin,
  UploadStatus,
} from '@project-documentation/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { createBigIntegerColumn, nullableJsonb, referenceWithinCompany, timestamp } from './columns';
import { folders } from './projects';
import { formTemplateVersions } from './templates';

export const memos = pgTable(
  'memos',
  {
    id: uuid().primaryKey(),
    companyId: uuid().notNull(),
    projectId: uuid().notNull(),
    folderId: uuid().notNull(),
    kind: text().$type<MemoKind>().notNull(),
    title: text().notNull(),
    description: text().notNull().default(''),
    tags: jsonb().$type<string[]>().notNull().default([]),
    captureDate: date().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    currentVersionId: uuid(),
    awaitingUpload: boolean().notNull(),
    formTemplateVersionId: uuid(),
    diaryDate: date(),
    conflictOfMemoId: uuid(),
    repairOfMemoId: uuid(),
    pin: nullableJsonb().$type<Pin>(),
    defect: nullableJsonb().$type<Defect>(),
    commentCount: integer().notNull().default(0),
    deleted: boolean().notNull().default(false),
    erased: boolean().notNull().default(false),
    createdBy: uuid().notNull(),
    createdAt: timestamp().notNull(),
    updatedAt: timestamp().notNull(),
    importedAt: timestamp(),
  },
  (table) => [
    unique('memos_company_key').on(table.companyId, table.id),
    referenceWithinCompany('memos_folder', [table.companyId, table.folderId], folders),
    referenceWithinCompany('memos_creator', [table.companyId, table.createdBy], users),
    referenceWithinCompany('memos_form', [table.companyId, table.formTemplateVersionId], formTemplateVersions),
    index().on(table.folderId, table.createdAt, table.id),
    index().on(table.projectId, table.createdAt, table.id),
    index().on(table.companyId, table.updatedAt),
    index().on(table.createdBy),
    index('memos_defects')
      .on(table.companyId, table.projectId)
      .where(sql`defect is not null`),
    index('memos_pins')
      .on(table.projectId)
      .where(sql`pin is not null`),
  ],
);
export type MemoRow = typeof memos.$inferSelect;

export const memoVersions = pgTable(
  'memo_versions',
  {
    id: uuid().primaryKey(),
    companyId: uuid().notNull(),
    memoId: uuid().notNull(),
    number: integer().notNull(),
    fileKey: text().notNull(),
    fileName: text().notNull(),
    mimeType: text().notNull(),
    sizeBytes: createBigIntegerColumn().notNull(),
    sha256: text().notNull(),
    signed: boolean().notNull().default(false),
    capturedAt: text(),
    width: integer(),
    height: integer(),
    durationSeconds: doublePrecision(),
    pageCount: integer(),
    formFieldCount: integer(),
    editRestriction: text().$type<NonNullable<MemoVersion['editRestriction']>>(),
    previewState: text().$type<MemoVersion['previewState']>().notNull().default('pending'),
    thumbhash: text(),
    sourceVersionId: uuid(),
    operations: jsonb().$type<EditOperation[]>().notNull().default([]),
    createdBy: uuid().notNull(),
    createdAt: timestamp().notNull(),
  },
  (table) => [
    unique('memo_versions_number').on(table.memoId, table.number),
    referenceWithinCompany('memo_versions_memo', [table.companyId, table.memoId], memos),
    referenceWithinCompany('memo_versions_creator', [table.companyId, table.createdBy], users),
    index().on(table.createdBy),
  ],
);

export const uploads = pgTable(
  'uploads',
  {
    id: uuid().primaryKey(),
    companyId: uuid().notNull(),
    memoId: uuid().notNull(),
    fileName: text().notNull(),
    sizeBytes: createBigIntegerColumn().notNull(),
    sha256: text().notNull(),
    capturedAt: text(),
    baseVersionId: uuid(),
    state: text().$type<UploadStatus['state']>().notNull(),
    errorCode: text().$type<ErrorCode>(),
    createdBy: uuid().notNull(),
    renewedAt: timestamp().notNull(),
  },
  (table) => [
    referenceWithinCompany('uploads_memo', [table.companyId, table.memoId], memos),
    index().on(table.memoId),
    index('uploads_unfinished')
      .on(table.companyId)
      .where(sql`state <> 'done'`),
  ],
);
export type UploadRow = typeof uploads.$inferSelect;

export const checklistItems = pgTable(
  'checklist_items',
  {
    id: uuid().notNull(),
    companyId: uuid().notNull(),
    memoId: uuid().notNull(),
    text: text().notNull(),
    done: boolean().notNull(),
    doneBy: uuid(),
    doneAt: timestamp(),
    order: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memoId, table.id] }),
    referenceWithinCompany('checklist_items_memo', [table.companyId, table.memoId], memos),
  ],
);

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey(),
    companyId: uuid().notNull(),
    memoId: uuid().notNull(),
    authorId: uuid().notNull(),
    body: text().notNull(),
    mentions: jsonb().$type<Mention[]>().notNull(),
    createdAt: timestamp().notNull(),
    editedAt: timestamp(),
  },
  (table) => [
    referenceWithinCompany('comments_memo', [table.companyId, table.memoId], memos),
    referenceWithinCompany('comments_author', [table.companyId, table.authorId], users),
    index().on(table.memoId, table.createdAt),
    index().on(table.companyId, table.createdAt),
  ],
);

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey(),
    companyId: uuid().notNull(),
    userId: uuid().notNull(),
    memoId: uuid().notNull(),
    commentId: uuid(),
    actorId: uuid().notNull(),
    kind: text().$type<Notification['kind']>().notNull(),
    createdAt: timestamp().notNull(),
  },
  (table) => [
    unique('notifications_once_per_comment').on(table.memoId, table.userId, table.commentId),
    referenceWithinCompany('notifications_memo', [table.companyId, table.memoId], memos),
    referenceWithinCompany('notifications_user', [table.companyId, table.userId], users),
    index().on(table.userId, table.createdAt),
  ],
);

/** One row for a memo's own texts, one for each comment, and one for each part of its current file's text. */
export const searchEntries = pgTable(
  'search_entries',
  {
    memoId: uuid().notNull(),
    /** `memo`, a comment's id, or a name that starts with `file`. */
    source: text().notNull(),
    // Copied from the memo, so that a search filters and sorts without a join.
    companyId: uuid().notNull(),
    projectId: uuid().notNull(),
    folderId: uuid().notNull(),
    memoCreatedAt: timestamp().notNull(),
    hidden: boolean().notNull(),
    titleText: text().notNull(),
    searchText: text().notNull(),
    /** For snippets. */
    originalText: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memoId, table.source] }),
    referenceWithinCompany('search_entries_memo', [table.companyId, table.memoId], memos),
    // Every search scans the pending list, so it is kept far below its default of 4 MB.
    index('search_entries_trigrams')
      .using('gin', table.companyId, table.searchText.op('gin_trgm_ops'))
      .with({ gin_pending_list_limit: 512 }),
  ],
);
