import { getRoleLevel, type AccessEntry, type Target } from '@project-documentation/domain';
import { and, eq, isNull, or } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { folders, grants } from '../../database/schema';
import type { UserScope } from '../../request-context';
import { getTargetAccess } from '../access/get-target-access';
import { requireFolderLevel } from '../access/require-access';
import { listUsers } from '../users/list-users';

export async function listAccess(scope: UserScope, target: Target): Promise<AccessEntry[]> {
  const { access, folder } = await getTargetAccess(scope.database, scope.user, target);
  requireFolderLevel(access, folder, 'manage');
  const { project } = access;

  const rows = await scope.database
    .select({ grant: grants, folderName: folders.name })
    .from(grants)
    .leftJoin(folders, eq(folders.id, grants.folderId))
    .where(
      and(
        eq(grants.projectId, project.id),
        or(isNull(grants.folderId), isAnyOf(grants.folderId, folder?.pathIds ?? [])),
      ),
    )
    .orderBy(grants.principalType, grants.principalId);
  const grantEntries = rows.map(
    ({ grant: { id, folderId, principalType, principalId, level }, folderName }): AccessEntry => {
      const entry = { principalType, principalId, level, grantId: id };
      if (folderId === (folder?.id ?? null)) return { ...entry, source: 'direct', sourceName: null };
      return { ...entry, source: folderId ? 'folder' : 'project', sourceName: folderName ?? project.name };
    },
  );

  const roleEntries = (await listUsers(scope)).flatMap((user): AccessEntry[] => {
    const level = user.active && getRoleLevel(user, project);
    const source = user.role === 'admin' ? 'admin' : 'creator';
    return level
      ? [{ principalType: 'user', principalId: user.id, level, source, sourceName: null, grantId: null }]
      : [];
  });
  return [...grantEntries, ...roleEntries];
}
