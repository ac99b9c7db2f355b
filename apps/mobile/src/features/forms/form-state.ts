import {
  findFormTemplateVersion,
  getFormAnswers,
  listVersionOperations,
  type FormAnswers,
  type FormField,
  type OperationOfType,
} from '@project-documentation/domain';
import type { DisplayedMemo } from '../../memos/displayed-memo';
import { useManifest } from '../../runtime/hooks';

export interface FormState {
  /** Those of the template version that the form was started with. */
  fields: FormField[];
  answers: FormAnswers;
  signatures: OperationOfType<'formSignature'>[];
}

/** The content of a digital form, including the edits that are not sent yet. */
export function useDigitalForm(memo: DisplayedMemo): FormState | undefined {
  const templateVersion = findFormTemplateVersion(useManifest()?.formTemplates ?? [], memo.formTemplateVersionId);
  const operations = listVersionOperations(memo.versions);
  return (
    templateVersion && {
      fields: templateVersion.fields,
      answers: getFormAnswers(operations),
      signatures: operations.filter((operation) => operation.type === 'formSignature'),
    }
  );
}
