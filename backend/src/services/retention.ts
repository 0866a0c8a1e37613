import { SESSION_LIFETIME_MS } from './accounts/sessions';
import type { ServiceContext } from './context';
import { DAY_MS, subtractDuration } from './durations';

export function purgeExpiredRows({ database, getNow }: ServiceContext): Promise<void> {
  const now = getNow();
  return database.runTransaction(async (repositories) => {
    await repositories.signInCodes.deleteExpired(now);
    await repositories.rateEvents.deleteBefore(subtractDuration(now, DAY_MS));
    await repositories.sessions.deleteUsedBefore(subtractDuration(now, SESSION_LIFETIME_MS));
    await repositories.invites.deleteExpiredBefore(subtractDuration(now, 30 * DAY_MS));
    await repositories.deliveries.deleteBefore(subtractDuration(now, 30 * DAY_MS));
    await repositories.receipts.deleteBefore(subtractDuration(now, 180 * DAY_MS));
  });
}
