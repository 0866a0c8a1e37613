import type { Follow } from '@prelude/domain/accounts/accountSchemas';
import { getWeekday } from '@prelude/domain/time/calendarDate';
import { getWardDate } from '@prelude/domain/time/wardTime';
import { findSendableWrite } from '../queue/flushQueue';
import { getAccount, type Session } from '../session/session';

export const MINIMUM_SYNC_INTERVAL_MS = 10_000;
const MEETING_DAY_INTERVAL_MS = 60_000;
const IDLE_INTERVAL_MS = 15 * 60_000;

function isMeetingDay({ stores }: Session, { wardId, ward }: Follow): boolean {
  const today = getWardDate(Date.now(), ward.timeZone);
  const programs = stores.content.get(wardId)?.body.programs ?? [];
  return getWeekday(today) === ward.meetingWeekday || programs.some((program) => program.date === today);
}

/** How long the open app waits between synchronizations. */
export function getSyncIntervalMs(session: Session): number {
  const { isOffline, refreshError } = session.stores.status.getState();
  if (isOffline || refreshError || findSendableWrite(session)) return MINIMUM_SYNC_INTERVAL_MS;
  return getAccount(session).follows.some((follow) => isMeetingDay(session, follow))
    ? MEETING_DAY_INTERVAL_MS
    : IDLE_INTERVAL_MS;
}
