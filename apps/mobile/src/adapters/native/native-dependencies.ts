import { randomUUID } from 'expo-crypto';
import type { AppDependencies } from '../app-dependencies';
import { useAudioPlayback, useAudioRecorder } from './audio';
import { createBackgroundTask } from './background-task';
import { CameraView, QrScannerView } from './CameraViews';
import { findUnsavedCapture } from './capture-files';
import { compressor } from './compressor';
import { prepareDirectories } from './directories';
import { appLifecycle, clock, createNetwork, device, locator } from './device';
import { filePicker } from './file-picker';
import { fileSystem } from './file-system';
import { mediaStore } from './media-store';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { renderSvgAsPng } from './render-svg-as-png';
import { incomingShare, shareSheet } from './sharing';
import { openSqliteConnection, preferences, secureStorage } from './storage';
import { clipboard, haptics, linking } from './system-ui';
import { DateTimePicker, DocumentView, VideoPlayer } from './Views';
import { createWidgets } from './widgets';

export function createNativeDependencies(): AppDependencies {
  const reportError = (error: unknown): void => console.error(error);
  prepareDirectories().catch(reportError);
  return {
    appLifecycle,
    backgroundTask: createBackgroundTask(),
    clipboard,
    clock,
    compressor,
    createId: randomUUID,
    createSocket: (url, protocols) => new WebSocket(url, protocols),
    device,
    fetch: (url, init) => fetch(url, init),
    filePicker,
    fileSystem,
    findUnsavedCapture,
    haptics,
    incomingShare,
    linking,
    locator,
    mediaStore,
    network: createNetwork(),
    notifications: createNotifications(),
    openSqliteConnection,
    permissions,
    preferences,
    renderSvgAsPng,
    reportError,
    secureStorage,
    shareSheet,
    useAudioPlayback,
    useAudioRecorder,
    widgets: createWidgets(),
    CameraView,
    DateTimePicker,
    DocumentView,
    QrScannerView,
    VideoPlayer,
  };
}
