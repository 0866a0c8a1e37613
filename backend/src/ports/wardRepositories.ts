import type { Invite, RemovedFollower, RoleAssignment } from '@prelude/domain/access/accessSchemas';
import type { Role } from '@prelude/domain/access/roles';
import type { NotificationChoices } from '@prelude/domain/notifications/deviceSchemas';
import type { BoundingBox } from '@prelude/domain/wards/distance';
import type { WardSettings } from '@prelude/domain/wards/wardSchemas';
import type { StoredSession, StoredUser } from './accountRepositories';

/** The columns of a ward that a reply can hold. */
export interface WardDetails extends WardSettings {
  id: string;
  code: string;
}

export interface StoredWard extends WardDetails {
  createdBy: string | null;
  /** Changes with anything that members read. */
  contentVersion: string;
  /** Changes with anything that leaders read. */
  workspaceVersion: string;
}

/** `role` and `ward` are null when the session's user is not a member. */
export interface SessionWardAccess {
  session: StoredSession;
  role: Role | null;
  ward: Pick<StoredWard, 'timeZone' | 'contentVersion' | 'workspaceVersion'> | null;
}

export interface WardRepository {
  find(wardId: string): Promise<StoredWard | undefined>;
  findByCode(code: string): Promise<StoredWard | undefined>;
  /** Session, membership and versions in one query: it is all that a 304 needs. */
  findAccess(tokenHash: string, wardId: string): Promise<SessionWardAccess | undefined>;
  /** Locks the row until the transaction ends, which serializes all writes to the ward. */
  lock(wardId: string): Promise<StoredWard | undefined>;
  /** Waits for, and then blocks, the holders of `lock`, but not other holders of this one. */
  lockShared(wardId: string): Promise<StoredWard | undefined>;
  listWithin(box: BoundingBox): Promise<StoredWard[]>;
  countCreatedBy(userId: string): Promise<number>;
  /** Returns false if `code` was ever issued before. */
  reserveCode(code: string): Promise<boolean>;
  insert(ward: StoredWard): Promise<void>;
  update(wardId: string, changes: Partial<StoredWard>): Promise<void>;
  /** Cascades to every row of the ward except its reserved codes. */
  delete(wardId: string): Promise<void>;
}

export interface MembershipKey {
  wardId: string;
  userId: string;
}

/** A follow and its membership start and end together, so they share a row. */
export interface StoredMembership extends MembershipKey, RoleAssignment {
  joinedAt: Date;
  lastViewedProgramId: string | null;
  lastViewedAt: Date | null;
  notificationChoices: NotificationChoices | null;
}

export interface StoredFollow {
  membership: Omit<StoredMembership, keyof MembershipKey | 'joinedAt'>;
  ward: WardDetails;
}

export interface MembershipRepository {
  find(key: MembershipKey): Promise<StoredMembership | undefined>;
  listByUser(userId: string): Promise<{ membership: StoredMembership; ward: StoredWard }[]>;
  listByWard(wardId: string): Promise<{ membership: StoredMembership; user: StoredUser }[]>;
  countAdmins(wardId: string): Promise<number>;
  insert(membership: StoredMembership): Promise<void>;
  update(key: MembershipKey, changes: Partial<StoredMembership>): Promise<void>;
  /** Cascades to the user's devices for the ward. */
  delete(key: MembershipKey): Promise<void>;
}

export interface RemovalRepository {
  exists(key: MembershipKey): Promise<boolean>;
  listByWard(wardId: string): Promise<RemovedFollower[]>;
  insert(key: MembershipKey): Promise<void>;
  delete(key: MembershipKey): Promise<void>;
}

export interface StoredInvite extends Omit<Invite, 'expiresAt'> {
  expiresAt: Date;
}

export interface InviteRepository {
  find(inviteId: string): Promise<StoredInvite | undefined>;
  listPendingByWard(wardId: string): Promise<StoredInvite[]>;
  listPendingByEmail(email: string): Promise<{ invite: StoredInvite; wardName: string }[]>;
  upsert(invite: StoredInvite): Promise<void>;
  revokePending(wardId: string, email: string): Promise<void>;
  deleteByEmail(email: string): Promise<void>;
  deleteExpiredBefore(cutoff: Date): Promise<void>;
}
