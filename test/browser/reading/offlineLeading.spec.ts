import { expect, type Page } from '@playwright/test';
import { createSampleWardTeam, requireSuccess } from '../../support/wardTeam';
import { test } from '../appTest';
import { getButton, getField, getSheet, getText } from '../pageActions';
import { createReadingWard, disconnectEditor, findNoonTimeZone } from './readingActions';

/** Starts and ends on Home. */
async function publishPresidingName(page: Page, name: string): Promise<void> {
  await getButton(page, 'Edit').click();
  await getButton(page, /^Presiding/).click();
  await getField(page, 'Search, or type any name').fill(name);
  await page.keyboard.press('Enter');
  // The picker moves on to the next open slot.
  await getButton(getSheet(page), 'Close').click();
  await getButton(page, 'Publish').click();
  await getButton(getSheet(page), 'Publish').click();
  await getButton(page, /^1 change waiting to send/).waitFor();
}

test('a Publish made offline waits through a relaunch, and is sent on reconnect', async ({
  stack,
  openDevice,
}) => {
  const { editor, member, ward, publishSpeaker } = await createReadingWard(stack);
  await publishSpeaker(0, 'Sione Fakalelu');
  const page = await disconnectEditor(await openDevice(editor));
  await publishPresidingName(page, 'Bishop Reyes');

  await page.reload();
  await getButton(page, /^1 change waiting to send/).click();
  await expect(getText(page, /^Save, then Publish/)).toBeVisible();
  await expect(getText(page, 'Waiting to send')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getText(page, 'Everything is sent')).toBeVisible();
  expect((await member.get(`/wards/${ward.id}/programs`)).body).toMatchObject([
    { presiding: 'Bishop Reyes' },
  ]);
});

test('Home prints the content of a Publish that is waiting to send', async ({ stack, openDevice }) => {
  const { editor, publishSpeaker } = await createReadingWard(stack);
  await publishSpeaker(0, 'Sione Fakalelu');
  const page = await disconnectEditor(await openDevice(editor));
  await publishPresidingName(page, 'Bishop Reyes');

  await getButton(page, 'Print or share').click();

  await expect(page.getByTitle('Print preview').contentFrame().locator('body')).toContainText('Bishop Reyes');
});

test('an offline edit that loses to a later one shows "Updated by another editor"', async ({
  stack,
  openDevice,
}) => {
  const { editor, publishSpeaker, replaceSpeaker } = await createReadingWard(stack);
  const program = await publishSpeaker(0, 'Sione Fakalelu');
  const page = await disconnectEditor(await openDevice(editor));
  // Saves an hour in the past, so that request latency cannot decide which save is the later one.
  await page.clock.setSystemTime(Date.now() - 3_600_000);
  await publishPresidingName(page, 'Bishop Reyes');
  await page.clock.setSystemTime(Date.now());
  await replaceSpeaker(program, 'Chidi Okonta');

  await page.context().setOffline(false);

  await expect(getText(page, 'Updated by another editor')).toBeVisible();
  await expect(getText(page, 'Your version was not published')).toBeVisible();
  await expect(getText(page, 'Chidi Okonta')).toBeVisible();
  await expect(getText(page, 'Bishop Reyes')).toBeHidden();
});

test('an offline edit of a deleted program shows why it was refused, and can be saved as new', async ({
  stack,
  openDevice,
}) => {
  const { admin, editor, ward, publishSpeaker } = await createReadingWard(stack);
  const program = await publishSpeaker(0, 'Sione Fakalelu');
  const page = await disconnectEditor(await openDevice(editor));
  await publishPresidingName(page, 'Bishop Reyes');
  await requireSuccess(admin.delete(`/programs/${program.id}`));
  await page.context().setOffline(false);

  await getButton(page, /^1 change couldn’t be sent/).click();
  await expect(getText(page, 'This program was deleted.')).toBeVisible();
  await getButton(page, 'Save as new').click();

  await expect(getText(page, 'Everything is sent')).toBeVisible();
  const { body: programs } = await admin.get(`/wards/${ward.id}/programs?view=working`);
  expect(programs).toMatchObject([{ presiding: 'Bishop Reyes', status: 'draft' }]);
});

test('the Conducting view opens offline, with its private notes', async ({ stack, openDevice }) => {
  const { editor } = await createSampleWardTeam(stack, { timeZone: findNoonTimeZone() });
  const page = await disconnectEditor(await openDevice(editor));

  await getButton(page, 'Conduct').click();

  await expect(getText(page, 'Sustain Ravi Haverleigh as ward clerk')).toBeVisible();
});

test('the ward list can be edited offline', async ({ stack, openDevice }) => {
  const { editor, ward } = await createSampleWardTeam(stack, { timeZone: findNoonTimeZone() });
  const [person] = (await editor.get(`/wards/${ward.id}/people`)).body;
  const page = await disconnectEditor(await openDevice(editor));

  await page.goto(`/lead/person/${person.id}`);
  await getField(page, 'Name').fill('Aaron Abbott');
  await getButton(page, 'Save').click();
  await getText(page, 'Saved on this device.').waitFor();
  await page.goto('/lead/people');

  await expect(getText(page, 'Aaron Abbott')).toBeVisible();
  await expect(getText(page, 'Waiting to send')).toBeVisible();
});
