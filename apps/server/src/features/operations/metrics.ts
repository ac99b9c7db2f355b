import { ApiError } from '@project-documentation/domain';
import { sql } from 'drizzle-orm';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { getBearerToken } from '../../http/authentication';
import type { Router } from '../../http/router';
import { computeSha256 } from '../accounts/secrets';

/** The route exists only when METRICS_TOKEN is set. */
export function registerMetrics({ app, services: { database, settings } }: Router): void {
  const { metricsToken } = settings;
  if (metricsToken === null) return;

  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Request duration',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  const socketCount = new Gauge({ name: 'event_sockets', help: 'Open WebSockets of this process', registers });
  const waitingCount = new Gauge({
    name: 'database_pool_waiting',
    help: 'Queries that wait for a connection',
    registers,
  });
  const jobCount = new Gauge({ name: 'jobs', help: 'Jobs of all processes', labelNames: ['name', 'state'], registers });

  app.addHook('onResponse', (request, reply, done) => {
    requestDuration.observe(
      { method: request.method, route: request.routeOptions.url ?? 'unknown', status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });

  app.get('/metrics', async (request, reply) => {
    // Comparing hashes keeps the comparison's duration independent of the token.
    if (computeSha256(getBearerToken(request) ?? '') !== computeSha256(metricsToken))
      throw new ApiError('unauthenticated', 'the bearer token must be METRICS_TOKEN');
    const { rows } = await database.execute<{ name: string; state: string; count: number }>(sql`
      select task_identifier as name, count(*)::int as count,
        case when locked_at is not null then 'running' when attempts >= max_attempts then 'failed' else 'waiting' end as state
      from graphile_worker.jobs group by name, state`);
    jobCount.reset();
    for (const { name, state, count } of rows) jobCount.set({ name, state }, count);
    socketCount.set(app.websocketServer.clients.size);
    waitingCount.set(database.$client.waitingCount);
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
