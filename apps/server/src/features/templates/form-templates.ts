import { randomUUID } from 'node:crypto';
import type { FormTemplate, FormTemplateFields, FormTemplateVersion } from '@project-documentation/domain';
import { eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { groupRows, isAnyOf } from '../../database/queries';
import { formTemplates, formTemplateVersions } from '../../database/schema';
import type { RequestContext, UserScope } from '../../request-context';
import type { Transaction } from '../../transactions/write-transaction';
import { requireCompanyRow } from '../access/require-access';
import type { CompanyScope } from '../company/get-company';
import { runTemplateTransaction } from './template-transaction';

async function selectFormTemplates(
  database: Database,
  condition: SQL,
): Promise<{ companyId: string; template: FormTemplate }[]> {
  const rows = await database
    .select()
    .from(formTemplates)
    .where(condition)
    .orderBy(formTemplates.name, formTemplates.id);
  const versionRows = await database
    .select()
    .from(formTemplateVersions)
    .where(
      isAnyOf(
        formTemplateVersions.templateId,
        rows.map(({ id }) => id),
      ),
    )
    .orderBy(formTemplateVersions.number);
  const versionsByTemplateId = groupRows(versionRows, (version) => version.templateId);
  return rows.map(({ companyId, ...template }) => {
    const versions = (versionsByTemplateId.get(template.id) ?? []).map(
      ({ companyId, templateId, ...version }) => version,
    );
    return { companyId, template: { ...template, versions } };
  });
}

export async function listFormTemplates({ database, user }: CompanyScope): Promise<FormTemplate[]> {
  return (await selectFormTemplates(database, eq(formTemplates.companyId, user.companyId))).map(
    ({ template }) => template,
  );
}

async function getFormTemplate({ database, user }: UserScope, templateId: string): Promise<FormTemplate> {
  return requireCompanyRow(
    user,
    await selectFormTemplates(database, eq(formTemplates.id, templateId)),
    `form template ${templateId}`,
  ).template;
}

export async function getFormTemplateVersion(
  { database, user }: UserScope,
  versionId: string,
): Promise<FormTemplateVersion & Pick<FormTemplate, 'language'>> {
  const rows = await database
    .select({ version: formTemplateVersions, companyId: formTemplates.companyId, language: formTemplates.language })
    .from(formTemplateVersions)
    .innerJoin(formTemplates, eq(formTemplates.id, formTemplateVersions.templateId))
    .where(eq(formTemplateVersions.id, versionId));
  const { version, language } = requireCompanyRow(user, rows, `form template version ${versionId}`);
  return { ...version, language };
}

async function appendVersion(
  { database, user, timestamp }: Transaction,
  template: FormTemplate,
  { name, fields }: FormTemplateFields,
): Promise<FormTemplate> {
  const version = { id: randomUUID(), number: template.versions.length + 1, name, fields, createdAt: timestamp };
  await database
    .insert(formTemplateVersions)
    .values({ ...version, companyId: user.companyId, templateId: template.id });
  return { ...template, name, versions: [...template.versions, version] };
}

export async function insertFormTemplate(
  transaction: Transaction,
  input: FormTemplateFields & Partial<Pick<FormTemplate, 'id' | 'language' | 'isSiteDiary'>>,
): Promise<FormTemplate> {
  const { id = randomUUID(), name, language = null, isSiteDiary = false } = input;
  const template = { id, name, language, isSiteDiary, deleted: false };
  await transaction.database.insert(formTemplates).values({ ...template, companyId: transaction.user.companyId });
  return appendVersion(transaction, { ...template, versions: [] }, input);
}

export function createFormTemplate(
  context: RequestContext,
  input: FormTemplateFields & { id?: string },
): Promise<FormTemplate> {
  return runTemplateTransaction(context, 'template-saved', (transaction) => insertFormTemplate(transaction, input));
}

export function updateFormTemplate(
  context: RequestContext,
  templateId: string,
  input: FormTemplateFields,
): Promise<FormTemplate> {
  return runTemplateTransaction(context, 'template-saved', async (transaction) => {
    const template = await getFormTemplate(transaction, templateId);
    await transaction.database.update(formTemplates).set({ name: input.name }).where(eq(formTemplates.id, templateId));
    return appendVersion(transaction, template, input);
  });
}

export async function deleteFormTemplate(context: RequestContext, templateId: string): Promise<void> {
  await runTemplateTransaction(context, 'template-deleted', async (transaction) => {
    const template = await getFormTemplate(transaction, templateId);
    await transaction.database.update(formTemplates).set({ deleted: true }).where(eq(formTemplates.id, templateId));
    return template;
  });
}
