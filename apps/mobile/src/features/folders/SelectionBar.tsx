import { canDeleteMemo, canMoveMemo } from '@project-documentation/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemoCard } from '../../memos/displayed-memo';
import { useAccount } from '../../runtime/runtime-context';
import { Button, Header, IconButton, Inline, Text } from '../../ui';
import { AddTagsSheet } from '../memos/AddTagsSheet';
import { MoveMemosSheet } from '../memos/MoveMemosSheet';
import { useConfirmMemoDeletion } from '../memos/use-confirm-memo-deletion';
import type { FolderContext } from './folder-queries';

interface SelectionBarProps {
  context: FolderContext;
  cards: MemoCard[];
  onClose: () => void;
}

/** Moves, tags or deletes the selected memos. It also takes over the header. */
export function SelectionBar({ context, cards, onClose }: SelectionBarProps): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const { userId } = useAccount();
  const confirmDeletion = useConfirmMemoDeletion();
  const [sheetName, setSheetName] = useState<'move' | 'tag' | null>(null);
  const isEmpty = cards.length === 0;
  const canMove = cards.every((card) => canMoveMemo(context.writeLevel, card.createdBy === userId));
  const canDelete = cards.every((card) =>
    canDeleteMemo(context.writeLevel, {
      isOwn: card.createdBy === userId,
      isSigned: card.currentVersion?.signed ?? false,
    }),
  );
  const sheetProps = {
    projectId: context.project.id,
    memos: cards,
    onDone: onClose,
    onClose: () => setSheetName(null),
  };
  return (
    <>
      <Header title={t('selection.count', { count: cards.length })}>
        <IconButton icon="x" label={t('common:cancel')} onPress={onClose} />
      </Header>
      {!canDelete && <Text variant="caption">{t('selection.ownOnly')}</Text>}
      <Inline gap="xs">
        <Button
          variant="secondary"
          fill
          icon="folder-input"
          label={t('common:move')}
          isDisabled={isEmpty || !canMove}
          onPress={() => setSheetName('move')}
        />
        <IconButton icon="tag" label={t('selection.tag')} isDisabled={isEmpty} onPress={() => setSheetName('tag')} />
        <IconButton
          icon="trash-2"
          color="danger"
          label={t('common:delete')}
          isDisabled={isEmpty || !canDelete}
          onPress={() => confirmDeletion(cards, onClose)}
        />
      </Inline>
      {sheetName === 'move' && <MoveMemosSheet {...sheetProps} />}
      {sheetName === 'tag' && <AddTagsSheet {...sheetProps} />}
    </>
  );
}
