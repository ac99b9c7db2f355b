import { PermissionStatus, type PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import * as ExpoNotifications from 'expo-notifications';
import type { PermissionName, Permissions } from '../device';
import { preferences } from './storage';

const PERMISSION_FUNCTIONS: Record<PermissionName, Record<'get' | 'request', () => Promise<PermissionResponse>>> = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: { get: Camera.getMicrophonePermissionsAsync, request: Camera.requestMicrophonePermissionsAsync },
  location: { get: Location.getForegroundPermissionsAsync, request: Location.requestForegroundPermissionsAsync },
  notifications: { get: ExpoNotifications.getPermissionsAsync, request: ExpoNotifications.requestPermissionsAsync },
};

const getRefusalKey = (name: PermissionName): string => `refusedPermission:${name}`;

/**
 * Android also reports `denied` after "Only this time" has expired, after it has reset an unused app's permissions, and
 * for notifications before the first prompt. Only a stored refusal tells these from the user's "Don't allow".
 */
export const permissions: Permissions = {
  async getState(name) {
    const { status, canAskAgain } = await PERMISSION_FUNCTIONS[name].get();
    if (status !== PermissionStatus.DENIED || !canAskAgain) return status;
    return (await preferences.getItem(getRefusalKey(name))) ? 'denied' : 'undetermined';
  },

  async request(name) {
    // Closing the prompt returns the app to the foreground, where a screen reads the state before this call resolves.
    await preferences.setItem(getRefusalKey(name), 'true');
    const { status, granted } = await PERMISSION_FUNCTIONS[name].request();
    if (granted) await preferences.removeItem(getRefusalKey(name));
    return status;
  },
};
