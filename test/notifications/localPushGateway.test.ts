import { expect, test, vi } from 'vitest';
import { createLocalPushGateway } from '../../dev/app/localPushGateway';
import { createCredentialStorage } from '../../mobile/adapters/credentialStorage';

const DEVICE_SETTING = {
  deviceId: 'device-1',
  wardId: 'ward-1',
  pushEnabled: true,
  wholeWard: true,
  meetingReminder: true,
  RS: false,
  EQ: false,
  YM: false,
  YW: true,
};

/** Without credentials, the gateway sends no registration to the server. */
function createSignedOutGateway() {
  const credentials = createCredentialStorage({ getItem: () => null, setItem: vi.fn() });
  return createLocalPushGateway({ api: { baseUrl: '', send: vi.fn() }, credentials });
}

test('the local gateway records registrations in memory', async () => {
  const gateway = createSignedOutGateway();

  await gateway.register(DEVICE_SETTING);

  expect(gateway.registrationByWardId.get('ward-1')).toEqual(DEVICE_SETTING);
});

test('the local gateway fires a fake notification at subscribed handlers only', () => {
  const gateway = createSignedOutGateway();
  const notification = {
    title: 'Cedar Hollow Ward',
    body: 'Ward picnic',
    target: { wardId: 'ward-1' },
    wasTapped: true,
  };
  const handler = vi.fn();

  const unsubscribe = gateway.onReceive(handler);
  gateway.fireNotification(notification);
  unsubscribe();
  gateway.fireNotification(notification);

  expect(handler).toHaveBeenCalledExactlyOnceWith(notification);
});
