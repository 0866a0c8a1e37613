import { expect } from 'vitest';
import type { ApiUser } from '../../support/apiUser';
import { describeOnEachStore } from '../support/apiSuite';
import { expectRefusal, listSortedStatuses } from '../support/assertions';
import {
  CONTENT_BY_RESOURCE,
  createPublishedRecord,
  createRecord,
  createRecordClient,
  createSubmittedAnnouncement,
} from '../support/records';

describeOnEachStore('announcement review', (test) => {
  test('a new announcement is its caller’s draft, whatever the body says', async ({
    ward,
    admin,
    auxiliary,
  }) => {
    const content = CONTENT_BY_RESOURCE.announcements;
    const { body } = await auxiliary.post(`/wards/${ward.id}/announcements`, {
      ...content,
      status: 'published',
      authorId: admin.id,
    });
    expect(body).toMatchObject({
      ...content,
      status: 'draft',
      authorId: auxiliary.id,
      endsAt: null,
      phone: null,
      publishedAt: null,
    });
  });

  test('the author reads a draft, editors a submission, and everyone a publication', async ({
    ward,
    editor,
    auxiliary,
    member,
  }) => {
    const countVisible = async (user: ApiUser) =>
      (await user.get(`/wards/${ward.id}/announcements`)).body.length;
    const countByRole = async () => ({
      auxiliary: await countVisible(auxiliary),
      editor: await countVisible(editor),
      member: await countVisible(member),
    });

    const announcement = await createRecord(auxiliary, 'announcements', ward);
    expect(await countByRole()).toEqual({ auxiliary: 1, editor: 0, member: 0 });
    await auxiliary.post(`${announcement.path}/submit`);
    expect(await countByRole()).toEqual({ auxiliary: 1, editor: 1, member: 0 });
    await announcement.publish(editor);
    expect(await countByRole()).toEqual({ auxiliary: 1, editor: 1, member: 1 });
  });

  test('not even an admin can change another author’s unsubmitted draft', async ({
    ward,
    admin,
    auxiliary,
  }) => {
    const announcement = await createRecord(auxiliary, 'announcements', ward);
    expectRefusal(await announcement.save(admin), 403, 'forbidden');
    expectRefusal(await announcement.publish(admin), 403, 'forbidden');
    expectRefusal(await admin.post(`${announcement.path}/submit`), 403, 'forbidden');
    expectRefusal(await admin.post(`${announcement.path}/reject`, { reason: 'No' }), 403, 'forbidden');
    expectRefusal(await admin.delete(announcement.path), 403, 'forbidden');
  });

  test('another leader of the same group can neither read nor change a submission', async ({
    team,
    ward,
    auxiliary,
  }) => {
    const counselor = await team.addFollower('Mele Tui', 'auxiliary', 'YW');
    const announcement = await createSubmittedAnnouncement(auxiliary, ward);
    expect((await auxiliary.get(`/wards/${ward.id}/workspace`)).body.announcements).toHaveLength(1);
    expect((await counselor.get(`/wards/${ward.id}/workspace`)).body.announcements).toEqual([]);
    expectRefusal(await announcement.save(counselor), 403, 'forbidden');
  });

  test.for([{ groups: ['RS'] }, { groups: ['YW', 'YM'] }, { wholeWard: true }])(
    'a Young Women leader cannot address %j',
    async (audience, { ward, auxiliary }) => {
      const reply = await createRecordClient('announcements', ward).save(auxiliary, audience);
      expectRefusal(reply, 403, 'forbidden', 'Young Women only');
    },
  );

  test('a leader who changed groups cannot submit a draft for the old group', async ({
    ward,
    admin,
    auxiliary,
  }) => {
    const announcement = await createRecord(auxiliary, 'announcements', ward);
    await admin.patch(`/wards/${ward.id}/members/${auxiliary.id}`, { role: 'auxiliary', auxGroup: 'RS' });
    expectRefusal(await auxiliary.post(`${announcement.path}/submit`), 403, 'forbidden');
  });

  test('an auxiliary leader cannot change or delete their published announcement', async ({
    ward,
    editor,
    auxiliary,
  }) => {
    const announcement = await createSubmittedAnnouncement(auxiliary, ward);
    await announcement.publish(editor);
    expectRefusal(await announcement.save(auxiliary), 403, 'forbidden');
    expectRefusal(await auxiliary.delete(announcement.path), 403, 'forbidden');
    expectRefusal(await auxiliary.post(`${announcement.path}/submit`), 409, 'wrong_status');
  });

  test('an editor’s change to a published announcement reaches members', async ({
    ward,
    admin,
    editor,
    member,
  }) => {
    const { path } = await createPublishedRecord(admin, 'announcements', ward);
    await editor.put(path, { ...CONTENT_BY_RESOURCE.announcements, location: 'Gym' });
    expect((await member.get(`/wards/${ward.id}/announcements`)).body).toMatchObject([
      { location: 'Gym', authorId: admin.id },
    ]);
  });

  test('a rejected announcement shows its reason, and can be edited and resubmitted', async ({
    ward,
    editor,
    auxiliary,
  }) => {
    const announcement = await createSubmittedAnnouncement(auxiliary, ward);
    await editor.post(`${announcement.path}/reject`, { reason: 'Which room?' });
    expect((await auxiliary.get(`/wards/${ward.id}/announcements`)).body).toMatchObject([
      { status: 'rejected', rejectReason: 'Which room?' },
    ]);

    await announcement.save(auxiliary, { location: 'Gym' });
    const { body } = await auxiliary.post(`${announcement.path}/submit`);
    expect(body).toMatchObject({ status: 'submitted', rejectReason: null, location: 'Gym' });
  });

  test('a rejection needs a reason', async ({ ward, editor, auxiliary }) => {
    const { path } = await createSubmittedAnnouncement(auxiliary, ward);
    expectRefusal(await editor.post(`${path}/reject`, { reason: ' ' }), 400, 'invalid_input', 'reason');
  });

  test('only one of a concurrent Publish and Reject succeeds', async ({ ward, admin, editor, auxiliary }) => {
    const announcement = await createSubmittedAnnouncement(auxiliary, ward);
    const replies = await Promise.all([
      announcement.publish(editor),
      admin.post(`${announcement.path}/reject`, { reason: 'No' }),
    ]);
    expect(listSortedStatuses(replies)).toEqual([200, 409]);
  });

  test('Publish is refused if the author changed the text after the editor read it', async ({
    ward,
    editor,
    auxiliary,
  }) => {
    const announcement = await createSubmittedAnnouncement(auxiliary, ward);
    await announcement.save(auxiliary, { title: 'Changed' });
    expectRefusal(await announcement.publish(editor, { revision: 1 }), 409, 'revision_changed');
  });

  test.for([
    { groups: [] },
    { title: '' },
    { endsAt: '2030-01-15T02:00:00Z' },
    { startsAt: '2030-02-30T02:00:00Z' },
    { startsAt: '2999-12-31T19:00:00-07:00' },
  ])('a save with %j is refused by field name', async (fields, { ward, editor }) => {
    const reply = await createRecordClient('announcements', ward).save(editor, fields);
    expectRefusal(reply, 400, 'invalid_input', Object.keys(fields)[0]);
  });
});
