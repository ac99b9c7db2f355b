import type { Target } from '@project-documentation/domain';
import type { Database } from '../../database/database';
import type { FolderRow } from '../../database/schema';
import type { AuthenticatedUser } from '../../request-context';
import { getFolderAccess, getProjectAccess, type ProjectAccess } from './project-access';

/** The folder is null when the target is a project. */
export async function getTargetAccess(
  database: Database,
  user: AuthenticatedUser,
  { targetType, targetId }: Target,
): Promise<{ access: ProjectAccess; folder: FolderRow | null }> {
  if (targetType === 'folder') return getFolderAccess(database, user, targetId);
  return { access: await getProjectAccess(database, user, targetId), folder: null };
}
