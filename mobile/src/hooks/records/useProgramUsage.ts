import type { ProgramUsage } from '@prelude/domain/programs/programSchemas';
import { summarizeUsage } from '@prelude/domain/programs/programUsage';
import { compareByDate } from '@prelude/domain/time/calendarDate';
import { useMemo } from 'react';
import { useSession } from '../useSession';
import { useWard, useWardEntry } from '../useWard';
import { useWorkingPrograms } from './usePrograms';

/** Past programs as published and coming ones as planned, sorted by date. */
export function useProgramUsage(): ProgramUsage[] {
  const { today } = useWard();
  const pastUsage = useWardEntry(useSession().stores.usage)?.body.programs;
  const { programs } = useWorkingPrograms();
  return useMemo(() => {
    const plannedUsage = programs
      .filter((program) => program.date >= today || program.status === 'published')
      .map((program) => summarizeUsage(program.id, program));
    const usageById = new Map([...plannedUsage, ...(pastUsage ?? [])].map((usage) => [usage.id, usage]));
    return [...usageById.values()].sort(compareByDate);
  }, [pastUsage, programs, today]);
}
