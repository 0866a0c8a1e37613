import type { NotificationChoices } from '@prelude/domain/notifications/deviceSchemas';
import type { AppServices } from '../appServices';
import { createCoalescingRunner } from '../concurrency';
import type { Session } from '../session/session';

/**
 * Registers every ward's choices now, because a push token can change between launches, then again on each change.
 * A failed registration is retried on reconnect, with each refresh of the account, and at the next launch.
 * Returns a function that stops it.
 */
export function startPushRegistration(
  { adapters: { push }, preferences }: AppServices,
  { stores }: Session,
): () => void {
  const registeredChoices = new WeakSet<NotificationChoices>();
  const runCoalesced = createCoalescingRunner();

  async function registerChangedWards(): Promise<void> {
    for (const [wardId, choices] of Object.entries(stores.notificationChoices.getState())) {
      if (!push || registeredChoices.has(choices)) continue;
      await push.register({ ...choices, wardId, deviceId: preferences.getState().deviceId }).then(
        () => registeredChoices.add(choices),
        () => undefined,
      );
    }
  }

  const scheduleRegistration = () => void runCoalesced(registerChangedWards);
  scheduleRegistration();
  const subscriptions = [
    stores.notificationChoices.subscribe(scheduleRegistration),
    stores.account.subscribe(scheduleRegistration),
    stores.status.subscribe((status, previousStatus) => {
      if (previousStatus.isOffline && !status.isOffline) scheduleRegistration();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
