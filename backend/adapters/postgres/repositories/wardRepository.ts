import { and, eq, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { WardRepository } from '../../../src/ports/wardRepositories';
import { sessions } from '../schema/accountTables';
import { memberships, wardCodes, wards } from '../schema/wardTables';
import { takeFirst } from './queryHelpers';

function prepareAccessQuery(db: NodePgDatabase) {
  const { timeZone, contentVersion, workspaceVersion } = wards;
  return db
    .select({
      session: sessions,
      role: memberships.role,
      ward: { timeZone, contentVersion, workspaceVersion },
    })
    .from(sessions)
    .leftJoin(
      memberships,
      and(eq(memberships.userId, sessions.userId), eq(memberships.wardId, sql.placeholder('wardId'))),
    )
    .leftJoin(wards, eq(wards.id, memberships.wardId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_ward_access');
}

export function createWardRepository(db: NodePgDatabase): WardRepository {
  // Built on first use: each transaction creates its own repository, and few of them need it.
  let accessQuery: ReturnType<typeof prepareAccessQuery> | undefined;

  return {
    find: (wardId) => takeFirst(db.select().from(wards).where(eq(wards.id, wardId))),
    findByCode: (code) => takeFirst(db.select().from(wards).where(eq(wards.code, code))),
    findAccess(tokenHash, wardId) {
      accessQuery ??= prepareAccessQuery(db);
      return takeFirst(accessQuery.execute({ tokenHash, wardId }));
    },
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
