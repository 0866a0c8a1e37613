import { countDaysBetween } from '../time/calendarDate';
import { formatDate } from '../time/dateLabels';
import { formatDuration } from '../time/durationLabel';
import type { MissionaryContent } from './missionarySchemas';
import { hasReturned } from './returnedMissionary';

const SOON_DAY_COUNT = 8 * 7;

export interface ServiceStatus {
  label: string;
  /** The missionary leaves or finishes within eight weeks. */
  isSoon: boolean;
  /** From 0 to 1; null without an end date. */
  progress: number | null;
}

function formatCountdown(verb: string, dayCount: number): string {
  if (dayCount === 0) return `${verb} today`;
  return dayCount === 1 ? `${verb} tomorrow` : `${verb} in ${formatDuration(dayCount)}`;
}

export function getServiceStatus(missionary: MissionaryContent, today: string): ServiceStatus {
  const { startDate, endDate } = missionary;
  const isServingHere = missionary.kind === 'servingHere';
  if (endDate && hasReturned(missionary, today)) {
    return {
      label: `${isServingHere ? 'Left' : 'Returned'} ${formatDate(endDate, 'monthYear')}`,
      isSoon: false,
      progress: 1,
    };
  }

  const servedDayCount = countDaysBetween(startDate, today);
  if (servedDayCount < 0) {
    const label = formatCountdown(isServingHere ? 'Arrives' : 'Leaves', -servedDayCount);
    return { label, isSoon: -servedDayCount <= SOON_DAY_COUNT, progress: endDate ? 0 : null };
  }

  const remainingDayCount = endDate ? countDaysBetween(today, endDate) : Infinity;
  const progress = endDate ? (servedDayCount + 1) / (servedDayCount + remainingDayCount + 1) : null;
  if (remainingDayCount <= SOON_DAY_COUNT) {
    return {
      label: formatCountdown(isServingHere ? 'Leaves' : 'Home', remainingDayCount),
      isSoon: true,
      progress,
    };
  }
  const label =
    servedDayCount === 0
      ? 'Starts today'
      : `${formatDuration(servedDayCount)} ${isServingHere ? 'here' : 'out'}`;
  return { label, isSoon: false, progress };
}

export function formatServiceDates(
  { startDate, endDate }: MissionaryContent,
  style: 'shortMonthYear' | 'monthDayYear',
): string {
  const start = formatDate(startDate, style);
  return endDate ? `${start} – ${formatDate(endDate, style)}` : `From ${start}`;
}
