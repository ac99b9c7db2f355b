import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqliteConnection, SqliteValue } from '../adapters/storage';
import { createMutex } from '../concurrency/mutex';
import { migrateDatabase } from './migrate-database';

/** Names a part of the data. A query runs again after a transaction that marks one of its topics. */
export type Topic =
  | 'manifest'
  | 'projects'
  | 'folders'
  | 'favorites'
  | 'lastFolder'
  | 'outbox'
  | 'cachedFiles'
  | 'offlineProjects'
  | 'memos'
  | `outbox:${string}`
  | `memo:${string}`
  | `folderMemos:${string}`
  | `projectMemos:${string}`
  | `projectFeed:${string}`;

export type Reader = Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct' | 'values' | '$count'>;

export interface Transaction extends Reader, Pick<SqliteRemoteDatabase, 'insert' | 'update' | 'delete' | 'run'> {
  execute: SqliteConnection['execute'];
  markChanged: (...topics: Topic[]) => void;
}

export interface Database extends Reader {
  /** Other statements wait until the transaction ends, so `work` must use only its argument. */
  runTransaction: <Result>(work: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
  /** The listener is called after each commit that marked a topic. */
  subscribe: (listener: (topics: ReadonlySet<Topic>) => void) => () => void;
  close: () => Promise<void>;
}

function createQueryBuilder(execute: SqliteConnection['execute']): SqliteRemoteDatabase {
  return drizzle(async (sql, parameters, method) => {
    const rows = await execute(sql, parameters as SqliteValue[]);
    // For `get`, the proxy driver expects the single row, or undefined, in `rows`.
    return { rows: method === 'get' ? (rows[0] as SqliteValue[]) : rows };
  });
}

export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  // With synchronous = NORMAL, a power loss could undo the commit of a capture.
  await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON');
  await migrateDatabase(connection);

  // All statements share one connection. Without the mutex, one would join another caller's open transaction.
  const runExclusively = createMutex();
  const listeners = new Set<(topics: ReadonlySet<Topic>) => void>();

  async function runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const changedTopics = new Set<Topic>();
    const transaction = Object.assign(createQueryBuilder(connection.execute), {
      execute: connection.execute,
      markChanged: (...topics: Topic[]) => topics.forEach((topic) => changedTopics.add(topic)),
    });
    const result = await runExclusively(async () => {
      await connection.executeScript('BEGIN IMMEDIATE');
      try {
        const workResult = await work(transaction);
        await connection.executeScript('COMMIT');
        return workResult;
      } catch (error) {
        // After SQLITE_FULL, SQLite has already rolled back, and ROLLBACK fails.
        await connection.executeScript('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
    if (changedTopics.size > 0) listeners.forEach((listener) => listener(changedTopics));
    return result;
  }

  const reader = createQueryBuilder((sql, parameters) => runExclusively(() => connection.execute(sql, parameters)));
  return Object.assign(reader, {
    runTransaction,
    subscribe(listener: (topics: ReadonlySet<Topic>) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () => runExclusively(connection.close),
  });
}
