import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEV_SETTINGS } from '../dev/dev-settings';
import { dropDatabase, replaceDatabaseName } from '../dev/manage-databases';

/** Vitest ends its workers without a hook, so the databases of their shared servers are dropped here. */
export default async function setUpTestRun() {
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'server-tests-'));
  process.env.TEST_RUN_DIRECTORY = runDirectory;
  return async () => {
    for (const name of await readdir(runDirectory))
      await dropDatabase(replaceDatabaseName(DEV_SETTINGS.databaseUrl, name));
    await rm(runDirectory, { recursive: true, force: true });
  };
}
