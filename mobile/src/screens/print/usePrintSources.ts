import type { BulletinSource } from '@prelude/domain/print/bulletin';
import type { ProgramContent } from '@prelude/domain/programs/programSchemas';
import { useStore } from 'zustand';
import { usePublishedPrograms, useWorkingPrograms } from '../../hooks/records/usePrograms';
import { useQueuedWrites, useSession } from '../../hooks/useSession';
import { useWard, useWardEntry } from '../../hooks/useWard';
import { findQueuedPublication } from '../../services/queue/localRecords';
import { isDraftOutdated } from '../../services/queue/recordDrafts';

type PrintSource = Pick<BulletinSource, 'program' | 'isDraft'>;

/** What members read or, for an editor whose Publish is waiting to send, what they are about to read. */
function usePublishedSource(programId: string): PrintSource | undefined {
  const { isEditor } = useWard();
  const published = usePublishedPrograms().programs.find(({ id }) => id === programId);
  const serverPrograms = useWardEntry(useSession().stores.workspace)?.body.programs ?? [];
  const writes = useQueuedWrites();
  const queued = isEditor ? findQueuedPublication(serverPrograms, writes, programId) : undefined;
  const program = queued ?? published;
  return program && { program, isDraft: false };
}

/** An editor's working copy, with any unsaved changes that no newer revision has outdated. */
function useWorkingSource(programId: string): PrintSource | undefined {
  const session = useSession();
  const working = useWorkingPrograms().programs.find(({ id }) => id === programId);
  const draft = useStore(session.stores.drafts, (draftByKey) => draftByKey[programId]);
  if (!working) return undefined;
  if (draft && !isDraftOutdated(session, draft, working))
    return { program: draft.values as ProgramContent, isDraft: true };
  return {
    program: working,
    isDraft: working.status === 'draft' || working.hasUnpublishedChanges || working.pending !== undefined,
  };
}

export function usePrintSources(programId: string) {
  return { published: usePublishedSource(programId), working: useWorkingSource(programId) };
}
