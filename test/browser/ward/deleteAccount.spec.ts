import { expect, type Page } from '@playwright/test';
import type { ApiUser } from '../../support/apiUser';
import { createWardTeam } from '../../support/wardTeam';
import { test } from '../appTest';
import { getButton, getField, getSheet, getText, openTab } from '../pageActions';
import { answerDialog, createSoleAdminWard, expectHeading, expectHome } from './wardActions';

async function openBlockedDeletion(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, 'Delete Account').click();
  await expect(getText(page, 'You are the only admin')).toBeVisible();
  await expect(getButton(page, 'Delete my account')).toBeHidden();
}

async function completeDeletion(page: Page, user: ApiUser): Promise<void> {
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account').click();
  await expect(getField(page, 'Email address')).toHaveValue('');
  expect((await user.get('/me')).status).toBe(401);
}

test.describe('Acceptance check 11: Sole admin deletion', () => {
  test('is blocked until the ward has another admin', async ({ stack, openDevice }) => {
    const { admin } = await createWardTeam(stack);
    const page = await openDevice(admin);
    await openBlockedDeletion(page);

    await getButton(page, 'Hand over Cedar Hollow Ward').click();
    await getButton(page, /Joy Tanner/).click();
    await getField(page, 'Role').selectOption('Admin');
    await answerDialog(page, 'Save role');
    await expect(getSheet(page)).toBeHidden();
    await getButton(page, 'Back').click();

    await completeDeletion(page, admin);
  });

  test('is blocked until the ward is deleted', async ({ stack, openDevice }) => {
    const { admin } = await createSoleAdminWard(stack);
    const page = await openDevice(admin);
    await openBlockedDeletion(page);

    await getButton(page, 'Delete ward Cedar Hollow Ward').click();
    await getField(page, 'Type Cedar Hollow Ward to confirm').fill('Cedar Hollow Ward');
    await answerDialog(page, 'Delete the ward');

    await completeDeletion(page, admin);
  });
});

test('Hand over opens the blocking ward’s team while the user is a member of the current ward', async ({
  stack,
  openDevice,
}) => {
  const { admin } = await createSoleAdminWard(stack);
  const { ward: otherWard } = await createSoleAdminWard(stack, { name: 'Juniper Ward' });
  const page = await openDevice(admin, { path: `/join/${otherWard.code}` });
  await getButton(page, 'Follow').click();
  await expectHome(page, 'Juniper Ward');
  await openBlockedDeletion(page);

  await getButton(page, 'Hand over Cedar Hollow Ward').click();

  await expectHeading(page, 'Team');
  await expect(getText(page, 'Cedar Hollow Ward · 1 follower')).toBeVisible();
});
