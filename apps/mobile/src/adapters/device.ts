import type { Position } from '@project-documentation/domain';

/** Registers a listener and returns the function that removes it. */
export type Subscribe<Value> = (listener: (value: Value) => void) => () => void;

export interface Device {
  /** Shown in the user's list of signed-in devices. */
  name: string;
  /** BCP 47 tags in the order of the user's preference. */
  getLanguageTags: () => string[];
}

export interface AppLifecycle {
  isInForeground: () => boolean;
  subscribeToForeground: Subscribe<boolean>;
}

export type ConnectionType = 'none' | 'cellular' | 'wifi';

export interface Network {
  getConnectionType: () => Promise<ConnectionType>;
  subscribe: Subscribe<ConnectionType>;
}

export type PermissionName = 'camera' | 'microphone' | 'location' | 'notifications';
export type PermissionState = 'undetermined' | 'granted' | 'denied';

export interface Permissions {
  getState: (name: PermissionName) => Promise<PermissionState>;
  /** Shows the system's prompt, if the system still allows one. */
  request: (name: PermissionName) => Promise<PermissionState>;
}

export interface Locator {
  /** Never prompts. Null without permission, with location services off, or without a precise fix. */
  getPosition: () => Promise<Position | null>;
}
