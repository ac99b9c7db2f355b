import * as ExpoAudio from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { useRef } from 'react';
import type { AudioRecorder } from '../capture';
import type { AudioPlayback } from '../views';

const SPEECH_OPTIONS = { ...ExpoAudio.RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };
const END_TOLERANCE_SECONDS = 0.2;

export function useAudioRecorder(): AudioRecorder {
  // The automatic screen lock would end the recording.
  useKeepAwake();
  const recorder = ExpoAudio.useAudioRecorder(SPEECH_OPTIONS);
  const resolveStopRef = useRef<() => void>(undefined);
  return {
    async recordAudio() {
      const stopRequest = new Promise<void>((resolve) => (resolveStopRef.current = resolve));
      await ExpoAudio.setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      try {
        await recorder.prepareToRecordAsync();
        recorder.record();
        await stopRequest;
        await recorder.stop();
      } finally {
        await ExpoAudio.setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }).catch(() => undefined);
      }
      if (!recorder.uri) throw new Error('the recorder has no uri after stop');
      return { uri: recorder.uri, fileName: 'audio.m4a', mimeType: 'audio/mp4' };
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
    if (currentTime >= duration - END_TOLERANCE_SECONDS) await player.seekTo(0);
    player.play();
  }

  return {
    isPlaying: playing,
    positionSeconds: currentTime,
    durationSeconds: duration,
    play: () => void startPlayback(),
    pause: () => player.pause(),
    seek: (positionSeconds) => void player.seekTo(positionSeconds),
  };
}
