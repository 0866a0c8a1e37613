// Usage: tsx captureScreens.ts <output directory> <variant,variant> [screen,screen]
import path from 'node:path';
import { chromium } from '@playwright/test';
import { buildDefaultHymnUrlPattern } from '@prelude/domain/hymns/hymnLink';
import { DISPLAY_VARIANTS, presetTextScale } from '../browser/displayVariants';
import { openCatalogScreen, SCREEN_CATALOG } from '../browser/screenCatalog';
import { createApiUser } from '../support/apiUser';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from '../support/chromium';
import { startProductionStack } from '../support/productionStack';
import { buildSignedInStorage } from '../support/signedInStorage';
import { createSampleWardTeam } from '../support/wardTeam';

const [outputDirectory, variantNames, screenNames] = process.argv.slice(2);
const screens = SCREEN_CATALOG.filter(({ name }) => screenNames?.split(',').includes(name) ?? true);

const stack = await startProductionStack();
const browser = await chromium.launch(getLaunchOptions());
try {
  const team = await createSampleWardTeam(stack, {
    pastWeekCount: 30,
    hymnUrlPattern: buildDefaultHymnUrlPattern(stack.url),
  });
  const userByViewer = { ...team, newcomer: await createApiUser(stack), stranger: undefined };

  for (const variantName of variantNames.split(',')) {
    const { contextOptions, textScale } = DISPLAY_VARIANTS[variantName];
    for (const viewer of new Set(screens.map((screen) => screen.viewer))) {
      const user = userByViewer[viewer];
      const storageState = user && (await buildSignedInStorage(stack.url, user));
      const page = await browser.newPage({
        ...PHONE_CONTEXT_OPTIONS,
        ...contextOptions,
        baseURL: stack.url,
        storageState,
        deviceScaleFactor: 1.5,
      });
      await presetTextScale(page, textScale);
      for (const screen of screens.filter((candidate) => candidate.viewer === viewer)) {
        await openCatalogScreen(page, screen, team.ward.code);
        await page.screenshot({ path: path.join(outputDirectory, `${screen.name}-${variantName}.png`) });
      }
      await page.close();
    }
  }
} finally {
  await browser.close();
  await stack.stop();
}
