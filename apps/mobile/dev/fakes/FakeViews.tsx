import { palettes, radii, spacing } from '@project-documentation/design-tokens';
import { useEffect, useEffectEvent, useImperativeHandle, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import type { AudioRecorder, CameraMode, CameraViewProps, QrScannerViewProps } from '../../src/adapters/capture';
import type { SourceFile } from '../../src/adapters/files';
import type { AudioPlayback, DateTimePickerProps, VideoPlayerProps } from '../../src/adapters/views';

/** A recording that delivers its file when it is stopped. */
export function createFakeRecorder(recordFile: () => Promise<SourceFile>): AudioRecorder {
  let resolveStop: (() => void) | undefined;
  return {
    recordAudio: () => new Promise<void>((resolve) => (resolveStop = resolve)).then(recordFile),
    stopRecording: () => resolveStop?.(),
  };
}

export interface FakeCamera {
  isAvailable: boolean;
  startCount: number;
}

export function createFakeCameraView(
  camera: FakeCamera,
  recordFile: (mode: CameraMode) => Promise<SourceFile>,
): ComponentType<CameraViewProps> {
  const { recordAudio: recordVideo, stopRecording } = createFakeRecorder(() => recordFile('video'));
  const handle = { takePhoto: () => recordFile('photo'), recordVideo, stopRecording };
  return function FakeCameraView({ ref, onStartFailure, style }) {
    useImperativeHandle(ref, () => handle, []);
    const startCamera = useEffectEvent(() => (camera.isAvailable ? camera.startCount++ : onStartFailure()));
    useEffect(() => void startCamera(), []);
    return (
      <View style={[styles.surface, style]}>
        <Text style={styles.text}>Fake camera: the shutter asks for a file.</Text>
      </View>
    );
  };
}

/** Submitting the input counts as scanning its text. */
export function FakeQrScannerView({ onScan, style }: QrScannerViewProps): ReactNode {
  return (
    <View style={[styles.surface, style]}>
      <TextInput
        aria-label="Scanned code"
        placeholder="Scanned code"
        onSubmitEditing={(event) => onScan(event.nativeEvent.text)}
        style={styles.input}
      />
    </View>
  );
}

/** Typing a complete yyyy-mm-dd date or hh:mm time picks it. */
export function FakeDateTimePicker({ mode, onChange, onClose }: DateTimePickerProps): ReactNode {
  const pattern = mode === 'date' ? 'yyyy-mm-dd' : 'hh:mm';
  function handleTextChange(text: string): void {
    const value = new Date(mode === 'date' ? `${text}T12:00` : `2000-01-01T${text}`);
    if (text.length !== pattern.length || Number.isNaN(value.getTime())) return;
    onChange(value);
    onClose();
  }
  return (
    <TextInput
      autoFocus
      aria-label="Picked value"
      placeholder={pattern}
      onChangeText={handleTextChange}
      style={styles.input}
    />
  );
}

export function FakeVideoPlayer({ source, accessibilityLabel, style }: VideoPlayerProps): ReactNode {
  return (
    <View aria-label={accessibilityLabel} style={[styles.surface, style]}>
      <Text style={styles.text}>{source.uri}</Text>
    </View>
  );
}

export function useFakeAudioPlayback(): AudioPlayback {
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionSeconds, seek] = useState(0);
  return {
    isPlaying,
    positionSeconds,
    durationSeconds: 60,
    isSeekable: true,
    play: () => setIsPlaying(true),
    pause: () => setIsPlaying(false),
    seek,
  };
}

const styles = StyleSheet.create({
  surface: { alignItems: 'center', justifyContent: 'center', backgroundColor: palettes.dark.surfaceMuted },
  text: { padding: spacing.lg, color: palettes.dark.textMuted },
  input: { padding: spacing.md, borderRadius: radii.md, backgroundColor: palettes.light.surfaceMuted },
});
