import type { CreateSocket } from '@project-documentation/api-client';
import type { ComponentType } from 'react';
import type { Svg } from 'react-native-svg';
import type { BackgroundTask } from './background-task';
import type { AudioRecorder, CameraViewProps, QrScannerViewProps } from './capture';
import type { Clock } from './clock';
import type { AppLifecycle, Device, Locator, Network, Permissions } from './device';
import type { Compressor, FilePicker, FileSystem, FindUnsavedCapture, IncomingShare } from './files';
import type { MediaStore } from './media-store';
import type { Notifications } from './notifications';
import type { KeyValueStorage, OpenSqliteConnection } from './storage';
import type { Clipboard, Haptics, Linking, ShareSheet } from './system-ui';
import type { AudioPlayback, DateTimePickerProps, DocumentViewProps, VideoPlayerProps } from './views';
import type { Widgets } from './widgets';

/** What the session, sync and uploads need. They run without React, also in a background task. */
export interface CoreDependencies {
  appLifecycle: AppLifecycle;
  backgroundTask: BackgroundTask;
  clock: Clock;
  compressor: Compressor;
  createId: () => string;
  createSocket: CreateSocket;
  device: Device;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  fileSystem: FileSystem;
  findUnsavedCapture: FindUnsavedCapture;
  mediaStore: MediaStore;
  network: Network;
  notifications: Notifications;
  openSqliteConnection: OpenSqliteConnection;
  permissions: Permissions;
  preferences: KeyValueStorage;
  /** Receives an error that no screen can show, such as a failure of background work. */
  reportError: (error: unknown) => void;
  secureStorage: KeyValueStorage;
  widgets: Widgets;
}

/** Everything that touches the device. The entry point decides which implementations the app gets. */
export interface AppDependencies extends CoreDependencies {
  clipboard: Clipboard;
  filePicker: FilePicker;
  haptics: Haptics;
  incomingShare: IncomingShare;
  linking: Linking;
  locator: Locator;
  /** Returns Base64. */
  renderSvgAsPng: (svg: Svg) => Promise<string>;
  shareSheet: ShareSheet;
  useAudioPlayback: (uri: string) => AudioPlayback;
  useAudioRecorder: () => AudioRecorder;
  CameraView: ComponentType<CameraViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  DocumentView: ComponentType<DocumentViewProps>;
  QrScannerView: ComponentType<QrScannerViewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
