import type { Session } from '../session/session';
import { listRecordWrites } from './enqueueWrites';
import { flushQueue } from './flushQueue';

/** How long a screen waits for the server before it says "Waiting to send". */
const ACKNOWLEDGEMENT_TIMEOUT_MS = 2000;

export type DeliveryResult = 'sent' | 'waiting' | 'refused' | 'conflicted';

function waitWithTimeout(promise: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    void promise.then(resolve).finally(() => clearTimeout(timer));
  });
}

/** Reports how far the queued writes of `recordId` get within a short wait. */
export async function awaitDelivery(session: Session, recordId: string): Promise<DeliveryResult> {
  const { notices, status } = session.stores;
  const previousNotice = notices.get(recordId);
  if (!status.getState().isOffline) await waitWithTimeout(flushQueue(session), ACKNOWLEDGEMENT_TIMEOUT_MS);

  const remainingWrites = listRecordWrites(session, recordId);
  if (remainingWrites.some((write) => write.refusal)) return 'refused';
  if (remainingWrites.length > 0) return 'waiting';
  const notice = notices.get(recordId);
  return notice && notice !== previousNotice ? 'conflicted' : 'sent';
}
