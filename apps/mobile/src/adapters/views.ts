import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface VideoPlayerProps {
  source: { uri: string; headers?: Record<string, string> };
  accessibilityLabel: string;
  /** The player does not recover, for example after its stream broke off or the access token in `headers` expired. */
  onError?: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

export interface AudioPlayback {
  isPlaying: boolean;
  positionSeconds: number;
  /** 0 while it is unknown, which for a file that is not seekable lasts until shortly before its end. */
  durationSeconds: number;
  isSeekable: boolean;
  play: () => void;
  pause: () => void;
  seek: (positionSeconds: number) => void;
}

/** Mount the picker to show it. It is inline on iOS and a dialog on Android. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** A BCP 47 tag. */
  locale: string;
  onChange: (value: Date) => void;
  /** Called when a dialog closes, after onChange if the user confirmed it. */
  onClose: () => void;
}

export interface DocumentViewHandle {
  postMessage: (message: string) => void;
}

/** Hosts the document editor's HTML page. */
export interface DocumentViewProps {
  ref: Ref<DocumentViewHandle>;
  onMessage: (message: string) => void;
  style?: StyleProp<ViewStyle>;
}
