import { PermissionStatus, type PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';
import * as Location from 'expo-location';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType, type NetworkState } from 'expo-network';
import * as ExpoNotifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import type { Clock } from '../clock';
import type { AppLifecycle, ConnectionType, Device, Locator, Network, PermissionName, Permissions } from '../device';

const MAX_POSITION_AGE_MS = 60_000;
const MAX_POSITION_ERROR_METERS = 100;

export const clock: Clock = {
  getTime: Date.now,
  startTimer(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
};

export const device: Device = {
  name: modelName || Platform.OS,
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
};

// iOS is `inactive` under a permission prompt or the control centre, where the app keeps running.
export const appLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState !== 'background',
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state !== 'inactive' && listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};

function getConnectionType({ isConnected, type }: NetworkState): ConnectionType {
  if (!isConnected) return 'none';
  return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET ? 'wifi' : 'cellular';
}

export function createNetwork(): Network {
  const listeners = new Set<(type: ConnectionType) => void>();
  let currentType: ConnectionType | undefined;
  // Android also reports every change of the signal strength.
  addNetworkStateListener((state) => {
    const type = getConnectionType(state);
    if (type === currentType) return;
    currentType = type;
    listeners.forEach((listener) => listener(type));
  });
  return {
    getConnectionType: async () => currentType ?? getConnectionType(await getNetworkStateAsync()),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

const PERMISSION_FUNCTIONS: Record<PermissionName, Record<'get' | 'request', () => Promise<PermissionResponse>>> = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: { get: Camera.getMicrophonePermissionsAsync, request: Camera.requestMicrophonePermissionsAsync },
  location: { get: Location.getForegroundPermissionsAsync, request: Location.requestForegroundPermissionsAsync },
  notifications: { get: ExpoNotifications.getPermissionsAsync, request: ExpoNotifications.requestPermissionsAsync },
};

export const permissions: Permissions = {
  async getState(name) {
    const { status, canAskAgain } = await PERMISSION_FUNCTIONS[name].get();
    // Android 13 reports notifications as denied before the first prompt.
    return name === 'notifications' && status === PermissionStatus.DENIED && canAskAgain ? 'undetermined' : status;
  },
  request: async (name) => (await PERMISSION_FUNCTIONS[name].request()).status,
};

export const locator: Locator = {
  async getPosition() {
    try {
      const { coords } =
        (await Location.getLastKnownPositionAsync({
          maxAge: MAX_POSITION_AGE_MS,
          requiredAccuracy: MAX_POSITION_ERROR_METERS,
        })) ??
        // Below High, Android does not use GPS, so it finds no position without a network.
        (await Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.High,
          mayShowUserSettingsDialog: false,
        }));
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      // Both functions reject without the permission, and with location services off.
      return null;
    }
  },
};
