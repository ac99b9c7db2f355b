import { createStore, type StoreApi } from 'zustand/vanilla';
import { createWorker } from '../concurrency/worker';
import { listStartableUploadIds } from '../outbox/entry-order';
import type { UploadJob } from '../outbox/outbox-queries';
import type { AccountContext } from '../runtime/account-context';
import type { SyncLoop } from '../sync/sync-loop';
import { runJob } from './run-job';
import { isUploadEntry, requiresWifi, RETRY_DELAYS_MS, updateJob, type UploadEntry } from './upload-jobs';

// Large and small files have separate slots, so that photos never wait behind a video.
const LARGE_FILE_BYTES = 25_000_000;
const SLOT_COUNTS = { small: 3, large: 1 };
const UNRECORDED_FAILURE_DELAY_MS = 10_000;

interface JobProgress {
  bytesSent: number;
  isDetached: boolean;
  sizeClass: keyof typeof SLOT_COUNTS;
}

export interface UploadQueueState {
  /** The rows of the jobs that are neither done nor failed. */
  jobs: UploadJob[];
  /** Has a key for each running job. */
  progressByJobId: Record<string, JobProgress>;
}

export interface UploadQueue {
  store: StoreApi<UploadQueueState>;
  /** Resolves when no running job needs JavaScript. */
  waitUntilIdle: () => Promise<void>;
  stop: () => void;
}

const getSizeClass = (job: UploadJob): keyof typeof SLOT_COUNTS =>
  job.totalBytes > LARGE_FILE_BYTES ? 'large' : 'small';

export function hasAttachedJob({ progressByJobId }: UploadQueueState): boolean {
  return Object.values(progressByJobId).some(({ isDetached }) => !isDetached);
}

/** Decides which jobs run. SQLite holds the queue, and the store mirrors it together with the live progress. */
export function createUploadQueue(context: AccountContext, sync: SyncLoop): UploadQueue {
  const { database, settings } = context;
  const { clock, network, reportError } = context.dependencies;
  const store = createStore<UploadQueueState>(() => ({ jobs: [], progressByJobId: {} }));
  const abortControllers = new Map<string, AbortController>();
  const worker = createWorker({ runStep: scheduleJobs, onError: reportError });
  let cancelRetryTimer: (() => void) | undefined;
  let isStopped = false;

  function setProgress(jobId: string, progress: JobProgress | null): void {
    const { [jobId]: _previousProgress, ...otherProgress } = store.getState().progressByJobId;
    store.setState({ progressByJobId: progress ? { ...otherProgress, [jobId]: progress } : otherProgress });
  }

  function startJob(entry: UploadEntry): void {
    const controller = new AbortController();
    abortControllers.set(entry.id, controller);
    setProgress(entry.id, { bytesSent: entry.job.bytesSent, isDetached: false, sizeClass: getSizeClass(entry.job) });

    function updateProgress(changes: Partial<JobProgress>): void {
      const progress = store.getState().progressByJobId[entry.id];
      if (progress) setProgress(entry.id, { ...progress, ...changes });
      if (changes.isDetached) worker.wake();
    }
    function releaseSlot(): void {
      abortControllers.delete(entry.id);
      worker.wake();
      setProgress(entry.id, null);
    }
    runJob(context, entry, {
      signal: controller.signal,
      setDetached: (isDetached) => updateProgress({ isDetached }),
      setBytesSent: (bytesSent) => updateProgress({ bytesSent }),
    }).then(releaseSlot, (error: unknown) => {
      if (isStopped) return releaseSlot();
      // The row has no retry time, for example on a full device, so the job would restart at once.
      reportError(error);
      clock.startTimer(releaseSlot, UNRECORDED_FAILURE_DELAY_MS);
    });
  }

  function hasFreeSlot(job: UploadJob): boolean {
    const sizeClass = getSizeClass(job);
    const runningJobs = Object.values(store.getState().progressByJobId);
    return (
      runningJobs.filter((other) => !other.isDetached && other.sizeClass === sizeClass).length < SLOT_COUNTS[sizeClass]
    );
  }

  /** A detached transfer uses any network, so it ends also when the setting is turned on while there is Wi-Fi. */
  function violatesWifiSetting(job: UploadJob, isCellular: boolean): boolean {
    const isDetached = store.getState().progressByJobId[job.id]?.isDetached === true;
    return job.sha256 !== null && requiresWifi(context, job) && (isCellular || isDetached);
  }

  function getRemainingDelayMs({ nextAttemptAt }: UploadJob): number {
    const delayMs = (nextAttemptAt ?? 0) - clock.getTime();
    // A longer delay than any retry has means that the device's time was set back.
    return delayMs > Math.max(...RETRY_DELAYS_MS) ? 0 : delayMs;
  }

  async function scheduleJobs(): Promise<boolean> {
    const isCellular = (await network.getConnectionType()) === 'cellular';
    // The row of a job that ends during this step is outdated, so such a job waits for the next step.
    const runningJobs = new Map(abortControllers);
    const pendingEntries = await context.listPendingEntries();
    if (isStopped) return false;
    const entries = pendingEntries
      .filter(isUploadEntry)
      .filter(({ job }) => job.state !== 'done' && job.state !== 'failed');
    store.setState({ jobs: entries.map(({ job }) => job) });

    for (const [jobId, controller] of runningJobs) {
      const entry = entries.find(({ id }) => id === jobId);
      if (!entry || violatesWifiSetting(entry.job, isCellular)) controller.abort();
    }

    const startableIds = listStartableUploadIds(pendingEntries);
    const stateChanges: Pick<UploadJob, 'id' | 'state'>[] = [];
    const delaysMs: number[] = [];
    for (const entry of entries.filter(({ id }) => !runningJobs.has(id))) {
      const { job } = entry;
      const isPaused = sync.status.getState().isOffline || (isCellular && requiresWifi(context, job));
      const isReady = job.sha256 === null || (!isPaused && startableIds.has(job.id));
      const delayMs = getRemainingDelayMs(job);
      if (delayMs > 0) delaysMs.push(delayMs);
      else if (isReady && hasFreeSlot(job)) startJob(entry);
      else if (isPaused !== (job.state === 'paused'))
        stateChanges.push({ id: job.id, state: isPaused ? 'paused' : 'queued' });
    }

    cancelRetryTimer?.();
    if (delaysMs.length > 0) cancelRetryTimer = clock.startTimer(worker.wake, Math.min(...delaysMs));
    for (const { id, state } of stateChanges) await updateJob(context, id, { state });
    return false;
  }

  const unsubscribeFunctions = [
    database.subscribe((topics) => topics.has('outbox') && worker.wake()),
    network.subscribe(worker.wake),
    settings.subscribe(worker.wake),
    sync.status.subscribe(worker.wake),
  ];
  worker.wake();

  return {
    store,
    async waitUntilIdle() {
      await worker.waitUntilIdle();
      while (hasAttachedJob(store.getState())) {
        await new Promise<void>((resolve) => {
          const unsubscribe = store.subscribe(() => {
            unsubscribe();
            resolve();
          });
        });
        await worker.waitUntilIdle();
      }
    },
    stop() {
      isStopped = true;
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      worker.stop();
      cancelRetryTimer?.();
      abortControllers.forEach((controller) => controller.abort());
    },
  };
}
