import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import type { PushRegistration } from '@project-documentation/domain';
import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { CoreDependencies } from '../../src/adapters/app-dependencies';
import type { BackgroundTask, BackgroundTaskStatus } from '../../src/adapters/background-task';
import type { AppLifecycle, PermissionName, Permissions, PermissionState } from '../../src/adapters/device';
import type { LocalNotification, Notifications } from '../../src/adapters/notifications';
import type { Widgets, WidgetSnapshot } from '../../src/adapters/widgets';
import { createEmitter } from './emitter';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeFileSystem, type Bytes, type FakeFileSystem } from './fake-file-system';
import { createFakeMediaStore, type FakeMediaStore, type PhonePlatform } from './fake-media-store';
import { createFakeNetwork, type FakeNetwork, type Transport } from './fake-network';
import { createMemoryStorage } from './memory-storage';
import { createWasmSqlite } from './wasm-sqlite';

export interface FakeDeviceOptions extends Transport {
  platform: PhonePlatform;
  sqlite: Sqlite3Static;
  createObjectUrl?: (content: Bytes) => string;
}

/** Each fake adds the members through which a test acts as the user or the operating system. */
export interface FakeCoreDependencies extends CoreDependencies {
  appLifecycle: AppLifecycle & { setForeground: (isInForeground: boolean) => void };
  backgroundTask: BackgroundTask & { status: BackgroundTaskStatus | null; expire: () => void };
  clock: FakeClock;
  fileSystem: FakeFileSystem;
  mediaStore: FakeMediaStore;
  network: FakeNetwork;
  notifications: Notifications & {
    pushToken: string;
    shown: LocalNotification[];
    launchData: unknown;
    tap: (data: unknown) => void;
  };
  permissions: Permissions & { states: Record<PermissionName, PermissionState>; promptAnswer: PermissionState };
  widgets: Widgets & { snapshot: WidgetSnapshot | null };
}

/** Records a call's effect on a fake, and completes the call. */
export function assignAsync<Fake extends object>(fake: Fake, changes: Partial<Fake>): Promise<void> {
  Object.assign(fake, changes);
  return Promise.resolve();
}

function createId(): string {
  return bytesToHex(randomBytes(16)).replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
}

function createFakeAppLifecycle(): FakeCoreDependencies['appLifecycle'] {
  const changes = createEmitter<boolean>();
  let isInForeground = true;
  changes.subscribe((value) => (isInForeground = value));
  return {
    isInForeground: () => isInForeground,
    subscribeToForeground: changes.subscribe,
    setForeground: changes.emit,
  };
}

function createFakeBackgroundTask(platform: PhonePlatform): FakeCoreDependencies['backgroundTask'] {
  const task: FakeCoreDependencies['backgroundTask'] = {
    isVisible: platform === 'android',
    status: null,
    expire: () => undefined,
    start: (status, expire) => assignAsync(task, { status, expire }),
    update: (status) => assignAsync(task, { status }),
    stop: () => assignAsync(task, { status: null }),
  };
  return task;
}

function createFakeNotifications(platform: PhonePlatform): FakeCoreDependencies['notifications'] {
  const taps = createEmitter<unknown>();
  const notifications: FakeCoreDependencies['notifications'] = {
    pushToken: createId(),
    shown: [],
    launchData: null,
    tap: taps.emit,
    configureChannels: () => Promise.resolve(),
    getPushRegistration: () => Promise.resolve({ platform, token: notifications.pushToken }),
    subscribeToPushToken: createEmitter<PushRegistration>().subscribe,
    show: (notification) => assignAsync(notifications, { shown: [...notifications.shown, notification] }),
    dismissAll: () => assignAsync(notifications, { shown: [] }),
    takeLaunchData() {
      const { launchData } = notifications;
      notifications.launchData = null;
      return launchData;
    },
    subscribeToTaps: taps.subscribe,
  };
  return notifications;
}

function createFakePermissions(): FakeCoreDependencies['permissions'] {
  const permissions: FakeCoreDependencies['permissions'] = {
    states: {
      camera: 'undetermined',
      microphone: 'undetermined',
      location: 'undetermined',
      notifications: 'undetermined',
    },
    promptAnswer: 'granted',
    getState: (name) => Promise.resolve(permissions.states[name]),
    request(name) {
      if (permissions.states[name] === 'undetermined') permissions.states[name] = permissions.promptAnswer;
      return permissions.getState(name);
    },
  };
  return permissions;
}

export function createFakeCoreDependencies(options: FakeDeviceOptions): FakeCoreDependencies {
  const network = createFakeNetwork(options);
  const fileSystem = createFakeFileSystem(network.fetch, options.createObjectUrl);
  const refuseCompression = (): Promise<string> => Promise.reject(new Error('the fake compressor has no codec'));
  return {
    appLifecycle: createFakeAppLifecycle(),
    backgroundTask: createFakeBackgroundTask(options.platform),
    clock: createFakeClock(),
    compressor: { compressVideo: refuseCompression, compressPhoto: refuseCompression },
    createId,
    createSocket: network.createSocket,
    device: { name: 'Fake phone', getLanguageTags: () => ['en-GB'] },
    fetch: network.fetch,
    fileSystem,
    findUnsavedCapture: fileSystem.findUnsavedCapture,
    mediaStore: createFakeMediaStore(options.platform, network.fetch, fileSystem),
    network,
    notifications: createFakeNotifications(options.platform),
    openSqliteConnection: createWasmSqlite(options.sqlite),
    permissions: createFakePermissions(),
    preferences: createMemoryStorage(),
    reportError: (error) => console.error(error),
    secureStorage: createMemoryStorage(),
    widgets: {
      snapshot: null,
      publishSnapshot(snapshot) {
        return assignAsync(this, { snapshot });
      },
    },
  };
}
