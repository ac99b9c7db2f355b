import {
  findFormTemplateVersion,
  getFormAnswers,
  listVersionOperations,
  type FormAnswers,
  type FormField,
  type OperationOfType,
} from '@project-documentation/domain';
import { useIsFocused } from '@react-navigation/native';
import { eq } from 'drizzle-orm';
import { drafts } from '../../database/schema';
import type { DisplayedMemo } from '../../memos/displayed-memo';
import { useManifest } from '../../runtime/hooks';
import { useDatabaseQuery } from '../../runtime/use-database-query';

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

export const getFormDraftKey = (memoId: string): string => `form:${memoId}`;

/** Is read again whenever the screen gains the focus, because drafts have no topic. */
export function useHasFormDraft(memoId: string): boolean {
  const { data: rowCount } = useDatabaseQuery({
    key: ['formDraftCount', memoId, useIsFocused()],
    topics: [],
    query: (reader) => reader.$count(drafts, eq(drafts.key, getFormDraftKey(memoId))),
    keepsPreviousData: true,
  });
  return rowCount === 1;
}
