import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from './Dialogs';

/** Asks before the user leaves a screen with unsaved input. The returned function closes it without asking. */
export function useCloseGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showConfirmation } = useDialogs();
  const isClosing = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const onConfirm = (): void => navigation.dispatch(data.action);
    if (isClosing.current) return onConfirm();
    showConfirmation({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      isDestructive: true,
      onConfirm,
    });
  });

  return () => {
    isClosing.current = true;
    navigation.goBack();
  };
}
