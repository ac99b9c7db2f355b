import * as ExpoAudio from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { describeCaptureFile } from '../../files/describe-capture-file';
import type { AudioRecorder } from '../capture';
import type { AudioPlayback } from '../views';

// An MP4 file is unreadable until the recorder has written its index. iOS selects ADTS by the extension.
const SPEECH_OPTIONS: ExpoAudio.RecordingOptions = {
  ...ExpoAudio.RecordingPresets.HIGH_QUALITY,
  extension: '.aac',
  numberOfChannels: 1,
  bitRate: 64_000,
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
};
const INTERRUPTION_POLL_INTERVAL_MS = 500;
const END_TOLERANCE_SECONDS = 0.2;

export function useAudioRecorder(): AudioRecorder {
  // The automatic screen lock would end the recording.
  useKeepAwake();
  const resolveStopRef = useRef<() => void>(undefined);
  const isStartedRef = useRef(false);
  const recorder = ExpoAudio.useAudioRecorder(SPEECH_OPTIONS, ({ hasError }) => hasError && resolveStopRef.current?.());

  // A call or an alarm pauses the recorder on iOS without an event, and it does not always resume.
  useEffect(() => {
    const interval = setInterval(() => {
      if (isStartedRef.current && !recorder.isRecording) resolveStopRef.current?.();
    }, INTERRUPTION_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [recorder]);

  return {
    async recordAudio() {
      const stopRequest = new Promise<void>((resolve) => (resolveStopRef.current = resolve));
      await ExpoAudio.setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      try {
        await recorder.prepareToRecordAsync();
        // After a reset of the media services, the recorder's uri names a new, empty file.
        const { uri } = recorder;
        if (!uri) throw new Error('the prepared recorder has no uri');
        recorder.record();
        isStartedRef.current = true;
        await stopRequest;
        await recorder.stop();
        return describeCaptureFile(uri);
      } finally {
        isStartedRef.current = false;
        await ExpoAudio.setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }).catch(() => undefined);
      }
    },
    stopRecording: () => resolveStopRef.current?.(),
  };
}

export function useAudioPlayback(uri: string): AudioPlayback {
  const player = ExpoAudio.useAudioPlayer(uri);
  const { playing, currentTime, duration } = ExpoAudio.useAudioPlayerStatus(player);

  async function startPlayback(): Promise<void> {
    await ExpoAudio.setAudioModeAsync({ playsInSilentMode: true });
    // The player stays at the end of the file.
    if (duration > 0 && currentTime >= duration - END_TOLERANCE_SECONDS) await player.seekTo(0);
    player.play();
  }

  return {
    isPlaying: playing,
    positionSeconds: currentTime,
    durationSeconds: duration,
    // expo-audio does not turn on ExoPlayer's seeking in ADTS, so any seek goes to the start.
    isSeekable: Platform.OS === 'ios' || !uri.endsWith('.aac'),
    play: () => void startPlayback(),
    pause: () => player.pause(),
    seek: (positionSeconds) => void player.seekTo(positionSeconds),
  };
}
