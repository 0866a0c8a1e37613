import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  createdAt: timestamptz().notNull(),
});

/** The row is deleted with its user. */
export function referenceOwner() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

/** The row outlives its user. */
export function referenceAuthor() {
  return uuid().references(() => users.id, { onDelete: 'set null' });
}

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: referenceOwner(), lastUsedAt: timestamptz().notNull() },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHmac: text().notNull(),
  expiresAt: timestamptz().notNull(),
  failureCount: integer().notNull(),
});

export const rateEvents = pgTable(
  'rate_events',
  { key: text().notNull(), occurredAt: timestamptz().notNull() },
  (table) => [index().on(table.key, table.occurredAt)],
);
