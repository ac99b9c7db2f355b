import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import { useConfirmDiscard } from './use-confirm-discard';

export function RestoredDraftBanner({ message, onDiscard }: { message: string; onDiscard: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  return <Banner message={message} action={{ label: t('discard'), onPress: () => confirmDiscard(onDiscard) }} />;
}
