import { expect, type Page } from '@playwright/test';
import { getButton, getText } from '../pageActions';
import { createReadingWard, waitForServiceWorker } from './readingActions';
import { deployNextRelease, test as releaseTest } from './releaseTest';

/** `oldTab` is an editor's tab that was open during a deployment, and is now served by the new release's worker. */
const test = releaseTest.extend<{ oldTab: Page }>({
  async oldTab({ stack, privateServer, webRoot, openDevice }, use) {
    const { editor, publishSpeaker } = await createReadingWard(stack);
    await publishSpeaker(0, 'Sione Fakalelu');
    const page = await openDevice(editor, { baseURL: privateServer.url });
    await getText(page, 'Sione Fakalelu').waitFor();
    await waitForServiceWorker(page);

    await deployNextRelease(webRoot);
    await page.evaluate(
      () =>
        new Promise<void>((resolve) => {
          navigator.serviceWorker.addEventListener('controllerchange', () => resolve());
          document.dispatchEvent(new Event('visibilitychange'));
        }),
    );
    await waitForServiceWorker(page);
    await use(page);
  },
});

test('a reload opens the new release', async ({ oldTab }) => {
  await oldTab.reload();

  await expect(oldTab.locator('html')).toHaveAttribute('data-release', 'next');
  await expect(getText(oldTab, 'Sione Fakalelu')).toBeVisible();
});

test('an open tab still loads its own release’s scripts', async ({ oldTab }) => {
  // With the HTTP cache empty, only the service worker still has the old scripts.
  const cdpSession = await oldTab.context().newCDPSession(oldTab);
  await cdpSession.send('Network.clearBrowserCache');
  const editorScript = oldTab.waitForResponse(/ReorderableList-\w+\.js$/);

  await getButton(oldTab, 'Edit').click();

  expect((await editorScript).status()).toBe(200);
  await expect(getButton(oldTab, 'Save draft')).toBeVisible();
  await expect(oldTab.locator('html')).not.toHaveAttribute('data-release');
});
