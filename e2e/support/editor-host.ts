import type { Page } from '@playwright/test';
import type { EditorMessage, EditorState, HostMessage } from '@project-documentation/document-editor';

const EDITOR_URL = new URL('../../packages/document-editor/dist/editor.html', import.meta.url).href;

const INITIAL_STATE: EditorState = {
  operations: [],
  movableOperationIds: [],
  tool: 'pan',
  color: '#D92D20',
  pins: [],
  selectedPinId: null,
  language: 'en',
  timeZone: 'UTC',
  colorScheme: 'light',
};

/** Loads editor.html from file:// and exchanges messages with it as react-native-webview does on Android. */
export async function startEditorHost(page: Page, state: Partial<EditorState> = {}) {
  const messages: EditorMessage[] = [];
  await page.exposeFunction('receiveMessage', (text: string) => messages.push(JSON.parse(text)));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => receiveMessage(text) }');
  await page.goto(EDITOR_URL);

  const sendMessage = (message: HostMessage) =>
    page.evaluate((data) => document.dispatchEvent(new MessageEvent('message', { data })), JSON.stringify(message));

  async function sendFile(file: Uint8Array, chunkBytes: number) {
    for (let index = 0; index * chunkBytes < file.length; index++) {
      const base64 = Buffer.from(file.subarray(index * chunkBytes, (index + 1) * chunkBytes)).toString('base64');
      await sendMessage({ type: 'file-chunk', index, base64 });
    }
  }

  await sendMessage({ type: 'state', state: { ...INITIAL_STATE, ...state } });
  return { messages, sendMessage, sendFile };
}
