import { addDays, findWeekdayOnOrAfter } from '../time/calendarDate';
import type { WorkingProgram } from './programSchemas';

type ScheduledProgram = Pick<WorkingProgram, 'date' | 'publishedDate' | 'status' | 'hasUnpublishedChanges'>;

/** A program reserves both its working and its published date. */
export function findProgramOnDate<Entry extends ScheduledProgram>(
  programs: readonly Entry[],
  date: string,
): Entry | undefined {
  return programs.find((program) => program.date === date || program.publishedDate === date);
}

export function findNextFreeMeetingDate(
  programs: readonly ScheduledProgram[],
  today: string,
  meetingWeekday: number,
): string {
  let date = findWeekdayOnOrAfter(today, meetingWeekday);
  while (findProgramOnDate(programs, date)) date = addDays(date, 7);
  return date;
}

/** Skips `noMeeting` programs. `programs` must be sorted by date. */
export function findLatestMeetingBefore<Entry extends Pick<WorkingProgram, 'date' | 'noMeeting'>>(
  programs: readonly Entry[],
  date: string,
): Entry | undefined {
  return programs.filter((program) => program.date < date && !program.noMeeting).at(-1);
}

/** The earliest meeting from `today` on that has unpublished work, or no program at all. */
export function findNextToPrepare<Entry extends ScheduledProgram>(
  programs: readonly Entry[],
  today: string,
  meetingWeekday: number,
): { date: string; program?: Entry } {
  const freeDate = findNextFreeMeetingDate(programs, today, meetingWeekday);
  const program = programs.find(
    ({ date, status, hasUnpublishedChanges }) =>
      date >= today && (status === 'draft' || hasUnpublishedChanges),
  );
  return program && program.date < freeDate ? { date: program.date, program } : { date: freeDate };
}
