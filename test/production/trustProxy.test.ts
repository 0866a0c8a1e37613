import { createQuota } from '@prelude/backend/src/services/accounts/quotas';
import { expect } from 'vitest';
import { createHttpClient, generateEmail } from '../support/apiUser';
import type { ProductionStack } from '../support/productionStack';
import { test } from './support/productionSuite';
import { startSecondServer } from './support/secondServer';

const LIMITED_ADDRESS = '203.0.113.7';
const OTHER_ADDRESS = '203.0.113.8';

async function exhaustCodeQuota({ context }: ProductionStack, ipAddress: string): Promise<void> {
  const quota = createQuota(context, 'codesPerIp', ipAddress);
  await context.database.runTransaction(async (repositories) => {
    for (let count = 0; count < 1000; count += 1) await quota.consume(repositories);
  });
}

test.for([
  {
    name: 'a trusted proxy’s X-Forwarded-For is the client address',
    trustProxy: '198.51.100.0/24, 127.0.0.1',
    forwardedFor: LIMITED_ADDRESS,
    expectedStatus: 429,
  },
  {
    name: 'an address that the client itself put in X-Forwarded-For is ignored',
    trustProxy: '127.0.0.1',
    forwardedFor: `${LIMITED_ADDRESS}, ${OTHER_ADDRESS}`,
    expectedStatus: 204,
  },
  {
    name: 'X-Forwarded-For is ignored without TRUST_PROXY',
    trustProxy: '',
    forwardedFor: LIMITED_ADDRESS,
    expectedStatus: 204,
  },
])('$name', async ({ trustProxy, forwardedFor, expectedStatus }, { stack }) => {
  await exhaustCodeQuota(stack, LIMITED_ADDRESS);
  const server = await startSecondServer(stack, { TRUST_PROXY: trustProxy });

  const reply = await createHttpClient(server.url).send(
    'POST',
    '/auth/sign-in',
    { email: generateEmail() },
    { 'x-forwarded-for': forwardedFor },
  );

  expect(reply.status).toBe(expectedStatus);
});
