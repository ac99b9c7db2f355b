import { sql } from 'drizzle-orm';
import { expect, onTestFinished, vi } from 'vitest';
import { milliseconds, type Duration } from 'date-fns';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

/** One server per Vitest worker. A worker runs one test at a time. */
export const server = await startTestServer();

/** Starts a server for the current test only. */
export async function startOwnServer(options: TestServerOptions = {}) {
  const ownServer = await startTestServer(options);
  onTestFinished(() => ownServer.close());
  return ownServer;
}

/** Starts a second HTTP process, without workers, on the shared server's database and storage. */
export function startSecondServer({ settings, ...options }: TestServerOptions = {}) {
  return startOwnServer({ ...options, resources: server.resources, settings: { processRole: 'http', ...settings } });
}

/** Moves the shared server's clock until the test ends. */
export function advanceClock(duration: Duration) {
  server.clock.offsetMs += milliseconds(duration);
  onTestFinished(() => {
    server.clock.offsetMs = 0;
  });
}

/** Waits until no job is running or due. */
export async function waitForJobs({ services }: Pick<TestServer, 'services'> = server) {
  const query = sql`select task_identifier from graphile_worker.jobs where locked_at is not null or (run_at <= now() and attempts < max_attempts)`;
  await vi.waitFor(async () => expect((await services.database.execute(query)).rows).toEqual([]), {
    interval: 15,
    timeout: 60_000,
  });
}

/** Runs the jobs with the given name that wait for a delay or a retry. */
export async function runDelayedJobs(jobName: string, { services }: TestServer = server) {
  await waitForJobs({ services });
  await services.database.execute(sql`
    select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs where task_identifier = ${jobName}), run_at => now())`);
  await services.database.execute(sql`select pg_notify('jobs:insert', '{"count":10}')`);
  await waitForJobs({ services });
}
