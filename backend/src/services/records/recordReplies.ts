import type { StoredRecord } from '../../ports/recordRepositories';

export const FORMER_MEMBER_NAME = 'Former member';

/** Replaces the `savedAt` and `savedBy` columns with the reply's `updatedAt`. */
export function toRecordReply<Stored extends StoredRecord>({
  savedAt,
  savedBy: _savedBy,
  ...fields
}: Stored) {
  return { ...fields, updatedAt: savedAt.toISOString() };
}

const nameCollator = new Intl.Collator('en');

export function toRepliesSortedByName<Stored extends StoredRecord & { name: string }>(records: Stored[]) {
  return records.toSorted((left, right) => nameCollator.compare(left.name, right.name)).map(toRecordReply);
}
