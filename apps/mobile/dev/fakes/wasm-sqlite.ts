import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { OpenSqliteConnection, SqliteValue } from '../../src/adapters/storage';

/** Real SQLite with FTS5, in memory. A database outlives its connections, as a file does. */
export function createWasmSqlite(sqlite: Sqlite3Static): OpenSqliteConnection {
  const databasesByFileName = new Map<string, Database>();

  return (fileName) => {
    const database = databasesByFileName.get(fileName) ?? new sqlite.oo1.DB(':memory:');
    databasesByFileName.set(fileName, database);
    let isClosed = false;

    function runSql(sql: string, parameters: SqliteValue[]): Promise<SqliteValue[][]> {
      return new Promise((resolve) => {
        if (isClosed) throw new Error(`the connection to ${fileName} is closed`);
        const bind = parameters.length > 0 ? parameters : undefined;
        resolve(database.exec(sql, { bind, rowMode: 'array', returnValue: 'resultRows' }) as SqliteValue[][]);
      });
    }

    return Promise.resolve({
      execute: runSql,
      executeScript: async (sql) => void (await runSql(sql, [])),
      close() {
        isClosed = true;
        return Promise.resolve();
      },
    });
  };
}
