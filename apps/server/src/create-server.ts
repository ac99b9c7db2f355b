import { ClusterConnection } from './cluster/cluster-connection';
import { createConnectionPool, createDatabase } from './database/database';
import { migrateDatabase } from './database/migrate-database';
import { createSecrets } from './features/accounts/secrets';
import { createHttpApp } from './http/create-http-app';
import { startWorkers } from './jobs/start-workers';
import type { ServerDependencies, Services } from './services';
import { createTaskPool } from './tasks/task-pool';

const SHUTDOWN_GRACE_PERIOD_MS = 10_000;

export interface Server {
  services: Services;
  /** The address that the server listens on. */
  url: string;
  /** Finishes open requests and running jobs. An upload that outlasts the grace period is cut and resumes later. */
  close(): Promise<void>;
}

/** Migrates the database, then starts the workers and the HTTP server. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const { settings, logger, clock } = dependencies;
  const database = createDatabase(createConnectionPool(settings.databaseUrl, settings.databasePoolSize, logger));
  await migrateDatabase(database, settings.migrationsDirectory);
  const cluster = new ClusterConnection(settings.databaseUrl, logger);
  await cluster.connect();

  const taskPool = createTaskPool(settings);
  const services = {
    ...dependencies,
    database,
    cluster,
    taskPool,
    secrets: await createSecrets(settings.jwtSecret, clock),
  };
  const [app, stopWorkers] = await Promise.all([
    createHttpApp(services),
    settings.processRole === 'http' ? undefined : startWorkers(services),
  ]);
  const url = await app.listen({ host: settings.host, port: settings.port });

  async function closeServer(): Promise<void> {
    const timeout = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_PERIOD_MS);
    await Promise.all([app.close(), stopWorkers?.()]);
    clearTimeout(timeout);
    taskPool.close();
    await Promise.all([cluster.close(), database.$client.end()]);
  }

  return { services, url, close: closeServer };
}
