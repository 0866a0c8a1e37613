import { and, desc, eq, getTableColumns, isNull, lt, notExists, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type {
  ProgramRepository,
  PublicationRepository,
  RevisionRepository,
  StoredProgram,
} from '../../../src/ports/recordRepositories';
import { users } from '../schema/accountTables';
import { programRevisions, programs, publications } from '../schema/programTables';
import { createDateRangeLoader } from './dateRangeLoader';
import { equalsAny } from './queryHelpers';
import { createRecordRepository } from './recordRepositories';

export function createProgramRepository(db: NodePgDatabase): ProgramRepository {
  return {
    ...createRecordRepository<StoredProgram>(db, programs),
    listByDate: createDateRangeLoader(db, programs),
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
    listByDate: createDateRangeLoader(db, publications),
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
