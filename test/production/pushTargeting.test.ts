import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  createPublishedRecord,
  createRecord,
  createSubmittedAnnouncement,
  registerNewDevice,
  repeatConcurrently,
} from '../api/support/records';
import type { ApiUser } from '../support/apiUser';
import { createWardTeam, requireSuccess, type WardTeam } from '../support/wardTeam';
import { waitForEmptyQueue } from './support/polling';
import { test } from './support/productionSuite';
import { startSecondServer } from './support/secondServer';

const GROUPS = ['RS', 'EQ', 'YM', 'YW'];
const SWITCHES = ['pushEnabled', 'wholeWard', ...GROUPS];

function listSubsets(names: string[]): string[][] {
  let subsets: string[][] = [[]];
  for (const name of names) subsets = subsets.flatMap((subset) => [subset, [...subset, name]]);
  return subsets;
}

test('every combination of switches and tags notifies exactly the targeted devices', async ({
  stack,
  relay,
  team,
}) => {
  const { ward, editor, member } = team;
  const devices = [];
  for (const enabledSwitches of listSubsets(SWITCHES)) {
    const choices = Object.fromEntries(SWITCHES.map((name) => [name, enabledSwitches.includes(name)]));
    const { pushToken } = await registerNewDevice(member, ward, choices);
    devices.push({ pushToken, enabledSwitches });
  }
  const announcements = [];
  for (const tags of listSubsets(['wholeWard', ...GROUPS]).slice(1)) {
    const audience = {
      wholeWard: tags.includes('wholeWard'),
      groups: tags.filter((tag) => tag !== 'wholeWard'),
    };
    const { id } = await createPublishedRecord(editor, 'announcements', ward, audience);
    announcements.push({ id, targetedSwitches: audience.wholeWard ? ['wholeWard'] : tags });
  }
  await waitForEmptyQueue(stack.database);

  expect([devices.length, announcements.length]).toEqual([64, 31]);
  for (const { id, targetedSwitches } of announcements) {
    const expectedTokens = devices
      .filter(({ enabledSwitches }) => enabledSwitches.includes('pushEnabled'))
      .filter(({ enabledSwitches }) => targetedSwitches.some((name) => enabledSwitches.includes(name)))
      .map(({ pushToken }) => pushToken);
    expect(relay.listTokens(id), targetedSwitches.join()).toEqual(expectedTokens.sort());
  }
});

test('each platform gets the entry that expo-notifications displays', async ({ stack, relay, team }) => {
  const { ward, editor, member } = team;
  const iosDevice = await registerNewDevice(member, ward, { platform: 'ios' });
  const androidDevice = await registerNewDevice(member, ward, { platform: 'android' });
  const { id } = await createPublishedRecord(editor, 'announcements', ward, { title: 'Camp planning' });
  await waitForEmptyQueue(stack.database);

  const text = { title: ward.name, message: 'Camp planning' };
  const data = { wardId: ward.id, announcementId: id };
  expect(relay.listEntries(id)).toEqual([
    {
      platform: 1,
      tokens: [iosDevice.pushToken],
      topic: 'org.prelude.app',
      ...text,
      sound: 'default',
      collapse_id: id,
      data: { body: data },
    },
    {
      platform: 2,
      tokens: [androidDevice.pushToken],
      priority: 'high',
      data: { ...text, body: JSON.stringify(data), channelId: 'announcements', tag: id },
    },
  ]);
});

test('the longest names keep a payload under 4 kB', async ({ stack, relay }) => {
  const longestName = '日'.repeat(200);
  const { ward, editor, member } = await createWardTeam(stack, { name: longestName });
  await registerNewDevice(member, ward, { platform: 'android' });
  const { id } = await createPublishedRecord(editor, 'announcements', ward, {
    title: longestName,
    body: '日'.repeat(5000),
  });
  await waitForEmptyQueue(stack.database);
  expect(Buffer.byteLength(JSON.stringify(relay.listEntries(id)[0]))).toBeLessThan(4000);
});

