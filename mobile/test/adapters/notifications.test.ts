import { describe, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { subscribeToNotifications } from '../../adapters/phone/notificationEvents';
import { phoneNotificationPermission } from '../../adapters/phone/phoneNotificationPermission';
import { phoneReminders } from '../../adapters/phone/phoneReminders';
import { device, receiveNotification, tapNotification } from '../support/device';

const REMINDER = {
  firesAt: Date.parse('2099-03-08T15:00:00Z'),
  title: 'Cedar Hollow Ward',
  body: 'It’s meeting time.',
  target: { wardId: 'ward-1', programId: 'program-1' },
};
const PUSH = {
  title: 'Bake sale',
  body: 'Friday',
  data: { wardId: 'ward-1', announcementId: 'announcement-1' },
};

describe('reminders', () => {
  test('a reminder is scheduled without sound, at its instant, on the reminders channel', async () => {
    await phoneReminders.replaceSchedule([REMINDER]);

    expect(device.scheduledNotifications).toEqual([
      {
        content: { title: REMINDER.title, body: REMINDER.body, data: REMINDER.target, sound: false },
        trigger: { type: 'date', date: REMINDER.firesAt, channelId: 'reminders' },
      },
    ]);
  });

  test('of two overlapping replacements, only the later schedule remains', async () => {
    await Promise.all([
      phoneReminders.replaceSchedule([REMINDER, REMINDER, REMINDER]),
      phoneReminders.replaceSchedule([{ ...REMINDER, title: 'Maple Ridge Ward' }]),
    ]);

    expect(device.scheduledNotifications.map(({ content }) => content.title)).toEqual(['Maple Ridge Ward']);
  });

  test('a reminder in the past is not scheduled', async () => {
    await phoneReminders.replaceSchedule([{ ...REMINDER, firesAt: Date.now() - 1 }]);

    expect(device.scheduledNotifications).toEqual([]);
  });
});

describe('incoming notifications', () => {
  test('a push reaches the announcement subscriber only', () => {
    const handlePush = jest.fn();
    const handleReminder = jest.fn();
    subscribeToNotifications('announcement', handlePush);
    subscribeToNotifications('reminder', handleReminder);

    receiveNotification(PUSH);

    expect(handlePush.mock.calls).toEqual([
      [{ title: 'Bake sale', body: 'Friday', target: PUSH.data, wasTapped: false }],
    ]);
    expect(handleReminder).not.toHaveBeenCalled();
  });

  test('the tap that launched the app is delivered once, even after resubscribing', () => {
    const handlePush = jest.fn();
    tapNotification(PUSH);

    const unsubscribe = subscribeToNotifications('announcement', handlePush);
    unsubscribe();
    subscribeToNotifications('announcement', handlePush);

    expect(handlePush.mock.calls).toMatchObject([[{ target: PUSH.data, wasTapped: true }]]);
  });

  test.each([null, {}, { wardId: 7 }])('a tap whose data is %j is ignored', (data) => {
    const handleReminder = jest.fn();
    subscribeToNotifications('reminder', handleReminder);

    tapNotification({ title: 'Unknown', data });

    expect(handleReminder).not.toHaveBeenCalled();
  });

  test('in the foreground, a notification is listed without a banner or a sound', async () => {
    subscribeToNotifications('announcement', jest.fn());
    const [handler] = jest.mocked(Notifications.setNotificationHandler).mock.lastCall!;

    expect(await handler!.handleNotification({} as Notifications.Notification)).toEqual({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    });
  });
});

test.each([
  { stored: undefined, expected: 'undetermined' },
  { stored: 'granted', expected: 'granted' },
  { stored: 'denied', expected: 'denied' },
] as const)('a permission that is $stored reads as $expected', async ({ stored, expected }) => {
  device.permissions.notifications = stored;

  expect(await phoneNotificationPermission.getStatus()).toBe(expected);
});
