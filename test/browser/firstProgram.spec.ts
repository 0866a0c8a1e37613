import { expect } from '@playwright/test';
import { createApiUser, generateEmail } from '../support/apiUser';
import { createWardTeam } from '../support/wardTeam';
import { test } from './appTest';
import { getButton, getField, getSheet, getText, openTab, signInByMail } from './pageActions';

test('a leader publishes a first program, and a member reads it after a server restart', async ({
  stack,
  openDevice,
}) => {
  const leader = await openDevice();
  await signInByMail(leader, stack.smtp, generateEmail(), 'Daniel Reyes');
  await getButton(leader, /^Create a ward/).click();
  await getField(leader, 'Ward name').fill('Juniper Ward');
  await getButton(leader, 'Create the ward').click();
  await getButton(leader, 'Share the ward code').click();
  const wardCode = await getText(leader, /^[A-Z2-9]{6}$/).innerText();
  await getButton(leader, 'Back').click();

  await getButton(leader, 'Prepare the program').click();
  await getButton(leader, 'New Program').click();
  await getButton(leader, 'Blank program').click();
  await getField(leader, 'Search, or type any name').fill('Bishop Reyes');
  await leader.keyboard.press('Enter');
  await getButton(leader, 'Close').click();
  await getButton(leader, 'Add item').click();
  await getButton(leader, 'Opening hymn').click();
  await getField(leader, 'Number or title').fill('2');
  await leader.keyboard.press('Enter');
  await getButton(leader, 'Save draft').click();
  await expect(getText(leader, 'Draft saved')).toBeVisible();

  const member = await openDevice();
  await signInByMail(member, stack.smtp, generateEmail(), 'Declan O’Harrow');
  await getField(member, 'Ward code').fill(wardCode);
  await getButton(member, 'Follow').click();
  await expect(getText(member, 'No program published yet')).toBeVisible();

  await getButton(leader, 'Publish').click();
  await getButton(getSheet(leader), 'Publish').click();
  await expect(getText(leader, 'Program published')).toBeVisible();
  await stack.server.stop();
  await stack.server.start();

  await member.reload();
  await expect(getText(member, 'The Spirit of God')).toBeVisible();
  await expect(getText(member, 'Bishop Reyes')).toBeVisible();
});

test('Acceptance check 1: First ward by code', async ({ stack, openDevice }) => {
  const { ward } = await createWardTeam(stack);
  const page = await openDevice(await createApiUser(stack));

  await getField(page, 'Ward code').fill(ward.code.toLowerCase());
  await getButton(page, 'Follow').click();

  await expect(getButton(page, 'Cedar Hollow Ward. Switch ward')).toBeVisible();
  await expect(getText(page, 'No program published yet')).toBeVisible();
});

test('Acceptance check 5: Publish without items', async ({ stack, openDevice }) => {
  const { ward, editor, member } = await createWardTeam(stack);
  const page = await openDevice(editor);
  await openTab(page, 'Lead');
  await getButton(page, 'New Program').click();
  await getButton(page, 'Blank program').click();
  await getField(page, 'Search, or type any name').press('Escape');

  await getButton(page, 'Publish').click();

  await expect(getText(page, 'Add at least one item before publishing.')).toBeVisible();
  expect((await member.get(`/wards/${ward.id}/programs`)).body).toEqual([]);
});
