import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type {
  RateEventRepository,
  SessionRepository,
  SignInCodeRepository,
  UserRepository,
} from '../../../src/ports/accountRepositories';
import { rateEvents, sessions, signInCodes, users } from '../schema/accountTables';
import { createAccountLoader } from './accountLoader';
import { buildOnFirstUse, takeFirst } from './queryHelpers';

export function createUserRepository(db: NodePgDatabase): UserRepository {
  return {
    find: (userId) => takeFirst(db.select().from(users).where(eq(users.id, userId))),
    findByEmail: (email) => takeFirst(db.select().from(users).where(eq(users.email, email))),
    lock: (userId) => takeFirst(db.select().from(users).where(eq(users.id, userId)).for('no key update')),
    async insert(user) {
      await db.insert(users).values(user);
    },
    async rename(userId, displayName) {
      await db.update(users).set({ displayName }).where(eq(users.id, userId));
    },
    async delete(userId) {
      await db.delete(users).where(eq(users.id, userId));
    },
  };
}

export function createSessionRepository(db: NodePgDatabase): SessionRepository {
  const getFindQuery = buildOnFirstUse(() =>
    db
      .select()
      .from(sessions)
      .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
      .prepare('find_session'),
  );
  const getAccountLoader = buildOnFirstUse(() => createAccountLoader(db));
  return {
    find: (tokenHash) => takeFirst(getFindQuery().execute({ tokenHash })),
    async findAccount(tokenHash) {
      const rows = await getAccountLoader().load(tokenHash);
      if (!rows[0]) return undefined;
      const { session, user, hasPendingInvites } = rows[0];
      const follows = rows.flatMap(({ membership, ward }) =>
        membership && ward ? { membership, ward } : [],
      );
      return { session, user, follows, hasPendingInvites };
    },
    async insert(session) {
      await db.insert(sessions).values(session);
    },
    async setLastUsedAt(tokenHash, lastUsedAt) {
      await db.update(sessions).set({ lastUsedAt }).where(eq(sessions.tokenHash, tokenHash));
    },
    async delete(tokenHash) {
      await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    },
    async deleteUsedBefore(cutoff) {
      await db.delete(sessions).where(lt(sessions.lastUsedAt, cutoff));
    },
  };
}

export function createSignInCodeRepository(db: NodePgDatabase): SignInCodeRepository {
  return {
    find: (email) => takeFirst(db.select().from(signInCodes).where(eq(signInCodes.email, email))),
    async upsert(code) {
      await db.insert(signInCodes).values(code).onConflictDoUpdate({ target: signInCodes.email, set: code });
    },
    async delete(email) {
      await db.delete(signInCodes).where(eq(signInCodes.email, email));
    },
    async deleteExpired(now) {
      await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
    },
  };
}

export function createRateEventRepository(db: NodePgDatabase): RateEventRepository {
  return {
    async lock(key) {
      await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
    },
    countSince: (key, since) =>
      db.$count(rateEvents, and(eq(rateEvents.key, key), gt(rateEvents.occurredAt, since))),
    async insert(key, occurredAt) {
      await db.insert(rateEvents).values({ key, occurredAt });
    },
    async delete(key, occurredAt) {
      await db.delete(rateEvents).where(and(eq(rateEvents.key, key), eq(rateEvents.occurredAt, occurredAt)));
    },
    async deleteBefore(cutoff) {
      await db.delete(rateEvents).where(lt(rateEvents.occurredAt, cutoff));
    },
  };
}
