import { compareByDate } from '@prelude/domain/time/calendarDate';
import { and, asc, desc, eq, getTableName, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { DateRange } from '../../../src/ports/recordRepositories';
import type { programs, publications } from '../schema/programTables';
import { createWardRowLoader } from './wardRowLoader';

type DatedTable = typeof programs | typeof publications;

export function createDateRangeLoader<Table extends DatedTable>(db: NodePgDatabase, typedTable: Table) {
  // Drizzle cannot infer rows from a generic table. The parameter's type is what makes the cast below safe.
  const table: DatedTable = typedTable;
  const createLoader = (statementPrefix: string, order: SQL) =>
    createWardRowLoader(db, `${statementPrefix}_${getTableName(table)}`, (wardId) =>
      db
        .select()
        .from(table)
        .where(
          and(
            eq(table.wardId, wardId),
            gte(table.date, sql.placeholder('from')),
            lt(table.date, sql.placeholder('before')),
          ),
        )
        .orderBy(order)
        .limit(sql.placeholder('limit')),
    );
  const loadFirstRows = createLoader('list_first', asc(table.date));
  const loadLastRows = createLoader('list_last', desc(table.date));

  return async function listByDate(wardId: string, { from, before, limit }: DateRange) {
    const loadRows = from ? loadFirstRows : loadLastRows;
    const rows = await loadRows(wardId, { from: from ?? '-infinity', before: before ?? 'infinity', limit });
    return rows.sort(compareByDate) as Table['$inferSelect'][];
  };
}
