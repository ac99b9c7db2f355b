import * as Location from 'expo-location';
import { addNetworkStateListener } from 'expo-network';
import * as ExpoNotifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppRegistry, AppState, DeviceEventEmitter, Linking, NativeModules, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { registerBackgroundFetch } from './background-fetch';
import { createBackgroundTask } from './background-task';
import { appLifecycle, createNetwork, locator } from './device';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { openSqliteConnection, secureStorage } from './storage';
import { linking } from './system-ui';

jest.mock('./directories', () => ({ getAbsolutePath: () => '/data' }));
jest.mock('expo-location');
jest.mock('expo-network');
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  scheduleNotificationAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-sqlite/kv-store', () => ({
  Storage: require('../../../dev/fakes/memory-storage').createMemoryStorage(),
}));
jest.mock('react-native-background-fetch', () => ({
  registerHeadlessTask: jest.fn(),
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
}));
// The library's own JavaScript runs over a fake of its native module.
jest.mock('react-native-background-actions', () => {
  const methodNames = ['start', 'stop', 'updateNotification', 'addListener', 'removeListeners'];
  require('react-native').NativeModules.RNBackgroundActions = Object.fromEntries(
    methodNames.map((name) => [name, jest.fn()]),
  );
  return jest.requireActual('react-native-background-actions');
});

beforeEach(() => jest.clearAllMocks());

describe('backgroundTask', () => {
  const status = { title: 'Uploading', description: 'Files left: 1', progress: 0.5 };
  const nativeModule = NativeModules.RNBackgroundActions;
  const task = createBackgroundTask();

  beforeEach(() => {
    jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
    AppState.currentState = 'active';
  });
  afterEach(() => task.stop());

  it('starts a dataSync service with its progress', async () => {
    await task.start(status, jest.fn());

    expect(nativeModule.start.mock.calls).toMatchObject([
      [{ foregroundServiceType: ['dataSync'], progressBar: { max: 100, value: 50 } }],
    ]);
  });

  it('starts again only once the app is active, after a start from the background was refused', async () => {
    AppState.currentState = 'background';
    nativeModule.start.mockRejectedValueOnce(new Error('startForegroundService() not allowed'));
    await task.start(status, jest.fn());
    await task.update(status);
    expect(nativeModule.start).toHaveBeenCalledTimes(1);

    AppState.currentState = 'active';
    await task.update(status);
    expect(nativeModule.start).toHaveBeenCalledTimes(2);
  });

  it('reports the expiry ahead of the suspension on iOS only', async () => {
    const handleExpiry = jest.fn();
    AppState.currentState = 'background';
    jest.useFakeTimers();
    await task.start(status, handleExpiry);

    jest.advanceTimersByTime(25_000);
    jest.useRealTimers();

    expect(handleExpiry).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
  });

  it('reports the expiry', async () => {
    const handleExpiry = jest.fn();
    await task.start(status, handleExpiry);

    DeviceEventEmitter.emit('expiration');

    expect(handleExpiry).toHaveBeenCalledTimes(1);
  });
});

describe('background fetch', () => {
  async function runHeadlessTask(runWork, timeout) {
    registerBackgroundFetch(runWork, jest.fn());
    await BackgroundFetch.registerHeadlessTask.mock.calls[0][0]({ taskId: 'task', timeout });
  }

  it('finishes the task also when the work fails', async () => {
    await runHeadlessTask(() => Promise.reject(new Error('failure')), false);

    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
  });

  it('finishes the task at once when its time is up', async () => {
    await runHeadlessTask(() => new Promise(() => undefined), true);

    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
  });
});

describe('device', () => {
  it('reports a connection type once, although Android repeats it', () => {
    const listener = jest.fn();
    createNetwork().subscribe(listener);

    for (const type of ['WIFI', 'WIFI', 'VPN']) addNetworkStateListener.mock.calls[0][0]({ isConnected: true, type });

    expect(listener.mock.calls).toEqual([['wifi'], ['cellular']]);
  });

  it('does not take a permission prompt for the background', () => {
    const listener = jest.fn();
    appLifecycle.subscribeToForeground(listener);

    for (const state of ['inactive', 'background']) AppState.addEventListener.mock.calls[0][1](state);

    expect(listener.mock.calls).toEqual([[false]]);
  });

  it.each([
    [true, 'undetermined'],
    [false, 'denied'],
  ])('reads denied notifications with canAskAgain %s as %s', async (canAskAgain, expectedState) => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });

    expect(await permissions.getState('notifications')).toBe(expectedState);
  });

  it.each([
    ['granted', 'undetermined'],
    ['denied', 'denied'],
  ])("reads Android's denied state after a prompt that was %s as %s", async (status, expectedState) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted' });
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

    await permissions.request('location');

    expect(await permissions.getState('location')).toBe(expectedState);
  });

  it.each([
    [20, { lat: 48.5, lng: 9.25 }],
    [2_000, null],
  ])('reads a fix with an error of %i metres as %j', async (accuracy, expectedPosition) => {
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 48.5, longitude: 9.25, accuracy } });

    expect(await locator.getPosition()).toEqual(expectedPosition);
  });

  it('returns no position, and shows no dialog, with location services off', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

    expect(await locator.getPosition()).toBeNull();
    expect(Location.getCurrentPositionAsync.mock.calls).toMatchObject([[{ mayShowUserSettingsDialog: false }]]);
  });

  it("turns the share extension's link into the app's", async () => {
    Linking.getInitialURL.mockResolvedValue('projectdocs://expo-sharing');

    expect(await linking.getInitialUrl()).toBe('projectdocs://incoming-share');
  });
});

describe('notifications', () => {
  it("registers the platform's own push token", async () => {
    expect(await createNotifications().getPushRegistration()).toEqual({ platform: Platform.OS, token: 'device-token' });
  });

  it('creates channels that show a banner on Android only', async () => {
    await createNotifications().configureChannels({ messages: 'Mentions', uploads: 'Uploads' });

    expect(Object.fromEntries(ExpoNotifications.setNotificationChannelAsync.mock.calls)).toEqual(
      Platform.select({
        ios: {},
        android: { messages: { name: 'Mentions', importance: 6 }, uploads: { name: 'Uploads', importance: 6 } },
      }),
    );
  });

  it('schedules nothing without the permission', async () => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue({ granted: false });

    await createNotifications().show({ id: 'id', title: 'Title' });

    expect(ExpoNotifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe('storage', () => {
  it('stores tokens so that they are readable while the screen is locked', async () => {
    await secureStorage.setItem('tokens', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', 'value', {
      keychainAccessible: 'afterFirstUnlock',
    });
  });

  it('finalizes a statement that fails, because an open one would keep the database from closing', async () => {
    const statement = {
      executeForRawResultAsync: () => Promise.reject(new Error('disk is full')),
      finalizeAsync: jest.fn(),
    };
    openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });

    await expect((await openSqliteConnection('user.db')).execute('INSERT', [])).rejects.toThrow('disk is full');

    expect(statement.finalizeAsync).toHaveBeenCalled();
  });
});
