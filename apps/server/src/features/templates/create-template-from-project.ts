import { templateFieldsSchema, type DefaultGrant, type FolderNode, type Template } from '@project-documentation/domain';
import { and, eq } from 'drizzle-orm';
import { groupRows } from '../../database/queries';
import { grants } from '../../database/schema';
import { parseInput } from '../../http/validation';
import type { RequestContext } from '../../request-context';
import { getProjectAccess } from '../access/project-access';
import { requireProjectLevel } from '../access/require-access';
import { listVisibleFolders } from '../folders/list-folders';
import { insertTemplate } from './folder-templates';

export async function createTemplateFromProject(
  context: RequestContext,
  projectId: string,
  name: string,
): Promise<Template> {
  const { database, user } = context;
  const access = await getProjectAccess(database, user, projectId);
  requireProjectLevel(access, 'manage');

  const foldersByParentId = groupRows(await listVisibleFolders(database, access), (folder) => folder.parentId);
  const groupGrants = await database
    .select()
    .from(grants)
    .where(and(eq(grants.projectId, projectId), eq(grants.principalType, 'group')));
  const grantsByFolderId = groupRows(groupGrants, (grant) => grant.folderId);
  const listDefaultGrants = (folderId: string | null): DefaultGrant[] | undefined =>
    grantsByFolderId.get(folderId)?.map(({ principalId, level }) => ({ groupId: principalId, level }));
  const buildTree = (parentId: string | null): FolderNode[] =>
    (foldersByParentId.get(parentId) ?? []).map((folder) => ({
      name: folder.name,
      children: buildTree(folder.id),
      defaultGrants: listDefaultGrants(folder.id),
    }));

  // A project can be deeper than a template may be, which the schema refuses.
  const fields = parseInput(templateFieldsSchema, {
    name,
    folderTree: buildTree(null),
    defaultGrants: listDefaultGrants(null) ?? [],
  });
  return insertTemplate(context, fields);
}
