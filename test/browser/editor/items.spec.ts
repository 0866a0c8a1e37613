import { expect } from '@playwright/test';
import { getButton, getField, getSheet, getText } from '../pageActions';
import { addItem, chooseMenuAction, getItemRows, pickValue, saveDraft, setTopic } from './editorActions';
import { fetchWorkingPrograms, saveProgram, test } from './editorTest';

const items = [
  { type: 'speaker', personName: 'Ruth Kim', text: 'Faith' },
  { type: 'restHymn', hymnNumber: 30, hymnTitle: 'Come, Come, Ye Saints' },
  { type: 'benediction', personName: 'Ana López' },
];

test('every item type takes its own fields and goes to its usual position', async ({ team, openEditor }) => {
  const page = await openEditor(await saveProgram(team, { items: [] }));
  const valueByLabel = {
    Benediction: 'Ana López',
    'Closing hymn': '1001',
    'Opening hymn': 'spirit of god',
    Invocation: 'Will Harker',
    'Sacrament hymn': '#193 I Stand',
    Speaker: 'Ruth Kim',
    'Rest hymn': 'CS 2',
    'Musical number': 'Ward choir',
  };

  for (const [label, value] of Object.entries(valueByLabel)) {
    await addItem(page, label);
    await pickValue(page, value);
  }
  await getField(page, 'Title of the piece').fill('Be Still, My Soul');
  await getField(page, 'Accompanist').fill('Mark Olsen');
  await getButton(page, 'Done').click();
  await addItem(page, 'Sacrament');
  await addItem(page, 'Ward business');
  await getField(page, 'Public text').fill('New members');
  await getButton(page, 'Done').click();
  await addItem(page, 'Baby blessing');
  await pickValue(page, 'Tamsin Ashgrove');
  await saveDraft(page);

  const [program] = await fetchWorkingPrograms(team);
  expect(program.items).toMatchObject([
    { type: 'openingHymn', hymnNumber: 2, hymnTitle: 'The Spirit of God' },
    { type: 'invocation', personName: 'Will Harker' },
    { type: 'business', text: 'New members' },
    { type: 'note', text: 'Baby blessing', personName: 'Tamsin Ashgrove' },
    { type: 'sacramentHymn', hymnNumber: 193, hymnTitle: 'I Stand All Amazed' },
    { type: 'sacrament' },
    { type: 'speaker', personName: 'Ruth Kim' },
    { type: 'restHymn', hymnNumber: null, hymnTitle: 'CS 2' },
    { type: 'musicalNumber', personName: 'Ward choir', text: 'Be Still, My Soul', accompanist: 'Mark Olsen' },
    { type: 'closingHymn', hymnNumber: 1001 },
    { type: 'benediction', personName: 'Ana López' },
  ]);
});

test('Undo puts a removed item back at its index', async ({ team, openEditor }) => {
  const page = await openEditor(await saveProgram(team, { items }));
  await getButton(page, /^Rest hymn/).click();
  await getButton(page, 'Remove').click();
  await expect(getItemRows(page)).toHaveText([/Ruth Kim/, /Ana López/]);

  await getButton(page, 'Undo').click();

  await expect(getItemRows(page)).toHaveText([/Ruth Kim/, /Ye Saints/, /Ana López/]);
});

test('a rest hymn is swapped for a musical number, and Undo restores the hymn', async ({
  team,
  openEditor,
}) => {
  const page = await openEditor(await saveProgram(team, { items }));
  await getButton(page, /^Rest hymn/).click();

  await getButton(page, 'Swap for a musical number').click();
  await expect(getButton(page, 'Performers: Choose')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Hymn: 30 · Come, Come, Ye Saints')).toBeVisible();
});

test('a duplicate moves apart from its original', async ({ team, openEditor }) => {
  const page = await openEditor(await saveProgram(team, { items }));
  await getButton(page, /^Speaker/).click();
  await getButton(page, 'Duplicate').click();

  await getItemRows(page).nth(1).click();
  await getButton(page, 'Move down').click();
  await getButton(page, 'Done').click();

  await expect(getItemRows(page)).toHaveText([/Ruth Kim/, /Ye Saints/, /Ruth Kim/, /Ana López/]);
});

test('a topic from last time is cleared with one tap', async ({ team, openEditor }) => {
  const page = await openEditor(await saveProgram(team, { items: [{ ...items[0], carriedOver: true }] }));
  await getButton(page, 'Speaker, Ruth Kim, Faith, From last time').click();

  await getButton(page, 'Clear it').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Speaker, Ruth Kim')).toBeVisible();
});

test('a second performer is typed after the first', async ({ team, openEditor }) => {
  const page = await openEditor(
    await saveProgram(team, { items: [{ type: 'musicalNumber', personName: 'Ruth Kim' }] }),
  );
  await getButton(page, /^Musical number/).click();
  await getButton(page, 'Performers: Ruth Kim').click();

  await getField(page, 'Search, or type performers').press('End');
  await page.keyboard.type(' and Al\n');

  await expect(getButton(page, 'Performers: Ruth Kim and Al')).toBeVisible();
});

test('typing in the middle of a field keeps the caret there', async ({ team, openEditor }) => {
  const page = await openEditor(await saveProgram(team, { items }));
  await getButton(page, /^Speaker/).click();

  await getField(page, 'Topic').press('Home');
  await page.keyboard.type('Our ');

  await expect(getField(page, 'Topic')).toHaveValue('Our Faith');
});

test('meeting details appear in the member preview', async ({ team, openEditor }) => {
  const page = await openEditor(await saveProgram(team));
  await getButton(page, /^Meeting details/).click();
  await getField(page, 'Time').fill('13:30');
  await getField(page, 'Title').fill('Easter service');
  await getField(page, 'Theme').fill('He is risen');
  await getField(page, 'Stream link').fill('stream.example/ward');
  await getButton(page, 'Done').click();
  await getButton(page, 'Organist, Choose').click();
  await pickValue(page, 'Mark Olsen');

  await chooseMenuAction(page, 'Preview as a member');

  for (const text of ['1:30 PM', 'Easter service', 'He is risen', 'Join online', 'Mark Olsen'])
    await expect(getSheet(page)).toContainText(text);
});

test('a wide screen previews each edit beside the editor', async ({ team, openEditor }) => {
  const page = await openEditor(await saveProgram(team), { viewport: { width: 1280, height: 800 } });

  await setTopic(page, 'Charity');

  await expect(getText(page.getByRole('region', { name: 'Preview as a member' }), 'Charity')).toBeVisible();
});
