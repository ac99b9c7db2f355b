import { eq, sql, type SQL } from 'drizzle-orm';
import { encodeCursor } from '../../database/pagination';
import { splitIntoBatches } from '../../database/queries';
import { readProjects } from '../../database/schema';
import type { UserScope } from '../../request-context';
import { listProjectAccess } from '../access/project-access';
import { getEpoch } from '../sync/epoch';
import { getLatestCursor } from '../sync/project-cursor';

type ProjectState = typeof readProjects.$inferSelect;

/**
 * Returns the projects that may hold something unread. Proving that a project holds nothing takes a scan of all its
 * memos, so those are left out whose content and access have not changed since "Mark all as read".
 */
export async function listChangedProjects({ database, user }: UserScope, condition?: SQL): Promise<ProjectState[]> {
  const [accessList, epoch, readRows] = await Promise.all([
    listProjectAccess(database, user, condition),
    getEpoch(database),
    database.select({ cursor: readProjects.cursor }).from(readProjects).where(eq(readProjects.userId, user.id)),
  ]);
  const readCursors = new Set(readRows.map(({ cursor }) => cursor));
  return accessList
    .map((access) => ({
      userId: user.id,
      projectId: access.project.id,
      cursor: encodeCursor(getLatestCursor(access, epoch)),
    }))
    .filter(({ cursor }) => !readCursors.has(cursor));
}

export async function saveReadProjects({ database }: UserScope, states: ProjectState[]): Promise<void> {
  for (const batch of splitIntoBatches(states)) {
    await database
      .insert(readProjects)
      .values(batch)
      .onConflictDoUpdate({
        target: [readProjects.userId, readProjects.projectId],
        set: { cursor: sql`excluded.cursor` },
      });
  }
}
