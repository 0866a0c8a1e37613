import type { NotificationChoices, PushPlatform } from '@prelude/domain/notifications/deviceSchemas';

export interface StoredDevice {
  userId: string;
  deviceId: string;
  wardId: string;
  sessionTokenHash: string;
  platform: PushPlatform;
  pushToken: string | null;
  choices: NotificationChoices;
}

export interface DeviceRepository {
  find(key: Pick<StoredDevice, 'userId' | 'deviceId' | 'wardId'>): Promise<StoredDevice | undefined>;
  listByWard(wardId: string): Promise<StoredDevice[]>;
  upsert(device: StoredDevice): Promise<void>;
  delete(userId: string, deviceId: string): Promise<void>;
  /** Deletes the rows that hold `pushToken` under any other user or device id. */
  deleteOtherTokenHolders(
    pushToken: string,
    holder: Pick<StoredDevice, 'userId' | 'deviceId'>,
  ): Promise<void>;
  deleteByPushTokens(pushTokens: string[]): Promise<void>;
}

export interface DeliveryRepository {
  /** Queues a job that calls deliverAnnouncement. The job commits or rolls back with the transaction. */
  enqueue(announcementId: string): Promise<void>;
  /** Returns the `deviceIds` that no earlier call has claimed for `announcementId`. */
  claim(announcementId: string, deviceIds: string[], claimedAt: Date): Promise<string[]>;
  release(announcementId: string, deviceIds: string[]): Promise<void>;
  deleteBefore(cutoff: Date): Promise<void>;
}
