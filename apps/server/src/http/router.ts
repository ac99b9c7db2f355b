import {
  createValidationError,
  type ParsedRouteInput,
  type Route,
  type RouteResponse,
} from '@project-documentation/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { serializeResponse, type WithJsonLists } from '../database/json-text';
import type { Caller, CallerContext } from '../request-context';
import type { Services } from '../services';
import { authenticateRequest, requireCaller } from './authentication';
import type { RequestLimiter } from './rate-limit';
import { sendFile, type FileResponse } from './send-file';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

const MAX_IDEMPOTENCY_KEY_LENGTH = 200;

type ParsedRequest<R extends Route> = Omit<FastifyRequest, 'params' | 'query' | 'body'> & ParsedRouteInput<R>;
type Operation<R extends Route, Result> = (context: CallerContext, request: ParsedRequest<R>) => Promise<Result>;

/** Connects rows of the route table to operations. Authentication, rate limits and validation come first. */
export interface Router {
  app: FastifyInstance;
  services: Services;
  limitRequest: RequestLimiter;
  addRoute<R extends Route>(route: R, operation: Operation<R, WithJsonLists<RouteResponse<R>>>): void;
  addFileRoute<R extends Route & { returnsFile: true }>(route: R, operation: Operation<R, FileResponse>): void;
  addPublicRoute<R extends Route & { authentication: 'none' }>(
    route: R,
    operation: (request: ParsedRequest<R>, reply: FastifyReply) => Promise<RouteResponse<R>>,
  ): void;
}

function parseIdempotency(request: Pick<FastifyRequest, 'headers' | 'method' | 'url'>): CallerContext['idempotency'] {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || key === '') return undefined;
  if (key.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
    const limit = MAX_IDEMPOTENCY_KEY_LENGTH;
    throw createValidationError([
      { field: 'Idempotency-Key', code: 'too_long', limit, message: `length exceeds ${limit}` },
    ]);
  }
  return { key, requestLine: `${request.method} ${request.url}` };
}

export function createRouter(app: FastifyInstance, services: Services, limitRequest: RequestLimiter): Router {
  app.decorateRequest('caller', null);

  function registerRoute<R extends Route>(
    route: R,
    handleRequest: (request: ParsedRequest<R>, reply: FastifyReply) => Promise<unknown>,
  ): void {
    const { method, url, params, query, body } = route;
    app.route({
      method,
      url,
      schema: { ...(params && { params }), ...(query && { querystring: query }), ...(body && { body }) },
      async onRequest(request) {
        if (route.authentication !== 'none') request.caller = await authenticateRequest(services, route, request);
        await limitRequest(request);
      },
      handler(request, reply) {
        reply
          .status(route.status ?? (route.response || route.returnsFile ? 200 : 204))
          .header('cache-control', 'no-store');
        return handleRequest(request as unknown as ParsedRequest<R>, reply);
      },
    });
  }

  function buildContext(request: ParsedRequest<Route>): CallerContext {
    return { ...services, ...requireCaller(request.caller), idempotency: parseIdempotency(request) };
  }

  return {
    app,
    services,
    limitRequest,
    addRoute: (route, operation) =>
      registerRoute(route, async (request, reply) => {
        const response = await operation(buildContext(request), request);
        if (!response) return undefined;
        reply.type('application/json; charset=utf-8');
        return serializeResponse(response);
      }),
    addFileRoute: (route, operation) =>
      registerRoute(route, async (request, reply) =>
        sendFile(reply, services.storage, await operation(buildContext(request), request)),
      ),
    addPublicRoute: registerRoute,
  };
}
