import {
  memoKindSchema,
  type AccessLevel,
  type Folder,
  type MemoKind,
  type Project,
  type Target,
} from '@project-documentation/domain';
import { and, count, eq, exists, getTableColumns, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Reader } from '../../database/database';
import { folders, memos, projects } from '../../database/schema';
import type { MemoCard } from '../../memos/displayed-memo';
import { isUnread, listCards } from '../memos/card-queries';

/** A folder or the top level of a project, with what the user may do there. */
export interface FolderContext {
  target: Target;
  name: string;
  project: Project;
  folder: Folder | null;
  /** The level for sharing and grants, which stay open in an archived project. */
  level: AccessLevel | null;
  /** The level for changes of content. */
  writeLevel: AccessLevel | null;
}

export async function getFolderContext(reader: Reader, target: Target): Promise<FolderContext | null> {
  const [folder = null] =
    target.targetType === 'folder' ? await reader.select().from(folders).where(eq(folders.id, target.targetId)) : [];
  const [project] = await reader
    .select()
    .from(projects)
    .where(eq(projects.id, folder?.projectId ?? target.targetId));
  if (!project) return null;
  const { name, level } = folder ?? project;
  return { target, name, project, folder, level, writeLevel: project.status === 'active' ? level : null };
}

/** Siblings are in their display order. */
export function listProjectFolders(reader: Reader, projectId: string): Promise<Folder[]> {
  return reader.select().from(folders).where(eq(folders.projectId, projectId)).orderBy(folders.parentId, folders.order);
}

/** The folders that the user can add memos to. */
export function listCaptureFolders(
  reader: Reader,
  projectId: string | undefined,
  limit: number,
): Promise<Pick<Folder, 'id' | 'projectId'>[]> {
  const isWritable = and(eq(projects.status, 'active'), inArray(folders.level, ['edit', 'manage']));
  return reader
    .select({ id: folders.id, projectId: folders.projectId })
    .from(folders)
    .innerJoin(projects, eq(projects.id, folders.projectId))
    .where(and(isWritable, projectId ? eq(folders.projectId, projectId) : undefined))
    .limit(limit);
}

/** From the top folder down to the parent. */
export async function listAncestors(reader: Reader, folder: Folder): Promise<Folder[]> {
  const ancestors = await reader
    .select()
    .from(folders)
    .where(inArray(folders.id, folder.pathIds.slice(0, -1)));
  return ancestors.sort((first, second) => first.pathIds.length - second.pathIds.length);
}

/** The memos of the folders below it are included. */
export interface Subfolder extends Folder {
  memoCount: number;
  hasUnreadMemos: boolean;
  folderCount: number;
}

type MemoTotals = Pick<Subfolder, 'memoCount' | 'hasUnreadMemos'>;
const NO_MEMOS: MemoTotals = { memoCount: 0, hasUnreadMemos: false };

export async function getTotalsByFolderId(reader: Reader, projectId: string): Promise<Map<string, MemoTotals>> {
  const isInFolder = eq(memos.folderId, folders.id);
  const memoCount = reader.select({ value: count() }).from(memos).where(isInFolder);
  const unreadMemos = reader
    .select({ id: memos.folderId })
    .from(memos)
    .where(and(eq(memos.projectId, projectId), isInFolder, isUnread));
  const rows = await reader
    .select({
      pathIds: folders.pathIds,
      memoCount: sql<number>`${memoCount}`,
      hasUnreadMemos: exists(unreadMemos).mapWith(Boolean),
    })
    .from(folders)
    .where(eq(folders.projectId, projectId));

  const totalsByFolderId = new Map<string, MemoTotals>();
  for (const row of rows) {
    for (const id of row.pathIds) {
      const totals = totalsByFolderId.get(id) ?? NO_MEMOS;
      totalsByFolderId.set(id, {
        memoCount: totals.memoCount + row.memoCount,
        hasUnreadMemos: totals.hasUnreadMemos || row.hasUnreadMemos,
      });
    }
  }
  return totalsByFolderId;
}

export async function listSubfolders(reader: Reader, projectId: string, parentId: string | null): Promise<Subfolder[]> {
  const children = alias(folders, 'children');
  const folderCount = reader
    .select({ value: count() })
    .from(children)
    .where(and(eq(children.projectId, projectId), eq(children.parentId, folders.id)));
  const rows = await reader
    .select({ ...getTableColumns(folders), folderCount: sql<number>`${folderCount}` })
    .from(folders)
    .where(and(eq(folders.projectId, projectId), parentId ? eq(folders.parentId, parentId) : isNull(folders.parentId)))
    .orderBy(folders.order);
  if (rows.length === 0) return [];
  const totalsByFolderId = await getTotalsByFolderId(reader, projectId);
  return rows.map((row) => ({ ...row, ...(totalsByFolderId.get(row.id) ?? NO_MEMOS) }));
}

export interface MemoFilter {
  kind?: MemoKind;
  tag?: string;
  authorId?: string;
  unread?: true;
}

export function buildFilterCondition(folderId: string, filter: MemoFilter): SQL | undefined {
  return and(
    eq(memos.folderId, folderId),
    filter.kind && eq(memos.kind, filter.kind),
    filter.unread && isUnread,
    filter.authorId ? eq(memos.createdBy, filter.authorId) : undefined,
    filter.tag ? sql`${filter.tag} in (select value from json_each(${memos.card}, '$.tags'))` : undefined,
  );
}

export function listFolderCards(
  reader: Reader,
  folderId: string,
  filter: MemoFilter,
  limit: number,
): Promise<MemoCard[]> {
  return listCards(reader, buildFilterCondition(folderId, filter), limit);
}

/** The values that a folder's memos can be filtered by. */
export async function getFilterValues(
  reader: Reader,
  folderId: string,
): Promise<{ kinds: MemoKind[]; authorIds: string[]; tags: string[] }> {
  const rows = await reader
    .selectDistinct({ kind: memos.kind, authorId: memos.createdBy, tag: sql<string | null>`tags.value` })
    .from(memos)
    .leftJoin(sql`json_each(${memos.card}, '$.tags') as tags`, sql`true`)
    .where(eq(memos.folderId, folderId));
  return {
    kinds: memoKindSchema.options.filter((kind) => rows.some((row) => row.kind === kind)),
    authorIds: [...new Set(rows.map(({ authorId }) => authorId))],
    tags: [...new Set(rows.flatMap(({ tag }) => tag ?? []))].sort(),
  };
}
