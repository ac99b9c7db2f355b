import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { createDatabase, type DatabasePool } from './database';

/** Processes that start together wait for each other on an advisory lock. */
export async function migrateDatabase(database: DatabasePool, migrationsDirectory: string): Promise<void> {
  const connection = await database.$client.connect();
  try {
    await connection.query("select pg_advisory_lock(hashtextextended('migrations', 0))");
    await migrate(createDatabase(connection), { migrationsFolder: migrationsDirectory });
    await runMigrations({ pgPool: database.$client });
  } finally {
    // Closing the connection releases the lock.
    connection.release(true);
  }
}
