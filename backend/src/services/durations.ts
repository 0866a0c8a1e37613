export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Clamped to the epoch, because `durationMs` can come from a request. */
export function subtractDuration(instant: Date, durationMs: number): Date {
  return new Date(Math.max(0, instant.getTime() - durationMs));
}

export function addDuration(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}
