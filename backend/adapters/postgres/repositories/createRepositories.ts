import { drizzle } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient } from 'pg';
import type { Repositories } from '../../../src/ports/database';
import type { StoredMissionary, StoredPerson, StoredTemplate } from '../../../src/ports/recordRepositories';
import { missionaries, people, templates } from '../schema/recordTables';
import {
  createRateEventRepository,
  createSessionRepository,
  createSignInCodeRepository,
  createUserRepository,
} from './accountRepositories';
import { createAnnouncementRepository } from './announcementRepository';
import {
  createProgramRepository,
  createPublicationRepository,
  createRevisionRepository,
} from './programRepositories';
import { createDeliveryRepository, createDeviceRepository } from './pushRepositories';
import {
  createReceiptRepository,
  createRecordRepository,
  createTombstoneRepository,
} from './recordRepositories';
import {
  createInviteRepository,
  createMembershipRepository,
  createRemovalRepository,
} from './teamRepositories';
import { createWardRepository } from './wardRepository';

export function createRepositories(client: Pool | PoolClient): Repositories {
  const db = drizzle({ client, casing: 'snake_case' });
  return {
    users: createUserRepository(db),
    sessions: createSessionRepository(db),
    signInCodes: createSignInCodeRepository(db),
    rateEvents: createRateEventRepository(db),
    wards: createWardRepository(db),
    memberships: createMembershipRepository(db),
    removals: createRemovalRepository(db),
    invites: createInviteRepository(db),
    programs: createProgramRepository(db),
    publications: createPublicationRepository(db),
    revisions: createRevisionRepository(db),
    announcements: createAnnouncementRepository(db),
    people: createRecordRepository<StoredPerson>(db, people),
    missionaries: createRecordRepository<StoredMissionary>(db, missionaries),
    templates: createRecordRepository<StoredTemplate>(db, templates),
    tombstones: createTombstoneRepository(db),
    receipts: createReceiptRepository(db),
    devices: createDeviceRepository(db),
    deliveries: createDeliveryRepository(db),
  };
}
