import type { Repositories } from '@prelude/backend/src/ports/database';
import { cascadeUserDeletion } from './foreignKeys';
import type { Tables } from './tables';

export function createAccountRepositories(
  tables: Tables,
  { memberships, invites }: Pick<Repositories, 'memberships' | 'invites'>,
): Pick<Repositories, 'users' | 'sessions' | 'signInCodes' | 'rateEvents'> {
  const { users, sessions, signInCodes, rateEvents, devices } = tables;
  const findUser = (userId: string) => users.find((row) => row.id === userId);
  return {
    users: {
      find: findUser,
      lock: findUser,
      findByEmail: (email) => users.find((row) => row.email === email),
      insert: (user) => users.insert(user),
      rename: (userId, displayName) => users.update((row) => row.id === userId, { displayName }),
      delete: (userId) => cascadeUserDeletion(tables, userId),
    },
    sessions: {
      find: (tokenHash) => sessions.find((row) => row.tokenHash === tokenHash),
      async findAccount(tokenHash) {
        const session = await this.find(tokenHash);
        const user = session && (await findUser(session.userId));
        if (!session || !user) return undefined;
        const follows = await memberships.listByUser(user.id);
        const pendingInvites = await invites.listPendingByEmail(user.email);
        return { session, user, follows, hasPendingInvites: pendingInvites.length > 0 };
      },
      insert: (session) => sessions.insert(session),
      setLastUsedAt: (tokenHash, lastUsedAt) =>
        sessions.update((row) => row.tokenHash === tokenHash, { lastUsedAt }),
      async delete(tokenHash) {
        await devices.delete((row) => row.sessionTokenHash === tokenHash);
        await sessions.delete((row) => row.tokenHash === tokenHash);
      },
      async deleteUsedBefore(cutoff) {
        for (const session of await sessions.list((row) => row.lastUsedAt < cutoff))
          await this.delete(session.tokenHash);
      },
    },
    signInCodes: {
      find: (email) => signInCodes.find((row) => row.email === email),
      upsert: (code) => signInCodes.upsert((row) => row.email === code.email, code),
      delete: (email) => signInCodes.delete((row) => row.email === email),
      deleteExpired: (now) => signInCodes.delete((row) => row.expiresAt < now),
    },
    rateEvents: {
      lock: () => Promise.resolve(),
      countSince: (key, since) => rateEvents.count((row) => row.key === key && row.occurredAt > since),
      insert: (key, occurredAt) => rateEvents.insert({ key, occurredAt }),
      delete: (key, occurredAt) =>
        rateEvents.delete((row) => row.key === key && row.occurredAt === occurredAt),
      deleteBefore: (cutoff) => rateEvents.delete((row) => row.occurredAt < cutoff),
    },
  };
}
