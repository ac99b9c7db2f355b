import { buildAutoTags, type Memo } from '@project-documentation/domain';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { groupRows, isAnyOf, omitCompanyId, prepareQuery } from '../../database/queries';
import {
  checklistItems,
  comments,
  memos,
  memoVersions,
  notifications,
  projects,
  type MemoRow,
} from '../../database/schema';
import type { UserScope } from '../../request-context';
import { notificationColumns } from '../notifications/list-notifications';

export interface MemoWithProjectName {
  memo: MemoRow;
  projectName: string;
}

const memoIds = sql.placeholder('memoIds');

const selectVersions = prepareQuery('select_memo_versions', (database) =>
  database
    .select(omitCompanyId(getTableColumns(memoVersions)))
    .from(memoVersions)
    .where(isAnyOf(memoVersions.memoId, memoIds))
    .orderBy(memoVersions.memoId, memoVersions.number),
);
const selectChecklistItems = prepareQuery('select_checklist_items', (database) =>
  database
    .select(omitCompanyId(getTableColumns(checklistItems)))
    .from(checklistItems)
    .where(isAnyOf(checklistItems.memoId, memoIds))
    .orderBy(checklistItems.order),
);
const selectComments = prepareQuery('select_comments', (database) =>
  database
    .select(omitCompanyId(getTableColumns(comments)))
    .from(comments)
    .where(isAnyOf(comments.memoId, memoIds))
    .orderBy(comments.memoId, comments.createdAt),
);
const selectNotifications = prepareQuery('select_memo_notifications', (database) =>
  database
    .select(notificationColumns)
    .from(notifications)
    .where(and(isAnyOf(notifications.memoId, memoIds), eq(notifications.userId, sql.placeholder('userId'))))
    .orderBy(notifications.createdAt),
);

export const listVersions = (database: Database, memoId: string): Promise<Memo['versions']> =>
  selectVersions(database, { memoIds: [memoId] });

export const listChecklistItems = (database: Database, memoId: string): Promise<Memo['checklistItems']> =>
  selectChecklistItems(database, { memoIds: [memoId] });

export const listComments = (database: Database, memoId: string): Promise<Memo['comments']> =>
  selectComments(database, { memoIds: [memoId] });

/** The fields that a memo and its summary share. */
export function toMemoFields({
  memo,
  projectName,
}: MemoWithProjectName): Omit<Memo, 'versions' | 'checklistItems' | 'comments' | 'notifications'> {
  const { companyId, commentCount, erased, ...fields } = memo;
  return { ...fields, autoTags: buildAutoTags(memo, projectName) };
}

/** Adds versions, checklist items, comments and the user's notifications. The caller has checked access. */
export async function assembleMemos({ database, user }: UserScope, rows: MemoWithProjectName[]): Promise<Memo[]> {
  async function selectParts<Part extends { memoId: string }>(
    selectRows: (database: Database, parameters: object) => Promise<Part[]>,
    mayHaveParts: (memo: MemoRow) => boolean = () => true,
  ): Promise<Map<string, Part[]>> {
    const memoIds = rows.filter(({ memo }) => mayHaveParts(memo)).map(({ memo }) => memo.id);
    const parts = memoIds.length > 0 ? await selectRows(database, { memoIds, userId: user.id }) : [];
    return groupRows(parts, (part) => part.memoId);
  }

  const [versionsByMemoId, itemsByMemoId, commentsByMemoId, notificationsByMemoId] = await Promise.all([
    selectParts(selectVersions, (memo) => memo.currentVersionId !== null),
    selectParts(selectChecklistItems),
    selectParts(selectComments, (memo) => memo.commentCount > 0),
    selectParts(selectNotifications),
  ]);
  return rows.map((row) => ({
    ...toMemoFields(row),
    versions: versionsByMemoId.get(row.memo.id) ?? [],
    checklistItems: itemsByMemoId.get(row.memo.id) ?? [],
    comments: commentsByMemoId.get(row.memo.id) ?? [],
    notifications: notificationsByMemoId.get(row.memo.id) ?? [],
  }));
}

/** Returns the whole memos that meet a condition, oldest first. The condition must include the access check. */
export async function selectMemos(scope: UserScope, condition: SQL | undefined): Promise<Memo[]> {
  const rows = await scope.database
    .select({ memo: memos, projectName: projects.name })
    .from(memos)
    .innerJoin(projects, eq(projects.id, memos.projectId))
    .where(condition)
    .orderBy(memos.createdAt, memos.id);
  return assembleMemos(scope, rows);
}
