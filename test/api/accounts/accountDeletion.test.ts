import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createApiUser } from '../../support/apiUser';
import { requireSuccess, WARD_SETTINGS } from '../../support/wardTeam';
import { describeOnEachStore } from '../support/apiSuite';
import { expectRefusal, pluckField } from '../support/assertions';
import {
  createPublishedRecord,
  createRecord,
  createSubmittedAnnouncement,
  NEXT_SUNDAY,
  registerNewDevice,
  RESOURCES,
} from '../support/records';

describeOnEachStore('account deletion', (test) => {
  test('no table keeps the address, id, name or push token', async ({ api, tables, team, stranger }) => {
    const { ward, editor } = team;
    const user = await team.addFollower('Zebulon Quill', 'admin');
    for (const resource of RESOURCES) await createRecord(user, resource, ward, { writeId: randomUUID() });
    const { pushToken } = await registerNewDevice(user, ward);
    await stranger.post('/auth/sign-in', { email: user.email });

    // The stored replies to another editor's writes name the user too.
    const program = await createRecord(user, 'programs', ward, { date: NEXT_SUNDAY });
    await requireSuccess(program.publish(editor, { writeId: randomUUID() }));
    const announcement = await createSubmittedAnnouncement(user, ward);
    await requireSuccess(announcement.publish(editor, { writeId: randomUUID() }));

    // A ward that the user created, was removed from, and is invited back to.
    const createdWard = await requireSuccess(user.post('/wards', WARD_SETTINGS));
    const wardPath = `/wards/${createdWard.id}`;
    const successor = await createApiUser(api);
    await requireSuccess(successor.post('/follows', { code: createdWard.code }));
    await requireSuccess(user.patch(`${wardPath}/members/${successor.id}`, { role: 'admin' }));
    await requireSuccess(successor.delete(`${wardPath}/members/${user.id}`));
    await requireSuccess(successor.post(`${wardPath}/invites`, { email: user.email, role: 'editor' }));

    const personalValues = [user.email, user.id, 'Zebulon', pushToken];
    const findTables = () => Promise.all(personalValues.map(tables.listContaining));
    expect(await findTables()).not.toContainEqual([]);
    expect((await user.delete('/me')).status).toBe(204);
    expect(await findTables()).toEqual([[], [], [], []]);
  });

  test('every session of the account ends', async ({ api, nonMember }) => {
    const otherSession = await createApiUser(api, 'Pat Reader', nonMember.email);
    await nonMember.delete('/me');
    expectRefusal(await otherSession.get('/me'), 401, 'sign_in_required');
  });

  test('a published announcement stays, by "Former member"', async ({ ward, editor, member }) => {
    await createPublishedRecord(editor, 'announcements', ward);
    const path = `/wards/${ward.id}/content`;
    expect((await member.get(path)).body.announcements).toMatchObject([{ authorName: 'Joy Tanner' }]);

    await editor.delete('/me');
    expect((await member.get(path)).body.announcements).toMatchObject([
      { authorName: 'Former member', authorId: null },
    ]);
  });

  test('a published program stays, saved by "Former member"', async ({ ward, admin, editor, member }) => {
    const program = await createPublishedRecord(editor, 'programs', ward);
    await editor.delete('/me');
    expect(pluckField(await member.get(`/wards/${ward.id}/programs`), 'id')).toEqual([program.id]);
    expect(pluckField(await admin.get(`${program.path}/revisions`), 'savedByName')).toEqual([
      'Former member',
    ]);
  });

  test('a ward that the user had left stops sending their id', async ({ ward, admin, editor }) => {
    await createPublishedRecord(editor, 'programs', ward);
    await editor.delete(`/follows/${ward.id}`);
    const path = `/wards/${ward.id}/programs?view=working`;
    expect(pluckField(await admin.get(path), 'updatedBy')).toEqual([editor.id]);

    await editor.delete('/me');
    expect(pluckField(await admin.get(path), 'updatedBy')).toEqual([null]);
  });

  test('unpublished announcements are deleted', async ({ tables, ward, editor, auxiliary }) => {
    const title = 'Never published';
    await createRecord(auxiliary, 'announcements', ward, { title });
    await createSubmittedAnnouncement(auxiliary, ward, { title });
    const { path } = await createSubmittedAnnouncement(auxiliary, ward, { title });
    await requireSuccess(editor.post(`${path}/reject`, { reason: 'Which room?', writeId: randomUUID() }));

    await auxiliary.delete('/me');
    expect(await tables.listContaining(title)).toEqual([]);
  });

  test('a never-published program is deleted only if nobody else saved it', async ({
    ward,
    admin,
    editor,
  }) => {
    await createRecord(editor, 'programs', ward);
    const sharedProgram = await createRecord(admin, 'programs', ward, { date: NEXT_SUNDAY });
    await sharedProgram.save(editor, { date: NEXT_SUNDAY });

    await editor.delete('/me');
    expect(pluckField(await admin.get(`/wards/${ward.id}/programs?view=working`), 'id')).toEqual([
      sharedProgram.id,
    ]);
  });

  test('a program that was published and then unpublished stays', async ({ ward, admin, editor }) => {
    const program = await createPublishedRecord(editor, 'programs', ward);
    await editor.post(`${program.path}/unpublish`);
    await editor.delete('/me');
    expect(pluckField(await admin.get(`/wards/${ward.id}/programs?view=working`), 'id')).toEqual([
      program.id,
    ]);
  });

  test('a sole admin is refused, and told which ward blocks it', async ({ ward, admin }) => {
    expectRefusal(await admin.delete('/me'), 409, 'last_admin', ward.name);
    expect(pluckField(await admin.get('/me/sole-admin-wards'), 'id')).toEqual([ward.id]);
  });

  test('a sole admin succeeds after handing over the role', async ({ ward, admin, editor }) => {
    await admin.patch(`/wards/${ward.id}/members/${editor.id}`, { role: 'admin' });
    expect((await admin.delete('/me')).status).toBe(204);
  });

  test('a sole admin succeeds after deleting the ward', async ({ ward, admin }) => {
    await admin.delete(`/wards/${ward.id}`);
    expect((await admin.delete('/me')).status).toBe(204);
  });
});
