import BackgroundFetch from 'react-native-background-fetch';

const MIN_INTERVAL_MINUTES = 15;

/** Calls runWork whenever the system wakes the app. On Android it also does after a termination or a reboot. */
export function registerBackgroundFetch(runWork: () => Promise<void>, reportError: (error: unknown) => void): void {
  // The system wakes an app less often once it has left a task unfinished.
  async function handleEvent({ taskId, timeout }: { taskId: string; timeout: boolean }): Promise<void> {
    if (!timeout) await runWork().catch(reportError);
    BackgroundFetch.finish(taskId);
  }

  BackgroundFetch.registerHeadlessTask(handleEvent);
  BackgroundFetch.configure(
    {
      minimumFetchInterval: MIN_INTERVAL_MINUTES,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    },
    (taskId) => void handleEvent({ taskId, timeout: false }),
    (taskId) => void handleEvent({ taskId, timeout: true }),
    // It rejects on iOS when the user has turned Background App Refresh off.
  ).catch(() => undefined);
}
