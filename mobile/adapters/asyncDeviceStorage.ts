import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from '../src/ports/deviceStorage';

// Android cannot read a row above about 2 MB, so a value is stored as rows named `<key>#<index>`.
// 500,000 UTF-16 code units are at most 1.5 MB of UTF-8.
const CHUNK_LENGTH = 500_000;
const HIGH_SURROGATE = /[\uD800-\uDBFF]/;

function splitIntoRows(key: string, value: string): [string, string][] {
  const rows: [string, string][] = [];
  for (let start = 0; start < value.length;) {
    const limit = start + CHUNK_LENGTH;
    const end = HIGH_SURROGATE.test(value.charAt(limit - 1)) ? limit - 1 : limit;
    rows.push([`${key}#${String(rows.length).padStart(3, '0')}`, value.slice(start, end)]);
    start = end;
  }
  return rows;
}

function toEntryKey(rowKey: string): string {
  return rowKey.slice(0, rowKey.lastIndexOf('#'));
}

export const asyncDeviceStorage: DeviceStorage = {
  async readEntries(keyPrefix) {
    const rowKeys = (await AsyncStorage.getAllKeys()).filter((rowKey) => rowKey.startsWith(keyPrefix)).sort();
    const entries: Record<string, string> = {};
    if (rowKeys.length === 0) return entries;
    for (const [rowKey, chunk] of await AsyncStorage.multiGet(rowKeys)) {
      const key = toEntryKey(rowKey);
      entries[key] = (entries[key] ?? '') + (chunk ?? '');
    }
    return entries;
  },

  async writeEntries(entries) {
    const rows = new Map(Object.entries(entries).flatMap(([key, value]) => splitIntoRows(key, value ?? '')));
    const staleRowKeys = (await AsyncStorage.getAllKeys()).filter(
      (rowKey) => toEntryKey(rowKey) in entries && !rows.has(rowKey),
    );
    // Stale rows are emptied in the same transaction, so a kill before multiRemove leaves no mixed value.
    for (const rowKey of staleRowKeys) rows.set(rowKey, '');
    if (rows.size > 0) await AsyncStorage.multiSet([...rows]);
    if (staleRowKeys.length > 0) await AsyncStorage.multiRemove(staleRowKeys);
  },
};
