import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@prelude/backend/src/services/durations';
import { purgeExpiredRows } from '@prelude/backend/src/services/retention';
import { expect } from 'vitest';
import { generateEmail } from '../../support/apiUser';
import { requireSuccess } from '../../support/wardTeam';
import { advanceClock, describeOnEachStore } from '../support/apiSuite';
import { createRecord, registerNewDevice } from '../support/records';

describeOnEachStore('retention', (test) => {
  test('a purge leaves unexpired rows unchanged', async ({ api, tables, ward, admin, stranger }) => {
    await stranger.post('/auth/sign-in', { email: admin.email });
    await admin.post(`/wards/${ward.id}/invites`, { email: generateEmail(), role: 'editor' });
    await createRecord(admin, 'people', ward, { writeId: randomUUID() });
    const dump = await tables.dump();

    await purgeExpiredRows(api.context);
    expect(await tables.dump()).toEqual(dump);
  });

  test('an unused sign-in code is purged once it expires', async ({ api, tables, stranger }) => {
    const email = generateEmail();
    await requireSuccess(stranger.post('/auth/sign-in', { email }));
    advanceClock(api, 11 * MINUTE_MS);
    await purgeExpiredRows(api.context);
    expect(await tables.listContaining(email)).toEqual([]);
  });

  test('rate-limit events are purged after a day', async ({ api, tables, stranger }) => {
    await stranger.post('/auth/sign-in', { email: generateEmail() });
    expect(await tables.listContaining('2030-01-')).toContain('rateEvents');
    advanceClock(api, DAY_MS + 1);
    await purgeExpiredRows(api.context);
    expect(await tables.listContaining('2030-01-')).not.toContain('rateEvents');
  });

  test('an invite is purged 30 days after it expires', async ({ api, tables, ward, admin }) => {
    const email = generateEmail();
    await requireSuccess(admin.post(`/wards/${ward.id}/invites`, { email, role: 'editor' }));
    advanceClock(api, (14 + 30) * DAY_MS + 1);
    await purgeExpiredRows(api.context);
    expect(await tables.listContaining(email)).toEqual([]);
  });

  test('an expired session is purged with its device', async ({ api, tables, ward, member }) => {
    const { pushToken } = await registerNewDevice(member, ward);
    advanceClock(api, 91 * DAY_MS);
    await purgeExpiredRows(api.context);
    expect(await tables.listContaining(member.caller.tokenHash)).toEqual([]);
    expect(await tables.listContaining(pushToken)).toEqual([]);
  });

  test('a write receipt is purged after 180 days, and its record stays', async ({
    api,
    tables,
    ward,
    editor,
  }) => {
    const person = await createRecord(editor, 'people', ward, { writeId: randomUUID() });
    advanceClock(api, 181 * DAY_MS);
    await purgeExpiredRows(api.context);
    expect(await tables.listContaining(person.id)).toEqual(['people']);
  });
});
