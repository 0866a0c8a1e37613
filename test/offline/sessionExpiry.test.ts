import { describe, expect } from 'vitest';
import { deleteAccount } from '../../mobile/src/services/session/sessionLifecycle';
import { requireSuccess } from '../support/wardTeam';
import { buildProgramSave, test } from './offlineTest';
import type { SimulatedDevice } from './simulatedDevice';

async function attemptDeletion(device: SimulatedDevice, networkMode: SimulatedDevice['networkMode']) {
  device.networkMode = networkMode;
  await expect(deleteAccount(device.services, device.session)).rejects.toThrow();
  device.networkMode = 'online';
}

describe('an account deletion whose reply is lost', () => {
  test.beforeEach(({ device }) => attemptDeletion(device, 'losingReplies'));

  test('erases the device when it is retried', async ({ device }) => {
    await attemptDeletion(device, 'online');

    expect([...device.disk.entries.keys()]).toEqual(['prelude/preferences']);
  });

  test('erases the device at the next refresh, even after a relaunch', async ({ device }) => {
    await device.launchApp();

    await device.runSync();

    expect([...device.disk.entries.keys()]).toEqual(['prelude/preferences']);
  });
});

describe('a 401 for an account that still exists', () => {
  test('keeps the queue after a deletion that never reached the server', async ({
    team,
    program,
    device,
  }) => {
    await attemptDeletion(device, 'offline');
    await device.runSync();
    await device.queueCommands(program, buildProgramSave(program, { theme: 'Unsent theme' }));
    await requireSuccess(team.editor.post('/auth/sign-out'));

    await device.runSync();

    expect(device.disk.dumpText()).toContain('Unsent theme');
  });

  test('asks for sign-in if it answers a first deletion attempt', async ({ team, device }) => {
    await requireSuccess(team.editor.post('/auth/sign-out'));

    await attemptDeletion(device, 'online');

    expect(device.services.state.getState().expiredEmail).toBe(team.editor.email);
  });

  test('cancels the reminders', async ({ team, device }) => {
    await requireSuccess(team.editor.post('/auth/sign-out'));

    await device.runSync();

    expect(device.reminders.replaceSchedule).toHaveBeenLastCalledWith([]);
  });
});
