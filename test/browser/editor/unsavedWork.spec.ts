import { expect } from '@playwright/test';
import { getButton, getField, getText, openTab } from '../pageActions';
import { chooseMenuAction, pickValue, saveDraft, setTopic, triggerRefresh } from './editorActions';
import { fetchWorkingPrograms, getSunday, saveProgram, test } from './editorTest';

const EDITED_ROW = 'Speaker, Ruth Kim, Charity';

test('unsaved work survives leaving the screen', async ({ team, openEditor }) => {
  const page = await openEditor(await saveProgram(team));
  await setTopic(page, 'Charity');

  await getButton(page, 'Back').click();
  await openTab(page, 'Lead');
  await getButton(page, /Unsaved changes$/).click();

  await expect(getButton(page, EDITED_ROW)).toBeVisible();
});

test('unsaved work survives a reload with the field still open', async ({ team, openEditor }) => {
  const page = await openEditor(await saveProgram(team));
  await getButton(page, /^Speaker/).click();
  await getField(page, 'Topic').fill('Charity');

  await page.reload();

  await expect(getButton(page, EDITED_ROW)).toBeVisible();
});

test('unsaved work survives a refresh that brings another editor’s save', async ({ team, openEditor }) => {
  const program = await saveProgram(team);
  const page = await openEditor(program);
  await setTopic(page, 'Charity');

  await saveProgram(team, { id: program.id, items: [{ type: 'speaker', personName: 'Mark Olsen' }] });
  await triggerRefresh(page);

  await expect(getText(page, 'Updated by another editor')).toBeVisible();
  await expect(getButton(page, EDITED_ROW)).toBeVisible();
});

test('discarding unsaved work returns to the saved program', async ({ team, openEditor }) => {
  const page = await openEditor(await saveProgram(team));
  await setTopic(page, 'Charity');

  await chooseMenuAction(page, 'Discard unsaved changes');
  await getButton(page, 'Discard').click();

  await expect(getButton(page, 'Speaker, Ruth Kim')).toBeVisible();
});

test('a server refusal is shown inline, and the typing is kept for the next save', async ({
  team,
  openEditor,
}) => {
  const page = await openEditor(await saveProgram(team));
  await setTopic(page, 'Charity');
  await getButton(page, /^Meeting details/).click();
  await getField(page, 'Date').fill(getSunday(2));
  await getButton(page, 'Done').click();
  await saveProgram(team, { date: getSunday(2) });

  await getButton(page, 'Save draft').click();
  await expect(page.getByRole('alert')).toContainText('There is already a program for');
  await expect(getButton(page, EDITED_ROW)).toBeVisible();

  await getButton(page, /^Meeting details/).click();
  await getField(page, 'Date').fill(getSunday(3));
  await getButton(page, 'Done').click();
  await saveDraft(page);
  expect((await fetchWorkingPrograms(team)).at(-1)).toMatchObject({
    date: getSunday(3),
    items: [{ text: 'Charity' }],
  });
});

test('a new program whose date another editor took first can be deleted', async ({ team, openDevice }) => {
  const page = await openDevice(team.editor, { path: '/lead' });
  await getButton(page, 'New Program').click();
  await saveProgram(team, { date: getSunday(), title: 'Ward conference' });
  await getButton(page, 'Blank program').click();
  await pickValue(page, 'Bishop Reyes');
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Open that program')).toBeVisible();

  await chooseMenuAction(page, 'Delete draft');
  await getButton(page, 'Delete').click();

  await expect(getButton(page, /Ward conference, .*Draft$/)).toBeVisible();
  await expect(getText(page, 'Sacrament meeting')).toBeHidden();
});
