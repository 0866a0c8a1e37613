import type { StoredFollow } from './wardRepositories';

export interface StoredUser {
  id: string;
  email: string;
  displayName: string;
  createdAt: Date;
}

export interface UserRepository {
  find(userId: string): Promise<StoredUser | undefined>;
  findByEmail(email: string): Promise<StoredUser | undefined>;
  /** Locks the row until the transaction ends. Lock a user before any ward, to avoid deadlocks. */
  lock(userId: string): Promise<StoredUser | undefined>;
  insert(user: StoredUser): Promise<void>;
  rename(userId: string, displayName: string): Promise<void>;
  /** Cascades to sessions, memberships, removals, devices and receipts; other references become null. */
  delete(userId: string): Promise<void>;
}

export interface StoredSession {
  tokenHash: string;
  userId: string;
  lastUsedAt: Date;
}

export interface SessionAccount {
  session: StoredSession;
  user: StoredUser;
  /** Oldest first. */
  follows: StoredFollow[];
  hasPendingInvites: boolean;
}

export interface SessionRepository {
  find(tokenHash: string): Promise<StoredSession | undefined>;
  /** Session, user and follows in one query: every refresh of the app reads them. */
  findAccount(tokenHash: string): Promise<SessionAccount | undefined>;
  insert(session: StoredSession): Promise<void>;
  setLastUsedAt(tokenHash: string, lastUsedAt: Date): Promise<void>;
  /** Cascades to the session's devices. */
  delete(tokenHash: string): Promise<void>;
  deleteUsedBefore(cutoff: Date): Promise<void>;
}

export interface StoredSignInCode {
  email: string;
  codeHmac: string;
  expiresAt: Date;
  failureCount: number;
}

export interface SignInCodeRepository {
  find(email: string): Promise<StoredSignInCode | undefined>;
  upsert(code: StoredSignInCode): Promise<void>;
  delete(email: string): Promise<void>;
  deleteExpired(now: Date): Promise<void>;
}

export interface RateEventRepository {
  /** Serializes the transactions that use `key`. */
  lock(key: string): Promise<void>;
  countSince(key: string, since: Date): Promise<number>;
  insert(key: string, occurredAt: Date): Promise<void>;
  delete(key: string, occurredAt: Date): Promise<void>;
  deleteBefore(cutoff: Date): Promise<void>;
}
