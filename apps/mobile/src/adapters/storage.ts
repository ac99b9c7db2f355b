export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute: (sql: string, parameters: SqliteValue[]) => Promise<SqliteValue[][]>;
  executeScript: (sql: string) => Promise<void>;
  close: () => Promise<void>;
}

export type OpenSqliteConnection = (fileName: string) => Promise<SqliteConnection>;
