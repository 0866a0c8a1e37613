import type {
  AnnouncementContent,
  AnnouncementStatus,
} from '@prelude/domain/announcements/announcementSchemas';
import type { MissionaryContent } from '@prelude/domain/missionaries/missionarySchemas';
import type { PersonContent } from '@prelude/domain/people/personSchemas';
import type {
  ProgramContent,
  PublicProgramContent,
  TemplateContent,
} from '@prelude/domain/programs/programSchemas';

/** The columns of every record that leaders edit through the write queue. */
export interface StoredRecord {
  id: string;
  wardId: string;
  revision: number;
  /** When Save was pressed, on the server's clock. */
  savedAt: Date;
  savedBy: string | null;
}

export interface RecordRepository<Stored extends StoredRecord> {
  findMany(ids: string[]): Promise<Stored[]>;
  listByWard(wardId: string): Promise<Stored[]>;
  countByWard(wardId: string): Promise<number>;
  insertMany(records: Stored[]): Promise<void>;
  update(record: Stored): Promise<void>;
  delete(id: string): Promise<void>;
}

export type StoredPerson = StoredRecord & PersonContent;
export type StoredMissionary = StoredRecord & MissionaryContent;
export type StoredTemplate = StoredRecord & TemplateContent;

export interface StoredProgram extends StoredRecord {
  date: string;
  content: ProgramContent;
  /** When Publish or Unpublish was last pressed. */
  statusChangedAt: Date | null;
}

/** The copy that members read. It is a separate row, so no member query can reach a private note. */
export interface StoredPublication {
  programId: string;
  wardId: string;
  date: string;
  revision: number;
  content: PublicProgramContent;
  publishedAt: Date;
}

/** The first `limit` rows on or after `from`; without `from`, the last `limit` rows. Always sorted by date. */
export interface DateRange {
  from?: string | null;
  before?: string | null;
  limit: number;
}

export interface ProgramRepository extends RecordRepository<StoredProgram> {
  listByDate(wardId: string, range: DateRange): Promise<StoredProgram[]>;
  /** Never-published programs whose revisions were all saved by `userId`. */
  listSoleAuthorDrafts(userId: string): Promise<StoredProgram[]>;
  /** The wards with a working copy that `userId` saved last. */
  listWardsSavedBy(userId: string): Promise<{ wardId: string }[]>;
}

export interface PublicationRepository {
  findMany(programIds: string[]): Promise<StoredPublication[]>;
  listByDate(wardId: string, range: DateRange): Promise<StoredPublication[]>;
  upsert(publication: StoredPublication): Promise<void>;
  delete(programId: string): Promise<void>;
}

export interface StoredRevision {
  programId: string;
  revision: number;
  content: ProgramContent;
  savedAt: Date;
  savedBy: string | null;
  superseded: boolean;
}

export interface RevisionPage {
  before?: number;
  limit: number;
}

export interface RevisionRepository {
  /** Newest first. */
  list(programId: string, page: RevisionPage): Promise<(StoredRevision & { savedByName: string | null })[]>;
  insert(revision: StoredRevision): Promise<void>;
}

export interface StoredAnnouncement extends StoredRecord, Omit<AnnouncementContent, 'startsAt' | 'endsAt'> {
  startsAt: Date;
  endsAt: Date | null;
  status: AnnouncementStatus;
  rejectReason: string | null;
  authorId: string | null;
  publishedAt: Date | null;
}

export type AnnouncementCursor = Pick<StoredAnnouncement, 'startsAt' | 'id'>;

export interface AnnouncementQuery {
  /** A row matches if it has one of `statuses`, or is unpublished and was written by `authorId`. */
  statuses: AnnouncementStatus[];
  authorId?: string;
  /** Both bounds apply to `endsAt`, or to `startsAt` where there is no end. */
  endsOnOrAfter?: Date;
  endsBefore?: Date;
  cursor?: AnnouncementCursor;
  limit: number;
}

export interface AnnouncementRepository extends RecordRepository<StoredAnnouncement> {
  /** Sorted by compareNewestFirst. */
  list(
    wardId: string,
    query: AnnouncementQuery,
  ): Promise<(StoredAnnouncement & { authorName: string | null })[]>;
  listByAuthor(userId: string): Promise<StoredAnnouncement[]>;
}

export type Tombstone = Pick<StoredRecord, 'id' | 'wardId'>;

export interface TombstoneRepository {
  findMany(ids: string[]): Promise<Tombstone[]>;
  insert(tombstone: Tombstone): Promise<void>;
}

export interface WriteReceipt {
  userId: string;
  writeId: string;
  wardId: string;
  reply: object;
  createdAt: Date;
}

export interface ReceiptRepository {
  find(userId: string, writeId: string): Promise<WriteReceipt | undefined>;
  insert(receipt: WriteReceipt): Promise<void>;
  /** Merges `patch` into each stored reply whose `field` equals `userId`. */
  patchReplies(field: 'authorId' | 'updatedBy', userId: string, patch: object): Promise<void>;
  deleteByRecord(record: Pick<StoredRecord, 'id' | 'wardId'>): Promise<void>;
  deleteBefore(cutoff: Date): Promise<void>;
}
