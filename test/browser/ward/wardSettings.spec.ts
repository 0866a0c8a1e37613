import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import type { ApiUser } from '../../support/apiUser';
import { createWardTeam, publishNewProgram, requireSuccess, WARD_SETTINGS } from '../../support/wardTeam';
import { test } from '../appTest';
import { getButton, getField, getSheet, getText, recordOpenedUrls } from '../pageActions';
import { answerDialog, createSoleAdminWard, expectHeading, fetchFollows } from './wardActions';

const AT_WARD_SETTINGS = { path: '/lead/ward' };
const COORDINATES_LABEL = 'Meetinghouse coordinates';
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** Returns the ward as the server stored it. */
async function saveSettings(page: Page, admin: ApiUser) {
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Ward settings saved')).toBeVisible();
  return (await fetchFollows(admin))[0].ward;
}

test('an admin changes the name, the meeting day and a searched time zone', async ({ stack, openDevice }) => {
  const { admin } = await createSoleAdminWard(stack, { timeZone: 'Europe/London' });
  const page = await openDevice(admin, AT_WARD_SETTINGS);

  await getField(page, 'Ward name').fill('Juniper Ward');
  await getField(page, 'Meeting day').selectOption('Friday');
  await getButton(page, /^Time zone/).click();
  await getField(page, 'Search by city, country or zone').fill('salt lake');
  await getButton(page, /^Mountain Time/).click();

  expect(await saveSettings(page, admin)).toMatchObject({
    name: 'Juniper Ward',
    meetingWeekday: 5,
    timeZone: 'America/Denver',
  });
});

test('a stale form does not relist a ward that was unlisted on another device', async ({
  stack,
  openDevice,
}) => {
  const { admin, ward } = await createSoleAdminWard(stack, { lat: 12.3456789, lng: -45.6789123 });
  const page = await openDevice(admin, AT_WARD_SETTINGS);
  await getField(page, 'Ward name').fill('Juniper Ward');

  await requireSuccess(admin.patch(`/wards/${ward.id}`, { lat: null, lng: null }));

  expect(await saveSettings(page, admin)).toMatchObject({ name: 'Juniper Ward', lat: null, lng: null });
});

test('typed coordinates are saved only once they are valid', async ({ stack, openDevice }) => {
  const { admin } = await createSoleAdminWard(stack);
  const page = await openDevice(admin, AT_WARD_SETTINGS);
  await page.getByRole('switch', { name: 'List in Nearby' }).click();
  await getField(page, COORDINATES_LABEL).fill('-111.7585, 40.4141');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Enter the latitude, then the longitude');

  await getField(page, COORDINATES_LABEL).fill('40.4141° N, 111.7585° W');

  expect(await saveSettings(page, admin)).toMatchObject({ lat: 40.4141, lng: -111.7585 });
});

test('Use my location fills in the coordinates', async ({ stack, openDevice }) => {
  const { admin } = await createSoleAdminWard(stack);
  const geolocation = { latitude: 43.8231, longitude: -111.7924 };
  const page = await openDevice(admin, { ...AT_WARD_SETTINGS, permissions: ['geolocation'], geolocation });

  await page.getByRole('switch', { name: 'List in Nearby' }).click();
  await getButton(page, 'Use my location').click();

  await expect(getField(page, COORDINATES_LABEL)).toHaveValue('43.82310, -111.79240');
});

test('Test link opens the typed pattern with a hymn number', async ({ stack, openDevice }) => {
  const { admin } = await createSoleAdminWard(stack);
  const page = await openDevice(admin, AT_WARD_SETTINGS);
  const getOpenedUrls = await recordOpenedUrls(page);

  await getField(page, 'Hymn link pattern').fill('https://music.example/{n}');
  await getButton(page, 'Test link').click();

  await expect.poll(getOpenedUrls).toEqual(['https://music.example/2']);
});

