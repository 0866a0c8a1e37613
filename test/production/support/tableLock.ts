import { Client } from 'pg';
import type { ThrowawayDatabase } from '../../support/throwawayDatabase';
import { waitUntil } from './polling';

/** Blocks writes to `tableName`, which pauses the server at a known point inside a transaction. */
export async function lockTable(database: ThrowawayDatabase, tableName: string) {
  const client = new Client({ connectionString: database.url });
  await client.connect();
  await client.query(`begin; lock table ${tableName} in exclusive mode`);
  const blockedQuery = `select 1 from pg_stat_activity where datname = current_database() and wait_event = 'relation'`;
  return {
    waitForBlockedQuery: () => waitUntil(async () => (await database.query(blockedQuery)).length > 0),
    release: () => client.end(),
  };
}
