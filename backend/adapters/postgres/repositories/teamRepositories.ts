import { and, eq, lt } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type {
  InviteRepository,
  MembershipKey,
  MembershipRepository,
  RemovalRepository,
} from '../../../src/ports/wardRepositories';
import { users } from '../schema/accountTables';
import { invites, memberships, removals, wards } from '../schema/wardTables';
import { takeFirst } from './queryHelpers';

function matchKey(table: typeof memberships | typeof removals, { wardId, userId }: MembershipKey) {
  return and(eq(table.wardId, wardId), eq(table.userId, userId));
}

export function createMembershipRepository(db: NodePgDatabase): MembershipRepository {
  return {
    find: (key) => takeFirst(db.select().from(memberships).where(matchKey(memberships, key))),
    listByUser: (userId) =>
      db
        .select({ membership: memberships, ward: wards })
        .from(memberships)
        .innerJoin(wards, eq(wards.id, memberships.wardId))
        .where(eq(memberships.userId, userId))
        .orderBy(memberships.joinedAt),
    listByWard: (wardId) =>
      db
        .select({ membership: memberships, user: users })
        .from(memberships)
        .innerJoin(users, eq(users.id, memberships.userId))
        .where(eq(memberships.wardId, wardId))
        .orderBy(memberships.joinedAt),
    countAdmins: (wardId) =>
      db.$count(memberships, and(eq(memberships.wardId, wardId), eq(memberships.role, 'admin'))),
    async insert(membership) {
      await db.insert(memberships).values(membership);
    },
    async update(key, changes) {
      await db.update(memberships).set(changes).where(matchKey(memberships, key));
    },
    async delete(key) {
      await db.delete(memberships).where(matchKey(memberships, key));
    },
  };
}

export function createRemovalRepository(db: NodePgDatabase): RemovalRepository {
  return {
    exists: async (key) => (await db.$count(removals, matchKey(removals, key))) > 0,
    listByWard: (wardId) =>
      db
        .select({ userId: users.id, displayName: users.displayName, email: users.email })
        .from(removals)
        .innerJoin(users, eq(users.id, removals.userId))
        .where(eq(removals.wardId, wardId)),
    async insert(key) {
      await db.insert(removals).values(key);
    },
    async delete(key) {
      await db.delete(removals).where(matchKey(removals, key));
    },
  };
}

export function createInviteRepository(db: NodePgDatabase): InviteRepository {
  const isPending = eq(invites.status, 'pending');
  return {
    find: (inviteId) => takeFirst(db.select().from(invites).where(eq(invites.id, inviteId))),
    listPendingByWard: (wardId) =>
      db
        .select()
        .from(invites)
        .where(and(isPending, eq(invites.wardId, wardId)))
        .orderBy(invites.expiresAt),
    listPendingByEmail: (email) =>
      db
        .select({ invite: invites, wardName: wards.name })
        .from(invites)
        .innerJoin(wards, eq(wards.id, invites.wardId))
        .where(and(isPending, eq(invites.email, email))),
    async upsert(invite) {
      await db.insert(invites).values(invite).onConflictDoUpdate({ target: invites.id, set: invite });
    },
    async revokePending(wardId, email) {
      await db
        .update(invites)
        .set({ status: 'revoked' })
        .where(and(isPending, eq(invites.wardId, wardId), eq(invites.email, email)));
    },
    async deleteByEmail(email) {
      await db.delete(invites).where(eq(invites.email, email));
    },
    async deleteExpiredBefore(cutoff) {
      await db.delete(invites).where(lt(invites.expiresAt, cutoff));
    },
  };
}
