import { beforeEach, expect, test, vi } from 'vitest';
import { asyncDeviceStorage } from '../../mobile/adapters/asyncDeviceStorage';

const ANDROID_ROW_BYTES = 2 * 1024 * 1024;
const LARGE_VALUE = '神戸市'.repeat(600_000);

const { rows, asyncStorage } = vi.hoisted(() => {
  // Rows are UTF-8, as in SQLite, which corrupts half of a surrogate pair.
  const rows = new Map<string, Buffer>();
  const asyncStorage = {
    getAllKeys: async () => [...rows.keys()].reverse(),
    multiGet: async (keys: string[]) => keys.map((key) => [key, rows.get(key)?.toString() ?? null]),
    multiSet: async (pairs: [string, string][]) =>
      pairs.forEach(([key, value]) => rows.set(key, Buffer.from(value))),
    multiRemove: async (keys: string[]) => keys.forEach((key) => rows.delete(key)),
  };
  return { rows, asyncStorage };
});
vi.mock('@react-native-async-storage/async-storage', () => ({ default: asyncStorage }));

beforeEach(() => rows.clear());

test('a value above Android’s row limit is split into smaller rows, and read back whole', async () => {
  await asyncDeviceStorage.writeEntries({ key: LARGE_VALUE });

  expect(Math.max(...[...rows.values()].map((row) => row.length))).toBeLessThan(ANDROID_ROW_BYTES);
  expect(await asyncDeviceStorage.readEntries('key')).toEqual({ key: LARGE_VALUE });
});

test('a surrogate pair is never split between rows', async () => {
  const value = `a${'🎵'.repeat(300_000)}`;

  await asyncDeviceStorage.writeEntries({ key: value });

  expect(await asyncDeviceStorage.readEntries('key')).toEqual({ key: value });
});

test('a shorter value is read back alone, even if the app is killed before the old rows are removed', async () => {
  await asyncDeviceStorage.writeEntries({ key: LARGE_VALUE });
  vi.spyOn(asyncStorage, 'multiRemove').mockRejectedValueOnce(new Error('The process was killed'));

  await expect(asyncDeviceStorage.writeEntries({ key: 'short' })).rejects.toThrow();

  expect(await asyncDeviceStorage.readEntries('key')).toEqual({ key: 'short' });
});

test('removing a key removes all of its rows and no others', async () => {
  await asyncDeviceStorage.writeEntries({ key: LARGE_VALUE, key2: 'kept' });

  await asyncDeviceStorage.writeEntries({ key: null });

  expect([...rows.keys()]).toEqual(['key2#000']);
});

test('a read returns only the keys with the prefix', async () => {
  await asyncDeviceStorage.writeEntries({ 'first/key': 'one', 'second/key': 'two' });

  expect(await asyncDeviceStorage.readEntries('first/')).toEqual({ 'first/key': 'one' });
});
