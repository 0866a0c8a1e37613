import { and, eq, getTableName, lt, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type {
  ReceiptRepository,
  RecordRepository,
  StoredRecord,
  TombstoneRepository,
} from '../../../src/ports/recordRepositories';
import { tombstones, writeReceipts } from '../schema/recordTables';
import { equalsAny, takeFirst } from './queryHelpers';
import { createWardRowLoader } from './wardRowLoader';

type RecordTable = PgTable & { id: PgColumn; wardId: PgColumn };

export function createRecordRepository<Stored extends StoredRecord>(
  db: NodePgDatabase,
  typedTable: RecordTable & { $inferSelect: NoInfer<Stored> },
): RecordRepository<Stored> {
  // Drizzle cannot infer rows from a generic table. The parameter's type is what makes the casts below safe.
  const table: RecordTable = typedTable;
  const loadRows = createWardRowLoader(db, `list_all_${getTableName(table)}`, (wardId) =>
    db.select().from(table).where(eq(table.wardId, wardId)),
  );
  return {
    findMany: async (ids) => (await db.select().from(table).where(equalsAny(table.id, ids))) as Stored[],
    listByWard: async (wardId) => (await loadRows(wardId)) as Stored[],
    countByWard: (wardId) => db.$count(table, eq(table.wardId, wardId)),
    async insertMany(records) {
      await db.insert(table).values(records);
    },
    async update(record) {
      await db.update(table).set(record).where(eq(table.id, record.id));
    },
    async delete(id) {
      await db.delete(table).where(eq(table.id, id));
    },
  };
}

export function createTombstoneRepository(db: NodePgDatabase): TombstoneRepository {
  return {
    findMany: (ids) => db.select().from(tombstones).where(equalsAny(tombstones.id, ids)),
    async insert(tombstone) {
      await db.insert(tombstones).values(tombstone).onConflictDoNothing();
    },
  };
}

export function createReceiptRepository(db: NodePgDatabase): ReceiptRepository {
  return {
    find: (userId, writeId) =>
      takeFirst(
        db
          .select()
          .from(writeReceipts)
          .where(and(eq(writeReceipts.userId, userId), eq(writeReceipts.writeId, writeId))),
      ),
    async insert(receipt) {
      await db.insert(writeReceipts).values(receipt);
    },
    async patchReplies(field, userId, patch) {
      await db
        .update(writeReceipts)
        .set({ reply: sql`${writeReceipts.reply} || ${JSON.stringify(patch)}::jsonb` })
        .where(sql`${writeReceipts.reply} ->> ${field} = ${userId}`);
    },
    async deleteByRecord({ id, wardId }) {
      await db
        .delete(writeReceipts)
        .where(and(eq(writeReceipts.wardId, wardId), sql`${writeReceipts.reply} ->> 'id' = ${id}`));
    },
    async deleteBefore(cutoff) {
      await db.delete(writeReceipts).where(lt(writeReceipts.createdAt, cutoff));
    },
  };
}
