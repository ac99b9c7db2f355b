import type { RunnerOptions, Task } from 'graphile-worker';
import { unwrapQueryError } from '../database/database-errors';
import type { Services } from '../services';
import { enqueueJob } from './enqueue-job';
import type { JobName } from './job-definitions';
import { jobHandlers } from './job-handlers';

/**
 * A job's concurrency key is its graphile-worker flag, which is forbidden while such a job runs in this process.
 * Named queues would do the same, but each of their jobs can wait for a whole poll interval.
 */
export function createTaskOptions(
  services: Services,
  jobNames: JobName[],
): Pick<RunnerOptions, 'taskList' | 'forbiddenFlags'> {
  const activeKeys = new Set<string>();

  function createTask(name: JobName): Task {
    return async (payload, { job }) => {
      const [concurrencyKey] = Object.keys(job.flags ?? {});
      // Two workers can fetch jobs with one key at the same moment.
      if (concurrencyKey && activeKeys.has(concurrencyKey))
        return enqueueJob(services.database, name, payload as never, { concurrencyKey });
      if (concurrencyKey) activeKeys.add(concurrencyKey);
      try {
        await jobHandlers[name](services, payload as never);
      } catch (error) {
        // graphile-worker logs and stores the message.
        throw unwrapQueryError(error);
      } finally {
        if (concurrencyKey) activeKeys.delete(concurrencyKey);
      }
    };
  }

  return {
    taskList: Object.fromEntries(jobNames.map((name) => [name, createTask(name)])),
    forbiddenFlags: () => [...activeKeys],
  };
}
