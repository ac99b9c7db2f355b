import { and, arrayContains, eq, not, sql } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { folders, memos, memoVersions, type FolderRow } from '../../database/schema';

export interface FolderContents {
  memoCount: number;
  /** The newest photo that has a thumbnail. */
  coverMemoId: string | null;
}

/** Summarizes the subtree of each child of `parent`, by the child's id. A child without any memo has no entry. */
export async function getChildContents(
  database: Database,
  projectId: string,
  parent: FolderRow | null,
): Promise<Map<string | null, FolderContents>> {
  const isCover = and(eq(memos.kind, 'photo'), eq(memoVersions.previewState, 'ready'));
  const rows = await database
    .select({
      childId: sql<string | null>`${folders.pathIds}[${(parent?.pathIds.length ?? 0) + 1}]`.as('child_id'),
      memoCount: sql<number>`count(*)::int`,
      coverMemoId: sql<
        string | null
      >`(array_agg(${memos.id} order by ${memos.createdAt} desc) filter (where ${isCover}))[1]`,
    })
    .from(memos)
    .innerJoin(folders, eq(folders.id, memos.folderId))
    .leftJoin(memoVersions, eq(memoVersions.id, memos.currentVersionId))
    .where(
      and(
        eq(memos.projectId, projectId),
        not(memos.deleted),
        not(memos.awaitingUpload),
        parent ? arrayContains(folders.pathIds, [parent.id]) : undefined,
      ),
    )
    .groupBy(sql`child_id`);
  return new Map(rows.map(({ childId, ...contents }) => [childId, contents]));
}
