import { randomUUID } from 'node:crypto';
import type { DefaultGrant, FolderNode, Template, TemplateFields } from '@project-documentation/domain';
import { eq } from 'drizzle-orm';
import { templates } from '../../database/schema';
import type { RequestContext, UserScope } from '../../request-context';
import { requireAdmin, requireCompanyRow } from '../access/require-access';
import type { CompanyScope } from '../company/get-company';
import { listGroups } from '../groups/list-groups';
import { requirePrincipals } from '../groups/require-principals';
import { runTemplateTransaction } from './template-transaction';

function listTreeGrants(nodes: FolderNode[]): DefaultGrant[] {
  return nodes.flatMap((node) => [...(node.defaultGrants ?? []), ...listTreeGrants(node.children)]);
}

function requireGrantedGroups(scope: CompanyScope, template: Template): Promise<void> {
  const groupIds = [...template.defaultGrants, ...listTreeGrants(template.folderTree)].map(({ groupId }) => groupId);
  return requirePrincipals(scope, 'group', groupIds, 'defaultGrants');
}

/** Default grants are JSON without a foreign key, so those of deleted groups are dropped when they are read. */
async function omitDeletedGroups(scope: CompanyScope, rows: Template[]): Promise<Template[]> {
  const groupIds = new Set((await listGroups(scope)).map(({ id }) => id));
  const hasGroup = ({ groupId }: DefaultGrant): boolean => groupIds.has(groupId);
  const filterTree = (nodes: FolderNode[]): FolderNode[] =>
    nodes.map((node) => ({
      name: node.name,
      children: filterTree(node.children),
      defaultGrants: node.defaultGrants?.filter(hasGroup),
    }));
  return rows.map((row) => ({
    ...row,
    folderTree: filterTree(row.folderTree),
    defaultGrants: row.defaultGrants.filter(hasGroup),
  }));
}

export async function listTemplates(scope: CompanyScope): Promise<Template[]> {
  const rows = await scope.database
    .select()
    .from(templates)
    .where(eq(templates.companyId, scope.user.companyId))
    .orderBy(templates.name, templates.id);
  return omitDeletedGroups(scope, rows);
}

export async function getTemplate(scope: UserScope, templateId: string): Promise<Template> {
  const rows = await scope.database.select().from(templates).where(eq(templates.id, templateId));
  return requireCompanyRow(scope.user, await omitDeletedGroups(scope, rows), `template ${templateId}`);
}

export function insertTemplate(context: RequestContext, input: TemplateFields & { id?: string }): Promise<Template> {
  return runTemplateTransaction(context, 'template-saved', async (transaction) => {
    const template = { id: randomUUID(), companyId: context.user.companyId, defaultGrants: [], ...input };
    await requireGrantedGroups(transaction, template);
    await transaction.database.insert(templates).values(template);
    return template;
  });
}

export async function createTemplate(
  context: RequestContext,
  input: TemplateFields & { id?: string },
): Promise<Template> {
  requireAdmin(context.user);
  return insertTemplate(context, input);
}

export async function updateTemplate(
  context: RequestContext,
  templateId: string,
  fields: Partial<TemplateFields>,
): Promise<Template> {
  requireAdmin(context.user);
  return runTemplateTransaction(context, 'template-saved', async (transaction) => {
    const template = { ...(await getTemplate(transaction, templateId)), ...fields };
    await requireGrantedGroups(transaction, template);
    await transaction.database.update(templates).set(template).where(eq(templates.id, templateId));
    return template;
  });
}

export async function deleteTemplate(context: RequestContext, templateId: string): Promise<void> {
  requireAdmin(context.user);
  await runTemplateTransaction(context, 'template-deleted', async (transaction) => {
    const template = await getTemplate(transaction, templateId);
    await transaction.database.delete(templates).where(eq(templates.id, templateId));
    return template;
  });
}
