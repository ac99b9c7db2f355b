import { bigint, customType, foreignKey, type AnyPgColumn, type ForeignKeyBuilder } from 'drizzle-orm/pg-core';

/** Read as ISO 8601 with milliseconds. Connections use UTC, so PostgreSQL sends `2027-01-07 09:30:05.12+00`. */
export const timestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => `${value.slice(0, 10)}T${value.slice(11, 19)}.${value.slice(20, -3).padEnd(3, '0')}Z`,
});

/** Drizzle's own jsonb column writes a null parameter of a prepared query as the JSON value `null`. */
export const nullableJsonb = customType<{ data: unknown; driverData: unknown }>({
  dataType: () => 'jsonb',
  toDriver: (value) => (value === null ? null : JSON.stringify(value)),
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const createBigIntegerColumn = (): ReturnType<typeof bigint<'', 'number'>> => bigint({ mode: 'number' });

/** A composite foreign key, so that a row cannot reference another company's row. */
export function referenceWithinCompany(
  name: string,
  columns: [companyId: AnyPgColumn, id: AnyPgColumn],
  target: { companyId: AnyPgColumn; id: AnyPgColumn },
): ForeignKeyBuilder {
  return foreignKey({ name, columns, foreignColumns: [target.companyId, target.id] }).onDelete('cascade');
}
