import { randomUUID } from 'node:crypto';
import { PUSH_BATCH_SIZE, type PushSender } from '@prelude/backend/src/ports/pushSender';
import { deliverAnnouncement } from '@prelude/backend/src/services/push/delivery';
import { expect, vi } from 'vitest';
import type { InProcessApi } from '../../support/inProcessApi';
import { requireSuccess, WARD_SETTINGS, type WardTeam } from '../../support/wardTeam';
import { describeOnEachStore } from '../support/apiSuite';
import { createPublishedRecord, createRecord, registerNewDevice } from '../support/records';

/** Publishes a Young Women announcement, and resolves once the batch with every targeted device was sent. */
async function publishAndDeliver(api: InProcessApi, { ward, admin }: WardTeam) {
  const { pushToken } = await registerNewDevice(admin, ward);
  const announcement = await createPublishedRecord(admin, 'announcements', ward);
  await vi.waitUntil(() => api.pushOutbox.takeMessages(pushToken).length > 0, { timeout: 30_000 });
  return announcement;
}

describeOnEachStore('devices', (test) => {
  test('each device of an account has its own switches', async ({ api, team, ward, member }) => {
    const phone = await registerNewDevice(member, ward);
    const tablet = await registerNewDevice(member, ward, { YW: false });
    const { id } = await publishAndDeliver(api, team);

    expect(api.pushOutbox.takeMessages(phone.pushToken)).toEqual([
      { title: ward.name, body: 'Camp planning', data: { wardId: ward.id, announcementId: id } },
    ]);
    expect(api.pushOutbox.takeMessages(tablet.pushToken)).toEqual([]);
  });

  test('a device has separate switches for each ward', async ({ api, team, ward, member }) => {
    const otherWard = await requireSuccess(member.post('/wards', WARD_SETTINGS));
    const device = await registerNewDevice(member, ward);
    await requireSuccess(
      member.put(`/devices/${device.deviceId}/wards/${otherWard.id}`, { ...device, pushEnabled: false }),
    );
    await publishAndDeliver(api, team);
    expect(api.pushOutbox.takeMessages(device.pushToken)).toHaveLength(1);
  });

  test('a reinstalled app with the same push token is notified once', async ({ api, team, ward, member }) => {
    const { pushToken } = await registerNewDevice(member, ward);
    await registerNewDevice(member, ward, { pushToken });
    await publishAndDeliver(api, team);
    expect(api.pushOutbox.takeMessages(pushToken)).toHaveLength(1);
  });

  test('a user cannot unregister another user’s device', async ({ api, team, ward, editor, member }) => {
    const { deviceId, pushToken } = await registerNewDevice(member, ward);
    await editor.delete(`/devices/${deviceId}`);
    await publishAndDeliver(api, team);
    expect(api.pushOutbox.takeMessages(pushToken)).toHaveLength(1);
  });

  test('the account keeps its latest choices when an older device registers again', async ({
    ward,
    member,
  }) => {
    const olderDevice = await registerNewDevice(member, ward);
    await registerNewDevice(member, ward, { EQ: false });
    await requireSuccess(member.put(`/devices/${olderDevice.deviceId}/wards/${ward.id}`, olderDevice));
    expect((await member.get('/me')).body.follows[0].notificationChoices).toMatchObject({
      EQ: false,
      RS: true,
    });
  });

  test('a token that the relay defers does not delay the batches after it', async ({
    api,
    ward,
    editor,
    member,
  }) => {
    const { id } = await createRecord(editor, 'announcements', ward);
    await registerNewDevice(member, ward);
    await api.context.database.runTransaction(async ({ devices }) => {
      const [device] = await devices.listByWard(ward.id);
      for (let count = 0; count < PUSH_BATCH_SIZE; count += 1) {
        await devices.upsert({ ...device!, deviceId: randomUUID(), pushToken: randomUUID() });
      }
    });
    const batchSizes: number[] = [];
    const pushSender: PushSender = {
      async send(_message, targets) {
        batchSizes.push(targets.length);
        return { invalidTokens: [], unsentTokens: [targets[0]!.pushToken] };
      },
    };

    await expect(deliverAnnouncement({ ...api.context, pushSender }, id)).rejects.toThrow('2 tokens');
    expect(batchSizes).toEqual([500, 1]);
  });
});
