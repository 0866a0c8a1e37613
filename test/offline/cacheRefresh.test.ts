import { expect, vi } from 'vitest';
import { flushQueue } from '../../mobile/src/services/queue/flushQueue';
import { loadEarlierPage, PUBLISHED_PROGRAM_LIST } from '../../mobile/src/services/sync/earlierPages';
import { refreshCache } from '../../mobile/src/services/sync/refresh';
import { getSyncIntervalMs } from '../../mobile/src/services/sync/syncInterval';
import { recordProgramView } from '../../mobile/src/services/sync/wardViews';
import { createSampleWardTeam, requireSuccess } from '../support/wardTeam';
import { buildProgramSave, DAY_MS, shiftClock, test } from './offlineTest';
import type { SimulatedDevice } from './simulatedDevice';

/** Runs `callback` once, after the server has answered the next request for `pathSuffix` and before the app gets the response. */
function interceptResponse(device: SimulatedDevice, pathSuffix: string, callback: () => unknown): void {
  const sendRequest = device.sendRequest.bind(device);
  const spy = vi.spyOn(device, 'sendRequest').mockImplementation(async (request) => {
    const response = await sendRequest(request);
    if (request.path.endsWith(pathSuffix)) {
      spy.mockRestore();
      await callback();
    }
    return response;
  });
}

test('launch reads the cache without sending a request', async ({ program, device }) => {
  const sendRequest = vi.spyOn(device, 'sendRequest');

  await device.launchApp();

  expect(device.getContent(program.wardId)!.programs).toMatchObject([{ id: program.id }]);
  expect(sendRequest).not.toHaveBeenCalled();
});

test('the cache survives failed refreshes, and never expires', async ({ program, device }) => {
  const expectedContent = device.getContent(program.wardId);
  device.networkMode = 'offline';
  shiftClock(3 * 365 * DAY_MS);

  await device.runSync();
  await device.launchApp();

  expect(device.getContent(program.wardId)).toEqual(expectedContent);
});

test('every followed ward is cached without being opened', async ({ api, team, device }) => {
  const { ward } = await createSampleWardTeam(api);
  await requireSuccess(team.editor.post('/follows', { code: ward.code }));

  await device.runSync();
  await device.launchApp();

  expect(device.getContent(ward.id)!.programs).not.toEqual([]);
  expect(device.getContent(ward.id)!.missionaries).not.toEqual([]);
});

test('a full disk is reported, and the refreshed content is still shown', async ({
  team,
  program,
  device,
}) => {
  await requireSuccess(team.admin.post(`/programs/${program.id}/unpublish`));
  device.disk.maximumValueLength = 0;

  await device.runSync();

  expect(device.stores.status.getState().hasStorageFailure).toBe(true);
  expect(device.getContent(program.wardId)!.programs).toEqual([]);
});

test('a slow refresh does not revert a save that was acknowledged meanwhile', async ({
  team,
  program,
  device,
}) => {
  await requireSuccess(team.admin.post(`/programs/${program.id}/unpublish`));
  interceptResponse(device, '/workspace', async () => {
    await device.queueCommands(program, buildProgramSave(program, { theme: 'Hope' }));
    await flushQueue(device.session);
  });

  await refreshCache(device.session);

  expect(device.getWorkspace(program.wardId)!.programs).toMatchObject([{ theme: 'Hope' }]);
});

test('an unpublished last viewed program is dropped even if the first refresh is interrupted', async ({
  team,
  program,
  openDevice,
}) => {
  const device = await openDevice(team.member);
  await recordProgramView(device.session, device.getContent(program.wardId)!.programs[0]!, {
    isCurrent: true,
  });
  await requireSuccess(team.admin.post(`/programs/${program.id}/unpublish`));
  interceptResponse(device, '/content', () => (device.networkMode = 'offline'));
  await device.runSync();

  device.networkMode = 'online';
  await device.runSync();

  expect(device.stores.wardViews.get(program.wardId)!.lastViewedProgram).toBeUndefined();
});

test('history has no gap if the snapshot moves on while an earlier page is loading', async ({
  api,
  openDevice,
}) => {
  const { member, ward } = await createSampleWardTeam(api, { pastWeekCount: 4 });
  const device = await openDevice(member);
  interceptResponse(device, '/programs', async () => {
    shiftClock(7 * DAY_MS);
    void refreshCache(device.session);
    await new Promise((resolve) => device.stores.content.subscribe(() => setImmediate(resolve)));
  });

  await loadEarlierPage(device.session, PUBLISHED_PROGRAM_LIST, ward.id);
  await device.runSync();

  const earlierDates = device.stores.earlierPrograms.getState()[ward.id]!.entries.map(({ date }) => date);
  expect(device.getContent(ward.id)!.programs[0]!.date).toBe('2027-01-03');
  expect(earlierDates).toEqual(['2026-12-27', '2026-12-20', '2026-12-13']);
});

test('a new device starts at the account’s last viewed program', async ({
  team,
  program,
  device,
  openDevice,
}) => {
  await recordProgramView(device.session, device.getContent(program.wardId)!.programs[0]!, {
    isCurrent: true,
  });
  await device.runSync();

  const newDevice = await openDevice(team.editor);

  expect(newDevice.stores.wardViews.get(program.wardId)!.lastView).toMatchObject({ programId: program.id });
});

test('the open app refreshes every minute on meeting day, and every 15 on other days', ({ device }) => {
  expect(getSyncIntervalMs(device.session)).toBe(15 * 60_000);
  shiftClock(5 * DAY_MS);
  expect(getSyncIntervalMs(device.session)).toBe(60_000);
});
