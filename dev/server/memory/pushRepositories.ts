import type { Repositories } from '@prelude/backend/src/ports/database';
import type { StoredDevice } from '@prelude/backend/src/ports/pushRepositories';
import type { Tables } from './tables';

type DeviceKey = Pick<StoredDevice, 'userId' | 'deviceId' | 'wardId'>;

function matchKey({ userId, deviceId, wardId }: DeviceKey) {
  return (row: DeviceKey) => row.userId === userId && row.deviceId === deviceId && row.wardId === wardId;
}

export function createPushRepositories({
  devices,
  deliveries,
  deliveryJobs,
}: Tables): Pick<Repositories, 'devices' | 'deliveries'> {
  return {
    devices: {
      find: (key) => devices.find(matchKey(key)),
      listByWard: (wardId) => devices.list((row) => row.wardId === wardId),
      upsert: (device) => devices.upsert(matchKey(device), device),
      delete: (userId, deviceId) =>
        devices.delete((row) => row.userId === userId && row.deviceId === deviceId),
      deleteOtherTokenHolders: (pushToken, { userId, deviceId }) =>
        devices.delete(
          (row) => row.pushToken === pushToken && (row.userId !== userId || row.deviceId !== deviceId),
        ),
      deleteByPushTokens: (pushTokens) =>
        devices.delete((row) => row.pushToken !== null && pushTokens.includes(row.pushToken)),
    },
    deliveries: {
      enqueue: (announcementId) => deliveryJobs.insert({ announcementId }),
      async claim(announcementId, deviceIds, claimedAt) {
        const claims = await deliveries.list((row) => row.announcementId === announcementId);
        const unclaimedIds = deviceIds.filter((deviceId) => !claims.some((row) => row.deviceId === deviceId));
        await deliveries.insert(...unclaimedIds.map((deviceId) => ({ announcementId, deviceId, claimedAt })));
        return unclaimedIds;
      },
      release: (announcementId, deviceIds) =>
        deliveries.delete((row) => row.announcementId === announcementId && deviceIds.includes(row.deviceId)),
      deleteBefore: (cutoff) => deliveries.delete((row) => row.claimedAt < cutoff),
    },
  };
}
