import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { ApiUser } from '../support/apiUser';
import { startProductionStack, type ProductionStack } from '../support/productionStack';
import { buildSignedInStorage } from '../support/signedInStorage';

interface DeviceOptions extends BrowserContextOptions {
  path?: string;
}

interface TestFixtures {
  /** Opens the app in a new browser context, signed in as `user` if one is given. */
  openDevice: (user?: ApiUser, options?: DeviceOptions) => Promise<Page>;
}

/** Records uncaught errors, console errors and warnings, and any request of the app to another host. */
export function watchForProblems(context: BrowserContext, origin: string, problems: string[]): void {
  context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
  context.on('console', (message) => {
    // Chromium logs every refused or failed request itself.
    const isNetworkLog = message.text().startsWith('Failed to load resource');
    if (['error', 'warning'].includes(message.type()) && !isNetworkLog) problems.push(message.text());
  });
  context.on('request', (request) => {
    const isForeign = request.url().startsWith('http') && !request.url().startsWith(origin);
    if (isForeign && !request.isNavigationRequest())
      problems.push(`Request to another host: ${request.url()}`);
  });
}

/** Runs on the production web build and backend. A test fails if watchForProblems records anything. */
export const test = baseTest.extend<TestFixtures, { stack: ProductionStack }>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here
    async ({}, use) => {
      const stack = await startProductionStack();
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],

  async openDevice({ browser, stack }, use) {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];
    await use(async (user, { path = '/', baseURL = stack.url, ...options } = {}) => {
      const storageState = user && (await buildSignedInStorage(baseURL, user));
      const context = await browser.newContext({ baseURL, storageState, ...options });
      contexts.push(context);
      watchForProblems(context, baseURL, problems);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});
