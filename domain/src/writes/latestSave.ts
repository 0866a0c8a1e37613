/**
 * - applied: no other editor changed the record since `baseRevision`.
 * - overwrote: another editor did, but this save is the later one and replaces theirs.
 * - superseded: a later save is already stored and stays.
 */
export const WRITE_OUTCOMES = ['applied', 'overwrote', 'superseded'] as const;
export type WriteOutcome = (typeof WRITE_OUTCOMES)[number];

interface StoredSave {
  revision: number;
  savedAt: Date;
  savedBy: string | null;
}

interface IncomingSave {
  baseRevision: number | undefined;
  savedAt: Date;
  savedBy: string;
}

export function resolveWriteOutcome(stored: StoredSave | undefined, incoming: IncomingSave): WriteOutcome {
  if (!stored || incoming.baseRevision === stored.revision) return 'applied';
  if (incoming.savedAt < stored.savedAt) return 'superseded';
  if (incoming.baseRevision === undefined || incoming.savedBy === stored.savedBy) return 'applied';
  return 'overwrote';
}
