import { expect } from '@playwright/test';
import { createApiUser, generateEmail } from '../../support/apiUser';
import { createWardTeam, requireSuccess } from '../../support/wardTeam';
import { test } from '../appTest';
import { getButton, getField, getSheet, getText, signInByMail } from '../pageActions';
import { answerDialog, createSoleAdminWard, expectHeading, expectHome, fetchFollows } from './wardActions';

const AT_TEAM = { path: '/lead/team' };

test('a brand-new user accepts an invitation to lead a group', async ({ stack, openDevice }) => {
  const { admin } = await createSoleAdminWard(stack);
  const email = generateEmail();
  const adminPage = await openDevice(admin, AT_TEAM);
  await getButton(adminPage, 'Invite someone').click();
  await getField(adminPage, 'Email address').fill(email);
  await getField(adminPage, 'Role').selectOption('Auxiliary leader');
  await getField(adminPage, 'Group').selectOption('Young Women');
  await answerDialog(adminPage, 'Send invitation');
  await expect(getButton(adminPage, `Resend: ${email}`)).toBeVisible();
  expect(stack.smtp.findLatestMessage(email)?.text).toContain(stack.url);

  const invitee = await openDevice();
  await signInByMail(invitee, stack.smtp, email, 'Linnea Hollowell');
  await getButton(invitee, 'Accept').click();

  await expectHome(invitee);
  await adminPage.reload();
  await expect(getButton(adminPage, /^Young Women leader, Linnea Hollowell/)).toBeVisible();
  await expect(getButton(adminPage, `Resend: ${email}`)).toBeHidden();
});

test('Resend mails the invitation again', async ({ stack, openDevice }) => {
  const { admin, ward } = await createSoleAdminWard(stack);
  const email = generateEmail();
  await requireSuccess(admin.post(`/wards/${ward.id}/invites`, { email, role: 'editor' }));
  const firstMessage = stack.smtp.findLatestMessage(email);
  const page = await openDevice(admin, AT_TEAM);

  await getButton(page, `Resend: ${email}`).click();

  await expect(getText(page, 'Invitation sent again')).toBeVisible();
  expect(stack.smtp.findLatestMessage(email)).not.toBe(firstMessage);
});

test('a revoked invitation cannot be accepted', async ({ stack, openDevice }) => {
  const { admin, ward } = await createSoleAdminWard(stack);
  const invitee = await createApiUser(stack);
  const invite = await requireSuccess(
    admin.post(`/wards/${ward.id}/invites`, { email: invitee.email, role: 'editor' }),
  );
  const page = await openDevice(admin, AT_TEAM);

  await getButton(page, `Revoke: ${invitee.email}`).click();
  await answerDialog(page, 'Revoke');

  await expect(getText(page, invitee.email)).toBeHidden();
  expect((await invitee.post(`/invites/${invite.id}/accept`)).status).toBe(409);
});

test('an admin finds a follower and promotes them', async ({ stack, openDevice }) => {
  const { admin, member } = await createWardTeam(stack);
  const page = await openDevice(admin, AT_TEAM);
  await getField(page, 'Search by name or email').fill('oharrow');

  await getButton(page, /@example\.org$/).click();
  await getField(page, 'Role').selectOption('Editor');
  await answerDialog(page, 'Save role');

  await expect(getButton(page, /^Editor, Declan O’Harrow/)).toBeVisible();
  expect(await fetchFollows(member)).toMatchObject([{ role: 'editor' }]);
});

test('the last admin cannot give up the role', async ({ stack, openDevice }) => {
  const { admin } = await createSoleAdminWard(stack);
  const page = await openDevice(admin, AT_TEAM);

  await getButton(page, /\(you\)/).click();
  await getField(page, 'Role').selectOption('Member');
  await answerDialog(page, 'Save role');

  await expect(getSheet(page).getByRole('alert')).toContainText('A ward needs at least one admin.');
});

test('an admin who gives up the role leaves the Team screen', async ({ stack, openDevice }) => {
  const { admin, addFollower } = await createWardTeam(stack);
  await addFollower('Marcus Whitlock', 'admin');
  const page = await openDevice(admin, AT_TEAM);

  await getButton(page, /\(you\)/).click();
  await getField(page, 'Role').selectOption('Member');
  await answerDialog(page, 'Save role');

  await expectHome(page);
  await expect(getSheet(page)).toBeHidden();
});

test('a removed follower is told why, and stays out until let back in', async ({ stack, openDevice }) => {
  const { admin, member, ward } = await createWardTeam(stack);
  const memberPage = await openDevice(member);
  await expectHome(memberPage);
  const adminPage = await openDevice(admin, AT_TEAM);
  const notice = getText(memberPage, 'You no longer follow Cedar Hollow Ward');

  await getButton(adminPage, /Declan O’Harrow/).click();
  await answerDialog(adminPage, 'Remove from ward');
  await answerDialog(adminPage, 'Remove');
  await expectHeading(adminPage, 'Removed');
  await memberPage.reload();
  await expect(notice).toBeVisible();
  await getField(memberPage, 'Ward code').fill(ward.code);
  await getButton(memberPage, 'Follow').click();
  await expect(memberPage.getByRole('alert')).toContainText('An admin removed you from this ward.');

  await getButton(adminPage, 'Let back in: Declan O’Harrow').click();
  await expect(getText(adminPage, 'They can follow the ward again')).toBeVisible();
  await getButton(memberPage, 'Follow').click();
  await expectHome(memberPage);
  await expect(notice).toBeHidden();
});

test('a demoted editor loses the open leader screen and the Lead tab, and is told why', async ({
  stack,
  openDevice,
}) => {
  const { admin, editor, ward } = await createWardTeam(stack);
  const page = await openDevice(editor, { path: '/lead' });
  await getButton(page, /^Ward List/).click();
  await page.context().setOffline(true);

  await requireSuccess(admin.patch(`/wards/${ward.id}/members/${editor.id}`, { role: 'member' }));
  await page.context().setOffline(false);

  await expect(getText(page, 'Your role in Cedar Hollow Ward changed')).toBeVisible();
  await expect(page.getByRole('tab', { name: /^Lead/ })).toBeHidden();
  await expect(page).toHaveURL('/');
});
