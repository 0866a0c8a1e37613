import { expect, type Locator, type Page } from '@playwright/test';
import { getButton, getField, getSheet, getText } from '../pageActions';

/** The editor's item rows, in order. Each is the button beside a drag handle. */
export function getItemRows(page: Page): Locator {
  return page.getByTestId('drag-handle').locator('..').getByRole('button');
}

/** Types `query` into the open picker and takes the top match. */
export async function pickValue(page: Page, query: string): Promise<void> {
  await getSheet(page).getByRole('textbox').fill(query);
  await page.keyboard.press('Enter');
}

export async function addItem(page: Page, label: string): Promise<void> {
  await getButton(page, 'Add item').click();
  await getButton(getSheet(page), label).click();
}

export async function chooseMenuAction(page: Page, label: string): Promise<void> {
  await getButton(page, 'More actions').click();
  await getButton(getSheet(page), label).click();
}

/** Sets the topic of the program's only speaker. */
export async function setTopic(page: Page, topic: string): Promise<void> {
  await getButton(page, /^Speaker,/).click();
  await getField(page, 'Topic').fill(topic);
  await getButton(page, 'Done').click();
}

export async function saveDraft(page: Page): Promise<void> {
  await getButton(page, 'Save draft').click();
  await expect(getText(page, 'Draft saved')).toBeVisible();
}

/** Publishes a program that still has open slots or copied items, which asks for confirmation. */
export async function publishWithConfirmation(page: Page): Promise<void> {
  await getButton(page, 'Publish').click();
  await getButton(getSheet(page), 'Publish').click();
  await expect(getText(page, 'Program published')).toBeVisible();
}

/** The app refreshes whenever it returns to the foreground. */
export async function triggerRefresh(page: Page): Promise<void> {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
