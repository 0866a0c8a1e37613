import { createPool } from '@prelude/backend/adapters/postgres/postgresDatabase';
import type { MemoryDatabase } from '../../../dev/server/memory/memoryDatabase';
import type { InProcessApi } from '../../support/inProcessApi';

// Reads the catalog, so a table that a later migration adds is included.
const DUMP_QUERY = `
  select tablename as name,
         query_to_xml(format('select t::text from %I t order by 1', tablename), false, true, '')::text as text
  from pg_tables where schemaname = 'public'`;

export interface TableReader {
  /** Every stored row as text, by camelCase table name. */
  dump(): Promise<Record<string, string>>;
  listContaining(text: string): Promise<string[]>;
  close(): Promise<void>;
}

export function createTableReader(api: InProcessApi): TableReader {
  const pool = api.database && createPool(api.database.url, 1);

  async function listTables(): Promise<[name: string, text: string][]> {
    if (!pool) {
      const { tables } = api.context.database as MemoryDatabase;
      return Object.entries(tables).map(([name, table]) => [name, JSON.stringify(table.rows)]);
    }
    const { rows } = await pool.query<{ name: string; text: string }>(DUMP_QUERY);
    return rows.map(({ name, text }) => [name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()), text]);
  }

  return {
    dump: async () => Object.fromEntries(await listTables()),
    async listContaining(searchText) {
      const tables = await listTables();
      return tables.filter(([, text]) => text.includes(searchText)).map(([name]) => name);
    },
    close: async () => pool?.end(),
  };
}
