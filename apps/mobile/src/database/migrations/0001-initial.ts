export const initialMigration = `
CREATE TABLE accountValues (
  key text PRIMARY KEY NOT NULL,
  value text NOT NULL
);

CREATE TABLE cachedFiles (
  path text PRIMARY KEY NOT NULL,
  memoId text NOT NULL,
  sizeBytes integer NOT NULL,
  lastUsedAt integer NOT NULL
);

CREATE INDEX cachedFilesByMemo ON cachedFiles (memoId);
CREATE INDEX cachedFilesByUse ON cachedFiles (lastUsedAt);
CREATE TABLE drafts (
  key text PRIMARY KEY NOT NULL,
  value text NOT NULL
);

CREATE TABLE favorites (
  targetId text PRIMARY KEY NOT NULL,
  targetType text NOT NULL
);

CREATE TABLE folders (
  id text PRIMARY KEY NOT NULL,
  projectId text NOT NULL,
  parentId text,
  name text NOT NULL,
  path text NOT NULL,
  pathIds text NOT NULL,
  "order" integer NOT NULL,
  qrCode text NOT NULL,
  level text,
  isStale integer NOT NULL
);

CREATE INDEX foldersByParent ON folders (projectId,parentId,"order");
CREATE INDEX foldersByQrCode ON folders (qrCode);
CREATE TABLE manifests (
  id integer PRIMARY KEY NOT NULL,
  manifest text NOT NULL
);

CREATE VIRTUAL TABLE memoSearch USING fts5(
  title, body, content = '', contentless_delete = 1, tokenize = 'trigram case_sensitive 1'
);

CREATE TABLE memos (
  id text PRIMARY KEY NOT NULL,
  projectId text NOT NULL,
  folderId text NOT NULL,
  kind text NOT NULL,
  searchTitle text NOT NULL,
  createdBy text NOT NULL,
  createdAt text NOT NULL,
  updatedAt text NOT NULL,
  captureDate text NOT NULL,
  unread integer NOT NULL,
  newCommentAt text,
  newNotificationAt text,
  defectStatus text,
  defectAssigneeId text,
  defectDueDate text,
  diaryDate text,
  repairOfMemoId text,
  planMemoId text,
  card text NOT NULL,
  changedMemo text
);

CREATE INDEX memosByFolder ON memos (folderId,captureDate,createdAt);
CREATE INDEX memosByProject ON memos (projectId,captureDate);
CREATE INDEX memosByUnread ON memos (unread,updatedAt);
CREATE INDEX unreadMemosByFolder ON memos (projectId,folderId) WHERE unread = 1;
CREATE INDEX memosByNewComment ON memos (newCommentAt) WHERE newCommentAt IS NOT NULL;
CREATE INDEX memosByNewNotification ON memos (newNotificationAt) WHERE newNotificationAt IS NOT NULL;
CREATE INDEX defectsByProject ON memos (projectId,defectStatus) WHERE defectStatus IS NOT NULL;
CREATE INDEX defectsByAssignee ON memos (defectAssigneeId,defectStatus) WHERE defectAssigneeId IS NOT NULL;
CREATE INDEX memosByDiaryDate ON memos (projectId,diaryDate) WHERE diaryDate IS NOT NULL;
CREATE INDEX memosByRepairedDefect ON memos (repairOfMemoId) WHERE repairOfMemoId IS NOT NULL;
CREATE INDEX memosByPlan ON memos (planMemoId) WHERE planMemoId IS NOT NULL;
CREATE TABLE offlineProjects (
  projectId text PRIMARY KEY NOT NULL
);

CREATE TABLE outbox (
  sequence integer PRIMARY KEY AUTOINCREMENT NOT NULL,
  id text NOT NULL,
  targetId text NOT NULL,
  state text NOT NULL,
  createdAt text NOT NULL,
  acceptedAt integer,
  error text,
  subject text,
  change text NOT NULL
);

CREATE UNIQUE INDEX outbox_id_unique ON outbox (id);
CREATE INDEX outboxByState ON outbox (state,targetId);
CREATE TABLE projectFeeds (
  projectId text PRIMARY KEY NOT NULL,
  cursor text NOT NULL,
  hasMore integer NOT NULL
);

CREATE TABLE projects (
  id text PRIMARY KEY NOT NULL,
  companyId text NOT NULL,
  name text NOT NULL,
  templateId text,
  address text,
  projectNumber text,
  customerName text,
  externalId text,
  lat real,
  lng real,
  radiusM integer NOT NULL,
  status text NOT NULL,
  qrCode text NOT NULL,
  createdBy text NOT NULL,
  createdAt text NOT NULL,
  level text
);

CREATE TABLE readMarks (
  memoId text PRIMARY KEY NOT NULL,
  lastReadAt text NOT NULL,
  commentsReadAt text NOT NULL
);

CREATE TABLE readerGrants (
  projectId text NOT NULL,
  folderId text,
  principalId text NOT NULL
);

CREATE INDEX readerGrantsByProject ON readerGrants (projectId);
CREATE TABLE serverMemos (
  id text PRIMARY KEY NOT NULL,
  projectId text NOT NULL,
  folderId text NOT NULL,
  isStale integer NOT NULL,
  memo text NOT NULL
);

CREATE INDEX serverMemosByProject ON serverMemos (projectId,folderId,isStale);
CREATE TABLE uploadJobs (
  id text PRIMARY KEY NOT NULL,
  memoId text NOT NULL,
  localUri text NOT NULL,
  fileName text NOT NULL,
  mimeType text NOT NULL,
  sha256 text,
  bytesSent integer NOT NULL,
  totalBytes integer NOT NULL,
  state text NOT NULL,
  attempts integer NOT NULL,
  nextAttemptAt integer,
  error text
);
`;
