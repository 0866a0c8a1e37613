import type { PersistentMap } from '../../stores/persistentMap';
import type { Snapshot } from '../../stores/storedValues';

/** Changes a cached snapshot, if there is one, and clears its ETag so that the next refresh replaces it. */
export async function patchSnapshot<Body>(
  store: PersistentMap<Snapshot<Body>>,
  wardId: string,
  computeChanges: (body: Body) => Partial<Body>,
): Promise<void> {
  const snapshot = store.get(wardId);
  if (snapshot)
    await store.set(wardId, { etag: null, body: { ...snapshot.body, ...computeChanges(snapshot.body) } });
}
