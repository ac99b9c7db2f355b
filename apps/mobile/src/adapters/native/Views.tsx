import { DateTimePicker as ExpoDateTimePicker } from '@expo/ui/community/datetime-picker';
import editorPage from '@project-documentation/document-editor/editor.html';
import { useEventListener } from 'expo';
import { useAssets } from 'expo-asset';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import type { DateTimePickerProps, DocumentViewProps, VideoPlayerProps } from '../views';

export function DateTimePicker({ onChange, onClose, ...pickerProps }: DateTimePickerProps): ReactNode {
  const iosDisplay = pickerProps.mode === 'date' ? 'inline' : 'spinner';
  return (
    <ExpoDateTimePicker
      {...pickerProps}
      is24Hour
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      onValueChange={(_event, value) => {
        onChange(value);
        // Android's dialog stays open until it is unmounted.
        if (Platform.OS === 'android') onClose();
      }}
      onDismiss={onClose}
    />
  );
}

export function VideoPlayer({ source, accessibilityLabel, onError, style }: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(source);
  useEventListener(player, 'statusChange', ({ status, error }) => {
    if (status === 'error') onError?.(new Error(`Playback of ${source.uri} failed`, { cause: error }));
  });
  return (
    <VideoView
      player={player}
      nativeControls
      contentFit="contain"
      accessibilityLabel={accessibilityLabel}
      style={style}
    />
  );
}

export function DocumentView({ ref, onMessage, style }: DocumentViewProps): ReactNode {
  // Android copies the page out of the app's package, which fails on a full device.
  const [assets, error] = useAssets(editorPage);
  const webViewRef = useRef<WebView>(null);
  const [processNumber, setProcessNumber] = useState(0);
  useImperativeHandle(ref, () => ({ postMessage: (message) => webViewRef.current?.postMessage(message) }), []);
  // The system kills a WebView's process under memory pressure. On Android that view cannot be used again.
  const replaceView = (): void => setProcessNumber((number) => number + 1);

  if (error) throw error;
  const uri = assets?.[0]?.localUri;
  if (!uri) return null;
  return (
    <WebView
      key={processNumber}
      ref={webViewRef}
      source={{ uri }}
      originWhitelist={['file://*']}
      allowFileAccess
      allowingReadAccessToURL={uri}
      keyboardDisplayRequiresUserAction={false}
      hideKeyboardAccessoryView
      // The page pans and zooms by itself.
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={replaceView}
      onRenderProcessGone={replaceView}
      style={style}
    />
  );
}
