import { palettes } from '@project-documentation/design-tokens';
import { AppState, Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import { buildAppLink } from '../../runtime/app-links';
import type { BackgroundTask, BackgroundTaskStatus } from '../background-task';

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
  BackgroundActions.on('expiration', () => handleExpiry?.());

  async function startIfAllowed(status: BackgroundTaskStatus): Promise<void> {
    // Android refuses a start from the background. There, the queue runs for as long as the background fetch does.
    if (Platform.OS === 'android' && AppState.currentState !== 'active') return;
    // The work happens in the upload queue. The library ends this promise's task when `stop` is called.
    await BackgroundActions.start(() => new Promise(() => undefined), {
      ...buildNotificationContent(status),
      taskName: 'uploads',
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      color: palettes.light.primary,
      linkingURI: buildAppLink('uploads'),
      foregroundServiceType: ['dataSync'],
    });
  }

  return {
    isVisible: Platform.OS === 'android',
    start(status, onExpire) {
      handleExpiry = onExpire;
      return startIfAllowed(status);
    },
    update: (status) =>
      BackgroundActions.isRunning()
        ? BackgroundActions.updateNotification(buildNotificationContent(status))
        : startIfAllowed(status),
    stop: () => BackgroundActions.stop(),
  };
}
