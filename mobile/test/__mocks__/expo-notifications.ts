import { jest } from '@jest/globals';
import type { NotificationRequestInput } from 'expo-notifications';
import { addDeviceListener, device, getPermission, requestPermission } from '../support/device';

type Listener = (event: unknown) => void;

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const getPermissionsAsync = jest.fn(() => getPermission('notifications'));
export const requestPermissionsAsync = jest.fn(() => requestPermission('notifications'));
export const setNotificationChannelAsync = jest.fn(async () => null);
export const setNotificationHandler = jest.fn();

export const getDevicePushTokenAsync = jest.fn(async () => ({ data: device.pushToken }));
export const unregisterForNotificationsAsync = jest.fn(async () => undefined);
export const dismissAllNotificationsAsync = jest.fn(async () => undefined);

export async function scheduleNotificationAsync(request: NotificationRequestInput) {
  device.scheduledNotifications.push(request);
}

export async function cancelAllScheduledNotificationsAsync() {
  device.scheduledNotifications = [];
}

export const addNotificationReceivedListener = (listener: Listener) =>
  addDeviceListener('notification', listener);
export const addNotificationResponseReceivedListener = (listener: Listener) =>
  addDeviceListener('notificationResponse', listener);
export const getLastNotificationResponse = () => device.lastNotificationResponse;

export function clearLastNotificationResponse() {
  device.lastNotificationResponse = null;
}
