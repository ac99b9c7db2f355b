import { NetworkError } from '@project-documentation/api-client';
import { ApiError, type ServerEvent } from '@project-documentation/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createWorker } from '../concurrency/worker';
import { isRefusal } from '../outbox/send-entry';
import type { AccountContext } from '../runtime/account-context';
import { createBackoff } from './backoff';
import { listSyncTasks, MANIFEST_FEED, USER_STATE_FEED, type SyncDemand, type SyncTask } from './sync-tasks';

/** A first download can take minutes. A screen that waits for a refresh continues after this time. */
const REFRESH_TIMEOUT_MS = 8_000;
const CONNECTION_KEY = 'connection';

export interface SyncStatus {
  /** Whether the last request got no answer from the server. */
  isOffline: boolean;
  isSyncing: boolean;
}

export interface SyncLoop {
  status: StoreApi<SyncStatus>;
  /** Sends and pulls everything now, regardless of any backoff. Never rejects. */
  refresh: () => Promise<void>;
  handleEvent: (event: ServerEvent) => void;
  setOpenProject: (projectId: string) => void;
  waitUntilIdle: () => Promise<void>;
  stop: () => void;
}

/** Makes one request at a time, so that a response is never older than the rows that it replaces. */
export function createSyncLoop(context: AccountContext): SyncLoop {
  const { clock, reportError } = context.dependencies;
  const status = createStore<SyncStatus>(() => ({ isOffline: false, isSyncing: false }));
  const demand: SyncDemand = { outdatedFeeds: new Set(), openProjectId: null };
  const worker = createWorker({ runStep, onError: reportError, onIdle: () => updateStatus('isSyncing', false) });
  const backoff = createBackoff(clock, worker.wake);
  const unsubscribe = context.database.subscribe((topics) => topics.has('outbox') && worker.wake());
  let isStopped = false;

  function updateStatus(field: keyof SyncStatus, value: boolean): void {
    if (status.getState()[field] !== value) status.setState({ [field]: value });
  }

  /** The manifest goes first, because it reveals a restore. A task that keeps failing goes last. */
  function selectTask(tasks: SyncTask[]): SyncTask | undefined {
    const getRank = ({ key }: SyncTask): number => (key === MANIFEST_FEED ? 0 : backoff.getFailureCount(key));
    return tasks
      .filter(({ key }) => !backoff.isDelayed(key))
      .sort((first, second) => getRank(first) - getRank(second))[0];
  }

  async function runStep(): Promise<boolean> {
    if (backoff.isDelayed(CONNECTION_KEY)) return false;
    const task = selectTask(await listSyncTasks(context, demand));
    if (!task) return false;
    updateStatus('isSyncing', true);
    try {
      await task.run();
      backoff.recordSuccess(task.key);
      backoff.recordSuccess(CONNECTION_KEY);
      updateStatus('isOffline', false);
    } catch (error) {
      if (!isStopped) handleFailure(task, error);
    }
    return true;
  }

  function handleFailure({ key }: SyncTask, error: unknown): void {
    const hasNoAnswer = error instanceof NetworkError;
    if (!hasNoAnswer && !(error instanceof ApiError)) reportError(error);
    // The manifest request tells a lost connection from one failing request, and removes a project without access.
    if (hasNoAnswer || isRefusal(error)) demand.outdatedFeeds.add(MANIFEST_FEED);
    if (key === MANIFEST_FEED) updateStatus('isOffline', hasNoAnswer);
    backoff.recordFailure(key === MANIFEST_FEED && hasNoAnswer ? CONNECTION_KEY : key);
  }

  return {
    status,
    refresh() {
      demand.outdatedFeeds.add(MANIFEST_FEED).add(USER_STATE_FEED);
      backoff.endDelays();
      worker.wake();
      return new Promise((resolve) => {
        const cancelTimeout = clock.startTimer(resolve, REFRESH_TIMEOUT_MS);
        void worker.waitUntilIdle().then(cancelTimeout).then(resolve);
      });
    },
    handleEvent(event) {
      if (event.type === 'manifest-updated' || event.type === 'project-updated')
        demand.outdatedFeeds.add(MANIFEST_FEED);
      if (event.type === 'user-state-updated') demand.outdatedFeeds.add(USER_STATE_FEED);
      if ('projectId' in event) demand.outdatedFeeds.add(event.projectId);
      worker.wake();
    },
    setOpenProject(projectId) {
      demand.openProjectId = projectId;
      worker.wake();
    },
    waitUntilIdle: worker.waitUntilIdle,
    stop() {
      isStopped = true;
      unsubscribe();
      worker.stop();
      backoff.endDelays();
    },
  };
}
