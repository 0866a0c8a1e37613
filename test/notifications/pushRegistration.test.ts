import { setImmediate as flushPromises } from 'node:timers/promises';
import { expect } from 'vitest';
import { NetworkError } from '../../mobile/src/ports/apiClient';
import { startPushRegistration } from '../../mobile/src/services/notifications/pushRegistration';
import { followWard } from '../../mobile/src/services/wards/follows';
import type { SimulatedDevice } from '../offline/simulatedDevice';
import { createWardTeam } from '../support/wardTeam';
import { changeChoices, test } from './notificationTest';

/** Registrations succeed, except those that a test has rejected with mockRejectedValueOnce. */
async function startRegistration(phone: SimulatedDevice): Promise<void> {
  phone.push.register.mockResolvedValue(undefined);
  startPushRegistration(phone.services, phone.session);
  await flushPromises();
}

async function failFirstRegistration(phone: SimulatedDevice, wardId: string): Promise<void> {
  await changeChoices(phone, wardId, { pushEnabled: true, YW: true });
  phone.push.register.mockRejectedValueOnce(new NetworkError());
  await startRegistration(phone);
  phone.push.register.mockClear();
}

test('nothing is registered before the member opts in', async ({ phone }) => {
  await startRegistration(phone);

  expect(phone.push.register).not.toHaveBeenCalled();
});

test('a changed switch is registered with the device and ward ids', async ({ phone, team }) => {
  const { deviceId } = phone.services.preferences.getState();
  await changeChoices(phone, team.ward.id, { pushEnabled: true });
  await startRegistration(phone);

  await changeChoices(phone, team.ward.id, { pushEnabled: false });
  await flushPromises();

  expect(phone.push.register).toHaveBeenLastCalledWith(
    expect.objectContaining({ deviceId, wardId: team.ward.id, pushEnabled: false }),
  );
});

test('a successful registration is not repeated by a refresh', async ({ phone, team }) => {
  await changeChoices(phone, team.ward.id, { pushEnabled: true });
  await startRegistration(phone);

  await phone.runSync();

  expect(phone.push.register).toHaveBeenCalledOnce();
});

test('a failed registration is retried at the next launch', async ({ phone, team }) => {
  const { deviceId } = phone.services.preferences.getState();
  await failFirstRegistration(phone, team.ward.id);

  await phone.launchApp();
  await startRegistration(phone);

  expect(phone.push.register).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({ deviceId, YW: true }),
  );
});

test('a failed registration is retried at the next refresh', async ({ phone, team }) => {
  await failFirstRegistration(phone, team.ward.id);

  await phone.runSync();

  expect(phone.push.register).toHaveBeenCalledOnce();
});

test('a failed registration waits for the connection to return', async ({ phone, team }) => {
  await failFirstRegistration(phone, team.ward.id);
  phone.networkMode = 'offline';
  await phone.runSync();
  expect(phone.push.register).not.toHaveBeenCalled();

  phone.networkMode = 'online';
  await phone.runSync();

  expect(phone.push.register).toHaveBeenCalledOnce();
});

test('a failure for one ward does not block another', async ({ api, phone, team }) => {
  const { ward: otherWard } = await createWardTeam(api);
  await followWard(phone.session, { code: otherWard.code });
  await changeChoices(phone, team.ward.id, { pushEnabled: true });
  await changeChoices(phone, otherWard.id, { pushEnabled: true });
  phone.push.register.mockRejectedValueOnce(new NetworkError());

  await startRegistration(phone);

  expect(phone.push.register).toHaveBeenCalledWith(expect.objectContaining({ wardId: otherWard.id }));
});
