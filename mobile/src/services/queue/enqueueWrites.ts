import type { MapChanges } from '../../stores/persistentMap';
import { sortQueue, type QueuedWrite, type WriteCommand, type WriteSubject } from '../../stores/queuedWrite';
import { DisplayableError } from '../errors';
import type { Session } from '../session/session';

export function listRecordWrites({ stores }: Session, recordId: string): QueuedWrite[] {
  return sortQueue(stores.queue.getState()).filter((write) => write.recordId === recordId);
}

/**
 * A new command unparks its record. A save or delete replaces all the parked writes;
 * a status change replaces parked status changes, and retries the parked saves that it depends on.
 */
function unparkWrites(recordWrites: QueuedWrite[], commands: WriteCommand[]): MapChanges<QueuedWrite> {
  if (!recordWrites.some((write) => write.refusal)) return {};
  const replacesContent = commands.some(({ action }) => action === 'save' || action === 'delete');
  const isRetried = (write: QueuedWrite) => write.action === 'save' && !replacesContent;
  return Object.fromEntries(
    recordWrites.map((write) => [write.writeId, isRetried(write) ? { ...write, refusal: null } : undefined]),
  );
}

/** Resolves once all of `commands` are on disk. */
export function enqueueWrites(
  session: Session,
  subject: WriteSubject,
  commands: WriteCommand[],
): Promise<void> {
  const savedAt = Date.now();
  return session.runQueueChange(async () => {
    const { queue } = session.stores;
    const lastSequence = sortQueue(queue.getState()).at(-1)?.sequence ?? 0;
    // Starting from the clock also orders the writes of two browser tabs that share the storage.
    const firstSequence = Math.max(lastSequence + 1, savedAt);
    const writes = commands.map((command, index) => ({
      ...command,
      ...subject,
      // The form may have been opened before this device's previous save was acknowledged.
      baseRevision: Math.max(subject.baseRevision, session.savedRevisions.get(subject.recordId) ?? 0),
      writeId: session.createId(),
      sequence: firstSequence + index,
      savedAt,
      refusal: null,
    }));

    const additions = Object.fromEntries(writes.map((write) => [write.writeId, write]));
    await queue
      .commit({ ...additions, ...unparkWrites(listRecordWrites(session, subject.recordId), commands) })
      .catch((cause: unknown) => {
        throw new DisplayableError(
          'This couldn’t be saved on this device. Free some storage, then try again.',
          { cause },
        );
      });
  });
}
