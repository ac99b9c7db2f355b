import type { SqliteConnection } from '../adapters/storage';
import { initialMigration } from './migrations/0001-initial';
import { capturesMigration } from './migrations/0002-captures';

/** Append only. `PRAGMA user_version` counts the migrations that a database has received. */
export const MIGRATIONS = [initialMigration, capturesMigration];

export async function migrateDatabase(connection: SqliteConnection, migrations = MIGRATIONS): Promise<void> {
  const [row] = await connection.execute('PRAGMA user_version', []);
  const appliedCount = Number(row?.[0]);
  if (appliedCount > migrations.length) {
    throw new Error(`user_version ${appliedCount} is newer than this release's ${migrations.length} migrations`);
  }
  for (let index = appliedCount; index < migrations.length; index++) {
    try {
      await connection.executeScript(`BEGIN; ${migrations[index]}; PRAGMA user_version = ${index + 1}; COMMIT`);
    } catch (error) {
      await connection.executeScript('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
}
