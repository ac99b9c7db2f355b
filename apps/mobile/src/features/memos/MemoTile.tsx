import { radii, spacing } from '@project-documentation/design-tokens';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Badge, createStyles, Icon, Inline, joinDetails, UnreadDot } from '../../ui';
import { MemoThumbnail } from '../files/MemoThumbnail';
import type { MemoCardProps } from './MemoCardRow';

const MIN_COLUMN_COUNT = 3;
const TILE_WIDTH = 140;

export function useGridColumnCount(): number {
  return Math.max(MIN_COLUMN_COUNT, Math.floor(useWindowDimensions().width / TILE_WIDTH));
}

export function TileRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

/** A memo in the photo grid. It takes one column of a TileRow. */
export const MemoTile = memo(function MemoTile({ card, isSelected, onPress, onLongPress }: MemoCardProps): ReactNode {
  const { t } = useTranslation('memos');
  const styles = useStyles();
  const width = `${100 / useGridColumnCount()}%` as const;
  const isPicture = card.kind === 'photo' || card.kind === 'video';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={joinDetails([card.title, card.unread && t('unread')])}
      aria-checked={isSelected}
      onPress={() => onPress(card.id)}
      onLongPress={onLongPress && (() => onLongPress(card.id))}
      style={({ pressed }) => [styles.tile, { width }, pressed && styles.pressed]}
    >
      <MemoThumbnail card={card} style={styles.thumbnail} />
      <View style={styles.overlay}>
        <View style={styles.mark}>
          {isSelected === undefined && card.unread && <UnreadDot label={t('unread')} />}
          {isSelected !== undefined && (
            <View style={[styles.checkbox, isSelected && styles.checked]}>
              {isSelected && <Icon name="check" size={18} color="onPrimary" />}
            </View>
          )}
        </View>
        <Inline gap="xs" wrap>
          {card.awaitingUpload && <Badge tone="info" label={t('uploading')} />}
          {card.commentCount > 0 && isPicture && <Badge icon="message-square" label={String(card.commentCount)} />}
          {!isPicture && <Badge label={card.title} />}
        </Inline>
      </View>
    </Pressable>
  );
});

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { aspectRatio: 1, padding: 1 },
  pressed: { opacity: 0.6 },
  thumbnail: { width: '100%', height: '100%' },
  overlay: { position: 'absolute', inset: 0, justifyContent: 'space-between', padding: spacing.xs + 1 },
  mark: { alignItems: 'flex-end' },
  checkbox: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.sm,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.surface, backgroundColor: colors.primary },
}));
