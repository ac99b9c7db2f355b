import type { ChecklistItem, Comment, Memo, MemoVersion, Notification } from '@project-documentation/domain';
import { eq, getTableColumns, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { buildJsonObject, parseJsonText, type JsonText } from '../../database/json-text';
import { createPlaceholders, getOnlyRow, omitCompanyId, prepareQuery } from '../../database/queries';
import { checklistItems, comments, memos, memoVersions, notifications, projects } from '../../database/schema';
import type { UserScope } from '../../request-context';
import { isNotificationReadSql } from '../read-marks/unread-conditions';

const { companyId, commentCount, erased, ...memoColumns } = getTableColumns(memos);
const versionColumns = omitCompanyId(getTableColumns(memoVersions));
const itemColumns = omitCompanyId(getTableColumns(checklistItems));

/** The fields that a memo and its summary share, for a query that joins projects. autoTags is buildAutoTags in SQL. */
export const MEMO_FIELDS = {
  ...memoColumns,
  autoTags: sql`to_json(array[memos.kind, memos.capture_date::text, projects.name])::text`,
};

function buildPartList(item: SQL, orderColumn: Column, condition: SQL): SQL {
  const items = sql`select ${item} from ${orderColumn.table} where memo_id = memos.id and ${condition} order by ${orderColumn}`;
  return sql`concat('[', array_to_string(array(${items}), ','), ']')`;
}

/** The whole memo as the given user sees it, for a query that joins projects. */
export function buildMemoJson(userId: string | Placeholder): SQL<JsonText<Memo>> {
  const notification = buildJsonObject<Notification>({
    ...omitCompanyId(getTableColumns(notifications)),
    read: sql`(${isNotificationReadSql})::text`,
  });
  return buildJsonObject<Memo>({
    ...MEMO_FIELDS,
    versions: buildPartList(
      buildJsonObject<MemoVersion>(versionColumns),
      memoVersions.number,
      sql`memos.current_version_id is not null`,
    ),
    checklistItems: buildPartList(buildJsonObject<ChecklistItem>(itemColumns), checklistItems.order, sql`true`),
    comments: buildPartList(
      buildJsonObject<Comment>(omitCompanyId(getTableColumns(comments))),
      comments.createdAt,
      sql`memos.comment_count > 0`,
    ),
    notifications: buildPartList(notification, notifications.createdAt, eq(notifications.userId, userId)),
  });
}

const { memoId, userId } = createPlaceholders('memoId', 'userId');

const selectWholeMemo = prepareQuery('select_whole_memo', (database) =>
  database
    .select({ json: buildMemoJson(userId) })
    .from(memos)
    .innerJoin(projects, eq(projects.id, memos.projectId))
    .where(eq(memos.id, memoId)),
);
const selectVersions = prepareQuery('select_memo_versions', (database) =>
  database
    .select(versionColumns)
    .from(memoVersions)
    .where(eq(memoVersions.memoId, memoId))
    .orderBy(memoVersions.number),
);
const selectChecklistItems = prepareQuery('select_checklist_items', (database) =>
  database
    .select(itemColumns)
    .from(checklistItems)
    .where(eq(checklistItems.memoId, memoId))
    .orderBy(checklistItems.order),
);

export const listVersions = (database: Database, memoId: string): Promise<MemoVersion[]> =>
  selectVersions(database, { memoId });

export const listChecklistItems = (database: Database, memoId: string): Promise<ChecklistItem[]> =>
  selectChecklistItems(database, { memoId });

/** The caller has checked access. */
export async function getWholeMemo({ database, user }: UserScope, memoId: string): Promise<Memo> {
  return parseJsonText(getOnlyRow(await selectWholeMemo(database, { memoId, userId: user.id })).json);
}

/** Returns the whole memos that meet a condition, oldest first. The condition must include the access check. */
export async function selectMemos({ database, user }: UserScope, condition: SQL | undefined): Promise<Memo[]> {
  const rows = await database
    .select({ json: buildMemoJson(user.id) })
    .from(memos)
    .innerJoin(projects, eq(projects.id, memos.projectId))
    .where(condition)
    .orderBy(memos.createdAt, memos.id);
  return rows.map(({ json }) => parseJsonText(json));
}
