import type { SQLWrapper, Subquery } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { createBatchLoader, getKeyColumn, KEY_INDEX, unnestKeys } from './batchLoader';
import { buildOnFirstUse } from './queryHelpers';

/** A batch's rows are all in memory at once, and one ward's can take megabytes. */
const MAX_WARDS_PER_BATCH = 5;

type WardQuery<Row> = PromiseLike<Row[]> & { as(alias: 'row'): Subquery<'row'> };
type PlaceholderValues = Record<string, unknown>;

/**
 * Prepares `selectRows`, a query for one ward, as a statement for many wards.
 * Concurrent calls that differ only in `wardId` share round trips, as after a restart or at midnight.
 * The rows come back in no guaranteed order.
 */
export function createWardRowLoader<Row>(
  db: NodePgDatabase,
  statementName: string,
  selectRows: (wardId: SQLWrapper) => WardQuery<Row>,
) {
  const getQuery = buildOnFirstUse(() => {
    const key = db
      .select({ index: KEY_INDEX.as('key_index'), wardId: getKeyColumn('wardId').as('key_ward_id') })
      .from(unnestKeys({ wardId: 'uuid' }))
      .as('key');
    return db.select().from(key).crossJoinLateral(selectRows(key.wardId).as('row')).prepare(statementName);
  });
  const openBatchByValues = new Map<string, ReturnType<typeof openBatch>>();

  function openBatch(values: PlaceholderValues, onClose: () => void) {
    return createBatchLoader(async (wardIds: readonly string[]) => {
      onClose();
      const results = await getQuery().execute({ wardId: wardIds, ...values });
      // Drizzle cannot infer rows from a generic subquery. The type of `selectRows` makes the cast safe.
      return results.map(({ key, row }) => ({ keyIndex: key.index, row: row as Row }));
    }, MAX_WARDS_PER_BATCH);
  }

  return async function loadRows(wardId: string, values: PlaceholderValues = {}): Promise<Row[]> {
    const valuesJson = JSON.stringify(values);
    const batch =
      openBatchByValues.get(valuesJson) ?? openBatch(values, () => openBatchByValues.delete(valuesJson));
    openBatchByValues.set(valuesJson, batch);
    const results = await batch.load(wardId);
    return results.map(({ row }) => row);
  };
}
