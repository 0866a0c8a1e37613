import type { Account } from '@prelude/domain/accounts/accountSchemas';
import type { SessionAccount, StoredUser } from '../../ports/accountRepositories';
import type { Repositories } from '../../ports/database';
import type { Caller, ServiceContext } from '../context';
import { toFollow, toInvite } from '../wards/wardReplies';
import { markContentChanged } from '../wards/wardVersions';
import { createSignInRequiredError, renewSession } from './sessions';

export async function findSessionAccount(
  { sessions }: Repositories,
  tokenHash: string,
): Promise<SessionAccount> {
  const sessionAccount = await sessions.findAccount(tokenHash);
  if (!sessionAccount) throw createSignInRequiredError();
  return sessionAccount;
}

export async function loadAccount(
  repositories: Repositories,
  { user, follows, hasPendingInvites }: SessionAccount,
  now: Date,
): Promise<Account> {
  const invites = hasPendingInvites ? await repositories.invites.listPendingByEmail(user.email) : [];
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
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

/** Throws a 401 unless `tokenHash` names a live session. */
export async function getAccount(context: ServiceContext, tokenHash: string): Promise<Account> {
  const { repositories } = context.database;
  const sessionAccount = await findSessionAccount(repositories, tokenHash);
  await renewSession(context, sessionAccount.session);
  return loadAccount(repositories, sessionAccount, context.getNow());
}

export async function renameAccount(caller: Caller, displayName: string): Promise<Account> {
  await caller.database.runTransaction(async (repositories) => {
    await repositories.users.rename(caller.userId, displayName);
    // Cached announcements include their author's name.
    const announcements = await repositories.announcements.listByAuthor(caller.userId);
    const wardIds = new Set(announcements.map(({ wardId }) => wardId).sort());
    for (const wardId of wardIds) await markContentChanged(repositories, wardId);
  });
  return getAccount(caller, caller.tokenHash);
}
