import type { Memo } from '@project-documentation/domain';
import { useTranslation } from 'react-i18next';
import { deleteMemo } from '../../outbox/memo-actions';
import { useAccount } from '../../runtime/runtime-context';
import { useDialogs } from '../../ui';

export function useConfirmMemoDeletion(): (
  memos: Pick<Memo, 'id' | 'awaitingUpload'>[],
  onConfirm: () => void,
) => void {
  const { t } = useTranslation(['projects', 'common']);
  const account = useAccount();
  const { showConfirmation } = useDialogs();
  return (memos, onConfirm) =>
    showConfirmation({
      title: t('selection.deleteTitle', { count: memos.length }),
      message: t(
        memos.some((memo) => memo.awaitingUpload) ? 'selection.deleteUnsentMessage' : 'selection.deleteMessage',
      ),
      confirmLabel: t('common:delete'),
      isDestructive: true,
      onConfirm: async () => {
        onConfirm();
        for (const { id } of memos) await deleteMemo(account, id);
      },
    });
}
