import { Button, Group, Text } from '@mantine/core';
import {
  canDeleteMemo,
  canMoveMemo,
  hasLevel,
  requiresUpload,
  type UpdateMemoInput,
} from '@project-documentation/domain';
import {
  ExpandIcon,
  FolderInputIcon,
  MapPinIcon,
  MapPinOffIcon,
  PencilIcon,
  ReplaceIcon,
  Trash2Icon,
  TriangleAlertIcon,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { useCompany } from '../../api/use-company';
import { formatTimestamp } from '../../i18n/language';
import { commonText, defectText, desktopText, formText, memoText } from '../../i18n/texts';
import { useUrlParameters } from '../../navigation/use-url-parameters';
import { ActionMenu, type MenuAction } from '../../ui/ActionMenu';
import { IconButton } from '../../ui/buttons';
import { closeDialog, openDialog } from '../../ui/dialogs';
import { reportFailure } from '../../ui/feedback';
import { hasUnsignedField } from '../forms/has-unsigned-field';
import { replaceFile } from '../import/import-actions';
import { EditMemoForm } from './EditMemoForm';
import { deleteMemos, promptForMove, updateMemo } from './memo-actions';
import { isViewableDocument, type MemoContext } from './memo-context';
import { VersionDownloadLink } from './memo-tabs';
import { MemoPicker } from './MemoPicker';

export function MemoActions({ memo, writeLevel }: MemoContext): ReactNode {
  const { currentUser, formTemplates, getName } = useCompany();
  const { openMemo } = useUrlParameters();
  const version = memo.versions.at(-1);
  const isOwn = memo.createdBy === currentUser.id;
  const isSigned = version?.signed ?? false;
  const canEdit = hasLevel(writeLevel, 'edit');
  const changeMemo = (changes: UpdateMemoInput): void => reportFailure(updateMemo(memo.id, changes));

  function deleteMemo(): void {
    openMemo(null);
    reportFailure(deleteMemos([memo.id]));
  }

  function pickPlan(): void {
    const handleSelection = (plan: string): void => {
      closeDialog();
      openMemo(memo.id, { view: 'pin', plan });
    };
    openDialog(
      memoText.actions.pin,
      <MemoPicker
        projectId={memo.projectId}
        kind="pdf"
        excludedId={memo.id}
        emptyTitle={memoText.noPlansMessage}
        onSelect={handleSelection}
      />,
      'xl',
    );
  }

  const actions: MenuAction[] = [
    {
      label: commonText.move,
      icon: FolderInputIcon,
      isAvailable: canMoveMemo(writeLevel, isOwn),
      onClick: () => promptForMove(memo.projectId, [memo]),
    },
    {
      label: memoText.actions.replaceFile,
      icon: ReplaceIcon,
      isAvailable: canEdit && !isSigned && requiresUpload(memo),
      onClick: () => reportFailure(replaceFile(memo)),
    },
    {
      label: defectText.markAsDefect,
      icon: TriangleAlertIcon,
      isAvailable: canEdit && !memo.defect,
      onClick: () => changeMemo({ defect: {} }),
    },
    { label: memoText.actions.pin, icon: MapPinIcon, isAvailable: canEdit, onClick: pickPlan },
    {
      label: memoText.actions.removePin,
      icon: MapPinOffIcon,
      isAvailable: canEdit && memo.pin !== null,
      onClick: () => changeMemo({ pin: null }),
    },
    {
      label: commonText.delete,
      icon: Trash2Icon,
      isDestructive: true,
      isAvailable: canDeleteMemo(writeLevel, { isOwn, isSigned }),
      onClick: deleteMemo,
    },
  ];

  return (
    <>
      <Group gap={0} wrap="nowrap" mt={-8} mr={-8}>
        <Text size="xs" c="dimmed" flex={1}>
          {getName(memo.createdBy)} · {formatTimestamp(memo.createdAt)}
        </Text>
        {version && <VersionDownloadLink version={version} />}
        {canEdit && (
          <IconButton
            icon={PencilIcon}
            label={commonText.edit}
            onClick={() => openDialog(commonText.edit, <EditMemoForm memo={memo} />, 'lg')}
          />
        )}
        <ActionMenu name={memo.title} actions={actions} />
      </Group>
      <Group gap={8} className="hidden-when-empty">
        {memo.formTemplateVersionId && canEdit && (!isSigned || hasUnsignedField(memo, formTemplates)) && (
          <Button size="xs" variant="filled" onClick={() => openMemo(memo.id, { view: 'form' })}>
            {isSigned ? formText.sign : formText.fill}
          </Button>
        )}
        {version && isViewableDocument(version) && (
          <Button
            size="xs"
            variant="default"
            leftSection={<ExpandIcon size={14} />}
            onClick={() => openMemo(memo.id, { view: 'file' })}
          >
            {canEdit && !isSigned && !memo.formTemplateVersionId ? desktopText.openEditor : commonText.open}
          </Button>
        )}
      </Group>
    </>
  );
}
