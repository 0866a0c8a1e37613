import { HOUR_MS } from '@prelude/backend/src/services/durations';
import { expect } from 'vitest';
import { requireSuccess, WARD_SETTINGS } from '../../support/wardTeam';
import { advanceClock, describeOnEachStore } from '../support/apiSuite';
import { expectRefusal } from '../support/assertions';
import { repeatConcurrently } from '../support/records';

describeOnEachStore('ward codes', (test) => {
  test('a preview has the name and meeting time, and nothing else of the ward', async ({
    ward,
    nonMember,
  }) => {
    expect((await nonMember.get(`/wards/by-code/${ward.code}`)).body).toEqual({
      id: ward.id,
      ...WARD_SETTINGS,
    });
  });

  test('entry ignores case, spaces and hyphens, and reads 0 as O and 1 as I', async ({
    api,
    ward,
    nonMember,
  }) => {
    await api.context.database.runTransaction(async ({ wards }) => {
      await wards.reserveCode('ZION27');
      await wards.update(ward.id, { code: 'ZION27' });
    });

    for (const code of ['zion27', ' ZIO N27 ', 'zio-n27', 'Z10N27', 'ZIO–N27', 'ＺＩＯＮ２７']) {
      expect((await nonMember.get(`/wards/by-code/${encodeURIComponent(code)}`)).body.id, code).toBe(ward.id);
      expect((await nonMember.post('/follows', { code })).body.wardId, code).toBe(ward.id);
    }
  });

  test('regenerating replaces the old code', async ({ ward, admin, nonMember }) => {
    const { code } = await requireSuccess(admin.post(`/wards/${ward.id}/code`));
    expect(code).toMatch(/^[A-Z2-9]{6}$/);
    expectRefusal(await nonMember.post('/follows', { code: ward.code }), 404, 'unknown_ward_code');
    expect((await nonMember.post('/follows', { code })).status).toBe(200);
  });

  test('regenerating keeps existing followers', async ({ ward, admin, member }) => {
    await requireSuccess(admin.post(`/wards/${ward.id}/code`));
    expect((await member.get(`/wards/${ward.id}/programs`)).status).toBe(200);
  });

  test('a retired code cannot be issued again, even after its ward is deleted', async ({
    api,
    ward,
    admin,
  }) => {
    await admin.post(`/wards/${ward.id}/code`);
    await admin.delete(`/wards/${ward.id}`);
    expect(await api.context.database.runTransaction(({ wards }) => wards.reserveCode(ward.code))).toBe(
      false,
    );
  });

  test('an account may try 20 wrong codes an hour, in previews and follows together', async ({
    api,
    ward,
    nonMember,
  }) => {
    await repeatConcurrently(19, () => nonMember.get('/wards/by-code/WRONG2'));
    expectRefusal(await nonMember.post('/follows', { code: 'WRONG2' }), 404, 'unknown_ward_code');
    expectRefusal(await nonMember.get(`/wards/by-code/${ward.code}`), 429, 'rate_limited', '20 wrong');

    advanceClock(api, HOUR_MS);
    expect((await nonMember.get(`/wards/by-code/${ward.code}`)).status).toBe(200);
  });
});
