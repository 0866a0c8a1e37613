import { expect } from '@playwright/test';
import { seedSampleWards } from '../../../dev/server/sample/seedSampleWards';
import { getButton } from '../pageActions';
import { test } from './devEntryTest';

test('the dev entry signs in as a sample editor with one tap', async ({ devServer, openDevice }) => {
  await seedSampleWards(devServer.context, devServer.url);
  const page = await openDevice(undefined, { baseURL: devServer.url });

  await getButton(page, 'Sign in as editor').click();

  await expect(page.getByRole('tab', { name: /^Lead, \d+ to review$/ })).toBeVisible();
});
