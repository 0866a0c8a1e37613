import type { StoredSession } from '../../ports/accountRepositories';
import type { Caller, ServiceContext } from '../context';
import { DAY_MS, HOUR_MS } from '../durations';
import { RefusalError } from '../refusalError';

export const SESSION_LIFETIME_MS = 90 * DAY_MS;
/** `lastUsedAt` is written at most this often, so that most reads cost no write. */
const RENEWAL_INTERVAL_MS = HOUR_MS;

export function createSignInRequiredError(): RefusalError {
  return new RefusalError(401, 'sign_in_required', 'Please sign in again.');
}

/** Throws a 401 if `session` has expired; otherwise extends it. */
export async function renewSession(context: ServiceContext, session: StoredSession): Promise<void> {
  const now = context.getNow();
  const idleMs = now.getTime() - session.lastUsedAt.getTime();
  if (idleMs > SESSION_LIFETIME_MS) throw createSignInRequiredError();
  if (idleMs > RENEWAL_INTERVAL_MS) {
    await context.database.runTransaction(({ sessions }) => sessions.setLastUsedAt(session.tokenHash, now));
  }
}

export async function resolveCaller(context: ServiceContext, tokenHash: string): Promise<Caller> {
  const session = await context.database.repositories.sessions.find(tokenHash);
  if (!session) throw createSignInRequiredError();
  await renewSession(context, session);
  return { ...context, userId: session.userId, tokenHash };
}

export function revokeSession(caller: Caller): Promise<void> {
  return caller.database.runTransaction(({ sessions }) => sessions.delete(caller.tokenHash));
}
