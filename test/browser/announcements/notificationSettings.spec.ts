import { expect, type Page } from '@playwright/test';
import { createWardTeam } from '../../support/wardTeam';
import { getButton, getText, openTab } from '../pageActions';
import { getSwitch } from './announcementFixtures';
import { test } from './devEntryTest';

const permissions = ['notifications'];

function listSwitchLabels(page: Page, state: { checked?: boolean; disabled?: boolean } = {}) {
  return page
    .getByRole('switch', state)
    .evaluateAll((switches) => switches.map(({ ariaLabel }) => ariaLabel));
}

test('accepting the offer turns on whole-ward announcements and the reminder, but no group', async ({
  devServer,
  openDevice,
}) => {
  const { member } = await createWardTeam(devServer);
  const page = await openDevice(member, { baseURL: devServer.url, permissions });

  await getButton(page, 'Turn on').click();

  await openTab(page, 'Settings');
  await expect
    .poll(() => listSwitchLabels(page, { checked: true }))
    .toEqual(['Allow notifications', 'Meeting-time reminder', 'Whole-ward announcements']);
});

test('a declined offer is not made again', async ({ devServer, openDevice }) => {
  const { member } = await createWardTeam(devServer);
  const page = await openDevice(member, { baseURL: devServer.url, permissions });

  await getButton(page, 'No thanks').click();
  await page.reload();

  await getText(page, 'No program published yet').waitFor();
  await expect(getButton(page, 'Turn on')).toHaveCount(0);
});

test('denying the permission disables every switch', async ({ devServer, openDevice }) => {
  const { member } = await createWardTeam(devServer);
  const page = await openDevice(member, { baseURL: devServer.url, path: '/settings' });
  await expect(getSwitch(page, 'Allow notifications')).toBeEnabled();
  // Chromium denies every permission that is not in the list.
  await page.context().grantPermissions([]);

  await getSwitch(page, 'Allow notifications').click();

  await expect(getText(page, 'Notifications are blocked')).toBeVisible();
  expect(await listSwitchLabels(page, { disabled: true, checked: false })).toHaveLength(7);
});

test('notifications show as off after the permission is reset', async ({ stack, openDevice }) => {
  const { member } = await createWardTeam(stack);
  const page = await openDevice(member, { path: '/settings', permissions });
  await getSwitch(page, 'Allow notifications').click();
  await expect(getSwitch(page, 'Allow notifications')).toBeChecked();

  await page.context().clearPermissions();
  await page.reload();

  await expect(getSwitch(page, 'Allow notifications')).not.toBeChecked();
});

test('the production web build has no switch for announcements', async ({ stack, openDevice }) => {
  const { member } = await createWardTeam(stack);

  const page = await openDevice(member, { path: '/settings', permissions });

  await expect(getText(page, 'Announcement notifications come in the phone app')).toBeVisible();
  expect(await listSwitchLabels(page)).toEqual(['Allow notifications', 'Meeting-time reminder']);
});
