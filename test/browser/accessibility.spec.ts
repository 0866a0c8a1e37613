import { expect } from '@playwright/test';
import { createApiUser, generateEmail } from '../support/apiUser';
import { createSampleWardTeam, type WardTeam } from '../support/wardTeam';
import { test as appTest } from './appTest';
import { DISPLAY_VARIANTS, presetTextScale } from './displayVariants';
import { getField, signInByMail } from './pageActions';
import { listAxeViolations, listLayoutProblems } from './screenAudits';
import { openCatalogScreen, SCREEN_CATALOG } from './screenCatalog';

// No test here depends on what another changes, so each worker seeds it once.
const test = appTest.extend<object, { team: WardTeam }>({
  team: [
    async ({ stack }, use) =>
      use(await createSampleWardTeam(stack, { hymnUrlPattern: 'https://music.example/{n}' })),
    { scope: 'worker' },
  ],
});

for (const screen of SCREEN_CATALOG) {
  test(`the ${screen.name} screen passes axe and the layout audit in every display variant`, async ({
    stack,
    team,
    openDevice,
  }) => {
    const userByViewer = { ...team, newcomer: await createApiUser(stack), stranger: undefined };
    const page = await openDevice(userByViewer[screen.viewer], { path: '/health' });

    await openCatalogScreen(page, screen, team.ward.code);
    expect.soft(await listAxeViolations(page), 'light').toEqual([]);
    await page.emulateMedia({ colorScheme: 'dark' });
    for (const variantName of ['wide', 'narrow']) {
      await page.setViewportSize(DISPLAY_VARIANTS[variantName].contextOptions.viewport!);
      expect.soft(await listLayoutProblems(page), variantName).toEqual([]);
    }
    expect.soft(await listAxeViolations(page), 'dark').toEqual([]);

    await presetTextScale(page, 2);
    await openCatalogScreen(page, screen, team.ward.code);
    expect.soft(await listLayoutProblems(page), '200% text at 320 px').toEqual([]);
  });
}

test('the name step of a first sign-in passes axe', async ({ stack, openDevice }) => {
  const page = await openDevice();
  await signInByMail(page, stack.smtp, generateEmail());
  await getField(page, 'Your name').waitFor();

  expect(await listAxeViolations(page)).toEqual([]);
});
