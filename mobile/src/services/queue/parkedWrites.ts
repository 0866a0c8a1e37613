import type { QueuedWrite } from '../../stores/queuedWrite';
import type { Session } from '../session/session';
import { synchronizeSession } from '../sync/synchronize';
import { listRecordWrites } from './enqueueWrites';

async function replaceRecordWrites(
  session: Session,
  recordId: string,
  replace: (write: QueuedWrite) => QueuedWrite | undefined,
): Promise<void> {
  await session.runQueueChange(() => {
    const changes = listRecordWrites(session, recordId).map(
      (write) => [write.writeId, replace(write)] as const,
    );
    return session.stores.queue.commit(Object.fromEntries(changes));
  });
  void synchronizeSession(session);
}

export function discardParkedWrites(session: Session, recordId: string): Promise<void> {
  return replaceRecordWrites(session, recordId, () => undefined);
}

export function retryParkedWrites(session: Session, recordId: string): Promise<void> {
  return replaceRecordWrites(session, recordId, (write) => ({ ...write, refusal: null }));
}

/** Keeps the edits to a record that someone deleted, by saving them under a new id. */
export function saveParkedWritesAsNew(session: Session, recordId: string): Promise<void> {
  const newSubject = { recordId: session.createId(), baseRevision: 0, refusal: null };
  return replaceRecordWrites(session, recordId, (write) =>
    write.action === 'save' ? { ...write, ...newSubject } : undefined,
  );
}
