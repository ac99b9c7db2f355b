import { getHighestLevel, getRoleLevel, type AccessLevel, type Grant } from '@project-documentation/domain';
import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { isAnyOf, prepareQuery } from '../../database/queries';
import { folders, grants, projects, type FolderRow, type ProjectRow } from '../../database/schema';
import { createNoAccessError, requireRow } from '../../errors';
import type { AuthenticatedUser } from '../../request-context';

/** Everything that decides what one user may do in one project. */
export interface ProjectAccess {
  user: AuthenticatedUser;
  project: ProjectRow;
  /** The higher of the role default and the grants on the whole project. */
  projectLevel: AccessLevel | null;
  /** The highest grant directly on each folder. */
  levelsByFolderId: Map<string, AccessLevel>;
}

type UserGrant = Pick<Grant, 'folderId' | 'level'>;

function selectUserGrants(principalIds: string[] | Placeholder): SQL<UserGrant[]> {
  return sql`(
    select coalesce(json_agg(json_build_object('folderId', ${grants.folderId}, 'level', ${grants.level})), '[]')
    from ${grants} where ${and(eq(grants.projectId, projects.id), isAnyOf(grants.principalId, principalIds))})`;
}

function buildProjectAccess(
  user: AuthenticatedUser,
  row: { project: ProjectRow; userGrants: UserGrant[] },
): ProjectAccess {
  const { project, userGrants } = row;
  if (project.companyId !== user.companyId) throw createNoAccessError();
  let projectLevel = getRoleLevel(user, project);
  const levelsByFolderId = new Map<string, AccessLevel>();
  for (const { folderId, level } of userGrants) {
    if (folderId === null) projectLevel = getHighestLevel([projectLevel, level]);
    else levelsByFolderId.set(folderId, getHighestLevel([levelsByFolderId.get(folderId), level]) ?? level);
  }
  return { user, project, projectLevel, levelsByFolderId };
}

const accessColumns = { project: projects, userGrants: selectUserGrants(sql.placeholder('principalIds')) };

const selectProjectAccess = prepareQuery('select_project_access', (database) =>
  database
    .select(accessColumns)
    .from(projects)
    .where(eq(projects.id, sql.placeholder('projectId'))),
);

const selectFolderAccess = prepareQuery('select_folder_access', (database) =>
  database
    .select({ ...accessColumns, folder: folders })
    .from(folders)
    .innerJoin(projects, eq(projects.id, folders.projectId))
    .where(eq(folders.id, sql.placeholder('folderId'))),
);

export async function getProjectAccess(
  database: Database,
  user: AuthenticatedUser,
  projectId: string,
): Promise<ProjectAccess> {
  const [row] = await selectProjectAccess(database, { projectId, principalIds: user.principalIds });
  return buildProjectAccess(user, requireRow(row, `project ${projectId}`));
}

export async function getFolderAccess(
  database: Database,
  user: AuthenticatedUser,
  folderId: string,
): Promise<{ access: ProjectAccess; folder: FolderRow }> {
  const rows = await selectFolderAccess(database, { folderId, principalIds: user.principalIds });
  const row = requireRow(rows[0], `folder ${folderId}`);
  return { access: buildProjectAccess(user, row), folder: row.folder };
}

/** A grant on a single folder makes its project visible too. */
export function isProjectVisible(access: ProjectAccess): boolean {
  return access.projectLevel !== null || access.levelsByFolderId.size > 0;
}

/** Returns the user's access to each visible project, by project name. */
export async function listProjectAccess(
  database: Database,
  user: AuthenticatedUser,
  condition?: SQL,
): Promise<ProjectAccess[]> {
  const rows = await database
    .select({ project: projects, userGrants: selectUserGrants(user.principalIds) })
    .from(projects)
    .where(and(eq(projects.companyId, user.companyId), condition))
    .orderBy(projects.name, projects.id);
  return rows.map((row) => buildProjectAccess(user, row)).filter(isProjectVisible);
}

/** The effective level on the folder with the given pathIds. An empty list stands for the project itself. */
export function getEffectiveLevel(access: ProjectAccess, pathIds: string[]): AccessLevel | null {
  return getHighestLevel([access.projectLevel, ...pathIds.map((folderId) => access.levelsByFolderId.get(folderId))]);
}
