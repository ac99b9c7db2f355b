import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';
import * as Location from 'expo-location';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType, type NetworkState } from 'expo-network';
import { AppState, Platform } from 'react-native';
import type { Clock } from '../clock';
import type { AppLifecycle, ConnectionType, Device, Locator, Network } from '../device';

const MAX_POSITION_AGE_MS = 60_000;
const MAX_CACHED_POSITION_ERROR_METERS = 100;

/** A fix from a cell tower, or with only "approximate location" allowed, is kilometres off. */
const MAX_POSITION_ERROR_METERS = 300;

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

export const locator: Locator = {
  async getPosition() {
    try {
      const { coords } =
        (await Location.getLastKnownPositionAsync({
          maxAge: MAX_POSITION_AGE_MS,
          requiredAccuracy: MAX_CACHED_POSITION_ERROR_METERS,
        })) ??
        // Below High, Android does not use GPS, so it finds no position without a network.
        (await Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.High,
          mayShowUserSettingsDialog: false,
        }));
      return (coords.accuracy ?? 0) > MAX_POSITION_ERROR_METERS
        ? null
        : { lat: coords.latitude, lng: coords.longitude };
    } catch {
      // Both functions reject without the permission, and with location services off.
      return null;
    }
  },
};
