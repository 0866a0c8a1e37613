import type { Announcement } from '@prelude/domain/announcements/announcementSchemas';
import type { NotificationChoices } from '@prelude/domain/notifications/deviceSchemas';
import type { Program, WorkingProgram } from '@prelude/domain/programs/programSchemas';
import type { WardContent, WardUsage, WardWorkspace } from '@prelude/domain/wards/snapshotSchemas';
import { createStore } from 'zustand/vanilla';
import type { DeviceStorage } from '../ports/deviceStorage';
import { createSerialRunner } from '../services/concurrency';
import { createPersistentMap, type MapChanges } from './persistentMap';
import type { QueuedWrite } from './queuedWrite';
import { decodeEntry, encodeEntry } from './storageFormat';
import type {
  Draft,
  EarlierPages,
  Notice,
  Snapshot,
  StoredAccount,
  SyncStatus,
  WardView,
} from './storedValues';

const UNSENT_WORK_KEY = /\/(queue|drafts)\//;

function getAccountPrefix(userId: string): string {
  return `prelude/accounts/${userId}/`;
}

export async function eraseAccountEntries(
  storage: DeviceStorage,
  userId: string,
  scope: 'all' | 'cacheOnly',
): Promise<void> {
  const keys = Object.keys(await storage.readEntries(getAccountPrefix(userId)));
  const erasedKeys = scope === 'all' ? keys : keys.filter((key) => !UNSENT_WORK_KEY.test(key));
  await storage.writeEntries(Object.fromEntries(erasedKeys.map((key) => [key, null])));
}

function createEarlierPagesStore<Entry>() {
  return createStore<Record<string, EarlierPages<Entry> | undefined>>(() => ({}));
}

/** Entries are stored under `prelude/accounts/<userId>/<store name>/<key>`. */
export async function loadAccountStores(storage: DeviceStorage, userId: string) {
  const entries = await storage.readEntries(getAccountPrefix(userId));
  const status = createStore<SyncStatus>(() => ({
    isOffline: false,
    refreshError: null,
    hasStorageFailure: false,
  }));
  const runSerially = createSerialRunner();
  let isClosed = false;

  function openMap<Value>(storeName: string) {
    const prefix = `${getAccountPrefix(userId)}${storeName}/`;
    const initialValues: Record<string, Value> = {};
    for (const [key, json] of Object.entries(entries)) {
      const value = key.startsWith(prefix) ? decodeEntry(json, storeName) : undefined;
      if (value !== undefined) initialValues[key.slice(prefix.length)] = value as Value;
    }

    async function writeChanges(changes: MapChanges<Value>): Promise<void> {
      if (isClosed) throw new Error(`Store "${storeName}" is closed`);
      const encodedChanges = Object.entries(changes).map(
        ([key, value]) => [prefix + key, value === undefined ? null : encodeEntry(value)] as const,
      );
      await runSerially(() => storage.writeEntries(Object.fromEntries(encodedChanges)));
    }
    return createPersistentMap({
      initialValues,
      writeChanges,
      onWriteFailure: () => status.setState({ hasStorageFailure: !isClosed }),
    });
  }

  return {
    status,
    // Keyed by user id.
    account: openMap<StoredAccount>('account'),
    currentWardId: openMap<string>('currentWardId'),
    // Keyed by ward id.
    content: openMap<Snapshot<WardContent>>('content'),
    workspace: openMap<Snapshot<WardWorkspace>>('workspace'),
    usage: openMap<Snapshot<WardUsage>>('usage'),
    wardViews: openMap<WardView>('wardViews'),
    notificationChoices: openMap<NotificationChoices>('notificationChoices'),
    earlierPrograms: createEarlierPagesStore<Program>(),
    earlierWorkingPrograms: createEarlierPagesStore<WorkingProgram>(),
    earlierAnnouncements: createEarlierPagesStore<Announcement>(),
    // Keyed by write id.
    queue: openMap<QueuedWrite>('queue'),
    // A key starts with the id of the record or ward that it concerns.
    drafts: openMap<Draft>('drafts'),
    notices: openMap<Notice>('notices'),

    /** Waits for pending disk writes and refuses later ones, so a late response cannot undo an erase. */
    close(): Promise<void> {
      isClosed = true;
      return runSerially(() => Promise.resolve());
    },
  };
}
export type AccountStores = Awaited<ReturnType<typeof loadAccountStores>>;
