import { splitFileName } from '@project-documentation/domain';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { SourceFile } from '../../adapters/files';
import { createMutex } from '../../concurrency/mutex';
import { requireFreeSpace } from '../../files/free-space';
import { useDependencies } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { useDialogs } from '../../ui';
import { createFileMemo, type FileMemoInput } from '../../uploads/upload-actions';
import { useDescribeCaptureError } from './use-describe-capture-error';

const MIN_CAPTURE_BYTES = 10_000_000;

interface CaptureOptions {
  getFields: () => FileMemoInput;
  /** Ends a running recording, so that it is saved. */
  stopRecording: () => void;
  onSaved: (memoId: string) => void;
}

interface Capture {
  isCapturing: boolean;
  startCapture: (recordFile: () => Promise<SourceFile>) => void;
}

/**
 * Runs captures one after the other and stores each as a memo. Leaving the screen or the app first stops a
 * recording and waits until it is stored.
 */
export function useCapture({ getFields, stopRecording, onSaved }: CaptureOptions): Capture {
  const navigation = useNavigation();
  const account = useAccount();
  const { appLifecycle, clock, haptics } = useDependencies();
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

  async function captureMemo(recordFile: () => Promise<SourceFile>): Promise<void> {
    await requireFreeSpace(account, MIN_CAPTURE_BYTES);
    const startTime = clock.getTime();
    const file = await recordFile();
    const fileName = `${lightFormat(startTime, 'yyyy-MM-dd_HH-mm-ss')}.${splitFileName(file.fileName).extension}`;
    const memoId = await createFileMemo(
      account,
      { ...file, fileName },
      { ...getFields(), capturedAt: formatISO(startTime) },
    );
    if (!isLeaving.current) onSaved(memoId);
  }

  return {
    isCapturing: pendingCount > 0,
    startCapture(recordFile) {
      haptics.play('capture');
      setPendingCount((count) => count + 1);
      runExclusively(() => captureMemo(recordFile))
        .catch((error: unknown) => {
          haptics.play('error');
          showFailure(describeCaptureError(error));
        })
        .finally(() => setPendingCount((count) => count - 1));
    },
  };
}
