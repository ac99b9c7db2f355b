import type { MemoVersion } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../runtime/hooks';
import { IconButton, Inline, Panel, PendingState, ProgressBar, Stack, Text } from '../../ui';
import { formatDuration } from './format-duration';
import { useVersionUri } from './use-version-uri';

const REWIND_SECONDS = 10;

export function VersionAudio({ version }: { version: MemoVersion }): ReactNode {
  const uriQuery = useVersionUri(version, 'file');
  return uriQuery.data ? <AudioControls uri={uriQuery.data} version={version} /> : <PendingState query={uriQuery} />;
}

function AudioControls({ uri, version }: { uri: string; version: MemoVersion }): ReactNode {
  const { t } = useTranslation('files');
  const { useAudioPlayback } = useDependencies();
  const playback = useAudioPlayback(uri);
  const { isPlaying, isSeekable, positionSeconds, play, pause, seek } = playback;
  // Android reports a duration of 0 for an ADTS file.
  const durationSeconds = playback.durationSeconds || (version.durationSeconds ?? 0);
  const times = durationSeconds > 0 ? [positionSeconds, durationSeconds] : [positionSeconds];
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
          <Text variant="caption">{times.map(formatDuration).join(' / ')}</Text>
        </Stack>
        {isSeekable && (
          <IconButton
            icon="rotate-ccw"
            label={t('rewind', { seconds: REWIND_SECONDS })}
            onPress={() => seek(Math.max(positionSeconds - REWIND_SECONDS, 0))}
          />
        )}
      </Inline>
    </Panel>
  );
}
