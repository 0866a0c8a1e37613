import type { Program, ProgramRevision, WorkingProgram } from '@prelude/domain/programs/programSchemas';
import type { Repositories } from '../../ports/database';
import type {
  DateRange,
  RevisionPage,
  StoredProgram,
  StoredPublication,
} from '../../ports/recordRepositories';
import type { Caller } from '../context';
import { FORMER_MEMBER_NAME } from '../records/recordReplies';
import { findRecordWardId } from '../records/recordWrites';
import { RefusalError } from '../refusalError';
import { authorizeWardRead, type WardReader } from '../wards/wardAccess';
import { PROGRAM_KIND } from './programKind';

function toProgram({ programId, wardId, revision, content, publishedAt }: StoredPublication): Program {
  return {
    id: programId,
    wardId,
    revision,
    status: 'published',
    updatedAt: publishedAt.toISOString(),
    ...content,
  };
}

function toWorkingProgram(
  program: StoredProgram,
  publication: StoredPublication | undefined,
): WorkingProgram {
  return {
    id: program.id,
    wardId: program.wardId,
    revision: program.revision,
    status: publication ? 'published' : 'draft',
    updatedAt: program.savedAt.toISOString(),
    updatedBy: program.savedBy,
    publishedRevision: publication?.revision ?? null,
    publishedDate: publication?.date ?? null,
    hasUnpublishedChanges: publication !== undefined && publication.revision !== program.revision,
    ...program.content,
  };
}

export async function loadWorkingProgram(
  { publications }: Repositories,
  program: StoredProgram,
): Promise<WorkingProgram> {
  const [publication] = await publications.findMany([program.id]);
  return toWorkingProgram(program, publication);
}

export async function listPublishedPrograms(
  { repositories, wardId }: WardReader,
  range: DateRange,
): Promise<Program[]> {
  const publications = await repositories.publications.listByDate(wardId, range);
  return publications.map(toProgram);
}

export async function listWorkingPrograms(
  { repositories, wardId }: WardReader,
  range: DateRange,
): Promise<WorkingProgram[]> {
  const programs = await repositories.programs.listByDate(wardId, range);
  const publications = await repositories.publications.findMany(programs.map((program) => program.id));
  const publicationById = new Map(publications.map((publication) => [publication.programId, publication]));
  return programs.map((program) => toWorkingProgram(program, publicationById.get(program.id)));
}

export async function getPublishedProgram(
  { repositories, wardId }: WardReader,
  programId: string,
): Promise<Program> {
  const [publication] = await repositories.publications.findMany([programId]);
  if (publication?.wardId !== wardId)
    throw new RefusalError(404, 'not_found', 'This program isn’t published.');
  return toProgram(publication);
}

export async function getWorkingProgram(
  { repositories, wardId }: WardReader,
  programId: string,
): Promise<WorkingProgram> {
  const [program] = await repositories.programs.findMany([programId]);
  if (program?.wardId !== wardId) throw new RefusalError(404, 'not_found', 'This program doesn’t exist.');
  return loadWorkingProgram(repositories, program);
}

export async function listRevisions(
  caller: Caller,
  programId: string,
  page: RevisionPage,
): Promise<ProgramRevision[]> {
  const wardId = await findRecordWardId(caller, PROGRAM_KIND, programId);
  const reader = await authorizeWardRead(caller, {
    tokenHash: caller.tokenHash,
    wardId,
    minimumRole: 'editor',
  });
  const revisions = await reader.repositories.revisions.list(programId, page);
  return revisions.map(({ revision, savedAt, savedByName, superseded, content }) => ({
    revision,
    savedAt: savedAt.toISOString(),
    savedByName: savedByName ?? FORMER_MEMBER_NAME,
    superseded,
    content,
  }));
}
