import { subscribeToEvents } from '@project-documentation/api-client';
import type { AccountContext } from '../runtime/account-context';
import type { SyncLoop } from './sync-loop';

const REFRESH_INTERVAL_MS = 3 * 60_000;

/** Refreshes at start, reconnection, foreground and an interval, and passes events on. Returns the function that stops. */
export function startSyncTriggers({ client, dependencies }: AccountContext, sync: SyncLoop): () => void {
  const { appLifecycle, clock, createSocket, network } = dependencies;
  let closeSocket: (() => void) | undefined;
  let cancelTimer: (() => void) | undefined;

  function refreshNow(): void {
    cancelTimer?.();
    cancelTimer = clock.startTimer(refreshNow, REFRESH_INTERVAL_MS);
    void sync.refresh();
  }

  // A socket does not notice that the network changed or that the system cut it during a suspension.
  function reconnectSocket(): void {
    closeSocket?.();
    closeSocket = appLifecycle.isInForeground()
      ? subscribeToEvents({ client, createSocket, onEvent: sync.handleEvent, onConnectionChange: refreshNow })
      : undefined;
    refreshNow();
  }

  reconnectSocket();
  const unsubscribeFromNetwork = network.subscribe(reconnectSocket);
  const unsubscribeFromForeground = appLifecycle.subscribeToForeground((isInForeground) =>
    isInForeground ? reconnectSocket() : closeSocket?.(),
  );
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromForeground();
    closeSocket?.();
    cancelTimer?.();
  };
}
