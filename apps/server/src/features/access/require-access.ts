import { ApiError, hasLevel, isManagerOrAdmin, type AccessLevel } from '@project-documentation/domain';
import type { FolderRow } from '../../database/schema';
import { createNoAccessError, requireRow } from '../../errors';
import type { AuthenticatedUser } from '../../request-context';
import type { LocatedMemo } from '../memos/memo-rows';
import { getEffectiveLevel, isProjectVisible, type ProjectAccess } from './project-access';

export function requirePermission(isPermitted: boolean): void {
  if (!isPermitted) throw createNoAccessError();
}

export function requireAdmin(user: AuthenticatedUser): void {
  requirePermission(user.role === 'admin');
}

export function requireManagerOrAdmin(user: AuthenticatedUser): void {
  requirePermission(isManagerOrAdmin(user.role));
}

export function requireSelfOrAdmin(user: AuthenticatedUser, targetUserId: string): void {
  requirePermission(user.id === targetUserId || user.role === 'admin');
}

/** Returns the only row of a lookup by id, unless it is missing or belongs to another company. */
export function requireCompanyRow<Row extends { companyId: string }>(
  user: AuthenticatedUser,
  rows: Row[],
  description: string,
): Row {
  const row = requireRow(rows[0], description);
  requirePermission(row.companyId === user.companyId);
  return row;
}

export function requireVisibleProject(access: ProjectAccess): void {
  requirePermission(isProjectVisible(access));
}

export function requireProjectLevel(access: ProjectAccess, level: AccessLevel): void {
  requirePermission(hasLevel(access.projectLevel, level));
}

export function requireActiveProject({ project }: ProjectAccess): void {
  if (project.status === 'archived') throw new ApiError('project_archived', `project ${project.id} is archived`);
}

/** A null folder stands for the top level of the project. */
export function requireFolderLevel(access: ProjectAccess, folder: FolderRow | null, level: AccessLevel): void {
  if (folder === null) return requireProjectLevel(access, level);
  requirePermission(
    folder.projectId === access.project.id && hasLevel(getEffectiveLevel(access, folder.pathIds), level),
  );
  if (folder.deleted) throw new ApiError('folder_deleted', `folder ${folder.id} is deleted`);
}

/** A memo that awaits its first upload exists only for its author. */
export function getMemoLevel(access: ProjectAccess, memo: LocatedMemo): AccessLevel | null {
  if (memo.projectId !== access.project.id || (memo.awaitingUpload && memo.createdBy !== access.user.id)) return null;
  return getEffectiveLevel(access, memo.pathIds);
}

export function requireMemoLevel(
  access: ProjectAccess,
  memo: LocatedMemo,
  level: AccessLevel,
  { allowDeleted = false } = {},
): void {
  requirePermission(hasLevel(getMemoLevel(access, memo), level));
  if (memo.erased || (memo.deleted && !allowDeleted)) throw new ApiError('memo_deleted', `memo ${memo.id} is deleted`);
}
