import { HOUR_MS, MINUTE_MS } from '@prelude/backend/src/services/durations';
import { expect, onTestFinished, vi } from 'vitest';
import { createHttpClient, generateEmail } from '../../support/apiUser';
import { consumeCodeQuota } from '../../support/codeQuota';
import type { InProcessApi } from '../../support/inProcessApi';
import { requireSuccess } from '../../support/wardTeam';
import { advanceClock, describeOnEachStore } from '../support/apiSuite';
import { expectRefusal, listSortedStatuses } from '../support/assertions';
import { repeatConcurrently } from '../support/records';

function createSignInClient(api: InProcessApi, email = generateEmail()) {
  const client = createHttpClient(api.url);
  const requestCode = () => client.post('/auth/sign-in', { email });
  return {
    email,
    requestCode,
    verifyCode: (code: string) => client.post('/auth/verify', { email, code }),
    async receiveCode() {
      await requireSuccess(requestCode());
      return api.inbox.messages[0]!.subject.match(/\b\d{6}\b/)![0];
    },
  };
}

function getDifferentCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

describeOnEachStore('sign-in', (test) => {
  test('a mailed code grants a 256-bit token for a new account', async ({ api }) => {
    const signIn = createSignInClient(api);
    const { body } = await signIn.verifyCode(await signIn.receiveCode());

    expect(Buffer.from(body.token, 'base64url')).toHaveLength(32);
    expect(body.user).toMatchObject({ email: signIn.email, displayName: '', follows: [] });
    expect((await createHttpClient(api.url, body.token).get('/me')).body).toEqual(body.user);
  });

  test('an address is trimmed and compared without case', async ({ api, nonMember }) => {
    const signIn = createSignInClient(api, ` ${nonMember.email.toUpperCase()}\n`);
    const { body } = await signIn.verifyCode(await signIn.receiveCode());
    expect(body.user.id).toBe(nonMember.id);
  });

  test('a code is accepted with the spaces of a paste', async ({ api }) => {
    const signIn = createSignInClient(api);
    const code = await signIn.receiveCode();
    expect((await signIn.verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`)).status).toBe(200);
  });

  test('replies are the same whether or not the account exists', async ({ api, nonMember }) => {
    async function collectReplies(email: string) {
      const signIn = createSignInClient(api, email);
      const replies = [await signIn.verifyCode('123456'), await signIn.requestCode()];
      return replies.map(({ status, text }) => ({ status, text }));
    }
    expect(await collectReplies(nonMember.email)).toEqual(await collectReplies(generateEmail()));
  });

  test('neither the code nor the token is stored in plain text', async ({ api, tables }) => {
    const signIn = createSignInClient(api, 'hashed@example.org');
    const code = await signIn.receiveCode();
    expect((await tables.dump()).signInCodes).not.toMatch(new RegExp(`\\b${code}\\b`));

    const { token } = await requireSuccess(signIn.verifyCode(code));
    expect(await tables.listContaining(token)).toEqual([]);
  });

  test('a code works once, even in concurrent requests', async ({ api }) => {
    const signIn = createSignInClient(api);
    const code = await signIn.receiveCode();
    const replies = await repeatConcurrently(3, () => signIn.verifyCode(code));
    expect(listSortedStatuses(replies)).toEqual([200, 401, 401]);
  });

  test.for([
    { ageMs: 10 * MINUTE_MS - 1, status: 200 },
    { ageMs: 10 * MINUTE_MS, status: 401 },
  ])('a code that is $ageMs ms old gets $status', async ({ ageMs, status }, { api }) => {
    const signIn = createSignInClient(api);
    const code = await signIn.receiveCode();
    advanceClock(api, ageMs);
    expect((await signIn.verifyCode(code)).status).toBe(status);
  });

  test.for([
    { failureCount: 4, status: 200 },
    { failureCount: 5, status: 401 },
  ])(
    'the right code gets $status after $failureCount failures',
    async ({ failureCount, status }, { api }) => {
      const signIn = createSignInClient(api);
      const code = await signIn.receiveCode();
      await repeatConcurrently(failureCount, () => signIn.verifyCode(getDifferentCode(code)));
      expect((await signIn.verifyCode(code)).status).toBe(status);
    },
  );

  test('a resend whose mail fails leaves the delivered code valid', async ({ api }) => {
    const signIn = createSignInClient(api);
    const code = await signIn.receiveCode();
    vi.spyOn(api.inbox, 'send').mockRejectedValueOnce(new Error('SMTP is unavailable'));
    expectRefusal(await signIn.requestCode(), 503, 'mail_unavailable');

    expect((await signIn.verifyCode(code)).status).toBe(200);
  });

  test('a resend whose mail fails grants no extra tries', async ({ api }) => {
    const signIn = createSignInClient(api);
    const code = await signIn.receiveCode();
    await repeatConcurrently(5, () => signIn.verifyCode(getDifferentCode(code)));
    vi.spyOn(api.inbox, 'send').mockRejectedValueOnce(new Error('SMTP is unavailable'));
    expectRefusal(await signIn.requestCode(), 503, 'mail_unavailable');

    expect((await signIn.verifyCode(code)).status).toBe(401);
  });

  test('an address gets five codes an hour', async ({ api }) => {
    const signIn = createSignInClient(api);
    const replies = await repeatConcurrently(6, signIn.requestCode);
    expect(listSortedStatuses(replies)).toEqual([204, 204, 204, 204, 204, 429]);

    advanceClock(api, HOUR_MS);
    expect((await signIn.requestCode()).status).toBe(204);
  });

  test('20 failures block an address for a rolling day', async ({ api }) => {
    const signIn = createSignInClient(api);
    await repeatConcurrently(19, () => signIn.verifyCode('123456'));
    advanceClock(api, 23 * HOUR_MS);
    const code = await signIn.receiveCode();
    expectRefusal(await signIn.verifyCode(getDifferentCode(code)), 401, 'wrong_code');
    expectRefusal(await signIn.verifyCode(code), 429, 'rate_limited', '20 wrong codes');

    advanceClock(api, HOUR_MS);
    expect((await signIn.verifyCode(await signIn.receiveCode())).status).toBe(200);
  });

  test('a blocked address keeps its existing sessions', async ({ api, nonMember }) => {
    const signIn = createSignInClient(api, nonMember.email);
    await repeatConcurrently(21, () => signIn.verifyCode('123456'));
    expect((await nonMember.get('/me')).status).toBe(200);
  });

  test('an IP address gets 1,000 codes an hour', async ({ api }) => {
    // Every test has the same IP address, so this one starts and ends with no counted events.
    const deleteRateEvents = () =>
      api.context.database.runTransaction(({ rateEvents }) =>
        rateEvents.deleteBefore(new Date('2999-01-01')),
      );
    await deleteRateEvents();
    onTestFinished(deleteRateEvents);
    await consumeCodeQuota(api, '127.0.0.1', 999);

    expect((await createSignInClient(api).requestCode()).status).toBe(204);
    expectRefusal(await createSignInClient(api).requestCode(), 429, 'rate_limited', '1,000 codes');
  });
});
