import type { Reminder } from '@prelude/domain/notifications/reminders';
import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { ReminderScheduler } from '../../src/ports/notifications';
import { createSerialRunner } from '../../src/services/concurrency';
import { REMINDER_CHANNEL_ID } from './notificationChannels';
import { subscribeToNotifications } from './notificationEvents';

const ANDROID_14_API_LEVEL = 34;

const runSerially = createSerialRunner();
let currentSchedule: Reminder[] = [];

function replaceSchedule(reminders: Reminder[]): Promise<void> {
  currentSchedule = reminders;
  return runSerially(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { title, body, target, firesAt } of reminders) {
      if (firesAt <= Date.now()) continue;
      await Notifications.scheduleNotificationAsync({
        // No sound: it arrives as the meeting begins.
        content: { title, body, data: target, sound: false },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: firesAt,
          channelId: REMINDER_CHANNEL_ID,
        },
      });
    }
  });
}

async function openExactAlarmSettings(): Promise<void> {
  // Without `data`, Android opens a list of every app.
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data: `package:${applicationId}` });
  // An alarm that was set without the permission stays inexact until it is set again.
  await replaceSchedule(currentSchedule);
}

const deniesExactAlarmsByDefault = Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;

export const phoneReminders: ReminderScheduler = {
  replaceSchedule,
  onReceive: (handler) => subscribeToNotifications('reminder', handler),
  openExactAlarmSettings: deniesExactAlarmsByDefault ? openExactAlarmSettings : undefined,
};
