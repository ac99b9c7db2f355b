import { radii, spacing } from '@project-documentation/design-tokens';
import { getKindForMimeType } from '@project-documentation/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import type { DisplayedMemo, MemoCard } from '../../memos/displayed-memo';
import { createStyles, Icon } from '../../ui';
import { MemoThumbnail } from '../files/MemoThumbnail';
import { needsDocumentViewer } from './needs-document-viewer';
import { VersionPlayer } from './VersionPlayer';

/** The preview leaves room for the title on a small phone. */
const MAX_HEIGHT_RATIO = 0.42;

export function MemoPreview({ memo, card }: { memo: DisplayedMemo; card: MemoCard }): ReactNode {
  const { t } = useTranslation('memos');
  const navigation = useNavigation();
  const styles = useStyles();
  const window = useWindowDimensions();
  const version = memo.versions.at(-1);
  if (!version) return null;

  const fileKind = getKindForMimeType(version.mimeType);
  const aspectRatio = version.width && version.height ? version.width / version.height : 4 / 3;
  const height = Math.min(window.width / aspectRatio, window.height * MAX_HEIGHT_RATIO);
  if (fileKind !== 'photo' && fileKind !== 'pdf') return <VersionPlayer version={version} videoStyle={{ height }} />;

  // A photo is never cropped. A PDF shows the top of its first page.
  const width = fileKind === 'photo' ? height * aspectRatio : '100%';
  const openViewer = (): void =>
    needsDocumentViewer(memo, version)
      ? navigation.navigate('DocumentEditor', { memoId: memo.id, mode: 'view' })
      : navigation.navigate('Gallery', { folderId: memo.folderId, memoId: memo.id });
  return (
    <Pressable
      role="button"
      aria-label={t('viewFile', { name: memo.title })}
      onPress={openViewer}
      style={({ pressed }) => [styles.frame, pressed && styles.pressed]}
    >
      <MemoThumbnail card={card} variant="preview" style={[styles.image, { width, height }]} />
      <View style={styles.hint}>
        <Icon name="maximize-2" size={18} color="text" />
      </View>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { alignItems: 'center', backgroundColor: colors.surfaceMuted },
  image: { borderRadius: 0 },
  pressed: { opacity: 0.8 },
  hint: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
