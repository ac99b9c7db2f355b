import { Text, TextInput } from '@mantine/core';
import { modals } from '@mantine/modals';
import { nameSchema } from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import type { ChangeEvent, ReactNode } from 'react';
import { z } from 'zod';
import { commonText, desktopText, planText } from '../i18n/texts';
import { reportFailure } from './feedback';
import { SchemaForm } from './SchemaForm';
import type { Tone } from './theme';

/** A form inside the dialog closes it with closeDialog once it is saved. */
export function openDialog(title: string, children: ReactNode, size: 'md' | 'lg' | 'xl' = 'md'): void {
  // Once something is typed, a stray Escape must not discard it.
  function disableEscape({ target }: ChangeEvent<HTMLElement>): void {
    if (!target.matches('[type=search]')) modals.updateModal({ modalId, closeOnEscape: false });
  }
  const modalId = modals.open({
    title,
    size,
    closeOnClickOutside: false,
    children: <div onChange={disableEscape}>{children}</div>,
  });
}

export const closeDialog = (): void => modals.closeAll();

interface Confirmation {
  title: string;
  message: string;
  confirmLabel?: string;
  tone?: Tone;
  onConfirm: () => Promise<unknown>;
}

export function confirmAction({
  title,
  message,
  confirmLabel = title,
  tone = 'danger',
  onConfirm,
}: Confirmation): void {
  modals.openConfirmModal({
    title,
    children: <Text>{message}</Text>,
    labels: { confirm: confirmLabel, cancel: commonText.cancel },
    confirmProps: { color: tone },
    onConfirm: () => reportFailure(onConfirm()),
  });
}

export function confirmDeletion(name: string, message: string, onConfirm: () => Promise<unknown>): void {
  confirmAction({
    title: formatMessage(commonText.deleteTitle, { name }),
    message,
    confirmLabel: commonText.delete,
    onConfirm,
  });
}

export function promptForName(title: string, initialName: string, onSubmit: (name: string) => Promise<unknown>): void {
  openDialog(
    title,
    <SchemaForm
      schema={z.object({ name: nameSchema })}
      initialValues={{ name: initialName }}
      onSubmit={({ name }) => onSubmit(name).then(closeDialog)}
    >
      {(form) => <TextInput data-autofocus label={commonText.name} {...form.getInputProps('name')} />}
    </SchemaForm>,
  );
}

/** Asks before leaving an editor, because a draft with a signature is easily taken for saved. */
export function confirmLeavingDraft({
  onSave,
  onLeave,
}: {
  onSave: () => Promise<unknown>;
  onLeave: () => void;
}): void {
  modals.openConfirmModal({
    title: planText.unsavedTitle,
    children: <Text>{desktopText.draftMessage}</Text>,
    labels: { confirm: commonText.save, cancel: desktopText.keepDraft },
    // Unlike onCancel, this does not run when the user only closes the dialog.
    cancelProps: { onClick: onLeave },
    onConfirm: () => reportFailure(onSave()),
  });
}

export function confirmDiscarding(onDiscard: () => void): void {
  confirmAction({
    title: commonText.discardTitle,
    message: commonText.discardMessage,
    confirmLabel: commonText.discard,
    onConfirm: () => Promise.resolve(onDiscard()),
  });
}
