import { expect, type Page } from '@playwright/test';
import { toString as renderQrCode } from 'qrcode';
import { createApiUser } from '../../support/apiUser';
import { requireSuccess } from '../../support/wardTeam';
import { getButton, getText, openTab } from '../pageActions';
import { listAxeViolations } from '../screenAudits';
import { test } from './cameraTest';
import { createSoleAdminWard, expectHeading, expectHome } from './wardActions';

const WITH_CAMERA = { permissions: ['camera'] };
const AT_WARD_CODE = { path: '/lead/ward/code' };
const LETTER_VIEWPORT = { width: 816, height: 1056 };

function getWardQr(page: Page) {
  return page.getByRole('img', { name: 'QR code for Cedar Hollow Ward' });
}

test('Acceptance check 2: Scan to follow', async ({ stack, openDevice, setCameraFrame }) => {
  const { admin } = await createSoleAdminWard(stack);
  await setCameraFrame(getWardQr(await openDevice(admin, AT_WARD_CODE)));
  const visitor = await openDevice(await createApiUser(stack), WITH_CAMERA);

  await openTab(visitor, 'Scan QR');

  await expectHeading(visitor, 'Cedar Hollow Ward');
  await expect(getText(visitor, 'Sundays at 9:00 AM, Mountain Time')).toBeVisible();
  await getButton(visitor, 'Follow').click();
  await expectHome(visitor);
});

for (const [index, qrName] of ['join link', 'ward code'].entries()) {
  test(`the scanner reads the poster’s ${qrName} QR`, async ({
    stack,
    openDevice,
    setCameraFrame,
    page: poster,
  }) => {
    const { admin } = await createSoleAdminWard(stack);
    const adminPage = await openDevice(admin, AT_WARD_CODE);
    await getButton(adminPage, 'Print the poster').click();
    await poster.setViewportSize(LETTER_VIEWPORT);
    await poster.setContent((await adminPage.locator('#print-frame').getAttribute('srcdoc'))!);
    await setCameraFrame(poster.locator('.option svg').nth(index));
    const visitor = await openDevice(await createApiUser(stack), WITH_CAMERA);

    await openTab(visitor, 'Scan QR');

    await expectHeading(visitor, 'Cedar Hollow Ward');
  });
}

test('a foreign QR gets a message, and the camera stays on', async ({
  stack,
  openDevice,
  setCameraFrame,
  page: flyer,
}) => {
  const svg = await renderQrCode('WIFI:S:Guests;;', { type: 'svg', width: 240 });
  await flyer.setContent(`<body style="margin: 64px">${svg}</body>`);
  await setCameraFrame(flyer.locator('svg'));
  const visitor = await openDevice(await createApiUser(stack), WITH_CAMERA);

  await openTab(visitor, 'Scan QR');

  await expect(getText(visitor, 'That QR code isn’t a Prelude ward code.')).toBeVisible();
  await expect(visitor.locator('video')).toBeVisible();
  expect(await listAxeViolations(visitor)).toEqual([]);
});

test('the QR of a retired code finds no ward', async ({ stack, openDevice, setCameraFrame }) => {
  const { admin, ward } = await createSoleAdminWard(stack);
  await setCameraFrame(getWardQr(await openDevice(admin, AT_WARD_CODE)));
  await requireSuccess(admin.post(`/wards/${ward.id}/code`));
  const visitor = await openDevice(await createApiUser(stack), WITH_CAMERA);

  await openTab(visitor, 'Scan QR');

  await expectHeading(visitor, 'No ward has that code');
  await expect(getButton(visitor, 'Scan another code')).toBeVisible();
});

test('a denied camera falls back to Enter Code', async ({ stack, openDevice, setCameraFrame }) => {
  const { admin } = await createSoleAdminWard(stack);
  await setCameraFrame(getWardQr(await openDevice(admin, AT_WARD_CODE)));
  const visitor = await openDevice(await createApiUser(stack), { permissions: [] });

  await openTab(visitor, 'Scan QR');

  await expect(getText(visitor, 'Location off – use code or QR')).toBeVisible();
  await expect(visitor.getByRole('tab', { selected: true })).toHaveText('Enter Code');
});
