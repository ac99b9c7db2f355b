import { useNetwork } from '@mantine/hooks';
import { subscribeToEvents } from '@project-documentation/api-client';
import { useEffect, useState } from 'react';
import { convertEventToChange, type Change } from './affected-queries';
import { reloadViews } from './invalidation';
import { api } from './session';

const MIN_REFRESH_INTERVAL_MS = 200;
const MAX_REFRESH_INTERVAL_MS = 3_000;

/** Runs one refresh at a time with growing pauses, so that a burst of events, such as an import, causes few requests. */
function createRefreshScheduler(): (change: Change) => Promise<void> {
  const pendingChanges: Change[] = [];
  let isRunning = false;
  return async (change) => {
    pendingChanges.push(change);
    if (isRunning) return;
    isRunning = true;
    for (let intervalMs = MIN_REFRESH_INTERVAL_MS; pendingChanges.length > 0; intervalMs *= 2) {
      await reloadViews(pendingChanges.splice(0));
      await new Promise((resolve) => setTimeout(resolve, Math.min(intervalMs, MAX_REFRESH_INTERVAL_MS)));
    }
    isRunning = false;
  };
}

/** Reloads the views that a server event affects. */
export function useLiveUpdates(): { isOffline: boolean } {
  const [isDisconnected, setIsDisconnected] = useState(false);
  // The socket notices a lost network only after its idle timeout.
  const { online } = useNetwork();
  useEffect(() => {
    const scheduleRefresh = createRefreshScheduler();
    return subscribeToEvents({
      client: api,
      createSocket: (url, protocols) => new WebSocket(url, protocols),
      onEvent: (event) => void scheduleRefresh(convertEventToChange(event)),
      onConnectionChange(isConnected) {
        setIsDisconnected(!isConnected);
        if (isConnected) void scheduleRefresh({ scope: 'company' });
      },
    });
  }, []);
  return { isOffline: isDisconnected || !online };
}
