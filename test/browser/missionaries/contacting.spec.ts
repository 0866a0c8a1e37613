import { expect, type Page } from '@playwright/test';
import { createWardTeam } from '../../support/wardTeam';
import { test } from '../appTest';
import { getButton, getText, openTab, recordOpenedUrls } from '../pageActions';
import { addMissionary, CONTACT_DETAILS, JAPANESE_ADDRESS } from './missionaryFixtures';

const CLIPBOARD_PERMISSIONS = ['clipboard-read', 'clipboard-write'];

function readClipboard(page: Page): Promise<string> {
  return page.evaluate(() => navigator.clipboard.readText());
}

test('Email opens a message from the list and from the details', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  await addMissionary(team, CONTACT_DETAILS);
  const page = await openDevice(team.member, { path: '/missionaries' });
  const getOpenedUrls = await recordOpenedUrls(page);

  await getButton(page, 'Email Sister Mia Kim').click();
  await getButton(page, /^Sister Mia Kim/).click();
  await getButton(page, 'Email').click();

  expect(await getOpenedUrls()).toEqual(['mailto:mia.kim@example.org', 'mailto:mia.kim@example.org']);
});

test('Copy keeps the line breaks of an address', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  await addMissionary(team, CONTACT_DETAILS);
  const page = await openDevice(team.member, { path: '/missionaries', permissions: CLIPBOARD_PERMISSIONS });

  await getButton(page, 'Copy the address of Sister Mia Kim').click();

  await expect(getText(page, 'Address copied')).toBeVisible();
  expect(await readClipboard(page)).toBe(JAPANESE_ADDRESS);
});

test('each Copy button in the details copies its own field', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  const { id } = await addMissionary(team, CONTACT_DETAILS);
  const page = await openDevice(team.member, {
    path: `/missionary/${id}`,
    permissions: CLIPBOARD_PERMISSIONS,
  });

  await getButton(page, 'Copy the email address').click();
  await expect.poll(() => readClipboard(page)).toBe(CONTACT_DETAILS.email);

  await getButton(page, 'Copy the mailing address').click();
  await expect.poll(() => readClipboard(page)).toBe(JAPANESE_ADDRESS);
});

test('Share passes the address to the share sheet', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  const { id } = await addMissionary(team, CONTACT_DETAILS);
  const page = await openDevice(team.member, { path: `/missionary/${id}` });
  const sharedData = await page.evaluateHandle(() => {
    const calls: unknown[] = [];
    navigator.share = async (data) => void calls.push(data);
    return calls;
  });

  await getButton(page, 'Share the mailing address').click();

  expect(await sharedData.jsonValue()).toEqual([{ text: JAPANESE_ADDRESS }]);
});

test('Call and Text reach the missionaries serving here', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  await addMissionary(team, { name: 'Elders Park and Diaz', kind: 'servingHere', phone: '(801) 555-0142' });
  const page = await openDevice(team.member, { path: '/missionaries' });
  const getOpenedUrls = await recordOpenedUrls(page);
  await openTab(page, 'Serving here');

  await getButton(page, 'Call Elders Park and Diaz').click();
  await getButton(page, /^Elders Park and Diaz/).click();
  await getButton(page, 'Call').click();
  await getButton(page, 'Text').click();

  expect(await getOpenedUrls()).toEqual(['tel:8015550142', 'tel:8015550142', 'sms:8015550142']);
});

test('links and email addresses in the note are tappable', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  const { id } = await addMissionary(team, { writeNote: 'See example.org/mia, or ask ruth@example.org.' });
  const page = await openDevice(team.member, { path: `/missionary/${id}` });
  const getOpenedUrls = await recordOpenedUrls(page);

  await page.getByRole('link', { name: 'example.org/mia' }).click();
  await page.getByRole('link', { name: 'ruth@example.org' }).click();

  expect(await getOpenedUrls()).toEqual(['https://example.org/mia', 'mailto:ruth@example.org']);
});

test('a link in the note opens from the keyboard', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  const { id } = await addMissionary(team, { writeNote: 'See example.org/mia.' });
  const page = await openDevice(team.member, { path: `/missionary/${id}` });
  const getOpenedUrls = await recordOpenedUrls(page);

  await page.getByRole('link', { name: 'example.org/mia' }).press('Enter');

  expect(await getOpenedUrls()).toEqual(['https://example.org/mia']);
});
