import { pinColors, radii, spacing } from '@project-documentation/design-tokens';
import type { Pin } from '@project-documentation/domain';
import { eq } from 'drizzle-orm';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { memos } from '../../database/schema';
import type { DisplayedMemo, MemoCard } from '../../memos/displayed-memo';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { useMemoImageUri } from '../files/MemoThumbnail';
import { useVersionUri } from '../files/use-version-uri';

const EXCERPT_HEIGHT = 200;
const PREVIEW_WIDTH = 700;
const MARKER_SIZE = 22;

function useMemoCard(memoId: string): MemoCard | undefined {
  return useDatabaseQuery({
    key: ['excerptCard', memoId],
    topics: [`memo:${memoId}`],
    query: (reader) => reader.select({ card: memos.card }).from(memos).where(eq(memos.id, memoId)),
  }).data?.[0]?.card;
}

/** The plan around a memo's pin. It is empty when the user cannot read the plan or no image of it can be loaded. */
export function PlanExcerpt({ memo, onPress }: { memo: DisplayedMemo; onPress?: () => void }): ReactNode {
  const card = useMemoCard(memo.id);
  const plan = useMemoCard(memo.pin?.planMemoId ?? '');
  return card?.pin && plan ? <ExcerptImage card={card} pin={card.pin} plan={plan} onPress={onPress} /> : null;
}

interface ExcerptImageProps {
  card: MemoCard;
  pin: Pin;
  plan: MemoCard;
  onPress?: () => void;
}

/** The server's excerpt is sharp and exists for every page. Without it, the plan's preview shows the first page. */
function ExcerptImage({ card, pin, plan, onPress }: ExcerptImageProps): ReactNode {
  const { t } = useTranslation('plans');
  const status = card.defect?.status ?? 'memo';
  const revision = [plan.previewVersionId, pin.pageIndex, pin.x, pin.y, status].join('-');
  const excerptUri = useVersionUri(
    card.hasPendingChanges ? null : { id: card.id, memoId: plan.id, fileName: '', revision },
    'planExcerpt',
  ).data;
  const previewUri = useMemoImageUri(plan, 'preview');
  const [previewHeight, setPreviewHeight] = useState(PREVIEW_WIDTH / Math.SQRT2);
  if (!excerptUri && !(previewUri && pin.pageIndex === 0)) return null;

  const previewStyle = {
    width: PREVIEW_WIDTH,
    height: previewHeight,
    marginLeft: -pin.x * PREVIEW_WIDTH,
    marginTop: -pin.y * previewHeight,
  };
  return (
    <Pressable
      role="button"
      aria-label={t('showOnPlan', { name: plan.title })}
      onPress={onPress}
      style={({ pressed }) => [styles.frame, pressed && styles.pressed]}
    >
      {excerptUri ? (
        <Image source={excerptUri} contentFit="contain" cachePolicy="memory" style={StyleSheet.absoluteFill} />
      ) : (
        <>
          <Image
            source={previewUri}
            cachePolicy="memory"
            onLoad={({ source }) => setPreviewHeight((PREVIEW_WIDTH * source.height) / source.width)}
            style={[styles.atCenter, previewStyle]}
          />
          <View style={[styles.atCenter, styles.marker, { backgroundColor: pinColors[status] }]} />
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: { height: EXCERPT_HEIGHT, marginTop: spacing.sm, overflow: 'hidden', backgroundColor: 'white' },
  pressed: { opacity: 0.6 },
  atCenter: { position: 'absolute', left: '50%', top: '50%' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: 'white',
    borderRadius: radii.full,
  },
});
