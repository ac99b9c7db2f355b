import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { useDialogs, type MenuItem } from './Dialogs';

export interface ListPosition {
  index: number;
  count: number;
  onMove: (offset: number) => void;
}

/** Reorders with two buttons, which unlike dragging works with gloves and with a screen reader. */
export function MoveButtons({ name, index, count, onMove }: ListPosition & { name: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="arrow-up"
        label={`${t('moveUp')}: ${name}`}
        isDisabled={index === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={`${t('moveDown')}: ${name}`}
        isDisabled={index === count - 1}
        onPress={() => onMove(1)}
      />
    </>
  );
}

interface ItemMenuButtonProps extends ListPosition {
  name: string;
  onRemove: () => void;
  /** Shown before the items that move and remove. */
  items?: (MenuItem | false)[];
}

/** The menu of one entry of an editable list. */
export function ItemMenuButton({ name, index, count, onMove, onRemove, items = [] }: ItemMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();

  function openMenu(): void {
    showMenu({
      title: name,
      items: [
        ...items,
        index > 0 && { label: t('moveUp'), icon: 'arrow-up', onPress: () => onMove(-1) },
        index < count - 1 && { label: t('moveDown'), icon: 'arrow-down', onPress: () => onMove(1) },
        { label: t('remove'), icon: 'trash-2', isDestructive: true, onPress: onRemove },
      ],
    });
  }

  return <IconButton icon="ellipsis" color="textMuted" label={t('moreFor', { name })} onPress={openMenu} />;
}
