import type {
  RateEventRepository,
  SessionRepository,
  SignInCodeRepository,
  UserRepository,
} from './accountRepositories';
import type { DeliveryRepository, DeviceRepository } from './pushRepositories';
import type {
  AnnouncementRepository,
  ProgramRepository,
  PublicationRepository,
  ReceiptRepository,
  RecordRepository,
  RevisionRepository,
  StoredMissionary,
  StoredPerson,
  StoredTemplate,
  TombstoneRepository,
} from './recordRepositories';
import type {
  InviteRepository,
  MembershipRepository,
  RemovalRepository,
  WardRepository,
} from './wardRepositories';

export interface Repositories {
  users: UserRepository;
  sessions: SessionRepository;
  signInCodes: SignInCodeRepository;
  rateEvents: RateEventRepository;
  wards: WardRepository;
  memberships: MembershipRepository;
  removals: RemovalRepository;
  invites: InviteRepository;
  programs: ProgramRepository;
  publications: PublicationRepository;
  revisions: RevisionRepository;
  announcements: AnnouncementRepository;
  people: RecordRepository<StoredPerson>;
  missionaries: RecordRepository<StoredMissionary>;
  templates: RecordRepository<StoredTemplate>;
  tombstones: TombstoneRepository;
  receipts: ReceiptRepository;
  devices: DeviceRepository;
  deliveries: DeliveryRepository;
}

export interface Database {
  /** For reads only. Every write goes through runTransaction. */
  repositories: Repositories;
  runTransaction<Result>(callback: (repositories: Repositories) => Promise<Result>): Promise<Result>;
  checkConnection(): Promise<void>;
  /** Returns undefined for an error that is neither a lost connection nor a concurrent-write conflict. */
  classifyError(error: unknown): 'unavailable' | 'conflict' | undefined;
}
