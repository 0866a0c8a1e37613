import DataLoader from 'dataloader';
import { sql, type SQL } from 'drizzle-orm';

/** A batched statement selects this as `keyIndex`: which of the batch's keys a row answers. */
export const KEY_INDEX = sql<number>`batch_key.ordinality::int - 1`;

/** The table that a batched statement selects from: one row per key, and one column per field of a key. */
export function unnestKeys(typeByField: Record<string, 'text' | 'uuid'>): SQL {
  // The subquery hides the array's length from the planner, which otherwise plans every batch afresh.
  const arrays = Object.entries(typeByField).map(
    ([field, type]) => sql`(select ${sql.placeholder(field)}::${sql.raw(type)}[])`,
  );
  const columns = Object.keys(typeByField).map((field) => sql.identifier(field));
  return sql`unnest${arrays} with ordinality as batch_key${columns}`;
}

export function getKeyColumn(field: string): SQL {
  return sql`batch_key.${sql.identifier(field)}`;
}

/** Answers the calls of one event-loop turn with one `executeBatch` per `maxBatchSize` keys. It caches nothing. */
export function createBatchLoader<Key, Row extends { keyIndex: number }>(
  executeBatch: (keys: readonly Key[]) => Promise<Row[]>,
  maxBatchSize = Infinity,
): DataLoader<Key, Row[]> {
  async function loadBatch(keys: readonly Key[]): Promise<Row[][]> {
    const rowsByKeyIndex = keys.map((): Row[] => []);
    for (const row of await executeBatch(keys)) rowsByKeyIndex[row.keyIndex]?.push(row);
    return rowsByKeyIndex;
  }
  return new DataLoader(loadBatch, { cache: false, batchScheduleFn: setImmediate, maxBatchSize });
}
