import { ActionIcon, Box, Button, Text } from '@mantine/core';
import {
  canDeleteMemo,
  canMoveMemo,
  hasLevel,
  updateMemoSchema,
  type MemoSummary,
} from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import { FileTextIcon, TagIcon, Trash2Icon, XIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useCompany } from '../../api/use-company';
import { commonText, desktopText, projectText } from '../../i18n/texts';
import { buildProjectPath } from '../../navigation/use-url-parameters';
import { IconButton } from '../../ui/buttons';
import { closeDialog, openDialog } from '../../ui/dialogs';
import { reportFailure } from '../../ui/feedback';
import { getListInputProps } from '../../ui/form-errors';
import { SchemaForm } from '../../ui/SchemaForm';
import { pickFolder } from '../folders/FolderPicker';
import { addTags, deleteMemos, moveMemos } from '../memos/memo-actions';
import { TagsField } from '../memos/memo-forms';
import { useOpenProject } from '../projects/project-data';
import type { MemoSelection } from './selection';

interface SelectionBarProps {
  selectedCount: number;
  loadedMemos: MemoSummary[];
  onSelectionChange: (selection: MemoSelection) => void;
  children: ReactNode;
}

export function SelectionBar({
  selectedCount,
  loadedMemos,
  onSelectionChange,
  children,
}: SelectionBarProps): ReactNode {
  return (
    <Box className="toolbar" bg="var(--primaryMuted)" pl={8}>
      <IconButton icon={XIcon} label={desktopText.clearSelection} onClick={() => onSelectionChange({ ids: [] })} />
      <Text fw={600}>{formatMessage(projectText.selection.count, { count: selectedCount })}</Text>
      <Button
        size="xs"
        variant="subtle"
        px={4}
        mr="auto"
        onClick={() => onSelectionChange({ ids: loadedMemos.map(({ id }) => id) })}
      >
        {formatMessage(desktopText.select, { name: loadedMemos.length })}
      </Button>
      {children}
    </Box>
  );
}

export function BulkActions({ memos }: { memos: MemoSummary[] }): ReactNode {
  const { currentUser } = useCompany();
  const { project, getWriteLevel } = useOpenProject();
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
      {(form) => <TagsField projectId={project.id} {...getListInputProps(form, 'tags')} />}
    </SchemaForm>
  );
  return (
    <>
      {canMove && (
        <Button
          size="xs"
          variant="default"
          onClick={() =>
            pickFolder({
              title: projectText.folder.moveTo,
              projectId: project.id,
              allowsOtherProjects: true,
              onSelect: (folder) => moveMemos(memoIds, folder),
            })
          }
        >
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
      <ActionIcon
        component={Link}
        to={`${buildProjectPath(project.id)}/reports`}
        state={memoIds}
        size={32}
        variant="subtle"
        color="neutral"
        title={desktopText.reports.new}
        aria-label={desktopText.reports.new}
      >
        <FileTextIcon size={18} />
      </ActionIcon>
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
