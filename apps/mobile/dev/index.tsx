import type initializeSqlite from '@sqlite.org/sqlite-wasm';
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { createRuntime } from '../src/runtime/runtime';
import { applyBrowserCorrections } from './browser-corrections';
import { createPreviewDependencies } from './preview-dependencies';

const SQLITE_MODULE_URL = '/sqlite/sqlite3.mjs';
const DEFAULT_SERVER_PORT = 4000;

async function startPreview(): Promise<void> {
  applyBrowserCorrections();
  // Metro cannot bundle this package, so prepare-public.js copies it to public/.
  const sqliteModule = (await import(/* @metro-ignore */ SQLITE_MODULE_URL)) as { default: typeof initializeSqlite };
  const dependencies = createPreviewDependencies(await sqliteModule.default());
  const serverUrl =
    new URLSearchParams(location.search).get('server') ?? `http://${location.hostname}:${DEFAULT_SERVER_PORT}`;
  const runtime = createRuntime(dependencies, serverUrl);
  registerRootComponent(() => <App runtime={runtime} />);
}

void startPreview();
