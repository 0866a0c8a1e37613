import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { formatDate } from '@prelude/domain/time/dateLabels';
import { publishNewProgram, requireSuccess, type WardTeam } from '../../support/wardTeam';
import { getButton, getField, getText } from '../pageActions';
import { fetchPublishedPrograms, getSunday, savePerson, test } from './editorTest';

function readFixture(fileName: string): string {
  return readFileSync(new URL(`../../../domain/test/people/fixtures/${fileName}`, import.meta.url), 'utf8');
}

function fetchPeople({ editor, ward }: WardTeam): Promise<any[]> {
  return requireSuccess(editor.get(`/wards/${ward.id}/people`));
}

test('a person is added with a group, then renamed', async ({ team, openDevice }) => {
  const page = await openDevice(team.editor, { path: '/lead/people' });
  await getButton(page, 'Add a person').click();
  await getField(page, 'Name').fill('Ana López');
  await page.getByRole('checkbox', { name: 'Relief Society' }).click();
  await getButton(page, 'Save').click();

  await getButton(page, /^Ana López, Relief Society/).click();
  await getField(page, 'Name').fill('Ana Olsen');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Ana Olsen/)).toBeVisible();
  await expect.poll(() => fetchPeople(team)).toMatchObject([{ name: 'Ana Olsen', groups: ['RS'] }]);
});

test('a search without accents finds a person, who has a history', async ({ team, openDevice }) => {
  const { id: personId } = await savePerson(team, 'Inés Quiñones');
  await savePerson(team, 'Mark Olsen');
  await publishNewProgram(team, { date: getSunday(-60), items: [{ type: 'invocation', personId }] });
  const page = await openDevice(team.editor, { path: '/lead/people' });

  await getField(page, 'Search the ward list').fill('QUINONES');
  await expect(getText(page, 'Mark Olsen')).toBeHidden();
  await getButton(page, /^Inés Quiñones/).click();

  await expect(page.getByRole('main')).toContainText(
    `Invocation${formatDate(getSunday(-60), 'monthDayYear')}`,
  );
});

test('deleting a person keeps their name on programs', async ({ team, openDevice }) => {
  const { id: personId } = await savePerson(team, 'Mark Olsen');
  await publishNewProgram(team, { date: getSunday(1), items: [{ type: 'speaker', personId }] });
  const page = await openDevice(team.editor, { path: '/lead/people' });

  await getButton(page, /^Mark Olsen/).click();
  await getButton(page, 'Delete person').click();
  await getButton(page, 'Delete').click();

  await expect.poll(() => fetchPeople(team)).toEqual([]);
  expect(await fetchPublishedPrograms(team)).toMatchObject([{ items: [{ personName: 'Mark Olsen' }] }]);
});

test('only the names of a pasted table leave the device', async ({ team, openDevice }) => {
  const expectedNames: string[] = JSON.parse(readFixture('table-paste.expected.json'));
  const page = await openDevice(team.editor, { path: '/lead/people' });
  const requestTexts: string[] = [];
  page.context().on('request', (request) => requestTexts.push(`${request.url()} ${request.postData()}`));

  await getButton(page, 'Paste names').click();
  await getField(page, 'Names').fill(readFixture('table-paste.txt'));
  await getButton(page, 'Add 7 names').click();

  await expect
    .poll(async () => (await fetchPeople(team)).map(({ name }) => name).sort())
    .toEqual(expectedNames.sort());
  expect(requestTexts.join()).toContain('Marabel Ashgrove');
  expect(requestTexts.join()).not.toMatch(/555-0101|@example|Mar 1979/);
});

test('the paste preview flags repeats, and leaves out a name that is already listed', async ({
  team,
  openDevice,
}) => {
  await savePerson(team, 'Ana López');
  const page = await openDevice(team.editor, { path: '/lead/people/paste' });

  await getField(page, 'Names').fill('Lopez, Ana\nTobin Larkmoor\nLarkmoor, Tobin');
  await page.getByRole('checkbox', { name: 'Tobin Larkmoor, Repeat' }).click();

  await expect(page.getByRole('checkbox', { name: 'Ana Lopez, Already listed' })).not.toBeChecked();
  await expect(getButton(page, 'Add 1 name')).toBeEnabled();
});

test('pasted text that is not names gets a message that says why', async ({ team, openDevice }) => {
  const page = await openDevice(team.editor, { path: '/lead/people/paste' });

  await getField(page, 'Names').fill('Ana López\n801-555-0102');

  await expect(getText(page, /^Line 2, “801-555-0102”, doesn’t look like one name/)).toBeVisible();
  await expect(getButton(page, 'Add names')).toBeDisabled();
});
