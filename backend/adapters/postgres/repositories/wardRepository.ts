import { eq, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { WardRepository } from '../../../src/ports/wardRepositories';
import { wardCodes, wards } from '../schema/wardTables';
import { createAccessLoader } from './accessLoader';
import { buildOnFirstUse, takeFirst } from './queryHelpers';

export function createWardRepository(db: NodePgDatabase): WardRepository {
  const getAccessLoader = buildOnFirstUse(() => createAccessLoader(db));
  return {
    find: (wardId) => takeFirst(db.select().from(wards).where(eq(wards.id, wardId))),
    findByCode: (code) => takeFirst(db.select().from(wards).where(eq(wards.code, code))),
    findAccess: (tokenHash, wardId) => takeFirst(getAccessLoader().load({ tokenHash, wardId })),
    lock: (wardId) => takeFirst(db.select().from(wards).where(eq(wards.id, wardId)).for('no key update')),
    lockShared: (wardId) => takeFirst(db.select().from(wards).where(eq(wards.id, wardId)).for('share')),
    listWithin: ({ west, south, east, north }) =>
      db
        .select()
        .from(wards)
        .where(
          sql`point(${wards.lng}, ${wards.lat}) <@ box(point(${west}, ${south}), point(${east}, ${north}))`,
        ),
    countCreatedBy: (userId) => db.$count(wards, eq(wards.createdBy, userId)),
    async reserveCode(code) {
      const { rowCount } = await db.insert(wardCodes).values({ code }).onConflictDoNothing();
      return rowCount === 1;
    },
    async insert(ward) {
      await db.insert(wards).values(ward);
    },
    async update(wardId, changes) {
      await db.update(wards).set(changes).where(eq(wards.id, wardId));
    },
    async delete(wardId) {
      await db.delete(wards).where(eq(wards.id, wardId));
    },
  };
}
