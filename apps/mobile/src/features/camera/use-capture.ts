import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createMutex } from '../../concurrency/mutex';
import { useDependencies } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { useDialogs } from '../../ui';
import { captureMemo, type CaptureRequest } from '../../uploads/captures';
import { useDescribeCaptureError } from './use-describe-capture-error';

interface CaptureOptions extends Pick<CaptureRequest, 'kind' | 'getFields'> {
  /** Ends a running recording, so that it is saved. */
  stopRecording: () => void;
  onSaved: (memoId: string) => void;
}

interface Capture {
  isCapturing: boolean;
  startCapture: (recordFile: CaptureRequest['recordFile']) => void;
}

/**
 * Runs captures one after the other and stores each as a memo. Leaving the screen or the app first stops a
 * recording and waits until it is stored.
 */
export function useCapture({ kind, getFields, stopRecording, onSaved }: CaptureOptions): Capture {
  const navigation = useNavigation();
  const account = useAccount();
  const { appLifecycle, haptics } = useDependencies();
  const { showFailure } = useDialogs();
  const describeCaptureError = useDescribeCaptureError();
  const [runExclusively] = useState(createMutex);
  const [pendingCount, setPendingCount] = useState(0);
  const isLeaving = useRef(false);

  usePreventRemove(pendingCount > 0, ({ data }) => {
    isLeaving.current = true;
    stopRecording();
    void runExclusively(() => Promise.resolve(navigation.dispatch(data.action)));
  });

  const handleForegroundChange = useEffectEvent((isInForeground: boolean) => !isInForeground && stopRecording());
  useEffect(
    () => appLifecycle.subscribeToForeground((isInForeground) => handleForegroundChange(isInForeground)),
    [appLifecycle],
  );

  async function runCapture(recordFile: CaptureRequest['recordFile']): Promise<void> {
    const memoId = await captureMemo(account, { kind, getFields, recordFile });
    if (!isLeaving.current) onSaved(memoId);
  }

  return {
    isCapturing: pendingCount > 0,
    startCapture(recordFile) {
      haptics.play('capture');
      setPendingCount((count) => count + 1);
      runExclusively(() => runCapture(recordFile))
        .catch((error: unknown) => {
          haptics.play('error');
          showFailure(describeCaptureError(error));
        })
        .finally(() => setPendingCount((count) => count - 1));
    },
  };
}
