import { EventEmitter } from 'node:events';
import { millisecondsInDay } from 'date-fns/constants';
import { Logger, parseCronItems, run, type Runner, type WorkerEvents } from 'graphile-worker';
import { createConnectionPool } from '../database/database';
import { isFfmpegAvailable } from '../features/media/ffmpeg';
import type { Services } from '../services';
import { CONCURRENCY_BY_POOL, JOB_DEFINITIONS, JOB_SCHEDULES, type JobName } from './job-definitions';
import { startJobRecovery } from './job-recovery';
import { createTaskOptions } from './task-options';

/** New jobs wake a worker at once. Polling finds only retries and delayed jobs. */
const POLL_INTERVAL_MS = 5_000;
const SHARED_CONNECTION_COUNT = 4;

async function listRunnableJobs({ logger }: Services): Promise<JobName[]> {
  const jobNames = Object.keys(JOB_DEFINITIONS) as JobName[];
  if (await isFfmpegAvailable()) return jobNames;
  logger.warn('ffmpeg or ffprobe is not on PATH: videos are stored, and their jobs wait for a start with ffmpeg');
  return jobNames.filter((name) => name !== 'processRecording');
}

/** Returns the function that waits for running jobs and then stops the workers. */
export async function startWorkers(services: Services): Promise<() => Promise<void>> {
  const pools = Object.entries(CONCURRENCY_BY_POOL);
  const runnableJobs = await listRunnableJobs(services);
  // Each worker pool keeps one connection for LISTEN.
  const pgPool = createConnectionPool(
    services.settings.databaseUrl,
    pools.length + SHARED_CONNECTION_COUNT,
    services.logger,
  );
  const logger = new Logger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') services.logger.warn(message);
  });

  const poolIds: string[] = [];
  function startPool([poolName, concurrency]: [string, number]): Promise<Runner> {
    const jobNames = runnableJobs.filter((name) => JOB_DEFINITIONS[name].pool === poolName);
    const cronItems = jobNames.flatMap((task) => {
      const match = JOB_SCHEDULES[task];
      return match
        ? [
            {
              task,
              match,
              options: {
                maxAttempts: JOB_DEFINITIONS[task].maxAttempts,
                backfillPeriod: millisecondsInDay,
                jobKey: task,
              },
            },
          ]
        : [];
    });
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => poolIds.push(workerPool.id));
    return run({
      pgPool,
      concurrency,
      logger,
      events,
      noHandleSignals: true,
      pollInterval: POLL_INTERVAL_MS,
      ...createTaskOptions(services, jobNames),
      parsedCronItems: parseCronItems(cronItems),
    });
  }

  const runners = await Promise.all(pools.map(startPool));
  const stopRecovery = await startJobRecovery(services, poolIds);
  return async () => {
    stopRecovery();
    await Promise.all(runners.map((runner) => runner.stop()));
    await pgPool.end();
  };
}
