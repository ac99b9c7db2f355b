import {
  ApiError,
  findFormTemplateVersion,
  routes,
  type Folder,
  type FormAnswers,
} from '@project-documentation/domain';
import { formatDate } from '@project-documentation/translations';
import type { ReactNode } from 'react';
import { api } from '../../api/session';
import { useCompany } from '../../api/use-company';
import { language } from '../../i18n/language';
import { useUrlParameters } from '../../navigation/use-url-parameters';
import type { MemoContext } from '../memos/memo-context';
import { FormEditor } from './FormEditor';

export function ExistingFormView({ memo }: MemoContext): ReactNode {
  const { openMemo } = useUrlParameters();
  const fields = findFormTemplateVersion(useCompany().formTemplates, memo.formTemplateVersionId)?.fields ?? [];
  return (
    <FormEditor
      title={memo.title}
      draftKey={memo.id}
      fields={fields}
      projectId={memo.projectId}
      memo={memo}
      onClose={(memoId) => openMemo(memoId ?? memo.id)}
    />
  );
}

interface NewFormViewProps {
  folder: Folder;
  templateVersionId: string;
  /** Set for a daily site report. */
  diaryDate?: string;
  suggestedAnswers?: FormAnswers;
  onClose: (memoId: string | undefined) => void;
}

export function NewFormView({ folder, templateVersionId, diaryDate, ...editorProps }: NewFormViewProps): ReactNode {
  const { formTemplates, currentDate } = useCompany();
  const templateVersion = findFormTemplateVersion(formTemplates, templateVersionId);
  if (!templateVersion) return null;
  const title = `${templateVersion.name} ${formatDate(diaryDate ?? currentDate, language)}`;

  async function createMemo(id: string): Promise<void> {
    try {
      await api.request(routes.createMemo, {
        body: { id, kind: 'form', folderId: folder.id, title, formTemplateVersionId: templateVersionId, diaryDate },
      });
    } catch (error) {
      // An earlier attempt has created the memo, and failed afterwards.
      if (!(error instanceof ApiError && error.code === 'id_conflict')) throw error;
    }
  }

  return (
    <FormEditor
      {...editorProps}
      title={title}
      draftKey={[folder.id, templateVersionId, diaryDate].join()}
      fields={templateVersion.fields}
      projectId={folder.projectId}
      createMemo={createMemo}
    />
  );
}
