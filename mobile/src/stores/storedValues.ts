import type { Account } from '@prelude/domain/accounts/accountSchemas';
import type { LastView } from '@prelude/domain/programs/currentProgram';
import type { Program } from '@prelude/domain/programs/programSchemas';
import type { RecordKind } from './queuedWrite';

export interface StoredAccount extends Account {
  /** A DELETE /me has had no answer. The next refresh that finds the account replaces this value. */
  isDeletionUnconfirmed?: boolean;
}

/** A cached API response. */
export interface Snapshot<Body> {
  body: Body;
  /** Null once a write's reply has been merged into `body`. */
  etag: string | null;
}

/** What this device remembers about reading one ward. */
export interface WardView {
  lastView?: LastView;
  /** Kept here because an old program is outside the content snapshot. */
  lastViewedProgram?: Program;
  isLastViewSynced?: boolean;
  /** When the server last confirmed the content snapshot. */
  refreshedAt?: number;
  /** The latest `publishedAt` among the announcements that the user has seen. */
  announcementsSeenUntil?: string;
}

/** Form input that has not been saved yet. */
export interface Draft<Values = unknown> {
  wardId: string;
  kind: RecordKind;
  baseRevision: number;
  values: Values;
}

/** A message that stays on screen until the user dismisses it. */
export interface Notice {
  title: string;
  message: string;
}

/** The history that was loaded on demand, beyond a snapshot. It is kept in memory only. */
export interface EarlierPages<Entry> {
  /** Newest first. */
  entries: Entry[];
  hasMore: boolean;
}

export interface SyncStatus {
  isOffline: boolean;
  /** The message of the last refresh, if the server refused it. */
  refreshError: string | null;
  hasStorageFailure: boolean;
}
