import { randomBytes, randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import type { SessionGrant, VerifyRequest } from '@prelude/domain/accounts/accountSchemas';
import type { StoredUser } from '../../ports/accountRepositories';
import type { Repositories } from '../../ports/database';
import type { ServiceContext } from '../context';
import { addDuration, MINUTE_MS } from '../durations';
import { composeSignInMail } from '../mail/mailMessages';
import { RefusalError } from '../refusalError';
import { computeHmac, hashToken } from './hashing';
import { findSessionAccount, loadAccount } from './profile';
import { createQuota } from './quotas';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_FAILURES_PER_CODE = 5;

export async function sendSignInCode(
  context: ServiceContext,
  email: string,
  ipAddress: string,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const failureQuota = createQuota(context, 'signInFailures', email);
  const emailQuota = createQuota(context, 'codesPerEmail', email);
  const ipQuota = createQuota(context, 'codesPerIp', ipAddress);

  await context.database.runTransaction(async (repositories) => {
    await failureQuota.assertAvailable(repositories);
    await emailQuota.assertAvailable(repositories);
    await emailQuota.consume(repositories);
    await ipQuota.assertAvailable(repositories);
    await ipQuota.consume(repositories);
  });

  try {
    await context.mailer.send(composeSignInMail(email, code));
  } catch (cause) {
    // Retries during an SMTP outage must not lock the address out.
    await context.database.runTransaction((repositories) => emailQuota.refund(repositories));
    const message = 'We couldn’t send the email. Check the address, or try again in a minute.';
    throw new RefusalError(503, 'mail_unavailable', message, { cause });
  }

  // The code is stored only once it is mailed, so a failed resend leaves the previous code and its failureCount.
  await context.database.runTransaction(async (repositories) => {
    // This quota's lock keeps a concurrent verification from writing the previous code back.
    await failureQuota.assertAvailable(repositories);
    await repositories.signInCodes.upsert({
      email,
      codeHmac: computeHmac(context.appSecret, `${email}:${code}`),
      expiresAt: addDuration(context.getNow(), CODE_LIFETIME_MS),
      failureCount: 0,
    });
  });
}

/** Returns true and deletes the code if it matches; otherwise counts a failure against it. */
async function redeemCode(
  context: ServiceContext,
  { signInCodes }: Repositories,
  { email, code }: VerifyRequest,
) {
  const stored = await signInCodes.find(email);
  if (!stored || stored.expiresAt <= context.getNow() || stored.failureCount >= MAX_FAILURES_PER_CODE)
    return false;

  const codeHmac = computeHmac(context.appSecret, `${email}:${code}`);
  const isMatch = timingSafeEqual(Buffer.from(codeHmac), Buffer.from(stored.codeHmac));
  if (isMatch) await signInCodes.delete(email);
  else await signInCodes.upsert({ ...stored, failureCount: stored.failureCount + 1 });
  return isMatch;
}

async function findOrInsertUser({ users }: Repositories, email: string, now: Date): Promise<StoredUser> {
  const existingUser = await users.findByEmail(email);
  if (existingUser) return existingUser;
  const user = { id: randomUUID(), email, displayName: '', createdAt: now };
  await users.insert(user);
  return user;
}

export async function grantSession(
  repositories: Repositories,
  email: string,
  now: Date,
): Promise<SessionGrant> {
  const user = await findOrInsertUser(repositories, email, now);
  const token = randomBytes(32).toString('base64url');
  const tokenHash = hashToken(token);
  await repositories.sessions.insert({ tokenHash, userId: user.id, lastUsedAt: now });
  const sessionAccount = await findSessionAccount(repositories, tokenHash);
  return { token, user: await loadAccount(repositories, sessionAccount, now) };
}

export async function verifySignInCode(
  context: ServiceContext,
  request: VerifyRequest,
): Promise<SessionGrant> {
  const failureQuota = createQuota(context, 'signInFailures', request.email);
  const grant = await context.database.runTransaction(async (repositories) => {
    await failureQuota.assertAvailable(repositories);
    if (await redeemCode(context, repositories, request)) {
      return grantSession(repositories, request.email, context.getNow());
    }
    // Throwing here would roll the failure counts back.
    await failureQuota.consume(repositories);
    return null;
  });
  if (grant) return grant;
  const message = 'That code is wrong or has expired. Check the newest email, or send a new code.';
  throw new RefusalError(401, 'wrong_code', message);
}
