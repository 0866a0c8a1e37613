import { expect } from '@playwright/test';
import { publishNewProgram } from '../../support/wardTeam';
import { getButton, getField, getSheet, getText } from '../pageActions';
import { pickValue, saveDraft } from './editorActions';
import { fetchWorkingPrograms, getSunday, savePerson, saveProgram, test } from './editorTest';

test('the hymn picker works offline, and refuses an invalid number', async ({ team, openEditor }) => {
  const page = await openEditor(await saveProgram(team, { items: [{ type: 'sacramentHymn' }] }));
  await page.context().setOffline(true);
  await getButton(page, /^Sacrament hymn/).click();

  await pickValue(page, '5a');
  await expect(getText(page, 'A hymn number is a whole number from 1 to 9999.')).toBeVisible();
  await pickValue(page, '185.');

  await expect(getButton(page, 'Sacrament hymn, Reverently and Meekly Now')).toBeVisible();
});

test('the hymn picker flags a hymn that was sung lately', async ({ team, openEditor }) => {
  await publishNewProgram(team, { date: getSunday(-3), items: [{ type: 'openingHymn', hymnNumber: 193 }] });
  const page = await openEditor(await saveProgram(team, { items: [{ type: 'sacramentHymn' }] }));

  await getButton(page, /^Sacrament hymn/).click();
  await getField(page, 'Number or title').fill('193');

  await expect(getButton(page, /^193, I Stand All Amazed, Last sung \d weeks ago, Sung /)).toBeVisible();
});

test('the person picker lists a group, with who spoke longest ago first', async ({ team, openEditor }) => {
  const { id: personId } = await savePerson(team, 'Ana López', ['RS']);
  await savePerson(team, 'Mark Olsen', ['EQ']);
  await savePerson(team, 'Ruth Kim', ['RS']);
  await publishNewProgram(team, { date: getSunday(-30), items: [{ type: 'speaker', personId }] });
  const page = await openEditor(await saveProgram(team, { items: [{ type: 'speaker' }] }));

  await getButton(page, /^Speaker/).click();
  await page.getByRole('radio', { name: 'Relief Society' }).click();

  await expect(getButton(getSheet(page), /spoke/i)).toHaveText([
    /Ruth Kim.*Has not spoken yet/,
    /Ana López.*Spoke \d months ago/,
  ]);
});

test('Enter takes the typed name, not a person whose name contains it mid-word', async ({
  team,
  openEditor,
}) => {
  await savePerson(team, 'Jordan Christensen');
  const page = await openEditor(await saveProgram(team, { items: [{ type: 'speaker' }] }));
  await getButton(page, /^Speaker/).click();

  await pickValue(page, 'Dan Christensen');

  await expect(getButton(page, 'Speaker, Dan Christensen')).toBeVisible();
});

test('a typed name can be added to the ward list from the picker', async ({ team, openEditor }) => {
  const page = await openEditor(await saveProgram(team, { items: [{ type: 'speaker' }] }));
  await getButton(page, /^Speaker/).click();

  await getField(page, 'Search, or type any name').fill('Perrin Mossgate');
  await getButton(page, /^Add “Perrin Mossgate” to the ward list/).click();
  await saveDraft(page);

  const { body: people } = await team.editor.get(`/wards/${team.ward.id}/people`);
  const [program] = await fetchWorkingPrograms(team);
  expect(program.items).toMatchObject([{ personId: people[0].id, personName: 'Perrin Mossgate' }]);
});

test('the organist can be removed', async ({ team, openEditor }) => {
  const page = await openEditor(await saveProgram(team, { organist: 'Mark Olsen' }));

  await getButton(page, 'Organist, Mark Olsen').click();
  await getButton(page, /^Remove Mark Olsen/).click();

  await expect(getButton(page, 'Organist, Choose')).toBeVisible();
});
