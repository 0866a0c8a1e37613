import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { generateEmail } from '../../support/apiUser';
import { requireSuccess, WARD_SETTINGS } from '../../support/wardTeam';
import { describeOnEachStore } from '../support/apiSuite';
import { expectRefusal, listSortedStatuses } from '../support/assertions';
import {
  CONTENT_BY_RESOURCE,
  createPublishedRecord,
  createRecord,
  NEXT_SUNDAY,
  registerNewDevice,
  repeatConcurrently,
  RESOURCES,
} from '../support/records';

const OPTIONAL_SETTINGS = { lat: 40.2, lng: -111.6, hymnUrlPattern: 'https://music.example/{n}' };

describeOnEachStore('ward settings', (test) => {
  test('the creator is the admin of a ward that has no location by default', async ({ nonMember }) => {
    await nonMember.post('/wards', WARD_SETTINGS);
    expect((await nonMember.get('/me')).body.follows).toMatchObject([
      { role: 'admin', ward: { ...WARD_SETTINGS, lat: null, lng: null, hymnUrlPattern: null } },
    ]);
  });

  test('a retried creation with the same id makes one ward', async ({ nonMember }) => {
    const body = { ...WARD_SETTINGS, id: randomUUID() };
    expect(listSortedStatuses(await repeatConcurrently(2, () => nonMember.post('/wards', body)))).toEqual([
      200, 200,
    ]);
    expect((await nonMember.get('/me')).body.follows).toHaveLength(1);
  });

  test('a retried creation applies its changed settings', async ({ nonMember }) => {
    const body = { ...WARD_SETTINGS, ...OPTIONAL_SETTINGS, id: randomUUID() };
    const ward = await requireSuccess(nonMember.post('/wards', body));
    const changes = { name: 'Oak Ward', lat: null, lng: null };

    const retry = await nonMember.post('/wards', { ...body, ...changes });
    expect(retry.body).toEqual({ ...ward, ...changes });
    expect((await nonMember.get('/me')).body.follows[0].ward).toEqual(retry.body);
  });

  test('an editor cannot change settings by creating a ward with its id', async ({ ward, admin, editor }) => {
    const reply = await editor.post('/wards', { ...WARD_SETTINGS, id: ward.id, name: 'Oak Ward' });
    expect(reply.status).toBe(403);
    expect((await admin.get('/me')).body.follows[0].ward).toEqual(ward);
  });

  test.for([
    {},
    { name: 'Oak Ward' },
    { meetingWeekday: 5 },
    { hymnUrlPattern: null },
    { lat: null, lng: null },
  ])('PATCH %j changes no other setting', async (changes, { nonMember }) => {
    const ward = await requireSuccess(nonMember.post('/wards', { ...WARD_SETTINGS, ...OPTIONAL_SETTINGS }));
    await requireSuccess(nonMember.patch(`/wards/${ward.id}`, changes));
    expect((await nonMember.get('/me')).body.follows[0].ward).toEqual({ ...ward, ...changes });
  });

  test('PATCH cannot set the id or the code', async ({ ward, admin }) => {
    await admin.patch(`/wards/${ward.id}`, { id: randomUUID(), code: 'CHOSEN' });
    expect((await admin.get('/me')).body.follows[0].ward).toEqual(ward);
  });

  test.for([
    { name: '   ' },
    { timeZone: 'Mountain Time' },
    { meetingTime: '24:00' },
    { meetingWeekday: 7 },
    { lat: 40 },
    { lat: 40, lng: null },
    { hymnUrlPattern: 'https://music.example/5' },
    { hymnUrlPattern: 'javascript:open({n})' },
  ])('PATCH %j is refused', async (changes, { ward, admin }) => {
    expectRefusal(await admin.patch(`/wards/${ward.id}`, changes), 400, 'invalid_input');
  });

  test('the export holds every kind of record', async ({ ward, admin, editor }) => {
    for (const resource of ['people', 'missionaries', 'templates'] as const)
      await createRecord(editor, resource, ward);
    await createPublishedRecord(editor, 'programs', ward);
    await createPublishedRecord(editor, 'announcements', ward);

    const { body } = await admin.get(`/wards/${ward.id}/export`);
    expect(body.members).toHaveLength(4);
    expect(body).toMatchObject({
      ward,
      publishedPrograms: [CONTENT_BY_RESOURCE.programs],
      workingPrograms: [CONTENT_BY_RESOURCE.programs],
      announcements: [CONTENT_BY_RESOURCE.announcements],
      missionaries: [CONTENT_BY_RESOURCE.missionaries],
      people: [CONTENT_BY_RESOURCE.people],
      templates: [CONTENT_BY_RESOURCE.templates],
    });
  });

  test('the export omits another author’s unsubmitted draft', async ({ ward, admin, auxiliary }) => {
    await createRecord(auxiliary, 'announcements', ward);
    expect((await admin.get(`/wards/${ward.id}/export`)).body.announcements).toEqual([]);
  });

  test('deleting a ward leaves no row of it', async ({ tables, ward, admin, editor, member }) => {
    for (const resource of RESOURCES) await createRecord(editor, resource, ward, { writeId: randomUUID() });
    const program = await createPublishedRecord(editor, 'programs', ward, { date: NEXT_SUNDAY });
    await editor.delete((await createRecord(editor, 'people', ward)).path);
    await registerNewDevice(editor, ward);
    await admin.post(`/wards/${ward.id}/invites`, { email: generateEmail(), role: 'editor' });
    await admin.delete(`/wards/${ward.id}/members/${member.id}`);

    await admin.delete(`/wards/${ward.id}`);
    expect(await tables.listContaining(ward.id)).toEqual([]);
    expect(await tables.listContaining(program.id)).toEqual([]);
  });
});
