import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import type { NotificationPermission, PermissionStatus } from '../../src/ports/notifications';
import { createNotificationChannels } from './notificationChannels';

// Android reports "denied" before the first prompt, so only canAskAgain shows a real denial.
function toStatus({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const phoneNotificationPermission: NotificationPermission = {
  getStatus: async () => toStatus(await Notifications.getPermissionsAsync()),

  async request() {
    // Android 13 shows the prompt only once a channel exists.
    await createNotificationChannels();
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  openSystemSettings: () => openSettings(),
};
