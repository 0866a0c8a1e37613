import { randomUUID } from 'node:crypto';
import { ITEM_TYPES } from '@prelude/domain/programs/itemTypes';
import { expect } from 'vitest';
import { requireSuccess, type WardTeam } from '../../support/wardTeam';
import { describeOnEachStore } from '../support/apiSuite';
import { expectRefusal } from '../support/assertions';
import { createPublishedRecord, createRecord, createRecordClient } from '../support/records';

const PRIVATE_NOTE = 'Sustain Ana Silva as Primary president';
const BUSINESS_ITEM = { type: 'business', text: 'Ward business', privateNote: PRIVATE_NOTE };

async function readPublishedItems({ ward, editor, member }: WardTeam, items: object[]) {
  const program = await createPublishedRecord(editor, 'programs', ward, { items });
  return (await member.get(`/wards/${ward.id}${program.path}`)).body.items;
}

describeOnEachStore('program items', (test) => {
  test('every type is accepted with no other field', async ({ team }) => {
    const items = await readPublishedItems(
      team,
      ITEM_TYPES.map((type) => ({ type })),
    );
    expect(items).toMatchObject(
      ITEM_TYPES.map((type, order) => ({ type, order, text: '', hymnNumber: null, personName: null })),
    );
  });

  test('items with every field of the spec are accepted, and numbered from 0', async ({ team }) => {
    const emptyFields = {
      programId: randomUUID(),
      text: '',
      hymnNumber: null,
      hymnTitle: null,
      personId: null,
    };
    const items = await readPublishedItems(team, [
      { ...emptyFields, id: randomUUID(), order: 1, type: 'invocation', personName: 'Ana' },
      { ...emptyFields, id: randomUUID(), order: 2, type: 'speaker', personName: null },
    ]);
    expect(items).toMatchObject([
      { order: 0, type: 'invocation' },
      { order: 1, type: 'speaker' },
    ]);
  });

  test('a reordered array wins over the order values that its items still carry', async ({
    ward,
    editor,
  }) => {
    const program = createRecordClient('programs', ward);
    const { items } = await requireSuccess(
      program.save(editor, { items: [{ type: 'speaker' }, { type: 'note' }] }),
    );
    const { body } = await program.save(editor, { items: items.toReversed() });
    expect(body.items).toMatchObject([
      { id: items[1].id, order: 0 },
      { id: items[0].id, order: 1 },
    ]);
  });

  test('a repeated item id is replaced', async ({ team }) => {
    const item = { id: randomUUID(), type: 'speaker' };
    const [first, second] = await readPublishedItems(team, [item, item]);
    expect(first.id).toBe(item.id);
    expect(second.id).not.toBe(item.id);
  });

  test('a hymn has a number from 1 to 9999, or only a title', async ({ team }) => {
    const hymns = [{ hymnNumber: 1 }, { hymnNumber: 9999 }, { hymnNumber: null, hymnTitle: 'CS 73a' }];
    expect(
      await readPublishedItems(
        team,
        hymns.map((hymn) => ({ type: 'restHymn', ...hymn })),
      ),
    ).toMatchObject(hymns);
  });

  test.for([0, 10_000, 1.5, '5a'])('the hymn number %j is refused', async (hymnNumber, { ward, editor }) => {
    const reply = await createRecordClient('programs', ward).save(editor, {
      items: [{ type: 'restHymn', hymnNumber }],
    });
    expectRefusal(reply, 400, 'invalid_input', '1 to 9999');
  });

  test('a personId alone fills in the name from the ward list', async ({ team, ward, editor }) => {
    const person = await createRecord(editor, 'people', ward, { name: 'José Núñez' });
    const items = await readPublishedItems(team, [{ type: 'speaker', personId: person.id }]);
    expect(items).toMatchObject([{ personName: 'José Núñez' }]);
  });

  test('deleting a person keeps their name on the program, also after another save', async ({
    ward,
    editor,
    member,
  }) => {
    const person = await createRecord(editor, 'people', ward);
    const items = [{ type: 'speaker', personId: person.id, personName: 'Ana Silva' }];
    const program = await createPublishedRecord(editor, 'programs', ward, { items });
    await requireSuccess(editor.delete(person.path));

    expect((await member.get(`/wards/${ward.id}${program.path}`)).body.items).toMatchObject([
      { personName: 'Ana Silva' },
    ]);
    expect((await program.save(editor, { items })).body.items).toMatchObject([
      { personId: null, personName: 'Ana Silva' },
    ]);
  });

  test('editors read private notes in the working copy', async ({ ward, admin, editor }) => {
    await createPublishedRecord(admin, 'programs', ward, { items: [BUSINESS_ITEM] });
    expect((await editor.get(`/wards/${ward.id}/programs?from=&view=working`)).body).toMatchObject([
      { items: [BUSINESS_ITEM] },
    ]);
  });

  test('no reply to a member or an auxiliary leader has a private note', async ({
    ward,
    admin,
    auxiliary,
    member,
  }) => {
    const program = await createPublishedRecord(admin, 'programs', ward, { items: [BUSINESS_ITEM] });
    const wardPaths = [
      '/content',
      '/workspace',
      '/usage',
      '/export',
      '/programs',
      '/programs?view=working',
      program.path,
      `${program.path}?view=working`,
    ];

    for (const path of [
      ...wardPaths.map((suffix) => `/wards/${ward.id}${suffix}`),
      `${program.path}/revisions`,
    ]) {
      // The admin reads first, so that the server's cache holds the admin's reply.
      await requireSuccess(admin.get(path));
      expect((await member.get(path)).text, path).not.toContain(PRIVATE_NOTE);
      expect((await auxiliary.get(path)).text, path).not.toContain(PRIVATE_NOTE);
    }
  });

  test('the working view is refused below the editor role', async ({ ward, editor, auxiliary }) => {
    const program = await createRecord(editor, 'programs', ward);
    expectRefusal(await auxiliary.get(`/wards/${ward.id}/programs?view=working`), 403, 'forbidden');
    expectRefusal(await auxiliary.get(`/wards/${ward.id}${program.path}?view=working`), 403, 'forbidden');
  });
});
