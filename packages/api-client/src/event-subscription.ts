import {
  EVENTS_PATH,
  HEARTBEAT_INTERVAL_MS,
  UNAUTHENTICATED_CLOSE_CODE,
  type ServerEvent,
} from '@project-documentation/domain';
import type { ApiClient } from './api-client';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;
const IDLE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS * 2.5;

export type EventSocket = Pick<WebSocket, 'onmessage' | 'onclose' | 'onerror' | 'close'>;
export type CreateSocket = (url: string, protocols: string[]) => EventSocket;

export interface EventSubscriptionOptions {
  client: ApiClient;
  createSocket: CreateSocket;
  onEvent(event: ServerEvent): void;
  /** Events are not replayed, so pull after each change to true. */
  onConnectionChange(isConnected: boolean): void;
}

/** Keeps a WebSocket to the server open and reconnects with backoff. Returns the function that ends it. */
export function subscribeToEvents(options: EventSubscriptionOptions): () => void {
  const { client } = options;
  let socket: EventSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isConnected = false;
  let isStopped = false;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    if (!socket) return;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function scheduleReconnect(closeCode?: number): void {
    closeSocket();
    if (isConnected) options.onConnectionChange(false);
    isConnected = false;
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount++, MAX_RECONNECT_DELAY_MS);
    // Jitter spreads the reconnections of all devices after a server restart.
    restartTimer(() => void openSocket(closeCode === UNAUTHENTICATED_CLOSE_CODE), delayMs * (0.5 + Math.random() / 2));
  }

  function handleMessage(message: MessageEvent): void {
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    failureCount = 0;
    if (!isConnected) options.onConnectionChange(true);
    isConnected = true;
    const event = JSON.parse(String(message.data)) as ServerEvent;
    if (event.type !== 'heartbeat') options.onEvent(event);
  }

  async function openSocket(needsNewToken: boolean): Promise<void> {
    try {
      const accessToken = await (needsNewToken ? client.refreshAccessToken() : client.getAccessToken());
      if (isStopped) return;
      // Browsers cannot set headers on a WebSocket, and a token in the URL would reach proxy logs.
      socket = options.createSocket(client.baseUrl.replace(/^http/, 'ws') + EVENTS_PATH, ['bearer', accessToken]);
      socket.onmessage = handleMessage;
      socket.onclose = (event) => scheduleReconnect(event.code);
      // A close event follows every error.
      socket.onerror = () => undefined;
      restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    } catch {
      scheduleReconnect();
    }
  }

  void openSocket(false);
  return () => {
    isStopped = true;
    clearTimeout(timer);
    closeSocket();
  };
}
