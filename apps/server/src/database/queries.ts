import { getTableColumns, sql, type Placeholder, type SQL, type SQLWrapper, type Table } from 'drizzle-orm';
import type { Database } from './database';

interface PreparedQuery<Result> {
  execute(parameters: Record<string, unknown>): Promise<Result>;
}

export interface PreparableQuery<Result> extends PromiseLike<Result> {
  prepare(name: string): PreparedQuery<Result>;
}

/** Declares a frequent query. Its SQL is built once and PostgreSQL plans it once per connection. */
export function prepareQuery<Result>(
  name: string,
  buildQuery: (database: Database) => PreparableQuery<Result>,
): (database: Database, parameters: object) => Promise<Result> {
  const queriesByDatabase = new WeakMap<Database, PreparedQuery<Result>>();
  return (database, parameters) => {
    const query = queriesByDatabase.get(database) ?? buildQuery(database).prepare(name);
    queriesByDatabase.set(database, query);
    return query.execute(parameters as Record<string, unknown>);
  };
}

export function createPlaceholders<Name extends string>(...names: Name[]): Record<Name, Placeholder> {
  return Object.fromEntries(names.map((name): [string, Placeholder] => [name, sql.placeholder(name)])) as Record<
    Name,
    Placeholder
  >;
}

/** The values of a prepared insert that takes a whole row as its parameters. */
export function createRowPlaceholders<T extends Table>(
  table: T,
): Record<keyof T['_']['columns'] & string, Placeholder> {
  return createPlaceholders(...Object.keys(getTableColumns(table)));
}

/** A child row holds its company for the foreign key only, and responses leave it out. */
export function omitCompanyId<Columns extends { companyId: unknown }>({
  companyId,
  ...columns
}: Columns): Omit<Columns, 'companyId'> {
  return columns;
}

/** PostgreSQL plans a prepared query on every run while a parameter's value changes its estimate. A subquery hides it. */
export const hideFromPlanner = (value: SQL): SQL => sql`(select ${value})`;

/** Unlike inArray, this sends the ids as one parameter, so it works in a prepared query and for any count. */
export function isAnyOf(column: SQLWrapper, ids: string[] | Placeholder): SQL {
  return Array.isArray(ids)
    ? sql`${column} = any(${sql.param(ids)}::uuid[])`
    : sql`${column} = any(${hideFromPlanner(sql`${ids}::uuid[]`)}::uuid[])`;
}

/** Returns the row of a statement that always yields one. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('expected 1 row, received 0');
  return row;
}

export function groupRows<Row, Key>(rows: Iterable<Row>, getKey: (row: Row) => Key): Map<Key, Row[]> {
  const rowsByKey = new Map<Key, Row[]>();
  for (const row of rows) {
    const key = getKey(row);
    const group = rowsByKey.get(key);
    if (group) group.push(row);
    else rowsByKey.set(key, [row]);
  }
  return rowsByKey;
}

/** The default size keeps a multi-row insert under PostgreSQL's limit of 65,535 parameters. */
export function splitIntoBatches<Row>(rows: Row[], batchSize = 1_000): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / batchSize) }, (_, index) =>
    rows.slice(index * batchSize, (index + 1) * batchSize),
  );
}
