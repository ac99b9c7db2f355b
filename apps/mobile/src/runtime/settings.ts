import type { Language } from '@project-documentation/domain';
import { selectLanguage } from '@project-documentation/translations';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreDependencies } from '../adapters/app-dependencies';

const STORAGE_KEY = 'settings';

/** Settings of the device. They apply to whoever is signed in. */
export interface Settings {
  /** The server of the next sign-in. */
  serverUrl: string;
  /** Null follows the device's language. */
  language: Language | null;
  isLocationEnabled: boolean;
  isPushEnabled: boolean;
  uploadsVideosOnWifiOnly: boolean;
  savesMobileData: boolean;
  cacheLimitBytes: number;
  folderLayout: 'cards' | 'grid';
}

/** Accepts an address as people type it: without a scheme, with capitals, or with a trailing slash. */
export const serverUrlSchema = z
  .string()
  .trim()
  .min(1)
  .overwrite((address) => (address === '' || address.includes('://') ? address : `https://${address}`))
  .check(z.url({ protocol: /^https?$/, normalize: true }))
  .overwrite((url) => url.replace(/\/+$/, ''));

export interface SettingsStore extends StoreApi<Settings> {
  load: () => Promise<void>;
  update: (changes: Partial<Settings>) => Promise<void>;
  getLanguage: () => Language;
}

export function createSettingsStore(
  { device, preferences }: CoreDependencies,
  defaultServerUrl: string,
): SettingsStore {
  const store = createStore<Settings>(() => ({
    serverUrl: defaultServerUrl,
    language: null,
    isLocationEnabled: true,
    isPushEnabled: true,
    uploadsVideosOnWifiOnly: false,
    savesMobileData: false,
    cacheLimitBytes: 1_000_000_000,
    folderLayout: 'cards',
  }));
  // Only the user's choices are stored, so that a later release can change a default.
  let choices: Partial<Settings> = {};

  return {
    ...store,
    async load() {
      choices = JSON.parse((await preferences.getItem(STORAGE_KEY)) ?? '{}') as Partial<Settings>;
      store.setState(choices);
    },
    update(changes) {
      choices = { ...choices, ...changes };
      store.setState(changes);
      return preferences.setItem(STORAGE_KEY, JSON.stringify(choices));
    },
    getLanguage: () => store.getState().language ?? selectLanguage(device.getLanguageTags()),
  };
}
