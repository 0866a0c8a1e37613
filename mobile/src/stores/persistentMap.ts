import { createStore, type StoreApi } from 'zustand/vanilla';

/** An undefined value removes its key. */
export type MapChanges<Value> = Record<string, Value | undefined>;

/**
 * A store that persists each key as its own entry. Unlike one persisted object, a change rewrites only
 * its key, and two browser tabs cannot overwrite each other's queued writes.
 */
export interface PersistentMap<Value> extends Omit<StoreApi<Record<string, Value>>, 'setState'> {
  get(key: string): Value | undefined;
  /** Updates memory at once, then the disk. It never rejects: a disk failure goes to `onWriteFailure`. */
  set(key: string, value: Value | undefined): Promise<void>;
  /** Updates the disk, then memory. It rejects, leaving both unchanged, if the disk write fails. */
  commit(changes: MapChanges<Value>): Promise<void>;
}

interface PersistentMapOptions<Value> {
  initialValues: Record<string, Value>;
  writeChanges: (changes: MapChanges<Value>) => Promise<void>;
  onWriteFailure: () => void;
}

export function createPersistentMap<Value>({
  initialValues,
  writeChanges,
  onWriteFailure,
}: PersistentMapOptions<Value>): PersistentMap<Value> {
  const { setState, ...store } = createStore(() => initialValues);

  function applyChanges(changes: MapChanges<Value>): void {
    const values = { ...store.getState() };
    for (const [key, value] of Object.entries(changes)) {
      if (value === undefined) delete values[key];
      else values[key] = value;
    }
    setState(values, true);
  }

  return {
    ...store,
    get: (key) => store.getState()[key],
    set(key, value) {
      applyChanges({ [key]: value });
      return writeChanges({ [key]: value }).catch(onWriteFailure);
    },
    async commit(changes) {
      try {
        await writeChanges(changes);
      } catch (error) {
        // A browser's storage has no transactions: when it is full, the small entries of a batch still get written.
        const previousValues = Object.keys(changes).map((key) => [key, store.getState()[key]] as const);
        await writeChanges(Object.fromEntries(previousValues)).catch(onWriteFailure);
        throw error;
      }
      applyChanges(changes);
    },
  };
}
