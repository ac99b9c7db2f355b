import { randomUUID } from 'node:crypto';
import type { CreateProjectInput, DefaultGrant, FolderNode, Project, Template } from '@project-documentation/domain';
import { documentTranslations } from '@project-documentation/translations/generated-documents';
import { splitIntoBatches } from '../../database/queries';
import { folders, grants, projects, type FolderRow } from '../../database/schema';
import type { RequestContext } from '../../request-context';
import { runCompanyTransaction } from '../../transactions/company-transaction';
import { lockProject, type ProjectTransaction } from '../../transactions/project-transaction';
import { requireManagerOrAdmin } from '../access/require-access';
import { appendAuditEvent } from '../audit/append-audit-event';
import { buildFolderRow } from '../folders/folder-rows';
import { getTemplate } from '../templates/folder-templates';
import { fetchMissingPosition } from './geocoding';
import { toProject } from './list-projects';
import { generateQrCode } from './qr-codes';

async function insertTemplateContent(
  { database, project }: ProjectTransaction,
  template: Pick<Template, 'folderTree' | 'defaultGrants'>,
): Promise<void> {
  const folderRows: FolderRow[] = [];
  const grantRows: (typeof grants.$inferInsert)[] = [];

  function collectRows(parent: FolderRow | null, nodes: FolderNode[], defaultGrants: DefaultGrant[] = []): void {
    for (const { groupId, level } of defaultGrants) {
      grantRows.push({
        id: randomUUID(),
        companyId: project.companyId,
        projectId: project.id,
        folderId: parent?.id,
        principalType: 'group',
        principalId: groupId,
        level,
      });
    }
    nodes.forEach((node, order) => {
      const folder = buildFolderRow(project, parent, { name: node.name, order });
      folderRows.push(folder);
      collectRows(folder, node.children, node.defaultGrants);
    });
  }

  collectRows(null, template.folderTree, template.defaultGrants);
  for (const batch of splitIntoBatches(folderRows)) await database.insert(folders).values(batch);
  for (const batch of splitIntoBatches(grantRows)) await database.insert(grants).values(batch).onConflictDoNothing();
}

export async function createProject(context: RequestContext, input: CreateProjectInput): Promise<Project> {
  requireManagerOrAdmin(context.user);
  const position = await fetchMissingPosition(context, input);

  return runCompanyTransaction(context, async (companyTransaction) => {
    const { database, user, timestamp } = companyTransaction;
    // Every memo lies in a folder, so a project without a template starts with one.
    const template = input.templateId
      ? await getTemplate(companyTransaction, input.templateId)
      : {
          folderTree: [{ name: documentTranslations[user.language].defaultFolderName, children: [] }],
          defaultGrants: [],
        };
    const id = input.id ?? randomUUID();
    await database.insert(projects).values({
      ...input,
      ...position,
      id,
      companyId: user.companyId,
      qrCode: generateQrCode(),
      createdBy: user.id,
      createdAt: timestamp,
      changedAt: timestamp,
    });

    const transaction = await lockProject(companyTransaction, id);
    await insertTemplateContent(transaction, template);
    await appendAuditEvent(transaction, { type: 'project-created', subjectId: id, name: input.name });
    return toProject(transaction);
  });
}
