import type { Position } from '@project-documentation/domain';
import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { SourceFile } from './files';

export type CameraMode = 'photo' | 'video';

export interface CameraHandle {
  /** Writes the position into the photo's EXIF data. Calls must not overlap. */
  takePhoto: (position: Position | null) => Promise<SourceFile>;
  /** Resolves when the recording ends: after stopRecording, at maxSizeBytes, or when the system interrupts it. */
  recordVideo: (maxSizeBytes: number) => Promise<SourceFile>;
  stopRecording: () => void;
}

export interface CameraViewProps {
  /** Set only while the camera is ready. */
  ref: Ref<CameraHandle>;
  mode: CameraMode;
  isTorchOn: boolean;
  /** From 0 (none) to 1 (the camera's maximum). */
  zoom: number;
  /** The camera did not start, for example because another app uses it. */
  onStartFailure: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface QrScannerViewProps {
  isTorchOn?: boolean;
  /** Called for every frame that shows a code. */
  onScan: (code: string) => void;
  style?: StyleProp<ViewStyle>;
}

export interface AudioRecorder {
  /** Resolves after stopRecording. */
  recordAudio: () => Promise<SourceFile>;
  stopRecording: () => void;
}
