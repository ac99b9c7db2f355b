import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmDiscard } from './use-confirm-discard';

/** Asks before the user leaves a screen with unsaved input. The returned function closes it without asking. */
export function useCloseGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isClosing = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isClosing.current) leaveScreen();
    else confirmDiscard(leaveScreen);
  });

  return () => {
    isClosing.current = true;
    navigation.goBack();
  };
}
