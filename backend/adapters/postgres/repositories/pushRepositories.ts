import { and, eq, lt, ne, or, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { DeliveryRepository, DeviceRepository } from '../../../src/ports/pushRepositories';
import { devices, pushDeliveries } from '../schema/pushTables';
import { equalsAny, takeFirst } from './queryHelpers';

export const DELIVERY_TASK = 'deliver_announcement';
/** With graphile-worker's exponential backoff, 12 attempts span about 16 hours. */
const MAX_DELIVERY_ATTEMPTS = 12;

export function createDeviceRepository(db: NodePgDatabase): DeviceRepository {
  return {
    find: ({ userId, deviceId, wardId }) =>
      takeFirst(
        db
          .select()
          .from(devices)
          .where(and(eq(devices.userId, userId), eq(devices.deviceId, deviceId), eq(devices.wardId, wardId))),
      ),
    listByWard: (wardId) => db.select().from(devices).where(eq(devices.wardId, wardId)),
    async upsert(device) {
      const target = [devices.userId, devices.deviceId, devices.wardId];
      await db.insert(devices).values(device).onConflictDoUpdate({ target, set: device });
    },
    async delete(userId, deviceId) {
      await db.delete(devices).where(and(eq(devices.userId, userId), eq(devices.deviceId, deviceId)));
    },
    async deleteOtherTokenHolders(pushToken, { userId, deviceId }) {
      const isOtherHolder = or(ne(devices.userId, userId), ne(devices.deviceId, deviceId));
      await db.delete(devices).where(and(eq(devices.pushToken, pushToken), isOtherHolder));
    },
    async deleteByPushTokens(pushTokens) {
      await db.delete(devices).where(equalsAny(devices.pushToken, pushTokens));
    },
  };
}

export function createDeliveryRepository(db: NodePgDatabase): DeliveryRepository {
  return {
    async enqueue(announcementId) {
      const payload = JSON.stringify({ announcementId });
      await db.execute(
        sql`select graphile_worker.add_job(${DELIVERY_TASK}, ${payload}::json, max_attempts => ${MAX_DELIVERY_ATTEMPTS})`,
      );
    },
    async claim(announcementId, deviceIds, claimedAt) {
      const rows = await db
        .insert(pushDeliveries)
        .values(deviceIds.map((deviceId) => ({ announcementId, deviceId, claimedAt })))
        .onConflictDoNothing()
        .returning({ deviceId: pushDeliveries.deviceId });
      return rows.map((row) => row.deviceId);
    },
    async release(announcementId, deviceIds) {
      await db
        .delete(pushDeliveries)
        .where(
          and(
            eq(pushDeliveries.announcementId, announcementId),
            equalsAny(pushDeliveries.deviceId, deviceIds),
          ),
        );
    },
    async deleteBefore(cutoff) {
      await db.delete(pushDeliveries).where(lt(pushDeliveries.claimedAt, cutoff));
    },
  };
}
