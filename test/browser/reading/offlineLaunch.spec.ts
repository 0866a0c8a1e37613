import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { chromium, expect, type BrowserContext, type Page } from '@playwright/test';
import type { ApiUser } from '../../support/apiUser';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from '../../support/chromium';
import type { SmtpCatcher } from '../../support/smtpCatcher';
import { createSampleWardTeam } from '../../support/wardTeam';
import { watchForProblems } from '../appTest';
import { getButton, getText, openTab, signInByMail } from '../pageActions';
import { createReadingWard, findNoonTimeZone, OFFLINE_BANNER, waitForServiceWorker } from './readingActions';
import { test as releaseTest } from './releaseTest';

interface Fixtures {
  /** Quits the running browser, if any, and opens the app in a new process on the same profile. */
  launchBrowser: (options?: { offline: boolean }) => Promise<Page>;
}

const test = releaseTest.extend<Fixtures>({
  async launchBrowser({ privateServer, temporaryDirectory }, use) {
    let context: BrowserContext | undefined;
    const problems: string[] = [];
    await use(async (options) => {
      await context?.close();
      const profileDirectory = path.join(temporaryDirectory, 'profile');
      context = await chromium.launchPersistentContext(profileDirectory, {
        ...getLaunchOptions(),
        ...PHONE_CONTEXT_OPTIONS,
        ...options,
      });
      watchForProblems(context, privateServer.url, problems);
      const page = await context.newPage();
      await page.goto(privateServer.url);
      return page;
    });
    await context?.close();
    expect(problems).toEqual([]);
  },
});

async function completeFirstVisit(page: Page, smtp: SmtpCatcher, user: ApiUser): Promise<void> {
  await signInByMail(page, smtp, user.email);
  await getButton(page, 'Print or share').waitFor();
  await waitForServiceWorker(page);
}

test('Acceptance check 8: Offline launch', async ({ stack, privateServer, launchBrowser }) => {
  const { member } = await createSampleWardTeam(stack, { timeZone: findNoonTimeZone() });
  await completeFirstVisit(await launchBrowser(), stack.smtp, member);
  await privateServer.stop('SIGKILL');

  const page = await launchBrowser({ offline: true });

  await expect(getText(page, 'The Spirit of God')).toBeVisible();
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
  await expect(getText(page, /^Saved \w+ \d+, \d+:\d\d [AP]M$/)).toBeVisible();
  await openTab(page, 'Missionaries');
  await expect(getText(page, /Japan Kobe Mission/).last()).toBeVisible();
});

test('Acceptance check 8: Offline launch, with a server that accepts and never answers', async ({
  stack,
  privateServer,
  launchBrowser,
}) => {
  const { member, publishSpeaker } = await createReadingWard(stack);
  await publishSpeaker(0, 'Sione Fakalelu');
  await publishSpeaker(7, 'Chidi Okonta');
  const firstPage = await launchBrowser();
  await completeFirstVisit(firstPage, stack.smtp, member);
  await getButton(firstPage, 'Next week').click();
  await getText(firstPage, 'Chidi Okonta').waitFor();
  await privateServer.stop('SIGKILL');
  const silentServer = createServer().listen(Number(new URL(privateServer.url).port), '127.0.0.1');
  await once(silentServer, 'listening');

  try {
    const page = await launchBrowser();

    await expect(getText(page, 'Chidi Okonta')).toBeVisible();
    // The banner follows the first request's timeout, so its absence shows that the program did not wait for that.
    await expect(getText(page, OFFLINE_BANNER)).toBeHidden();
    await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
    await expect(getText(page, 'Chidi Okonta')).toBeVisible();
  } finally {
    silentServer.close().closeAllConnections();
  }
});

test('the web app is installable', async ({ launchBrowser }) => {
  const page = await launchBrowser();
  await waitForServiceWorker(page);

  const cdpSession = await page.context().newCDPSession(page);

  expect(await cdpSession.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { name: 'Prelude' },
  });
  expect(await cdpSession.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
});
