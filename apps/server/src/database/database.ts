import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

/** The pool, or the one connection of a transaction. */
export type Database = NodePgDatabase;
export type DatabasePool = Database & { $client: pg.Pool };

const CONNECTION_TIMEOUT_MS = 10_000;

export function createConnectionPool(databaseUrl: string, maxConnections: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: 60_000,
    // Statements that are started together on one connection share a round trip and run in order.
    pipeline: true,
    // JIT compilation takes longer than any of this server's queries.
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
  });
  // Without these listeners, a connection that PostgreSQL closes would end the process.
  const logError = (error: Error): void => logger.warn({ error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (connection) => connection.on('error', logError));
  return pool;
}

export function createDatabase<Client extends pg.Pool | pg.PoolClient>(client: Client): Database & { $client: Client } {
  return drizzle({ client, casing: 'snake_case' }) as Database & { $client: Client };
}
