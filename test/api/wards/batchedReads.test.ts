import { expect } from 'vitest';
import { createWardTeam } from '../../support/wardTeam';
import { describeOnEachStore } from '../support/apiSuite';
import { createPublishedRecord, createRecord, NEXT_SUNDAY, SUNDAY } from '../support/records';

// These call the repositories, because HTTP requests need not arrive in the same event-loop turn.
describeOnEachStore('reads made at once', (test) => {
  test('each gets only its own ward’s rows', async ({ api, ward, editor }) => {
    const otherTeam = await createWardTeam(api);
    const emptyTeam = await createWardTeam(api);
    const { id } = await createRecord(editor, 'missionaries', ward);
    const { id: otherId } = await createRecord(otherTeam.editor, 'missionaries', otherTeam.ward);

    const { missionaries } = api.context.database.repositories;
    const wardIds = [otherTeam.ward.id, emptyTeam.ward.id, ward.id, otherTeam.ward.id];
    const results = await Promise.all(wardIds.map((wardId) => missionaries.listByWard(wardId)));

    expect(results).toMatchObject([[{ id: otherId }], [], [{ id }], [{ id: otherId }]]);
  });

  test('a limit applies to each ward separately', async ({ api, team }) => {
    const teams = [team, await createWardTeam(api)];
    for (const { editor, ward } of teams) {
      for (const date of [SUNDAY, NEXT_SUNDAY])
        await createPublishedRecord(editor, 'programs', ward, { date });
    }

    const { publications } = api.context.database.repositories;
    const results = await Promise.all(
      teams.map(({ ward }) => publications.listByDate(ward.id, { limit: 1 })),
    );

    expect(results).toMatchObject(teams.map(({ ward }) => [{ wardId: ward.id, date: NEXT_SUNDAY }]));
  });

  test('two authors in one ward each get only their own draft', async ({ api, ward, editor, auxiliary }) => {
    const editorDraft = await createRecord(editor, 'announcements', ward);
    const auxiliaryDraft = await createRecord(auxiliary, 'announcements', ward);

    const { announcements } = api.context.database.repositories;
    const results = await Promise.all(
      [editor, auxiliary].map(({ id }) =>
        announcements.list(ward.id, { statuses: [], authorId: id, limit: 10 }),
      ),
    );

    expect(results).toMatchObject([[{ id: editorDraft.id }], [{ id: auxiliaryDraft.id }]]);
  });
});
