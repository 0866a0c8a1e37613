import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  getDevDatabaseUrl,
  replaceDatabaseName,
  runQuery,
} from '../../dev/server/postgresAdmin';

/** Creates an empty, unmigrated database on the server at DATABASE_URL. */
export async function createThrowawayDatabase() {
  const name = `prelude_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return {
    url,
    query: (sql: string, values?: unknown[]) => runQuery<any>(url, sql, values),
    drop: () => runQuery(replaceDatabaseName(url, 'postgres'), `drop database ${name} with (force)`),
  };
}
export type ThrowawayDatabase = Awaited<ReturnType<typeof createThrowawayDatabase>>;
