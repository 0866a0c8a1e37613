import { expect } from 'vitest';
import { generateEmail, type ApiUser } from '../../support/apiUser';
import type { InProcessApi } from '../../support/inProcessApi';
import { createWardTeam } from '../../support/wardTeam';
import { describeOnEachStore } from '../support/apiSuite';
import { expectRefusal, listSortedStatuses } from '../support/assertions';
import { createRecord, repeatConcurrently } from '../support/records';

function countAdmins(api: InProcessApi, wardId: string): Promise<number> {
  return api.context.database.repositories.memberships.countAdmins(wardId);
}

describeOnEachStore('the team', (test) => {
  test('an admin reads each follower’s role and address', async ({ ward, admin, auxiliary }) => {
    const { body } = await admin.get(`/wards/${ward.id}/members`);
    expect(body).toHaveLength(4);
    expect(body).toContainEqual(
      expect.objectContaining({ email: auxiliary.email, role: 'auxiliary', auxGroup: 'YW' }),
    );
  });

  test('an auxiliary leader needs a group', async ({ ward, admin, member }) => {
    const reply = await admin.patch(`/wards/${ward.id}/members/${member.id}`, { role: 'auxiliary' });
    expectRefusal(reply, 400, 'invalid_input', 'auxGroup');
  });

  test('any other role has no group', async ({ ward, admin, auxiliary }) => {
    const assignment = { role: 'editor', auxGroup: 'YW' };
    const change = await admin.patch(`/wards/${ward.id}/members/${auxiliary.id}`, assignment);
    const invite = await admin.post(`/wards/${ward.id}/invites`, { ...assignment, email: generateEmail() });
    expect([change.body.auxGroup, invite.body.auxGroup]).toEqual([null, null]);
  });

  test('a demotion applies to the next request', async ({ ward, admin, editor }) => {
    const program = await createRecord(editor, 'programs', ward);
    await admin.patch(`/wards/${ward.id}/members/${editor.id}`, { role: 'member', auxGroup: null });
    expectRefusal(await program.publish(editor), 403, 'forbidden');
  });

  test('the last admin cannot be demoted, be removed or unfollow', async ({ ward, admin }) => {
    const path = `/wards/${ward.id}/members/${admin.id}`;
    expectRefusal(await admin.patch(path, { role: 'editor' }), 409, 'last_admin');
    expectRefusal(await admin.delete(path), 409, 'last_admin');
    expectRefusal(await admin.delete(`/follows/${ward.id}`), 409, 'last_admin');
  });

  type AdminRequest = (user: ApiUser, wardId: string, otherId: string) => ReturnType<ApiUser['send']>;
  test.for<[string, AdminRequest]>([
    [
      'demote each other',
      (user, wardId, otherId) => user.patch(`/wards/${wardId}/members/${otherId}`, { role: 'member' }),
    ],
    [
      'demote themselves',
      (user, wardId) => user.patch(`/wards/${wardId}/members/${user.id}`, { role: 'member' }),
    ],
    ['remove each other', (user, wardId, otherId) => user.delete(`/wards/${wardId}/members/${otherId}`)],
    ['unfollow', (user, wardId) => user.delete(`/follows/${wardId}`)],
    ['delete their accounts', (user) => user.delete('/me')],
  ])('one admin remains when two admins %s at once', async ([, sendRequest], { api }) => {
    await repeatConcurrently(4, async () => {
      const { ward, admin, addFollower } = await createWardTeam(api);
      const secondAdmin = await addFollower('Second Admin', 'admin');
      const replies = await Promise.all([
        sendRequest(admin, ward.id, secondAdmin.id),
        sendRequest(secondAdmin, ward.id, admin.id),
      ]);

      expect(listSortedStatuses(replies)).toEqual([
        expect.toBeOneOf([200, 204]),
        expect.toBeOneOf([403, 409]),
      ]);
      expect(await countAdmins(api, ward.id)).toBe(1);
    });
  });
});
