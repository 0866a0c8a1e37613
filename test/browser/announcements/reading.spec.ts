import { expect } from '@playwright/test';
import { createWardTeam } from '../../support/wardTeam';
import { test } from '../appTest';
import { getButton, getText, openTab, recordOpenedUrls } from '../pageActions';
import { getHeading, getTimestampFromNow, publishNewAnnouncement } from './announcementFixtures';

test('Acceptance check 12: Tappable phone', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  await publishNewAnnouncement(team, { phone: '+1 555 010 0199' });
  const page = await openDevice(team.member, { path: '/announcements' });
  const getOpenedUrls = await recordOpenedUrls(page);

  await getText(page, '+1 555 010 0199').tap();

  await expect.poll(getOpenedUrls).toEqual(['tel:+15550100199']);
});

test('an invalid phone number is plain text', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  await publishNewAnnouncement(team, { phone: '555-0101 or 555-0102' });

  const page = await openDevice(team.member, { path: '/announcements' });

  await expect(getText(page, '555-0101 or 555-0102')).toBeVisible();
  await expect(getButton(page, /^Call/)).toHaveCount(0);
});

test('the newest event comes first, and past events are under "Earlier"', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  await publishNewAnnouncement(team, { title: 'Soon', startsAt: getTimestampFromNow(2) });
  await publishNewAnnouncement(team, { title: 'Past', startsAt: getTimestampFromNow(-2) });
  await publishNewAnnouncement(team, { title: 'Later', startsAt: getTimestampFromNow(9) });

  const page = await openDevice(team.member, { path: '/announcements' });

  await expect(page.getByRole('heading')).toHaveText(['Announcements', 'Later', 'Soon', 'Earlier', 'Past']);
});

test('the filter shows the announcements of one group', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  await publishNewAnnouncement(team, { title: 'Ward picnic' });
  await publishNewAnnouncement(team, { title: 'Youth dance', wholeWard: false, groups: ['YM', 'YW'] });
  const page = await openDevice(team.member, { path: '/announcements' });

  await page.getByRole('radio', { name: 'Young Women' }).click();
  await expect(page.getByRole('heading')).toHaveText(['Announcements', 'Youth dance']);

  await page.getByRole('radio', { name: 'Whole ward' }).click();
  await expect(page.getByRole('heading')).toHaveText(['Announcements', 'Ward picnic']);

  await page.getByRole('radio', { name: 'Relief Society' }).click();
  await expect(getText(page, 'Nothing for this group')).toBeVisible();
});

test('only announcements published since the list was last read are marked new', async ({
  stack,
  openDevice,
}) => {
  const team = await createWardTeam(stack);
  await publishNewAnnouncement(team, { title: 'Ward picnic' });
  await publishNewAnnouncement(team, { title: 'Youth dance' });
  const page = await openDevice(team.member);
  await openTab(page, 'Announcements, 2 new');
  await expect(getText(page, 'New')).toHaveCount(2);
  await openTab(page, 'Program');
  await expect(page.getByRole('tab', { name: 'Announcements', exact: true })).toBeVisible();

  await publishNewAnnouncement(team, { title: 'Temple night' });
  await page.reload();

  await openTab(page, 'Announcements, 1 new');
  await expect(getText(page, 'New')).toHaveCount(1);
});

test('an announcement that was opened from Home is no longer new', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  await publishNewAnnouncement(team);
  const page = await openDevice(team.member);

  await getButton(page, /Ward chili cook-off$/).click();
  await getHeading(page, 'Ward chili cook-off').waitFor();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('tab', { name: 'Announcements', exact: true })).toBeVisible();
});

test('announcements can be read offline', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  await publishNewAnnouncement(team);
  const page = await openDevice(team.member, { path: '/announcements' });
  await getHeading(page, 'Ward chili cook-off').waitFor();
  await page.evaluate(() => navigator.serviceWorker.ready);

  await page.context().setOffline(true);
  await page.reload();

  await expect(getText(page, 'Offline – showing saved copy')).toBeVisible();
  await expect(getHeading(page, 'Ward chili cook-off')).toBeVisible();
});
