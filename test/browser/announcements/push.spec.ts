import { expect, type Page } from '@playwright/test';
import { createWardTeam, requireSuccess } from '../../support/wardTeam';
import { getButton, getField, getText, openTab } from '../pageActions';
import { getHeading, getSwitch, publishNewAnnouncement } from './announcementFixtures';
import { test } from './devEntryTest';

const SETTINGS_OPTIONS = { path: '/settings', permissions: ['notifications'] };

/** Turns on the master switch and then `groupLabels`, and waits until the server has each change. */
async function enablePush(page: Page, groupLabels: string[] = []): Promise<void> {
  for (const label of ['Allow notifications', ...groupLabels]) {
    const registration = page.waitForResponse(/\/devices\//);
    await getSwitch(page, label).click();
    expect((await registration).ok()).toBe(true);
  }
}

/** The returned array grows by the announcement title of each push that the device's gateway receives. */
function recordPushTitles(page: Page): string[] {
  const titles: string[] = [];
  page.on('response', async (response) => {
    if (!response.url().includes('/dev/pushes/')) return;
    // The body is unavailable if the page closes during a poll.
    const messages: { body: string }[] = await response.json().catch(() => []);
    titles.push(...messages.map(({ body }) => body));
  });
  return titles;
}

test('Acceptance check 6: Auxiliary draft approval', async ({ devServer, openDevice }) => {
  const team = await createWardTeam(devServer);
  const baseURL = devServer.url;
  const youngWomenDevice = await openDevice(team.member, { ...SETTINGS_OPTIONS, baseURL });
  const reliefSocietyDevice = await openDevice(team.admin, { ...SETTINGS_OPTIONS, baseURL });
  await enablePush(youngWomenDevice, ['Young Women']);
  await enablePush(reliefSocietyDevice, ['Relief Society']);
  const youngWomenPushes = recordPushTitles(youngWomenDevice);
  const reliefSocietyPushes = recordPushTitles(reliefSocietyDevice);

  const auxiliary = await openDevice(team.auxiliary, { baseURL, path: '/lead' });
  await getButton(auxiliary, 'Write an announcement').click();
  await getField(auxiliary, 'Title').fill('Blanket drive');
  await getButton(auxiliary, 'Submit').click();
  await expect(getText(auxiliary, 'In review')).toBeVisible();

  const editor = await openDevice(team.editor, { baseURL });
  await openTab(editor, 'Lead, 1 to review');
  await getButton(editor, /^Drafts Review, 1 /).click();
  await getButton(editor, 'Review Blanket drive').click();
  await getButton(editor, 'Publish').click();
  await expect(youngWomenDevice.getByRole('status').getByText('Blanket drive')).toBeVisible();

  // Pushes arrive in order, so a device that has this one has had all of the earlier ones.
  await publishNewAnnouncement(team, { title: 'Ward picnic' });
  await expect.poll(() => youngWomenPushes).toEqual(['Blanket drive', 'Ward picnic']);
  await expect.poll(() => reliefSocietyPushes).toEqual(['Ward picnic']);
});

test('Acceptance check 7: Group-muted member', async ({ devServer, openDevice }) => {
  const team = await createWardTeam(devServer);
  const options = { ...SETTINGS_OPTIONS, baseURL: devServer.url };
  const mutedDevice = await openDevice(team.member, options);
  const eldersQuorumDevice = await openDevice(team.admin, options);
  await enablePush(mutedDevice);
  await enablePush(eldersQuorumDevice, ['Elders Quorum']);
  const mutedPushes = recordPushTitles(mutedDevice);
  const eldersQuorumPushes = recordPushTitles(eldersQuorumDevice);

  await publishNewAnnouncement(team, { title: 'Moving day', wholeWard: false, groups: ['EQ'] });
  await expect.poll(() => eldersQuorumPushes).toEqual(['Moving day']);

  await publishNewAnnouncement(team, { title: 'Ward picnic' });
  await expect.poll(() => mutedPushes).toEqual(['Ward picnic']);
  await openTab(mutedDevice, 'Announcements');
  await expect(getHeading(mutedDevice, 'Moving day')).toBeVisible();
});

test('opening a push shows the announcement in its own ward', async ({ devServer, openDevice }) => {
  const team = await createWardTeam(devServer);
  const { ward: otherWard } = await createWardTeam(devServer, { name: 'Juniper Ward' });
  await requireSuccess(team.member.post('/follows', { code: otherWard.code }));
  const page = await openDevice(team.member, { ...SETTINGS_OPTIONS, baseURL: devServer.url });
  await enablePush(page);
  await openTab(page, 'Program');
  await getButton(page, 'Cedar Hollow Ward. Switch ward').click();
  await getButton(page, /^Juniper Ward/).click();
  await getButton(page, 'Juniper Ward. Switch ward').waitFor();

  await publishNewAnnouncement(team);
  await getButton(page, 'Open').click();

  await expect(getHeading(page, 'Announcement')).toBeVisible();
  await expect(getHeading(page, 'Ward chili cook-off')).toBeVisible();
});
