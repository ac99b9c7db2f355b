import type { Folder, Memo } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateMemo } from '../../outbox/memo-actions';
import { useAccount } from '../../runtime/runtime-context';
import { useDialogs } from '../../ui';
import { FolderPickerSheet } from '../folders/FolderPickerSheet';

interface MoveMemosSheetProps {
  projectId: string;
  memos: Pick<Memo, 'id' | 'folderId'>[];
  onDone?: () => void;
  onClose: () => void;
}

export function MoveMemosSheet({ projectId, memos, onDone, onClose }: MoveMemosSheetProps): ReactNode {
  const { t } = useTranslation('projects');
  const account = useAccount();
  const { runAction, showSuccess } = useDialogs();

  async function moveMemos(folder: Folder): Promise<void> {
    onClose();
    for (const { id } of memos) await updateMemo(account, id, { folderId: folder.id });
    showSuccess(t('selection.moved', { count: memos.length, name: folder.name }));
    onDone?.();
  }

  return (
    <FolderPickerSheet
      title={t('folder.moveTo')}
      projectId={projectId}
      currentFolderId={memos[0]?.folderId}
      onSelect={(folder) => runAction(() => moveMemos(folder))}
      onClose={onClose}
    />
  );
}
