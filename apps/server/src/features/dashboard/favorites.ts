import type { Target } from '@project-documentation/domain';
import { and, eq, not } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { favorites, folders, projects } from '../../database/schema';
import type { RequestContext, UserScope } from '../../request-context';
import { runUserTransaction } from '../../transactions/write-transaction';
import { listProjectAccess } from '../access/project-access';
import { isInReadableFolder } from '../access/readable-conditions';
import { publishUserStateChange } from '../events/publish-events';
import { getFolder } from '../folders/list-folders';
import { getVisibleProjectAccess } from '../projects/list-projects';

export async function listFavorites({
  database,
  user,
}: UserScope): Promise<(Target & { projectId: string; name: string })[]> {
  const targetIds = (await database.select().from(favorites).where(eq(favorites.userId, user.id))).map(
    ({ targetId }) => targetId,
  );
  const accessList = await listProjectAccess(database, user, isAnyOf(projects.id, targetIds));
  const folderRows = await database
    .select({ targetId: folders.id, projectId: folders.projectId, name: folders.name })
    .from(folders)
    .where(
      and(
        isAnyOf(folders.id, targetIds),
        not(folders.deleted),
        isInReadableFolder(user, { projectId: folders.projectId, folderId: folders.id }),
      ),
    )
    .orderBy(folders.name);
  return [
    ...accessList.map(({ project: { id, name } }) => ({
      targetType: 'project' as const,
      targetId: id,
      projectId: id,
      name,
    })),
    ...folderRows.map((folder) => ({ targetType: 'folder' as const, ...folder })),
  ];
}

export async function addFavorite(context: RequestContext, target: Target): Promise<void> {
  if (target.targetType === 'project') await getVisibleProjectAccess(context, target.targetId);
  else await getFolder(context, target.targetId);
  await runUserTransaction(context, async (transaction) => {
    await transaction.database
      .insert(favorites)
      .values({ userId: context.user.id, ...target })
      .onConflictDoNothing();
    publishUserStateChange(transaction);
  });
}

export function removeFavorite(context: RequestContext, { targetId }: Target): Promise<void> {
  return runUserTransaction(context, async (transaction) => {
    await transaction.database
      .delete(favorites)
      .where(and(eq(favorites.userId, context.user.id), eq(favorites.targetId, targetId)));
    publishUserStateChange(transaction);
  });
}
