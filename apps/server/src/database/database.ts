import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

/** The pool, or the one connection of a transaction. */
export type Database = NodePgDatabase;
export type DatabasePool = Database & { $client: pg.Pool };

const CONNECTION_TIMEOUT_MS = 10_000;

const SESSION_SETTINGS = [
  'TimeZone=UTC',
  'DateStyle=ISO',
  // JIT compilation takes longer than any of this server's queries.
  'jit=off',
  // The default of 4 is for rotating disks, and makes the planner scan whole tables for one project's rows.
  'random_page_cost=1.1',
];

export function createConnectionPool(databaseUrl: string, maxConnections: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: 60_000,
    // Statements that are started together on one connection share a round trip and run in order.
    pipeline: true,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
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
