import { migrateDatabase } from '@prelude/backend/adapters/postgres/migrateDatabase';
import { createDatabaseIfMissing, runQuery, SetupError } from './postgresAdmin';

/** The table exists in a dev database only, and has a row once seeding has finished. */
const MARKER_TABLE = 'prelude_dev_marker';

async function listTables(databaseUrl: string): Promise<string[]> {
  const rows = await runQuery<{ name: string }>(
    databaseUrl,
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema', 'drizzle', 'graphile_worker')`,
  );
  return rows.map((row) => row.name);
}

async function assertMarkedOrEmpty(databaseUrl: string): Promise<void> {
  const tables = await listTables(databaseUrl);
  if (tables.includes(`public.${MARKER_TABLE}`)) return;
  for (const table of tables) {
    const rows = await runQuery(databaseUrl, `select 1 from ${table} limit 1`);
    if (rows.length === 0) continue;
    throw new SetupError(
      'The database at DATABASE_URL holds data that `npm run dev` did not create, so it was left untouched.\n' +
        'Point DATABASE_URL at a new or empty database.',
    );
  }
}

export async function prepareDevDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  await assertMarkedOrEmpty(databaseUrl);
  await runQuery(databaseUrl, `create table if not exists ${MARKER_TABLE} (seeded_at timestamptz not null)`);
  await migrateDatabase(databaseUrl);
}

export async function seedOnce(databaseUrl: string, seed: () => Promise<void>): Promise<void> {
  const markerRows = await runQuery(databaseUrl, `select 1 from ${MARKER_TABLE}`);
  if (markerRows.length > 0) return;
  // Removes the rows of an interrupted seed.
  await runQuery(databaseUrl, 'truncate users, ward_codes cascade');
  await seed();
  await runQuery(databaseUrl, `insert into ${MARKER_TABLE} values (now())`);
}
