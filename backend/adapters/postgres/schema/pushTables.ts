import { PUSH_PLATFORMS, type NotificationChoices } from '@prelude/domain/notifications/deviceSchemas';
import { foreignKey, index, jsonb, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from './accountTables';
import { timestamptz } from './columns';
import { announcements } from './recordTables';
import { memberships } from './wardTables';

export const pushPlatformEnum = pgEnum('push_platform', PUSH_PLATFORMS);

/** The two cascades end a registration on sign-out, unfollow, removal and account deletion. */
export const devices = pgTable(
  'devices',
  {
    userId: uuid().notNull(),
    deviceId: uuid().notNull(),
    wardId: uuid().notNull(),
    sessionTokenHash: text()
      .notNull()
      .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
    platform: pushPlatformEnum().notNull(),
    pushToken: text(),
    choices: jsonb().$type<NotificationChoices>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.deviceId, table.wardId] }),
    index().on(table.wardId, table.userId),
    index().on(table.sessionTokenHash),
    index().on(table.pushToken),
    foreignKey({
      name: 'devices_membership_fk',
      columns: [table.wardId, table.userId],
      foreignColumns: [memberships.wardId, memberships.userId],
    }).onDelete('cascade'),
  ],
);

export const pushDeliveries = pgTable(
  'push_deliveries',
  {
    announcementId: uuid()
      .notNull()
      .references(() => announcements.id, { onDelete: 'cascade' }),
    deviceId: uuid().notNull(),
    claimedAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.announcementId, table.deviceId] }), index().on(table.claimedAt)],
);
