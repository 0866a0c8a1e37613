import { expect } from '@playwright/test';
import { publishNewProgram } from '../../support/wardTeam';
import { getButton, getSheet, getText } from '../pageActions';
import { chooseMenuAction, publishWithConfirmation, saveDraft, setTopic } from './editorActions';
import { fetchPublishedPrograms, getSunday, saveProgram, test } from './editorTest';

const PRIVATE_LINES = ['Release Mark Olsen as ward clerk', 'Sustain Ana López as Primary president'];

test('members see a saved change only after Publish', async ({ team, openEditor }) => {
  const page = await openEditor(await publishNewProgram(team, { date: getSunday(1) }));
  await setTopic(page, 'Charity');

  await saveDraft(page);
  await expect(getText(page, /^Unpublished changes/)).toBeVisible();
  expect(await fetchPublishedPrograms(team)).toMatchObject([{ items: [{ text: '' }] }]);

  await publishWithConfirmation(page);
  expect(await fetchPublishedPrograms(team)).toMatchObject([{ items: [{ text: 'Charity' }] }]);
});

test('Unpublish hides a program from members and keeps it as a draft', async ({ team, openEditor }) => {
  const page = await openEditor(await publishNewProgram(team, { date: getSunday(1) }));

  await chooseMenuAction(page, 'Unpublish');
  await getButton(page, 'Unpublish').click();

  await expect(getText(page, /^Draft/)).toBeVisible();
  expect(await fetchPublishedPrograms(team)).toEqual([]);
});

test('History restores an earlier version', async ({ team, openEditor }) => {
  const page = await openEditor(await saveProgram(team));
  await setTopic(page, 'Charity');
  await saveDraft(page);

  await chooseMenuAction(page, 'History');
  await expect(getButton(page, /Joy Tanner, Current$/)).toBeVisible();
  await getButton(page, /Daniel Reyes$/).click();
  await getButton(page, 'Restore').click();

  await expect(getText(page, 'Version restored')).toBeVisible();
  await expect(getButton(page, 'Speaker, Ruth Kim')).toBeVisible();
});

test('History shows a version’s private lines', async ({ team, openEditor }) => {
  const items = [{ type: 'business', privateNote: PRIVATE_LINES.join('\n') }];
  const page = await openEditor(await saveProgram(team, { items }));

  await chooseMenuAction(page, 'History');
  await getButton(page, /Current$/).click();

  await expect(getSheet(page)).toContainText(/ward clerk.*Primary president/s);
});

test('Publish warns that a "No ward meeting" program still lists items', async ({ team, openEditor }) => {
  const page = await openEditor(await saveProgram(team, { noMeeting: true }));

  await getButton(page, 'Publish').click();

  await expect(getSheet(page)).toContainText('still lists a meeting’s items');
});

test('ward business opens on its private lines, which never reach a member', async ({ team, openEditor }) => {
  const page = await openEditor(await saveProgram(team, { items: [{ type: 'business' }] }));

  await getButton(page, /^Ward business/).click();
  await expect(getSheet(page).getByLabel(/^Private/)).toBeFocused();
  await page.keyboard.insertText(PRIVATE_LINES.join('\n'));
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Ward business, 2 private notes')).toBeVisible();
  await publishWithConfirmation(page);

  const programs = await fetchPublishedPrograms(team);
  expect(programs).toMatchObject([{ items: [{ type: 'business' }] }]);
  expect(JSON.stringify(programs)).not.toMatch(/Olsen|López/);
});

test('the Conducting view shows the whole order with its private lines', async ({ team, openEditor }) => {
  const items = [
    { type: 'openingHymn', hymnNumber: 2, hymnTitle: 'The Spirit of God' },
    { type: 'business', privateNote: PRIVATE_LINES.join('\n') },
    { type: 'speaker', text: 'Charity' },
  ];
  const page = await openEditor(await saveProgram(team, { items }));

  await chooseMenuAction(page, 'Conducting view');

  await expect(page.getByRole('main')).toContainText(
    /2 · The Spirit of God.*ward clerk.*Primary president.*Speaker.*Not filled in.*Charity/,
  );
});

test('the Conducting view keeps the screen awake until it is closed', async ({ team, openEditor }) => {
  const page = await openEditor(await saveProgram(team));
  const wakeLock = await page.evaluateHandle(() => {
    const state = { isHeld: false };
    navigator.wakeLock.request = () => {
      state.isHeld = true;
      return Promise.resolve({ release: () => (state.isHeld = false) } as any);
    };
    return state;
  });

  await chooseMenuAction(page, 'Conducting view');
  await expect.poll(() => wakeLock.jsonValue()).toEqual({ isHeld: true });
  await getButton(page, 'Back').click();
  await expect.poll(() => wakeLock.jsonValue()).toEqual({ isHeld: false });
});
