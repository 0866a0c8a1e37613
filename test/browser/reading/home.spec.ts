import { expect } from '@playwright/test';
import { publishNewProgram, requireSuccess } from '../../support/wardTeam';
import { test } from '../appTest';
import { getButton, getSheet, getText, recordOpenedUrls } from '../pageActions';
import { createReadingWard, OFFLINE_BANNER } from './readingActions';

const HYMN_ITEM = { type: 'openingHymn', hymnNumber: 5, hymnTitle: 'High on the Mountain Top' };

test('Acceptance check 9: Hymn link', async ({ stack, openDevice }) => {
  const team = await createReadingWard(stack, { hymnUrlPattern: 'https://music.example/{n}' });
  await publishNewProgram(team, { date: team.today, items: [HYMN_ITEM] });
  const page = await openDevice(team.member);
  const listOpenedUrls = await recordOpenedUrls(page);

  await getButton(page, /High on the Mountain Top/).tap();

  await expect.poll(listOpenedUrls).toEqual(['https://music.example/5']);
});

test('a mouse swipe that begins on a hymn does not open it', async ({ stack, openDevice }) => {
  const team = await createReadingWard(stack, { hymnUrlPattern: 'https://music.example/{n}' });
  await publishNewProgram(team, { date: team.today, items: [HYMN_ITEM] });
  const page = await openDevice(team.member);
  const listOpenedUrls = await recordOpenedUrls(page);
  const { x, y } = (await getText(page, HYMN_ITEM.hymnTitle).boundingBox())!;

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 120, y, { steps: 6 });
  await page.mouse.up();

  expect(await listOpenedUrls()).toEqual([]);
});

test('a hymn is plain text in a ward without a link pattern', async ({ stack, openDevice }) => {
  const team = await createReadingWard(stack, { hymnUrlPattern: null });
  await publishNewProgram(team, { date: team.today, items: [HYMN_ITEM] });

  const page = await openDevice(team.member);

  await expect(getText(page, 'High on the Mountain Top')).toBeVisible();
  await expect(getButton(page, /High on the Mountain Top/)).toBeHidden();
});

test('a stream link is a Join button', async ({ stack, openDevice }) => {
  const { member, publishSpeaker } = await createReadingWard(stack);
  await publishSpeaker(0, 'Sione Fakalelu', { streamUrl: 'https://stream.example/ward' });
  const page = await openDevice(member);
  const listOpenedUrls = await recordOpenedUrls(page);

  await getButton(page, 'Join online').click();

  await expect.poll(listOpenedUrls).toEqual(['https://stream.example/ward']);
});

test('the ward switcher changes the program, and the choice survives a relaunch', async ({
  stack,
  openDevice,
}) => {
  const { member } = await createReadingWard(stack);
  const otherTeam = await createReadingWard(stack, { name: 'Maple Ridge Ward' });
  await otherTeam.publishSpeaker(0, 'Chidi Okonta');
  await requireSuccess(member.post('/follows', { code: otherTeam.ward.code }));
  const page = await openDevice(member);

  await getButton(page, 'Cedar Hollow Ward. Switch ward').click();
  await getButton(getSheet(page), /^Maple Ridge Ward/).click();
  await expect(getText(page, 'Chidi Okonta')).toBeVisible();

  await page.reload();
  await expect(getText(page, 'Chidi Okonta')).toBeVisible();
});

test('the text size control enlarges the program, and the choice survives a relaunch', async ({
  stack,
  openDevice,
}) => {
  const { member, publishSpeaker } = await createReadingWard(stack);
  await publishSpeaker(0, 'Sione Fakalelu');
  const page = await openDevice(member);
  const getFontSize = () =>
    getText(page, 'Sione Fakalelu').evaluate((element) => parseFloat(getComputedStyle(element).fontSize));
  const initialFontSize = await getFontSize();

  await getButton(page, 'Text size').click();
  for (let stepCount = 0; stepCount < 3; stepCount += 1) await getButton(page, 'Larger text').click();
  await getText(page, '150%').waitFor();
  await page.reload();

  expect((await getFontSize()) / initialFontSize).toBeCloseTo(1.5, 1);
});

test('reconnecting refreshes the program and removes the offline banner', async ({ stack, openDevice }) => {
  const { member, publishSpeaker, replaceSpeaker } = await createReadingWard(stack);
  const program = await publishSpeaker(0, 'Sione Fakalelu');
  const page = await openDevice(member);
  await getText(page, 'Sione Fakalelu').waitFor();
  await page.context().setOffline(true);
  await getText(page, OFFLINE_BANNER).waitFor();
  await replaceSpeaker(program, 'Chidi Okonta');

  await page.context().setOffline(false);

  await expect(getText(page, 'Chidi Okonta')).toBeVisible();
  await expect(getText(page, OFFLINE_BANNER)).toBeHidden();
});

test('returning to the foreground refreshes the program', async ({ stack, openDevice }) => {
  const { member, publishSpeaker, replaceSpeaker } = await createReadingWard(stack);
  const program = await publishSpeaker(0, 'Sione Fakalelu');
  const page = await openDevice(member);
  await getText(page, 'Sione Fakalelu').waitFor();
  await replaceSpeaker(program, 'Chidi Okonta');

  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(getText(page, 'Chidi Okonta')).toBeVisible();
});

test('on meeting day, a changed speaker appears within a minute without a touch', async ({
  stack,
  openDevice,
}) => {
  const { member, publishSpeaker, replaceSpeaker } = await createReadingWard(stack);
  const page = await openDevice(member, { path: '/health' });
  const program = await publishSpeaker(0, 'Sione Fakalelu');
  // The clock must be installed before the app starts its timers.
  await page.clock.install();
  await page.goto('/');
  await getText(page, 'Sione Fakalelu').waitFor();
  await replaceSpeaker(program, 'Chidi Okonta');

  await page.clock.runFor(60_000);

  await expect(getText(page, 'Chidi Okonta')).toBeVisible();
});
