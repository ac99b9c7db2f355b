import type {
  AccessLevel,
  CreateMemoInput,
  DefectStatus,
  Manifest,
  Memo,
  MemoKind,
  Project,
  Target,
} from '@project-documentation/domain';
import { isNotNull, sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { CaptureKind } from '../adapters/files';
import type { DisplayedMemo, MemoCard } from '../memos/displayed-memo';
import type { Change, ChangeSubject, StoredError } from '../outbox/changes';

// Replicated tables have primary keys and plain indexes only. A foreign key or a unique index could refuse a page
// that arrives in an unexpected order, and sync would stop for good.

/** One row. */
export const manifests = sqliteTable('manifests', {
  id: integer().primaryKey(),
  manifest: text({ mode: 'json' }).$type<Omit<Manifest, 'projects'>>().notNull(),
});

export const projects = sqliteTable('projects', {
  id: text().primaryKey(),
  companyId: text().notNull(),
  name: text().notNull(),
  templateId: text(),
  address: text(),
  projectNumber: text(),
  customerName: text(),
  externalId: text(),
  lat: real(),
  lng: real(),
  radiusM: integer().notNull(),
  status: text().$type<Project['status']>().notNull(),
  qrCode: text().notNull(),
  createdBy: text().notNull(),
  createdAt: text().notNull(),
  level: text().$type<AccessLevel>(),
});

/** A project has a row once its first page is stored. */
export const projectFeeds = sqliteTable('projectFeeds', {
  projectId: text().primaryKey(),
  cursor: text().notNull(),
  hasMore: integer({ mode: 'boolean' }).notNull(),
});

export const folders = sqliteTable(
  'folders',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    parentId: text(),
    name: text().notNull(),
    path: text().notNull(),
    pathIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    order: integer().notNull(),
    qrCode: text().notNull(),
    level: text().$type<AccessLevel>(),
    isStale: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('foldersByParent').on(table.projectId, table.parentId, table.order),
    index('foldersByQrCode').on(table.qrCode),
  ],
);

export const readerGrants = sqliteTable(
  'readerGrants',
  { projectId: text().notNull(), folderId: text(), principalId: text().notNull() },
  (table) => [index('readerGrantsByProject').on(table.projectId)],
);

/** The server copy of each memo. Only the sync loop writes it. */
export const serverMemos = sqliteTable(
  'serverMemos',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    folderId: text().notNull(),
    isStale: integer({ mode: 'boolean' }).notNull(),
    memo: text({ mode: 'json' }).$type<Memo>().notNull(),
  },
  (table) => [index('serverMemosByProject').on(table.projectId, table.folderId, table.isStale)],
);

/** The displayed copy of each memo: the server copy with its pending changes. Only rebuildMemos writes it. */
export const memos = sqliteTable(
  'memos',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    folderId: text().notNull(),
    kind: text().$type<MemoKind>().notNull(),
    /** The title as buildSearchText returns it, for ranking. */
    searchTitle: text().notNull(),
    createdBy: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    captureDate: text().notNull(),
    unread: integer({ mode: 'boolean' }).notNull(),
    /** The time of the newest unread comment by another user. */
    newCommentAt: text(),
    /** The time of the newest unread notification. */
    newNotificationAt: text(),
    defectStatus: text().$type<DefectStatus>(),
    /** A user or group id. */
    defectAssigneeId: text(),
    defectDueDate: text(),
    diaryDate: text(),
    repairOfMemoId: text(),
    planMemoId: text(),
    card: text({ mode: 'json' }).$type<MemoCard>().notNull(),
    /** Null while the memo equals its server copy. Read whole memos with getMemo and listMemos. */
    changedMemo: text({ mode: 'json' }).$type<DisplayedMemo>(),
  },
  (table) => [
    index('memosByFolder').on(table.folderId, table.captureDate, table.createdAt),
    index('memosByProject').on(table.projectId, table.captureDate),
    index('memosByUnread').on(table.unread, table.updatedAt),
    index('unreadMemosByFolder')
      .on(table.projectId, table.folderId)
      .where(sql`unread = 1`),
    index('memosByNewComment').on(table.newCommentAt).where(isNotNull(table.newCommentAt)),
    index('memosByNewNotification').on(table.newNotificationAt).where(isNotNull(table.newNotificationAt)),
    index('defectsByProject').on(table.projectId, table.defectStatus).where(isNotNull(table.defectStatus)),
    index('defectsByAssignee').on(table.defectAssigneeId, table.defectStatus).where(isNotNull(table.defectAssigneeId)),
    index('memosByDiaryDate').on(table.projectId, table.diaryDate).where(isNotNull(table.diaryDate)),
    index('memosByRepairedDefect').on(table.repairOfMemoId).where(isNotNull(table.repairOfMemoId)),
    index('memosByPlan').on(table.planMemoId).where(isNotNull(table.planMemoId)),
  ],
);

