import type { Project } from '@project-documentation/domain';
import { and, eq, exists, getTableColumns, isNotNull } from 'drizzle-orm';
import type { Reader } from '../../database/database';
import { favorites, memos, projects } from '../../database/schema';
import { isUnread } from '../memos/card-queries';

export interface ProjectListItem extends Project {
  hasUnreadMemos: boolean;
  isFavorite: boolean;
}

/** Sorted by name, with numbers in numeric order. */
export async function listProjects(reader: Reader): Promise<ProjectListItem[]> {
  const unreadMemos = reader
    .select({ id: memos.projectId })
    .from(memos)
    .where(and(eq(memos.projectId, projects.id), isUnread));
  const rows = await reader
    .select({
      ...getTableColumns(projects),
      hasUnreadMemos: exists(unreadMemos).mapWith(Boolean),
      isFavorite: isNotNull(favorites.targetId).mapWith(Boolean),
    })
    .from(projects)
    .leftJoin(favorites, eq(favorites.targetId, projects.id));
  const collator = new Intl.Collator(undefined, { numeric: true });
  return rows.sort((first, second) => collator.compare(first.name, second.name));
}
