import { routes } from '@project-documentation/domain';
import { uploadTranslations } from '@project-documentation/translations/phone-uploads';
import { createWorker } from '../../concurrency/worker';
import type { AccountContext } from '../../runtime/account-context';
import type { SyncLoop } from '../../sync/sync-loop';

/** Keeps the server's push token equal to what the setting and the permission allow. Returns the function that stops. */
export function startPushRegistration({ client, dependencies, settings }: AccountContext, sync: SyncLoop): () => void {
  const { appLifecycle, notifications, permissions } = dependencies;
  let registeredToken: string | null | undefined;
  let hasFailed = false;

  async function updateRegistration(): Promise<boolean> {
    hasFailed = false;
    await notifications.configureChannels(uploadTranslations[settings.getLanguage()].notifications.channels);
    const { isPushEnabled } = settings.getState();
    let permission = await permissions.getState('notifications');
    if (isPushEnabled && permission === 'undetermined' && appLifecycle.isInForeground()) {
      permission = await permissions.request('notifications');
      // Android would allow a second prompt.
      if (permission !== 'granted') await settings.update({ isPushEnabled: false });
    }

    const registration = isPushEnabled && permission === 'granted' ? await notifications.getPushRegistration() : null;
    const token = registration?.token ?? null;
    if (token === registeredToken) return false;
    await (registration
      ? client.request(routes.setPushToken, { body: registration })
      : client.request(routes.deletePushToken));
    registeredToken = token;
    return false;
  }

  // A failure is normal without a connection. The next sync repeats the step.
  const worker = createWorker({ runStep: updateRegistration, onError: () => (hasFailed = true) });
  let reportedToken: string | undefined;
  const stopFunctions = [
    settings.subscribe(worker.wake),
    appLifecycle.subscribeToForeground((isInForeground) => isInForeground && worker.wake()),
    sync.status.subscribe(({ isOffline, isSyncing }) => hasFailed && !isOffline && !isSyncing && worker.wake()),
    // The system also reports the token after each request for it.
    notifications.subscribeToPushToken(({ token }) => {
      if (token !== reportedToken) worker.wake();
      reportedToken = token;
    }),
    worker.stop,
  ];
  worker.wake();
  return () => stopFunctions.forEach((stop) => stop());
}
