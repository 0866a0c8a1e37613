import { formatTime, WEEKDAY_NAMES } from '../time/dateLabels';
import type { Ward } from './wardSchemas';

export type MeetingSchedule = Pick<Ward, 'meetingWeekday' | 'meetingTime' | 'timeZone'>;

/** "America/Denver" becomes "Mountain Time". */
export function formatTimeZone(timeZone: string): string {
  const parts = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'long' }).formatToParts();
  const zoneName = parts.find((part) => part.type === 'timeZoneName')?.value ?? timeZone;
  return zoneName.replace(/ (Standard|Daylight|Summer) /, ' ');
}

/** "Sundays at 9:00 AM". */
export function formatMeetingTime({ meetingWeekday, meetingTime }: MeetingSchedule): string {
  return `${WEEKDAY_NAMES[meetingWeekday]}s at ${formatTime(meetingTime)}`;
}
