import { findAnsweredDate, type EditOperation } from '@project-documentation/domain';
import { formatDate } from '@project-documentation/translations';
import { useState, type ReactNode } from 'react';
import { useDates } from '../../i18n/use-dates';
import { useLanguage } from '../../i18n/use-language';
import { getMemo } from '../../memos/get-memo';
import { toFolderTarget } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/params';
import { createEdit, createMemo } from '../../outbox/memo-actions';
import { useDependencies, useManifest } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { useFirstValue } from '../../runtime/use-first-value';
import { LoadingState } from '../../ui';
import { useFolderContext } from '../folders/folder-hooks';
import { FormEditor, type FormDraft } from './FormEditor';

export function NewFormScreen({ route, navigation }: ScreenProps<'NewForm'>): ReactNode {
  const { folderId, templateId, diary } = route.params;
  const language = useLanguage();
  const account = useAccount();
  const { currentDate } = useDates();
  const [memoId] = useState(useDependencies().createId);
  const currentFolder = useFolderContext(toFolderTarget(folderId)).data?.folder;
  // The editor stays open if its folder leaves the device. The saved form is then listed as rejected.
  const folder = useFirstValue(currentFolder);
  const template = useManifest()?.formTemplates.find(({ id }) => id === templateId);
  const version = template?.versions.at(-1);
  if (!folder || !template || !version) return <LoadingState />;

  const createForm = async (draft: FormDraft, operations: EditOperation[]): Promise<void> => {
    const date = findAnsweredDate(operations) ?? diary?.date ?? currentDate;
    const formTemplateVersionId = draft.templateVersionId;
    // The memo exists already if the app was killed between these two writes.
    if (!(await getMemo(account.database, draft.memoId))) {
      const title = `${template.name} ${formatDate(date, language)}`;
      await createMemo(account, {
        id: draft.memoId,
        folderId,
        kind: 'form',
        title,
        formTemplateVersionId,
        diaryDate: template.isSiteDiary ? date : undefined,
      });
    }
    const base = {
      baseVersionId: null,
      precedingEditIds: [],
      sourceVersion: null,
      formTemplateVersionId,
      operations: [],
    };
    if (operations.length > 0) await createEdit(account, draft.memoId, base, operations);
  };

  function showSavedForm(savedMemoId: string): void {
    if (currentFolder?.level) navigation.replace('Memo', { memoId: savedMemoId });
    else navigation.popTo('Tabs', { screen: 'UploadsTab' });
  }

  const hasDateField = version.fields.some(({ id, type }) => id === 'date' && type === 'date');
  const answers = diary?.answers ?? (hasDateField ? { date: currentDate } : {});
  return (
    <FormEditor
      draftKey={`newForm:${folderId}:${templateId}:${diary?.date ?? ''}`}
      initialDraft={{ memoId, templateVersionId: version.id, base: null, answers }}
      folder={folder}
      onSave={createForm}
      onSaved={showSavedForm}
    />
  );
}
