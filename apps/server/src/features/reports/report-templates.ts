import { randomUUID } from 'node:crypto';
import type { ReportTemplate, ReportTemplateFields } from '@project-documentation/domain';
import { eq, getTableColumns } from 'drizzle-orm';
import { getOnlyRow } from '../../database/queries';
import { reportTemplates } from '../../database/schema';
import type { FileResponse } from '../../http/send-file';
import type { RequestContext, UserScope } from '../../request-context';
import { requireCompanyRow, requireManagerOrAdmin } from '../access/require-access';
import { runTemplateTransaction } from '../templates/template-transaction';
import { MIME_TYPE_BY_FORMAT } from './report-rows';
import { createBuiltInWordTemplate } from './word/built-in-template';

type ReportTemplateRow = typeof reportTemplates.$inferSelect;

const { companyId, wordFile, ...templateColumns } = getTableColumns(reportTemplates);

export function listReportTemplates({ database, user }: UserScope): Promise<ReportTemplate[]> {
  return database
    .select(templateColumns)
    .from(reportTemplates)
    .where(eq(reportTemplates.companyId, user.companyId))
    .orderBy(reportTemplates.name, reportTemplates.id);
}

export async function getReportTemplate({ database, user }: UserScope, templateId: string): Promise<ReportTemplateRow> {
  return requireCompanyRow(
    user,
    await database.select().from(reportTemplates).where(eq(reportTemplates.id, templateId)),
    `report template ${templateId}`,
  );
}

export function createReportTemplate(
  context: RequestContext,
  input: ReportTemplateFields & { id?: string },
): Promise<ReportTemplate> {
  return runTemplateTransaction(context, 'template-saved', ({ database, user }) =>
    database
      .insert(reportTemplates)
      .values({ id: randomUUID(), companyId: user.companyId, ...input })
      .returning(templateColumns)
      .then(getOnlyRow),
  );
}

export function updateReportTemplate(
  context: RequestContext,
  templateId: string,
  values: Partial<ReportTemplateRow>,
): Promise<ReportTemplate> {
  return runTemplateTransaction(context, 'template-saved', async (transaction) => {
    await getReportTemplate(transaction, templateId);
    return transaction.database
      .update(reportTemplates)
      .set(values)
      .where(eq(reportTemplates.id, templateId))
      .returning(templateColumns)
      .then(getOnlyRow);
  });
}

export async function deleteReportTemplate(context: RequestContext, templateId: string): Promise<void> {
  await runTemplateTransaction(context, 'template-deleted', async (transaction) => {
    await getReportTemplate(transaction, templateId);
    return transaction.database
      .delete(reportTemplates)
      .where(eq(reportTemplates.id, templateId))
      .returning(templateColumns)
      .then(getOnlyRow);
  });
}

export async function setWordFile(
  context: RequestContext,
  templateId: string,
  file: { fileName: string; fileBase64: string } | null,
): Promise<ReportTemplate> {
  requireManagerOrAdmin(context.user);
  await getReportTemplate(context, templateId);
  const content =
    file &&
    Buffer.from(
      await context.taskPool.runTask('validateWordTemplate', Buffer.from(file.fileBase64, 'base64'), {
        companyId: context.user.companyId,
      }),
    );
  return updateReportTemplate(context, templateId, { wordFile: content, wordFileName: file?.fileName ?? null });
}

export async function getWordFile(scope: UserScope, templateId: string): Promise<FileResponse> {
  const template = await getReportTemplate(scope, templateId);
  const content = template.wordFile ?? Buffer.from(createBuiltInWordTemplate(template.settings.layout));
  return { content, mimeType: MIME_TYPE_BY_FORMAT.docx, fileName: template.wordFileName ?? `${template.name}.docx` };
}
