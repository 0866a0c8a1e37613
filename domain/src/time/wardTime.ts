// Constructing an Intl.DateTimeFormat is slow, and getWardDate runs on every ward read.
const formatterByZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  // Zone names are case-insensitive. The lowercase key bounds the map at one entry per zone.
  const key = timeZone.toLowerCase();
  const formatter =
    formatterByZone.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatterByZone.set(key, formatter);
  return formatter;
}

export function isKnownTimeZone(timeZone: string): boolean {
  // Only some engines accept a UTC offset such as "+05:00" as a zone.
  // ASCII is required because U+212A lowercases to "k", and would match a cached zone's key.
  if (!/^[A-Za-z][\w/+-]*$/.test(timeZone)) return false;
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** The month, day, year, hour and minute, in that order. */
function listClockFields(instant: Date | number, timeZone: string): string[] {
  return getFormatter(timeZone).format(instant).split(/\D+/);
}

/** The YYYY-MM-DD date in `timeZone` at `instant`. */
export function getWardDate(instant: Date | number, timeZone: string): string {
  const [month, day, year] = listClockFields(instant, timeZone);
  return `${year}-${month}-${day}`;
}

/** The HH:mm time in `timeZone` at `instant`. */
export function getWardTime(instant: Date | number, timeZone: string): string {
  return listClockFields(instant, timeZone).slice(3, 5).join(':');
}
