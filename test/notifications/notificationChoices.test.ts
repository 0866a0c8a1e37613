import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { requireSuccess } from '../support/wardTeam';
import { changeChoices, createPermissionStub, test } from './notificationTest';

const FIRST_CHOICES = {
  pushEnabled: true,
  wholeWard: true,
  meetingReminder: true,
  RS: false,
  EQ: false,
  YM: false,
  YW: false,
};

test('switching on starts with whole-ward and the reminder on, and the groups off', async ({
  phone,
  team,
}) => {
  await changeChoices(phone, team.ward.id, { pushEnabled: true });

  expect(phone.stores.notificationChoices.get(team.ward.id)).toEqual(FIRST_CHOICES);
});

test('a denied permission leaves notifications off', async ({ phone, team }) => {
  const isChanged = await changeChoices(
    phone,
    team.ward.id,
    { pushEnabled: true },
    createPermissionStub('denied'),
  );

  expect(isChanged).toBe(false);
  expect(phone.stores.notificationChoices.get(team.ward.id)).toBeUndefined();
});

test('only switching on asks for permission', async ({ phone, team }) => {
  const permission = createPermissionStub('granted');

  for (const changes of [{ pushEnabled: true }, { YW: true }, { pushEnabled: false }])
    await changeChoices(phone, team.ward.id, changes, permission);

  expect(permission.request).toHaveBeenCalledOnce();
});

test('a new device starts from the account’s latest choices, with its master switch off', async ({
  team,
  openDevice,
}) => {
  const { member, ward } = team;
  const latestChoices = { ...FIRST_CHOICES, wholeWard: false, YW: true };
  await requireSuccess(
    member.put(`/devices/${randomUUID()}/wards/${ward.id}`, { ...latestChoices, platform: 'ios' }),
  );
  const tablet = await openDevice(member);

  await changeChoices(tablet, ward.id, {});

  expect(tablet.stores.notificationChoices.get(ward.id)).toEqual({ ...latestChoices, pushEnabled: false });
});
