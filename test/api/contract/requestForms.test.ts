import { randomUUID } from 'node:crypto';
import { API_MARKER_HEADER } from '@prelude/domain/apiMarker';
import { expect } from 'vitest';
import { requireSuccess } from '../../support/wardTeam';
import { describeOnEachStore } from '../support/apiSuite';
import { expectRefusal, pluckField } from '../support/assertions';
import {
  createRecord,
  createRecordClient,
  DEVICE_REGISTRATION,
  RESOURCES,
  type Resource,
} from '../support/records';

describeOnEachStore('request forms', (test) => {
  test.for(['application/json', 'application/json; charset=utf-8', 'application/x-www-form-urlencoded'])(
    'a request without a body may carry the content type %s',
    async (contentType, { ward, admin }) => {
      const program = await createRecord(admin, 'programs', ward);
      const announcement = await createRecord(admin, 'announcements', ward);
      const invite = await requireSuccess(
        admin.post(`/wards/${ward.id}/invites`, { email: admin.email, role: 'editor' }),
      );
      const requests = [
        ['POST', `${program.path}/publish`],
        ['POST', `${program.path}/unpublish`],
        ['DELETE', program.path],
        ['POST', `${announcement.path}/submit`],
        ['POST', `${announcement.path}/publish`],
        ['POST', `/invites/${invite.id}/accept`],
        ['POST', `/wards/${ward.id}/code`],
        ['DELETE', `/wards/${ward.id}`],
        ['POST', '/auth/sign-out'],
      ] as const;

      for (const [method, path] of requests) {
        const { status } = await admin.send(method, path, undefined, { 'content-type': contentType });
        expect(status, `${method} ${path}`).toBeLessThan(300);
      }
    },
  );

  test.for(RESOURCES)(
    'a record read from %s can be saved back as it is',
    async (resource, { ward, editor }) => {
      const { path } = await createRecord(editor, resource, ward);
      const [record] = await requireSuccess(editor.get(`/wards/${ward.id}/${resource}?view=working`));
      expect((await editor.put(path, record)).body).toEqual({ ...record, revision: 2, outcome: 'applied' });
    },
  );

  test('a DeviceSetting without a push token is saved, and is the reply', async ({ ward, member }) => {
    const { platform, ...switches } = DEVICE_REGISTRATION;
    const setting = { ...switches, deviceId: randomUUID(), wardId: ward.id };
    const { body } = await member.put(`/devices/${setting.deviceId}/wards/${ward.id}`, {
      ...setting,
      platform,
    });
    expect(body).toEqual(setting);
  });

  test('an uppercase UUID names the same record', async ({ ward, editor }) => {
    const { id, content } = await createRecord(editor, 'people', ward);
    const { body } = await editor.put(`/people/${id.toUpperCase()}`, {
      ...content,
      wardId: ward.id.toUpperCase(),
    });
    expect(body).toMatchObject({ id, revision: 2 });
  });

  test.for<[Resource, field: string, typed: string, expected: string | null]>([
    ['people', 'name', '  Mary\u00a0 O’Neil-Smith\n', 'Mary O’Neil-Smith'],
    ['people', 'name', 'Jose\u0301 Nu\u0301n\u0303ez', 'José Núñez'],
    ['people', 'name', 'Sione ʻAlamoti Fakalelu', 'Sione ʻAlamoti Fakalelu'],
    ['programs', 'theme', 'Faith & "works" <3 🙏 \\ 100%', 'Faith & "works" <3 🙏 \\ 100%'],
    ['programs', 'streamUrl', 'zoom.example/j/123?pwd=Ab', 'https://zoom.example/j/123?pwd=Ab'],
    ['programs', 'streamUrl', ' Https://zoom.example/j/1 ', 'https://zoom.example/j/1'],
    ['announcements', 'body', 'Bring:\r\n- chairs\r\n', 'Bring:\n- chairs'],
    ['announcements', 'phone', '(801) 555-0199 ext. 4', '(801) 555-0199 ext. 4'],
    ['announcements', 'phone', 'ask the bishop', 'ask the bishop'],
    ['announcements', 'phone', ' ', null],
    ['announcements', 'startsAt', '2030-01-15T19:00:00-07:00', '2030-01-16T02:00:00.000Z'],
    ['missionaries', 'email', " Sean.O'Neil+mail@Missionary.example ", "sean.o'neil+mail@missionary.example"],
    ['missionaries', 'endDate', '', null],
  ])('%s: the %s %j is stored as %j', async ([resource, field, typed, expected], { ward, editor }) => {
    await createRecord(editor, resource, ward, { [field]: typed });
    expect(pluckField(await editor.get(`/wards/${ward.id}/${resource}?view=working`), field)).toEqual([
      expected,
    ]);
  });

  test.for([
    { date: '2030-02-30' },
    { date: '1/13/2030' },
    { time: '9am' },
    { theme: 'a\0b' },
    { streamUrl: 'javascript:alert(1)' },
    { wardId: '12' },
  ])('a program with %j is refused by field name', async (fields, { ward, editor }) => {
    const reply = await createRecordClient('programs', ward).save(editor, fields);
    expectRefusal(reply, 400, 'invalid_input', Object.keys(fields)[0]);
  });

  // The app treats a reply without the marker header as a captive portal's.
  test.for([
    { name: 'truncated JSON', path: '/auth/sign-in', body: '{"email":', status: 400 },
    { name: 'an invalid percent escape', path: '/wards/by-code/%E0%A4', status: 400 },
    { name: 'an oversized path parameter', path: `/hymns/${'9'.repeat(200)}`, status: 400 },
    { name: 'an unknown route', path: '/unknown', status: 404 },
  ])('$name gets a refusal with the API’s marker header', async ({ path, body, status }, { api }) => {
    const headers = { 'content-type': 'application/json' };
    const response = await fetch(api.url + path, { method: body ? 'POST' : 'GET', headers, body });
    expect(response.status).toBe(status);
    expect(response.headers.has(API_MARKER_HEADER)).toBe(true);
    expect(await response.json()).toEqual({ code: expect.any(String), message: expect.any(String) });
  });
});
