import { expect } from '@playwright/test';
import { createApiUser, generateEmail } from '../../support/apiUser';
import { requireSuccess } from '../../support/wardTeam';
import { test } from '../appTest';
import { getButton, getField, getText, openTab, signInByMail } from '../pageActions';
import { createSoleAdminWard, expectHeading, expectHome } from './wardActions';

test('Acceptance check 3: Location denied', async ({ stack, openDevice }) => {
  const page = await openDevice(await createApiUser(stack), { permissions: [] });

  await openTab(page, 'Nearby');

  await expect(getText(page, 'Location off – use code or QR')).toBeVisible();
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Enter Code');
});

test('Nearby sorts by distance, and tells wards in one building apart by meeting time', async ({
  stack,
  openDevice,
}) => {
  const building = { lat: -21.14, lng: -175.2 };
  await createSoleAdminWard(stack, { ...building, lat: -21.23, name: 'Aspen Ward' });
  await createSoleAdminWard(stack, { ...building, name: 'Birch Ward', meetingTime: '12:00' });
  await createSoleAdminWard(stack, { ...building, name: 'Willow Ward', meetingTime: '10:30' });
  const page = await openDevice(await createApiUser(stack), {
    permissions: ['geolocation'],
    geolocation: { latitude: building.lat, longitude: building.lng },
  });

  await openTab(page, 'Nearby');

  await expect(getButton(page, /away$/)).toHaveText([
    /Willow Ward.*10:30 AM/,
    /Birch Ward.*12:00 PM/,
    /Aspen Ward.*10\.0 km/,
  ]);
  await getButton(page, /^Birch Ward/).click();
  await getButton(page, 'Follow').click();
  await expectHome(page, 'Birch Ward');
});

test('Nearby says when no ward is in range', async ({ stack, openDevice }) => {
  const page = await openDevice(await createApiUser(stack), {
    permissions: ['geolocation'],
    geolocation: { latitude: -75, longitude: 0 },
  });

  await openTab(page, 'Nearby');

  await expectHeading(page, 'No wards within 25 km');
});

test('a join link survives a reload and a first sign-in', async ({ stack, openDevice }) => {
  const { ward } = await createSoleAdminWard(stack);
  const page = await openDevice(undefined, { path: `/join/${ward.code}` });
  await expect(getText(page, 'Sign in, and your ward comes next.')).toBeVisible();
  await expect(page.getByText(ward.name)).toHaveCount(0);

  await page.reload();
  await signInByMail(page, stack.smtp, generateEmail(), 'Vera Visitor');

  await expectHeading(page, ward.name);
  await getButton(page, 'Follow').click();
  await expectHome(page);
});

test('a join link adds a ward for someone who already follows another', async ({ stack, openDevice }) => {
  const { admin } = await createSoleAdminWard(stack);
  const { ward } = await createSoleAdminWard(stack, { name: 'Juniper Ward' });
  const page = await openDevice(admin, { path: `/join/${ward.code}` });

  await getButton(page, 'Follow').click();

  await expectHome(page, 'Juniper Ward');
  await expect(page).toHaveURL('/');
});

test('a join link with a retired code leads on to Find Ward', async ({ stack, openDevice }) => {
  const { admin, ward } = await createSoleAdminWard(stack);
  await requireSuccess(admin.post(`/wards/${ward.id}/code`));
  const page = await openDevice(await createApiUser(stack), { path: `/join/${ward.code}` });
  await expectHeading(page, 'No ward has that code');

  await getButton(page, 'Find another ward').click();

  await expect(getField(page, 'Ward code')).toBeVisible();
});
