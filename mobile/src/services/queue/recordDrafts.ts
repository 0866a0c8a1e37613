import type { RecordHeader } from '@prelude/domain/writes/writeSchemas';
import type { AccountStores } from '../../stores/accountStores';
import { replacesContent, type QueuedWrite } from '../../stores/queuedWrite';
import type { Draft } from '../../stores/storedValues';
import type { Session } from '../session/session';

/** Whether `record` has been saved on another device since `draft` was started. */
export function isDraftOutdated(
  { savedRevisions }: Session,
  draft: Draft,
  record: Pick<RecordHeader, 'id' | 'revision'>,
): boolean {
  return Math.max(draft.baseRevision, savedRevisions.get(record.id) ?? 0) < record.revision;
}

/** A draft that was started while `save` was queued already includes it, so it is based on `savedRevision`. */
export async function rebaseDraft(
  { drafts }: AccountStores,
  save: QueuedWrite,
  savedRevision: number,
): Promise<void> {
  const draft = drafts.get(save.recordId);
  if (draft?.baseRevision === save.baseRevision)
    await drafts.set(save.recordId, { ...draft, baseRevision: savedRevision });
}

/**
 * Stores the content of the superseded `write` as its record's draft, and returns whether a draft now holds it.
 * A program needs none, because the server keeps the content in its history.
 */
export async function keepSupersededContent(
  { drafts }: AccountStores,
  write: QueuedWrite,
  laterWrites: readonly QueuedWrite[],
): Promise<boolean> {
  if (write.action !== 'save' || write.kind === 'program' || laterWrites.some(replacesContent)) return false;
  const { recordId, wardId, kind, baseRevision, content } = write;
  // An existing draft was started from `content`, and is newer.
  if (!drafts.get(recordId)) await drafts.set(recordId, { wardId, kind, baseRevision, values: content });
  return true;
}
