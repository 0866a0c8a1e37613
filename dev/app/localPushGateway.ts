import type { DeviceSetting } from '@prelude/domain/notifications/deviceSchemas';
import { createDeviceRegistry } from '@prelude/mobile/adapters/deviceRegistry';
import type { Adapters } from '@prelude/mobile/src/ports/adapters';
import type {
  IncomingNotification,
  NotificationTarget,
  PushGateway,
} from '@prelude/mobile/src/ports/notifications';
import { sendRequest } from '@prelude/mobile/src/services/api/sendRequest';

const POLL_INTERVAL_MS = 1000;

type OutboxMessage = Pick<IncomingNotification, 'title' | 'body'> & { data: NotificationTarget };

export interface LocalPushGateway extends PushGateway {
  registrationByWardId: Map<string, DeviceSetting>;
  fireNotification(notification: IncomingNotification): void;
}

/** Registers with the backend as a phone does, using the device id as its token, and polls the dev server's outbox. */
export function createLocalPushGateway(adapters: Pick<Adapters, 'api' | 'credentials'>): LocalPushGateway {
  const registry = createDeviceRegistry(adapters);
  const registrationByWardId = new Map<string, DeviceSetting>();
  const handlers = new Set<(notification: IncomingNotification) => void>();
  const fireNotification = (notification: IncomingNotification) =>
    handlers.forEach((handler) => handler(notification));

  async function pollOutbox(): Promise<void> {
    const [registration] = registrationByWardId.values();
    if (!registration) return;
    const response = await sendRequest<OutboxMessage[]>(adapters.api, {
      method: 'GET',
      path: `/dev/pushes/${registration.deviceId}`,
    });
    for (const { title, body, data } of response.body)
      fireNotification({ title, body, target: data, wasTapped: false });
  }

  return {
    registrationByWardId,
    fireNotification,
    register(deviceSetting) {
      registrationByWardId.set(deviceSetting.wardId, deviceSetting);
      return registry.register({ ...deviceSetting, platform: 'android', pushToken: deviceSetting.deviceId });
    },
    unregister(deviceId) {
      registrationByWardId.clear();
      return registry.unregister(deviceId);
    },
    onReceive(handler) {
      handlers.add(handler);
      const timer = setInterval(() => void pollOutbox().catch(() => undefined), POLL_INTERVAL_MS);
      return () => {
        handlers.delete(handler);
        clearInterval(timer);
      };
    },
  };
}
