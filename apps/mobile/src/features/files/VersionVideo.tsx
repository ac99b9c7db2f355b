import { buildRouteUrl } from '@project-documentation/api-client';
import { routes } from '@project-documentation/domain';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { VideoPlayerProps } from '../../adapters/views';
import { fetchAuthorizationHeaders } from '../../api/fetch-authorization-headers';
import type { VersionReference } from '../../files/file-cache';
import type { Account } from '../../runtime/account';
import { useDependencies } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { ErrorState, PendingState } from '../../ui';

/** A video that is not on the device is streamed. */
async function fetchVideoSource(
  { client, dependencies, fileCache }: Account,
  version: VersionReference,
): Promise<VideoPlayerProps['source']> {
  const path = await fileCache.findFile(version, 'file');
  if (path) return { uri: dependencies.fileSystem.getUri(path) };
  return {
    uri: buildRouteUrl(client.baseUrl, routes.getVersionFile, { params: { id: version.id } }),
    headers: await fetchAuthorizationHeaders(client),
  };
}

export function VersionVideo({
  version,
  style,
}: {
  version: VersionReference;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const account = useAccount();
  const { VideoPlayer } = useDependencies();
  const sourceQuery = useQuery({
    queryKey: ['videoSource', version.id],
    queryFn: () => fetchVideoSource(account, version),
    gcTime: 0,
  });
  const [playbackError, setPlaybackError] = useState<Error | null>(null);

  /** A stream's access token may have expired, so the source is fetched again. */
  function retryPlayback(): void {
    void sourceQuery.refetch().then(({ error }) => setPlaybackError(error));
  }

  function renderContent(): ReactNode {
    if (playbackError) return <ErrorState error={playbackError} onRetry={retryPlayback} />;
    if (!sourceQuery.data) return <PendingState query={sourceQuery} />;
    return (
      <VideoPlayer
        source={sourceQuery.data}
        accessibilityLabel={version.fileName}
        onError={setPlaybackError}
        style={styles.player}
      />
    );
  }

  return <View style={[styles.frame, style]}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  frame: { minHeight: 300 },
  player: { ...StyleSheet.absoluteFill, backgroundColor: 'black' },
});
