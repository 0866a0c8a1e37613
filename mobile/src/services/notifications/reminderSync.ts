import { planReminders } from '@prelude/domain/notifications/reminders';
import type { AppServices } from '../appServices';
import { getAccount, type Session } from '../session/session';

function listRemindedWards(session: Session) {
  const { notificationChoices, content } = session.stores;
  return getAccount(session).follows.flatMap(({ wardId, ward }) => {
    const choices = notificationChoices.get(wardId);
    return choices?.pushEnabled && choices.meetingReminder
      ? { ward, programs: content.get(wardId)?.body.programs ?? [] }
      : [];
  });
}

/** Keeps the scheduled reminders in step with programs, wards and settings. Returns a function that stops it. */
export function startReminderSync({ adapters, state }: AppServices, session: Session): () => void {
  const { account, content, notificationChoices } = session.stores;
  let scheduledJson: string | undefined;

  function updateSchedule(): void {
    if (state.getState().session !== session) return;
    const reminders = planReminders(listRemindedWards(session), Date.now());
    const json = JSON.stringify(reminders);
    if (json === scheduledJson) return;
    scheduledJson = json;
    adapters.reminders.replaceSchedule(reminders).catch(() => {
      // Makes the next store change try again.
      scheduledJson = undefined;
    });
  }

  updateSchedule();
  const subscriptions = [account, content, notificationChoices].map((store) =>
    store.subscribe(updateSchedule),
  );
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
