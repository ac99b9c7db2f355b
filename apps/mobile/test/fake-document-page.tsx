import { useEffect, useImperativeHandle } from 'react';

/** Speaks the editor page's protocol without drawing anything. Playwright tests the real page. */
export function createFakeDocumentPage() {
  let handleMessage;

  const page = {
    /** What the host has sent since the page was loaded. */
    state: {},
    chunks: [],
    password: undefined,
    fieldCount: 0,
    emitEvent: (event) => handleMessage(JSON.stringify(event)),
    /** What happens at the start, and after the system has killed the WebView. */
    loadPage() {
      Object.assign(page, { state: {}, chunks: [] });
      page.emitEvent({ type: 'ready' });
    },
  };

  function receiveMessage(text) {
    const { type, ...message } = JSON.parse(text);
    if (type === 'state') Object.assign(page.state, message.state);
    if (type === 'file-chunk') page.chunks[message.index] = message.base64;
    if (type === 'open' && message.password !== page.password)
      page.emitEvent({ type: 'open-failed', reason: 'password' });
    else if (type === 'open') page.emitEvent({ type: 'opened', pageCount: 1, fieldCount: page.fieldCount });
    if (type === 'place-signature') {
      const stamp = { id: message.signerName, pageIndex: 0, x: 0.3, y: 0.4, width: 0.4, height: 0.2 };
      page.emitEvent({ type: 'operation', operation: { type: 'signature', ...stamp, ...message } });
    }
  }

  function FakeDocumentView({ ref, onMessage }) {
    useImperativeHandle(ref, () => ({ postMessage: (text) => queueMicrotask(() => receiveMessage(text)) }), []);
    useEffect(() => void (handleMessage = onMessage));
    useEffect(() => page.loadPage(), []);
    return null;
  }

  return Object.assign(page, { View: FakeDocumentView });
}
