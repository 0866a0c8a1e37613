import { randomUUID } from 'node:crypto';
import { describe, expect, vi } from 'vitest';
import { deleteAccount, signOut } from '../../mobile/src/services/session/sessionLifecycle';
import { storeAccount } from '../../mobile/src/services/sync/storeAccount';
import { recordProgramView } from '../../mobile/src/services/sync/wardViews';
import { unfollowWard } from '../../mobile/src/services/wards/follows';
import { requireSuccess } from '../support/wardTeam';
import { buildMissionarySave, buildProgramSave, PUBLISH_COMMAND, test } from './offlineTest';

const PUBLIC_NAME = 'Sione Fakalelu';
const PRIVATE_NOTE = 'Sustain Ravi Haverleigh';
const RETURNED_MISSIONARY_EMAIL = 'returned@example.org';

test.beforeEach(async ({ program, device }) => {
  const { wardId } = program;
  const items = program.items.map((item) => ({ ...item, privateNote: PRIVATE_NOTE }));
  await device.queueCommands(program, buildProgramSave(program, { items }), PUBLISH_COMMAND);
  await device.queueCommands(
    { id: randomUUID(), wardId, revision: 0 },
    buildMissionarySave({ endDate: '2026-12-20', email: RETURNED_MISSIONARY_EMAIL }),
  );
  await device.runSync();
  await device.stores.drafts.set(program.id, { wardId, kind: 'program', baseRevision: 2, values: { items } });
  await recordProgramView(device.session, device.getContent(wardId)!.programs[0]!, { isCurrent: true });
  for (const text of [PUBLIC_NAME, PRIVATE_NOTE, RETURNED_MISSIONARY_EMAIL])
    expect(device.disk.dumpText()).toContain(text);
});

describe.for([
  { name: 'signing out', endSession: signOut },
  { name: 'deleting the account', endSession: deleteAccount },
])('$name', ({ endSession }) => {
  test('erases the cache, the drafts and the queue', async ({ program, device }) => {
    await device.queueCommands(program, PUBLISH_COMMAND);

    await endSession(device.services, device.session);

    expect([...device.disk.entries.keys()]).toEqual(['prelude/preferences']);
  });

  test('deletes exported files', async ({ device }) => {
    await endSession(device.services, device.session);

    expect(device.sharing.deleteTemporaryFiles).toHaveBeenCalledOnce();
  });

  test('cancels the reminders and the push registration', async ({ device }) => {
    await endSession(device.services, device.session);

    expect(device.reminders.replaceSchedule).toHaveBeenLastCalledWith([]);
    expect(device.push.unregister).toHaveBeenCalledWith(device.services.preferences.getState().deviceId);
  });
});

test('a response that arrives after sign-out is not stored', async ({ device }) => {
  vi.spyOn(device, 'sendRequest').mockImplementationOnce(async (request) => {
    const response = await device.sendRequest(request);
    await signOut(device.services, device.session);
    return response;
  });

  await device.runSync();

  expect([...device.disk.entries.keys()]).toEqual(['prelude/preferences']);
});

test('the token of an offline sign-out is revoked at the next online launch', async ({ team, device }) => {
  device.networkMode = 'offline';
  await signOut(device.services, device.session);
  await device.launchApp();
  expect((await team.editor.get('/me')).status).toBe(200);

  device.networkMode = 'online';
  await device.launchApp();

  expect((await team.editor.get('/me')).status).toBe(401);
});

test('unfollowing erases everything of the ward, including its unsent writes', async ({
  program,
  device,
}) => {
  await device.queueCommands(program, PUBLISH_COMMAND);

  await unfollowWard(device.session, program.wardId);
  await device.runSync();

  expect(device.disk.dumpText()).not.toContain(program.wardId);
});

test('being removed from a ward erases its content, and says why', async ({ team, device }) => {
  await requireSuccess(team.admin.delete(`/wards/${team.ward.id}/members/${team.editor.id}`));

  await device.runSync();

  expect(device.disk.dumpText()).not.toContain(PUBLIC_NAME);
  expect(device.listNoticeTitles()).toEqual(['You no longer follow Cedar Hollow Ward']);
});

describe('losing the editor role', () => {
  test.beforeEach(async ({ team: { admin, editor, ward } }) => {
    await requireSuccess(admin.patch(`/wards/${ward.id}/members/${editor.id}`, { role: 'member' }));
  });

  test('erases what only editors may see, and says why', async ({ device }) => {
    await device.runSync();

    expect(device.disk.dumpText()).not.toContain(PRIVATE_NOTE);
    expect(device.disk.dumpText()).not.toContain(RETURNED_MISSIONARY_EMAIL);
    expect(device.listNoticeTitles()).toEqual(['Your role in Cedar Hollow Ward changed']);
  });

  test('keeps a member’s copy of the ward if the rest of the refresh never arrives', async ({
    team,
    device,
  }) => {
    await storeAccount(device.session, (await team.editor.get('/me')).body);

    expect(device.getContent(team.ward.id)).toMatchObject({
      programs: [{ items: [{ personName: PUBLIC_NAME }] }],
      missionaries: [{ email: null }],
    });
  });

  test('parks the unsent writes with the server’s reason', async ({ program, device }) => {
    await device.queueCommands(program, buildProgramSave(program, { theme: 'Hope' }));

    await device.runSync();

    expect(device.listQueuedWrites()).toMatchObject([{ refusal: { code: 'forbidden' } }]);
  });
});
