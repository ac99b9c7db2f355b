import type { AccessLevel, ReaderGrant } from '../schemas/access';
import type { Group, Role, User } from '../schemas/accounts';

const RANK_BY_LEVEL: Record<AccessLevel, number> = { view: 1, edit: 2, manage: 3 };

export function hasLevel(level: AccessLevel | null | undefined, requiredLevel: AccessLevel): boolean {
  return level ? RANK_BY_LEVEL[level] >= RANK_BY_LEVEL[requiredLevel] : false;
}

export function getHighestLevel(levels: (AccessLevel | null | undefined)[]): AccessLevel | null {
  return levels.reduce<AccessLevel | null>(
    (highest, level) => (level && !hasLevel(highest, level) ? level : highest),
    null,
  );
}

/** The level that a user has on a project without any grant. */
export function getRoleLevel(user: Pick<User, 'id' | 'role'>, project: { createdBy: string }): AccessLevel | null {
  return user.role === 'admin' || (user.role === 'manager' && project.createdBy === user.id) ? 'manage' : null;
}

/** Admins and managers create projects and edit form, checklist and report templates. */
export function isManagerOrAdmin(role: Role): boolean {
  return role !== 'member';
}

export function canMoveMemo(level: AccessLevel | null, isOwnMemo: boolean): boolean {
  return hasLevel(level, isOwnMemo ? 'edit' : 'manage');
}

export function canDeleteMemo(level: AccessLevel | null, memo: { isOwn: boolean; isSigned: boolean }): boolean {
  return hasLevel(level, memo.isOwn && !memo.isSigned ? 'edit' : 'manage');
}

export interface ProjectAudience {
  project: { createdBy: string };
  readerGrants: ReaderGrant[];
  users: Pick<User, 'id' | 'role' | 'active'>[];
  groups: Pick<Group, 'id' | 'memberIds'>[];
}

/** Returns the ids of the active users who can read the folder with the given pathIds. */
export function listReaderIds(audience: ProjectAudience, pathIds: string[]): Set<string> {
  const principalIds = new Set(
    audience.readerGrants
      .filter((grant) => grant.folderId === null || pathIds.includes(grant.folderId))
      .map((grant) => grant.principalId),
  );
  const memberIds = new Set(audience.groups.flatMap((group) => (principalIds.has(group.id) ? group.memberIds : [])));
  return new Set(
    audience.users
      .filter((user) => user.active)
      .filter(
        (user) => getRoleLevel(user, audience.project) !== null || principalIds.has(user.id) || memberIds.has(user.id),
      )
      .map((user) => user.id),
  );
}

/** Returns the readers of the target folder who cannot read the source folder. */
export function listAdditionalReaderIds(
  audience: ProjectAudience,
  sourcePathIds: string[],
  targetPathIds: string[],
): string[] {
  const sourceReaderIds = listReaderIds(audience, sourcePathIds);
  return [...listReaderIds(audience, targetPathIds)].filter((userId) => !sourceReaderIds.has(userId));
}
