import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import * as ExpoAudio from 'expo-audio';
import { createRef } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { useAudioPlayback, useAudioRecorder } from './audio';
import { CameraView } from './CameraViews';
import { DateTimePicker, DocumentView, VideoPlayer } from './Views';
import { createWidgets } from './widgets';

const mockDrawnWidgets = [];
const mockVideoPlayer = new EventEmitter();
const mockWidgetEnvironment = { widgetFamily: 'systemMedium' };

jest.mock('./storage', () => ({ preferences: { setItem: jest.fn() } }));
jest.mock('@expo/ui/community/datetime-picker', () => ({ DateTimePicker: 'DateTimePicker' }));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@project-documentation/document-editor/editor.html', () => 1, { virtual: true });
jest.mock('expo-asset', () => ({ useAssets: () => [[{ localUri: 'file:///editor.html' }]] }));
jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-video', () => ({ useVideoPlayer: () => mockVideoPlayer, VideoView: 'VideoView' }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-audio', () => {
  const mode = {};
  const recorder = {
    prepareToRecordAsync: async () => void (recorder.uri = 'file:///recording.aac'),
    record() {
      if (!mode.allowsRecording) throw new Error('Recording not allowed on iOS');
      recorder.isRecording = true;
    },
    stop: jest.fn(),
  };
  return {
    RecordingPresets: {},
    useAudioPlayer: jest.fn(),
    useAudioPlayerStatus: jest.fn(() => ({})),
    recorder,
    useAudioRecorder: (options, emitStatus) => Object.assign(recorder, { options, emitStatus, isRecording: false }),
    setAudioModeAsync: async (changes) => Object.assign(mode, changes),
  };
});
// The extension evaluates the layout's source text with only SwiftUI's components and modifiers in scope.
jest.mock('expo-widgets', () => {
  const createNode = (type, props) => ({ type, props });
  const componentEntries = ['HStack', 'VStack', 'Image', 'Link', 'Spacer', 'Text'].map((name) => [name, name]);
  const scope = {
    ...Object.fromEntries(componentEntries),
    ...require('@expo/ui/swift-ui/modifiers'),
    _jsx: createNode,
    _jsxs: createNode,
  };
  return {
    createWidget: (_name, layout) => ({
      updateSnapshot: (props) =>
        mockDrawnWidgets.push(require('node:vm').runInNewContext(`(${layout})`, scope)(props, mockWidgetEnvironment)),
    }),
  };
});
jest.mock('react-native-android-widget', () => {
  require('react-native').NativeModules.AndroidWidget = {
    getWidgetInfo: async () => [{ widgetId: 1, height: 160 }],
    drawWidgetById: (tree) => mockDrawnWidgets.push(tree),
  };
  return jest.requireActual('react-native-android-widget');
});

describe('CameraView', () => {
  function renderCamera() {
    const nativeCamera = { takePictureAsync: jest.fn(async () => ({ uri: 'file:///1.jpg' })) };
    const ref = createRef();
    render(<CameraView ref={ref} mode="photo" zoom={0} />, { createNodeMock: () => nativeCamera });
    return { nativeCamera, ref };
  }

  it('has no handle before the camera is ready', () => {
    expect(renderCamera().ref.current).toBeNull();
  });

  it.each([
    [
      { lat: 48.5, lng: -9.25 },
      { GPSLatitude: 48.5, GPSLongitude: -9.25 },
    ],
    [null, undefined],
  ])('writes the position %j into the EXIF data', async (position, additionalExif) => {
    const { nativeCamera, ref } = renderCamera();
    fireEvent(screen.root, 'cameraReady');

    await ref.current.takePhoto(position);

    expect(nativeCamera.takePictureAsync.mock.calls).toMatchObject([[{ exif: true, additionalExif }]]);
  });
});

