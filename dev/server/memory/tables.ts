import type {
  StoredSession,
  StoredSignInCode,
  StoredUser,
} from '@prelude/backend/src/ports/accountRepositories';
import type { StoredDevice } from '@prelude/backend/src/ports/pushRepositories';
import type {
  StoredAnnouncement,
  StoredMissionary,
  StoredPerson,
  StoredProgram,
  StoredPublication,
  StoredRevision,
  StoredTemplate,
  Tombstone,
  WriteReceipt,
} from '@prelude/backend/src/ports/recordRepositories';
import type {
  MembershipKey,
  StoredInvite,
  StoredMembership,
  StoredWard,
} from '@prelude/backend/src/ports/wardRepositories';

type Predicate<Row> = (row: Row) => boolean;

/** Writes replace `rows` and never mutate a row, so a transaction's snapshot is a shallow copy. */
export class Table<Row extends object> {
  rows: readonly Row[] = [];

  async find(predicate: Predicate<Row>): Promise<Row | undefined> {
    return this.rows.find(predicate);
  }

  async list(predicate: Predicate<Row>): Promise<Row[]> {
    return this.rows.filter(predicate);
  }

  async count(predicate: Predicate<Row>): Promise<number> {
    return this.rows.filter(predicate).length;
  }

  async insert(...rows: Row[]): Promise<void> {
    this.rows = [...this.rows, ...rows];
  }

  async upsert(predicate: Predicate<Row>, row: Row): Promise<void> {
    await this.delete(predicate);
    await this.insert(row);
  }

  async update(predicate: Predicate<Row>, changes: Partial<Row>): Promise<void> {
    this.rows = this.rows.map((row) => (predicate(row) ? { ...row, ...changes } : row));
  }

  async delete(predicate: Predicate<Row>): Promise<void> {
    this.rows = this.rows.filter((row) => !predicate(row));
  }
}

export function createTables() {
  return {
    users: new Table<StoredUser>(),
    sessions: new Table<StoredSession>(),
    signInCodes: new Table<StoredSignInCode>(),
    rateEvents: new Table<{ key: string; occurredAt: Date }>(),
    wardCodes: new Table<{ code: string }>(),
    wards: new Table<StoredWard>(),
    memberships: new Table<StoredMembership>(),
    removals: new Table<MembershipKey>(),
    invites: new Table<StoredInvite>(),
    programs: new Table<StoredProgram>(),
    publications: new Table<StoredPublication>(),
    revisions: new Table<StoredRevision>(),
    announcements: new Table<StoredAnnouncement>(),
    people: new Table<StoredPerson>(),
    missionaries: new Table<StoredMissionary>(),
    templates: new Table<StoredTemplate>(),
    tombstones: new Table<Tombstone>(),
    receipts: new Table<WriteReceipt>(),
    devices: new Table<StoredDevice>(),
    deliveries: new Table<{ announcementId: string; deviceId: string; claimedAt: Date }>(),
    deliveryJobs: new Table<{ announcementId: string }>(),
  };
}
export type Tables = ReturnType<typeof createTables>;

export function copyTables(tables: Tables): Tables {
  const copy = createTables();
  for (const name of Object.keys(tables) as (keyof Tables)[]) Object.assign(copy[name], tables[name]);
  return copy;
}

/** An inner join on `table.id`: the matching row as a one-element array, or an empty array. */
export function joinById<Row extends { id: string }>(table: Table<Row>, id: string | null): Row[] {
  return table.rows.filter((row) => row.id === id);
}
