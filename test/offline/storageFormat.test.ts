import { expect } from 'vitest';
import { decodeEntry, type StorageMigration } from '../../mobile/src/stores/storageFormat';
import { buildProgramSave, test } from './offlineTest';

const MIGRATIONS: StorageMigration[] = [
  (value, storeName) => (storeName === 'content' ? undefined : `${value}, then 2`),
  (value) => `${value}, then 3`,
];

function encodeAtVersion(formatVersion: number): string {
  return JSON.stringify({ formatVersion, value: `format ${formatVersion}` });
}

test.for([
  { formatVersion: 1, expected: 'format 1, then 2, then 3' },
  { formatVersion: 2, expected: 'format 2, then 3' },
  { formatVersion: 3, expected: 'format 3' },
])(
  'an entry of format $formatVersion goes through each later migration in order',
  ({ formatVersion, expected }) => {
    expect(decodeEntry(encodeAtVersion(formatVersion), 'queue', MIGRATIONS)).toBe(expected);
  },
);

test('a cached value that one migration drops skips the later ones', () => {
  expect(decodeEntry(encodeAtVersion(1), 'content', MIGRATIONS)).toBeUndefined();
});

test('the queue and the cache are separate entries of one account, each with a format version', async ({
  team,
  program,
  device,
}) => {
  await device.queueCommands(program, buildProgramSave(program, { theme: 'Hope' }));

  for (const storeName of ['queue', 'content']) {
    const entries = await device.disk.readEntries(`prelude/accounts/${team.editor.id}/${storeName}/`);
    expect(Object.values(entries).map((json) => JSON.parse(json))).toMatchObject([{ formatVersion: 1 }]);
  }
});

test('a corrupt cache entry is downloaded again, and does not affect the queue', async ({
  team,
  program,
  device,
}) => {
  await device.queueCommands(program, buildProgramSave(program, { theme: 'Hope' }));
  device.disk.entries.set(`prelude/accounts/${team.editor.id}/workspace/${program.wardId}`, '{"formatVer');

  await device.launchApp();
  await device.runSync();

  expect(device.getWorkspace(program.wardId)!.programs).toMatchObject([{ theme: 'Hope' }]);
});

test('a write queued by a newer release is ignored and stays on disk', async ({ team, device }) => {
  const key = `prelude/accounts/${team.editor.id}/queue/newer`;
  device.disk.entries.set(key, encodeAtVersion(99));

  await device.launchApp();
  await device.runSync();

  expect(device.listQueuedWrites()).toEqual([]);
  expect(device.disk.entries.get(key)).toBe(encodeAtVersion(99));
});
