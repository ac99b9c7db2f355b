import { is } from 'drizzle-orm';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { describe, expect, it, vi } from 'vitest';
import { createWasmSqlite } from '../../dev/fakes/wasm-sqlite';
import { openDatabase } from './database';
import { migrateDatabase, MIGRATIONS } from './migrate-database';
import * as schema from './schema';

const openConnection = () => createWasmSqlite(globalThis.testHost.sqlite)('test.db');
const insertDraft = (transaction, key) => transaction.insert(schema.drafts).values({ key, value: 'text' });

async function openWithDraft() {
  const connection = await openConnection();
  const database = await openDatabase(connection);
  await database.runTransaction((transaction) => insertDraft(transaction, 'first'));
  return { connection, database };
}

describe('migrations', () => {
  const tables = Object.values(schema)
    .filter((value) => is(value, SQLiteTable) && value !== schema.memoSearch)
    .map(getTableConfig);

  it.each(tables)('create $name with the columns and indexes of the schema', async ({ name, columns, indexes }) => {
    const { connection } = await openWithDraft();

    const sql =
      'SELECT name FROM pragma_table_info(?1) UNION ALL SELECT name FROM pragma_index_list(?1) WHERE NOT "unique"';
    const storedNames = (await connection.execute(sql, [name])).flat();

    expect(new Set(storedNames)).toEqual(
      new Set([...columns, ...indexes.map(({ config }) => config)].map((item) => item.name)),
    );
  });

  it('keep an upload job that the first release queued', async () => {
    const connection = await openConnection();
    await migrateDatabase(connection, MIGRATIONS.slice(0, 1));
    await connection.executeScript(`INSERT INTO uploadJobs VALUES
      ('job', 'memo', 'user/uploads/job.mov', 'roof.mov', 'video/quicktime', NULL, 0, 1000, 'queued', 0, NULL, NULL)`);

    const database = await openDatabase(connection);

    expect(await database.select().from(schema.uploadJobs)).toMatchObject([
      { id: 'job', localUri: 'user/uploads/job.mov', totalBytes: 1_000, state: 'queued', compressionCount: 0 },
    ]);
  });

  it('change nothing when one fails halfway', async () => {
    const { connection, database } = await openWithDraft();

    await expect(
      migrateDatabase(connection, [...MIGRATIONS, 'DELETE FROM drafts; DROP TABLE missing']),
    ).rejects.toThrow();

    expect(await database.$count(schema.drafts)).toBe(1);
  });

  it('refuse a database of a newer release', async () => {
    const { connection } = await openWithDraft();

    await expect(migrateDatabase(connection, [])).rejects.toThrow(`user_version ${MIGRATIONS.length} is newer`);
  });
});

describe('runTransaction', () => {
  async function insertAndFail(transaction) {
    await insertDraft(transaction, 'failed');
    transaction.markChanged('outbox');
    throw new Error('failure');
  }

  it('keeps a concurrent write when it rolls back', async () => {
    const { database } = await openWithDraft();

    await Promise.allSettled([
      database.runTransaction(insertAndFail),
      database.runTransaction((transaction) => insertDraft(transaction, 'second')),
    ]);

    expect(await database.select().from(schema.drafts)).toMatchObject([{ key: 'first' }, { key: 'second' }]);
  });

  it('reports no topic after a rollback', async () => {
    const { database } = await openWithDraft();
    const listener = vi.fn();
    database.subscribe(listener);

    await expect(database.runTransaction(insertAndFail)).rejects.toThrow('failure');

    expect(listener).not.toHaveBeenCalled();
  });
});
