import type { MapChanges } from '../../stores/persistentMap';
import {
  isStatusChange,
  replacesContent,
  sortQueue,
  type QueuedWrite,
  type WriteCommand,
  type WriteSubject,
} from '../../stores/queuedWrite';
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
  const isRetried = (write: QueuedWrite) => write.action === 'save' && !commands.some(replacesContent);
  return Object.fromEntries(
    recordWrites.map((write) => [write.writeId, isRetried(write) ? { ...write, refusal: null } : undefined]),
  );
}

/** A delete cancels its record's unsent status changes: a Publish would notify members of a removed record. */
function cancelStatusChanges(recordWrites: QueuedWrite[], commands: WriteCommand[]): MapChanges<QueuedWrite> {
  if (!commands.some(({ action }) => action === 'delete')) return {};
  return Object.fromEntries(recordWrites.filter(isStatusChange).map(({ writeId }) => [writeId, undefined]));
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
    const recordWrites = listRecordWrites(session, subject.recordId);
    await queue
      .commit({
        ...additions,
        ...unparkWrites(recordWrites, commands),
        ...cancelStatusChanges(recordWrites, commands),
      })
      .catch((cause: unknown) => {
        throw new DisplayableError(
          'This couldn’t be saved on this device. Free some storage, then try again.',
          { cause },
        );
      });
  });
}
