import { spacing } from '@project-documentation/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { isOneOf } from '../../database/batch-statements';
import { memos } from '../../database/schema';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { MemoThumbnail } from '../files/MemoThumbnail';

const MAX_SHOT_COUNT = 30;

interface ShotStripProps {
  /** Oldest first. The strip shows the newest first. */
  memoIds: string[];
  size: number;
  onPress?: (memoId: string) => void;
}

export function ShotStrip({ memoIds, size, onPress }: ShotStripProps): ReactNode {
  const { t } = useTranslation('capture');
  const shownIds = memoIds.slice(-MAX_SHOT_COUNT).reverse();
  const { data: rows = [] } = useDatabaseQuery({
    key: ['shots', shownIds],
    topics: shownIds.map((id) => `memo:${id}` as const),
    query: (reader) => reader.select({ card: memos.card }).from(memos).where(isOneOf(memos.id, shownIds)),
    keepsPreviousData: true,
  });
  const cards = shownIds.flatMap((id) => rows.find(({ card }) => card.id === id)?.card ?? []);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {cards.map((card) => (
        <Pressable
          key={card.id}
          role="button"
          aria-label={t('camera.describeShot', { number: memoIds.indexOf(card.id) + 1 })}
          aria-hidden={!onPress}
          disabled={!onPress}
          onPress={() => onPress?.(card.id)}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <MemoThumbnail card={card} style={{ width: size, height: size }} />
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.sm },
  pressed: { opacity: 0.6 },
});
