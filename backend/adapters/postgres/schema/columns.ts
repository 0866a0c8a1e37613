import { timestamp } from 'drizzle-orm/pg-core';

export function timestamptz() {
  return timestamp({ withTimezone: true });
}
