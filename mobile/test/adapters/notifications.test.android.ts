import { expect, jest, test } from '@jest/globals';
import { startActivityAsync } from 'expo-intent-launcher';
import { AndroidImportance, requestPermissionsAsync, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { phoneNotificationPermission } from '../../adapters/phone/phoneNotificationPermission';
import { device } from '../support/device';

/** The adapter reads the API level when it loads. */
async function loadAndroid14Reminders() {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  return (await import('../../adapters/phone/phoneReminders')).phoneReminders;
}

/** After a first denial, Android 13+ reports the same permission as before the prompt. */
async function denyFirstPrompt(): Promise<void> {
  device.promptAnswer = 'denied';
  await phoneNotificationPermission.request();
  device.permissions.notifications = undefined;
}

test('a first denial still reads as denied, although Android can ask again', async () => {
  await denyFirstPrompt();

  expect(await phoneNotificationPermission.getStatus()).toBe('denied');
});

test('a grant in the system settings clears the recorded denial', async () => {
  await denyFirstPrompt();
  device.permissions.notifications = 'granted';
  expect(await phoneNotificationPermission.getStatus()).toBe('granted');

  device.permissions.notifications = undefined;

  expect(await phoneNotificationPermission.getStatus()).toBe('undetermined');
});

test('announcements get an audible channel, and reminders a silent one', async () => {
  await phoneNotificationPermission.request();

  const importance = AndroidImportance.DEFAULT;
  expect(jest.mocked(setNotificationChannelAsync).mock.calls).toEqual([
    ['announcements', { name: 'Announcements', importance }],
    ['reminders', { name: 'Meeting-time reminder', importance, sound: null, enableVibrate: false }],
  ]);
});

test('a channel exists before the permission prompt, as Android 13 requires', async () => {
  await phoneNotificationPermission.request();

  const [channelCallOrder] = jest.mocked(setNotificationChannelAsync).mock.invocationCallOrder;
  const [promptCallOrder] = jest.mocked(requestPermissionsAsync).mock.invocationCallOrder;
  expect(channelCallOrder).toBeLessThan(promptCallOrder!);
});

test('the exact alarm settings open on this app’s own page', async () => {
  const reminders = await loadAndroid14Reminders();

  await reminders.openExactAlarmSettings!();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:org.prelude.app',
  });
});

test('reminders are scheduled again on return from the exact alarm settings', async () => {
  const reminders = await loadAndroid14Reminders();
  await reminders.replaceSchedule([
    { firesAt: Date.parse('2099-03-08'), title: 'Cedar Hollow Ward', body: '', target: { wardId: 'ward-1' } },
  ]);
  device.scheduledNotifications = [];

  await reminders.openExactAlarmSettings!();

  expect(device.scheduledNotifications).toHaveLength(1);
});
