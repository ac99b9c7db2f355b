import { sql } from 'drizzle-orm';
import type { Database } from '../database/database';
import { createPlaceholders, prepareQuery } from '../database/queries';
import { JOB_DEFINITIONS, type JobName } from './job-definitions';
import type { JobPayload } from './job-handlers';

interface JobOptions {
  /** A process runs jobs with the same key one at a time. */
  concurrencyKey?: string;
  delaySeconds?: number;
  /** Lower numbers run first. */
  priority?: number;
}

const addJob = prepareQuery('add_job', (database) => {
  const job = createPlaceholders('name', 'payload', 'flags', 'delaySeconds', 'maxAttempts', 'priority');
  return database.select({ id: sql`id` }).from(sql`graphile_worker.add_job(
    ${job.name}, ${job.payload}, flags => ${job.flags}, max_attempts => ${job.maxAttempts},
    priority => ${job.priority}, run_at => now() + make_interval(secs => ${job.delaySeconds}))`);
});

/** Pass a transaction's database, so that the job exists if and only if the change commits. */
export async function enqueueJob<Name extends JobName>(
  database: Database,
  name: Name,
  payload: JobPayload<Name>,
  options: JobOptions = {},
): Promise<void> {
  const { concurrencyKey, delaySeconds = 0, priority = 0 } = options;
  const { maxAttempts } = JOB_DEFINITIONS[name];
  await addJob(database, {
    name,
    payload: JSON.stringify(payload),
    flags: concurrencyKey ? [concurrencyKey] : null,
    delaySeconds,
    maxAttempts,
    priority,
  });
}
