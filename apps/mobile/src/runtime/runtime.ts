import type { AppDependencies, CoreDependencies } from '../adapters/app-dependencies';
import { createSessionStore, type SessionStore } from './session';
import { createSettingsStore, type SettingsStore } from './settings';

/** The app without its screens. The screens and the background tasks of one process share one runtime. */
export interface Runtime<Dependencies extends CoreDependencies = CoreDependencies> {
  dependencies: Dependencies;
  settings: SettingsStore;
  session: SessionStore;
  /** Loads the settings and the cached session, once. After a failure, the next call tries again. */
  start: () => Promise<void>;
}

export type AppRuntime = Runtime<AppDependencies>;

export function createRuntime<Dependencies extends CoreDependencies>(
  dependencies: Dependencies,
  defaultServerUrl: string,
): Runtime<Dependencies> {
  const settings = createSettingsStore(dependencies, defaultServerUrl);
  const session = createSessionStore(dependencies, settings);
  let pendingStart: Promise<void> | undefined;

  async function loadState(): Promise<void> {
    try {
      await settings.load();
      await session.load();
    } catch (error) {
      pendingStart = undefined;
      throw error;
    }
  }

  return { dependencies, settings, session, start: () => (pendingStart ??= loadState()) };
}
