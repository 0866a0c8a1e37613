import { existsSync } from 'node:fs';
import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

const DEFAULT_DATABASE_URL = 'postgresql://postgres:postgres@localhost:5432/prelude_dev';

/** An error whose message is complete advice, to be printed without a stack trace. */
export class SetupError extends Error {}

export function getDevDatabaseUrl(): string {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href;
}

export async function runQuery<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const databaseName = escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  await runQuery(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `create database ${databaseName} encoding 'UTF8' template template0`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await runQuery(databaseUrl, 'select 1')
    .catch((error: NodeJS.ErrnoException) => {
      // SQLSTATE 3D000: the server answered, but has no such database.
      if (error.code === '3D000') return createDatabase(databaseUrl);
      throw error;
    })
    .catch((error: NodeJS.ErrnoException) => {
      const advice = [
        `Prelude can't reach PostgreSQL: ${error.message || error.code}.`,
        'Start a PostgreSQL server, and set DATABASE_URL to its address in the environment or in .env:',
        '  DATABASE_URL=postgresql://USER:PASSWORD@localhost:5432/prelude_dev',
      ];
      throw new SetupError(advice.join('\n'));
    });
}
