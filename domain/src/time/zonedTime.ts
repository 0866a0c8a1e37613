import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

/** The instant at which the wall clock in `timeZone` shows `date` (YYYY-MM-DD) and `time` (HH:mm). */
export function toInstant(date: string, time: string, timeZone: string): Date {
  return fromZonedTime(`${date}T${time}:00`, timeZone);
}
