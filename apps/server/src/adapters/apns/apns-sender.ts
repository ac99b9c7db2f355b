import apn from '@parse/node-apn';
import type { PushSender } from '../push-sender';

const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];

export function createApnsSender(bundleId: string, options: apn.ProviderOptions): PushSender {
  const provider = new apn.Provider(options);
  return {
    async sendPush({ deviceToken, title, body, payload }) {
      // expo-notifications reads the data from a top-level `body` object.
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        alert: { title, body },
        sound: 'default',
        payload: { body: payload },
      });
      const [failure] = (await provider.send(notification, deviceToken)).failed;
      if (!failure) return 'sent';
      const reason = failure.response?.reason ?? String(failure.error);
      if (INVALID_TOKEN_REASONS.includes(reason)) return 'invalid-token';
      throw new Error(`APNs refused the push: ${reason}`);
    },
  };
}
