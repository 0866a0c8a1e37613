import type { Account, Follow, FollowRequest } from '@prelude/domain/accounts/accountSchemas';
import { sortQueue } from '../../stores/queuedWrite';
import { callApi } from '../api/callApi';
import { getAccount, type Session } from '../session/session';
import { refreshCache } from '../sync/refresh';
import { eraseWardData } from '../sync/storeAccount';

/** Applies the result of a successful request to the stored account, ahead of the refresh that it starts. */
export async function patchAccount(
  session: Session,
  computeChanges: (account: Account) => Partial<Account>,
): Promise<void> {
  const account = getAccount(session);
  session.acknowledgedWriteCount += 1;
  await session.stores.account.set(session.userId, { ...account, ...computeChanges(account) });
  void refreshCache(session);
}

export function selectWard(session: Session, wardId: string): Promise<void> {
  return session.stores.currentWardId.set(session.userId, wardId);
}

export async function storeFollow(session: Session, follow: Follow): Promise<void> {
  // A notice that this ward or a role in it was lost no longer applies.
  await session.stores.notices.set(follow.wardId, undefined);
  await patchAccount(session, ({ follows }) => ({
    follows: [...follows.filter(({ wardId }) => wardId !== follow.wardId), follow],
  }));
  await selectWard(session, follow.wardId);
}

export async function followWard(session: Session, request: FollowRequest): Promise<void> {
  await storeFollow(
    session,
    await callApi<Follow>(session, { method: 'POST', path: '/follows', body: request }),
  );
}

export async function unfollowWard(session: Session, wardId: string): Promise<void> {
  await callApi(session, { method: 'DELETE', path: `/follows/${wardId}` });
  await forgetWard(session, wardId);
}

/** Also discards the ward's unsent writes; the confirmation dialog warns about them. */
export async function forgetWard(session: Session, wardId: string): Promise<void> {
  const { stores } = session;
  await patchAccount(session, ({ follows }) => ({
    follows: follows.filter((follow) => follow.wardId !== wardId),
  }));
  await eraseWardData(stores, wardId);
  await session.runQueueChange(() => {
    const wardWrites = sortQueue(stores.queue.getState()).filter((write) => write.wardId === wardId);
    return stores.queue.commit(Object.fromEntries(wardWrites.map((write) => [write.writeId, undefined])));
  });
}

function removeInvite(session: Session, inviteId: string): Promise<void> {
  return patchAccount(session, ({ invites }) => ({
    invites: invites.filter((invite) => invite.id !== inviteId),
  }));
}

export async function acceptInvite(session: Session, inviteId: string): Promise<void> {
  await storeFollow(
    session,
    await callApi<Follow>(session, { method: 'POST', path: `/invites/${inviteId}/accept` }),
  );
  await removeInvite(session, inviteId);
}

export async function declineInvite(session: Session, inviteId: string): Promise<void> {
  await callApi(session, { method: 'DELETE', path: `/invites/${inviteId}` });
  await removeInvite(session, inviteId);
}
