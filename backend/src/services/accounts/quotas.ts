import type { Repositories } from '../../ports/database';
import type { ServiceContext } from '../context';
import { DAY_MS, HOUR_MS, subtractDuration } from '../durations';
import { RefusalError } from '../refusalError';
import { computeHmac } from './hashing';

interface QuotaRule {
  limit: number;
  windowMs: number;
  message: string;
  /** Takes no lock, so concurrent requests can exceed `limit` by a few. */
  isApproximate?: boolean;
}

const QUOTAS = {
  codesPerEmail: {
    limit: 5,
    windowMs: HOUR_MS,
    message: 'This address has had 5 codes in the last hour. Use the newest one, or try again later.',
  },
  codesPerIp: {
    limit: 1000,
    windowMs: HOUR_MS,
    message: 'This network has asked for 1,000 codes in the last hour. Try again later.',
    // A whole chapel would queue on its address's lock.
    isApproximate: true,
  },
  signInFailures: {
    limit: 20,
    windowMs: DAY_MS,
    message: 'This address has had 20 wrong codes in a day. Try again tomorrow.',
  },
  wrongWardCodes: {
    limit: 20,
    windowMs: HOUR_MS,
    message: 'You’ve tried 20 wrong ward codes in an hour. Try again later.',
  },
  invitations: {
    limit: 100,
    windowMs: DAY_MS,
    message: 'You’ve sent 100 invitations in a day. Try again tomorrow.',
  },
} satisfies Record<string, QuotaRule>;

export interface Quota {
  /** Throws a 429 at the limit. Unless the rule `isApproximate`, it holds a lock until the transaction ends. */
  assertAvailable(repositories: Repositories): Promise<void>;
  consume(repositories: Repositories): Promise<void>;
  refund(repositories: Repositories): Promise<void>;
}

export function createQuota(context: ServiceContext, name: keyof typeof QUOTAS, subject: string): Quota {
  const { limit, windowMs, message, isApproximate }: QuotaRule = QUOTAS[name];
  // The HMAC keeps email addresses, IP addresses and user ids out of the table.
  const key = computeHmac(context.appSecret, `${name}:${subject}`);
  const now = context.getNow();
  return {
    async assertAvailable({ rateEvents }) {
      if (!isApproximate) await rateEvents.lock(key);
      const eventCount = await rateEvents.countSince(key, subtractDuration(now, windowMs));
      if (eventCount >= limit) throw new RefusalError(429, 'rate_limited', message);
    },
    consume: ({ rateEvents }) => rateEvents.insert(key, now),
    refund: ({ rateEvents }) => rateEvents.delete(key, now),
  };
}
