import { formatTimeAgo, type UsageHistory, type UsageNote } from '../programs/usageHistory';
import { compareByDate, countDaysBetween } from '../time/calendarDate';
import { formatDate } from '../time/dateLabels';

const RECENT_DAY_COUNT = 8 * 7;

/** Never sung first, then longest ago, then those planned ahead. Equal dates keep the order of `hymns`. */
export function sortByLastUse<Entry extends { hymnNumber: number | null }>(
  hymns: readonly Entry[],
  { programs }: UsageHistory,
): Entry[] {
  const lastDateByNumber = new Map<number | null, string>(
    programs.flatMap(({ hymnNumbers, date }) => hymnNumbers.map((hymnNumber) => [hymnNumber, date] as const)),
  );
  return hymns
    .map((hymn) => ({ hymn, date: lastDateByNumber.get(hymn.hymnNumber) ?? '' }))
    .sort(compareByDate)
    .map(({ hymn }) => hymn);
}

/** Flags a hymn that is on this program, planned for another, or sung in the eight weeks before this one. */
export function describeHymnUsage(
  hymnNumber: number,
  { programs, editedProgram, today }: UsageHistory,
): UsageNote {
  const uses = programs.filter((program) => program.hymnNumbers.includes(hymnNumber));
  const otherDates = uses.filter(({ id }) => id !== editedProgram.id).map(({ date }) => date);
  const lastDate = otherDates.filter((date) => date < today).at(-1);
  const plannedDate = otherDates.find((date) => date >= today);
  const summary = lastDate ? `Last sung ${formatTimeAgo(lastDate, today)}` : 'Not sung yet';

  if (otherDates.length < uses.length) return { summary, flag: 'On this program' };
  if (plannedDate) return { summary, flag: `Planned ${formatDate(plannedDate, 'shortMonthDay')}` };
  const isRecent = lastDate && Math.abs(countDaysBetween(lastDate, editedProgram.date)) <= RECENT_DAY_COUNT;
  return { summary, flag: isRecent ? `Sung ${formatDate(lastDate, 'shortMonthDay')}` : null };
}
