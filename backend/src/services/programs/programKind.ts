import type { StoredProgram } from '../../ports/recordRepositories';
import type { RecordKind } from '../records/recordKind';

export const PROGRAM_KIND: RecordKind<StoredProgram> = {
  noun: 'program',
  minimumRole: 'editor',
  getRepository: ({ programs }) => programs,
  getStatusChangedAt: ({ statusChangedAt }) => statusChangedAt,
  // Members read the publication, never the working copy.
  isVisibleToMembers: () => false,
};
