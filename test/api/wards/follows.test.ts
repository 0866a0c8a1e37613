import { DAY_MS } from '@prelude/backend/src/services/durations';
import { expect } from 'vitest';
import { requireSuccess } from '../../support/wardTeam';
import { describeOnEachStore } from '../support/apiSuite';
import { expectRefusal, listSortedStatuses, pluckField } from '../support/assertions';
import { createPublishedRecord, NEXT_SUNDAY, repeatConcurrently } from '../support/records';

describeOnEachStore('follows', (test) => {
  test('following by code makes a member, whatever role the body names', async ({ ward, nonMember }) => {
    await nonMember.post('/follows', { code: ward.code, role: 'admin' });
    expect((await nonMember.get('/me')).body.follows).toMatchObject([{ wardId: ward.id, role: 'member' }]);
  });

  test('following again never lowers a role', async ({ ward, editor }) => {
    await requireSuccess(editor.post('/follows', { code: ward.code }));
    expect((await editor.get('/me')).body.follows).toMatchObject([{ role: 'editor' }]);
  });

  test('concurrent follows make one membership', async ({ ward, nonMember }) => {
    const replies = await repeatConcurrently(3, () => nonMember.post('/follows', { code: ward.code }));
    expect(listSortedStatuses(replies)).toEqual([200, 200, 200]);
    expect((await nonMember.get('/me')).body.follows).toHaveLength(1);
  });

  test('following by wardId works only once the ward has a location', async ({ ward, admin, nonMember }) => {
    expectRefusal(await nonMember.post('/follows', { wardId: ward.id }), 403, 'code_required');
    await admin.patch(`/wards/${ward.id}`, { lat: 40, lng: -111 });
    expect((await nonMember.post('/follows', { wardId: ward.id })).status).toBe(200);
  });

  test('unfollowing removes access and the role', async ({ ward, editor }) => {
    await editor.delete(`/follows/${ward.id}`);
    expectRefusal(await editor.get(`/wards/${ward.id}/programs`), 403, 'forbidden');
    expect((await editor.post('/follows', { code: ward.code })).body.role).toBe('member');
  });

  test('a removed follower stays out until let back in', async ({ ward, admin, member }) => {
    await admin.patch(`/wards/${ward.id}`, { lat: 40, lng: -111 });
    await admin.delete(`/wards/${ward.id}/members/${member.id}`);
    expectRefusal(await member.post('/follows', { code: ward.code }), 403, 'removed');
    expectRefusal(await member.post('/follows', { wardId: ward.id }), 403, 'removed');
    expect(pluckField(await admin.get(`/wards/${ward.id}/removals`), 'email')).toEqual([member.email]);

    await admin.delete(`/wards/${ward.id}/removals/${member.id}`);
    expect((await member.post('/follows', { code: ward.code })).status).toBe(200);
  });

  test('a removed follower gets 403 instead of 304', async ({ ward, admin, member }) => {
    const path = `/wards/${ward.id}/content`;
    const etag = (await member.get(path)).headers.get('etag')!;
    await admin.delete(`/wards/${ward.id}/members/${member.id}`);
    expectRefusal(await member.get(path, { 'if-none-match': etag }), 403, 'forbidden');
  });

  test('the last viewed program is the one viewed last, not the one sent last', async ({
    ward,
    editor,
    member,
  }) => {
    const recent = await createPublishedRecord(editor, 'programs', ward);
    const older = await createPublishedRecord(editor, 'programs', ward, { date: NEXT_SUNDAY });
    await member.patch(`/follows/${ward.id}`, { lastViewedProgramId: recent.id });
    await member.patch(`/follows/${ward.id}`, { lastViewedProgramId: older.id, viewedAgoMs: DAY_MS });
    expect((await member.get('/me')).body.follows).toMatchObject([{ lastViewedProgramId: recent.id }]);
  });
});
