import { formatTime, WEEKDAY_NAMES } from '../time/dateLabels';
import type { Ward } from './wardSchemas';

export type MeetingSchedule = Pick<Ward, 'meetingWeekday' | 'meetingTime' | 'timeZone'>;

/** "America/Denver" becomes "Mountain Time". */
export function formatTimeZone(timeZone: string): string {
  // Not formatToParts: on iOS, Hermes splits the zone name at its first space.
  const dateAndZone = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'long' }).format();
  return dateAndZone.replace(/^[\d/]+,?\s/, '').replace(/ (Standard|Daylight|Summer) /, ' ');
}

/** "Sundays at 9:00 AM". */
export function formatMeetingTime({ meetingWeekday, meetingTime }: MeetingSchedule): string {
  return `${WEEKDAY_NAMES[meetingWeekday]}s at ${formatTime(meetingTime)}`;
}
