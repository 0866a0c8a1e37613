import { DAY_MS } from '@prelude/backend/src/services/durations';
import { expect } from 'vitest';
import { createApiUser, createHttpClient } from '../../support/apiUser';
import { advanceClock, describeOnEachStore } from '../support/apiSuite';
import { expectRefusal } from '../support/assertions';

describeOnEachStore('sessions', (test) => {
  test('an unknown token is refused', async ({ api, ward }) => {
    const client = createHttpClient(api.url, 'unknown-token');
    expectRefusal(await client.get('/me'), 401, 'sign_in_required');
    expectRefusal(await client.get(`/wards/${ward.id}/programs`), 401, 'sign_in_required');
  });

  test('a session expires after 90 days without use', async ({ api, ward, member }) => {
    advanceClock(api, 90 * DAY_MS + 1);
    expectRefusal(await member.get('/me'), 401, 'sign_in_required');
    expectRefusal(await member.get(`/wards/${ward.id}/programs`), 401, 'sign_in_required');
  });

  test('reading a ward extends the session', async ({ api, ward, member }) => {
    advanceClock(api, 89 * DAY_MS);
    await member.get(`/wards/${ward.id}/programs`);
    advanceClock(api, 89 * DAY_MS);
    expect((await member.get('/me')).status).toBe(200);
  });

  test('reading the account extends the session', async ({ api, member }) => {
    advanceClock(api, 89 * DAY_MS);
    await member.get('/me');
    advanceClock(api, 89 * DAY_MS);
    expect((await member.get('/me')).status).toBe(200);
  });

  test('sign-out revokes only the session that sent it', async ({ api, nonMember }) => {
    const otherSession = await createApiUser(api, 'Pat Reader', nonMember.email);
    await nonMember.post('/auth/sign-out');
    expect((await nonMember.get('/me')).status).toBe(401);
    expect((await otherSession.get('/me')).status).toBe(200);
  });
});