describe('useAudioRecorder', () => {
  it('delivers the file when it is stopped before the recorder has started', async () => {
    const recorder = renderHook(useAudioRecorder).result.current;

    const recording = recorder.recordAudio();
    recorder.stopRecording();

    expect(await recording).toMatchObject({ uri: 'file:///recording.aac', mimeType: 'audio/aac' });
  });

  it('records a format that needs no index at its end', () => {
    renderHook(useAudioRecorder);

    expect(ExpoAudio.recorder.options).toMatchObject({ extension: '.aac', android: { outputFormat: 'aac_adts' } });
  });

  it.each([
    ['a call pauses it', (recorder) => (recorder.isRecording = false)],
    ['it reports an error', (recorder) => recorder.emitStatus({ hasError: true })],
    [
      'the media services are reset',
      (recorder) => Object.assign(recorder, { isRecording: false, uri: 'file:///2.aac' }),
    ],
  ])('delivers what the recorder has written when %s', async (_event, interrupt) => {
    const recording = renderHook(useAudioRecorder).result.current.recordAudio();
    await waitFor(() => expect(ExpoAudio.recorder.isRecording).toBe(true));

    interrupt(ExpoAudio.recorder);

    expect(await recording).toMatchObject({ uri: 'file:///recording.aac' });
  });
});

describe('useAudioPlayback', () => {
  it.each([
    ['continues while the duration is unknown', 0, []],
    ['starts again at the end', 30, [[0]]],
  ])('%s', async (_behaviour, duration, expectedSeeks) => {
    const player = { seekTo: jest.fn(), play: jest.fn() };
    ExpoAudio.useAudioPlayer.mockReturnValue(player);
    ExpoAudio.useAudioPlayerStatus.mockReturnValue({ currentTime: 30, duration });

    renderHook(() => useAudioPlayback('file:///1.aac')).result.current.play();

    await waitFor(() => expect(player.play).toHaveBeenCalled());
    expect(player.seekTo.mock.calls).toEqual(expectedSeeks);
  });

  it('can seek in ADTS on iOS only', () => {
    expect(renderHook(() => useAudioPlayback('file:///1.aac')).result.current.isSeekable).toBe(Platform.OS === 'ios');
  });
});

describe('VideoPlayer', () => {
  it.each([
    ['readyToPlay', 0],
    ['error', 1],
  ])('reports the status %s as %d errors', (status, expectedCount) => {
    const handleError = jest.fn();
    render(<VideoPlayer source={{ uri: 'file:///1.mp4' }} onError={handleError} />);

    mockVideoPlayer.emit('statusChange', { status });

    expect(handleError).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('DocumentView', () => {
  it.each(['contentProcessDidTerminate', 'renderProcessGone'])('replaces the WebView after %s', (eventName) => {
    render(<DocumentView />);
    const firstView = screen.root;

    fireEvent(firstView, eventName);

    expect(screen.root === firstView).toBe(false);
  });
});

describe('DateTimePicker', () => {
  it('closes after a choice on Android only', () => {
    const handleClose = jest.fn();
    render(<DateTimePicker mode="date" onChange={jest.fn()} onClose={handleClose} />);

    fireEvent(screen.root, 'valueChange', {}, new Date());

    expect(handleClose).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
  });
});

describe('widgets', () => {
  const widgets = createWidgets();

  async function drawWidget({ fontScale = 1, widgetRenderingMode = 'fullColor' } = {}) {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
    Object.assign(mockWidgetEnvironment, { widgetRenderingMode });
    const capture = { title: 'New photo memo', subtitle: 'Roof', url: 'projectdocs://camera/1' };
    const favorite = { title: 'Town hall', subtitle: '', url: 'projectdocs://projects/2' };
    await act(() => widgets.publishSnapshot({ capture, favorites: [favorite], emptyText: '' }));
    return JSON.stringify(mockDrawnWidgets.at(-1));
  }

  it("draws the camera's link and the favourites", async () => {
    expect(await drawWidget()).toMatch(/camera\/1.*New photo memo.*projects\/2.*Town hall/);
  });

  if (Platform.OS === 'ios') {
    it('puts the text on a translucent fill on a tinted home screen', async () => {
      expect(await drawWidget({ widgetRenderingMode: 'accented' })).toMatch(/"#[0-9A-F]{6}33"/);
    });
  } else {
    it('leaves out a favourite that large text would cut off', async () => {
      expect(await drawWidget({ fontScale: 2 })).not.toContain('Town hall');
    });
  }
});
