import type { DeviceSetting } from '@prelude/domain/notifications/deviceSchemas';
import type { Reminder } from '@prelude/domain/notifications/reminders';

export interface NotificationTarget {
  wardId: string;
  announcementId?: string;
  programId?: string;
}

export interface IncomingNotification {
  title: string;
  body: string;
  target: NotificationTarget;
  /** True if the user tapped it; false if it arrived while the app was open. */
  wasTapped: boolean;
}

/** Returns a function that unsubscribes `handler`. */
type NotificationSource = (handler: (notification: IncomingNotification) => void) => () => void;

export interface PushGateway {
  register(deviceSetting: DeviceSetting): Promise<void>;
  unregister(deviceId: string): Promise<void>;
  onReceive: NotificationSource;
}

export interface ReminderScheduler {
  /** Makes `reminders` the complete schedule, cancelling all others. */
  replaceSchedule(reminders: Reminder[]): Promise<void>;
  onReceive: NotificationSource;
  /** Present where the system needs a separate permission for punctual alarms. */
  openExactAlarmSettings?: () => Promise<unknown>;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface NotificationPermission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
  /** Absent in a browser, which has no link to its settings. */
  openSystemSettings?: () => Promise<void>;
}
