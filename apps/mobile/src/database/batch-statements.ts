import { getTableColumns, getTableName, sql, type Column, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SqliteValue } from '../adapters/storage';
import type { Transaction } from './database';

/** Keeps the widest table under SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Like drizzle's inArray, with one parameter for any number of values. */
export function isOneOf(column: Column, values: (string | number)[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/**
 * Inserts rows, and updates those whose primary key exists. It builds the SQL itself, because drizzle's insert builder
 * takes longer per row than SQLite does.
 */
export async function upsertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  const columns: Column[] = Object.values(getTableColumns(table));
  const names = columns.map(({ name }) => `"${name}"`).join();
  const placeholders = `(${columns.map(() => '?').join()})`;
  const assignments = columns.filter(({ primary }) => !primary).map(({ name }) => `"${name}" = excluded."${name}"`);
  const conflictClause = assignments.length < columns.length ? `ON CONFLICT DO UPDATE SET ${assignments.join()}` : '';

  for (const batch of splitIntoBatches<Record<string, unknown>>(rows, ROWS_PER_STATEMENT)) {
    const parameters = batch.flatMap((row) =>
      columns.map((column) => {
        const value = row[column.name] ?? null;
        return value === null ? null : (column.mapToDriverValue(value) as SqliteValue);
      }),
    );
    const values = batch.map(() => placeholders).join();
    await transaction.execute(
      `INSERT INTO ${getTableName(table)} (${names}) VALUES ${values} ${conflictClause}`,
      parameters,
    );
  }
}
