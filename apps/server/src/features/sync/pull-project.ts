import type { FeedQuery, Memo, ProjectFeedPage } from '@project-documentation/domain';
import { and, eq, gt, or, sql } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { decodeCursor, encodeCursor } from '../../database/pagination';
import { isAnyOf, prepareQuery } from '../../database/queries';
import { memoChanges, memos, type MemoRow } from '../../database/schema';
import { readSnapshot } from '../../database/transaction';
import type { RequestContext } from '../../request-context';
import type { ProjectAccess } from '../access/project-access';
import { isMemoVisibleTo, isReadableMemo } from '../access/readable-conditions';
import { listFoldersWithReaders } from '../folders/list-folders';
import { assembleMemos, selectMemos } from '../memos/assemble-memos';
import { getVisibleProjectAccess } from '../projects/list-projects';
import { getEpoch } from './epoch';
import { getLatestCursor, projectCursorSchema } from './project-cursor';

/** Keeps a page of memos with very long threads at a size that a phone can parse. */
const MAX_COMMENTS_PER_PAGE = 20_000;

const selectChanges = prepareQuery('select_memo_changes', (database) => {
  const projectId = sql.placeholder('projectId');
  const isInGrantedFolder = sql`${memoChanges.folderId} in (
    select id from folders where project_id = ${projectId} and path_ids && ${sql.placeholder('grantedFolderIds')}::uuid[])`;
  return database
    .select({ changeNumber: memoChanges.changeNumber, memo: memos })
    .from(memoChanges)
    .innerJoin(memos, eq(memos.id, memoChanges.memoId))
    .where(
      and(
        eq(memoChanges.projectId, projectId),
        gt(memoChanges.changeNumber, sql.placeholder('changeNumber')),
        or(sql.placeholder('canReadProject'), isInGrantedFolder),
        isMemoVisibleTo({ id: sql.placeholder('userId') }),
      ),
    )
    .orderBy(memoChanges.changeNumber)
    .limit(sql.placeholder('limit'));
});

/** Returns the memos of the next changes, and the number of the last change if more may follow. */
async function listChangedMemos(
  database: Database,
  access: ProjectAccess,
  { changeNumber, limit }: { changeNumber: number; limit: number },
): Promise<{ rows: MemoRow[]; nextChangeNumber: number | undefined }> {
  if (changeNumber === access.project.changeNumber) return { rows: [], nextChangeNumber: undefined };
  const changes = await selectChanges(database, {
    projectId: access.project.id,
    userId: access.user.id,
    canReadProject: access.projectLevel !== null,
    grantedFolderIds: [...access.levelsByFolderId.keys()],
    changeNumber,
    limit: limit + 1,
  });
  let commentCount = 0;
  const page = changes
    .slice(0, limit)
    .filter(({ memo }) => (commentCount += memo.commentCount) <= MAX_COMMENTS_PER_PAGE);
  // A moved memo has a change in each of its folders.
  const rows = [...new Map(page.map(({ memo }) => [memo.id, memo])).values()];
  return { rows, nextChangeNumber: page.length < changes.length ? page.at(-1)?.changeNumber : undefined };
}

/** A changed memo may since have been deleted, or moved to a folder or project that the user cannot read. */
function assembleReadableMemos(database: Database, access: ProjectAccess, rows: MemoRow[]): Promise<Memo[]> {
  const { user, project } = access;
  if (access.projectLevel !== null && rows.every((row) => row.projectId === project.id)) {
    return assembleMemos(
      { database, user },
      rows.filter((row) => !row.deleted).map((memo) => ({ memo, projectName: project.name })),
    );
  }
  return selectMemos(
    { database, user },
    and(
      isAnyOf(
        memos.id,
        rows.map(({ id }) => id),
      ),
      isReadableMemo(user),
    ),
  );
}

export async function pullProject(
  context: RequestContext,
  projectId: string,
  query: FeedQuery,
): Promise<ProjectFeedPage> {
  const givenCursor = query.cursor ? decodeCursor(query.cursor, projectCursorSchema) : null;

  return readSnapshot(context.database, async (database) => {
    const [access, epoch] = await Promise.all([
      getVisibleProjectAccess({ database, user: context.user }, projectId),
      getEpoch(database),
    ]);
    const latest = getLatestCursor(access, epoch);
    const cursor =
      givenCursor?.scopeHash === latest.scopeHash && givenCursor.changeNumber <= latest.changeNumber
        ? givenCursor
        : null;

    const { rows, nextChangeNumber } = await listChangedMemos(database, access, {
      changeNumber: cursor?.changeNumber ?? 0,
      limit: query.limit,
    });
    const readableMemos = await assembleReadableMemos(database, access, rows);
    const readableIds = new Set(readableMemos.map(({ id }) => id));
    return {
      memos: readableMemos,
      removedMemoIds: rows.map(({ id }) => id).filter((id) => !readableIds.has(id)),
      ...(cursor?.folderChangeNumber !== latest.folderChangeNumber && (await listFoldersWithReaders(database, access))),
      cursor: encodeCursor({ ...latest, changeNumber: nextChangeNumber ?? latest.changeNumber }),
      hasMore: nextChangeNumber !== undefined,
      reset: givenCursor !== null && cursor === null,
    };
  });
}
