import { createProductionDependencies } from './adapters/production/create-dependencies';
import { parseConfiguration } from './configuration';
import { createConnectionPool, createDatabase } from './database/database';
import { describeStartError } from './describe-start-error';
import { verifyStoredFiles } from './features/operations/verify-stored-files';
import { replaceEpoch } from './features/sync/epoch';

/** Returns the exit code. */
async function runCommand(name: string | undefined): Promise<number> {
  const { settings, storage, logger } = await createProductionDependencies(
    parseConfiguration(process.env),
    import.meta.dirname,
  );
  const database = createDatabase(createConnectionPool(settings.databaseUrl, 1, logger));

  if (name === 'replace-epoch') {
    await replaceEpoch(database);
    console.log('The epoch is replaced. Devices will download their projects again and resend recent changes.');
    return 0;
  }
  if (name === 'verify-files') {
    const { fileCount, problems } = await verifyStoredFiles(database, storage);
    console.log([...problems, `${fileCount} files checked, ${problems.length} missing or changed.`].join('\n'));
    return problems.length === 0 ? 0 : 1;
  }
  throw new Error(`expected the command replace-epoch or verify-files, received ${name}`);
}

try {
  process.exit(await runCommand(process.argv[2]));
} catch (error) {
  console.error(describeStartError(error));
  process.exit(2);
}
