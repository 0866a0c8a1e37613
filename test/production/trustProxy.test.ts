import { expect } from 'vitest';
import { createHttpClient, generateEmail } from '../support/apiUser';
import { consumeCodeQuota } from '../support/codeQuota';
import { test } from './support/productionSuite';
import { startSecondServer } from './support/secondServer';

const LIMITED_ADDRESS = '203.0.113.7';
const OTHER_ADDRESS = '203.0.113.8';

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
  await consumeCodeQuota(stack, LIMITED_ADDRESS, 1000);
  const server = await startSecondServer(stack, { TRUST_PROXY: trustProxy });

  const reply = await createHttpClient(server.url).send(
    'POST',
    '/auth/sign-in',
    { email: generateEmail() },
    { 'x-forwarded-for': forwardedFor },
  );

  expect(reply.status).toBe(expectedStatus);
});
