import { countDaysBetween } from '../time/calendarDate';
import { formatDuration } from '../time/durationLabel';
import type { ProgramUsage } from './programSchemas';

/** What the pickers know about a ward's past and coming programs. */
export interface UsageHistory {
  /** Sorted by date. It includes the program that is being edited, in its unsaved state. */
  programs: readonly ProgramUsage[];
  editedProgram: Pick<ProgramUsage, 'id' | 'date'>;
  today: string;
}

/** The two annotations of a picker row. */
export interface UsageNote {
  summary: string;
  flag: string | null;
}

export function formatTimeAgo(date: string, today: string): string {
  return `${formatDuration(countDaysBetween(date, today))} ago`;
}
