import { setStringAsync } from 'expo-clipboard';
import * as ExpoHaptics from 'expo-haptics';
import { Linking as NativeLinking } from 'react-native';
import type { Clipboard, Haptics, Linking } from '../system-ui';

const FEEDBACK_FUNCTIONS = {
  capture: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Heavy),
  selection: () => ExpoHaptics.selectionAsync(),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  // A device without a vibration motor rejects.
  play: (feedback) => void FEEDBACK_FUNCTIONS[feedback]().catch(() => undefined),
};

export const clipboard: Clipboard = { copyText: async (text) => void (await setStringAsync(text)) };

/** expo-sharing announces shared content with a link of its own. */
const translateUrl = (url: string): string => url.replace('://expo-sharing', '://incoming-share');

export const linking: Linking = {
  async getInitialUrl() {
    const url = await NativeLinking.getInitialURL();
    return url ? translateUrl(url) : null;
  },
  subscribe(listener) {
    const subscription = NativeLinking.addEventListener('url', ({ url }) => listener(translateUrl(url)));
    return () => subscription.remove();
  },
  openSystemSettings: () => NativeLinking.openSettings(),
};
