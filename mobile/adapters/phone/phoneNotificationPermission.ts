import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationPermission } from '../../src/ports/notifications';
import { createNotificationChannels } from './notificationChannels';

// Android 13+ reports { status: 'denied', canAskAgain: true } both before the first prompt and after
// the first denial, so the app records the denial itself.
const DENIAL_KEY = 'notificationPromptDenied';

export const phoneNotificationPermission: NotificationPermission = {
  async getStatus() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) {
      await AsyncStorage.removeItem(DENIAL_KEY);
      return 'granted';
    }
    const isDenied = !canAskAgain || (await AsyncStorage.getItem(DENIAL_KEY)) !== null;
    return isDenied ? 'denied' : 'undetermined';
  },

  async request() {
    // Android 13 shows the prompt only once a channel exists.
    await createNotificationChannels();
    const { granted } = await Notifications.requestPermissionsAsync();
    if (granted) return 'granted';
    if (Platform.OS === 'android') await AsyncStorage.setItem(DENIAL_KEY, 'true');
    return 'denied';
  },

  openSystemSettings: () => openSettings(),
};
