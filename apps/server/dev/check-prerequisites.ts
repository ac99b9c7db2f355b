// Runs before `npm run dev` starts its processes, so that a problem gives one message instead of four.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { describeStartError } from '../src/describe-start-error';
import { DEV_SETTINGS } from './dev-settings';
import { createDatabaseIfMissing } from './manage-databases';

const PORTS_BY_PURPOSE = {
  'the server': Number(process.env.PORT ?? DEV_SETTINGS.port),
  'the web client': 5173,
  Metro: 8081,
  'the phone preview': 8082,
};

async function requireFreePort(port: number, purpose: string): Promise<void> {
  const probe = createServer().listen(port);
  try {
    await once(probe, 'listening');
  } catch {
    throw new Error(
      `Port ${port}, which ${purpose} needs, is in use. Stop the program that listens on it and try again.`,
    );
  }
  await once(probe.close(), 'close');
}

try {
  await createDatabaseIfMissing(DEV_SETTINGS.databaseUrl);
  for (const [purpose, port] of Object.entries(PORTS_BY_PURPOSE)) await requireFreePort(port, purpose);
  console.log(`Web client       http://localhost:${PORTS_BY_PURPOSE['the web client']}`);
  console.log(`Phone preview    http://localhost:${PORTS_BY_PURPOSE['the phone preview']}`);
  console.log(`Metro            port ${PORTS_BY_PURPOSE.Metro}`);
} catch (error) {
  console.error(describeStartError(error));
  process.exit(1);
}
