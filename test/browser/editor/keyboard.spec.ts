import { expect, type Locator, type Page } from '@playwright/test';
import { getButton, getSheet, getText } from '../pageActions';
import { fetchPublishedPrograms, saveProgram, test } from './editorTest';

const MAX_TAB_COUNT = 40;

async function tabToAndPress(page: Page, button: Locator): Promise<void> {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await button.evaluate((element) => element === document.activeElement))
      return page.keyboard.press('Enter');
    await page.keyboard.press('Tab');
  }
  throw new Error(`The button did not get focus within ${MAX_TAB_COUNT} presses of Tab.`);
}

test('a program is created, filled, reordered and published by keyboard alone', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice(team.editor, { path: '/lead', hasTouch: false });

  await tabToAndPress(page, getButton(page, 'New Program'));
  await tabToAndPress(page, getButton(page, /^Fast and testimony/));
  for (const value of ['Bishop Reyes', 'Mark Olsen', '2', 'Ana Diaz', '193', '30', 'Ruth Kim']) {
    await expect(getSheet(page).getByRole('textbox')).toBeFocused();
    await page.keyboard.type(`${value}\n`);
  }
  await tabToAndPress(page, getButton(page, 'Benediction, Ruth Kim'));
  await tabToAndPress(page, getButton(page, 'Move up'));
  await page.keyboard.press('Escape');
  await tabToAndPress(page, getButton(page, 'Publish'));

  await expect(getText(page, 'Program published')).toBeVisible();
  const [program] = await fetchPublishedPrograms(team);
  expect(program.items.slice(-2)).toMatchObject([{ personName: 'Ruth Kim' }, { hymnNumber: 30 }]);
});

test('closing an item returns the focus to its row', async ({ team, openEditor }) => {
  const page = await openEditor(await saveProgram(team), { hasTouch: false });

  await tabToAndPress(page, getButton(page, 'Speaker, Ruth Kim'));
  await tabToAndPress(page, getButton(page, 'Done'));

  await expect(getButton(page, 'Speaker, Ruth Kim')).toBeFocused();
});
