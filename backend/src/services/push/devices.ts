import { isDeepStrictEqual } from 'node:util';
import type { DeviceRegistration, DeviceSetting } from '@prelude/domain/notifications/deviceSchemas';
import type { Caller } from '../context';
import { createForbiddenError } from '../wards/wardAccess';

export function registerDevice(
  { database, userId, tokenHash }: Caller,
  { deviceId, wardId }: { deviceId: string; wardId: string },
  { platform, pushToken, ...choices }: DeviceRegistration,
): Promise<DeviceSetting> {
  return database.runTransaction(async ({ devices, memberships }) => {
    const membership = await memberships.find({ wardId, userId });
    if (!membership) throw createForbiddenError('member');

    // A reinstall or another account on the same phone brings the same token under a new id.
    if (pushToken) await devices.deleteOtherTokenHolders(pushToken, { userId, deviceId });
    const device = { userId, deviceId, wardId, sessionTokenHash: tokenHash, platform, pushToken, choices };
    const previousDevice = await devices.find(device);
    await devices.upsert(device);

    // Every launch registers again. Only a changed choice becomes the account's default for new devices.
    if (!isDeepStrictEqual(previousDevice?.choices, choices)) {
      await memberships.update(membership, { notificationChoices: choices });
    }
    return { deviceId, wardId, ...choices };
  });
}

export function unregisterDevice({ database, userId }: Caller, deviceId: string): Promise<void> {
  return database.runTransaction(({ devices }) => devices.delete(userId, deviceId));
}
