import { availableParallelism } from 'node:os';

/** Each pool has its own workers, so that a slow job of one kind delays no job of another kind. */
export const CONCURRENCY_BY_POOL = {
  media: availableParallelism(),
  reports: 2,
  mail: 2,
  push: 4,
  webhooks: 10,
  maintenance: 1,
};

export type PoolName = keyof typeof CONCURRENCY_BY_POOL;

/** After failed attempt n, graphile-worker waits e^n seconds, and at most about 6 hours. */
export const JOB_DEFINITIONS = {
  processFile: { pool: 'media', maxAttempts: 8 },
  processRecording: { pool: 'media', maxAttempts: 8 },
  renderPreview: { pool: 'media', maxAttempts: 2 },
  issueSignInCode: { pool: 'mail', maxAttempts: 3 },
  sendMail: { pool: 'mail', maxAttempts: 12 },
  sendPush: { pool: 'push', maxAttempts: 6 },
  deliverWebhook: { pool: 'webhooks', maxAttempts: 8 },
  generateReport: { pool: 'reports', maxAttempts: 8 },
  createDailyCheckpoints: { pool: 'maintenance', maxAttempts: 5 },
  timestampCheckpoint: { pool: 'maintenance', maxAttempts: 100 },
  deleteFiles: { pool: 'maintenance', maxAttempts: 25 },
  purgeCompany: { pool: 'maintenance', maxAttempts: 25 },
  removeExpiredData: { pool: 'maintenance', maxAttempts: 1 },
} as const satisfies Record<string, { pool: PoolName; maxAttempts: number }>;

export type JobName = keyof typeof JOB_DEFINITIONS;

/** Cron patterns in UTC. */
export const JOB_SCHEDULES: Partial<Record<JobName, string>> = {
  removeExpiredData: '17 * * * *',
  createDailyCheckpoints: '0 1 * * *',
};
