import { radii, spacing } from '@project-documentation/design-tokens';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { FileCache } from '../../files/file-cache';
import type { MemoCard } from '../../memos/displayed-memo';
import { useAccount } from '../../runtime/runtime-context';
import { createStyles, Icon, Text, ThemeOverride } from '../../ui';
import { KIND_ICONS } from '../memos/kind-icons';
import { formatDuration } from './format-duration';

type ImageVariant = 'thumbnail' | 'preview';

/** Until the server's image can be loaded, a photo that is on the device shows itself. */
async function fetchImagePath(fileCache: FileCache, card: MemoCard, variant: ImageVariant): Promise<string | null> {
  const { previewVersionId, sourceVersionId } = card;
  const file = { memoId: card.id, fileName: card.currentVersion?.fileName ?? '' };
  const findOriginal = async (): Promise<string | null> =>
    card.kind === 'photo' && sourceVersionId ? fileCache.findFile({ ...file, id: sourceVersionId }, 'file') : null;

  if (!previewVersionId) return findOriginal();
  try {
    return await fileCache.fetchFile({ ...file, id: previewVersionId }, variant);
  } catch (error) {
    const originalPath = await findOriginal();
    if (!originalPath) throw error;
    return originalPath;
  }
}

export function useMemoImageUri(card: MemoCard, variant: ImageVariant): string | undefined {
  const { dependencies, fileCache } = useAccount();
  const { data: path } = useQuery({
    queryKey: ['memoImage', card.previewVersionId, card.sourceVersionId, variant],
    queryFn: () => fetchImagePath(fileCache, card, variant),
    enabled: card.currentVersion !== null,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return path ? dependencies.fileSystem.getUri(path) : undefined;
}

interface MemoThumbnailProps {
  card: MemoCard;
  variant?: ImageVariant;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the card or row around it carries the screen reader label. */
export function MemoThumbnail({ card, variant = 'thumbnail', style }: MemoThumbnailProps): ReactNode {
  const styles = useStyles();
  const uri = useMemoImageUri(card, variant);
  const { thumbhash, durationSeconds } = card.currentVersion ?? {};
  const hasImage = Boolean(uri ?? thumbhash);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {hasImage ? (
        <Image
          source={uri}
          placeholder={thumbhash ? { thumbhash } : undefined}
          placeholderContentFit="cover"
          contentPosition={card.kind === 'pdf' || card.kind === 'form' ? 'top' : 'center'}
          // A disk cache of its own would keep the image after sign-out or a revoked grant.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={KIND_ICONS[card.kind]} size={26} />
      )}
      {hasImage && card.kind === 'video' && (
        <ThemeOverride value="dark">
          <View style={styles.videoLabel}>
            <Icon name="play" size={11} color="text" isFilled />
            {durationSeconds ? (
              <Text variant="caption" color="text" allowFontScaling={false}>
                {formatDuration(durationSeconds)}
              </Text>
            ) : null}
          </View>
        </ThemeOverride>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
  videoLabel: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    minHeight: 18,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: 'rgba(0, 0, 0, 0.7)',
  },
}));
