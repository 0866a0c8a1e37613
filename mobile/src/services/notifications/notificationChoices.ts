import type { Follow } from '@prelude/domain/accounts/accountSchemas';
import type { NotificationChoices } from '@prelude/domain/notifications/deviceSchemas';
import type { AppServices } from '../appServices';
import type { Session } from '../session/session';

const INITIAL_CHOICES = {
  wholeWard: true,
  meetingReminder: true,
  RS: false,
  EQ: false,
  YM: false,
  YW: false,
};

/** A device without `storedChoices` starts from the account's latest, but has to opt in for itself. */
export function resolveChoices(
  storedChoices: NotificationChoices | undefined,
  follow: Follow,
): NotificationChoices {
  return storedChoices ?? { ...(follow.notificationChoices ?? INITIAL_CHOICES), pushEnabled: false };
}

/** Asks for permission when `changes` turns the master switch on. Returns false if that is not granted. */
export async function updateChoices(
  { adapters, state, preferences }: AppServices,
  { stores }: Session,
  follow: Follow,
  changes: Partial<NotificationChoices>,
): Promise<boolean> {
  preferences.setState({ hasAnsweredNotificationOffer: true });
  if (changes.pushEnabled) {
    const notificationPermission = await adapters.notificationPermission.request();
    state.setState({ notificationPermission });
    if (notificationPermission !== 'granted') return false;
  }
  const choices = resolveChoices(stores.notificationChoices.get(follow.wardId), follow);
  await stores.notificationChoices.set(follow.wardId, { ...choices, ...changes });
  return true;
}

export async function refreshNotificationPermission({ adapters, state }: AppServices): Promise<void> {
  state.setState({ notificationPermission: await adapters.notificationPermission.getStatus() });
}
