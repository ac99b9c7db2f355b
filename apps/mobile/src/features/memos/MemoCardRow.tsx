import { radii, spacing } from '@project-documentation/design-tokens';
import { findMatchRanges } from '@project-documentation/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import type { MemoCard } from '../../memos/displayed-memo';
import { Badge, createStyles, HighlightedText, Icon, Inline, Stack, Text, UnreadDot } from '../../ui';
import { DefectBadge } from '../defects/DefectBadge';
import { MemoThumbnail } from '../files/MemoThumbnail';
import { usePeople } from '../people/use-people';

const THUMBNAIL_SIZE = 84;
const MAX_TAG_COUNT = 3;

export interface MemoCardProps {
  card: MemoCard;
  /** Undefined outside the selection mode. */
  isSelected?: boolean;
  onPress: (memoId: string) => void;
  onLongPress?: (memoId: string) => void;
}

interface MemoCardRowProps extends MemoCardProps {
  /** Replaces the name of the author. */
  caption?: string;
  /** Highlighted in the title. */
  searchTerms?: string[];
  /** Replaces the tags. */
  children?: ReactNode;
}

export const MemoCardRow = memo(function MemoCardRow(props: MemoCardRowProps): ReactNode {
  const { card, isSelected, caption, searchTerms, children, onPress, onLongPress } = props;
  const { t } = useTranslation('memos');
  const styles = useStyles();
  const { getName } = usePeople();
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress(card.id)}
      onLongPress={onLongPress && (() => onLongPress(card.id))}
      style={({ pressed }) => [styles.row, pressed && styles.pressed, isSelected && styles.selected]}
    >
      <MemoThumbnail card={card} style={styles.thumbnail} />
      <Stack fill gap="xs">
        <HighlightedText
          variant={card.unread ? 'strong' : 'body'}
          numberOfLines={2}
          text={card.title}
          ranges={searchTerms ? findMatchRanges(card.title, searchTerms) : []}
        />
        {children ?? <MemoBadges card={card} />}
        <Inline>
          <Text variant="caption" numberOfLines={1} style={styles.details}>
            {caption ?? getName(card.createdBy)}
          </Text>
          {card.commentCount > 0 && (
            <Inline gap="xs" accessible aria-label={t('comments.count', { count: card.commentCount })}>
              <Icon name="message-square" size={14} />
              <Text variant="caption">{card.commentCount}</Text>
            </Inline>
          )}
        </Inline>
      </Stack>
      {isSelected !== undefined && (
        <Icon name={isSelected ? 'square-check' : 'square'} size={24} color={isSelected ? 'primary' : 'borderStrong'} />
      )}
      {isSelected === undefined && card.unread && <UnreadDot label={t('unread')} />}
    </Pressable>
  );
});

function MemoBadges({ card }: { card: MemoCard }): ReactNode {
  const { t } = useTranslation('memos');
  const { tags, defect, awaitingUpload, hasPendingChanges, currentVersion } = card;
  const isUnsent = awaitingUpload || hasPendingChanges;
  if (!isUnsent && !defect && !currentVersion?.signed && tags.length === 0) return null;
  return (
    <Inline gap="xs" wrap>
      {isUnsent && <Badge tone="info" icon="cloud-upload" label={t(awaitingUpload ? 'uploading' : 'notSent')} />}
      {defect && <DefectBadge defect={defect} />}
      {currentVersion?.signed && <Badge tone="success" icon="signature" label={t('signed')} />}
      {tags.slice(0, MAX_TAG_COUNT).map((tag) => (
        <Badge key={tag} label={tag} />
      ))}
      {tags.length > MAX_TAG_COUNT && <Badge label={`+${tags.length - MAX_TAG_COUNT}`} />}
    </Inline>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  selected: { backgroundColor: colors.primaryMuted },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.sm },
  details: { flexShrink: 1 },
}));
