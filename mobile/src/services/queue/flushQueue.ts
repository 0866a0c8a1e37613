import type { WriteReply } from '@prelude/domain/writes/writeSchemas';
import type { MapChanges } from '../../stores/persistentMap';
import { sortQueue, type QueuedWrite } from '../../stores/queuedWrite';
import { callApi } from '../api/callApi';
import { ApiRefusal } from '../api/sendRequest';
import type { Session } from '../session/session';
import { cacheReply } from './cacheReply';
import { addCancelledPublishNotice, updateConflictNotices } from './conflictNotice';
import { listRecordWrites } from './enqueueWrites';
import { keepSupersededContent, rebaseDraft } from './recordDrafts';
import { buildWriteRequest } from './writeRequest';

/** The oldest write whose record is not parked. */
export function findSendableWrite({ stores }: Session): QueuedWrite | undefined {
  const writes = sortQueue(stores.queue.getState());
  const parkedRecordIds = new Set(writes.filter((write) => write.refusal).map((write) => write.recordId));
  return writes.find((write) => !parkedRecordIds.has(write.recordId));
}

function listLaterWrites(session: Session, write: QueuedWrite): QueuedWrite[] {
  return listRecordWrites(session, write.recordId).filter(({ sequence }) => sequence > write.sequence);
}

/** `write` is removed last. After a kill at any earlier step it is sent again, and gets the same reply. */
async function acknowledgeWrite(
  session: Session,
  write: QueuedWrite,
  { outcome, ...record }: WriteReply<{ revision?: number }>,
) {
  const { stores } = session;
  const isSuperseded = outcome === 'superseded';
  const savedRevision = write.action === 'save' && !isSuperseded ? record.revision : undefined;
  session.acknowledgedWriteCount += 1;
  if (savedRevision !== undefined) {
    session.savedRevisions.set(write.recordId, savedRevision);
    await rebaseDraft(stores, write, savedRevision);
  }
  if (!(isSuperseded && write.action === 'delete')) await cacheReply(stores, write, record);

  const laterWrites = listLaterWrites(session, write);
  const isKeptAsDraft = isSuperseded && (await keepSupersededContent(stores, write, laterWrites));
  const cancelledPublish = isSuperseded && laterWrites[0]?.action === 'publish' ? laterWrites[0] : undefined;
  await updateConflictNotices(stores, write, {
    outcome,
    isKeptAsDraft,
    wasPublishCancelled: cancelledPublish !== undefined,
  });

  const changes: MapChanges<QueuedWrite> = {};
  for (const laterWrite of laterWrites) {
    changes[laterWrite.writeId] =
      laterWrite === cancelledPublish
        ? undefined
        : { ...laterWrite, baseRevision: savedRevision ?? laterWrite.baseRevision };
  }
  await stores.queue.commit(changes);
  await stores.queue.commit({ [write.writeId]: undefined });
}

function isPermanentRefusal(error: unknown): error is ApiRefusal {
  return error instanceof ApiRefusal && ![401, 408, 429].includes(error.status) && error.status < 500;
}

/** Parks `write`, or drops it if there is nothing for the user to fix. */
async function handleRefusal(
  session: Session,
  write: QueuedWrite,
  { code, message }: ApiRefusal,
): Promise<void> {
  const { queue } = session.stores;
  // Unfollowing the ward discards a write even while its request is in flight.
  if (!queue.get(write.writeId)) return;
  const isAlreadyAbsent = write.action === 'delete' && code === 'not_found';
  // Parking this Publish would block the later save, and no retry of it can succeed.
  const isObsoletePublish =
    write.action === 'publish' &&
    code === 'revision_changed' &&
    listLaterWrites(session, write).some(({ action }) => action === 'save');
  if (isObsoletePublish) await addCancelledPublishNotice(session.stores, write);
  await queue.commit({
    [write.writeId]:
      isAlreadyAbsent || isObsoletePublish ? undefined : { ...write, refusal: { code, message } },
  });
}

async function sendWrite(session: Session, write: QueuedWrite): Promise<void> {
  try {
    const reply = await callApi<WriteReply<object>>(session, buildWriteRequest(write, Date.now()));
    await session.runQueueChange(() => acknowledgeWrite(session, write, reply));
  } catch (error) {
    if (!isPermanentRefusal(error)) throw error;
    await session.runQueueChange(() => handleRefusal(session, write, error));
  }
}

/** Sends writes in order until the queue is empty or one has to be retried. It never rejects. */
export function flushQueue(session: Session): Promise<void> {
  return session.runFlush(async () => {
    try {
      for (let write = findSendableWrite(session); write; write = findSendableWrite(session)) {
        await sendWrite(session, write);
      }
    } catch {
      // No answer, a 401, a 429 or a 5xx: the write stays queued for the next flush.
    }
  });
}
