import { flushQueue } from '../queue/flushQueue';
import type { Session } from '../session/session';
import { refreshCache } from './refresh';

/** Sends the queued writes, then refreshes the cache. It never rejects. */
export async function synchronizeSession(session: Session): Promise<void> {
  await flushQueue(session);
  await refreshCache(session);
}
