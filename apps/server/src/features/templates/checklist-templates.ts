import { randomUUID } from 'node:crypto';
import type { ChecklistTemplate, ChecklistTemplateFields } from '@project-documentation/domain';
import { eq } from 'drizzle-orm';
import { checklistTemplates } from '../../database/schema';
import type { RequestContext, UserScope } from '../../request-context';
import { requireCompanyRow } from '../access/require-access';
import type { CompanyScope } from '../company/get-company';
import { runTemplateTransaction } from './template-transaction';

export function listChecklistTemplates({ database, user }: CompanyScope): Promise<ChecklistTemplate[]> {
  return database
    .select()
    .from(checklistTemplates)
    .where(eq(checklistTemplates.companyId, user.companyId))
    .orderBy(checklistTemplates.name, checklistTemplates.id);
}

async function getChecklistTemplate({ database, user }: UserScope, templateId: string): Promise<ChecklistTemplate> {
  const rows = await database.select().from(checklistTemplates).where(eq(checklistTemplates.id, templateId));
  return requireCompanyRow(user, rows, `checklist template ${templateId}`);
}

export function createChecklistTemplate(
  context: RequestContext,
  input: ChecklistTemplateFields & { id?: string },
): Promise<ChecklistTemplate> {
  return runTemplateTransaction(context, 'template-saved', async ({ database, user }) => {
    const template = { id: randomUUID(), companyId: user.companyId, ...input };
    await database.insert(checklistTemplates).values(template);
    return template;
  });
}

export function updateChecklistTemplate(
  context: RequestContext,
  templateId: string,
  fields: ChecklistTemplateFields,
): Promise<ChecklistTemplate> {
  return runTemplateTransaction(context, 'template-saved', async (transaction) => {
    const previous = await getChecklistTemplate(transaction, templateId);
    await transaction.database.update(checklistTemplates).set(fields).where(eq(checklistTemplates.id, templateId));
    return { ...previous, ...fields };
  });
}

export async function deleteChecklistTemplate(context: RequestContext, templateId: string): Promise<void> {
  await runTemplateTransaction(context, 'template-deleted', async (transaction) => {
    const template = await getChecklistTemplate(transaction, templateId);
    await transaction.database.delete(checklistTemplates).where(eq(checklistTemplates.id, templateId));
    return template;
  });
}
