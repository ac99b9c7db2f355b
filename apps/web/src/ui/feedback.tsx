import { Button, Group, Progress } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { describeError } from '@project-documentation/translations';
import type { ReactNode } from 'react';
import { language } from '../i18n/language';
import { commonText, editorText } from '../i18n/texts';

const UNDO_TIMEOUT_MS = 10_000;
const PROGRESS_INTERVAL_MS = 500;

export function showSuccess(message: string): void {
  notifications.show({ message, color: 'var(--success)', withCloseButton: false, withBorder: true });
}

export function showWarning(message: string): void {
  notifications.show({
    message,
    color: 'var(--danger)',
    autoClose: false,
    withBorder: true,
    closeButtonProps: { 'aria-label': commonText.close },
  });
}

export const showError = (error: unknown): void => showWarning(describeError(error, language));

/** For an event handler: shows the promise's failure to the user. */
export function reportFailure(promise: Promise<unknown>): void {
  promise.catch(showError);
}

/** Shows a progress bar with a Cancel button until the operation ends. The operation reports fractions from 0 to 1. */
export async function runWithProgress<Result>(
  label: string,
  operation: (signal: AbortSignal, reportProgress: (fraction: number) => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const renderMessage = (fraction: number): ReactNode => (
    <Group wrap="nowrap">
      <Progress flex={1} aria-label={label} value={fraction * 100} />
      <Button variant="default" size="xs" onClick={() => controller.abort()}>
        {commonText.cancel}
      </Button>
    </Group>
  );
  let id: string | undefined;
  let finishedFraction = 0;
  // An operation that ends within the first interval shows nothing.
  const timer = setInterval(() => {
    id ??= notifications.show({
      title: label,
      message: '',
      autoClose: false,
      withCloseButton: false,
      withBorder: true,
    });
    notifications.update({ id, message: renderMessage(finishedFraction) });
  }, PROGRESS_INTERVAL_MS);
  try {
    return await operation(controller.signal, (fraction) => (finishedFraction = fraction));
  } finally {
    clearInterval(timer);
    if (id) notifications.hide(id);
  }
}

export function showUndo(message: string, undoAction: () => Promise<unknown>): void {
  const handleUndo = (): void => {
    notifications.hide(notificationId);
    reportFailure(undoAction());
  };
  const notificationId = notifications.show({
    autoClose: UNDO_TIMEOUT_MS,
    withCloseButton: false,
    withBorder: true,
    message: (
      <Group justify="space-between">
        {message}
        <Button variant="light" size="xs" onClick={handleUndo}>
          {editorText.undo}
        </Button>
      </Group>
    ),
  });
}
