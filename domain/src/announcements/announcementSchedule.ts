import { formatDate, formatTime } from '../time/dateLabels';
import { getWardDate, getWardTime } from '../time/wardTime';
import type { AnnouncementContent } from './announcementSchemas';

type Interval = Pick<AnnouncementContent, 'startsAt' | 'endsAt'>;

/** An event stays current until midnight, in the ward's zone, on the day it ends. */
export function isPastEvent({ startsAt, endsAt }: Interval, today: string, timeZone: string): boolean {
  return getWardDate(Date.parse(endsAt ?? startsAt), timeZone) < today;
}

export function compareNewestEventFirst(left: Interval, right: Interval): number {
  return Date.parse(right.startsAt) - Date.parse(left.startsAt);
}

/** Soonest first, for the list under the program. */
export function listComingEvents<Entry extends Interval>(
  announcements: readonly Entry[],
  today: string,
  timeZone: string,
): Entry[] {
  return announcements
    .filter((announcement) => !isPastEvent(announcement, today, timeZone))
    .sort((left, right) => compareNewestEventFirst(right, left));
}

export function toWallClock(timestamp: string, timeZone: string): { date: string; time: string } {
  const instant = Date.parse(timestamp);
  return { date: getWardDate(instant, timeZone), time: getWardTime(instant, timeZone) };
}

/** "Fri, Jan 22 · 6:00 – 8:00 PM". The year is shown when it is not the year of `today`. */
export function formatEventTime({ startsAt, endsAt }: Interval, today: string, timeZone: string): string {
  function formatWallClock(timestamp: string) {
    const { date, time } = toWallClock(timestamp, timeZone);
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return {
      day: formatDate(date, isThisYear ? 'shortWeekdayMonthDay' : 'shortFull'),
      time: formatTime(time),
    };
  }

  const start = formatWallClock(startsAt);
  const end = formatWallClock(endsAt ?? startsAt);
  if (start.day !== end.day) return `${start.day}, ${start.time} – ${end.day}, ${end.time}`;
  if (start.time === end.time) return `${start.day} · ${start.time}`;
  const sharesPeriod = start.time.slice(-2) === end.time.slice(-2);
  return `${start.day} · ${sharesPeriod ? start.time.slice(0, -3) : start.time} – ${end.time}`;
}
