import type {
  ProgramContent,
  ProgramDetails,
  RequestItems,
  WorkingProgram,
} from '@prelude/domain/programs/programSchemas';
import { formatDate } from '@prelude/domain/time/dateLabels';
import type { SaveRequest, WriteReply } from '@prelude/domain/writes/writeSchemas';
import type { StoredProgram } from '../../ports/recordRepositories';
import type { Caller } from '../context';
import { buildNextHeader, splitSaveRequest, storeRecord } from '../records/recordStorage';
import { runRecordSave, type RecordWrite } from '../records/recordWrites';
import { RefusalError } from '../refusalError';
import { normalizeItems, resolvePeople } from './programItems';
import { PROGRAM_KIND } from './programKind';
import { loadWorkingProgram } from './programReads';

type ProgramWrite = RecordWrite<StoredProgram | undefined>;

/** A program reserves both its working and its published date. */
async function assertDateAvailable({ repositories, ward, id }: ProgramWrite, date: string): Promise<void> {
  const [program] = await repositories.programs.listByDate(ward.id, { from: date, limit: 1 });
  const [publication] = await repositories.publications.listByDate(ward.id, { from: date, limit: 1 });
  if (
    (program?.date === date && program.id !== id) ||
    (publication?.date === date && publication.programId !== id)
  ) {
    throw new RefusalError(
      409,
      'date_taken',
      `There is already a program for ${formatDate(date, 'monthDayYear')}.`,
    );
  }
}

/** Appends `content` to the history and, unless the write is superseded, makes it the working copy. */
export async function storeRevision(write: ProgramWrite, content: ProgramContent): Promise<StoredProgram> {
  const { repositories, membership, id, stored, pressedAt } = write;
  // A superseded save takes a number too, so the history can be ahead of stored.revision.
  const [newestRevision] = await repositories.revisions.list(id, { limit: 1 });
  const revision = (newestRevision?.revision ?? 0) + 1;
  const historyEntry = { programId: id, revision, content, savedAt: pressedAt, savedBy: membership.userId };

  if (stored && write.outcome === 'superseded') {
    await repositories.revisions.insert({ ...historyEntry, superseded: true });
    return stored;
  }

  if (content.date !== stored?.date) await assertDateAvailable(write, content.date);
  const statusChangedAt = stored?.statusChangedAt ?? null;
  const program = { ...buildNextHeader(write), revision, date: content.date, content, statusChangedAt };
  await storeRecord(write, PROGRAM_KIND, program);
  await repositories.revisions.insert({ ...historyEntry, superseded: false });
  return program;
}

export function saveProgram(
  caller: Caller,
  id: string,
  request: SaveRequest<ProgramDetails & { items: RequestItems }>,
): Promise<WriteReply<WorkingProgram>> {
  const { target, content } = splitSaveRequest(id, request);
  return runRecordSave(caller, PROGRAM_KIND, target, async (write) => {
    const items = await resolvePeople(write, normalizeItems(content.items));
    const program = await storeRevision(write, { ...content, items });
    return { ...(await loadWorkingProgram(write.repositories, program)), outcome: write.outcome };
  });
}
