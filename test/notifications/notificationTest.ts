import type { NotificationChoices } from '@prelude/domain/notifications/deviceSchemas';
import { vi } from 'vitest';
import type { NotificationPermission, PermissionStatus } from '../../mobile/src/ports/notifications';
import { updateChoices } from '../../mobile/src/services/notifications/notificationChoices';
import { getAccount } from '../../mobile/src/services/session/session';
import { test as offlineTest } from '../offline/offlineTest';
import type { SimulatedDevice } from '../offline/simulatedDevice';

/** Adds `phone`: the device of `team.member`, with notifications still off. */
export const test = offlineTest.extend<{ phone: SimulatedDevice }>({
  phone: async ({ team, openDevice }, use) => use(await openDevice(team.member)),
});

export function createPermissionStub(status: PermissionStatus): NotificationPermission {
  return { getStatus: async () => status, request: vi.fn(async () => status) };
}

/** Changes a ward's switches as the Settings screen does. */
export function changeChoices(
  { services, session }: SimulatedDevice,
  wardId: string,
  changes: Partial<NotificationChoices>,
  notificationPermission = createPermissionStub('granted'),
): Promise<boolean> {
  const follow = getAccount(session).follows.find((candidate) => candidate.wardId === wardId);
  if (!follow) throw new Error(`The device does not follow ward ${wardId}`);
  return updateChoices(
    { ...services, adapters: { ...services.adapters, notificationPermission } },
    session,
    follow,
    changes,
  );
}
