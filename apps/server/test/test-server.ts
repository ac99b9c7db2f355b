import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEV_SETTINGS } from '../dev/dev-settings';
import { createFakeMailSender, createFakePushSenders, fakeGeocoder } from '../dev/fakes';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from '../dev/manage-databases';
import { createDiskStorage } from '../src/adapters/disk/disk-storage';
import type { Mail } from '../src/adapters/mail-sender';
import type { Push } from '../src/adapters/push-sender';
import { createServer } from '../src/create-server';
import { createLogger } from '../src/logger';
import type { ServerDependencies, ServerSettings } from '../src/services';

/** A new database, empty or a copy of templateName, and a storage directory. Several servers can share them. */
export async function createTestResources(templateName?: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(DEV_SETTINGS.databaseUrl, name);
  const storageDirectory = path.join(process.env.TEST_RUN_DIRECTORY ?? tmpdir(), name);
  await mkdir(storageDirectory);
  await createDatabaseIfMissing(databaseUrl, templateName);
  return {
    databaseUrl,
    storageDirectory,
    async dispose() {
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}

export type TestResources = Awaited<ReturnType<typeof createTestResources>>;

export interface TestServerOptions extends Partial<Omit<ServerDependencies, 'settings'>> {
  settings?: Partial<ServerSettings>;
  /** Without it, the server creates its own and removes them when it closes. */
  resources?: TestResources;
}

/** Starts the real server on a free loopback port, with fakes for the clock, mail, push and geocoding. */
export async function startTestServer({
  resources: sharedResources,
  settings: overrides,
  ...dependencies
}: TestServerOptions = {}) {
  const resources = sharedResources ?? (await createTestResources());
  const settings = { ...DEV_SETTINGS, databaseUrl: resources.databaseUrl, port: 0, ...overrides };
  const clock = { offsetMs: 0, getCurrentTime: () => new Date(Date.now() + clock.offsetMs) };
  const mails: Mail[] = [];
  const pushes: Push[] = [];

  const server = await createServer({
    settings,
    logger: createLogger('error', process.stderr),
    clock,
    storage: await createDiskStorage(resources.storageDirectory),
    mailSender: createFakeMailSender((mail) => mails.push(mail)),
    pushSenders: createFakePushSenders((push) => pushes.push(push)),
    geocoder: fakeGeocoder,
    timestampAuthority: null,
    ...dependencies,
  });
  // The port is known only now.
  settings.publicUrl = overrides?.publicUrl ?? server.url;

  async function closeServer() {
    await server.close();
    if (!sharedResources) await resources.dispose();
  }

  return { url: server.url, services: server.services, resources, clock, mails, pushes, close: closeServer };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
