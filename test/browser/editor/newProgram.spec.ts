import { expect } from '@playwright/test';
import { formatDate } from '@prelude/domain/time/dateLabels';
import { publishNewProgram } from '../../support/wardTeam';
import { getButton, getField, getSheet, getText } from '../pageActions';
import { createPointer, dragItem } from './dragActions';
import { chooseMenuAction, getItemRows, pickValue, publishWithConfirmation } from './editorActions';
import {
  fetchPublishedPrograms,
  fetchWorkingPrograms,
  getSunday,
  savePerson,
  saveProgram,
  test,
} from './editorTest';

const LAST_WEEK = {
  date: getSunday(-1),
  presiding: 'President Ashgrove',
  items: [
    { type: 'openingHymn', hymnNumber: 2, hymnTitle: 'The Spirit of God' },
    { type: 'speaker', personName: 'Tobin Larkmoor' },
    { type: 'speaker', personName: 'Perrin Mossgate' },
    { type: 'restHymn', hymnNumber: 30, hymnTitle: 'Come, Come, Ye Saints' },
  ],
};

test('Acceptance check 4: Program from a copy', async ({ team, openDevice }) => {
  await publishNewProgram(team, LAST_WEEK);
  await savePerson(team, 'Ana López');
  const page = await openDevice(team.editor, { path: '/lead' });

  await getButton(page, 'New Program').click();
  await getButton(page, /^Copy the latest/).click();
  await getButton(page, 'Skip').click();
  await getButton(page, 'Skip').click();
  await getButton(page, /^Ana López/).click();
  await pickValue(page, 'Ruth Kim');
  await dragItem(page, await createPointer(page, 'touch'), 3, 2);
  await expect(getItemRows(page).last()).toContainText('Ruth Kim');
  await publishWithConfirmation(page);

  const memberPage = await openDevice(team.member);
  const program = memberPage.getByRole('main');
  await expect(program).toContainText(/The Spirit of God.*Ana López.*Come, Come, Ye Saints.*Ruth Kim/);
  await expect(program).not.toContainText(/Ashgrove|Larkmoor|Mossgate/);
});

test('eleven values go from the dashboard to a published program in at most 14 steps', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice(team.editor, { path: '/lead' });
  // Counted in the page: a step is one click, or one value confirmed with Enter.
  const counter = await page.evaluateHandle(() => {
    const steps = { count: 0 };
    addEventListener('click', () => (steps.count += 1), true);
    addEventListener('keydown', ({ key }) => (steps.count += Number(key === 'Enter')), true);
    return steps;
  });
  const itemValues = [
    2,
    'Ana López',
    193,
    'Ruth Kim',
    'Will Harker',
    30,
    'Tobin Larkmoor',
    1001,
    'Inés Quiñones',
  ];

  await getButton(page, 'New Program').click();
  await getButton(getSheet(page), /^Sacrament meeting/).click();
  for (const value of ['Bishop Reyes', 'Mark Olsen', ...itemValues]) await pickValue(page, String(value));
  await getButton(page, 'Publish').click();

  await expect(getText(page, 'Program published')).toBeVisible();
  expect((await counter.jsonValue()).count).toBe(14);
  const [program] = await fetchPublishedPrograms(team);
  expect(program).toMatchObject({
    date: getSunday(),
    time: '09:00',
    presiding: 'Bishop Reyes',
    conducting: 'Mark Olsen',
  });
  expect(program.items.flatMap((item: any) => item.hymnNumber ?? item.personName ?? [])).toEqual(itemValues);
});

test('copied hymns are marked, and listed by Publish, until they are kept or changed', async ({
  team,
  openDevice,
}) => {
  await publishNewProgram(team, LAST_WEEK);
  const page = await openDevice(team.editor, { path: '/lead' });
  await getButton(page, 'New Program').click();
  await getButton(page, 'Copy another program').click();
  await getButton(page, `Sacrament meeting, ${formatDate(LAST_WEEK.date, 'monthDayYear')}`).click();
  await getField(page, 'Search, or type any name').press('Escape');

  await getButton(page, 'Publish').click();
  await expect(getSheet(page)).toContainText(/2 speakers.*From last time.*Spirit of God.*Ye Saints/s);
  await getButton(page, 'Keep editing').click();
  await getButton(page, /^Opening hymn.*From last time$/).click();
  await getButton(page, /^Keep 2 · The Spirit of God/).click();
  await pickValue(page, 'amazed');

  await expect(getButton(page, 'Opening hymn, The Spirit of God')).toBeVisible();
  await expect(getButton(page, 'Rest hymn, I Stand All Amazed')).toBeVisible();
  await expect(getText(page, 'From last time')).toHaveCount(0);
});

test('a taken date offers to open its program', async ({ team, openDevice }) => {
  const { date } = await saveProgram(team);
  const page = await openDevice(team.editor, { path: '/lead' });
  await getButton(page, 'New Program').click();

  await getField(page, 'Date').fill(date);
  await expect(getButton(page, 'Blank program')).toBeHidden();
  await getButton(page, 'Open that program').click();

  await expect(getButton(page, 'Speaker, Ruth Kim')).toBeVisible();
});

test('the dashboard says what the next program lacks, and shows past ones on demand', async ({
  team,
  openDevice,
}) => {
  await publishNewProgram(team, { ...LAST_WEEK, title: 'Ward conference' });
  const items = [{ type: 'sacramentHymn' }, { type: 'speaker' }, { type: 'speaker' }];
  await saveProgram(team, { date: getSunday(), presiding: 'Bishop Reyes', conducting: 'Mark Olsen', items });

  const page = await openDevice(team.editor, { path: '/lead' });

  await expect(getText(page, 'Needs a sacrament hymn and 2 speakers')).toBeVisible();
  await expect(getText(page, 'Ward conference')).toBeHidden();
  await getButton(page, 'Past programs').click();
  await expect(getButton(page, /Ward conference, .*Published$/)).toBeVisible();
});

test('a draft is deleted after a confirmation', async ({ team, openEditor }) => {
  const page = await openEditor(await saveProgram(team));

  await chooseMenuAction(page, 'Delete draft');
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'Draft deleted')).toBeVisible();
  expect(await fetchWorkingPrograms(team)).toEqual([]);
});
