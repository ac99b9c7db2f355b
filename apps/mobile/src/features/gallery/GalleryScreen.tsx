import { useNavigation } from '@react-navigation/native';
import { and, eq } from 'drizzle-orm';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { memos } from '../../database/schema';
import type { ScreenProps } from '../../navigation/params';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { IconButton, Inline, PendingState, Screen, Stack, Text, ThemeOverride } from '../../ui';
import { MemoThumbnail, useMemoImageUri } from '../files/MemoThumbnail';
import { useVersionUri } from '../files/use-version-uri';
import { NEWEST_CAPTURE_FIRST } from '../memos/card-queries';
import { useMemoContext, type MemoContext } from '../memos/memo-context';
import { FittedPhoto, PhotoPager, type Size } from './PhotoPager';

export function GalleryScreen({ route }: ScreenProps<'Gallery'>): ReactNode {
  const { folderId, memoId } = route.params;
  // The list is read once, so that a colleague's new photo does not shift the one on the screen.
  const query = useDatabaseQuery({
    key: ['folderPhotoIds', folderId],
    topics: [],
    query: (reader) =>
      reader
        .select({ id: memos.id })
        .from(memos)
        .where(and(eq(memos.folderId, folderId), eq(memos.kind, 'photo')))
        .orderBy(...NEWEST_CAPTURE_FIRST),
  });
  const memoIds = useMemo(() => query.data?.map(({ id }) => id), [query.data]);
  return (
    <ThemeOverride value="dark">
      <StatusBar style="light" />
      {memoIds ? (
        <FolderGallery memoIds={memoIds} initialIndex={Math.max(memoIds.indexOf(memoId), 0)} />
      ) : (
        <Screen>
          <PendingState query={query} />
        </Screen>
      )}
    </ThemeOverride>
  );
}

function FolderGallery({ memoIds, initialIndex }: { memoIds: string[]; initialIndex: number }): ReactNode {
  const { t } = useTranslation(['memos', 'common']);
  const navigation = useNavigation<ScreenProps<'Gallery'>['navigation']>();
  const { top } = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [zoomedIndex, setZoomedIndex] = useState(-1);
  const memoId = memoIds[index] ?? '';
  const card = useMemoContext(memoId).data?.card;

  const footer = (
    <Inline>
      <Stack fill>
        <Text variant="strong" numberOfLines={2}>
          {card?.title}
        </Text>
      </Stack>
      <IconButton
        icon="info"
        color="text"
        label={t('showDetails')}
        onPress={() => navigation.popTo('Memo', { memoId })}
      />
    </Inline>
  );
  return (
    <Screen footer={footer}>
      <Inline padding="xs" style={{ marginTop: top }}>
        <IconButton icon="x" color="text" label={t('common:close')} onPress={() => navigation.goBack()} />
        <Text variant="secondary">{t('photoPosition', { number: index + 1, total: memoIds.length })}</Text>
      </Inline>
      <PhotoPager
        ids={memoIds}
        initialIndex={initialIndex}
        onIndexChange={setIndex}
        onZoomBegin={setZoomedIndex}
        renderPhoto={(id, frameSize) => (
          <GalleryPage memoId={id} frameSize={frameSize} isZoomed={id === memoIds[zoomedIndex]} />
        )}
      />
    </Screen>
  );
}

interface PageProps {
  frameSize: Size;
  isZoomed: boolean;
}

function GalleryPage({ memoId, ...pageProps }: PageProps & { memoId: string }): ReactNode {
  const context = useMemoContext(memoId).data;
  return context && <GalleryPhoto context={context} {...pageProps} />;
}

/** The original is downloaded only once the user zooms in. */
function GalleryPhoto({
  context: { memo, card },
  frameSize,
  isZoomed,
}: PageProps & { context: MemoContext }): ReactNode {
  const previewUri = useMemoImageUri(card, 'preview');
  const uri = useVersionUri(isZoomed ? memo.versions.at(-1) : null, 'file').data ?? previewUri;
  if (uri) return <FittedPhoto uri={uri} label={memo.title} frameSize={frameSize} />;
  const width = Math.min(frameSize.width, frameSize.height);
  return <MemoThumbnail card={card} style={{ width, height: width }} />;
}
