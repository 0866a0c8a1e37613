import { expect, type Page } from '@playwright/test';
import { getButton, getText } from '../pageActions';
import { createReadingWard, waitForServiceWorker } from './readingActions';
import { deployNextRelease, test as releaseTest } from './releaseTest';

/** `oldTab` is an editor's tab that was open during a deployment, and has since downloaded the new release. */
const test = releaseTest.extend<{ oldTab: Page }>({
  async oldTab({ stack, privateServer, webRoot, openDevice }, use) {
    const { editor, publishSpeaker } = await createReadingWard(stack);
    await publishSpeaker(0, 'Sione Fakalelu');
    const page = await openDevice(editor, { baseURL: privateServer.url });
    await getText(page, 'Sione Fakalelu').waitFor();
    await waitForServiceWorker(page);

    await deployNextRelease(webRoot);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
      .toBe('installed');
    await use(page);
  },
});

test('reloading the only tab opens the new release', async ({ oldTab }) => {
  await oldTab.reload({ waitUntil: 'commit' });

  await expect(oldTab.locator('html')).toHaveAttribute('data-release', 'next');
  await expect(getText(oldTab, 'Sione Fakalelu')).toBeVisible();
});

test('an open tab still loads its own release’s scripts after a second tab opens', async ({ oldTab }) => {
  const secondTab = await oldTab.context().newPage();
  await secondTab.goto('/');
  await getText(secondTab, 'Sione Fakalelu').waitFor();
  await oldTab.bringToFront();
  // With the HTTP cache empty, only the service worker still has the old scripts.
  const cdpSession = await oldTab.context().newCDPSession(oldTab);
  await cdpSession.send('Network.clearBrowserCache');
  const editorScript = oldTab.waitForResponse(/ReorderableList-\w+\.js$/);

  await getButton(oldTab, 'Edit').click();

  expect((await editorScript).status()).toBe(200);
  await expect(getButton(oldTab, 'Save draft')).toBeVisible();
  await expect(oldTab.locator('html')).not.toHaveAttribute('data-release');
});
