import type { Project } from '@project-documentation/domain';
import { and, eq } from 'drizzle-orm';
import { projects } from '../../database/schema';
import type { UserScope } from '../../request-context';
import { getProjectAccess, listProjectAccess, type ProjectAccess } from '../access/project-access';
import { requireVisibleProject } from '../access/require-access';

export function toProject({ project, projectLevel }: ProjectAccess): Project {
  const { changedAt, changeNumber, folderChangeNumber, lastDefectNumber, storedBytes, ...fields } = project;
  return { ...fields, level: projectLevel };
}

export async function getVisibleProjectAccess(
  { database, user }: UserScope,
  projectId: string,
): Promise<ProjectAccess> {
  const access = await getProjectAccess(database, user, projectId);
  requireVisibleProject(access);
  return access;
}

export async function listProjects(
  { database, user }: UserScope,
  { status, externalId }: { status?: Project['status']; externalId?: string },
): Promise<Project[]> {
  const condition = and(
    status && eq(projects.status, status),
    externalId ? eq(projects.externalId, externalId) : undefined,
  );
  return (await listProjectAccess(database, user, condition)).map(toProject);
}
