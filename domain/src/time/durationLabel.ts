import { formatCount } from '../text/wording';

const DAYS_PER_MONTH = 30.44;

/** An approximate duration in its most natural unit, as in "5 weeks" or "14 months". */
export function formatDuration(dayCount: number): string {
  if (dayCount < 7) return formatCount(dayCount, 'day');
  if (dayCount < 70) return formatCount(Math.round(dayCount / 7), 'week');
  const monthCount = Math.round(dayCount / DAYS_PER_MONTH);
  return monthCount < 24
    ? formatCount(monthCount, 'month')
    : formatCount(Math.floor(monthCount / 12), 'year');
}
