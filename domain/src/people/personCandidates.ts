import type { Group } from '../access/groups';
import { isPrayerType } from '../programs/itemTypes';
import type { UsageHistory } from '../programs/usageHistory';
import { normalizeForSearch } from '../text/search';
import { compareByDate } from '../time/calendarDate';
import { indexParticipations, listPartDates, type Part, type Participation } from './personHistory';
import type { Person } from './personSchemas';

const RECENT_NAME_COUNT = 6;

export interface PersonChoice {
  personId: string | null;
  name: string;
}

export interface PersonCandidate extends PersonChoice {
  groups: readonly Group[];
  searchText: string;
  participations: Participation[];
}

/** Longest ago first. Someone who already has `part` on a coming program sorts by that date, and so comes last. */
function sortByLongestAgo(candidates: PersonCandidate[], part: Part): PersonCandidate[] {
  return candidates
    .map((candidate) => ({ candidate, date: listPartDates(candidate.participations, part).at(-1) ?? '' }))
    .sort(compareByDate)
    .map(({ candidate }) => candidate);
}

function listRecentNames({ programs }: UsageHistory, part: Part): string[] {
  const names = programs.flatMap(({ assignments }) =>
    assignments.filter((assignment) => assignment.part === part).map(({ name }) => name),
  );
  return [...new Set(names.reverse())].slice(0, RECENT_NAME_COUNT);
}

/** Speakers and prayers rotate, so they sort longest ago first. Other parts repeat, so recent names come first. */
export function listPersonCandidates(
  people: readonly Person[],
  part: Part,
  history: UsageHistory,
): PersonCandidate[] {
  const listParticipations = indexParticipations(history.programs);

  function createCandidate(personId: string | null, name: string, groups: readonly Group[]): PersonCandidate {
    const searchText = normalizeForSearch(name);
    return { personId, name, groups, searchText, participations: listParticipations(personId, searchText) };
  }

  const candidates = people.map(({ id, name, groups }) => createCandidate(id, name, groups));
  if (part === 'speaker' || isPrayerType(part)) return sortByLongestAgo(candidates, part);
  if (part === 'note') return candidates;

  const recentCandidates = listRecentNames(history, part).map(
    (name) => candidates.find((candidate) => candidate.name === name) ?? createCandidate(null, name, []),
  );
  return [...new Set([...recentCandidates, ...candidates])];
}
