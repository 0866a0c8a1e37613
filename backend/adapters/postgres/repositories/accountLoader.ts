import { and, eq, exists } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { sessions, users } from '../schema/accountTables';
import { invites, memberships, wards } from '../schema/wardTables';
import { createBatchLoader, getKeyColumn, KEY_INDEX, unnestKeys } from './batchLoader';

/** Loads one row per ward that a session's user follows, or one row without a ward if there are none. */
export function createAccountLoader(db: NodePgDatabase) {
  const { role, auxGroup, lastViewedProgramId, lastViewedAt, notificationChoices } = memberships;
  const { id, name, code, lat, lng, meetingWeekday, meetingTime, timeZone, hymnUrlPattern } = wards;
  const pendingInvites = db
    .select({ id: invites.id })
    .from(invites)
    .where(and(eq(invites.email, users.email), eq(invites.status, 'pending')));
  const query = db
    .select({
      keyIndex: KEY_INDEX,
      session: sessions,
      user: users,
      hasPendingInvites: exists(pendingInvites).mapWith(Boolean),
      // Drizzle makes a left-joined object null if its first column is null, so that column must be NOT NULL.
      membership: { role, auxGroup, lastViewedProgramId, lastViewedAt, notificationChoices },
      ward: { id, name, code, lat, lng, meetingWeekday, meetingTime, timeZone, hymnUrlPattern },
    })
    .from(unnestKeys({ tokenHash: 'text' }))
    .innerJoin(sessions, eq(sessions.tokenHash, getKeyColumn('tokenHash')))
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(memberships, eq(memberships.userId, users.id))
    .leftJoin(wards, eq(wards.id, memberships.wardId))
    .orderBy(memberships.joinedAt, memberships.wardId)
    .prepare('find_account');

  return createBatchLoader((tokenHashes: readonly string[]) => query.execute({ tokenHash: tokenHashes }));
}
