import { includesRole } from '@prelude/domain/access/roles';
import type { Account, Follow } from '@prelude/domain/accounts/accountSchemas';
import { NetworkError } from '../../ports/apiClient';
import type { PersistentMap } from '../../stores/persistentMap';
import type { Snapshot } from '../../stores/storedValues';
import { readConsistently, recordConnectionLoss, sendSessionRequest } from '../api/callApi';
import { getErrorMessage } from '../errors';
import { getAccount, type Session } from '../session/session';
import {
  ANNOUNCEMENT_LIST,
  PUBLISHED_PROGRAM_LIST,
  reloadEarlierPages,
  WORKING_PROGRAM_LIST,
} from './earlierPages';
import { storeAccount } from './storeAccount';
import { adoptAccountView, refreshLastViewedProgram, updateWardView, uploadLastView } from './wardViews';

interface SnapshotRefresh<Body> {
  wardId: string;
  resource: string;
  store: PersistentMap<Snapshot<Body>>;
  /** Reloads the data that has no ETag of its own. It runs only if the snapshot changed. */
  refreshDependents?: () => Promise<void>;
}

async function refreshSnapshot<Body>(
  session: Session,
  { wardId, resource, store, refreshDependents }: SnapshotRefresh<Body>,
): Promise<void> {
  const { status, body, etag } = await readConsistently(session, () =>
    sendSessionRequest<Body>(session, {
      method: 'GET',
      path: `/wards/${wardId}/${resource}`,
      etag: store.get(wardId)?.etag,
    }),
  );
  if (status === 304) return;
  await store.set(wardId, { body, etag });
  try {
    await refreshDependents?.();
  } catch (error) {
    // With the ETag kept, the next refresh would get a 304 and leave the dependents stale.
    const snapshot = store.get(wardId);
    if (snapshot) await store.set(wardId, { ...snapshot, etag: null });
    throw error;
  }
}

async function refreshContent(session: Session, follow: Follow): Promise<void> {
  const { wardId } = follow;
  await adoptAccountView(session, follow);
  await refreshSnapshot(session, {
    wardId,
    resource: 'content',
    store: session.stores.content,
    async refreshDependents() {
      await refreshLastViewedProgram(session, wardId);
      await reloadEarlierPages(session, PUBLISHED_PROGRAM_LIST, wardId);
      await reloadEarlierPages(session, ANNOUNCEMENT_LIST, wardId);
    },
  });
  await updateWardView(session, wardId, { refreshedAt: Date.now() });
  await uploadLastView(session, wardId);
}

async function refreshLeaderData(session: Session, { wardId, role }: Follow): Promise<void> {
  if (role === 'member') return;
  await refreshSnapshot(session, {
    wardId,
    resource: 'workspace',
    store: session.stores.workspace,
    refreshDependents: () => reloadEarlierPages(session, WORKING_PROGRAM_LIST, wardId),
  });
  if (includesRole(role, 'editor'))
    await refreshSnapshot(session, { wardId, resource: 'usage', store: session.stores.usage });
}

/** Keyed by the stored object, so an account that was changed locally has no ETag. */
const etagByAccount = new WeakMap<Account, string | null>();

async function refreshAccount(session: Session): Promise<void> {
  const { status, body, etag } = await readConsistently(session, () =>
    sendSessionRequest<Account>(session, {
      method: 'GET',
      path: '/me',
      etag: etagByAccount.get(getAccount(session)),
    }),
  );
  const account = status === 304 ? getAccount(session) : body;
  etagByAccount.set(account, etag);
  // Stored even when unchanged: push registration and reminders retry on each account update.
  await storeAccount(session, account);
}

async function refreshEverything(session: Session): Promise<void> {
  await refreshAccount(session);
  const refreshes = getAccount(session).follows.flatMap((follow) => [
    refreshContent(session, follow),
    refreshLeaderData(session, follow),
  ]);
  // Every request must settle before the next refresh starts, or an older response could overwrite a newer one.
  await Promise.allSettled(refreshes);
  await Promise.all(refreshes);
}

/** Updates the cache of every followed ward. It never rejects: a failure goes to the status store. */
export function refreshCache(session: Session): Promise<void> {
  return session.runRefresh(async () => {
    try {
      await refreshEverything(session);
      session.stores.status.setState({ refreshError: null });
    } catch (error) {
      // A later request of this refresh may have cleared isOffline, although part of the cache is still stale.
      if (error instanceof NetworkError) recordConnectionLoss(session);
      session.stores.status.setState({
        refreshError: error instanceof NetworkError ? null : getErrorMessage(error),
      });
    }
  });
}
