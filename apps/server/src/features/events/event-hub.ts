import type { WebSocket } from '@fastify/websocket';
import { HEARTBEAT_INTERVAL_MS, UNAUTHENTICATED_CLOSE_CODE, type ServerEvent } from '@project-documentation/domain';
import type { ClusterMessage, EventAudience } from '../../cluster/cluster-messages';
import type { Caller } from '../../request-context';
import type { Services } from '../../services';
import { filterReaderIds } from '../access/list-readers';
import { findCaller } from '../accounts/find-caller';

export const TRY_AGAIN_LATER_CLOSE_CODE = 1013;
const MAX_BUFFERED_BYTES = 1_000_000;
const HEARTBEAT_MESSAGE = JSON.stringify({ type: 'heartbeat' } satisfies ServerEvent);

interface Subscriber extends Caller {
  socket: WebSocket;
  /** Limits the subscription to one project's events. */
  projectId: string | undefined;
}

export interface EventHub {
  addSubscriber(subscriber: Subscriber): void;
  close(): void;
}

function sendMessage({ socket }: Subscriber, message: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(message);
}

/** Forwards cluster messages to this process's WebSockets, with one access query per event. */
export function createEventHub(services: Services): EventHub {
  const subscribersByCompanyId = new Map<string, Set<Subscriber>>();
  const listAllSubscribers = (): Subscriber[] =>
    [...subscribersByCompanyId.values()].flatMap((subscribers) => [...subscribers]);

  async function filterAudience(subscribers: Subscriber[], audience: EventAudience): Promise<Subscriber[]> {
    if (audience.type === 'company') return subscribers;
    if (audience.type === 'user') return subscribers.filter(({ user }) => user.id === audience.userId);
    const userIds = [...new Set(subscribers.map(({ user }) => user.id))];
    const readerIds = new Set(await filterReaderIds(services.database, userIds, audience));
    return subscribers.filter(({ user }) => readerIds.has(user.id));
  }

  async function deliverEvent(subscribers: Subscriber[], audience: EventAudience, event: ServerEvent): Promise<void> {
    const eventProjectId = 'projectId' in event ? event.projectId : undefined;
    const candidates = subscribers.filter(({ projectId }) => projectId === undefined || projectId === eventProjectId);
    const message = JSON.stringify(event);
    for (const subscriber of await filterAudience(candidates, audience)) sendMessage(subscriber, message);
  }

  async function closeRevokedSockets(subscribers: Subscriber[], userId: string | undefined): Promise<void> {
    for (const { user, credential, socket } of subscribers) {
      if (userId !== undefined && user.id !== userId) continue;
      const caller = await findCaller(services, credential);
      if (caller?.user.id !== user.id) socket.close(UNAUTHENTICATED_CLOSE_CODE);
    }
  }

  /** A client pulls after it reconnects, so closing its socket makes up for a missed message. */
  function requestReconnect(subscribers: Subscriber[]): void {
    for (const { socket } of subscribers) socket.close(TRY_AGAIN_LATER_CLOSE_CODE);
  }

  async function handleMessage(message: ClusterMessage): Promise<void> {
    if (message.type === 'upload-lock-requested') return;
    const subscribers = [...(subscribersByCompanyId.get(message.companyId) ?? [])];
    try {
      if (message.type === 'event') await deliverEvent(subscribers, message.audience, message.event);
      else await closeRevokedSockets(subscribers, message.userId);
    } catch (error) {
      services.logger.warn({ error }, 'event delivery failed');
      requestReconnect(subscribers);
    }
  }

  services.cluster.on('message', (message) => void handleMessage(message));
  services.cluster.on('disconnect', () => requestReconnect(listAllSubscribers()));
  const heartbeatTimer = setInterval(() => {
    for (const subscriber of listAllSubscribers()) sendMessage(subscriber, HEARTBEAT_MESSAGE);
  }, HEARTBEAT_INTERVAL_MS);

  return {
    addSubscriber(subscriber) {
      const { socket, user } = subscriber;
      if (socket.readyState !== socket.OPEN || !services.cluster.isConnected) return requestReconnect([subscriber]);
      const subscribers = subscribersByCompanyId.get(user.companyId) ?? new Set();
      subscribersByCompanyId.set(user.companyId, subscribers.add(subscriber));
      socket.on('close', () => {
        subscribers.delete(subscriber);
        if (subscribers.size === 0) subscribersByCompanyId.delete(user.companyId);
      });
      sendMessage(subscriber, HEARTBEAT_MESSAGE);
    },
    close: () => clearInterval(heartbeatTimer),
  };
}
