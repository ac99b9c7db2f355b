import { APP_SCHEME, pushPayloadSchema } from '@project-documentation/domain';
import { z } from 'zod';
import type { AppDependencies } from '../adapters/app-dependencies';
import type { Subscribe } from '../adapters/device';

const localNotificationDataSchema = z.object({ url: z.string().startsWith(`${APP_SCHEME}://`) });

export function buildAppLink(path: string): string {
  return `${APP_SCHEME}://${path}`;
}

function getNotificationLink(data: unknown): string | null {
  const push = pushPayloadSchema.safeParse(data).data;
  if (push) return buildAppLink(`memos/${push.memoId}${push.commentId ? `?commentId=${push.commentId}` : ''}`);
  return localNotificationDataSchema.safeParse(data).data?.url ?? null;
}

interface LinkSource {
  getInitialURL: () => Promise<string | null>;
  subscribe: Subscribe<string>;
}

/** Merges deep links and notification taps into the form that React Navigation's `linking` takes. */
export function createLinkSource({ linking, notifications }: AppDependencies): LinkSource {
  return {
    getInitialURL: async () => getNotificationLink(notifications.takeLaunchData()) ?? linking.getInitialUrl(),
    subscribe(listener) {
      const unsubscribeFromLinks = linking.subscribe(listener);
      const unsubscribeFromTaps = notifications.subscribeToTaps((data) => {
        const url = getNotificationLink(data);
        if (url) listener(url);
      });
      return () => {
        unsubscribeFromLinks();
        unsubscribeFromTaps();
      };
    },
  };
}
