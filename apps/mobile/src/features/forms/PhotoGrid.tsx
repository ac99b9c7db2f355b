import { radii } from '@project-documentation/design-tokens';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { isOneOf } from '../../database/batch-statements';
import { memos } from '../../database/schema';
import type { MemoCard } from '../../memos/displayed-memo';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { Inline } from '../../ui';
import { MemoThumbnail } from '../files/MemoThumbnail';
import { listCards } from '../memos/card-queries';

const TILE_SIZE = 84;

interface PhotoGridProps {
  memoIds: string[];
  onPress: (card: MemoCard) => void;
}

/** The photos of an answer, as far as the user can read them. */
export function PhotoGrid({ memoIds, onPress }: PhotoGridProps): ReactNode {
  const { data: cards = [] } = useDatabaseQuery({
    key: ['cards', memoIds],
    topics: memoIds.map((id) => `memo:${id}` as const),
    query: (reader) => listCards(reader, isOneOf(memos.id, memoIds)),
    keepsPreviousData: true,
  });
  return (
    <Inline gap="xs" wrap>
      {memoIds
        .flatMap((id) => cards.find((card) => card.id === id) ?? [])
        .map((card) => (
          <Pressable
            key={card.id}
            role="button"
            aria-label={card.title}
            onPress={() => onPress(card)}
            style={({ pressed }) => pressed && styles.pressed}
          >
            <MemoThumbnail card={card} style={styles.tile} />
          </Pressable>
        ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.sm },
  pressed: { opacity: 0.6 },
});
