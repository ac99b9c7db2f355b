import { findAnsweredDate, getFormAnswers, type EditOperation } from '@project-documentation/domain';
import { formatDate } from '@project-documentation/translations';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/use-language';
import { getEditBase } from '../../memos/edit-base';
import type { ScreenProps } from '../../navigation/params';
import { createEdit, updateMemo } from '../../outbox/memo-actions';
import { useAccount } from '../../runtime/runtime-context';
import type { MemoContext } from '../memos/memo-context';
import { MemoLoader } from '../memos/MemoLoader';
import { getFormDraftKey } from './form-state';
import { FormEditor, type FormDraft } from './FormEditor';

export function EditFormScreen({ route }: ScreenProps<'EditForm'>): ReactNode {
  return (
    <MemoLoader memoId={route.params.memoId} staysOpen>
      {(context) => <SavedFormEditor context={context} />}
    </MemoLoader>
  );
}

function SavedFormEditor({ context: { memo, folder } }: { context: MemoContext }): ReactNode {
  const navigation = useNavigation();
  const language = useLanguage();
  const account = useAccount();
  const currentBase = getEditBase(memo);

  async function saveAnswers({ base }: FormDraft, operations: EditOperation[]): Promise<void> {
    if (!base || operations.length === 0) return;
    await createEdit(account, memo.id, base, operations);
    const previousDate = findAnsweredDate(base.operations);
    const date = findAnsweredDate(operations);
    if (!previousDate || !date) return;
    // The default title of a form names its date.
    const title = memo.title.replace(` ${formatDate(previousDate, language)}`, ` ${formatDate(date, language)}`);
    if (title !== memo.title) await updateMemo(account, memo.id, { title });
  }

  const initialDraft = {
    memoId: memo.id,
    templateVersionId: memo.formTemplateVersionId ?? '',
    base: currentBase,
    answers: getFormAnswers(currentBase.operations),
  };
  return (
    <FormEditor
      draftKey={getFormDraftKey(memo.id)}
      initialDraft={initialDraft}
      folder={folder}
      onSave={saveAnswers}
      onSaved={() => navigation.goBack()}
    />
  );
}
