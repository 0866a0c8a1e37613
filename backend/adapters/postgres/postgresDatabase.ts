import { Pool } from 'pg';
import type { Database } from '../../src/ports/database';
import { classifyError } from './errorClassification';
import { createRepositories } from './repositories/createRepositories';

export function createPool(connectionString: string, maxConnections = 10): Pool {
  const pool = new Pool({
    connectionString,
    max: maxConnections,
    keepAlive: true,
    // Both are below the app's 10 s timeout, so it gets a 503 instead of no answer.
    connectionTimeoutMillis: 5000,
    query_timeout: 8000,
    // Frees a ward's lock if this process is partitioned from the database mid-transaction.
    idle_in_transaction_session_timeout: 15_000,
    // In other zones, an old timestamp's offset can include seconds (+05:21:10), which Date cannot parse.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg-pool awaits it; @types/pg declares void.
    onConnect: (client) => client.query(`set time zone 'UTC'`),
  });
  // A dropped connection emits 'error', which crashes the process if it has no listener.
  // The pool discards the connection, and a query that was using it rejects.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export function createPostgresDatabase(pool: Pool): Database {
  return {
    repositories: createRepositories(pool),
    classifyError,

    async checkConnection() {
      await pool.query('select 1');
    },

    // Drizzle's transaction() leaks the connection when BEGIN fails, and reuses one that timed out.
    async runTransaction(callback) {
      const client = await pool.connect();
      let isReusable = false;
      try {
        await client.query('begin');
        const result = await callback(createRepositories(client));
        await client.query('commit');
        isReusable = true;
        return result;
      } catch (error) {
        if (classifyError(error) !== 'unavailable') {
          await client.query('rollback');
          isReusable = true;
        }
        throw error;
      } finally {
        client.release(!isReusable);
      }
    },
  };
}
