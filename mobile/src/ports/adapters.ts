import type { ApiClient } from './apiClient';
import type { CredentialStorage } from './credentialStorage';
import type { Connectivity, Links, Locator, Printer, Sharing } from './deviceFeatures';
import type { DeviceStorage } from './deviceStorage';
import type { NotificationPermission, PushGateway, ReminderScheduler } from './notifications';
import type { PlatformViews } from './platformViews';

/** Everything that an entry point passes to the app. */
export interface Adapters extends PlatformViews {
  api: ApiClient;
  storage: DeviceStorage;
  credentials: CredentialStorage;
  connectivity: Connectivity;
  /** Null where the platform cannot receive push. */
  push: PushGateway | null;
  reminders: ReminderScheduler;
  notificationPermission: NotificationPermission;
  printer: Printer;
  links: Links;
  sharing: Sharing;
  locator: Locator;
  createId: () => string;
}
