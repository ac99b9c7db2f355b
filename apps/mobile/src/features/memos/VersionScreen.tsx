import { getKindForMimeType, type MemoVersion } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../navigation/params';
import { Banner, Header, PendingState, Screen } from '../../ui';
import { useVersionUri } from '../files/use-version-uri';
import { FittedPhoto, PhotoPager } from '../gallery/PhotoPager';
import type { MemoContext } from './memo-context';
import { MemoLoader } from './MemoLoader';
import { VersionPlayer } from './VersionPlayer';

export function VersionScreen({ route }: ScreenProps<'Version'>): ReactNode {
  const { t } = useTranslation('memos');
  const { memoId, versionId } = route.params;

  function renderVersion({ memo }: MemoContext): ReactNode {
    const version = memo.versions.find(({ id }) => id === versionId);
    if (!version) return null;
    return (
      <Screen>
        <Header title={t('versions.numbered', { number: version.number })} />
        {version !== memo.versions.at(-1) && <Banner tone="warning" icon="history" message={t('versions.outdated')} />}
        {getKindForMimeType(version.mimeType) === 'photo' ? (
          <VersionPhoto version={version} />
        ) : (
          <VersionPlayer version={version} videoStyle={styles.viewer} />
        )}
      </Screen>
    );
  }

  return <MemoLoader memoId={memoId}>{renderVersion}</MemoLoader>;
}

function VersionPhoto({ version }: { version: MemoVersion }): ReactNode {
  const query = useVersionUri(version, 'file');
  if (!query.data) return <PendingState query={query} />;
  return (
    <PhotoPager
      ids={[version.id]}
      renderPhoto={(_id, size) => <FittedPhoto uri={query.data} label={version.fileName} frameSize={size} />}
    />
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1 } });
