import { fileURLToPath } from 'node:url';
import type { ServerSettings } from '../src/services';

/** The settings that development and tests start from. */
export const DEV_SETTINGS: ServerSettings = {
  databaseUrl: process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/project_documentation',
  databasePoolSize: 4,
  publicUrl: 'http://127.0.0.1:4000',
  jwtSecret: 'development-secret-that-is-never-used-in-production',
  host: '127.0.0.1',
  port: 4000,
  processRole: 'all',
  rateLimitPerMinute: 1_000_000,
  trustedProxies: [],
  isSignUpOpen: true,
  companyStorageLimitBytes: null,
  allowPrivateWebhooks: true,
  metricsToken: null,
  migrationsDirectory: fileURLToPath(new URL('../migrations', import.meta.url)),
  taskWorkerPath: fileURLToPath(new URL('task-worker.js', import.meta.url)),
  taskMemoryLimitMegabytes: 4_000,
  webDirectory: null,
};
