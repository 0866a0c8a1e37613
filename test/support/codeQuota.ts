import { createQuota } from '@prelude/backend/src/services/accounts/quotas';
import type { Backend } from './apiUser';

/** Counts `codeCount` sign-in codes against `ipAddress`, without mailing them. */
export async function consumeCodeQuota(
  { context }: Backend,
  ipAddress: string,
  codeCount: number,
): Promise<void> {
  const quota = createQuota(context, 'codesPerIp', ipAddress);
  await context.database.runTransaction(async (repositories) => {
    for (let index = 0; index < codeCount; index += 1) await quota.consume(repositories);
  });
}
