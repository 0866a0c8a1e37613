import type { BulletinSource } from '@prelude/domain/print/bulletin';
import type { ProgramContent } from '@prelude/domain/programs/programSchemas';
import { useStore } from 'zustand';
import { usePublishedPrograms, useWorkingPrograms } from '../../hooks/records/usePrograms';
import { useSession } from '../../hooks/useSession';

type PrintSource = Pick<BulletinSource, 'program' | 'isDraft'>;

/** The published copy of a program and, for an editor, the working copy with any unsaved changes. */
export function usePrintSources(programId: string): { published?: PrintSource; working?: PrintSource } {
  const published = usePublishedPrograms().programs.find(({ id }) => id === programId);
  const working = useWorkingPrograms().programs.find(({ id }) => id === programId);
  const unsavedContent = useStore(
    useSession().stores.drafts,
    (draftByKey) => draftByKey[programId]?.values as ProgramContent | undefined,
  );
  return {
    published: published && { program: published, isDraft: false },
    working: working && {
      program: unsavedContent ?? working,
      isDraft:
        working.status === 'draft' ||
        working.hasUnpublishedChanges ||
        Boolean(unsavedContent ?? working.pending),
    },
  };
}
