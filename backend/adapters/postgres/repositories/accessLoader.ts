import DataLoader from 'dataloader';
import { and, eq, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { SessionWardAccess } from '../../../src/ports/wardRepositories';
import { sessions } from '../schema/accountTables';
import { memberships, wards } from '../schema/wardTables';

interface AccessKey {
  tokenHash: string;
  wardId: string;
}

/** Answers the access checks of all requests that arrive in one event-loop turn with one query. It caches nothing. */
export function createAccessLoader(db: NodePgDatabase) {
  const { timeZone, contentVersion, workspaceVersion } = wards;
  const query = db
    .select({
      session: sessions,
      role: memberships.role,
      ward: { timeZone, contentVersion, workspaceVersion },
    })
    .from(
      // The subqueries hide the arrays' length from the planner, which otherwise plans every batch afresh.
      sql`unnest((select ${sql.placeholder('tokenHashes')}::text[]), (select ${sql.placeholder('wardIds')}::uuid[]))
        with ordinality as access_key(token_hash, ward_id, position)`,
    )
    .leftJoin(sessions, eq(sessions.tokenHash, sql`access_key.token_hash`))
    .leftJoin(
      memberships,
      and(eq(memberships.userId, sessions.userId), eq(memberships.wardId, sql`access_key.ward_id`)),
    )
    .leftJoin(wards, eq(wards.id, memberships.wardId))
    .orderBy(sql`access_key.position`)
    .prepare('find_ward_access');

  async function loadBatch(keys: readonly AccessKey[]): Promise<(SessionWardAccess | undefined)[]> {
    const rows = await query.execute({
      tokenHashes: keys.map((key) => key.tokenHash),
      wardIds: keys.map((key) => key.wardId),
    });
    return rows.map(({ session, role, ward }) => (session ? { session, role, ward } : undefined));
  }
  return new DataLoader(loadBatch, { cache: false, batchScheduleFn: setImmediate });
}
