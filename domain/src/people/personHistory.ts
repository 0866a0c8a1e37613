import { isPrayerType } from '../programs/itemTypes';
import type { Assignment, ProgramUsage } from '../programs/programSchemas';
import { PART_LABELS } from '../programs/slots';
import { formatTimeAgo, type UsageHistory, type UsageNote } from '../programs/usageHistory';
import { normalizeForSearch } from '../text/search';
import { compareByDate } from '../time/calendarDate';
import { formatDate } from '../time/dateLabels';

export type Part = Assignment['part'];

export interface Participation {
  programId: string;
  date: string;
  part: Part;
}

const VERBS_BY_ACTIVITY = {
  speaker: { past: 'Spoke', present: 'Speaks', never: 'Has not spoken yet' },
  prayer: { past: 'Prayed', present: 'Prays', never: 'Has not prayed yet' },
  musicalNumber: { past: 'Performed', present: 'Performs', never: '' },
  presiding: { past: 'Presided', present: 'Presides', never: '' },
  conducting: { past: 'Conducted', present: 'Conducts', never: '' },
  organist: { past: 'Played', present: 'Plays', never: '' },
  musicLeader: { past: 'Led music', present: 'Leads music', never: '' },
  other: { past: 'Took part', present: 'Takes part', never: '' },
};

function getVerbs(part: Part) {
  if (isPrayerType(part)) return VERBS_BY_ACTIVITY.prayer;
  return part in VERBS_BY_ACTIVITY
    ? VERBS_BY_ACTIVITY[part as keyof typeof VERBS_BY_ACTIVITY]
    : VERBS_BY_ACTIVITY.other;
}

/**
 * Returns a lookup of a person's participations, oldest first. A name that was typed in
 * has no `personId`, so it counts for whoever on the ward list has the same name.
 */
export function indexParticipations(programs: readonly ProgramUsage[]) {
  const participationsByKey = new Map<string, Participation[]>();
  for (const { id: programId, date, assignments } of programs) {
    for (const { part, personId, name } of assignments) {
      const key = personId ?? normalizeForSearch(name);
      const participations = participationsByKey.get(key) ?? [];
      participations.push({ programId, date, part });
      participationsByKey.set(key, participations);
    }
  }

  return function listParticipations(personId: string | null, searchText: string): Participation[] {
    const keys = personId ? [personId, searchText] : [searchText];
    return keys.flatMap((key) => participationsByKey.get(key) ?? []).sort(compareByDate);
  };
}

/** The dates, past and coming, on which the person has `part`. Invocation and benediction count as one part. */
export function listPartDates(participations: readonly Participation[], part: Part): string[] {
  return participations.filter((entry) => getVerbs(entry.part) === getVerbs(part)).map(({ date }) => date);
}

/** "Spoke 9 months ago" or "Has not spoken yet". */
export function describeLastParticipation(
  participations: readonly Participation[],
  part: Part,
  today: string,
): string {
  const lastDate = listPartDates(participations, part)
    .filter((date) => date < today)
    .at(-1);
  return lastDate ? `${getVerbs(part).past} ${formatTimeAgo(lastDate, today)}` : getVerbs(part).never;
}

export function describePersonUsage(
  participations: readonly Participation[],
  part: Part,
  { editedProgram, today }: UsageHistory,
): UsageNote {
  const summary = describeLastParticipation(participations, part, today);
  const onThisProgram = participations.find(({ programId }) => programId === editedProgram.id);
  if (onThisProgram) return { summary, flag: PART_LABELS[onThisProgram.part] };
  const upcoming = participations.find(({ date }) => date >= today);
  return {
    summary,
    flag: upcoming
      ? `${getVerbs(upcoming.part).present} ${formatDate(upcoming.date, 'shortMonthDay')}`
      : null,
  };
}
