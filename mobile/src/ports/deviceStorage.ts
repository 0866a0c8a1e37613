export interface DeviceStorage {
  /** Returns every entry whose key starts with `keyPrefix`. */
  readEntries(keyPrefix: string): Promise<Record<string, string>>;
  /** A null value removes its key. */
  writeEntries(entries: Record<string, string | null>): Promise<void>;
}
