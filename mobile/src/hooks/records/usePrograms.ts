import type { WorkingProgram } from '@prelude/domain/programs/programSchemas';
import { compareByDate } from '@prelude/domain/time/calendarDate';
import { useMemo } from 'react';
import { PUBLISHED_PROGRAM_LIST, WORKING_PROGRAM_LIST } from '../../services/sync/earlierPages';
import { useSession } from '../useSession';
import { useWardEntry } from '../useWard';
import { useEarlierPages } from './useEarlierPages';
import { useLocalRecords } from './useLocalRecords';

const NEW_PROGRAM_FIELDS: Partial<WorkingProgram> = {
  status: 'draft',
  updatedBy: null,
  publishedRevision: null,
  publishedDate: null,
  hasUnpublishedChanges: false,
};

/** What members read, sorted by date. */
export function usePublishedPrograms() {
  const { stores } = useSession();
  const content = useWardEntry(stores.content)?.body;
  const lastViewedProgram = useWardEntry(stores.wardViews)?.lastViewedProgram;
  const { entries, paging } = useEarlierPages(PUBLISHED_PROGRAM_LIST, content?.hasEarlierPrograms);

  const programs = useMemo(() => {
    const candidates = [
      ...(lastViewedProgram ? [lastViewedProgram] : []),
      ...(entries ?? []),
      ...(content?.programs ?? []),
    ];
    return [...new Map(candidates.map((program) => [program.id, program])).values()].sort(compareByDate);
  }, [content, entries, lastViewedProgram]);
  const oldestLoadedProgram = entries?.at(-1) ?? content?.programs[0];
  return {
    programs,
    paging,
    /** The first of `programs` is an old last viewed one, and the pages that follow it are not loaded yet. */
    hasGapAfterFirst: paging.hasMore && programs[0]?.id !== oldestLoadedProgram?.id,
  };
}

/** What editors edit, sorted by date. */
export function useWorkingPrograms() {
  const workspace = useWardEntry(useSession().stores.workspace)?.body;
  const { entries, paging } = useEarlierPages(WORKING_PROGRAM_LIST, workspace?.hasEarlierPrograms);
  const serverPrograms = useMemo(
    () => [...(entries ?? []), ...(workspace?.programs ?? [])],
    [entries, workspace],
  );
  const localPrograms = useLocalRecords('program', serverPrograms, NEW_PROGRAM_FIELDS);
  const programs = useMemo(() => [...localPrograms].sort(compareByDate), [localPrograms]);
  return { programs, paging };
}
