import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { VersionReference } from '../../files/file-cache';
import { useDependencies } from '../../runtime/hooks';
import { IconButton, Inline, Panel, PendingState, ProgressBar, Stack, Text } from '../../ui';
import { formatDuration } from './format-duration';
import { useVersionUri } from './use-version-uri';

const REWIND_SECONDS = 10;

export function VersionAudio({ version }: { version: VersionReference }): ReactNode {
  const uriQuery = useVersionUri(version, 'file');
  return uriQuery.data ? <AudioControls uri={uriQuery.data} /> : <PendingState query={uriQuery} />;
}

function AudioControls({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation('files');
  const { useAudioPlayback } = useDependencies();
  const { isPlaying, positionSeconds, durationSeconds, play, pause, seek } = useAudioPlayback(uri);
  return (
    <Panel>
      <Inline gap="md">
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'pause' : 'play')}
          isFilled
          onPress={isPlaying ? pause : play}
        />
        <Stack fill gap="xs">
          <ProgressBar label={t('position')} progress={durationSeconds > 0 ? positionSeconds / durationSeconds : 0} />
          <Text variant="caption">{`${formatDuration(positionSeconds)} / ${formatDuration(durationSeconds)}`}</Text>
        </Stack>
        <IconButton
          icon="rotate-ccw"
          label={t('rewind', { seconds: REWIND_SECONDS })}
          onPress={() => seek(Math.max(positionSeconds - REWIND_SECONDS, 0))}
        />
      </Inline>
    </Panel>
  );
}
