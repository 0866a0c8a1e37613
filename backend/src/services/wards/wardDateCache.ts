import { getWardDate } from '@prelude/domain/time/wardTime';
import { MINUTE_MS } from '../durations';

const dateByZone = new Map<string, string>();
let cachedMinute: number | undefined;

/** getWardDate costs a tenth of a 304. Zone offsets are whole minutes, so a date holds for a whole UTC minute. */
export function getCachedWardDate(now: Date, timeZone: string): string {
  const minute = Math.floor(now.getTime() / MINUTE_MS);
  if (minute !== cachedMinute) dateByZone.clear();
  cachedMinute = minute;

  const date = dateByZone.get(timeZone) ?? getWardDate(now, timeZone);
  dateByZone.set(timeZone, date);
  return date;
}
