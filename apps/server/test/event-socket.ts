import { once } from 'node:events';
import { EVENTS_PATH, type ServerEvent } from '@project-documentation/domain';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import type { TestClient } from './test-client';

/** Resolves once the subscription is active. `events` then collects what arrives. */
export async function openEventSocket(client: TestClient, queryString = '') {
  const socket = new WebSocket(client.baseUrl.replace('http', 'ws') + EVENTS_PATH + queryString, [
    'bearer',
    client.tokens.accessToken,
  ]);
  onTestFinished(() => socket.terminate());
  const events: ServerEvent[] = [];
  socket.on('message', (message) => events.push(JSON.parse(String(message))));
  const closeCode = once(socket, 'close').then(([code]) => code);
  await Promise.race([once(socket, 'message'), closeCode]);

  /** Resolves when everything that the server sent before now has arrived. */
  async function flushEvents() {
    if (socket.readyState !== WebSocket.OPEN) return;
    socket.ping();
    await once(socket, 'pong');
  }

  return {
    flushEvents,
    events,
    closeCode,
    listMemoIds: () => events.flatMap((event) => ('memoId' in event ? [event.memoId] : [])),
  };
}
