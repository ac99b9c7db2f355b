import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { systemClock } from '../src/adapters/clock';
import { createDiskStorage } from '../src/adapters/disk/disk-storage';
import { createServer } from '../src/create-server';
import { describeStartError } from '../src/describe-start-error';
import { createLogger } from '../src/logger';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './demo/demo-accounts';
import { loadDemoDataOnce } from './demo/load-demo-data';
import { DEV_SETTINGS } from './dev-settings';
import { createFakeMailSender, createFakePushSenders, fakeGeocoder } from './fakes';
import { createDatabaseIfMissing } from './manage-databases';

function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? '127.0.0.1';
}

async function startDevServer(): Promise<void> {
  const { databaseUrl } = DEV_SETTINGS;
  const port = Number(process.env.PORT ?? DEV_SETTINGS.port);
  const localUrl = `http://127.0.0.1:${port}`;
  const settings = {
    ...DEV_SETTINGS,
    host: process.env.HOST ?? '0.0.0.0',
    port,
    publicUrl: process.env.PUBLIC_URL ?? localUrl,
  };
  await createDatabaseIfMissing(databaseUrl);

  const { services } = await createServer({
    settings,
    logger: createLogger('warn'),
    clock: systemClock,
    storage: await createDiskStorage(
      process.env.STORAGE_DIRECTORY ?? path.join('.data', new URL(databaseUrl).pathname),
    ),
    mailSender: createFakeMailSender((mail) => console.log(`Mail to ${mail.to}: ${mail.subject}\n${mail.text}\n`)),
    pushSenders: createFakePushSenders((push) =>
      console.log(`Push to ${push.deviceToken}: ${push.title}: ${push.body}`),
    ),
    geocoder: fakeGeocoder,
    timestampAuthority: null,
  });
  await loadDemoDataOnce(services);

  console.log(`Server           ${localUrl}  (API reference: ${localUrl}/docs)`);
  console.log(`From a phone     http://${findNetworkAddress()}:${port}`);
  console.log(`Demo accounts    password: ${DEMO_PASSWORD}`);
  for (const { email, role } of Object.values(DEMO_ACCOUNTS)) console.log(`  ${role.padEnd(15)}${email}`);
}

try {
  await startDevServer();
} catch (error) {
  console.error(describeStartError(error));
  process.exit(1);
}
