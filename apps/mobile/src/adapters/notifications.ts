import type { PushRegistration } from '@project-documentation/domain';
import type { Subscribe } from './device';

export interface LocalNotification {
  /** A notification replaces the previous one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The app link that a tap opens. */
  url: string;
}

export interface Notifications {
  /** Creates or renames the categories that Android lists in its settings. */
  configureChannels: (names: Record<'messages' | 'uploads', string>) => Promise<void>;
  /** Throws when the push service cannot be reached or the build has no push credentials. */
  getPushRegistration: () => Promise<PushRegistration>;
  subscribeToPushToken: Subscribe<PushRegistration>;
  show: (notification: LocalNotification) => Promise<void>;
  dismissAll: () => Promise<void>;
  /** Returns the data of the notification whose tap started the app, once. */
  takeLaunchData: () => unknown;
  /** The listener receives the data of each tapped notification. */
  subscribeToTaps: Subscribe<unknown>;
}
