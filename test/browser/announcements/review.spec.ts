import { expect } from '@playwright/test';
import { createWardTeam, requireSuccess } from '../../support/wardTeam';
import { test } from '../appTest';
import { getButton, getField, getText } from '../pageActions';
import { listPublishedAnnouncements, submitNewDraft } from './announcementFixtures';

test('an auxiliary leader can neither publish nor choose the audience', async ({ stack, openDevice }) => {
  const { auxiliary } = await createWardTeam(stack);

  const page = await openDevice(auxiliary, { path: '/lead/announcement' });

  await expect(getButton(page, /^(Submit|Publish|Save draft)$/)).toHaveText(['Submit']);
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('a rejected draft shows its reason, and can be edited and resubmitted', async ({
  stack,
  openDevice,
}) => {
  const team = await createWardTeam(stack);
  await submitNewDraft(team);
  const editor = await openDevice(team.editor, { path: '/lead/drafts' });
  await getButton(editor, 'Review Blanket drive').click();
  await getButton(editor, 'Reject').click();
  await getField(editor, 'Reason').fill('Which room is it in?');
  await getButton(editor, 'Send it back').click();
  await expect(getText(editor, 'All caught up')).toBeVisible();

  const author = await openDevice(team.auxiliary, { path: '/lead' });
  await expect(getText(author, 'Rejected')).toBeVisible();
  await expect(getText(author, 'Which room is it in?')).toBeVisible();
  await getButton(author, 'Edit and resubmit: Blanket drive').click();
  await getField(author, 'Location').fill('Room 12');
  await getButton(author, 'Submit').click();
  await expect(getText(author, 'In review')).toBeVisible();
  await expect(getText(author, 'Which room is it in?')).toHaveCount(0);

  await editor.reload();
  await expect(getText(editor, 'Room 12')).toBeVisible();
});

test('a rejection needs a reason', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  const { id } = await submitNewDraft(team);
  const page = await openDevice(team.editor, { path: `/lead/announcement/${id}` });

  await getButton(page, 'Reject').click();
  await getButton(page, 'Send it back').click();

  await expect(getText(page, 'Say why, so the author knows what to change.')).toBeVisible();
});

test('a typed reason is kept when its sheet is closed', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  const { id } = await submitNewDraft(team);
  const page = await openDevice(team.editor, { path: `/lead/announcement/${id}` });
  await getButton(page, 'Reject').click();
  await getField(page, 'Reason').fill('Which room');

  await getButton(page, 'Close').click();
  await getButton(page, 'Reject').click();

  await expect(getField(page, 'Reason')).toHaveValue('Which room');
});

test('a draft that changed during review is published only after the editor has seen the change', async ({
  stack,
  openDevice,
}) => {
  const team = await createWardTeam(stack);
  const draft = await submitNewDraft(team);
  const page = await openDevice(team.editor, { path: '/lead/drafts' });
  await getButton(page, 'Review Blanket drive').click();
  await getField(page, 'Title').waitFor();
  await requireSuccess(team.auxiliary.put(`/announcements/${draft.id}`, { ...draft, title: 'Coat drive' }));

  await getButton(page, 'Publish').click();
  await expect(page.getByRole('alert')).toContainText('Read it again before you publish.');
  expect(await listPublishedAnnouncements(team)).toEqual([]);

  await getButton(page, 'Show the latest').click();
  await expect(getField(page, 'Title')).toHaveValue('Coat drive');
  await getButton(page, 'Publish').click();
  await expect.poll(() => listPublishedAnnouncements(team)).toMatchObject([{ title: 'Coat drive' }]);
});
