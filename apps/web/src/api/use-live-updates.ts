import { subscribeToEvents } from '@project-documentation/api-client';
import { useEffect, useState } from 'react';
import { invalidateQueries, type ChangeScope } from './invalidation';
import { api } from './session';

const MIN_REFRESH_INTERVAL_MS = 200;
const MAX_REFRESH_INTERVAL_MS = 3_000;

/** Runs one refresh at a time with growing pauses, so that a burst of events, such as an import, causes few requests. */
function createRefreshScheduler(): (scope: ChangeScope) => Promise<void> {
  let pendingScope: ChangeScope | null = null;
  let isRunning = false;
  return async (scope) => {
    if (pendingScope !== 'structure') pendingScope = scope;
    if (isRunning) return;
    isRunning = true;
    for (let intervalMs = MIN_REFRESH_INTERVAL_MS; pendingScope; intervalMs *= 2) {
      const currentScope = pendingScope;
      pendingScope = null;
      await invalidateQueries(currentScope);
      await new Promise((resolve) => setTimeout(resolve, Math.min(intervalMs, MAX_REFRESH_INTERVAL_MS)));
    }
    isRunning = false;
  };
}

/** Reloads the visible data after each server event. */
export function useLiveUpdates(): { isOffline: boolean } {
  const [isOffline, setIsOffline] = useState(false);
  useEffect(() => {
    const scheduleRefresh = createRefreshScheduler();
    return subscribeToEvents({
      client: api,
      createSocket: (url, protocols) => new WebSocket(url, protocols),
      onEvent: (event) =>
        void scheduleRefresh('memoId' in event || event.type === 'user-state-updated' ? 'memos' : 'structure'),
      onConnectionChange(isConnected) {
        setIsOffline(!isConnected);
        if (isConnected) void scheduleRefresh('structure');
      },
    });
  }, []);
  return { isOffline };
}
