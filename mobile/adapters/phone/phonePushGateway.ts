import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Adapters } from '../../src/ports/adapters';
import type { PushGateway } from '../../src/ports/notifications';
import { createDeviceRegistry } from '../deviceRegistry';
import { subscribeToNotifications } from './notificationEvents';

export function createPhonePushGateway(adapters: Pick<Adapters, 'api' | 'credentials'>): PushGateway {
  const registry = createDeviceRegistry(adapters);
  return {
    async register(deviceSetting) {
      // Switching off must reach the server even where no token can be had.
      const pushToken = deviceSetting.pushEnabled
        ? String((await Notifications.getDevicePushTokenAsync()).data)
        : null;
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
