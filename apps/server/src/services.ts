import type { Logger } from 'pino';
import type { Clock } from './adapters/clock';
import type { FileStorage } from './adapters/file-storage';
import type { Geocoder } from './adapters/geocoder';
import type { MailSender } from './adapters/mail-sender';
import type { PushSenders } from './adapters/push-sender';
import type { TimestampAuthority } from './adapters/timestamp-authority';
import type { ClusterConnection } from './cluster/cluster-connection';
import type { DatabasePool } from './database/database';
import type { Secrets } from './features/accounts/secrets';
import type { TaskPool } from './tasks/task-pool';

export interface ServerSettings {
  databaseUrl: string;
  databasePoolSize: number;
  /** Without a trailing slash. */
  publicUrl: string;
  jwtSecret: string;
  host: string;
  port: number;
  processRole: 'all' | 'http' | 'worker';
  rateLimitPerMinute: number;
  trustedProxies: string[];
  isSignUpOpen: boolean;
  companyStorageLimitBytes: number | null;
  allowPrivateWebhooks: boolean;
  metricsToken: string | null;
  migrationsDirectory: string;
  taskWorkerPath: string;
  taskMemoryLimitMegabytes: number;
  /** Null when another server delivers the web client. */
  webDirectory: string | null;
}

/** Everything that touches the outside. An entry point creates it. A service that is not configured is null. */
export interface ServerDependencies {
  settings: ServerSettings;
  logger: Logger;
  clock: Clock;
  storage: FileStorage;
  mailSender: MailSender | null;
  pushSenders: PushSenders;
  geocoder: Geocoder | null;
  timestampAuthority: TimestampAuthority | null;
}

/** The dependencies, and what a process builds from them once. */
export interface Services extends ServerDependencies {
  database: DatabasePool;
  cluster: ClusterConnection;
  secrets: Secrets;
  taskPool: TaskPool;
}
