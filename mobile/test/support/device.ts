import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { NotificationRequestInput } from 'expo-notifications';
import type { HttpRequest } from './httpRequest';

export const WINDOW_FRAME = { x: 0, y: 0, width: 393, height: 852 };
export const SAFE_AREA_INSETS = { top: 59, right: 0, bottom: 34, left: 0 };

type PermissionName = 'camera' | 'location' | 'notifications';

function createDefaultState() {
  return {
    isOnline: true,
    launchUrl: null as string | null,
    keychain: new Map<string, string>(),
    /** A permission is missing until the user has been prompted for it. */
    permissions: {} as Partial<Record<PermissionName, 'granted' | 'denied'>>,
    /** How the user answers a permission prompt. */
    promptAnswer: 'granted' as 'granted' | 'denied',
    /** Null while the system's location services are off. */
    coordinates: null as { latitude: number; longitude: number } | null,
    pushToken: randomUUID(),
    scheduledNotifications: [] as NotificationRequestInput[],
    lastNotificationResponse: null as object | null,
    /** The app's requests that the server has answered. */
    answeredRequests: [] as (HttpRequest & { status: number })[],
  };
}

/** The operating system's state behind the mocked native modules. It is reset before each test. */
export const device = createDefaultState();

export const deviceEvents = new EventEmitter().setMaxListeners(0);

export function resetDevice(): void {
  Object.assign(device, createDefaultState());
  deviceEvents.removeAllListeners();
}

export function addDeviceListener(eventName: string, listener: (event: any) => void) {
  deviceEvents.on(eventName, listener);
  return { remove: () => void deviceEvents.off(eventName, listener) };
}

export async function getPermission(name: PermissionName) {
  const status = device.permissions[name];
  return { granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export function requestPermission(name: PermissionName) {
  device.permissions[name] ??= device.promptAnswer;
  return getPermission(name);
}

export function setOnline(isOnline: boolean): void {
  device.isOnline = isOnline;
  deviceEvents.emit('network', {
    type: isOnline ? 'WIFI' : 'NONE',
    isConnected: isOnline,
    isInternetReachable: isOnline,
  });
}

export function receiveUrl(url: string): void {
  deviceEvents.emit('url', { url });
}

export function receiveNotification(content: object): void {
  deviceEvents.emit('notification', { request: { content } });
}

/** Before launchApp, this is the tap that starts the app. */
export function tapNotification(content: object): void {
  device.lastNotificationResponse = { notification: { request: { content } } };
  deviceEvents.emit('notificationResponse', device.lastNotificationResponse);
}
