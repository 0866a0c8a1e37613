import type { Role } from '@prelude/domain/access/roles';
import type { Repositories } from '../../ports/database';
import type { RecordRepository, StoredRecord } from '../../ports/recordRepositories';
import type { StoredMembership } from '../../ports/wardRepositories';

/** What differs between programs, announcements, people, missionaries and templates when they are written. */
export interface RecordKind<Stored extends StoredRecord> {
  /** The noun used in messages, such as "program". */
  noun: string;
  minimumRole: Role;
  capacity?: { limit: number; message: string };
  getRepository(repositories: Repositories): RecordRepository<Stored>;
  /** Whether a change to `record` changes what members read. */
  isVisibleToMembers(record: Stored): boolean;
  /** A deletion that was pressed before this time is superseded, even if the revision is unchanged. */
  getStatusChangedAt?(record: Stored): Date | null;
  /** Throws unless `membership` may change or delete `record`; `minimumRole` has already been checked. */
  assertEditable?(record: Stored, membership: StoredMembership): void;
}
