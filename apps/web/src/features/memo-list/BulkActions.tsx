import { Button } from '@mantine/core';
import {
  canDeleteMemo,
  canMoveMemo,
  hasLevel,
  updateMemoSchema,
  type MemoSummary,
} from '@project-documentation/domain';
import { FileTextIcon, TagIcon, Trash2Icon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { useCompany } from '../../api/use-company';
import { commonText, desktopText, projectText } from '../../i18n/texts';
import { buildProjectPath } from '../../navigation/use-url-parameters';
import { IconButton } from '../../ui/buttons';
import { closeDialog, openDialog } from '../../ui/dialogs';
import { reportFailure } from '../../ui/feedback';
import { getListInputProps } from '../../ui/form-errors';
import { SchemaForm } from '../../ui/SchemaForm';
import { addTags, deleteMemos, promptForMove } from '../memos/memo-actions';
import { TagsField } from '../memos/memo-fields';
import { useOpenProject } from '../projects/project-data';

export function BulkActions({ memos }: { memos: MemoSummary[] }): ReactNode {
  const { currentUser } = useCompany();
  const { project, getWriteLevel } = useOpenProject();
  const navigate = useNavigate();
  const memoIds = memos.map(({ id }) => id);
  const canTag = memos.every((memo) => hasLevel(getWriteLevel(memo.folderId), 'edit'));
  const canMove = memos.every((memo) => canMoveMemo(getWriteLevel(memo.folderId), memo.createdBy === currentUser.id));
  const canDelete = memos.every((memo) =>
    canDeleteMemo(getWriteLevel(memo.folderId), {
      isOwn: memo.createdBy === currentUser.id,
      isSigned: memo.currentVersion?.signed ?? false,
    }),
  );

  const tagForm = (
    <SchemaForm
      schema={updateMemoSchema}
      initialValues={{ tags: [] }}
      onSubmit={({ tags = [] }) => addTags(memos, tags).then(closeDialog)}
    >
      {(form) => <TagsField data-autofocus projectId={project.id} {...getListInputProps(form, 'tags')} />}
    </SchemaForm>
  );
  return (
    <>
      {canMove && (
        <Button size="xs" variant="default" onClick={() => promptForMove(project.id, memos)}>
          {commonText.move}
        </Button>
      )}
      {canTag && (
        <IconButton
          icon={TagIcon}
          label={projectText.selection.tag}
          onClick={() => openDialog(projectText.selection.tag, tagForm)}
        />
      )}
      <IconButton
        icon={FileTextIcon}
        label={desktopText.reports.new}
        onClick={() => void navigate(`${buildProjectPath(project.id)}/reports`, { state: memoIds })}
      />
      {canDelete && (
        <IconButton
          icon={Trash2Icon}
          color="danger"
          label={commonText.delete}
          onClick={() => reportFailure(deleteMemos(memoIds))}
        />
      )}
    </>
  );
}
