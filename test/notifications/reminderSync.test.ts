import type { Reminder } from '@prelude/domain/notifications/reminders';
import { expect, vi } from 'vitest';
import { startReminderSync } from '../../mobile/src/services/notifications/reminderSync';
import { signOut } from '../../mobile/src/services/session/sessionLifecycle';
import { followWard, unfollowWard } from '../../mobile/src/services/wards/follows';
import { MEETING_DATE } from '../offline/offlineTest';
import { createWardTeam, publishNewProgram, requireSuccess } from '../support/wardTeam';
import { changeChoices, test as notificationTest } from './notificationTest';

/** `getSchedule` turns on the reminder of `phone`, and reads the schedule that its system was last given. */
const test = notificationTest.extend<{ getSchedule: () => Reminder[] }>({
  async getSchedule({ phone, team }, use) {
    const { replaceSchedule } = phone.services.adapters.reminders;
    startReminderSync(phone.services, phone.session);
    await changeChoices(phone, team.ward.id, { pushEnabled: true });
    const getSchedule = () => vi.mocked(replaceSchedule).mock.lastCall?.[0] ?? [];
    expect(getSchedule()).toHaveLength(60);
    await use(getSchedule);
  },
});

const REGULAR_TIME = Date.parse(`${MEETING_DATE}T09:00-07:00`);

test('without a program, the reminder is at the regular time', ({ getSchedule }) => {
  expect(getSchedule()[0]?.firesAt).toBe(REGULAR_TIME);
});

test('a published program replaces the regular reminder', async ({ getSchedule, phone, team }) => {
  const { id } = await publishNewProgram(team, { date: MEETING_DATE, time: '13:00' });
  await phone.runSync();

  expect(getSchedule()[0]).toMatchObject({
    firesAt: Date.parse(`${MEETING_DATE}T13:00-07:00`),
    target: { programId: id },
  });
});

test('the reminder moves with the program’s time', async ({ getSchedule, phone, team, program }) => {
  await phone.runSync();

  await requireSuccess(team.editor.put(`/programs/${program.id}`, { ...program, time: '10:30' }));
  await requireSuccess(team.editor.post(`/programs/${program.id}/publish`));
  await phone.runSync();

  expect(getSchedule()[0]?.firesAt).toBe(Date.parse(`${MEETING_DATE}T10:30-07:00`));
});

test('an unpublished program is no longer the target', async ({ getSchedule, phone, team, program }) => {
  await phone.runSync();

  await requireSuccess(team.editor.post(`/programs/${program.id}/unpublish`));
  await phone.runSync();

  expect(getSchedule()[0]?.target).toEqual({ wardId: team.ward.id });
});

test('the reminder moves with the ward’s time zone', async ({ getSchedule, phone, team }) => {
  await requireSuccess(team.admin.patch(`/wards/${team.ward.id}`, { timeZone: 'America/New_York' }));
  await phone.runSync();

  expect(getSchedule()[0]?.firesAt).toBe(Date.parse(`${MEETING_DATE}T09:00-05:00`));
});

test('every followed ward with the reminder on is scheduled', async ({ getSchedule, phone, api }) => {
  const { ward } = await createWardTeam(api, { name: 'Juniper Ward', meetingTime: '12:00' });

  await followWard(phone.session, { code: ward.code });
  await changeChoices(phone, ward.id, { pushEnabled: true });

  expect(getSchedule().slice(0, 2)).toMatchObject([
    { title: 'Cedar Hollow Ward' },
    { title: 'Juniper Ward' },
  ]);
});

test('unfollowing cancels the reminders', async ({ getSchedule, phone, team }) => {
  await unfollowWard(phone.session, team.ward.id);

  expect(getSchedule()).toEqual([]);
});

test('signing out cancels the reminders', async ({ getSchedule, phone }) => {
  await signOut(phone.services, phone.session);

  expect(getSchedule()).toEqual([]);
});

test.for(['meetingReminder', 'pushEnabled'])(
  'turning off %s cancels the reminders',
  async (key, { getSchedule, phone, team }) => {
    await changeChoices(phone, team.ward.id, { [key]: false });

    expect(getSchedule()).toEqual([]);
  },
);

test('a refresh that changes nothing does not reschedule', async ({ getSchedule, phone }) => {
  const schedule = getSchedule();

  await phone.runSync();

  expect(getSchedule()).toBe(schedule);
});

test('a schedule that the system refused is set again at the next refresh', async ({ phone, team }) => {
  await changeChoices(phone, team.ward.id, { pushEnabled: true });
  phone.reminders.replaceSchedule
    .mockClear()
    .mockRejectedValueOnce(new Error('The alarm service is unavailable'));
  startReminderSync(phone.services, phone.session);

  await phone.runSync();

  expect(phone.reminders.replaceSchedule).toHaveBeenCalledTimes(2);
});
