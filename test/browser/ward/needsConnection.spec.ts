import { expect, type Page } from '@playwright/test';
import { generateEmail } from '../../support/apiUser';
import { createWardTeam } from '../../support/wardTeam';
import { test } from '../appTest';
import { getButton, getField, getText } from '../pageActions';
import { createSoleAdminWard } from './wardActions';

async function expectOfflineRefusal(page: Page, buttonName: string): Promise<void> {
  await getButton(page, buttonName).waitFor();
  await page.context().setOffline(true);
  await getButton(page, buttonName).click();
  await expect(getText(page, /^This needs a connection/)).toBeInViewport();
}

test('Team needs a connection, and loads on Try again', async ({ stack, openDevice }) => {
  const { admin } = await createSoleAdminWard(stack);
  const page = await openDevice(admin, { path: '/lead' });
  await expectOfflineRefusal(page, 'Team');

  await page.context().setOffline(false);
  await getButton(page, 'Try again').click();

  await expect(getButton(page, /Daniel Reyes \(you\)/)).toBeVisible();
});

test('an invitation needs a connection, and keeps the typed address', async ({ stack, openDevice }) => {
  const { admin } = await createSoleAdminWard(stack);
  const email = generateEmail();
  const page = await openDevice(admin, { path: '/lead/team' });
  await getButton(page, 'Invite by email').click();
  await getField(page, 'Email address').fill(email);

  await expectOfflineRefusal(page, 'Send invitation');

  await expect(getField(page, 'Email address')).toHaveValue(email);
});

test('a new ward code needs a connection', async ({ stack, openDevice }) => {
  const { admin } = await createSoleAdminWard(stack);
  const page = await openDevice(admin, { path: '/lead/ward/code' });
  await getButton(page, 'Regenerate code and QR').click();

  await expectOfflineRefusal(page, 'Make a new code');
});

test('deleting a ward needs a connection', async ({ stack, openDevice }) => {
  const { admin, ward } = await createSoleAdminWard(stack);
  const page = await openDevice(admin, { path: '/lead/ward' });
  await getButton(page, 'Delete ward').click();
  await getField(page, `Type ${ward.name} to confirm`).fill(ward.name);

  await expectOfflineRefusal(page, 'Delete the ward');
});

test('deleting an account needs a connection', async ({ stack, openDevice }) => {
  const { member } = await createWardTeam(stack);
  const page = await openDevice(member, { path: '/settings/delete-account' });
  await getField(page, 'Type DELETE to confirm').fill('DELETE');

  await expectOfflineRefusal(page, 'Delete my account');
});
