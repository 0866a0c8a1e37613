import type { SessionGrant, VerifyRequest } from '@prelude/domain/accounts/accountSchemas';
import { eraseAccountEntries, loadAccountStores } from '../../stores/accountStores';
import { ApiRefusal, sendRequest } from '../api/sendRequest';
import type { AppServices } from '../appServices';
import { storeAccount } from '../sync/storeAccount';
import { discardCredentials, revokeDiscardedTokens, updateCredentials } from './credentials';
import { createSession, getAccount, type Session } from './session';

/**
 * After a 401 the stores stay on disk, so the queue resumes when the same account signs in again.
 * A 401 that follows an unconfirmed deletion confirms it, and erases the device instead.
 */
async function expireSession(services: AppServices, session: Session): Promise<void> {
  if (services.state.getState().session !== session) return;
  if (getAccount(session).isDeletionUnconfirmed) return signOut(services, session);
  services.state.setState({ session: null, expiredEmail: getAccount(session).email });
  await session.stores.close();
  await updateCredentials(services, ({ token }) => (token === session.token ? { token: null } : {}));
  await services.adapters.reminders.replaceSchedule([]);
}

async function openSession(services: AppServices, userId: string, token: string): Promise<Session> {
  const { api, storage, createId } = services.adapters;
  const stores = await loadAccountStores(storage, userId);
  const session: Session = createSession({
    api,
    createId,
    userId,
    token,
    stores,
    onExpired: () => expireSession(services, session),
  });
  return session;
}

/** Reads the device only; no request is sent before the saved program is on screen. */
export async function restoreSession(services: AppServices): Promise<void> {
  const { userId, token } = await services.adapters.credentials.read();
  if (!userId) return;
  const session = await openSession(services, userId, token ?? '');
  const account = session.stores.account.get(userId);
  // iOS keeps the keychain through a reinstall, which removes everything else.
  if (!account) await discardCredentials(services);
  else services.state.setState(token ? { session } : { expiredEmail: account.email });
}

export async function startSession(services: AppServices, { token, user }: SessionGrant): Promise<void> {
  const { credentials, storage } = services.adapters;
  const { userId: previousUserId } = await credentials.read();
  if (previousUserId && previousUserId !== user.id)
    await eraseAccountEntries(storage, previousUserId, 'cacheOnly');

  const session = await openSession(services, user.id, token);
  await storeAccount(session, user);
  await updateCredentials(services, () => ({ userId: user.id, token }));
  services.state.setState({ session, expiredEmail: null });
}

export async function requestSignInCode({ adapters }: AppServices, email: string): Promise<void> {
  await sendRequest(adapters.api, { method: 'POST', path: '/auth/sign-in', body: { email } });
}

export async function verifySignInCode(services: AppServices, request: VerifyRequest): Promise<void> {
  const response = await sendRequest<SessionGrant>(services.adapters.api, {
    method: 'POST',
    path: '/auth/verify',
    body: request,
  });
  await startSession(services, response.body);
}

/** Works offline: the device is erased at once, and the server is told when it can be reached. */
export async function signOut(services: AppServices, session: Session): Promise<void> {
  const { push, reminders, sharing, storage } = services.adapters;
  // A failure is harmless: revoking the token also deletes the registration.
  push?.unregister(services.preferences.getState().deviceId).catch(() => undefined);
  await session.stores.close();
  await eraseAccountEntries(storage, session.userId, 'all');
  await discardCredentials(services);
  services.state.setState({ session: null, expiredEmail: null });
  await reminders.replaceSchedule([]);
  void revokeDiscardedTokens(services);
  sharing.deleteTemporaryFiles?.();
}

function setDeletionUnconfirmed(session: Session, isDeletionUnconfirmed: boolean): Promise<void> {
  return session.stores.account.set(session.userId, { ...getAccount(session), isDeletionUnconfirmed });
}

export async function deleteAccount(services: AppServices, session: Session): Promise<void> {
  const isRetry = getAccount(session).isDeletionUnconfirmed ?? false;
  await setDeletionUnconfirmed(session, true);
  try {
    // Not callApi: a 401 to a first attempt deleted nothing, so the flag is cleared before the session expires.
    await sendRequest(session.api, { method: 'DELETE', path: '/me', token: session.token });
  } catch (error) {
    const isRefused = error instanceof ApiRefusal && error.status < 500;
    await setDeletionUnconfirmed(session, isRetry || !isRefused);
    if (isRefused && error.status === 401) await session.onExpired();
    throw error;
  }
  await signOut(services, session);
}
