/** Converts a stored value to the next format version. `storeName` is a key of AccountStores, such as "queue". */
export type StorageMigration = (value: unknown, storeName: string) => unknown;

/**
 * The migration at index N converts format N + 1 to format N + 2.
 * One may return undefined to drop a cached value, but never a value of "queue" or "drafts".
 */
const MIGRATIONS: StorageMigration[] = [];

interface StoredEntry {
  formatVersion: number;
  value: unknown;
}

export function encodeEntry(value: unknown): string {
  return JSON.stringify({ formatVersion: MIGRATIONS.length + 1, value } satisfies StoredEntry);
}

function parseEntry(json: string): StoredEntry | null {
  try {
    return JSON.parse(json) as StoredEntry | null;
  } catch {
    return null;
  }
}

/** Returns undefined for a corrupt entry or one from a newer release. The entry itself stays on disk. */
export function decodeEntry(json: string, storeName: string, migrations = MIGRATIONS): unknown {
  const entry = parseEntry(json);
  if (!entry || entry.formatVersion > migrations.length + 1) return undefined;
  let { value } = entry;
  for (const migrate of migrations.slice(entry.formatVersion - 1)) {
    if (value !== undefined) value = migrate(value, storeName);
  }
  return value;
}
