import { randomUUID } from 'node:crypto';
import { createItem } from '@prelude/domain/programs/programContent';
import { describe, expect, vi } from 'vitest';
import {
  discardParkedWrites,
  retryParkedWrites,
  saveParkedWritesAsNew,
} from '../../mobile/src/services/queue/parkedWrites';
import { unfollowWard } from '../../mobile/src/services/wards/follows';
import { requireSuccess } from '../support/wardTeam';
import {
  buildMissionarySave,
  buildProgramSave,
  listThemes,
  PUBLISH_COMMAND,
  saveAsAdmin,
  test,
} from './offlineTest';

describe('a new program whose date is taken', () => {
  let duplicate: { id: string; wardId: string; revision: number };

  test.beforeEach(async ({ program, device }) => {
    duplicate = { id: randomUUID(), wardId: program.wardId, revision: 0 };
    await device.queueCommands(duplicate, buildProgramSave(program, { theme: 'Duplicate' }), PUBLISH_COMMAND);
    await device.runSync();
  });

  test('is parked on disk with the reason, together with the Publish behind it', async ({ device }) => {
    await device.launchApp();

    expect(device.listQueuedWrites()).toMatchObject([
      { action: 'save', refusal: { message: 'There is already a program for January 10, 2027.' } },
      { action: 'publish', refusal: null },
    ]);
  });

  test('does not block the writes of other records', async ({ team, device }) => {
    await device.queueCommands({ ...duplicate, id: randomUUID() }, buildMissionarySave({}));
    await device.runSync();

    expect(device.getContent(team.ward.id)!.missionaries).toHaveLength(1);
  });

  test('is replaced by a corrected save', async ({ team, program, device }) => {
    await device.queueCommands(duplicate, buildProgramSave(program, { date: '2027-01-17', theme: 'Fixed' }));
    await device.runSync();

    expect(device.listQueuedWrites()).toEqual([]);
    expect(await listThemes(team, 'working')).toEqual(['', 'Fixed']);
  });

  test('is sent by a retry once the date is free', async ({ team, program, device }) => {
    await saveAsAdmin(team, program, { date: '2027-01-17' });
    await requireSuccess(team.admin.post(`/programs/${program.id}/publish`));

    await retryParkedWrites(device.session, duplicate.id);
    await device.runSync();

    expect(await listThemes(team, 'published')).toEqual(['Duplicate', '']);
  });

  test('can be discarded', async ({ device }) => {
    await discardParkedWrites(device.session, duplicate.id);
    await device.runSync();

    expect(device.disk.dumpText()).not.toContain(duplicate.id);
  });
});

describe('a queued edit of a program that was deleted', () => {
  test.beforeEach(async ({ team, program, device }) => {
    await requireSuccess(team.admin.delete(`/programs/${program.id}`));
    await device.queueCommands(program, buildProgramSave(program, { theme: 'Hope' }));
    await device.runSync();
  });

  test('does not restore the program', async ({ team, device }) => {
    expect(await listThemes(team, 'working')).toEqual([]);
    expect(device.listQueuedWrites()).toMatchObject([{ refusal: { code: 'deleted' } }]);
  });

  test('can be saved as a new program', async ({ team, program, device }) => {
    await saveParkedWritesAsNew(device.session, program.id);
    await device.runSync();

    expect(await listThemes(team, 'working')).toEqual(['Hope']);
  });
});

test('a save above the request size limit is parked instead of retried', async ({ program, device }) => {
  const items = Array.from({ length: 60 }, () =>
    createItem(randomUUID(), 'note', { text: 'x'.repeat(5000) }),
  );
  await device.queueCommands(program, buildProgramSave(program, { items }));

  // The server closes the connection, which can fail an upload before its 413 is read.
  await vi.waitFor(
    async () => {
      await device.runSync();
      expect(device.listQueuedWrites()[0]!.refusal).not.toBeNull();
    },
    { timeout: 30_000 },
  );
});

test('deleting a record that the server never stored is not a refusal', async ({ team, device }) => {
  await device.queueCommands(
    { id: randomUUID(), wardId: team.ward.id, revision: 0 },
    { action: 'delete', kind: 'program' },
  );

  await device.runSync();

  expect(device.listQueuedWrites()).toEqual([]);
});

test('a refusal does not restore a write that was discarded while in flight', async ({ program, device }) => {
  await device.queueCommands(program, buildProgramSave(program, { theme: 'Hope' }));
  vi.spyOn(device, 'sendRequest').mockImplementationOnce(async (request) => {
    await unfollowWard(device.session, program.wardId);
    return device.sendRequest(request);
  });

  await device.runSync();

  expect(device.listQueuedWrites()).toEqual([]);
});
