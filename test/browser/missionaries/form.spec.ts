import { expect, type Page } from '@playwright/test';
import { createWardTeam } from '../../support/wardTeam';
import { test as appTest } from '../appTest';
import { getButton, getField, getText } from '../pageActions';

/** `form` is the page of an editor who has filled in the required fields of a new missionary. */
const test = appTest.extend<{ form: Page }>({
  async form({ stack, openDevice }, use) {
    const { editor } = await createWardTeam(stack);
    const page = await openDevice(editor, {
      path: '/lead/missionary',
      viewport: { width: 320, height: 568 },
    });
    await getField(page, 'Name').fill('Sione ʻAlamoti Fakalelu');
    await getField(page, 'Mission or area').fill('Peru Lima North Mission');
    await use(page);
  },
});

test('"18 months" and "2 years" set the end date from a start on 31 August', async ({ form }) => {
  await getField(form, 'Start date').fill('2025-08-31');

  await getButton(form, '18 months').click();
  await expect(getText(form, 'Sun, Feb 28, 2027')).toBeVisible();

  await getButton(form, '2 years').click();
  await expect(getText(form, 'Tue, Aug 31, 2027')).toBeVisible();
});

test('an end before the start scrolls to its message', async ({ form }) => {
  await getField(form, 'Start date').fill('2026-03-10');
  await getField(form, 'End date').fill('2026-03-09');
  await getField(form, 'Writing note').fill('Loves letters.');
  await expect(getField(form, 'End date')).not.toBeInViewport();

  await getButton(form, 'Save').click();

  await expect(getText(form, 'The end date can’t be before the start date.')).toBeInViewport({ ratio: 1 });
});

test('a bad email address scrolls to its message', async ({ form }) => {
  await getField(form, 'Email').fill('sione@');
  await getField(form, 'Name').scrollIntoViewIfNeeded();
  await expect(getField(form, 'Email')).not.toBeInViewport();

  await getButton(form, 'Save').click();

  await expect(getText(form, /^Enter an email address/)).toBeInViewport({ ratio: 1 });
  await expect(getField(form, 'Email')).toBeFocused();
});

test('a date can be typed digit by digit', async ({ form }) => {
  await getField(form, 'End date').pressSequentially('08312031');

  await expect(getText(form, 'Sun, Aug 31, 2031')).toBeVisible();
});

test('a half-typed year leaves the date as it was', async ({ form }) => {
  await getField(form, 'Start date').fill('2025-08-31');
  await getField(form, 'Start date').fill('0002-08-31');

  await getButton(form, '18 months').click();

  await expect(getField(form, 'Start date')).toHaveValue('2025-08-31');
  await expect(getField(form, 'End date')).toHaveValue('2027-02-28');
});

test('typing is kept through a reload', async ({ form }) => {
  await getField(form, 'End date').fill('2031-08-31');

  await form.reload();

  await expect(getField(form, 'Name')).toHaveValue('Sione ʻAlamoti Fakalelu');
  await expect(getField(form, 'End date')).toHaveValue('2031-08-31');
});
