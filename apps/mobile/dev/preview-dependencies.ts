import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { AppDependencies } from '../src/adapters/app-dependencies';
import { renderSvgAsPng } from '../src/adapters/native/render-svg-as-png';
import type { KeyValueStorage } from '../src/adapters/storage';
import { createFakeAppDependencies, type FileOrigin, type ProvidedFile } from './fakes/fake-app-dependencies';
import { PreviewDocumentView } from './PreviewDocumentView';

const ACCEPTED_TYPES: Record<FileOrigin, string> = {
  photo: 'image/*',
  video: 'video/*',
  audio: 'audio/*',
  media: 'image/*,video/*',
  documents: '',
};

/** Each window has its own sessionStorage, so two windows can be two users. */
const windowStorage: KeyValueStorage = {
  getItem: (key) => Promise.resolve(sessionStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(sessionStorage.setItem(key, value)),
  removeItem: (key) => Promise.resolve(sessionStorage.removeItem(key)),
};

async function chooseFiles(origin: FileOrigin): Promise<ProvidedFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = ACCEPTED_TYPES[origin];
  input.multiple = origin === 'media' || origin === 'documents';
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      fileName: file.name,
      mimeType: file.type || 'application/octet-stream',
      content: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

/** The database and the files are in memory. A reload syncs again and loses what was not sent. */
export function createPreviewDependencies(sqlite: Sqlite3Static): AppDependencies {
  const fakes = createFakeAppDependencies({
    platform: 'android',
    sqlite,
    fetch: (url, init) => fetch(url, init),
    createSocket: (url, protocols) => new WebSocket(url, protocols),
    createObjectUrl: (content) => URL.createObjectURL(new Blob([content])),
    provideFiles: chooseFiles,
    renderSvgAsPng,
    DocumentView: PreviewDocumentView,
  });
  addEventListener('online', () => fakes.network.setConnectionType('wifi'));
  addEventListener('offline', () => fakes.network.setConnectionType('none'));
  fakes.linking.initialUrl = new URLSearchParams(location.search).get('link');

  return {
    ...fakes,
    device: { name: 'Browser preview', getLanguageTags: () => [...navigator.languages] },
    preferences: windowStorage,
    secureStorage: windowStorage,
  };
}
