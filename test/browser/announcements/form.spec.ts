import { expect, type Page } from '@playwright/test';
import { createWardTeam } from '../../support/wardTeam';
import { test as appTest } from '../appTest';
import { getButton, getField, getText } from '../pageActions';
import { listPublishedAnnouncements } from './announcementFixtures';

/** `form` is the page of an editor who has typed the title of a new announcement. */
const test = appTest.extend<{ form: Page }>({
  async form({ stack, openDevice }, use) {
    const { editor } = await createWardTeam(stack);
    const page = await openDevice(editor, { path: '/announcements', viewport: { width: 320, height: 568 } });
    await getButton(page, 'New announcement').click();
    await getField(page, 'Title').fill('Ward picnic');
    await use(page);
  },
});

test('times are entered and shown in the ward’s zone, not the device’s', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack, { timeZone: 'America/Phoenix' });
  const page = await openDevice(team.editor, { path: '/announcements', timezoneId: 'Asia/Tokyo' });
  await getButton(page, 'New announcement').click();
  await getField(page, 'Title').fill('Ward picnic');

  await getField(page, 'Start date').fill('2090-01-20');
  await getField(page, 'Start time').fill('18:00');
  await getButton(page, 'Publish').click();

  await expect(getText(page, 'Fri, Jan 20, 2090 · 6:00 PM')).toBeVisible();
  expect(await listPublishedAnnouncements(team)).toMatchObject([{ startsAt: '2090-01-21T01:00:00.000Z' }]);
});

test('the end follows a start date that is typed digit by digit', async ({ form }) => {
  await getButton(form, 'Add an end time').click();

  await getField(form, 'Start date').pressSequentially('01202090');

  await expect(getText(form, 'Fri, Jan 20, 2090')).toHaveCount(2);
  await expect(getField(form, 'Start time')).toHaveValue('19:00');
  await expect(getField(form, 'End time')).toHaveValue('20:00');
});

test('a half-typed year leaves the date as it was', async ({ form }) => {
  await getField(form, 'Start date').fill('2090-01-20');

  await getField(form, 'Start date').fill('0002-01-20');
  await getField(form, 'Start date').blur();

  await expect(getField(form, 'Start date')).toHaveValue('2090-01-20');
});

test('a date in the past gets a warning', async ({ form }) => {
  await getField(form, 'Start date').fill('2020-01-20');

  await expect(getText(form, 'This date has passed')).toBeVisible();
});

test('an end before the start scrolls to its message', async ({ form }) => {
  await getButton(form, 'Add an end time').click();
  await getField(form, 'End time').fill('18:00');
  await getField(form, 'Title').click();
  await expect(getField(form, 'End time')).not.toBeInViewport();

  await getButton(form, 'Publish').click();

  await expect(getText(form, 'The end can’t be before the start.')).toBeInViewport({ ratio: 1 });
});

test('a missing audience scrolls to its message', async ({ form }) => {
  const wholeWardChip = form.getByRole('checkbox', { name: 'Whole ward' });
  await wholeWardChip.click();
  await getField(form, 'Title').click();
  await expect(wholeWardChip).not.toBeInViewport();

  await getButton(form, 'Publish').click();

  await expect(getText(form, 'Choose the whole ward or at least one group.')).toBeInViewport({ ratio: 1 });
});

test('choosing the whole ward clears the audience error', async ({ form }) => {
  await form.getByRole('checkbox', { name: 'Whole ward' }).click();
  await getButton(form, 'Publish').click();
  await form.getByRole('alert').waitFor();

  await form.getByRole('checkbox', { name: 'Whole ward' }).click();

  await expect(form.getByRole('alert')).toHaveCount(0);
});

test('typing is kept after leaving the form and relaunching', async ({ form }) => {
  await getField(form, 'Details').fill('Bring a salad.');
  await form.getByRole('checkbox', { name: 'Young Men' }).click();

  await getButton(form, 'Back').click();
  await form.goto('/lead/announcement');

  await expect(getField(form, 'Title')).toHaveValue('Ward picnic');
  await expect(getField(form, 'Details')).toHaveValue('Bring a salad.');
  await expect(form.getByRole('checkbox', { name: 'Young Men' })).toBeChecked();
});

test('kept typing can be discarded', async ({ form }) => {
  await getField(form, 'Details').fill('Bring a salad.');
  await getButton(form, 'Add an end time').click();
  await form.reload();

  await getButton(form, 'Discard it').click();

  await expect(getField(form, 'Title')).toHaveValue('');
  await expect(getField(form, 'Details')).toHaveValue('');
  await expect(getField(form, 'End time')).toHaveCount(0);
});
