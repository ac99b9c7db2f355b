import { palettes } from '@project-documentation/design-tokens';
import { AppState, Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import { buildAppLink } from '../../runtime/app-links';
import type { BackgroundTask, BackgroundTaskStatus } from '../background-task';

/** iOS grants about 30 seconds. The library ends the task as it reports the expiry, too late for a notification. */
const IOS_EXPIRY_DELAY_MS = 24_000;

interface NotificationContent {
  taskTitle: string;
  taskDesc: string;
  progressBar: { max: number; value: number };
}

function buildNotificationContent({ title, description, progress }: BackgroundTaskStatus): NotificationContent {
  return { taskTitle: title, taskDesc: description, progressBar: { max: 100, value: Math.round(progress * 100) } };
}

/** A foreground service on Android, and beginBackgroundTask on iOS. */
export function createBackgroundTask(): BackgroundTask {
  let handleExpiry: (() => void) | undefined;
  let expiryTimeout: ReturnType<typeof setTimeout> | undefined;

  function restartExpiryTimer(): void {
    clearTimeout(expiryTimeout);
    if (Platform.OS === 'ios' && AppState.currentState === 'background' && BackgroundActions.isRunning()) {
      expiryTimeout = setTimeout(() => handleExpiry?.(), IOS_EXPIRY_DELAY_MS);
    }
  }
  AppState.addEventListener('change', restartExpiryTimer);
  BackgroundActions.on('expiration', () => handleExpiry?.());

  async function startTask(status: BackgroundTaskStatus): Promise<void> {
    // The work happens in the upload queue. The library ends this promise's task when `stop` is called.
    await BackgroundActions.start(() => new Promise(() => undefined), {
      ...buildNotificationContent(status),
      taskName: 'uploads',
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      color: palettes.light.primary,
      linkingURI: buildAppLink('uploads'),
      foregroundServiceType: ['dataSync'],
    });
    restartExpiryTimer();
  }

  return {
    isVisible: Platform.OS === 'android',
    start(status, onExpire) {
      handleExpiry = onExpire;
      return startTask(status).catch((error: unknown) => {
        // Android 12 allows a start from the background only shortly after the foreground, or without battery
        // optimization. After a refusal, the queue runs for as long as the background fetch does.
        if (AppState.currentState === 'active') throw error;
      });
    },
    async update(status) {
      if (BackgroundActions.isRunning()) await BackgroundActions.updateNotification(buildNotificationContent(status));
      else if (AppState.currentState === 'active') await startTask(status);
    },
    stop() {
      clearTimeout(expiryTimeout);
      return BackgroundActions.stop();
    },
  };
}
