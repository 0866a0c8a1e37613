import { expect } from '@playwright/test';
import { test } from '../appTest';
import { getButton, getText } from '../pageActions';
import { createReadingWard, swipeProgram } from './readingActions';

const DAY_MS = 86_400_000;

test('a swipe moves one week in each direction', async ({ stack, openDevice }) => {
  const { member, publishSpeaker } = await createReadingWard(stack);
  await publishSpeaker(-7, 'Past speaker');
  await publishSpeaker(0, 'Current speaker');
  const page = await openDevice(member);
  await getText(page, 'Current speaker').waitFor();

  await swipeProgram(page, 'right');
  await expect(getText(page, 'Past speaker')).toBeVisible();

  await swipeProgram(page, 'left');
  await expect(getText(page, 'Current speaker')).toBeVisible();
});

test('the arrows reach every past week, also after a relaunch on the oldest', async ({
  stack,
  openDevice,
}) => {
  // More than the snapshot and one page of history hold together.
  const pastWeekCount = 31;
  const { member, publishSpeaker } = await createReadingWard(stack);
  for (let index = 0; index <= pastWeekCount; index += 1)
    await publishSpeaker(-7 * index, `Speaker ${index}`);
  const page = await openDevice(member);

  for (let index = 1; index <= pastWeekCount; index += 1) {
    await getButton(page, 'Previous week').click();
    await expect(getText(page, `Speaker ${index}`)).toBeVisible();
  }
  await expect(getButton(page, 'Previous week')).toBeDisabled();

  await page.reload();
  await getButton(page, 'Next week').click();
  await expect(getText(page, `Speaker ${pastWeekCount - 1}`)).toBeVisible();
});

test('offline, the oldest saved week says that earlier ones need a connection', async ({
  stack,
  openDevice,
}) => {
  const { member, publishSpeaker } = await createReadingWard(stack);
  for (let index = 0; index <= 3; index += 1) await publishSpeaker(-7 * index, `Speaker ${index}`);
  const page = await openDevice(member);
  await getText(page, 'Speaker 0').waitFor();
  await page.context().setOffline(true);

  await getButton(page, 'Previous week').click();
  await getButton(page, 'Previous week').click();
  await expect(getText(page, 'Earlier programs need a connection.')).toBeVisible();

  await page.context().setOffline(false);
  await getButton(page, 'Previous week').click();
  await expect(getText(page, 'Speaker 3')).toBeVisible();
});

test('a past week offers "Go to this week"', async ({ stack, openDevice }) => {
  const { member, publishSpeaker } = await createReadingWard(stack);
  await publishSpeaker(-7, 'Past speaker');
  await publishSpeaker(0, 'Current speaker');
  const page = await openDevice(member);
  await getButton(page, 'Previous week').click();

  await getButton(page, 'Go to this week').click();

  await expect(getText(page, 'Current speaker')).toBeVisible();
  await expect(getButton(page, 'Go to this week')).toBeHidden();
});

test('today’s program replaces a later week that was shown before it was published', async ({
  stack,
  openDevice,
}) => {
  const { member, publishSpeaker } = await createReadingWard(stack);
  await publishSpeaker(14, 'Later speaker');
  const page = await openDevice(member);
  await getText(page, 'Later speaker').waitFor();

  await publishSpeaker(0, 'Current speaker');
  await page.reload();

  await expect(getText(page, 'Current speaker')).toBeVisible();
});

test('an app left open moves to the next program once the viewed one is past', async ({
  stack,
  openDevice,
}) => {
  const { member, publishSpeaker } = await createReadingWard(stack);
  await publishSpeaker(1, 'Current speaker');
  await publishSpeaker(8, 'Later speaker');
  const page = await openDevice(member);
  await getText(page, 'Current speaker').waitFor();

  await page.clock.setSystemTime(Date.now() + 3 * DAY_MS);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(getText(page, 'Later speaker')).toBeVisible();
});

test('the last viewed program follows the account to a new device', async ({ stack, openDevice }) => {
  const { member, publishSpeaker } = await createReadingWard(stack);
  await publishSpeaker(0, 'Current speaker');
  const laterProgram = await publishSpeaker(7, 'Later speaker');

  await getButton(await openDevice(member), 'Next week').click();

  await expect
    .poll(async () => (await member.get('/me')).body.follows[0].lastViewedProgramId)
    .toBe(laterProgram.id);
  await expect(getText(await openDevice(member), 'Later speaker')).toBeVisible();
});
