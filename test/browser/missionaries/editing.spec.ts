import { expect } from '@playwright/test';
import { createWardTeam } from '../../support/wardTeam';
import { test } from '../appTest';
import { getButton, getField, getSheet, getText, openTab } from '../pageActions';
import { addMissionary, CONTACT_DETAILS, JAPANESE_ADDRESS } from './missionaryFixtures';

test('an editor adds a missionary, and members receive the record', async ({ stack, openDevice }) => {
  const { ward, editor, member } = await createWardTeam(stack);
  const page = await openDevice(editor, { path: '/missionaries' });

  await getButton(page, 'Add the first one').click();
  await expect(getText(page, 'Ask the missionary first')).toBeVisible();
  await getField(page, 'Name').fill('Elder and Sister Jones');
  await getField(page, 'Mission or area').fill('Japan Kobe Mission');
  await getField(page, 'Kind of service').selectOption('Senior or couple');
  await getField(page, 'Email').fill('jones@example.org');
  await getField(page, 'Mailing address').fill(JAPANESE_ADDRESS);
  await getField(page, 'Writing note').fill('They love postcards.');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Elder and Sister Jones, Japan Kobe Mission')).toBeVisible();
  expect((await member.get(`/wards/${ward.id}/missionaries`)).body).toMatchObject([
    {
      name: 'Elder and Sister Jones',
      kind: 'senior',
      endDate: null,
      email: 'jones@example.org',
      mailingAddress: JAPANESE_ADDRESS,
      writeNote: 'They love postcards.',
    },
  ]);
});

test('a missionary added under "Serving here" is listed there', async ({ stack, openDevice }) => {
  const { editor } = await createWardTeam(stack);
  const page = await openDevice(editor, { path: '/missionaries' });
  await openTab(page, 'Serving here');

  await getButton(page, 'Add a missionary').click();
  await getField(page, 'Name').fill('Elders Park and Diaz');
  await getField(page, 'Mission or area').fill('Cedar Hollow');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Elders Park and Diaz, Cedar Hollow')).toBeVisible();
});

test('an editor changes a missionary, and the list shows the change', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  await addMissionary(team);
  const page = await openDevice(team.editor, { path: '/missionaries' });

  await getButton(page, /^Sister Mia Kim/).click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Mission or area').fill('Japan Sapporo Mission');
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit').waitFor();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Sister Mia Kim, Japan Sapporo Mission')).toBeVisible();
});

test('a missionary is deleted only after confirmation', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  await addMissionary(team);
  const listMissionaries = async () => (await team.member.get(`/wards/${team.ward.id}/missionaries`)).body;
  const page = await openDevice(team.editor, { path: '/missionaries' });
  await getButton(page, /^Sister Mia Kim/).click();

  await getButton(page, 'Delete').click();
  await getButton(getSheet(page), 'Cancel').click();
  expect(await listMissionaries()).toHaveLength(1);

  await getButton(page, 'Delete').click();
  await getButton(getSheet(page), 'Delete').click();
  await expect(getText(page, 'No missionaries listed yet')).toBeVisible();
  await expect.poll(listMissionaries).toEqual([]);
});

test('"Came home" hides the contact details from members at once', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  const { id } = await addMissionary(team, CONTACT_DETAILS);
  const page = await openDevice(team.editor, { path: `/missionary/${id}` });

  await getButton(page, 'Came home').click();
  await getButton(getSheet(page), 'Came home').click();

  await expect(getText(page, /^Returned \w+ \d{4}$/)).toBeVisible();
  await expect(page.getByText(/early/i)).toHaveCount(0);
  await expect
    .poll(async () => (await team.member.get(`/wards/${team.ward.id}/missionaries`)).body)
    .toMatchObject([{ id, email: null, mailingAddress: null, writeNote: '' }]);
});

for (const role of ['member', 'auxiliary'] as const) {
  test(`the ${role} role has no controls to add, edit or delete`, async ({ stack, openDevice }) => {
    const team = await createWardTeam(stack);
    await addMissionary(team);
    const page = await openDevice(team[role], { path: '/missionaries' });

    await getButton(page, /^Sister Mia Kim/).waitFor();
    await expect(getButton(page, 'Add a missionary')).toHaveCount(0);

    await getButton(page, /^Sister Mia Kim/).click();
    await getText(page, 'Full-time').waitFor();
    await expect(getButton(page, /^(Edit|Came home|Delete)$/)).toHaveCount(0);
  });
}
