import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

export async function takeFirst<Row>(query: PromiseLike<Row[]>): Promise<Row | undefined> {
  const [row] = await query;
  return row;
}

/** Like inArray, but binds `values` as one parameter however many there are. */
export function equalsAny(column: PgColumn, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** For a prepared statement: each transaction creates its own repositories, and uses few of their statements. */
export function buildOnFirstUse<Value>(buildValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= buildValue());
}
