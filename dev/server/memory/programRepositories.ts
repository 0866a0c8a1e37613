import type { Repositories } from '@prelude/backend/src/ports/database';
import type { DateRange } from '@prelude/backend/src/ports/recordRepositories';
import { compareByDate } from '@prelude/domain/time/calendarDate';
import { cascadeProgramDeletion } from './foreignKeys';
import { createRecordRepository } from './recordRepositories';
import { joinById, type Table, type Tables } from './tables';

async function listByDate<Row extends { wardId: string; date: string }>(
  table: Table<Row>,
  wardId: string,
  { from, before, limit }: DateRange,
) {
  const rows = await table.list(
    (row) => row.wardId === wardId && (!from || row.date >= from) && (!before || row.date < before),
  );
  rows.sort(compareByDate);
  return from ? rows.slice(0, limit) : rows.slice(-limit);
}

export function createProgramRepositories(
  tables: Tables,
): Pick<Repositories, 'programs' | 'publications' | 'revisions'> {
  const { users, programs, publications, revisions } = tables;
  return {
    programs: {
      ...createRecordRepository(programs),
      delete: (programId) => cascadeProgramDeletion(tables, programId),
      listByDate: (wardId, range) => listByDate(programs, wardId, range),
      listWardsSavedBy: (userId) => programs.list((row) => row.savedBy === userId),
      listSoleAuthorDrafts: (userId) =>
        programs.list(
          ({ id, statusChangedAt }) =>
            statusChangedAt === null &&
            !revisions.rows.some((row) => row.programId === id && row.savedBy !== userId),
        ),
    },
    publications: {
      findMany: (programIds) => publications.list((row) => programIds.includes(row.programId)),
      listByDate: (wardId, range) => listByDate(publications, wardId, range),
      upsert: (publication) =>
        publications.upsert((row) => row.programId === publication.programId, publication),
      delete: (programId) => publications.delete((row) => row.programId === programId),
    },
    revisions: {
      async list(programId, { before = Infinity, limit }) {
        const rows = await revisions.list((row) => row.programId === programId && row.revision < before);
        return rows
          .reverse()
          .slice(0, limit)
          .map((row) => ({ ...row, savedByName: joinById(users, row.savedBy)[0]?.displayName ?? null }));
      },
      insert: (revision) => revisions.insert(revision),
    },
  };
}
