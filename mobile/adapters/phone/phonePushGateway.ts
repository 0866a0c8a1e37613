import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Adapters } from '../../src/ports/adapters';
import type { PushGateway } from '../../src/ports/notifications';
import { createDeviceRegistry } from '../deviceRegistry';
import { subscribeToNotifications } from './notificationEvents';

const PUSH_TOKEN_TIMEOUT_MS = 10_000;

/** iOS leaves the request pending while it cannot reach APNs, which would block every later registration. */
function fetchPushToken(): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`getDevicePushTokenAsync timed out after ${PUSH_TOKEN_TIMEOUT_MS} ms`)),
      PUSH_TOKEN_TIMEOUT_MS,
    );
    Notifications.getDevicePushTokenAsync()
      .finally(() => clearTimeout(timer))
      .then(({ data }) => resolve(String(data)), reject);
  });
}

export function createPhonePushGateway(adapters: Pick<Adapters, 'api' | 'credentials'>): PushGateway {
  const registry = createDeviceRegistry(adapters);
  return {
    async register(deviceSetting) {
      // Switching off must reach the server even where no token can be had.
      const pushToken = deviceSetting.pushEnabled ? await fetchPushToken() : null;
      await registry.register({
        ...deviceSetting,
        pushToken,
        platform: Platform.OS === 'ios' ? 'ios' : 'android',
      });
    },

    async unregister(deviceId) {
      await Promise.all([
        registry.unregister(deviceId),
        Notifications.unregisterForNotificationsAsync(),
        Notifications.dismissAllNotificationsAsync(),
      ]);
    },

    onReceive: (handler) => subscribeToNotifications('announcement', handler),
  };
}
