import { EMPTY_PROGRAM_MESSAGE, toPublicContent } from '@prelude/domain/programs/programContent';
import type { WorkingProgram } from '@prelude/domain/programs/programSchemas';
import type { PublishRequest, WriteMetadata, WriteReply } from '@prelude/domain/writes/writeSchemas';
import type { StoredProgram } from '../../ports/recordRepositories';
import type { Caller } from '../context';
import {
  assertRevisionUnchanged,
  runStatusChange,
  wasPressedBefore,
  type RecordWrite,
} from '../records/recordWrites';
import { RefusalError } from '../refusalError';
import { markContentChanged } from '../wards/wardVersions';
import { PROGRAM_KIND } from './programKind';
import { loadWorkingProgram } from './programReads';

/** Runs `changePublication` unless a save, Publish or Unpublish was pressed after this write. */
async function applyIfLatest(
  write: RecordWrite<StoredProgram>,
  changePublication: () => Promise<void>,
): Promise<WriteReply<WorkingProgram>> {
  const { repositories, stored, pressedAt, outcome } = write;
  if (outcome === 'superseded' || wasPressedBefore(write, stored.statusChangedAt)) {
    return { ...(await loadWorkingProgram(repositories, stored)), outcome: 'superseded' };
  }
  await changePublication();
  await repositories.programs.update({ ...stored, statusChangedAt: pressedAt });
  await markContentChanged(repositories, stored.wardId);
  return { ...(await loadWorkingProgram(repositories, stored)), outcome: 'applied' };
}

export function publishProgram(
  caller: Caller,
  id: string,
  request: PublishRequest,
): Promise<WriteReply<WorkingProgram>> {
  const target = { ...request, id, baseRevision: request.revision ?? request.baseRevision };
  return runStatusChange(caller, PROGRAM_KIND, target, (write) => {
    const { wardId, date, revision, content } = write.stored;
    assertRevisionUnchanged(write.stored, target.baseRevision);
    if (content.items.length === 0) throw new RefusalError(409, 'no_items', EMPTY_PROGRAM_MESSAGE);

    const publication = {
      programId: id,
      wardId,
      date,
      revision,
      content: toPublicContent(content),
      publishedAt: write.now,
    };
    return applyIfLatest(write, () => write.repositories.publications.upsert(publication));
  });
}

export function unpublishProgram(
  caller: Caller,
  id: string,
  request: WriteMetadata,
): Promise<WriteReply<WorkingProgram>> {
  return runStatusChange(caller, PROGRAM_KIND, { ...request, id }, async (write) => {
    // A null statusChangedAt marks a never-published program, which account deletion relies on.
    if (write.stored.statusChangedAt === null) {
      return { ...(await loadWorkingProgram(write.repositories, write.stored)), outcome: 'applied' as const };
    }
    return applyIfLatest(write, () => write.repositories.publications.delete(id));
  });
}
