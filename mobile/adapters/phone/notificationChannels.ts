import { ANNOUNCEMENT_CHANNEL_ID } from '@prelude/domain/notifications/pushTargeting';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export const REMINDER_CHANNEL_ID = 'reminders';

export async function createNotificationChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(ANNOUNCEMENT_CHANNEL_ID, {
    name: 'Announcements',
    importance,
  });
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Meeting-time reminder',
    importance,
    sound: null,
    enableVibrate: false,
  });
}
