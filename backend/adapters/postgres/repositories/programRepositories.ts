import { compareByDate } from '@prelude/domain/time/calendarDate';
import { and, asc, desc, eq, getTableColumns, gte, isNull, lt, notExists, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgSelect } from 'drizzle-orm/pg-core';
import type {
  DateRange,
  ProgramRepository,
  PublicationRepository,
  RevisionRepository,
  StoredProgram,
} from '../../../src/ports/recordRepositories';
import { users } from '../schema/accountTables';
import { programRevisions, programs, publications } from '../schema/programTables';
import { equalsAny } from './queryHelpers';
import { createRecordRepository } from './recordRepositories';

function applyDateRange<Query extends PgSelect>(
  query: Query,
  table: typeof programs | typeof publications,
  wardId: string,
  { from, before, limit }: DateRange,
) {
  return query
    .where(
      and(
        eq(table.wardId, wardId),
        from ? gte(table.date, from) : undefined,
        before ? lt(table.date, before) : undefined,
      ),
    )
    .orderBy(from ? asc(table.date) : desc(table.date))
    .limit(limit);
}

export function createProgramRepository(db: NodePgDatabase): ProgramRepository {
  return {
    ...createRecordRepository<StoredProgram>(db, programs),
    async listByDate(wardId, range) {
      const rows = await applyDateRange(db.select().from(programs).$dynamic(), programs, wardId, range);
      return rows.sort(compareByDate);
    },
    listWardsSavedBy: (userId) =>
      db.selectDistinct({ wardId: programs.wardId }).from(programs).where(eq(programs.savedBy, userId)),
    listSoleAuthorDrafts(userId) {
      const revisionsByOthers = db
        .select({ revision: programRevisions.revision })
        .from(programRevisions)
        .where(
          and(
            eq(programRevisions.programId, programs.id),
            sql`${programRevisions.savedBy} is distinct from ${userId}`,
          ),
        );
      return db
        .select()
        .from(programs)
        .where(
          and(eq(programs.savedBy, userId), isNull(programs.statusChangedAt), notExists(revisionsByOthers)),
        );
    },
  };
}

export function createPublicationRepository(db: NodePgDatabase): PublicationRepository {
  return {
    findMany: (programIds) =>
      db.select().from(publications).where(equalsAny(publications.programId, programIds)),
    async listByDate(wardId, range) {
      const rows = await applyDateRange(
        db.select().from(publications).$dynamic(),
        publications,
        wardId,
        range,
      );
      return rows.sort(compareByDate);
    },
    async upsert(publication) {
      await db
        .insert(publications)
        .values(publication)
        .onConflictDoUpdate({ target: publications.programId, set: publication });
    },
    async delete(programId) {
      await db.delete(publications).where(eq(publications.programId, programId));
    },
  };
}

export function createRevisionRepository(db: NodePgDatabase): RevisionRepository {
  return {
    list: (programId, { before, limit }) =>
      db
        .select({ ...getTableColumns(programRevisions), savedByName: users.displayName })
        .from(programRevisions)
        .leftJoin(users, eq(users.id, programRevisions.savedBy))
        .where(
          and(
            eq(programRevisions.programId, programId),
            before === undefined ? undefined : lt(programRevisions.revision, before),
          ),
        )
        .orderBy(desc(programRevisions.revision))
        .limit(limit),
    async insert(revision) {
      await db.insert(programRevisions).values(revision);
    },
  };
}
