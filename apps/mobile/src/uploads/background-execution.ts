import { formatMessage } from '@project-documentation/translations';
import { uploadTranslations } from '@project-documentation/translations/phone-uploads';
import type { BackgroundTaskStatus } from '../adapters/background-task';
import { createMutex } from '../concurrency/mutex';
import type { AccountContext } from '../runtime/account-context';
import type { SyncLoop } from '../sync/sync-loop';
import { showUploadNotification } from './upload-notifications';
import { hasAttachedJob, type UploadQueue } from './upload-queue';

/** Android drops notification updates that come faster. */
const UPDATE_INTERVAL_MS = 1_000;

/** The task lasts through the short delays of the first retries. */
const MAX_AWAITED_ATTEMPTS = 2;

/** Holds a background task while the queue needs JavaScript, so that locking the screen stops no upload. */
export function startBackgroundExecution(context: AccountContext, sync: SyncLoop, uploads: UploadQueue): () => void {
  const { backgroundTask, clock, reportError } = context.dependencies;
  const runExclusively = createMutex();
  const callTask = (call: () => Promise<void>): void => void runExclusively(call).catch(reportError);
  let cancelTimer: (() => void) | undefined;
  let wasNeededRecently = false;

  function hasUploadWork(): boolean {
    const queue = uploads.store.getState();
    const { isSyncing } = sync.status.getState();
    const queuedJobs = queue.jobs.filter(({ state }) => state === 'queued');
    return (
      hasAttachedJob(queue) ||
      queuedJobs.some(({ attempts }) => (attempts === 0 ? isSyncing : attempts <= MAX_AWAITED_ATTEMPTS))
    );
  }

  /** A comment alone is not worth a notification, and Android does not suspend an app that quickly. */
  const isTaskNeeded = (): boolean =>
    hasUploadWork() || (!backgroundTask.isVisible && sync.status.getState().isSyncing);

  function getStatus(): BackgroundTaskStatus {
    const { jobs, progressByJobId } = uploads.store.getState();
    const texts = uploadTranslations[context.settings.getLanguage()].notifications.progress;
    const sentBytes = jobs.reduce((total, job) => total + (progressByJobId[job.id] ?? job).bytesSent, 0);
    const totalBytes = jobs.reduce((total, job) => total + job.totalBytes, 0);
    return {
      title: texts.title,
      description: formatMessage(texts.body, { fileCount: jobs.length }),
      progress: totalBytes > 0 ? sentBytes / totalBytes : 1,
    };
  }

  function stopTask(): void {
    if (!cancelTimer) return;
    cancelTimer();
    cancelTimer = undefined;
    callTask(backgroundTask.stop);
  }

  function handleExpiry(): void {
    if (hasUploadWork()) callTask(() => showUploadNotification(context, 'interrupted'));
    stopTask();
  }

  // Android refuses a new start from the background, so the task ends only after a whole interval without work.
  function handleInterval(): void {
    if (!wasNeededRecently && !isTaskNeeded()) return stopTask();
    wasNeededRecently = isTaskNeeded();
    cancelTimer = clock.startTimer(handleInterval, UPDATE_INTERVAL_MS);
    callTask(() => backgroundTask.update(getStatus()));
  }

  function startTaskIfNeeded(): void {
    if (!isTaskNeeded()) return;
    wasNeededRecently = true;
    if (cancelTimer) return;
    cancelTimer = clock.startTimer(handleInterval, UPDATE_INTERVAL_MS);
    callTask(() => backgroundTask.start(getStatus(), handleExpiry));
  }

  const stopFunctions = [
    uploads.store.subscribe(startTaskIfNeeded),
    sync.status.subscribe(startTaskIfNeeded),
    stopTask,
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
