import { compareByDate, countDaysBetween } from '../time/calendarDate';
import type { Missionary } from './missionarySchemas';
import { hasReturned } from './returnedMissionary';
import { getServiceStatus } from './serviceStatus';

export type MissionarySection = 'fromOurWard' | 'servingHere' | 'returned';

const OPEN_END_DATE = '9999-12-31';
/** A Monday, so that the week's missionary stays the same through Sunday. */
const FIRST_WEEK_START = '1970-01-05';

export function getSection(missionary: Missionary, today: string): MissionarySection {
  if (hasReturned(missionary, today)) return 'returned';
  return missionary.kind === 'servingHere' ? 'servingHere' : 'fromOurWard';
}

function compareByEndDate(left: Missionary, right: Missionary): number {
  return compareByDate({ date: left.endDate ?? OPEN_END_DATE }, { date: right.endDate ?? OPEN_END_DATE });
}

/** Soonest home first; under "returned", most recently home first. Equal dates are in name order. */
export function listSection<Entry extends Missionary>(
  missionaries: readonly Entry[],
  section: MissionarySection,
  today: string,
): Entry[] {
  const direction = section === 'returned' ? -1 : 1;
  return missionaries
    .filter((missionary) => getSection(missionary, today) === section)
    .sort((left, right) => direction * compareByEndDate(left, right) || left.name.localeCompare(right.name));
}

/** Rotates weekly through those who are serving away and can be written to. */
export function selectMissionaryOfWeek(
  missionaries: readonly Missionary[],
  today: string,
): Missionary | undefined {
  const candidates = listSection(missionaries, 'fromOurWard', today).filter(
    ({ startDate, email, mailingAddress, writeNote }) =>
      startDate <= today && (email || mailingAddress || writeNote),
  );
  const weekIndex = Math.floor(countDaysBetween(FIRST_WEEK_START, today) / 7);
  return candidates[weekIndex % candidates.length];
}

export function listLeavingOrReturningSoon(missionaries: readonly Missionary[], today: string): Missionary[] {
  return listSection(missionaries, 'fromOurWard', today).filter(
    (missionary) => getServiceStatus(missionary, today).isSoon,
  );
}
