import { randomUUID } from 'node:crypto';
import { languageSchema } from '@project-documentation/domain';
import { listBuiltInFormTemplates } from '@project-documentation/translations/built-in-forms';
import { getBuiltInTemplates } from '@project-documentation/translations/built-in-templates';
import { checklistTemplates, reportTemplates, templates } from '../../database/schema';
import type { Transaction } from '../../transactions/write-transaction';
import { insertFormTemplate } from './form-templates';

/** A new company gets forms in every language, and the other templates in its first admin's language. */
export async function insertBuiltInTemplates(transaction: Transaction): Promise<void> {
  const { database, user } = transaction;
  const addKeys = <Fields>(fields: Fields): Fields & { id: string; companyId: string } => ({
    ...fields,
    id: randomUUID(),
    companyId: user.companyId,
  });
  const builtIn = getBuiltInTemplates(user.language);

  await database
    .insert(templates)
    .values(builtIn.folderTemplates.map((fields) => addKeys({ ...fields, defaultGrants: [] })));
  await database.insert(checklistTemplates).values(builtIn.checklistTemplates.map(addKeys));
  await database.insert(reportTemplates).values(builtIn.reportTemplates.map(addKeys));
  for (const language of languageSchema.options) {
    for (const template of listBuiltInFormTemplates(language))
      await insertFormTemplate(transaction, { ...template, language });
  }
}
