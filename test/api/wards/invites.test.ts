import { DAY_MS } from '@prelude/backend/src/services/durations';
import { expect } from 'vitest';
import { createApiUser, generateEmail, type ApiUser } from '../../support/apiUser';
import { requireSuccess, type WardTeam } from '../../support/wardTeam';
import { advanceClock, describeOnEachStore } from '../support/apiSuite';
import { expectRefusal, listSortedStatuses, pluckField } from '../support/assertions';
import { repeatConcurrently } from '../support/records';

async function sendInvite({ ward, admin }: WardTeam, email: string, role = 'editor', auxGroup?: string) {
  const { id } = await requireSuccess(admin.post(`/wards/${ward.id}/invites`, { email, role, auxGroup }));
  return { id, path: `/invites/${id}`, acceptAs: (user: ApiUser) => user.post(`/invites/${id}/accept`) };
}

describeOnEachStore('invites', (test) => {
  test('a brand-new user sees the invite, and joins only by accepting it', async ({ api, team }) => {
    const email = generateEmail();
    const invite = await sendInvite(team, ` ${email.toUpperCase()} `, 'auxiliary', 'RS');
    const user = await createApiUser(api, 'New Leader', email);
    expect((await user.get('/me')).body).toMatchObject({
      follows: [],
      invites: [{ id: invite.id, wardName: team.ward.name }],
    });

    await invite.acceptAs(user);
    expect((await user.get('/me')).body).toMatchObject({
      follows: [{ role: 'auxiliary', auxGroup: 'RS' }],
      invites: [],
    });
  });

  test('the mail names the inviter, the ward, the role and the app’s address', async ({ api, team }) => {
    await sendInvite(team, 'leader@example.org', 'auxiliary', 'RS');
    const { to, text } = api.inbox.messages[0]!;
    expect(to).toBe('leader@example.org');
    for (const part of ['Daniel Reyes', team.ward.name, 'Relief Society leader', api.context.publicUrl]) {
      expect(text).toContain(part);
    }
  });

  test('markup in a ward name stays text in the mail', async ({ api, team }) => {
    await team.admin.patch(`/wards/${team.ward.id}`, { name: '<b>Oak</b> & Elm' });
    await sendInvite(team, generateEmail());
    expect(api.inbox.messages[0]!.html).toContain('&lt;b&gt;Oak&lt;/b&gt; &amp; Elm');
    expect(api.inbox.messages[0]!.html).not.toContain('<b>');
  });

  test('another address cannot accept it', async ({ team, nonMember }) => {
    const invite = await sendInvite(team, generateEmail());
    expectRefusal(await invite.acceptAs(nonMember), 403, 'forbidden');
  });

  test('it works once', async ({ team, nonMember }) => {
    const invite = await sendInvite(team, nonMember.email);
    expect(listSortedStatuses(await repeatConcurrently(2, () => invite.acceptAs(nonMember)))).toEqual([
      200, 409,
    ]);
  });

  test.for([
    { ageMs: 14 * DAY_MS - 1, status: 200 },
    { ageMs: 14 * DAY_MS, status: 409 },
  ])('accepting after $ageMs ms gets $status', async ({ ageMs, status }, { api, team, nonMember }) => {
    const invite = await sendInvite(team, nonMember.email);
    advanceClock(api, ageMs);
    expect((await invite.acceptAs(nonMember)).status).toBe(status);
  });

  test('it raises a follower’s role', async ({ team, member }) => {
    const invite = await sendInvite(team, member.email, 'admin');
    await invite.acceptAs(member);
    expect((await member.get('/me')).body.follows).toMatchObject([{ role: 'admin' }]);
  });

  test('it never lowers a role', async ({ team, editor }) => {
    const invite = await sendInvite(team, editor.email, 'auxiliary', 'RS');
    await requireSuccess(invite.acceptAs(editor));
    expect((await editor.get('/me')).body.follows).toMatchObject([{ role: 'editor', auxGroup: null }]);
  });

  test('a revoked invite cannot be accepted', async ({ team, admin, nonMember }) => {
    const invite = await sendInvite(team, nonMember.email);
    await admin.delete(invite.path);
    expectRefusal(await invite.acceptAs(nonMember), 409, 'invite_closed');
  });

  test('its recipient can decline it', async ({ team, nonMember }) => {
    const invite = await sendInvite(team, nonMember.email);
    await nonMember.delete(invite.path);
    expect((await nonMember.get('/me')).body.invites).toEqual([]);
  });

  test('resending replaces the pending invite', async ({ team, ward, admin }) => {
    await sendInvite(team, 'resend@example.org');
    const { id } = await sendInvite(team, 'resend@example.org');
    expect(pluckField(await admin.get(`/wards/${ward.id}/invites`), 'id')).toEqual([id]);
  });

  test('an invite sent before a removal does not let the follower back in', async ({
    team,
    ward,
    admin,
    member,
  }) => {
    const invite = await sendInvite(team, member.email);
    await admin.delete(`/wards/${ward.id}/members/${member.id}`);
    expectRefusal(await invite.acceptAs(member), 409, 'invite_closed');
  });

  test('an invite sent after a removal lets the follower back in', async ({ team, ward, admin, member }) => {
    await admin.delete(`/wards/${ward.id}/members/${member.id}`);
    const invite = await sendInvite(team, member.email);
    expect((await invite.acceptAs(member)).status).toBe(200);
    expect((await admin.get(`/wards/${ward.id}/removals`)).body).toEqual([]);
  });
});
