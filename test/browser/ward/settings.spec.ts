import { expect } from '@playwright/test';
import { createWardTeam } from '../../support/wardTeam';
import { test } from '../appTest';
import { getButton, getField, getSheet, getText, openTab, signInByMail } from '../pageActions';
import { answerDialog, createSoleAdminWard, expectHeading, expectHome, fetchFollows } from './wardActions';

const AT_SETTINGS = { path: '/settings' };

test('a member follows a second ward and switches back to the first', async ({ stack, openDevice }) => {
  const { member } = await createWardTeam(stack);
  const { ward: secondWard } = await createSoleAdminWard(stack, { name: 'Juniper Ward' });
  const page = await openDevice(member, AT_SETTINGS);
  await getButton(page, 'Follow another ward').click();
  await getField(page, 'Ward code').fill(secondWard.code);
  await getButton(page, 'Follow').click();
  await expectHome(page, 'Juniper Ward');

  await openTab(page, 'Settings');
  await getButton(page, 'Switch to Cedar Hollow Ward').click();

  await expectHome(page, 'Cedar Hollow Ward');
});

test('an editor is warned about the role before unfollowing, then lands on Find Ward', async ({
  stack,
  openDevice,
}) => {
  const { editor } = await createWardTeam(stack);
  const page = await openDevice(editor, AT_SETTINGS);

  await getButton(page, 'Unfollow Cedar Hollow Ward').click();
  await expect(getSheet(page)).toContainText('You will also lose your role (Editor)');
  await answerDialog(page, 'Unfollow');

  await expectHeading(page, 'Find your ward');
  expect(await fetchFollows(editor)).toEqual([]);
});

test('the last admin cannot unfollow', async ({ stack, openDevice }) => {
  const { admin } = await createSoleAdminWard(stack);
  const page = await openDevice(admin, AT_SETTINGS);

  await getButton(page, 'Unfollow Cedar Hollow Ward').click();
  await answerDialog(page, 'Unfollow');

  await expect(page.getByRole('alert')).toContainText('A ward needs at least one admin.');
  expect(await fetchFollows(admin)).toHaveLength(1);
});

test('a new display name is saved to the account', async ({ stack, openDevice }) => {
  const { admin } = await createSoleAdminWard(stack);
  const page = await openDevice(admin, AT_SETTINGS);

  await getButton(page, /^Daniel Reyes/).click();
  await getField(page, 'Your name').fill('Bishop Reyes');
  await answerDialog(page, 'Save');

  await expect(getButton(page, /^Bishop Reyes/)).toBeVisible();
  expect((await admin.get('/me')).body.displayName).toBe('Bishop Reyes');
});

test('the appearance override survives a reload', async ({ stack, openDevice }) => {
  const { admin } = await createSoleAdminWard(stack);
  const page = await openDevice(admin, { ...AT_SETTINGS, colorScheme: 'light' });

  await page.getByRole('radio', { name: 'Dark' }).check();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(241, 245, 249)');
});

test('sign-out warns about an unsent edit, then erases the account from the device', async ({
  stack,
  openDevice,
}) => {
  const { admin } = await createSoleAdminWard(stack);
  const page = await openDevice(admin, { path: '/lead' });
  await getButton(page, /^Ward List/).click();
  await getButton(page, 'Add a person').click();
  await page.context().setOffline(true);
  await getField(page, 'Name').fill('Sione Fakalelu');
  await getButton(page, 'Save').click();
  await expectHeading(page, 'Ward List');
  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');

  await getButton(page, 'Sign out').click();
  await expect(getSheet(page)).toContainText('You will lose 1 unsent change.');
  await answerDialog(page, 'Sign out');

  await expect(getField(page, 'Email address')).toHaveValue('');
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toContain('Sione Fakalelu');
  expect(storedText).not.toContain(admin.id);
});

test('signing in after a sign-out opens Home, not Settings', async ({ stack, openDevice }) => {
  const { admin } = await createSoleAdminWard(stack);
  const page = await openDevice(admin, AT_SETTINGS);
  await getButton(page, 'Sign out').click();
  await answerDialog(page, 'Sign out');

  await signInByMail(page, stack.smtp, admin.email);

  await expect(getText(page, 'No program published yet')).toBeVisible();
});
