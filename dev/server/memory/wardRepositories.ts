import type { Repositories } from '@prelude/backend/src/ports/database';
import type { MembershipKey, WardRepository } from '@prelude/backend/src/ports/wardRepositories';
import { cascadeWardDeletion } from './foreignKeys';
import { joinById, type Tables } from './tables';

function matchKey({ wardId, userId }: MembershipKey) {
  return (row: MembershipKey) => row.wardId === wardId && row.userId === userId;
}

function createWardRepository(tables: Tables): WardRepository {
  const { wards, wardCodes, sessions, memberships } = tables;
  const findWard = (wardId: string) => wards.find((row) => row.id === wardId);
  return {
    find: findWard,
    lock: findWard,
    lockShared: findWard,
    findByCode: (code) => wards.find((row) => row.code === code),
    async findAccess(tokenHash, wardId) {
      const session = await sessions.find((row) => row.tokenHash === tokenHash);
      if (!session) return undefined;
      const membership = await memberships.find(matchKey({ wardId, userId: session.userId }));
      const ward = membership && (await findWard(wardId));
      return { session, role: membership?.role ?? null, ward: ward ?? null };
    },
    listWithin: ({ south, north, west, east }) =>
      wards.list(
        ({ lat, lng }) =>
          lat !== null && lng !== null && lat >= south && lat <= north && lng >= west && lng <= east,
      ),
    countCreatedBy: (userId) => wards.count((row) => row.createdBy === userId),
    async reserveCode(code) {
      if (await wardCodes.find((row) => row.code === code)) return false;
      await wardCodes.insert({ code });
      return true;
    },
    insert: (ward) => wards.insert(ward),
    update: (wardId, changes) => wards.update((row) => row.id === wardId, changes),
    delete: (wardId) => cascadeWardDeletion(tables, wardId),
  };
}

export function createWardRepositories(
  tables: Tables,
): Pick<Repositories, 'wards' | 'memberships' | 'removals' | 'invites'> {
  const { users, wards, memberships, removals, invites, devices } = tables;
  return {
    wards: createWardRepository(tables),
    memberships: {
      find: (key) => memberships.find(matchKey(key)),
      async listByUser(userId) {
        const rows = await memberships.list((row) => row.userId === userId);
        return rows.flatMap((membership) =>
          joinById(wards, membership.wardId).map((ward) => ({ membership, ward })),
        );
      },
      async listByWard(wardId) {
        const rows = await memberships.list((row) => row.wardId === wardId);
        return rows.flatMap((membership) =>
          joinById(users, membership.userId).map((user) => ({ membership, user })),
        );
      },
      countAdmins: (wardId) => memberships.count((row) => row.wardId === wardId && row.role === 'admin'),
      insert: (membership) => memberships.insert(membership),
      update: (key, changes) => memberships.update(matchKey(key), changes),
      async delete(key) {
        await devices.delete(matchKey(key));
        await memberships.delete(matchKey(key));
      },
    },
    removals: {
      exists: async (key) => (await removals.count(matchKey(key))) > 0,
      async listByWard(wardId) {
        const rows = await removals.list((row) => row.wardId === wardId);
        return rows.flatMap(({ userId }) =>
          joinById(users, userId).map(({ displayName, email }) => ({ userId, displayName, email })),
        );
      },
      insert: (key) => removals.insert(key),
      delete: (key) => removals.delete(matchKey(key)),
    },
    invites: {
      find: (inviteId) => invites.find((row) => row.id === inviteId),
      listPendingByWard: (wardId) => invites.list((row) => row.status === 'pending' && row.wardId === wardId),
      async listPendingByEmail(email) {
        const rows = await invites.list((row) => row.status === 'pending' && row.email === email);
        return rows.flatMap((invite) =>
          joinById(wards, invite.wardId).map((ward) => ({ invite, wardName: ward.name })),
        );
      },
      upsert: (invite) => invites.upsert((row) => row.id === invite.id, invite),
      revokePending: (wardId, email) =>
        invites.update((row) => row.status === 'pending' && row.wardId === wardId && row.email === email, {
          status: 'revoked',
        }),
      deleteByEmail: (email) => invites.delete((row) => row.email === email),
      deleteExpiredBefore: (cutoff) => invites.delete((row) => row.expiresAt < cutoff),
    },
  };
}
