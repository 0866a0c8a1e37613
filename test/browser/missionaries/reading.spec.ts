import { expect, type Locator } from '@playwright/test';
import { toInstant } from '@prelude/domain/time/zonedTime';
import { createWardTeam } from '../../support/wardTeam';
import { test } from '../appTest';
import { getButton, getField, getText } from '../pageActions';
import { addMissionary, CONTACT_DETAILS, getDateFromToday, JAPANESE_ADDRESS } from './missionaryFixtures';

const NARROW_VIEWPORT = { width: 320, height: 640 };

async function expectUnclipped(text: Locator): Promise<void> {
  await text.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await expect(text).toBeInViewport({ ratio: 1 });
  expect(await text.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
}

test('the list shows each status, soonest home first', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  await addMissionary(team, { name: 'Sergeant Ada Cole', kind: 'military', endDate: null });
  await addMissionary(team, {
    name: 'Elder Tom Hale',
    startDate: getDateFromToday(21),
    endDate: getDateFromToday(750),
  });
  await addMissionary(team, { name: 'Sister Mia Kim', endDate: getDateFromToday(35) });

  const page = await openDevice(team.member, { path: '/missionaries' });

  await expect(getText(page, /^(Sister|Elder|Sergeant) /)).toHaveText([
    'Sister Mia Kim',
    'Elder Tom Hale',
    'Sergeant Ada Cole',
  ]);
  await expect(getText(page, /(weeks|out)$/)).toHaveText([
    'Home in 5 weeks',
    'Leaves in 3 weeks',
    '10 months out',
  ]);
  await expect(page.getByRole('progressbar', { name: 'Time served' })).toHaveCount(2);
});

test('a long list can be searched without typing the ʻokina', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  await addMissionary(team, { name: 'Sione ʻAlamoti Fakalelu' });
  for (let index = 1; index <= 7; index += 1) await addMissionary(team, { name: `Elder ${index}` });
  const page = await openDevice(team.member, { path: '/missionaries' });

  await getField(page, 'Search by name or mission').fill('sione alamoti');

  await expect(getButton(page, /Mission$/)).toHaveText([/Sione ʻAlamoti Fakalelu/]);
});

for (const name of ['Elder and Sister Jones', 'Sione ʻAlamoti Fakalelu']) {
  test(`"${name}" and a five-line Japanese address fit at 320 px`, async ({ stack, openDevice }) => {
    const team = await createWardTeam(stack);
    await addMissionary(team, { ...CONTACT_DETAILS, name });
    const page = await openDevice(team.member, { path: '/missionaries', viewport: NARROW_VIEWPORT });
    await expectUnclipped(getText(page, name));

    await getText(page, name).click();

    const address = getText(page, /^〒657-0067/);
    expect(await address.innerText()).toBe(JAPANESE_ADDRESS);
    await expectUnclipped(address);
    await expectUnclipped(page.getByRole('heading', { name }));
  });
}

test('Home shows one missionary to write to, and who leaves soon', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  await addMissionary(team, CONTACT_DETAILS);
  await addMissionary(team, { name: 'Elder Tom Hale', startDate: getDateFromToday(21) });
  const page = await openDevice(team.member);

  await expect(getButton(page, /^Leaves in 3 weeks, Elder Tom Hale/)).toBeVisible();
  await getButton(page, /^Write to a missionary, Sister Mia Kim/).click();

  await expect(getText(page, CONTACT_DETAILS.email)).toBeVisible();
});

test('an offline saved copy hides the details after the last day', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  const endDate = getDateFromToday(3);
  const { id } = await addMissionary(team, { ...CONTACT_DETAILS, endDate });
  const page = await openDevice(team.member, { path: `/missionary/${id}` });
  await getText(page, CONTACT_DETAILS.email).waitFor();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);

  await page.clock.install({ time: toInstant(endDate, '23:50', team.ward.timeZone) });
  await page.reload();
  await expect(getText(page, 'Offline – showing saved copy')).toBeVisible();
  await expect(getText(page, 'Home today')).toBeVisible();
  await expect(getText(page, CONTACT_DETAILS.email)).toBeVisible();

  await page.clock.fastForward('10:00');
  await expect(getText(page, /^Returned \w+ \d{4}$/)).toBeVisible();
  for (const detail of Object.values(CONTACT_DETAILS)) await expect(page.getByText(detail)).toHaveCount(0);
});
