import wasmBytes from '@embedpdf/pdfium/pdfium.wasm';
import { createRef } from 'react';
import { createRoot } from 'react-dom/client';
import { createPdfEngine, type PdfEngine } from '../pdf/pdf-engine';
import type { EditorMessage, EditorState, HostMessage } from '../protocol';
import { DocumentEditor, type DocumentSource, type EditorHandle } from '../view/DocumentEditor';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

const workerUrl = URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' }));
const engine = createPdfEngine(new Worker(workerUrl), wasmBytes.buffer);
const getEngine = (): PdfEngine => engine;
const root = createRoot(document.getElementById('root') as HTMLElement);
const editorRef = createRef<EditorHandle>();

let chunks: Uint8Array<ArrayBuffer>[] = [];
let source: DocumentSource | undefined;
let state: EditorState | undefined;

function postToHost(message: EditorMessage): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binary = atob(base64);
  return new Uint8Array(binary.length).map((_byte, index) => binary.charCodeAt(index));
}

function renderEditor(): void {
  if (!source || !state) return;
  root.render(
    <DocumentEditor ref={editorRef} getEngine={getEngine} source={source} state={state} onEvent={postToHost} />,
  );
}

function handleMessage(message: HostMessage): void {
  switch (message.type) {
    case 'file-chunk':
      if (message.index === 0) chunks = [];
      chunks[message.index] = decodeBase64(message.base64);
      return;
    case 'open':
      source = { file: new Blob(chunks, { type: message.mimeType }), password: message.password };
      return renderEditor();
    case 'state':
      state = { ...state, ...message.state } as EditorState;
      return renderEditor();
    default:
      editorRef.current?.runCommand(message);
  }
}

// react-native-webview dispatches on window on iOS and on document on Android. The capture phase sees both.
window.addEventListener('message', (event) => handleMessage(JSON.parse(String(event.data)) as HostMessage), true);
postToHost({ type: 'ready' });
