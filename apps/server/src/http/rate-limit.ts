import rateLimit from '@fastify/rate-limit';
import { ApiError } from '@project-documentation/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

export type RequestLimiter = (request: FastifyRequest) => Promise<void>;

/** Counts per device session or API key, so that a crew behind one router shares no limit. Without one: per address. */
export async function createRequestLimiter(app: FastifyInstance, maxPerMinute: number): Promise<RequestLimiter> {
  await app.register(rateLimit, { global: false });
  const countRequest = app.createRateLimit({
    max: maxPerMinute,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.caller?.credential.id ?? request.ip,
  });
  return async (request) => {
    const result = await countRequest(request);
    if (!result.isAllowed && result.isExceeded) {
      throw new ApiError('rate_limited', `more than ${maxPerMinute} requests in a minute`, {
        parameters: { retryAfterSeconds: result.ttlInSeconds },
      });
    }
  };
}
