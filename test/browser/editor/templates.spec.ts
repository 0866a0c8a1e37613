import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { requireSuccess, type WardTeam } from '../../support/wardTeam';
import { getButton, getField, getText, openTab } from '../pageActions';
import { addItem, chooseMenuAction, getItemRows } from './editorActions';
import { fetchPublishedPrograms, saveProgram, test } from './editorTest';

function fetchTemplates({ editor, ward }: WardTeam): Promise<any[]> {
  return requireSuccess(editor.get(`/wards/${ward.id}/templates`));
}

test('a program saved as a template starts a new one without people or private notes', async ({
  team,
  openEditor,
}) => {
  const items = [
    { type: 'openingHymn', hymnNumber: 2, hymnTitle: 'The Spirit of God' },
    { type: 'speaker', personName: 'Ruth Kim', privateNote: 'Needs the step stool' },
  ];
  const page = await openEditor(await saveProgram(team, { items }));
  await chooseMenuAction(page, 'Save as template');
  await getField(page, 'Template name').fill('Youth Sunday');
  await getButton(page, 'Save template').click();
  await expect(getText(page, 'Template saved')).toBeVisible();

  await getButton(page, 'Back').click();
  await openTab(page, 'Lead');
  await getButton(page, 'New Program').click();
  await getButton(page, 'Youth Sunday').click();
  await getField(page, 'Search, or type any name').press('Escape');

  await expect(getItemRows(page)).toHaveText([/The Spirit of God.*From last time$/, /Choose a person$/]);
  expect(JSON.stringify(await fetchTemplates(team))).not.toMatch(/Ruth Kim|step stool/);
});

test('a ward’s version of a built-in template is renamed and edited', async ({ team, openDevice }) => {
  const page = await openDevice(team.editor, { path: '/lead/templates' });
  await getButton(page, /^Primary presentation/).click();
  await getButton(page, 'Make your own version').click();
  await getField(page, 'Template name').fill('Primary');
  await page.keyboard.press('Enter');

  await addItem(page, 'Musical number');
  await getField(page, 'Template name').fill('Primary with choir');
  await getButton(page, 'Save template').click();

  await expect(getButton(page, 'Primary with choir, 9 items')).toBeVisible();
  const [template] = await fetchTemplates(team);
  expect(template.items[6].type).toBe('musicalNumber');
});

test('unsaved changes to a template can be discarded', async ({ team, openDevice }) => {
  await requireSuccess(
    team.editor.put(`/templates/${randomUUID()}`, { wardId: team.ward.id, name: 'Youth Sunday', items: [] }),
  );
  const page = await openDevice(team.editor, { path: '/lead/templates' });
  await getButton(page, /^Youth Sunday/).click();
  await getField(page, 'Template name').fill('Renamed');

  await getButton(page, 'Discard unsaved changes').click();
  await getButton(page, 'Discard').click();

  await expect(getField(page, 'Template name')).toHaveValue('Youth Sunday');
});

test('a template is deleted after a confirmation', async ({ team, openDevice }) => {
  await requireSuccess(
    team.editor.put(`/templates/${randomUUID()}`, { wardId: team.ward.id, name: 'Youth Sunday', items: [] }),
  );
  const page = await openDevice(team.editor, { path: '/lead/templates' });

  await getButton(page, /^Youth Sunday/).click();
  await getButton(page, 'Delete template').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'No templates of your own yet')).toBeVisible();
  await expect.poll(() => fetchTemplates(team)).toEqual([]);
});

test('a Sunday without a ward meeting has nothing to fill, and publishes with one tap', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice(team.editor, { path: '/lead' });

  await getButton(page, 'New Program').click();
  await getButton(page, 'No ward meeting').click();
  await getButton(page, 'Publish').click();

  await expect
    .poll(() => fetchPublishedPrograms(team))
    .toMatchObject([{ noMeeting: true, title: 'Stake conference' }]);
});
