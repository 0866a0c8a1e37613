import { shouldNotifyDevice } from '@prelude/domain/notifications/pushTargeting';
import { PUSH_BATCH_SIZE, type PushMessage, type PushSender, type PushTarget } from '../../ports/pushSender';
import type { ServiceContext } from '../context';

type Recipient = PushTarget & { deviceId: string };

/**
 * Returns the number of recipients to retry.
 * Claims are committed before the send: a crash in between loses a notification instead of repeating one.
 */
async function sendBatch(
  context: ServiceContext,
  pushSender: PushSender,
  message: PushMessage,
  batch: Recipient[],
): Promise<number> {
  const { database } = context;
  const { announcementId } = message.data;
  const toDeviceIds = (recipients: Recipient[]) => recipients.map(({ deviceId }) => deviceId);

  const claimedIds = new Set(
    await database.runTransaction(({ deliveries }) =>
      deliveries.claim(announcementId, toDeviceIds(batch), context.getNow()),
    ),
  );
  const recipients = batch.filter(({ deviceId }) => claimedIds.has(deviceId));
  if (recipients.length === 0) return 0;

  const { invalidTokens, unsentTokens } = await pushSender.send(message, recipients);
  const unsentRecipients = recipients.filter(({ pushToken }) => unsentTokens.includes(pushToken));
  await database.runTransaction(async ({ deliveries, devices }) => {
    await devices.deleteByPushTokens(invalidTokens);
    await deliveries.release(announcementId, toDeviceIds(unsentRecipients));
  });
  return unsentRecipients.length;
}

/** Notifies each targeted device at most once, however often it runs. Rejects so that the job queue retries it. */
export async function deliverAnnouncement(context: ServiceContext, announcementId: string): Promise<void> {
  const { pushSender } = context;
  const { announcements, devices, wards } = context.database.repositories;
  const [announcement] = await announcements.findMany([announcementId]);
  const ward = announcement && (await wards.find(announcement.wardId));
  if (!pushSender || !announcement || !ward) return;

  const recipientById = new Map<string, Recipient>();
  for (const { deviceId, platform, pushToken, choices } of await devices.listByWard(ward.id)) {
    if (pushToken && shouldNotifyDevice(choices, announcement)) {
      recipientById.set(deviceId, { deviceId, platform, pushToken });
    }
  }

  const recipients = [...recipientById.values()];
  const message = { title: ward.name, body: announcement.title, data: { wardId: ward.id, announcementId } };
  let unsentCount = 0;
  for (let start = 0; start < recipients.length; start += PUSH_BATCH_SIZE) {
    const batch = recipients.slice(start, start + PUSH_BATCH_SIZE);
    unsentCount += await sendBatch(context, pushSender, message, batch);
  }
  if (unsentCount > 0) throw new Error(`The push relay did not accept ${unsentCount} tokens`);
}
