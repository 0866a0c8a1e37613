// Arithmetic on YYYY-MM-DD strings. It runs in UTC, so the device's zone and daylight saving cannot shift a date.
const DAY_MS = 86_400_000;

function toUtcMidnight(date: string): Date {
  return new Date(`${date}T00:00:00Z`);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(toUtcMidnight(date).getTime() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (toUtcMidnight(endDate).getTime() - toUtcMidnight(startDate).getTime()) / DAY_MS;
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return toUtcMidnight(date).getUTCDay();
}

export function findWeekdayOnOrAfter(date: string, weekday: number): string {
  return addDays(date, (weekday - getWeekday(date) + 7) % 7);
}

export function compareByDate(left: { date: string }, right: { date: string }): number {
  return Number(left.date > right.date) - Number(left.date < right.date);
}
