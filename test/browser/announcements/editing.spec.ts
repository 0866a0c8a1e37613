import { expect } from '@playwright/test';
import { createWardTeam } from '../../support/wardTeam';
import { test } from '../appTest';
import { getButton, getField, getSheet, getText, openTab } from '../pageActions';
import { getHeading, listPublishedAnnouncements, publishNewAnnouncement } from './announcementFixtures';

test('an editor saves a draft, then publishes it from the Lead tab', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  const page = await openDevice(team.editor, { path: '/announcements' });
  await getButton(page, 'New announcement').click();
  await getField(page, 'Title').fill('Ward picnic');
  await getButton(page, 'Save draft').click();
  await openTab(page, 'Lead');
  expect(await listPublishedAnnouncements(team)).toEqual([]);

  await getButton(page, 'Edit: Ward picnic').click();
  await getButton(page, 'Publish').click();

  await openTab(page, 'Announcements');
  await expect(getHeading(page, 'Ward picnic')).toBeVisible();
  expect(await listPublishedAnnouncements(team)).toMatchObject([{ title: 'Ward picnic', wholeWard: true }]);
});

test('an editor changes a published announcement', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  const { id } = await publishNewAnnouncement(team);
  const page = await openDevice(team.editor, { path: '/announcements' });

  await getButton(page, 'Manage Ward chili cook-off').click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Location').fill('Cultural hall');
  await getButton(page, 'Save changes').click();

  await getHeading(page, 'Ward chili cook-off').waitFor();
  await expect(getText(page, 'Cultural hall')).toBeVisible();
  await expect
    .poll(() => listPublishedAnnouncements(team))
    .toMatchObject([{ id, location: 'Cultural hall' }]);
});

test('a duplicate starts from the original and leaves it unchanged', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  const original = await publishNewAnnouncement(team, { location: 'Cultural hall' });
  const page = await openDevice(team.editor, { path: '/announcements' });

  await getButton(page, 'Manage Ward chili cook-off').click();
  await getButton(page, 'Duplicate').click();
  await getField(page, 'Start date').fill('2090-01-20');
  await getButton(page, 'Publish').click();

  await expect(getHeading(page, 'Ward chili cook-off')).toHaveCount(2);
  expect(await listPublishedAnnouncements(team)).toMatchObject([
    { location: 'Cultural hall', startsAt: expect.stringMatching(/^2090-/) },
    { id: original.id, startsAt: original.startsAt },
  ]);
});

test('removing an open announcement closes its screen', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  await publishNewAnnouncement(team);
  const page = await openDevice(team.editor);
  await getButton(page, /Ward chili cook-off$/).click();

  await getButton(page, 'Manage Ward chili cook-off').click();
  await getButton(page, 'Remove').click();
  await getHeading(page, 'Remove this announcement?').waitFor();
  await getButton(getSheet(page), 'Remove').click();

  await expect(getText(page, 'No program published yet')).toBeVisible();
  await expect(getText(page, 'Ward chili cook-off')).toHaveCount(0);
  await expect.poll(() => listPublishedAnnouncements(team)).toEqual([]);
});

test('an announcement written offline waits, and is published on reconnect', async ({
  stack,
  openDevice,
}) => {
  const team = await createWardTeam(stack);
  const page = await openDevice(team.editor, { path: '/announcements' });
  await getText(page, 'No announcements yet').waitFor();
  await page.context().setOffline(true);

  await getButton(page, 'New announcement').click();
  await getField(page, 'Title').fill('Ward picnic');
  await getButton(page, 'Publish').click();
  await expect(getButton(page, '1 change waiting to send')).toBeVisible();
  expect(await listPublishedAnnouncements(team)).toEqual([]);

  await page.context().setOffline(false);
  await expect(getHeading(page, 'Ward picnic')).toBeVisible();
  expect(await listPublishedAnnouncements(team)).toMatchObject([{ title: 'Ward picnic' }]);
});
