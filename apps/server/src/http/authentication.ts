import { ApiError, type Route } from '@project-documentation/domain';
import type { FastifyRequest } from 'fastify';
import { requirePermission } from '../features/access/require-access';
import { findBearerCaller, findCaller } from '../features/accounts/find-caller';
import { DOWNLOAD_COOKIE } from '../features/accounts/session-cookies';
import type { Caller } from '../request-context';
import type { Services } from '../services';

export function getBearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export function requireCaller(caller: Caller | null): Caller {
  if (!caller) throw new ApiError('unauthenticated', 'the bearer token is missing, expired or revoked');
  return caller;
}

async function findRequestCaller(services: Services, route: Route, request: FastifyRequest): Promise<Caller | null> {
  const bearerToken = getBearerToken(request);
  if (bearerToken) return findBearerCaller(services, bearerToken);
  const downloadToken = route.returnsFile && request.cookies[DOWNLOAD_COOKIE.name];
  const claims = downloadToken ? await services.secrets.verifyToken('download', downloadToken) : null;
  return claims && findCaller(services, claims.credential);
}

export async function authenticateRequest(services: Services, route: Route, request: FastifyRequest): Promise<Caller> {
  const caller = requireCaller(await findRequestCaller(services, route, request));
  if (caller.credential.type === 'api-key') {
    requirePermission(
      route.authentication !== 'session' && (caller.credential.scope === 'write' || route.method === 'GET'),
    );
  }
  return caller;
}
