import { findCurrentProgram, selectLaunchProgram } from '@prelude/domain/programs/currentProgram';
import type { Program } from '@prelude/domain/programs/programSchemas';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { usePublishedPrograms } from '../../hooks/records/usePrograms';
import { useSession } from '../../hooks/useSession';
import { useWard, useWardEntry } from '../../hooks/useWard';
import { clearProgramView, recordProgramView, uploadLastView } from '../../services/sync/wardViews';

/** Earlier history is requested while this many programs are still left to swipe back through. */
const PREFETCH_MARGIN = 1;
/** Debounces the upload of the last view, so that swiping through many weeks sends one request. */
const UPLOAD_DELAY_MS = 2000;

/** The stored last view is the selection, so what is on screen is what the next launch opens. */
export function useWeekSelection() {
  const session = useSession();
  const { wardId, ward, today } = useWard();
  const { programs, paging, hasGapAfterFirst } = usePublishedPrograms();
  const lastView = useWardEntry(session.stores.wardViews)?.lastView;
  const isOffline = useStore(session.stores.status, (status) => status.isOffline);

  const currentProgram = findCurrentProgram(programs, today);
  const program = selectLaunchProgram(programs, lastView, { today, timeZone: ward.timeZone });
  // With no current program, the empty state is one more page after the last past one.
  const index = program ? programs.indexOf(program) : programs.length;
  const lastIndex = currentProgram ? programs.length - 1 : programs.length;

  function showProgram(target: Program | undefined): void {
    if (target) void recordProgramView(session, target, { isCurrent: target === currentProgram });
    else void clearProgramView(session, wardId);
  }

  // selectLaunchProgram departs from lastView only to show the current program.
  const unrecordedProgram = program?.id === lastView?.programId ? undefined : program;
  useEffect(() => {
    if (unrecordedProgram) void recordProgramView(session, unrecordedProgram, { isCurrent: true });
  }, [session, unrecordedProgram]);

  useEffect(() => {
    // The next refresh retries a failed upload.
    const startUpload = () => void uploadLastView(session, wardId).catch(() => undefined);
    const timer = setTimeout(startUpload, UPLOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [session, wardId, lastView]);

  const loadEarlier = useEffectEvent(paging.loadMore);
  const needsEarlier = paging.hasMore && index <= PREFETCH_MARGIN && !isOffline;
  // loadMore is ignored during a load, so the effect must run again once that load has succeeded.
  const hasLoadSucceeded = !paging.isLoading && paging.error === null;
  useEffect(() => {
    if (needsEarlier) loadEarlier();
  }, [needsEarlier, hasLoadSucceeded, programs.length, index]);

  const canLoadEarlier = !isOffline && paging.error === null;
  const isNextLoading = index === 0 && hasGapAfterFirst && canLoadEarlier;
  return {
    program,
    isThisWeek: program === currentProgram,
    isEarlierUnavailable: index === 0 && paging.hasMore && !canLoadEarlier,
    showPrevious: index > 0 ? () => showProgram(programs[index - 1]) : undefined,
    showNext: index < lastIndex && !isNextLoading ? () => showProgram(programs[index + 1]) : undefined,
    /** Falls back to this week if `programId` is absent or unknown. */
    showWeek: (programId?: string) =>
      showProgram(programs.find(({ id }) => id === programId) ?? currentProgram),
  };
}
