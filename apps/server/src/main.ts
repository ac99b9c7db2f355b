import { setTimeout as sleep } from 'node:timers/promises';
import { createProductionDependencies } from './adapters/production/create-dependencies';
import { parseConfiguration } from './configuration';
import { createServer, type Server } from './create-server';
import { describeStartError } from './describe-start-error';

/** A job that runs longer is taken over by the next process. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

async function startServer(): Promise<Server> {
  try {
    return await createServer(await createProductionDependencies(parseConfiguration(process.env), import.meta.dirname));
  } catch (error) {
    console.error(`The server cannot start: ${describeStartError(error)}`);
    process.exit(1);
  }
}

const server = await startServer();
// The listeners stay, because npm passes on a signal that the whole process group has already received.
await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
server.services.logger.info('shutting down');
await Promise.race([server.close(), sleep(SHUTDOWN_TIMEOUT_MS)]);
process.exit();
