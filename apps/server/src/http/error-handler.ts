import { STATUS_CODES } from 'node:http';
import { ApiError, LIMITS, type Problem } from '@project-documentation/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { translateDatabaseError } from '../database/database-errors';

const CONNECTION_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'ETIMEDOUT', 'EPIPE'];

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const databaseError = translateDatabaseError(error);
  if (databaseError) return databaseError;

  const { code = '', statusCode = 500, message } = error as Partial<FastifyError> & Error;
  if (code === 'ENOSPC' || code === 'EDQUOT') return new ApiError('storage_full', 'the file storage has no space left');
  if (CONNECTION_ERROR_CODES.includes(code)) return new ApiError('service_unavailable', 'a connection failed');
  if (statusCode === 413) {
    const limit = LIMITS.maxJsonBodyBytes;
    return new ApiError('body_too_large', `the body exceeds the limit of ${limit} bytes`, { parameters: { limit } });
  }
  if (statusCode === 415) return new ApiError('unsupported_media_type', message);
  return statusCode < 500
    ? new ApiError('malformed_request', message)
    : new ApiError('internal_error', 'unexpected error');
}

export function sendProblem(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, errors, parameters } = toApiError(error);
  if (status >= 500 && !(error instanceof ApiError))
    request.log.error({ error, route: request.routeOptions.url }, 'request failed');
  if (parameters.retryAfterSeconds) reply.header('retry-after', parameters.retryAfterSeconds);
  if (code === 'unauthenticated') reply.header('www-authenticate', 'Bearer');
  const problem: Problem = {
    title: STATUS_CODES[status] ?? code,
    status,
    code,
    detail: message,
    ...(errors.length > 0 && { errors }),
    ...(Object.keys(parameters).length > 0 && { parameters }),
  };
  void reply.status(status).type('application/problem+json').send(problem);
}
