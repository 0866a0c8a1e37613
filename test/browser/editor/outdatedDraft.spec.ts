import { expect, type Page } from '@playwright/test';
import { requireSuccess } from '../../support/wardTeam';
import { getButton, getText } from '../pageActions';
import { chooseMenuAction, setTopic, triggerRefresh } from './editorActions';
import { saveProgram, test as editorTest } from './editorTest';

/** `editorPage` has unsaved changes for Ruth Kim, whom the same account has since replaced with Mark Olsen. */
const test = editorTest.extend<{ editorPage: Page }>({
  async editorPage({ team, openEditor }, use) {
    const program = await saveProgram(team);
    const page = await openEditor(program);
    await setTopic(page, 'Charity');
    const items = [{ type: 'speaker', personName: 'Mark Olsen' }];
    await requireSuccess(team.editor.put(`/programs/${program.id}`, { ...program, items }));
    await triggerRefresh(page);
    await getText(page, 'Updated on another device').waitFor();
    await use(page);
  },
});

test('"Use the newer version" replaces an outdated draft', async ({ editorPage }) => {
  await getButton(editorPage, 'Use the newer version').click();
  await getButton(editorPage, 'Discard').click();

  await expect(getButton(editorPage, 'Speaker, Mark Olsen')).toBeVisible();
});

test('the Conducting view prefers the newer version to an outdated draft', async ({ editorPage }) => {
  await chooseMenuAction(editorPage, 'Conducting view');

  await expect(getText(editorPage, 'Mark Olsen')).toBeVisible();
});

test('Print prefers the newer version to an outdated draft', async ({ editorPage }) => {
  await chooseMenuAction(editorPage, 'Print');

  await expect(editorPage.getByTitle('Print preview').contentFrame().locator('body')).toContainText(
    'Mark Olsen',
  );
});
