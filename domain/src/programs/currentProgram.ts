import { countDaysBetween } from '../time/calendarDate';
import { formatDate } from '../time/dateLabels';
import { formatDuration } from '../time/durationLabel';
import { getWardDate } from '../time/wardTime';

interface DatedProgram {
  id: string;
  date: string;
}

export interface LastView {
  programId: string;
  viewedAt: number;
  /** It was the current program when viewed, so the reader had not chosen another week. */
  wasCurrent: boolean;
}

/** The first of `programs` (sorted by date) on or after `today`. */
export function findCurrentProgram<Entry extends DatedProgram>(
  programs: readonly Entry[],
  today: string,
): Entry | undefined {
  return programs.find((program) => program.date >= today);
}

/**
 * The last viewed program, unless a current one exists and either:
 * - the viewed one is past and was last viewed before today; or
 * - it was shown only as the current one, and an earlier week has been published since.
 */
export function selectLaunchProgram<Entry extends DatedProgram>(
  programs: readonly Entry[],
  lastView: LastView | undefined,
  { today, timeZone }: { today: string; timeZone: string },
): Entry | undefined {
  const currentProgram = findCurrentProgram(programs, today);
  const viewedProgram = programs.find((program) => program.id === lastView?.programId);
  if (!lastView || !viewedProgram) return currentProgram;
  if (!currentProgram) return viewedProgram;

  const isPast = viewedProgram.date < today;
  const isStale = isPast ? getWardDate(lastView.viewedAt, timeZone) < today : lastView.wasCurrent;
  return isStale ? currentProgram : viewedProgram;
}

/** "Today", "This Sunday", "In 2 weeks", "Last Sunday" or "3 weeks ago". */
export function describeWeek(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  const weekday = formatDate(date, 'weekday');
  if (dayCount < -7) return `${formatDuration(-dayCount)} ago`;
  if (dayCount < 0) return `Last ${weekday}`;
  if (dayCount === 0) return 'Today';
  if (dayCount < 7) return `This ${weekday}`;
  return dayCount < 14 ? `Next ${weekday}` : `In ${formatDuration(dayCount)}`;
}
