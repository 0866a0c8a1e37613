import { expect } from '@playwright/test';
import { createApiUser } from '../../support/apiUser';
import { createWardTeam } from '../../support/wardTeam';
import { test } from '../appTest';
import { getButton, getField, getSheet, openTab } from '../pageActions';
import { createSoleAdminWard, expectHeading, expectHome } from './wardActions';

test('the browser’s Back and Forward buttons retrace the visited screens', async ({ stack, openDevice }) => {
  const { admin } = await createSoleAdminWard(stack);
  const page = await openDevice(admin);
  await openTab(page, 'Settings');
  await getButton(page, 'About Prelude').click();
  await getButton(page, /^Privacy/).click();
  await expect(page).toHaveURL('/privacy');

  await page.goBack();
  await expectHeading(page, 'Not an official Church app');
  await page.goBack();
  await expectHeading(page, 'Settings');
  await page.goBack();
  await expectHome(page);
  await page.goForward();
  await expectHeading(page, 'Settings');
});

test('a reload keeps a deep screen, and its Back button leads to the tab that it belongs to', async ({
  stack,
  openDevice,
}) => {
  const { admin } = await createSoleAdminWard(stack);
  const page = await openDevice(admin, { path: '/lead' });
  await getButton(page, 'Team').click();
  await expect(page).toHaveURL('/lead/team');

  await page.reload();
  await expectHeading(page, 'Team');
  await getButton(page, 'Back').click();

  await expectHeading(page, 'Lead');
  await expect(page).toHaveURL('/lead');
});

test('the browser’s Back button closes a sheet together with its screen', async ({ stack, openDevice }) => {
  const { admin } = await createSoleAdminWard(stack);
  const page = await openDevice(admin, { path: '/lead' });
  await getButton(page, 'Team').click();
  await getButton(page, 'Invite someone').click();
  await expect(getSheet(page)).toBeVisible();

  await page.goBack();

  await expect(getSheet(page)).toBeHidden();
});

test('the browser’s Back button cancels a confirmation of the screen that it closes', async ({
  stack,
  openDevice,
}) => {
  const { admin } = await createSoleAdminWard(stack);
  const page = await openDevice(admin, { path: '/lead' });
  await getButton(page, 'Ward code and poster').click();
  await getButton(page, 'Regenerate code and QR').click();
  await expect(getSheet(page)).toBeVisible();

  await page.goBack();

  await expect(getSheet(page)).toBeHidden();
});

test('an unknown URL opens Home', async ({ stack, openDevice }) => {
  const { admin } = await createSoleAdminWard(stack);

  const page = await openDevice(admin, { path: '/no/such/page' });

  await expectHome(page);
  await expect(page).toHaveURL('/');
});

test('a member who opens a leader’s URL gets Home', async ({ stack, openDevice }) => {
  const { member } = await createWardTeam(stack);

  const page = await openDevice(member, { path: '/lead/people' });

  await expectHome(page);
  await expect(page).toHaveURL('/');
});

test('an editor who opens an admin’s URL gets the Lead tab', async ({ stack, openDevice }) => {
  const { editor } = await createWardTeam(stack);

  const page = await openDevice(editor, { path: '/lead/team' });

  await expectHeading(page, 'Lead');
  await expect(page).toHaveURL('/lead');
});

test('a ward’s URL opens Find Ward for an account that follows none, then Home', async ({
  stack,
  openDevice,
}) => {
  const { ward } = await createSoleAdminWard(stack);
  const page = await openDevice(await createApiUser(stack), { path: '/lead/team' });

  await getField(page, 'Ward code').fill(ward.code);
  await getButton(page, 'Follow').click();

  await expectHome(page);
  await expect(page).toHaveURL('/');
});
