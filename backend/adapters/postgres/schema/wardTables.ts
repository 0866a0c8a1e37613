import { INVITE_STATUSES } from '@prelude/domain/access/accessSchemas';
import { GROUPS } from '@prelude/domain/access/groups';
import { ROLES } from '@prelude/domain/access/roles';
import type { NotificationChoices } from '@prelude/domain/notifications/deviceSchemas';
import { sql } from 'drizzle-orm';
import {
  check,
  doublePrecision,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { referenceAuthor, referenceOwner } from './accountTables';
import { timestamptz } from './columns';

export const roleEnum = pgEnum('role', ROLES);
export const groupEnum = pgEnum('ward_group', GROUPS);
export const inviteStatusEnum = pgEnum('invite_status', INVITE_STATUSES);

/** Every code ever issued. Rows are never deleted, so a retired code is never reissued. */
export const wardCodes = pgTable('ward_codes', { code: text().primaryKey() }, (table) => [
  check('ward_codes_format', sql`${table.code} ~ '^[A-Z2-9]{6}$'`),
]);

export const wards = pgTable(
  'wards',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    code: text()
      .notNull()
      .unique()
      .references(() => wardCodes.code),
    lat: doublePrecision(),
    lng: doublePrecision(),
    meetingWeekday: smallint().notNull(),
    meetingTime: text().notNull(),
    timeZone: text().notNull(),
    hymnUrlPattern: text(),
    createdBy: referenceAuthor(),
    contentVersion: text().notNull(),
    workspaceVersion: text().notNull(),
  },
  (table) => [
    index().on(table.createdBy),
    index('wards_location_index').using('gist', sql`point(${table.lng}, ${table.lat})`),
    check('wards_location_pair', sql`(${table.lat} is null) = (${table.lng} is null)`),
    check('wards_location_range', sql`abs(${table.lat}) <= 90 and abs(${table.lng}) <= 180`),
    check('wards_meeting_weekday', sql`${table.meetingWeekday} between 0 and 6`),
    check('wards_meeting_time', sql`${table.meetingTime} ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'`),
    check('wards_hymn_url_pattern', sql`${table.hymnUrlPattern} like 'http%{n}%'`),
  ],
);

/** The row is deleted with its ward. */
export function referenceWard() {
  return uuid()
    .notNull()
    .references(() => wards.id, { onDelete: 'cascade' });
}

export const memberships = pgTable(
  'memberships',
  {
    wardId: referenceWard(),
    userId: referenceOwner(),
    role: roleEnum().notNull(),
    auxGroup: groupEnum(),
    joinedAt: timestamptz().notNull(),
    lastViewedProgramId: uuid(),
    lastViewedAt: timestamptz(),
    notificationChoices: jsonb().$type<NotificationChoices>(),
  },
  (table) => [
    primaryKey({ columns: [table.wardId, table.userId] }),
    index().on(table.userId),
    check('memberships_aux_group', sql`(${table.role} = 'auxiliary') = (${table.auxGroup} is not null)`),
  ],
);

export const removals = pgTable(
  'removals',
  { wardId: referenceWard(), userId: referenceOwner() },
  (table) => [primaryKey({ columns: [table.wardId, table.userId] }), index().on(table.userId)],
);

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey(),
    wardId: referenceWard(),
    email: text().notNull(),
    role: roleEnum().notNull(),
    auxGroup: groupEnum(),
    status: inviteStatusEnum().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [
    index().on(table.email),
    uniqueIndex('invites_pending_index')
      .on(table.wardId, table.email)
      .where(sql`${table.status} = 'pending'`),
    check('invites_aux_group', sql`(${table.role} = 'auxiliary') = (${table.auxGroup} is not null)`),
  ],
);
