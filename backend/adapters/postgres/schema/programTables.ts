import type { ProgramContent, PublicProgramContent } from '@prelude/domain/programs/programSchemas';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { referenceAuthor } from './accountTables';
import { timestamptz } from './columns';
import { createRecordColumns } from './recordTables';
import { referenceWard } from './wardTables';

export const programs = pgTable(
  'programs',
  {
    ...createRecordColumns(),
    date: date().notNull(),
    content: jsonb().$type<ProgramContent>().notNull(),
    statusChangedAt: timestamptz(),
  },
  (table) => [
    unique('programs_ward_date').on(table.wardId, table.date),
    index().on(table.savedBy),
    check(
      'programs_hymn_numbers',
      sql`not jsonb_path_exists(${table.content}, '$.items[*].hymnNumber ? (@ < 1 || @ > 9999)')`,
    ),
  ],
);

function referenceProgram() {
  return uuid()
    .notNull()
    .references(() => programs.id, { onDelete: 'cascade' });
}

export const publications = pgTable(
  'publications',
  {
    programId: referenceProgram().primaryKey(),
    wardId: referenceWard(),
    date: date().notNull(),
    revision: integer().notNull(),
    content: jsonb().$type<PublicProgramContent>().notNull(),
    publishedAt: timestamptz().notNull(),
  },
  (table) => [
    unique('publications_ward_date').on(table.wardId, table.date),
    check('publications_has_items', sql`jsonb_array_length(${table.content} -> 'items') > 0`),
  ],
);

export const programRevisions = pgTable(
  'program_revisions',
  {
    programId: referenceProgram(),
    revision: integer().notNull(),
    content: jsonb().$type<ProgramContent>().notNull(),
    savedAt: timestamptz().notNull(),
    savedBy: referenceAuthor(),
    superseded: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.programId, table.revision] }), index().on(table.savedBy)],
);
