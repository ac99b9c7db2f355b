import type { FeedQuery, Memo, ProjectFeedPage } from '@project-documentation/domain';
import { and, eq, gt, lte, or, sql } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { JsonList, type JsonText, type WithJsonLists } from '../../database/json-text';
import { decodeCursor, encodeCursor } from '../../database/pagination';
import { createPlaceholders, prepareQuery } from '../../database/queries';
import { memoChanges, memos, projects } from '../../database/schema';
import { awaitSteps, readSnapshot } from '../../database/transaction';
import type { RequestContext } from '../../request-context';
import type { ProjectAccess } from '../access/project-access';
import { isInReadableFolder, isMemoVisibleTo, READER_PLACEHOLDERS } from '../access/readable-conditions';
import { listFoldersWithReaders } from '../folders/list-folders';
import { buildMemoJson } from '../memos/select-memos';
import { getVisibleProjectAccess } from '../projects/list-projects';
import { getEpoch } from './epoch';
import { getLatestCursor, projectCursorSchema } from './project-cursor';

const selectChanges = prepareQuery('select_memo_changes', (database) => {
  const { projectId, canReadProject, afterNumber, lastNumber } = createPlaceholders(
    'projectId',
    'canReadProject',
    'afterNumber',
    'lastNumber',
  );
  // A changed memo may since have been deleted, or moved to a folder or project that the user cannot read.
  const isReadable = sql`not memos.deleted and ((${canReadProject} and memos.project_id = ${projectId}) or ${isInReadableFolder(READER_PLACEHOLDERS, memos)})`;
  return database
    .select({
      id: memos.id,
      json: sql<JsonText<Memo> | null>`case when ${isReadable} then ${buildMemoJson(READER_PLACEHOLDERS.id)} end`,
    })
    .from(memoChanges)
    .innerJoin(memos, eq(memos.id, memoChanges.memoId))
    .innerJoin(projects, eq(projects.id, memos.projectId))
    .where(
      and(
        eq(memoChanges.projectId, projectId),
        gt(memoChanges.changeNumber, afterNumber),
        lte(memoChanges.changeNumber, lastNumber),
        or(canReadProject, isInReadableFolder(READER_PLACEHOLDERS, memoChanges)),
        isMemoVisibleTo(READER_PLACEHOLDERS),
      ),
    )
    .orderBy(memoChanges.changeNumber);
});

/** Returns the number of the page's last change. Changes that the user cannot read count too, so a page can be empty. */
async function findPageEnd(
  database: Database,
  { project }: ProjectAccess,
  afterNumber: number,
  limit: number,
): Promise<number> {
  if (project.changeNumber - afterNumber <= limit) return project.changeNumber;
  const [lastChange] = await database
    .select({ changeNumber: memoChanges.changeNumber })
    .from(memoChanges)
    .where(and(eq(memoChanges.projectId, project.id), gt(memoChanges.changeNumber, afterNumber)))
    .orderBy(memoChanges.changeNumber)
    .offset(limit - 1)
    .limit(1);
  return lastChange?.changeNumber ?? project.changeNumber;
}

export async function pullProject(
  context: RequestContext,
  projectId: string,
  query: FeedQuery,
): Promise<WithJsonLists<ProjectFeedPage>> {
  const { user } = context;
  const givenCursor = query.cursor ? decodeCursor(query.cursor, projectCursorSchema) : null;

  return readSnapshot(context.database, async (database) => {
    const [access, epoch] = await awaitSteps([
      getVisibleProjectAccess({ database, user }, projectId),
      getEpoch(database),
    ]);
    const latest = getLatestCursor(access, epoch);
    const cursor =
      givenCursor?.scopeHash === latest.scopeHash && givenCursor.changeNumber <= latest.changeNumber
        ? givenCursor
        : null;

    const afterNumber = cursor?.changeNumber ?? 0;
    const lastNumber = await findPageEnd(database, access, afterNumber, query.limit);
    const canReadProject = access.projectLevel !== null;
    const [folderLists, changes] = await awaitSteps([
      cursor?.folderChangeNumber !== latest.folderChangeNumber && listFoldersWithReaders(database, access),
      selectChanges(database, { ...user, projectId, canReadProject, afterNumber, lastNumber }),
    ]);
    // A moved memo has a change in each of its folders.
    const changedMemos = [...new Map(changes.map((change) => [change.id, change])).values()];
    return {
      memos: new JsonList(changedMemos.flatMap(({ json }) => json ?? [])),
      removedMemoIds: changedMemos.filter(({ json }) => json === null).map(({ id }) => id),
      ...folderLists,
      cursor: encodeCursor({ ...latest, changeNumber: lastNumber }),
      hasMore: lastNumber < latest.changeNumber,
      reset: givenCursor !== null && cursor === null,
    };
  });
}