/** Joins `memos` to `memoSearch`. VACUUM may renumber it, so it must not run while `memos` has rows. */
export const memoRowId = sql<number>`${memos}.rowid`;

/** A contentless FTS5 trigram index over the results of buildSearchText. It supports MATCH and returns only rowid. */
export const memoSearch = sqliteTable('memoSearch', { rowid: integer().notNull(), title: text(), body: text() });

export const readMarks = sqliteTable('readMarks', {
  memoId: text().primaryKey(),
  lastReadAt: text().notNull(),
  commentsReadAt: text().notNull(),
});

/** The server's list with the pending changes. A row may name a target that is not on the device. */
export const favorites = sqliteTable('favorites', {
  targetId: text().primaryKey(),
  targetType: text().$type<Target['targetType']>().notNull(),
});

export const cachedFiles = sqliteTable(
  'cachedFiles',
  {
    path: text().primaryKey(),
    memoId: text().notNull(),
    sizeBytes: integer().notNull(),
    lastUsedAt: integer().notNull(),
  },
  (table) => [index('cachedFilesByMemo').on(table.memoId), index('cachedFilesByUse').on(table.lastUsedAt)],
);

/** Projects that the user made "Available offline". */
export const offlineProjects = sqliteTable('offlineProjects', { projectId: text().primaryKey() });

// The tables below hold what exists only on this device. Sign-out keeps them.

export const accountValues = sqliteTable('accountValues', {
  key: text().$type<'epoch' | 'userStateCursor' | 'lastFolderId' | 'pickerFolderId'>().primaryKey(),
  value: text().notNull(),
});

export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    /** The Idempotency-Key. For an upload or an edit, also the id of the version. */
    id: text().notNull().unique(),
    /** Entries with the same targetId are sent in order. For a change of a memo, it is the memo's id. */
    targetId: text().notNull(),
    state: text().$type<'pending' | 'accepted' | 'rejected'>().notNull(),
    createdAt: text().notNull(),
    acceptedAt: integer(),
    error: text({ mode: 'json' }).$type<StoredError>(),
    /** Null when the entry holds nothing that the user could want to keep. Its refusal is ignored. */
    subject: text({ mode: 'json' }).$type<ChangeSubject>(),
    change: text({ mode: 'json' }).$type<Change>().notNull(),
  },
  (table) => [index('outboxByState').on(table.state, table.targetId)],
);

/** The transfer state of the outbox entry with the same id. */
export const uploadJobs = sqliteTable('uploadJobs', {
  id: text().primaryKey(),
  memoId: text().notNull(),
  /** Relative to the app's data directory. */
  localUri: text().notNull(),
  fileName: text().notNull(),
  mimeType: text().notNull(),
  /** Null until the file is compressed and hashed. After that its content never changes. */
  sha256: text(),
  bytesSent: integer().notNull(),
  totalBytes: integer().notNull(),
  state: text().$type<'queued' | 'uploading' | 'paused' | 'failed' | 'done'>().notNull(),
  /** The retries since the last confirmed progress. */
  attempts: integer().notNull(),
  nextAttemptAt: integer(),
  error: text({ mode: 'json' }).$type<StoredError>(),
  /** How often compression was started. */
  compressionCount: integer().notNull().default(0),
});

/** A capture has a row from its start until its memo is committed. */
export const captures = sqliteTable('captures', {
  /** Becomes the id of the upload job. */
  id: text().primaryKey(),
  kind: text().$type<CaptureKind>().notNull(),
  startTime: integer().notNull(),
  fields: text({ mode: 'json' }).$type<Omit<CreateMemoInput, 'kind'>>().notNull(),
});

export const drafts = sqliteTable('drafts', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
