import { getFormAnswers, type EditOperation } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { getEditBase } from '../../memos/edit-base';
import type { ScreenProps } from '../../navigation/params';
import { createEdit } from '../../outbox/memo-actions';
import { useAccount } from '../../runtime/runtime-context';
import type { MemoContext } from '../memos/memo-context';
import { MemoLoader } from '../memos/MemoLoader';
import { getFormDraftKey } from './form-state';
import { FormEditor, type FormDraft } from './FormEditor';

export function EditFormScreen({ route, navigation }: ScreenProps<'EditForm'>): ReactNode {
  const { memoId } = route.params;
  const account = useAccount();

  async function saveAnswers({ base }: FormDraft, operations: EditOperation[]): Promise<void> {
    if (base && operations.length > 0) await createEdit(account, memoId, base, operations);
  }

  function renderEditor({ memo, folder }: MemoContext): ReactNode {
    const base = getEditBase(memo);
    const initialDraft = {
      memoId,
      templateVersionId: memo.formTemplateVersionId ?? '',
      base,
      answers: getFormAnswers(base.operations),
    };
    return (
      <FormEditor
        draftKey={getFormDraftKey(memoId)}
        initialDraft={initialDraft}
        folder={folder}
        onSave={saveAnswers}
        onSaved={() => navigation.goBack()}
      />
    );
  }

  return <MemoLoader memoId={memoId}>{renderEditor}</MemoLoader>;
}
