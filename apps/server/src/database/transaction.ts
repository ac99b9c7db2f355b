import type pg from 'pg';
import { createDatabase, type Database, type DatabasePool } from './database';

// Drizzle's own transaction() creates a new Database each time, which would discard its prepared queries.
const databasesByConnection = new WeakMap<pg.PoolClient, Database>();

/**
 * Use this instead of Promise.all for the steps of a transaction. It waits for every step before it throws, so that
 * none can send a statement after the rollback.
 */
export async function awaitSteps<Steps extends readonly unknown[] | []>(
  steps: Steps,
): Promise<{ -readonly [Index in keyof Steps]: Awaited<Steps[Index]> }> {
  return Promise.all(steps).finally(() => Promise.allSettled(steps));
}

async function runBlock<Result>(
  pool: DatabasePool,
  beginStatement: string,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const connection = await pool.$client.connect();
  const database = databasesByConnection.get(connection) ?? createDatabase(connection);
  databasesByConnection.set(connection, database);
  let isBroken = false;
  try {
    // The connection is pipelined, so BEGIN shares a round trip with the operation's first statements.
    const [, result] = await awaitSteps([connection.query(beginStatement), operation(database)]);
    await connection.query('commit');
    return result;
  } catch (error) {
    await connection.query('rollback').catch(() => (isBroken = true));
    throw error;
  } finally {
    connection.release(isBroken);
  }
}

export function runTransaction<Result>(
  pool: DatabasePool,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  return runBlock(pool, 'begin', operation);
}

/** Every query of the operation sees the database as of its first query. */
export function readSnapshot<Result>(
  pool: DatabasePool,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  return runBlock(pool, 'begin isolation level repeatable read read only', operation);
}
