import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getWardDate, getWardTime } from './wardTime';

export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

const DATE_PATTERNS = {
  full: 'EEEE, MMMM d, yyyy',
  weekdayMonthDay: 'EEEE, MMMM d',
  shortWeekdayMonthDay: 'EEE, MMM d',
  shortFull: 'EEE, MMM d, yyyy',
  monthDay: 'MMMM d',
  monthDayYear: 'MMMM d, yyyy',
  shortMonthDay: 'MMM d',
  monthYear: 'MMMM yyyy',
  shortMonthYear: 'MMM yyyy',
  shortMonth: 'MMM',
  weekday: 'EEEE',
  day: 'd',
};

export function formatDate(date: string, style: keyof typeof DATE_PATTERNS): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

/** "13:05" becomes "1:05 PM". */
export function formatTime(time: string): string {
  return format(parseISO(`2000-01-01T${time}`), 'h:mm a');
}

/** The date and time in `timeZone` at `instant`, as in "Jan 8, 4:05 PM". */
export function formatTimestamp(instant: string | number, timeZone: string): string {
  const date = new Date(instant);
  return `${formatDate(getWardDate(date, timeZone), 'shortMonthDay')}, ${formatTime(getWardTime(date, timeZone))}`;
}
