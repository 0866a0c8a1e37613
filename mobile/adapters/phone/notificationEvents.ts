import * as Notifications from 'expo-notifications';
import type { IncomingNotification } from '../../src/ports/notifications';

type NotificationKind = 'announcement' | 'reminder';

function readString(value: unknown): string | undefined {
  return typeof value === 'string' ? value : undefined;
}

function parseNotification({ request: { content } }: Notifications.Notification, kind: NotificationKind) {
  const wardId = readString(content.data?.wardId);
  const announcementId = readString(content.data?.announcementId);
  const actualKind: NotificationKind = announcementId ? 'announcement' : 'reminder';
  if (!wardId || actualKind !== kind) return undefined;
  const target = { wardId, announcementId, programId: readString(content.data?.programId) };
  return { title: content.title ?? '', body: content.body ?? '', target };
}

export function subscribeToNotifications(
  kind: NotificationKind,
  handler: (notification: IncomingNotification) => void,
): () => void {
  function handleTap(response: Notifications.NotificationResponse | null): void {
    const notification = response && parseNotification(response.notification, kind);
    if (!notification) return;
    Notifications.clearLastNotificationResponse();
    handler({ ...notification, wasTapped: true });
  }

  // The open app shows its own toast in place of the system banner.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: false,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(handleTap),
    Notifications.addNotificationReceivedListener((received) => {
      const notification = parseNotification(received, kind);
      if (notification) handler({ ...notification, wasTapped: false });
    }),
  ];
  // The tap that launched the app happened before any listener existed.
  handleTap(Notifications.getLastNotificationResponse());
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
