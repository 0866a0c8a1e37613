import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { awaitDelivery } from '../../mobile/src/services/queue/awaitDelivery';
import { flushQueue } from '../../mobile/src/services/queue/flushQueue';
import { applyQueuedWrites } from '../../mobile/src/services/queue/localRecords';
import { createApiUser } from '../support/apiUser';
import {
  buildProgramSave,
  DAY_MS,
  listSavedThemes,
  listThemes,
  PUBLISH_COMMAND,
  shiftClock,
  test,
} from './offlineTest';
import { SimulatedDevice } from './simulatedDevice';

test('a write survives a kill that follows its save immediately', async ({ team, program, device }) => {
  await device.queueCommands(program, buildProgramSave(program, { theme: 'Hope' }));

  await device.launchApp();
  await device.runSync();

  expect(await listSavedThemes(team, program)).toEqual(['Hope']);
});

test('a save that does not fit on the disk fails, and leaves no Publish queued without it', async ({
  program,
  device,
}) => {
  device.disk.maximumValueLength = 500;

  const saving = device.queueCommands(program, buildProgramSave(program, { theme: 'Hope' }), PUBLISH_COMMAND);

  await expect(saving).rejects.toThrow('This couldn’t be saved on this device.');
  await device.launchApp();
  expect(device.listQueuedWrites()).toEqual([]);
});

test('a write whose reply was lost stays queued, and its repeat changes nothing', async ({
  team,
  program,
  device,
}) => {
  await device.queueCommands(program, buildProgramSave(program, { theme: 'Hope' }));
  device.networkMode = 'losingReplies';
  await device.runSync();
  expect(device.listQueuedWrites()).toHaveLength(1);

  device.networkMode = 'online';
  await device.runSync();

  expect(device.listQueuedWrites()).toEqual([]);
  expect(await listSavedThemes(team, program)).toEqual(['Hope']);
});

test('an unanswered Publish reads as waiting, never as published', async ({ team, program, device }) => {
  await team.editor.post(`/programs/${program.id}/unpublish`);
  await device.runSync();
  device.networkMode = 'offline';

  await device.queueCommands(program, PUBLISH_COMMAND);

  expect(await awaitDelivery(device.session, program.id)).toBe('waiting');
  const localPrograms = applyQueuedWrites(
    device.getWorkspace(team.ward.id)!.programs,
    device.listQueuedWrites(),
  );
  expect(localPrograms).toMatchObject([{ status: 'draft', pending: 'waiting' }]);
});

test('a sent write stays visible if the app is killed before the next refresh', async ({
  program,
  device,
}) => {
  await device.queueCommands(program, buildProgramSave(program, { theme: 'Hope' }));

  await flushQueue(device.session);
  await device.launchApp();

  expect(device.getWorkspace(program.wardId)!.programs).toMatchObject([{ theme: 'Hope' }]);
});

test('a program created, edited and published offline arrives in order', async ({
  team,
  program,
  device,
}) => {
  const newProgram = { ...program, id: randomUUID(), revision: 0, date: '2027-01-17' };
  await device.queueCommands(newProgram, buildProgramSave(newProgram, { theme: 'First' }));
  await device.queueCommands(newProgram, buildProgramSave(newProgram, { theme: 'Second' }), PUBLISH_COMMAND);

  await device.runSync();

  expect(await listThemes(team, 'published')).toEqual(['', 'Second']);
});

test('writes keep their order when the device clock is set back', async ({ team, program, device }) => {
  await device.queueCommands(program, buildProgramSave(program, { theme: 'First' }));
  shiftClock(-DAY_MS);
  await device.queueCommands(program, buildProgramSave(program, { theme: 'Second' }));

  await device.runSync();

  expect(await listThemes(team, 'working')).toEqual(['Second']);
});

test('two browser tabs do not overwrite each other’s queued writes', async ({
  api,
  team,
  program,
  device,
}) => {
  const secondTab = new SimulatedDevice(api.url, device.disk);
  await secondTab.launchApp();
  await secondTab.signIn(team.editor);
  await device.queueCommands(program, buildProgramSave(program, { theme: 'First' }));
  shiftClock(1000);
  await secondTab.queueCommands(program, buildProgramSave(program, { theme: 'Second' }));

  await device.launchApp();
  await device.runSync();

  expect(await listSavedThemes(team, program)).toEqual(['First', 'Second']);
});

test.for([429, 500, 503])('a write is retried after status %i', async (status, { team, program, device }) => {
  await device.queueCommands(program, buildProgramSave(program, { theme: 'Hope' }));
  const body = { code: 'unavailable', message: 'Try again.' };
  vi.spyOn(device, 'sendRequest').mockResolvedValueOnce({ status, body, etag: null });
  await device.runSync();
  expect(device.listQueuedWrites()).toMatchObject([{ refusal: null }]);

  await device.runSync();

  expect(await listSavedThemes(team, program)).toEqual(['Hope']);
});

test('a 401 asks for sign-in, after which the queue is sent', async ({ api, team, program, device }) => {
  await device.queueCommands(program, buildProgramSave(program, { theme: 'Hope' }));
  await team.editor.post('/auth/sign-out');
  await device.runSync();
  await device.launchApp();
  expect(device.services.state.getState()).toMatchObject({ session: null, expiredEmail: team.editor.email });

  await device.signIn(await createApiUser(api, 'Joy Tanner', team.editor.email));
  await device.runSync();

  expect(await listSavedThemes(team, program)).toEqual(['Hope']);
});

test('the queue of an expired account is kept, and not sent by the next account', async ({
  team,
  program,
  device,
}) => {
  await device.queueCommands(program, buildProgramSave(program, { theme: 'Hope' }));
  await team.editor.post('/auth/sign-out');
  await device.runSync();

  await device.signIn(team.admin);
  await device.runSync();

  expect(await listSavedThemes(team, program)).toEqual([]);
  const editorKeys = [...device.disk.entries.keys()].filter((key) => key.includes(team.editor.id));
  expect(editorKeys).toEqual([expect.stringContaining('/queue/')]);
});
