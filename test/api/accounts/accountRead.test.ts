import { accountSchema } from '@prelude/domain/accounts/accountSchemas';
import { expect } from 'vitest';
import { requireSuccess, WARD_SETTINGS } from '../../support/wardTeam';
import { advanceClock, describeOnEachStore } from '../support/apiSuite';

describeOnEachStore('reading the account', (test) => {
  test('the reply has exactly the fields of its schema', async ({ ward, admin, member }) => {
    await admin.post(`/wards/${ward.id}/invites`, { email: member.email, role: 'editor' });

    const { body } = await member.get('/me');
    expect(body).toMatchObject({ follows: [{ wardId: ward.id }], invites: [{ wardId: ward.id }] });
    expect(body).toEqual(accountSchema.parse(body));
  });

  test('follows are listed oldest first', async ({ api, nonMember }) => {
    const names = ['Oak Ward', 'Elm Ward', 'Pine Ward', 'Ash Ward'];
    for (const name of names) {
      await requireSuccess(nonMember.post('/wards', { ...WARD_SETTINGS, name }));
      advanceClock(api, 1000);
    }

    expect((await nonMember.get('/me')).body.follows).toMatchObject(
      names.map((name) => ({ ward: { name } })),
    );
  });

  test('reads made at once each get their own account', async ({ api, ward, admin, member, nonMember }) => {
    advanceClock(api, 1000);
    await requireSuccess(member.post('/wards', WARD_SETTINGS));
    await admin.post(`/wards/${ward.id}/invites`, { email: nonMember.email, role: 'editor' });

    const { sessions } = api.context.database.repositories;
    const accounts = await Promise.all([
      sessions.findAccount(member.caller.tokenHash),
      sessions.findAccount('unknown-token-hash'),
      sessions.findAccount(nonMember.caller.tokenHash),
      sessions.findAccount(admin.caller.tokenHash),
      sessions.findAccount(member.caller.tokenHash),
    ]);

    const summaries = accounts.map(
      (account) =>
        account && [
          account.user.id,
          account.follows.map(({ membership }) => membership.role),
          account.hasPendingInvites,
        ],
    );
    expect(summaries).toEqual([
      [member.id, ['member', 'admin'], false],
      undefined,
      [nonMember.id, [], true],
      [admin.id, ['admin'], false],
      [member.id, ['member', 'admin'], false],
    ]);
  });
});