test('Test link shows an error for a pattern without {n}, until it is corrected', async ({
  stack,
  openDevice,
}) => {
  const { admin } = await createSoleAdminWard(stack);
  const page = await openDevice(admin, AT_WARD_SETTINGS);
  await getField(page, 'Hymn link pattern').fill('https://music.example/');
  await getButton(page, 'Test link').click();
  await expect(page.getByRole('alert')).toHaveText('Put {n} where the hymn number goes.');

  await getField(page, 'Hymn link pattern').fill('https://music.example/{n}');

  await expect(page.getByRole('alert')).toBeHidden();
});

for (const [answer, expectedTime] of Object.entries({ Move: '10:30', 'Don’t move': '09:00' })) {
  test(`after a new meeting time, "${answer}" leaves a coming program at ${expectedTime}`, async ({
    stack,
    openDevice,
  }) => {
    const team = await createWardTeam(stack);
    await publishNewProgram(team, { date: new Date(Date.now() + WEEK_MS).toISOString().slice(0, 10) });
    const page = await openDevice(team.admin, { path: '/lead' });
    await getButton(page, 'Ward Settings').click();

    await getField(page, 'Meeting time').fill('10:30');
    await getButton(page, 'Save').click();
    await expectHeading(page, 'Move 1 coming program?');
    await answerDialog(page, answer);

    await expect(getText(page, 'Ward settings saved')).toBeVisible();
    const { body: programs } = await team.member.get(`/wards/${team.ward.id}/programs`);
    expect(programs).toMatchObject([{ time: expectedTime }]);
  });
}

test('regenerating shows the ward’s new code', async ({ stack, openDevice }) => {
  const { admin, ward } = await createSoleAdminWard(stack);
  const page = await openDevice(admin, AT_WARD_SETTINGS);
  await getButton(page, /^Ward code and QR/).click();

  await getButton(page, 'Regenerate code and QR').click();
  await answerDialog(page, 'Make a new code');

  await expect(getText(page, ward.code)).toBeHidden();
  const [follow] = await fetchFollows(admin);
  await expect(getText(page, follow.ward.code)).toBeVisible();
});

test('the ward’s data downloads as one JSON file', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  await publishNewProgram(team, { date: '2020-01-05' });
  const page = await openDevice(team.admin, AT_WARD_SETTINGS);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Download the ward’s data/).click(),
  ]);

  expect(download.suggestedFilename()).toMatch(/^cedar-hollow-ward-[\d-]{10}\.json$/);
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    ward: { name: 'Cedar Hollow Ward' },
    publishedPrograms: [{ date: '2020-01-05' }],
  });
});

test('deleting a ward closes its edited form instead of showing the next ward’s', async ({
  stack,
  openDevice,
}) => {
  const { admin, ward } = await createSoleAdminWard(stack);
  await requireSuccess(admin.post('/wards', { ...WARD_SETTINGS, name: 'Juniper Ward' }));
  const page = await openDevice(admin, { path: '/lead' });
  await getButton(page, 'Ward Settings').click();
  await getField(page, 'Ward name').fill('Unsaved name');

  await getButton(page, 'Delete ward').click();
  await expect(getButton(page, 'Delete the ward')).toBeDisabled();
  await getField(page, `Type ${ward.name} to confirm`).fill(ward.name);
  await answerDialog(page, 'Delete the ward');

  await expect(page).toHaveURL('/lead');
  await expect(getSheet(page)).toBeHidden();
  expect(await fetchFollows(admin)).toMatchObject([{ ward: { name: 'Juniper Ward' } }]);
});

test('leaving with unsaved changes asks first, from either Back button', async ({ stack, openDevice }) => {
  const { admin } = await createSoleAdminWard(stack);
  const page = await openDevice(admin, { path: '/lead' });
  await getButton(page, 'Ward Settings').click();
  await getField(page, 'Ward name').fill('Unsaved name');

  await page.goBack();
  await answerDialog(page, 'Keep editing');
  await expect(getField(page, 'Ward name')).toHaveValue('Unsaved name');
  await expect(page).toHaveURL('/lead/ward');

  await getButton(page, 'Back').click();
  await answerDialog(page, 'Leave');
  await expect(page).toHaveURL('/lead');
});
