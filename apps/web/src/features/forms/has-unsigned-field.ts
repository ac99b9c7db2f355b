import {
  findFormTemplateVersion,
  getFormAnswers,
  listVersionOperations,
  listVisibleFields,
  type FormTemplate,
  type Memo,
} from '@project-documentation/domain';

export function hasUnsignedField(memo: Memo, formTemplates: FormTemplate[]): boolean {
  const fields = findFormTemplateVersion(formTemplates, memo.formTemplateVersionId)?.fields ?? [];
  const operations = listVersionOperations(memo.versions);
  const signedIds = operations.flatMap((operation) => (operation.type === 'formSignature' ? operation.fieldId : []));
  return listVisibleFields(fields, getFormAnswers(operations)).some(
    ({ id, type }) => type === 'signature' && !signedIds.includes(id),
  );
}
