import type { PushRegistration } from '@project-documentation/domain';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '../notifications';
import { PUSH_CHANNEL_ID } from './native-names';

const UPLOAD_CHANNEL_ID = 'uploads';

function toRegistration({ data }: ExpoNotifications.DevicePushToken): PushRegistration {
  return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(data) };
}

function getData(response: ExpoNotifications.NotificationResponse | null): unknown {
  return response?.notification.request.content.data;
}

export function createNotifications(): Notifications {
  // Without a handler, nothing is shown while the app is in the foreground.
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });

  return {
    async configureChannels(names) {
      if (Platform.OS !== 'android') return;
      // FCM's own fallback channel is named "Miscellaneous" and shows no banner.
      const importance = ExpoNotifications.AndroidImportance.HIGH;
      await ExpoNotifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, { name: names.messages, importance });
      await ExpoNotifications.setNotificationChannelAsync(UPLOAD_CHANNEL_ID, { name: names.uploads, importance });
    },
    // This is the APNs or FCM token itself. Expo's push relay is not used.
    getPushRegistration: async () => toRegistration(await ExpoNotifications.getDevicePushTokenAsync()),
    subscribeToPushToken(listener) {
      const subscription = ExpoNotifications.addPushTokenListener((token) => listener(toRegistration(token)));
      return () => subscription.remove();
    },
    async show({ id, title, body, url }) {
      if (!(await ExpoNotifications.getPermissionsAsync()).granted) return;
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { url } },
        trigger: { channelId: UPLOAD_CHANNEL_ID },
      });
    },
    dismissAll: ExpoNotifications.dismissAllNotificationsAsync,
    takeLaunchData() {
      const data = getData(ExpoNotifications.getLastNotificationResponse());
      ExpoNotifications.clearLastNotificationResponse();
      return data;
    },
    subscribeToTaps(listener) {
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener((response) => {
        // Android can create the screens again in the same process, which would open this notification again.
        ExpoNotifications.clearLastNotificationResponse();
        listener(getData(response));
      });
      return () => subscription.remove();
    },
  };
}
