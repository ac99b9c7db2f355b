import { EVENTS_PATH, idSchema, UNAUTHENTICATED_CLOSE_CODE } from '@project-documentation/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { getBearerToken } from '../../http/authentication';
import type { Router } from '../../http/router';
import { findBearerCaller } from '../accounts/find-caller';
import { createEventHub, TRY_AGAIN_LATER_CLOSE_CODE } from './event-hub';

const querystring = z.object({ projectId: idSchema.optional() });

/** Browsers cannot set headers on a WebSocket, so they offer the subprotocols `bearer` and the token. */
function getSocketToken(request: FastifyRequest): string {
  return getBearerToken(request) ?? /^bearer, *(\S+)$/.exec(request.headers['sec-websocket-protocol'] ?? '')?.[1] ?? '';
}

export function registerEventRoutes({ app, services }: Router): void {
  const hub = createEventHub(services);
  app.addHook('onClose', () => hub.close());

  app.get<{ Querystring: z.infer<typeof querystring> }>(
    EVENTS_PATH,
    { websocket: true, schema: { querystring } },
    async (socket, request) => {
      try {
        const caller = await findBearerCaller(services, getSocketToken(request));
        if (caller) hub.addSubscriber({ ...caller, socket, projectId: request.query.projectId });
        else socket.close(UNAUTHENTICATED_CLOSE_CODE);
      } catch (error) {
        request.log.warn({ error }, 'event subscription failed');
        socket.close(TRY_AGAIN_LATER_CLOSE_CODE);
      }
    },
  );
}
