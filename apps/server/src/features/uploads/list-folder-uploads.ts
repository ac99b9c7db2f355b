import { idSchema, type PageQuery, type RouteResponse, type routes } from '@project-documentation/domain';
import { and, eq, gt, isNull, ne, not, sql } from 'drizzle-orm';
import { buildPage, decodeCursor } from '../../database/pagination';
import { memos, memoVersions, uploads } from '../../database/schema';
import type { UserScope } from '../../request-context';
import { getFolder } from '../folders/list-folders';

export async function listFolderUploads(
  scope: UserScope,
  folderId: string,
  { cursor, limit }: PageQuery,
): Promise<RouteResponse<typeof routes.listFolderUploads>> {
  const { database, user } = scope;
  await getFolder(scope, folderId);
  const lastId = cursor ? decodeCursor(cursor, idSchema) : undefined;
  const isInFolder = and(eq(memos.folderId, folderId), not(memos.deleted));

  const unfinishedUploads = database
    .select({
      id: uploads.id,
      memoId: uploads.memoId,
      fileName: uploads.fileName,
      sha256: uploads.sha256,
      state: uploads.state,
    })
    .from(uploads)
    .innerJoin(memos, eq(memos.id, uploads.memoId))
    .where(
      and(
        isInFolder,
        ne(uploads.state, 'done'),
        eq(uploads.createdBy, user.id),
        lastId ? gt(uploads.id, lastId) : undefined,
      ),
    );
  const { id, memoId, fileName, sha256, sourceVersionId } = memoVersions;
  const uploadedVersions = database
    .select({ id, memoId, fileName, sha256, state: sql<'done'>`'done'` })
    .from(memoVersions)
    .innerJoin(memos, eq(memos.id, memoId))
    .where(and(isInFolder, isNull(sourceVersionId), lastId ? gt(id, lastId) : undefined));

  const rows = await unfinishedUploads
    .unionAll(uploadedVersions)
    .orderBy(sql`id`)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => row.id);
}
