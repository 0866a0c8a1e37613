import { ANNOUNCEMENT_STATUSES } from '@prelude/domain/announcements/announcementSchemas';
import { MISSIONARY_KINDS } from '@prelude/domain/missionaries/missionaryKinds';
import type { WorkingItem } from '@prelude/domain/programs/programSchemas';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { referenceAuthor, referenceOwner } from './accountTables';
import { timestamptz } from './columns';
import { groupEnum, referenceWard } from './wardTables';

export const announcementStatusEnum = pgEnum('announcement_status', ANNOUNCEMENT_STATUSES);
export const missionaryKindEnum = pgEnum('missionary_kind', MISSIONARY_KINDS);

export function createRecordColumns() {
  return {
    id: uuid().primaryKey(),
    wardId: referenceWard(),
    revision: integer().notNull(),
    savedAt: timestamptz().notNull(),
    savedBy: referenceAuthor(),
  };
}

export const announcements = pgTable(
  'announcements',
  {
    ...createRecordColumns(),
    title: text().notNull(),
    body: text().notNull(),
    startsAt: timestamptz().notNull(),
    endsAt: timestamptz(),
    location: text().notNull(),
    phone: text(),
    wholeWard: boolean().notNull(),
    groups: groupEnum().array().notNull(),
    status: announcementStatusEnum().notNull(),
    rejectReason: text(),
    authorId: referenceAuthor(),
    publishedAt: timestamptz(),
  },
  (table) => [
    index().on(table.wardId, table.startsAt, table.id),
    index().on(table.authorId),
    index().on(table.savedBy),
    check('announcements_audience', sql`${table.wholeWard} or cardinality(${table.groups}) > 0`),
    check('announcements_interval', sql`${table.endsAt} >= ${table.startsAt}`),
    check(
      'announcements_published_at',
      sql`(${table.status} = 'published') = (${table.publishedAt} is not null)`,
    ),
  ],
);

export const people = pgTable(
  'people',
  { ...createRecordColumns(), name: text().notNull(), groups: groupEnum().array().notNull() },
  (table) => [index().on(table.wardId), index().on(table.savedBy)],
);

export const missionaries = pgTable(
  'missionaries',
  {
    ...createRecordColumns(),
    name: text().notNull(),
    mission: text().notNull(),
    startDate: date().notNull(),
    endDate: date(),
    writeNote: text().notNull(),
    kind: missionaryKindEnum().notNull(),
    email: text(),
    mailingAddress: text(),
    phone: text(),
    cameHome: boolean().notNull(),
  },
  (table) => [
    index().on(table.wardId),
    index().on(table.savedBy),
    check('missionaries_interval', sql`${table.endDate} >= ${table.startDate}`),
  ],
);

export const templates = pgTable(
  'templates',
  {
    ...createRecordColumns(),
    name: text().notNull(),
    title: text().notNull(),
    noMeeting: boolean().notNull(),
    items: jsonb().$type<WorkingItem[]>().notNull(),
  },
  (table) => [index().on(table.wardId), index().on(table.savedBy)],
);

/** The ids of deleted records, so that a queued edit cannot recreate one. */
export const tombstones = pgTable(
  'tombstones',
  { id: uuid().primaryKey(), wardId: referenceWard() },
  (table) => [index().on(table.wardId)],
);

export const writeReceipts = pgTable(
  'write_receipts',
  {
    userId: referenceOwner(),
    writeId: uuid().notNull(),
    wardId: referenceWard(),
    reply: jsonb().$type<object>().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.writeId] }),
    index().on(table.wardId),
    index().on(table.createdAt),
    index('write_receipts_author_id_index').on(sql`(${table.reply} ->> 'authorId')`),
    index('write_receipts_updated_by_index').on(sql`(${table.reply} ->> 'updatedBy')`),
  ],
);