test('an entry has at most 500 tokens', async ({ stack, relay, team }) => {
  const { ward, editor, member } = team;
  await registerNewDevice(member, ward);
  await stack.database.query(
    `insert into devices (user_id, device_id, ward_id, session_token_hash, platform, push_token, choices)
     select user_id, gen_random_uuid(), ward_id, session_token_hash, platform, gen_random_uuid(), choices
     from devices, generate_series(1, 1100) where ward_id = $1`,
    [ward.id],
  );
  const { id } = await createPublishedRecord(editor, 'announcements', ward);
  await waitForEmptyQueue(stack.database);

  expect(relay.listEntries(id).map(({ tokens }) => tokens.length)).toEqual([500, 500, 101]);
  expect(new Set(relay.listTokens(id)).size).toBe(1101);
});

test('two editors who publish at once on two servers notify once', async ({ stack, relay, team }) => {
  const { ward, admin, editor, auxiliary, member } = team;
  const secondServer = await startSecondServer(stack, { PUSH_RELAY_URL: relay.url });
  const publishers = [editor, admin, secondServer.connectAs(editor), secondServer.connectAs(admin)];
  const { pushToken } = await registerNewDevice(member, ward);

  const announcementIds = await repeatConcurrently(5, async () => {
    const announcement = await createSubmittedAnnouncement(auxiliary, ward);
    await Promise.all(publishers.map((user) => requireSuccess(announcement.publish(user, { revision: 1 }))));
    return announcement.id;
  });
  await waitForEmptyQueue(stack.database);
  expect(announcementIds.map(relay.listTokens)).toEqual(Array(5).fill([pushToken]));
});

test('a repeated request, an edit and a second Publish notify nobody again', async ({
  stack,
  relay,
  team,
}) => {
  const { ward, editor, member } = team;
  const { pushToken } = await registerNewDevice(member, ward);
  const announcement = await createRecord(editor, 'announcements', ward);
  const writeId = randomUUID();
  await requireSuccess(announcement.publish(editor, { writeId }));
  await waitForEmptyQueue(stack.database);

  // This device has no delivery record, so a second job would notify it.
  await registerNewDevice(member, ward);
  await requireSuccess(announcement.publish(editor, { writeId }));
  await requireSuccess(announcement.save(editor, { title: 'Edited' }));
  await requireSuccess(announcement.publish(editor));
  await waitForEmptyQueue(stack.database);
  expect(relay.listTokens(announcement.id)).toEqual([pushToken]);
});

test.for<[string, (team: WardTeam, deviceId: string) => ReturnType<ApiUser['send']>]>([
  ['unfollowing', ({ ward, member }) => member.delete(`/follows/${ward.id}`)],
  ['removal', ({ ward, admin, member }) => admin.delete(`/wards/${ward.id}/members/${member.id}`)],
  ['sign-out', ({ member }) => member.post('/auth/sign-out')],
  ['account deletion', ({ member }) => member.delete('/me')],
  ['unregistering', ({ member }, deviceId) => member.delete(`/devices/${deviceId}`)],
])('a device gets no push after %s', async ([, endRegistration], { stack, relay, team }) => {
  const { ward, editor, member } = team;
  const { deviceId } = await registerNewDevice(member, ward);
  const otherDevice = await registerNewDevice(editor, ward);
  await requireSuccess(endRegistration(team, deviceId));

  const { id } = await createPublishedRecord(editor, 'announcements', ward);
  await waitForEmptyQueue(stack.database);
  expect(relay.listTokens(id)).toEqual([otherDevice.pushToken]);
});

test('without a relay, publishing works and the log says so at start', async ({ stack, team }) => {
  const server = await startSecondServer(stack);
  const announcement = await createRecord(team.editor, 'announcements', team.ward);
  expect((await announcement.publish(server.connectAs(team.editor))).body.status).toBe('published');
  expect(server.getOutput()).toContain('PUSH_RELAY_URL is not set');
});
