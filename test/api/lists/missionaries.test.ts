import { expect } from 'vitest';
import { advanceClock, describeOnEachStore } from '../support/apiSuite';
import { expectRefusal } from '../support/assertions';
import { createRecord, createRecordClient } from '../support/records';

const CONTACT_DETAILS = {
  writeNote: 'She reads email on Mondays.',
  email: 'hana.ito@missionary.example',
  mailingAddress: '〒064-0822\n北海道札幌市中央区\n北2条西24丁目1-25\n日本札幌伝道部\n伊藤姉妹',
  phone: '+81 11 555 0199',
};
const REDACTED_DETAILS = { writeNote: '', email: null, mailingAddress: null, phone: null };

describeOnEachStore('missionaries', (test) => {
  test('a record with only the spec’s fields is full-time, with no end date', async ({
    ward,
    editor,
    member,
  }) => {
    const { content } = await createRecord(editor, 'missionaries', ward);
    expect((await member.get(`/wards/${ward.id}/missionaries`)).body).toMatchObject([
      { ...content, kind: 'fullTime', endDate: null },
    ]);
  });

  test('only editors read a returned missionary’s details', async ({ ward, editor, auxiliary, member }) => {
    await createRecord(editor, 'missionaries', ward, { ...CONTACT_DETAILS, endDate: '2030-01-08' });
    const path = `/wards/${ward.id}/missionaries`;
    expect((await editor.get(path)).body).toMatchObject([CONTACT_DETAILS]);
    expect((await auxiliary.get(path)).body).toMatchObject([REDACTED_DETAILS]);
    expect((await member.get(path)).body).toMatchObject([{ name: 'Sister Ito', ...REDACTED_DETAILS }]);
  });

  test.for(['missionaries', 'content'])(
    '/%s sends no 304 across the midnight that ends the service',
    async (route, { api, ward, editor, member }) => {
      await createRecord(editor, 'missionaries', ward, { ...CONTACT_DETAILS, endDate: '2030-01-09' });
      const path = `/wards/${ward.id}/${route}`;
      api.clock.now = new Date('2030-01-09T23:59:59-07:00');
      const lastDay = await member.get(path);
      expect(lastDay.body.missionaries ?? lastDay.body).toMatchObject([CONTACT_DETAILS]);

      advanceClock(api, 1000);
      const nextDay = await member.get(path, { 'if-none-match': lastDay.headers.get('etag')! });
      expect(nextDay.status).toBe(200);
      expect(nextDay.body.missionaries ?? nextDay.body).toMatchObject([REDACTED_DETAILS]);
    },
  );

  test('"Came home" redacts the details at once', async ({ ward, editor, member }) => {
    const missionary = await createRecord(editor, 'missionaries', ward, CONTACT_DETAILS);
    const path = `/wards/${ward.id}/missionaries`;
    expect((await member.get(path)).body).toMatchObject([CONTACT_DETAILS]);

    await missionary.save(editor, { ...CONTACT_DETAILS, endDate: '2030-01-09', cameHome: true });
    expect((await member.get(path)).body).toMatchObject([REDACTED_DETAILS]);
  });

  test.for([{ endDate: '2029-02-28' }, { email: 'hana at example' }, { name: '' }, { kind: 'retired' }])(
    'a save with %j is refused by field name',
    async (fields, { ward, editor }) => {
      const reply = await createRecordClient('missionaries', ward).save(editor, fields);
      expectRefusal(reply, 400, 'invalid_input', Object.keys(fields)[0]);
    },
  );
});
