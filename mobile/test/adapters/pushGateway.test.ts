import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import type { DeviceSetting } from '@prelude/domain/notifications/deviceSchemas';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createAdapters } from '../../adapters/createAdapters';
import { EMPTY_CREDENTIALS } from '../../src/ports/credentialStorage';
import type { PushGateway } from '../../src/ports/notifications';
import { API_URL, createSampleWard } from '../support/backend';
import { device } from '../support/device';

const CHOICES = {
  pushEnabled: true,
  wholeWard: true,
  meetingReminder: true,
  RS: false,
  EQ: false,
  YM: false,
  YW: true,
};

let gateway: PushGateway;
let setting: DeviceSetting;

beforeEach(async () => {
  const { ward, member } = await createSampleWard();
  const { credentials, push } = createAdapters(API_URL);
  await credentials.write({ ...EMPTY_CREDENTIALS, token: member.token });
  gateway = push!;
  setting = { ...CHOICES, wardId: ward.id, deviceId: randomUUID() };
});

afterEach(() => void jest.useRealTimers());

function listRequests() {
  return device.answeredRequests.map(({ method, url, body, status }) => ({
    method,
    path: url.slice(API_URL.length),
    body: JSON.parse(body!),
    status,
  }));
}

test('register sends the choices with the native token and the platform', async () => {
  await gateway.register(setting);

  expect(listRequests()).toEqual([
    {
      method: 'PUT',
      path: `/devices/${setting.deviceId}/wards/${setting.wardId}`,
      body: { ...CHOICES, pushToken: device.pushToken, platform: Platform.OS },
      status: 200,
    },
  ]);
});

test('switching off reaches the API without requesting a token', async () => {
  await gateway.register({ ...setting, pushEnabled: false });

  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
  expect(listRequests()).toMatchObject([{ body: { pushEnabled: false, pushToken: null }, status: 200 }]);
});

test('register rejects and sends nothing when there is no token, as in Expo Go on Android', async () => {
  jest.mocked(Notifications.getDevicePushTokenAsync).mockRejectedValueOnce(new Error('Push is unavailable'));

  await expect(gateway.register(setting)).rejects.toThrow('Push is unavailable');
  expect(listRequests()).toEqual([]);
});

test('register times out when the token request never settles', async () => {
  jest.useFakeTimers();
  jest.mocked(Notifications.getDevicePushTokenAsync).mockReturnValueOnce(new Promise(() => undefined));

  const registration = gateway.register(setting);
  jest.runOnlyPendingTimers();

  await expect(registration).rejects.toThrow('timed out');
});

test('unregister removes the device from the API and from the system', async () => {
  await gateway.unregister(setting.deviceId);

  expect(listRequests()).toMatchObject([
    { method: 'DELETE', path: `/devices/${setting.deviceId}`, status: 204 },
  ]);
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});
