import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Section, useDialogs } from '../../ui';

interface DeleteSectionProps {
  name: string;
  /** What the deletion means for the user. */
  message: string;
  onConfirm: () => unknown;
}

export function DeleteSection({ name, message, onConfirm }: DeleteSectionProps): ReactNode {
  const { t } = useTranslation();
  const { showConfirmation } = useDialogs();
  const confirmation = {
    title: t('deleteTitle', { name }),
    message,
    confirmLabel: t('delete'),
    isDestructive: true,
    onConfirm,
  };
  return (
    <Section>
      <Row icon="trash-2" color="danger" title={t('delete')} onPress={() => showConfirmation(confirmation)} />
    </Section>
  );
}
