import { createRequire } from 'node:module';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { Client } from 'pg';

// Resolved through the package, because this file runs both from source and from the bundle in dist/.
const packageFile = createRequire(import.meta.url).resolve('@prelude/backend/package.json');
const MIGRATIONS_DIRECTORY = path.join(path.dirname(packageFile), 'migrations');

/** Holds an advisory lock, so several server processes can start at once. */
export async function migrateDatabase(connectionString: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('prelude_migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ connectionString });
  } finally {
    await client.end();
  }
}
