import type { SaveRequest, WriteReply } from '@prelude/domain/writes/writeSchemas';
import type { StoredRecord } from '../../ports/recordRepositories';
import type { Caller } from '../context';
import { RefusalError } from '../refusalError';
import type { WardWriter } from '../wards/wardAccess';
import { markContentChanged, markWorkspaceChanged } from '../wards/wardVersions';
import type { RecordKind } from './recordKind';
import { toRecordReply } from './recordReplies';
import {
  findRecordWardId,
  runRecordSave,
  runRecordWrite,
  wasPressedBefore,
  type RecordWrite,
  type WriteTarget,
} from './recordWrites';

export function splitSaveRequest<Request extends SaveRequest<object>>(id: string, request: Request) {
  const { wardId, writeId, baseRevision, savedAgoMs, ...content } = request;
  return { target: { id, wardId, writeId, baseRevision, savedAgoMs }, content };
}

export function buildNextHeader({
  id,
  stored,
  membership,
  pressedAt,
}: RecordWrite<StoredRecord | undefined>): StoredRecord {
  return {
    id,
    wardId: membership.wardId,
    revision: (stored?.revision ?? 0) + 1,
    // Request latency skews pressedAt, so it can precede the save that it builds on.
    savedAt: stored && stored.savedAt > pressedAt ? stored.savedAt : pressedAt,
    savedBy: membership.userId,
  };
}

function markRecordChanged<Stored extends StoredRecord>(
  writer: WardWriter,
  kind: RecordKind<Stored>,
  record: Stored,
) {
  const markChanged = kind.isVisibleToMembers(record) ? markContentChanged : markWorkspaceChanged;
  return markChanged(writer.repositories, record.wardId);
}

export async function insertRecords<Stored extends StoredRecord>(
  { repositories, ward }: WardWriter,
  kind: RecordKind<Stored>,
  records: Stored[],
): Promise<void> {
  const repository = kind.getRepository(repositories);
  if (kind.capacity && (await repository.countByWard(ward.id)) + records.length > kind.capacity.limit) {
    throw new RefusalError(400, 'limit_reached', kind.capacity.message);
  }
  await repository.insertMany(records);
}

export async function storeRecord<Stored extends StoredRecord>(
  write: RecordWrite<Stored | undefined>,
  kind: RecordKind<Stored>,
  record: Stored,
): Promise<void> {
  if (write.stored) await kind.getRepository(write.repositories).update(record);
  else await insertRecords(write, kind, [record]);
  await markRecordChanged(write, kind, record);
}

/** Saves a record that has no status and no history: a person, missionary or template. */
export function savePlainRecord<Content extends object>(
  caller: Caller,
  kind: RecordKind<StoredRecord & Content>,
  { target, content }: { target: WriteTarget & { wardId: string }; content: Content },
) {
  return runRecordSave(caller, kind, target, async (write) => {
    const { stored, outcome } = write;
    if (stored && outcome === 'superseded') return { ...toRecordReply(stored), outcome };
    const record: StoredRecord & Content = { ...buildNextHeader(write), ...content };
    await storeRecord(write, kind, record);
    return { ...toRecordReply(record), outcome };
  });
}

export async function deleteRecord<Stored extends StoredRecord>(
  caller: Caller,
  kind: RecordKind<Stored>,
  target: WriteTarget,
): Promise<WriteReply> {
  const wardId = await findRecordWardId(caller, kind, target.id);
  return runRecordWrite(caller, kind, { ...target, wardId }, async (write) => {
    const { repositories, stored, outcome } = write;
    if (!stored) return { outcome };
    kind.assertEditable?.(stored, write.membership);
    if (outcome === 'superseded' || wasPressedBefore(write, kind.getStatusChangedAt?.(stored))) {
      return { outcome: 'superseded' as const };
    }

    await kind.getRepository(repositories).delete(stored.id);
    await repositories.tombstones.insert({ id: stored.id, wardId });
    // Deleting a program also deletes its published copy, so every deletion invalidates members' reads.
    await markContentChanged(repositories, wardId);
    return { outcome };
  });
}
