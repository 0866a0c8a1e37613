import { expect } from '@playwright/test';
import { createSampleWardTeam } from '../support/wardTeam';
import { test } from './appTest';
import { getText } from './pageActions';

test('the program is drawn while its fonts are still loading', async ({ stack, openDevice }) => {
  const { member } = await createSampleWardTeam(stack);
  const page = await openDevice(member, { path: '/health' });
  // A route handler that never answers leaves the requests pending.
  await page.context().route('**/*.ttf', () => undefined);

  await page.goto('/', { waitUntil: 'commit' });

  await expect(getText(page, 'The Spirit of God')).toBeVisible();
  const textFonts = await page.evaluate(() =>
    [...document.fonts]
      .filter(({ family }) => /Inter|Lora/.test(family))
      .map(({ status, display }) => ({ status, display })),
  );
  expect(textFonts).toEqual(Array(4).fill({ status: 'loading', display: 'swap' }));
});
