import { Button, Group } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { describeError } from '@project-documentation/translations';
import { language } from '../i18n/language';
import { commonText, editorText } from '../i18n/texts';

const UNDO_TIMEOUT_MS = 10_000;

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
