import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { showToast } from '../components/overlays/toasts';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import type { IncomingNotification, NotificationTarget } from '../ports/notifications';
import { refreshNotificationPermission } from '../services/notifications/notificationChoices';
import { startPushRegistration } from '../services/notifications/pushRegistration';
import { startReminderSync } from '../services/notifications/reminderSync';
import { getAccount } from '../services/session/session';
import { refreshCache } from '../services/sync/refresh';
import { selectWard } from '../services/wards/follows';
import { useRootNavigation } from './routes';

/** Keeps push and reminders registered while signed in, and opens what a notification points to. */
export function NotificationListener() {
  const services = useServices();
  const session = useSession();
  const navigation = useRootNavigation();

  function openTarget({ wardId, announcementId, programId }: NotificationTarget): void {
    if (!getAccount(session).follows.some((follow) => follow.wardId === wardId)) return;
    void selectWard(session, wardId);
    if (announcementId) {
      navigation.navigate('Tabs', { screen: 'Announcements' }, { pop: true });
      navigation.navigate('Announcement', { announcementId });
    } else {
      navigation.navigate(
        'Tabs',
        { screen: 'Program', params: { programId, openedAt: Date.now() } },
        { pop: true },
      );
    }
  }

  const handleNotification = useEffectEvent(({ title, body, target, wasTapped }: IncomingNotification) => {
    void refreshCache(session);
    if (wasTapped) openTarget(target);
    else
      showToast({
        icon: 'notifications-outline',
        title,
        message: body,
        action: { label: 'Open', onPress: () => openTarget(target) },
      });
  });

  useEffect(() => {
    const { push, reminders } = services.adapters;
    void refreshNotificationPermission(services);
    // The user may have changed the permission in the system's settings.
    const appStateSubscription = AppState.addEventListener(
      'change',
      () => void refreshNotificationPermission(services),
    );
    const subscriptions = [
      () => appStateSubscription.remove(),
      startPushRegistration(services, session),
      startReminderSync(services, session),
      reminders.onReceive((notification) => handleNotification(notification)),
      push?.onReceive((notification) => handleNotification(notification)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
  }, [services, session]);

  return null;
}
