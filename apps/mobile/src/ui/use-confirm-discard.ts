import { useTranslation } from 'react-i18next';
import { useDialogs } from './Dialogs';

/** Asks before unsaved input is discarded. */
export function useConfirmDiscard(): (onConfirm: () => unknown) => void {
  const { t } = useTranslation();
  const { showConfirmation } = useDialogs();
  return (onConfirm) =>
    showConfirmation({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      isDestructive: true,
      onConfirm,
    });
}
