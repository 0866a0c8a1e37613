import { resolveWriteOutcome, type WriteOutcome } from '@prelude/domain/writes/latestSave';
import type { WriteMetadata } from '@prelude/domain/writes/writeSchemas';
import type { StoredRecord } from '../../ports/recordRepositories';
import type { Caller } from '../context';
import { addDuration, subtractDuration } from '../durations';
import { RefusalError } from '../refusalError';
import { createForbiddenError, runWardTransaction, type WardWriter } from '../wards/wardAccess';
import { runIdempotently } from './idempotency';
import type { RecordKind } from './recordKind';

/** One queued write, resolved against the stored record by the latest-save rule. */
export interface RecordWrite<Current> extends WardWriter {
  id: string;
  stored: Current;
  /** When the user pressed the button, on the server's clock. */
  pressedAt: Date;
  outcome: WriteOutcome;
}

export type WriteTarget = WriteMetadata & { id: string };

/** `pressedAt` is late by the request's latency, which the app's 10 s timeout bounds. */
const LATENCY_TOLERANCE_MS = 10_000;

/** Orders a write against a status change, which has no revision of its own to compare. */
export function wasPressedBefore(
  { pressedAt }: RecordWrite<unknown>,
  statusChangedAt: Date | null | undefined,
): boolean {
  return !!statusChangedAt && addDuration(pressedAt, LATENCY_TOLERANCE_MS) < statusChangedAt;
}

function createDeletedError(noun: string): RefusalError {
  return new RefusalError(409, 'deleted', `This ${noun} was deleted.`);
}

/** Resolves the ward from the record or its tombstone, for routes whose body has no `wardId`. */
export async function findRecordWardId<Stored extends StoredRecord>(
  { database: { repositories } }: Caller,
  kind: RecordKind<Stored>,
  id: string,
): Promise<string> {
  const [record] = await kind.getRepository(repositories).findMany([id]);
  if (record) return record.wardId;
  const [tombstone] = await repositories.tombstones.findMany([id]);
  if (tombstone) return tombstone.wardId;
  throw new RefusalError(404, 'not_found', `This ${kind.noun} doesn’t exist.`);
}

export function runRecordWrite<Stored extends StoredRecord, Reply extends object>(
  caller: Caller,
  kind: RecordKind<Stored>,
  { id, wardId, writeId, baseRevision, savedAgoMs = 0 }: WriteTarget & { wardId: string },
  callback: (write: RecordWrite<Stored | undefined>) => Promise<Reply>,
): Promise<Reply> {
  return runWardTransaction(caller, { wardId, minimumRole: kind.minimumRole }, (writer) =>
    runIdempotently(writer, writeId, async () => {
      const [stored] = await kind.getRepository(writer.repositories).findMany([id]);
      if (stored && stored.wardId !== wardId) throw createForbiddenError(kind.minimumRole);
      const pressedAt = subtractDuration(writer.now, savedAgoMs);
      const outcome = resolveWriteOutcome(stored, {
        baseRevision,
        savedAt: pressedAt,
        savedBy: caller.userId,
      });
      return callback({ ...writer, id, stored, pressedAt, outcome });
    }),
  );
}

/** For a create-or-replace: `stored` is undefined only if the id has never been used. */
export function runRecordSave<Stored extends StoredRecord, Reply extends object>(
  caller: Caller,
  kind: RecordKind<Stored>,
  target: WriteTarget & { wardId: string },
  callback: (write: RecordWrite<Stored | undefined>) => Promise<Reply>,
): Promise<Reply> {
  return runRecordWrite(caller, kind, target, async (write) => {
    if (write.stored) {
      kind.assertEditable?.(write.stored, write.membership);
    } else {
      const [tombstone] = await write.repositories.tombstones.findMany([target.id]);
      if (tombstone) throw createDeletedError(kind.noun);
    }
    return callback(write);
  });
}

/** For a status change of a record that must exist. */
export async function runStatusChange<Stored extends StoredRecord, Reply extends object>(
  caller: Caller,
  kind: RecordKind<Stored>,
  target: WriteTarget,
  callback: (write: RecordWrite<Stored>) => Promise<Reply>,
): Promise<Reply> {
  const wardId = await findRecordWardId(caller, kind, target.id);
  return runRecordWrite(caller, kind, { ...target, wardId }, ({ stored, ...write }) => {
    if (!stored) throw createDeletedError(kind.noun);
    return callback({ ...write, stored });
  });
}

export function assertRevisionUnchanged(stored: StoredRecord, seenRevision: number | undefined): void {
  if (seenRevision !== undefined && seenRevision !== stored.revision) {
    throw new RefusalError(
      409,
      'revision_changed',
      'Updated by another editor. Read it again before you publish.',
    );
  }
}
