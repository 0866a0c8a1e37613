import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { requireSuccess } from '../../support/wardTeam';
import { describeOnEachStore } from '../support/apiSuite';
import { expectRefusal, pluckField } from '../support/assertions';
import { createRecord } from '../support/records';

describeOnEachStore('people and templates', (test) => {
  test('imported people are listed by name, whatever the case or accents', async ({ ward, editor }) => {
    const path = `/wards/${ward.id}/people`;
    const people = ['Zoe Park', 'Émile Roy', 'de Wit', 'Ana Silva'].map((name) => ({
      id: randomUUID(),
      name,
    }));
    await editor.post(path, { people });
    expect(pluckField(await editor.get(path), 'name')).toEqual([
      'Ana Silva',
      'de Wit',
      'Émile Roy',
      'Zoe Park',
    ]);
  });

  test('an import with a used id adds nobody', async ({ ward, editor }) => {
    const path = `/wards/${ward.id}/people`;
    const { id } = await createRecord(editor, 'people', ward);
    const people = [
      { id: randomUUID(), name: 'Zoe Park' },
      { id, name: 'Émile Roy' },
    ];
    expectRefusal(await editor.post(path, { people }), 409, 'duplicate_id');
    expect(pluckField(await editor.get(path), 'name')).toEqual(['Ana Silva']);
  });

  test('a repeated import gets the first reply', async ({ ward, editor }) => {
    const path = `/wards/${ward.id}/people`;
    const body = { writeId: randomUUID(), people: [{ id: randomUUID(), name: 'Zoe Park' }] };
    const firstReply = await requireSuccess(editor.post(path, body));
    expect((await editor.post(path, body)).body).toEqual(firstReply);
  });

  test('a person’s groups are stored without repeats', async ({ ward, editor }) => {
    await createRecord(editor, 'people', ward, { groups: ['YW', 'RS', 'YW'] });
    expect(pluckField(await editor.get(`/wards/${ward.id}/people`), 'groups')).toEqual([['RS', 'YW']]);
  });

  test('a template keeps hymns and text, and drops people and private notes', async ({ ward, editor }) => {
    const keptFields = {
      type: 'musicalNumber',
      text: 'Ward choir',
      hymnNumber: 86,
      hymnTitle: 'How Great Thou Art',
    };
    const personalFields = {
      personId: randomUUID(),
      personName: 'Ana',
      accompanist: 'Zoe',
      privateNote: 'Confirm',
    };
    await createRecord(editor, 'templates', ward, { items: [{ ...keptFields, ...personalFields }] });

    expect((await editor.get(`/wards/${ward.id}/templates`)).body).toMatchObject([
      { items: [{ ...keptFields, personId: null, personName: null, accompanist: null, privateNote: null }] },
    ]);
  });
});
