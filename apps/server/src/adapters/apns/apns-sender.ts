import apn from '@parse/node-apn';
import type { PushSender } from '../push-sender';

const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];

/** Apple allows a retry 15 minutes after a 5xx, and after a delay of the sender's choice for a 429. */
function getRetryAfterSeconds(status: number): number | undefined {
  if (status >= 500) return 15 * 60;
  return status === 429 ? 60 : undefined;
}

export function createApnsSender(bundleId: string, options: apn.ProviderOptions): PushSender {
  // The library would repeat a refused request three times without a delay.
  const provider = new apn.Provider({ ...options, connectionRetryLimit: 0 });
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
      const reason = failure.response?.reason ?? failure.error?.message ?? 'unknown';
      if (INVALID_TOKEN_REASONS.includes(reason)) return 'invalid-token';
      if (reason === 'ExpiredProviderToken') throw new Error('the APNs provider token expired and has been renewed');
      const status = Number(failure.status);
      if (!status) throw new Error(`APNs did not answer: ${reason}`);
      return { reason: `APNs status ${status}: ${reason}`, retryAfterSeconds: getRetryAfterSeconds(status) };
    },
  };
}
