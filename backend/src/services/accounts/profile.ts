import type { Account } from '@prelude/domain/accounts/accountSchemas';
import type { StoredUser } from '../../ports/accountRepositories';
import type { Repositories } from '../../ports/database';
import type { Caller } from '../context';
import { toFollow, toInvite } from '../wards/wardReplies';
import { markContentChanged } from '../wards/wardVersions';
import { createSignInRequiredError } from './sessions';

export async function loadAccount(repositories: Repositories, user: StoredUser, now: Date): Promise<Account> {
  const follows = await repositories.memberships.listByUser(user.id);
  const invites = await repositories.invites.listPendingByEmail(user.email);
  return {
    ...user,
    createdAt: user.createdAt.toISOString(),
    follows: follows.map(({ membership, ward }) => toFollow(membership, ward)),
    invites: invites
      .filter(({ invite }) => invite.expiresAt > now)
      .map(({ invite, wardName }) => ({ ...toInvite(invite), wardName })),
  };
}

export async function lockUser({ users }: Repositories, userId: string): Promise<StoredUser> {
  const user = await users.lock(userId);
  if (!user) throw createSignInRequiredError();
  return user;
}

export async function getAccount(caller: Caller): Promise<Account> {
  const { repositories } = caller.database;
  const user = await repositories.users.find(caller.userId);
  if (!user) throw createSignInRequiredError();
  return loadAccount(repositories, user, caller.getNow());
}

export async function renameAccount(caller: Caller, displayName: string): Promise<Account> {
  await caller.database.runTransaction(async (repositories) => {
    await repositories.users.rename(caller.userId, displayName);
    // Cached announcements include their author's name.
    const announcements = await repositories.announcements.listByAuthor(caller.userId);
    const wardIds = new Set(announcements.map(({ wardId }) => wardId).sort());
    for (const wardId of wardIds) await markContentChanged(repositories, wardId);
  });
  return getAccount(caller);
}
