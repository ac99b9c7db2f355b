import pg from 'pg';

const getDatabaseName = (databaseUrl: string): string => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

async function runStatement(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href;
}

export async function createDatabaseIfMissing(databaseUrl: string, templateName = 'template0'): Promise<void> {
  const UNKNOWN_DATABASE = '3D000';
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNKNOWN_DATABASE) throw error;
    const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `create database ${name} encoding 'UTF8' template ${pg.escapeIdentifier(templateName)}`,
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), `drop database if exists ${name} with (force)`);
}
