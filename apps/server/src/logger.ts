import { pino, type DestinationStream, type Level, type Logger } from 'pino';
import { unwrapQueryError } from './database/database-errors';

/** Keeps only fields that hold no request data. */
function serializeError(error: unknown): object {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return { message: String(cause) };
  return { message: cause.message, code: 'code' in cause ? cause.code : undefined, stack: cause.stack };
}

export function createLogger(level: Level | 'silent', destination?: DestinationStream): Logger {
  // Fastify logs under `err` and `req`. A URL can hold a share token, so a request is reduced to its method.
  const serializers = {
    error: serializeError,
    err: serializeError,
    req: ({ method }: { method: string }) => ({ method }),
  };
  return pino({ level, serializers, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}
