import type { Reminder } from '@prelude/domain/notifications/reminders';
import type {
  IncomingNotification,
  NotificationPermission,
  PermissionStatus,
  ReminderScheduler,
} from '../../src/ports/notifications';

/** Polling, unlike one long timeout, stays on time after the computer sleeps. */
const POLL_INTERVAL_MS = 1000;
const MAX_LATENESS_MS = 60 * 60_000;

// Safari on iOS has no Notification API. The in-app toast is the reminder there, and needs no permission.
const hasNotificationApi = 'Notification' in window;

function getPermissionStatus(): PermissionStatus {
  if (!hasNotificationApi) return 'granted';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export const browserNotificationPermission: NotificationPermission = {
  getStatus: () => Promise.resolve(getPermissionStatus()),
  async request() {
    if (hasNotificationApi) await Notification.requestPermission();
    return getPermissionStatus();
  },
};

function showSystemNotification({ title, body, target }: Reminder, onClick: () => void): void {
  try {
    const notification = new Notification(title, { body, silent: true, tag: target.wardId });
    notification.addEventListener('click', () => {
      window.focus();
      onClick();
    });
  } catch {
    // Mobile browsers lack or refuse the constructor. The in-app toast has already been shown.
  }
}

/** Reminders fire only while the tab is open. */
export function createBrowserReminders(): ReminderScheduler {
  const handlers = new Set<(notification: IncomingNotification) => void>();
  let schedule: Reminder[] = [];

  function notifyHandlers(notification: IncomingNotification): void {
    handlers.forEach((handler) => handler(notification));
  }

  function fireDueReminders(): void {
    const now = Date.now();
    const dueReminders = schedule.filter(({ firesAt }) => firesAt <= now && now - firesAt < MAX_LATENESS_MS);
    schedule = schedule.filter(({ firesAt }) => firesAt > now);
    for (const reminder of dueReminders) {
      notifyHandlers({ ...reminder, wasTapped: false });
      showSystemNotification(reminder, () => notifyHandlers({ ...reminder, wasTapped: true }));
    }
  }

  return {
    async replaceSchedule(reminders) {
      // A reminder that became due since the last poll is not among `reminders`, and would be lost.
      fireDueReminders();
      schedule = reminders;
    },
    onReceive(handler) {
      handlers.add(handler);
      const timer = setInterval(fireDueReminders, POLL_INTERVAL_MS);
      return () => {
        handlers.delete(handler);
        clearInterval(timer);
      };
    },
  };
}
