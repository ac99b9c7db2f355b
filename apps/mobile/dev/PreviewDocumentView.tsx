import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { DocumentViewProps } from '../src/adapters/views';

/** The real editor page, in an iframe instead of a WebView. */
export function PreviewDocumentView({ ref, onMessage, style }: DocumentViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message) }),
    [],
  );

  const handleMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
  });
  useEffect(() => {
    const controller = new AbortController();
    addEventListener('message', (event: MessageEvent<string>) => handleMessage(event), { signal: controller.signal });
    return () => controller.abort();
  }, []);

  return (
    <View style={style}>
      <iframe ref={frameRef} title="Document" src="/editor.html" style={{ flex: 1, border: 0 }} />
    </View>
  );
}
