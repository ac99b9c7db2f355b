import { pinColors, radii } from '@project-documentation/design-tokens';
import type { Pin } from '@project-documentation/domain';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { getPlanExcerptReference } from '../../files/plan-excerpt';
import type { MemoCard } from '../../memos/displayed-memo';
import { Row, Section } from '../../ui';
import { useMemoImageUri } from '../files/MemoThumbnail';
import { useVersionUri } from '../files/use-version-uri';
import { useMemoContext } from '../memos/memo-context';

const EXCERPT_HEIGHT = 200;
const PREVIEW_WIDTH = 700;
const MARKER_SIZE = 22;

/** Where a memo is pinned. It is empty when the user cannot read the plan. */
export function PlanExcerpt({ card, pin }: { card: MemoCard; pin: Pin }): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const plan = useMemoContext(pin.planMemoId).data?.card;
  if (!plan) return null;

  const openPlan = (): void =>
    navigation.navigate('DocumentEditor', { memoId: plan.id, mode: 'view', pinnedMemoId: card.id });
  return (
    <Section title={t('onPlan')}>
      <ExcerptImage card={card} pin={pin} plan={plan} onPress={openPlan} />
      <Row
        icon="map-pin"
        title={plan.title}
        value={pin.pageIndex > 0 ? t('pageNumber', { number: pin.pageIndex + 1 }) : undefined}
        onPress={openPlan}
      />
    </Section>
  );
}

interface ExcerptImageProps {
  card: MemoCard;
  pin: Pin;
  plan: MemoCard;
  onPress: () => void;
}

/** The server's excerpt is sharp and exists for every page. Without it, the plan's preview shows the first page. */
function ExcerptImage({ card, pin, plan, onPress }: ExcerptImageProps): ReactNode {
  const { t } = useTranslation('plans');
  const excerptUri = useVersionUri(getPlanExcerptReference(card, plan), 'planExcerpt').data;
  const previewUri = useMemoImageUri(plan, 'preview');
  const [previewHeight, setPreviewHeight] = useState(PREVIEW_WIDTH / Math.SQRT2);
  if (!excerptUri && !(previewUri && pin.pageIndex === 0)) return null;

  const previewStyle = {
    width: PREVIEW_WIDTH,
    height: previewHeight,
    marginLeft: -pin.x * PREVIEW_WIDTH,
    marginTop: -pin.y * previewHeight,
  };
  const markerStyle = { backgroundColor: pinColors[card.defect?.status ?? 'memo'] };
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
          <View style={[styles.atCenter, styles.marker, markerStyle]} />
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: { height: EXCERPT_HEIGHT, overflow: 'hidden', backgroundColor: 'white' },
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
