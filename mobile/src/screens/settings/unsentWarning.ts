import { formatCount } from '@prelude/domain/text/wording';
import type { Session } from '../../services/session/session';

/** A sentence about the queued writes and unsaved drafts that would be erased; empty if there are none. */
export function describeUnsentWork({ stores }: Session, wardId?: string): string {
  const entries = [
    ...Object.values(stores.queue.getState()).map((write) => ({ key: write.recordId, wardId: write.wardId })),
    ...Object.entries(stores.drafts.getState()).map(([key, draft]) => ({ key, wardId: draft.wardId })),
  ];
  const keys = new Set(
    entries.filter((entry) => wardId === undefined || entry.wardId === wardId).map(({ key }) => key),
  );
  return keys.size === 0 ? '' : `You will lose ${formatCount(keys.size, 'unsent change')}.`;
}
