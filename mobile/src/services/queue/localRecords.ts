import type { RecordHeader } from '@prelude/domain/writes/writeSchemas';
import { isStatusChange, type QueuedWrite } from '../../stores/queuedWrite';

export type PendingState = 'waiting' | 'refused';

/** A record as this device sees it: the server's copy with the queued writes applied. */
export type Local<Entry> = Entry & { pending?: PendingState };

/**
 * Applies `writes`, which must be of one ward and of the kind of `Entry`, to `records`.
 * A queued status change only sets `pending`: nothing reads "Published" before the server says so.
 * `serverFields` are the fields, other than content and header, that a record starts with.
 */
export function applyQueuedWrites<Entry extends RecordHeader>(
  records: readonly Entry[],
  writes: readonly QueuedWrite[],
  serverFields: Partial<Entry> = {},
): Local<Entry>[] {
  const recordById = new Map<string, Local<Entry>>(records.map((record) => [record.id, record]));
  const refusedIds = new Set(writes.filter((write) => write.refusal).map((write) => write.recordId));

  function mergeRecord(id: string, fields: object): void {
    recordById.set(id, { ...serverFields, ...recordById.get(id), ...fields, id } as Local<Entry>);
  }

  for (const write of writes) {
    const { recordId, wardId, baseRevision } = write;
    const pending: PendingState = refusedIds.has(recordId) ? 'refused' : 'waiting';
    const header = {
      wardId,
      revision: baseRevision,
      updatedAt: new Date(write.savedAt).toISOString(),
      pending,
    };

    if (write.action === 'save') mergeRecord(recordId, { ...write.content, ...header });
    else if (write.action === 'import')
      write.content.people.forEach((person) => mergeRecord(person.id, { ...person, ...header, revision: 1 }));
    else if (write.action === 'delete' && pending === 'waiting') recordById.delete(recordId);
    else if (recordById.has(recordId)) mergeRecord(recordId, { pending });
  }
  return [...recordById.values()];
}

/** The record as its queued Publish will publish it, without later saves. Undefined if no Publish is waiting. */
export function findQueuedPublication<Entry extends RecordHeader>(
  records: readonly Entry[],
  writes: readonly QueuedWrite[],
  recordId: string,
): Entry | undefined {
  const recordWrites = writes.filter((write) => write.recordId === recordId);
  const statusChange = recordWrites.filter(isStatusChange).at(-1);
  if (statusChange?.action !== 'publish' || recordWrites.some((write) => write.refusal)) return undefined;
  const earlierWrites = recordWrites.filter(({ sequence }) => sequence < statusChange.sequence);
  return applyQueuedWrites(records, earlierWrites).find(({ id }) => id === recordId);
}
