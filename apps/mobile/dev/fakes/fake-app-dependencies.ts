import type { Position } from '@project-documentation/domain';
import { fromByteArray } from 'base64-js';
import type { AppDependencies, CoreDependencies } from '../../src/adapters/app-dependencies';
import type { Locator } from '../../src/adapters/device';
import type { FilePicker, IncomingShare, SharedContent, SourceFile } from '../../src/adapters/files';
import type { Clipboard, Linking, ShareSheet } from '../../src/adapters/system-ui';
import { createEmitter } from './emitter';
import {
  assignAsync,
  createFakeCoreDependencies,
  type FakeCoreDependencies,
  type FakeDeviceOptions,
} from './fake-core-dependencies';
import type { Bytes } from './fake-file-system';
import {
  createFakeCameraView,
  createFakeRecorder,
  FakeDateTimePicker,
  FakeQrScannerView,
  FakeVideoPlayer,
  useFakeAudioPlayback,
  type FakeCamera,
} from './FakeViews';

export type FileOrigin = 'photo' | 'video' | 'audio' | 'media' | 'documents';

export interface ProvidedFile {
  fileName: string;
  mimeType: string;
  content: Bytes;
}

interface FakeAppOptions extends FakeDeviceOptions, Pick<AppDependencies, 'DocumentView' | 'renderSvgAsPng'> {
  /** Supplies what the camera or the microphone records, and what the user picks. */
  provideFiles: (origin: FileOrigin) => Promise<ProvidedFile[]>;
}

export interface FakeAppDependencies extends FakeCoreDependencies, Omit<AppDependencies, keyof CoreDependencies> {
  camera: FakeCamera;
  clipboard: Clipboard & { text: string | null };
  filePicker: FilePicker & { undeliveredMedia: SourceFile[] };
  incomingShare: IncomingShare & { content: SharedContent | null };
  linking: Linking & { initialUrl: string | null; openUrl: (url: string) => void; hasOpenedSettings: boolean };
  locator: Locator & { position: Position | null };
  shareSheet: ShareSheet & { lastItem: string | SourceFile | null };
}

export function createFakeAppDependencies(options: FakeAppOptions): FakeAppDependencies {
  const core = createFakeCoreDependencies(options);
  const links = createEmitter<string>();

  async function pickFiles(origin: FileOrigin): Promise<SourceFile[]> {
    const files = await options.provideFiles(origin);
    return files.map((file) => core.fileSystem.createSourceFile(file.fileName, file.mimeType, file.content));
  }

  async function recordFile(origin: FileOrigin): Promise<SourceFile> {
    const [file] = await pickFiles(origin);
    if (!file) throw new Error(`no file was provided for origin ${origin}`);
    return file;
  }

  const audioRecorder = createFakeRecorder(() => recordFile('audio'));
  const camera = { isAvailable: true, startCount: 0 };
  const fakes: FakeAppDependencies = {
    ...core,
    camera,
    clipboard: { text: null, copyText: (text) => assignAsync(fakes.clipboard, { text }) },
    filePicker: {
      pickMedia: () => pickFiles('media'),
      undeliveredMedia: [],
      takeUndeliveredMedia: () => Promise.resolve(fakes.filePicker.undeliveredMedia.splice(0)),
      pickDocuments: () => pickFiles('documents'),
      async pickImageBase64() {
        const [file] = await options.provideFiles('photo');
        return file ? fromByteArray(file.content) : null;
      },
    },
    haptics: { play: () => undefined },
    incomingShare: {
      content: null,
      getContent: () => Promise.resolve(fakes.incomingShare.content),
      clear: () => void assignAsync(fakes.incomingShare, { content: null }),
    },
    linking: {
      initialUrl: null,
      hasOpenedSettings: false,
      openUrl: links.emit,
      getInitialUrl: () => Promise.resolve(fakes.linking.initialUrl),
      subscribe: links.subscribe,
      openSystemSettings: () => assignAsync(fakes.linking, { hasOpenedSettings: true }),
    },
    locator: {
      position: null,
      getPosition: () =>
        Promise.resolve(core.permissions.states.location === 'granted' ? fakes.locator.position : null),
    },
    renderSvgAsPng: options.renderSvgAsPng,
    shareSheet: {
      lastItem: null,
      shareText: (lastItem) => assignAsync(fakes.shareSheet, { lastItem }),
      shareFile: (lastItem) => assignAsync(fakes.shareSheet, { lastItem }),
    },
    useAudioPlayback: useFakeAudioPlayback,
    useAudioRecorder: () => audioRecorder,
    CameraView: createFakeCameraView(camera, recordFile),
    DateTimePicker: FakeDateTimePicker,
    DocumentView: options.DocumentView,
    QrScannerView: FakeQrScannerView,
    VideoPlayer: FakeVideoPlayer,
  };
  return fakes;
}
