import { and, eq } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { sessions } from '../schema/accountTables';
import { memberships, wards } from '../schema/wardTables';
import { createBatchLoader, getKeyColumn, KEY_INDEX, unnestKeys } from './batchLoader';

interface AccessKey {
  tokenHash: string;
  wardId: string;
}

/** Loads one row for a known session, and none otherwise. */
export function createAccessLoader(db: NodePgDatabase) {
  const { timeZone, contentVersion, workspaceVersion } = wards;
  const query = db
    .select({
      keyIndex: KEY_INDEX,
      session: sessions,
      role: memberships.role,
      ward: { timeZone, contentVersion, workspaceVersion },
    })
    .from(unnestKeys({ tokenHash: 'text', wardId: 'uuid' }))
    .innerJoin(sessions, eq(sessions.tokenHash, getKeyColumn('tokenHash')))
    .leftJoin(
      memberships,
      and(eq(memberships.userId, sessions.userId), eq(memberships.wardId, getKeyColumn('wardId'))),
    )
    .leftJoin(wards, eq(wards.id, memberships.wardId))
    .prepare('find_ward_access');

  return createBatchLoader((keys: readonly AccessKey[]) =>
    query.execute({ tokenHash: keys.map((key) => key.tokenHash), wardId: keys.map((key) => key.wardId) }),
  );
}
